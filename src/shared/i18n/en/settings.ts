export const settings = {
  title: 'Settings',
  roles: { technician: 'Technician', planner: 'Planner', admin: 'Administrator' },
  siteCount_one: '{{count}} site',
  siteCount_other: '{{count}} sites',
  uploads: 'Uploads',
  waiting: 'Waiting to upload · {{count}}',
  lastSynced: 'Last synced: {{time}}',
  allSynced: 'Everything is synced',
  allSyncedMessage: 'Nothing is waiting to upload.',
  retryAll: 'Retry all now',
  storage: 'Storage used',
  megabytes: '{{size}} MB',
  version: 'Beltround {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need signal to sign in again. Your drafts stay on this phone.',
  signOutUnsyncedTitle_one: '{{count}} item has not been uploaded',
  signOutUnsyncedTitle_other: '{{count}} items have not been uploaded',
  signOutUnsyncedMessage:
    'Your work stays on this phone, but planners will not see it until you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
  dataCollection: {
    title: 'What this app collects',
    introduction:
      'All of this is linked to your account and goes to your organisation’s Beltround server, and nowhere else. The app has no advertising or tracking. On Android, the label scanner is Google’s: it sends Google usage statistics, but no pictures.',
    contact: {
      title: 'Contact details',
      text: 'Your name, email address and phone number, as your administrator entered them. They show who logged a record, and where to send a planner’s alerts.',
    },
    content: {
      title: 'What you record',
      text: 'Answers, comments, photos and roller logs, with their date and time. Planners and administrators of the site can see them.',
    },
    location: {
      title: 'Location',
      text: 'One position for each inspection or fault, read while its form is open, if you allow it. The app never follows you in the background, and works without it.',
    },
    phone: {
      title: 'On this phone',
      text: 'Your records stay here after you sign out, hidden from other users. Photos are removed {{dayCount}} days after they have uploaded.',
    },
    permissions: 'Change permissions',
  },
};
