export const photos = {
  title: 'Photos',
  add: 'Add photo',
  adding: 'Adding…',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  sourceMessage: 'Fitfolio keeps a copy, without its location.',
  position: 'Photo {{position}} of {{total}}',
  counter: '{{position}} / {{total}}',
  openHint: 'Shows it full screen',
  remove: 'Remove photo {{position}}',
  previous: 'Previous photo',
  next: 'Next photo',
  missing: 'This photo is no longer on this phone',
  limitReached: 'A record holds {{limit}} photos. Remove one to add another.',
  denied: {
    camera:
      'Fitfolio isn’t allowed to use the camera. You can allow it in Settings, or save without a photo.',
    library:
      'Fitfolio isn’t allowed to see your photos. You can allow it in Settings, or save without a photo.',
  },
  openSettings: 'Open Settings',
  openSettingsFailed: 'Settings couldn’t be opened. You’ll find Fitfolio there under your apps.',
  stillAdding: 'Your photos are still being added. Save again in a moment.',
  draftRestoreFailed: 'What you had entered couldn’t be brought back.',
  pickFailed: 'That photo couldn’t be added. Please try again.',
  draftRestored: 'Fitfolio was closed while you added a photo. Here is what you had entered.',
};
