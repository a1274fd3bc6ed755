export const auth = {
  tagline: 'Conveyor inspections and idlers',
  welcome: 'Welcome',
  introduction: 'Sign in once while you have signal. Everything after that works offline.',
  signIn: 'Sign in with your organisation',
  signInFailed: 'Sign-in did not finish. Try again.',
  expired: 'Your session has ended. Your work is safe on this phone and uploads when you sign in.',
  restoreFailedTitle: 'Beltround could not open its data',
  restoreFailedMessage:
    'Nothing has been deleted. Check that the phone’s storage is not full and that the app is up to date.',
};
