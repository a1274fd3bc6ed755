export const scanner = {
  title: 'Scan a label',
  subtitle: 'Station or conveyor',
  viewfinder: 'Camera viewfinder',
  hint: 'Point at the label’s QR code. Stay outside the guards.',
  otherCode: 'That code is not a Beltround label. Try another.',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  opening: 'Opening label',
  scanAnother: 'Scan another label',
  siteChanged: 'Switched to {{name}}',
  conveyor: { title: 'Choose an inspection', emptyTitle: 'No templates for this conveyor yet' },
  problems: {
    cameraDenied: {
      title: 'Camera access is off',
      message:
        'Beltround needs the camera to scan labels. You can turn it on in your phone’s settings, or search for the label’s code on the Idlers tab.',
    },
    cameraFailed: {
      title: 'The camera did not start',
      message:
        'Close any other app that is using it, or search for the label’s code on the Idlers tab.',
    },
    unreadable: {
      title: 'This label can’t be read',
      message:
        'It may need a newer version of Beltround. Search for its code on the Idlers tab instead.',
    },
    otherSite: {
      title: 'This label is from another site',
      message: 'You are not assigned to that site. Ask its administrator for access.',
    },
    notDownloaded: {
      title: 'This label is not on this phone yet',
      message: 'It may be newer than the phone’s copy of the site. Try again when you have signal.',
    },
    unknown: {
      title: 'This label is no longer in use',
      message:
        'The site has no such station or conveyor now. Ask your site administrator for a new label.',
    },
  },
};
