export const privacy = {
  lock: {
    title: 'Fitfolio is locked',
    message: 'Unlock to see your notebook.',
    unlock: 'Unlock',
  },
  maskFailed: 'Fitfolio couldn’t be hidden in the app switcher. Reopen the app to try again.',
  title: 'Your privacy',
  headline: 'Your notebook stays on this phone',
  summary: 'No account, server, ads or tracking.',
  sections: {
    storage: 'What is stored, and where',
    visibility: 'Who can see it',
    control: 'What leaves this phone',
  },
  facts: {
    notebook: {
      title: 'In Fitfolio’s own storage',
      text: 'Your sizes, records, preferences and details are kept where other apps can’t read them.',
    },
    photos: {
      title: 'Photos, without their location',
      text: 'Fitfolio keeps a copy of each photo you add, and removes where it was taken.',
    },
    backups: {
      title: 'Not in cloud backups',
      text: 'Your phone’s cloud backup leaves the notebook out. If you lose the phone, only an export brings it back.',
    },
    documents: {
      title: 'No full document numbers',
      text: 'A document is a name, an expiry date and its last four characters. There is no field for cards or passwords.',
    },
    sensitive: {
      title: 'Private details are hidden',
      text: 'Your name, phone, address, birthday, emergency contact, documents and anything you mark private show in full only once you confirm it’s you.',
    },
    lock: {
      title: 'The app lock guards the screens',
      text: 'It keeps out someone who picks up your phone. It doesn’t encrypt the notebook: your phone’s passcode protects the storage.',
    },
    widget: {
      title: 'The widget shows what you choose',
      text: 'Up to four of your own sizes, visible without unlocking. Never allergies, documents or contact details.',
    },
    sharing: {
      title: 'Only what you send',
      text: 'Sharing, exporting and copying are up to you. An exported file isn’t encrypted, so keep it somewhere safe.',
    },
    purchases: {
      title: 'Purchases go through your app store',
      text: 'The store never sees your notebook, and Fitfolio never sees your card.',
    },
  },
};
