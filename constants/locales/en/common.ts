/** date-fns patterns and punctuation. */
export const formats = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  month: 'MMM yyyy',
  longMonth: 'MMMM yyyy',
  listSeparator: ', ',
  listEnd: '{{items}} and {{last}}',
  labelledValue: '{{label}}: {{value}}',
};

export const common = {
  appName: 'Fitfolio',
  add: 'Add',
  addNamed: 'Add {{name}}',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  copied: 'Copied',
  copy: 'Copy',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  editNamed: 'Edit {{name}}',
  editHint: 'Opens the editor',
  hidden: 'hidden',
  history: 'History',
  notNow: 'Not now',
  premium: 'Premium',
  retry: 'Retry',
  revealHint: 'Shows the value',
  save: 'Save',
  share: 'Share',
  today: 'Today',
  expired: 'Expired',
  expiresToday: 'Expires today',
  yearsLeft: '{{years}} years left',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  tabs: { Home: 'Home', Timeline: 'Timeline', Search: 'Search', Settings: 'Settings' },
  profileKinds: {
    self: 'Me',
    partner: 'Partner',
    child: 'Child',
    parent: 'Parent',
    friend: 'Friend',
    pet: 'Pet',
    other: 'Other',
  },
  recordTypes: {
    tops: 'Tops',
    bottoms: 'Bottoms',
    shoes: 'Shoes',
    ring: 'Ring',
    glasses: 'Glasses',
    bra: 'Bra',
    other: 'Other',
    haircut: 'Haircut',
    colour: 'Colour',
    perm: 'Perm',
    nails: 'Nails',
    lashes: 'Lashes',
    outfit: 'Outfit',
  },
};

export const editor = {
  saved: 'Saved',
  deleted: 'Deleted',
  invalid: 'Check the marked fields',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  addDate: 'Add date',
  clearDate: 'Clear date',
  deleteRecord: 'Delete record',
  note: 'Note',
  sensitive: 'Keep private',
  sensitiveCaption: 'Hidden in lists until you unlock it',
};

export const errors = {
  saveFailed: 'That couldn’t be saved. Nothing was changed, so you can try again.',
  deleteFailed: 'That couldn’t be deleted. Please try again.',
  copyFailed: 'That couldn’t be copied. Please try again.',
  duplicateDate: 'There is already an entry for that day. Choose another day, or edit that entry.',
  loadFailedTitle: 'This couldn’t be loaded',
  loadFailed: 'Your notebook couldn’t be read just now. Nothing has been lost.',
  crashTitle: 'Something went wrong',
  crash: 'Fitfolio couldn’t show this screen. Everything you saved is still here.',
  databaseTitle: 'Your notebook won’t open',
  database: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  newerDatabase:
    'It was saved by a newer version of Fitfolio. Update the app to open it. Nothing has been deleted.',
};

export const authentication = {
  prompt: 'Unlock Fitfolio',
  failed: 'We couldn’t confirm it’s you. Please try again.',
  lockout: 'Too many attempts. Unlock your phone with its passcode, then try again.',
  noPasscode:
    'This phone has no passcode, so Fitfolio can’t check it’s you. Set one to protect your notebook.',
  gateTitle: 'This is private',
  gateMessage: 'Confirm it’s you to see it.',
  show: 'Show',
};

export const limits = {
  titles: {
    brandRecords: 'You’ve used all {{limit}} free brand records',
    styleRecords: 'You’ve used all {{limit}} free styling records',
    profiles: 'More profiles need Premium',
    customScenarios: 'New scenarios need Premium',
    customTemplates: 'New templates need Premium',
    imageCards: 'Image cards need Premium',
    dataExport: 'JSON and CSV need Premium',
  },
  reached:
    'This one is saved, and you can always edit or delete any of them. Premium removes the limit.',
  refused:
    'Nothing was saved, and what you entered is still here. You can finish once you have Premium.',
  seePremium: 'See Premium',
  usage: {
    brandRecords: '{{used}} of {{limit}} free brand records used',
    styleRecords: '{{used}} of {{limit}} free styling records used',
  },
};
