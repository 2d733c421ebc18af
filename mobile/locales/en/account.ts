export const account = {
  auth: {
    tagline: 'Your papers, your sea time and your next ship, in one place.',
    signIn: 'Sign in',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {{length}} characters.',
    ownDevice: 'This is my own device',
    ownDeviceHint:
      'Stay signed in and keep your papers here for offline use. Leave it off on a ship’s computer.',
    registerPrompt: 'New to Berthbook? It is free for seafarers.',
    register: 'Register',
    acceptTerms: 'I accept the terms of use and the privacy notice',
    createAccount: 'Create account',
    backToSignIn: 'Back to sign in',
    companyPortal: 'Hiring crew? Open the company portal',
    continueAfterSignIn: 'Sign in or register, and we will take you on to the company that invited you.',
    sessionExpired: 'You have been signed out. Sign in again to continue.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your records stay in your account and are removed from this device. You need a connection to sign in again.',
  },
  settings: {
    appearanceSection: 'Appearance',
    theme: 'Theme',
    themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    dataUseSection: 'Data use',
    signInSection: 'Your sign-in',
  },
};
