export const photos = {
  add: 'Add photo',
  saving: 'Saving photo',
  countOfMax: '{{count}} of {{maxCount}}',
  limitReached: '{{count}} of {{count}} photos. Remove one to add another.',
  sourceTitle: 'Add a photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  view: 'View photo {{number}} of {{count}}',
  viewerTitle: 'Photo {{number}} of {{count}}',
  previous: 'Previous photo',
  next: 'Next photo',
  unavailable: 'This photo loads when you have signal.',
  notSaved: 'The photo was not saved. Check that it is an image and that storage is not full.',
  remove: 'Remove photo',
  removeTitle: 'Remove this photo?',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  deniedTitle: { camera: 'Camera access is off', library: 'Photo access is off' },
  deniedMessage: {
    camera:
      'Beltround needs the camera to attach photos. You can turn it on in your phone’s settings, or carry on without photos.',
    library:
      'Beltround needs access to attach photos from your library. You can turn it on in your phone’s settings, or carry on without photos.',
  },
  openSettings: 'Open settings',
  continueWithout: 'Continue without photos',
};
