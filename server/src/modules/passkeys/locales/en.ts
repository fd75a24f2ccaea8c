export const en = {
  intents: {
    sign_in: {
      title: 'Sign in with a passkey',
      body: 'Use your fingerprint, face or screen lock. No password to remember.',
      action: 'Use my passkey',
    },
    sign_up: {
      title: 'Create your passkey',
      body: 'You will sign in with your fingerprint, face or screen lock. They never leave your phone.',
      action: 'Create passkey',
    },
    add: {
      title: 'Add a passkey',
      body: 'Next time, sign in with your fingerprint, face or screen lock. They never leave your phone.',
      action: 'Create passkey',
    },
  },
  outcomes: {
    completed: { title: 'Passkey confirmed', body: 'Go back to the app to finish.' },
    expired: {
      title: 'This page has expired',
      body: 'For your safety it works once, for a few minutes. Go back to the app and start again.',
    },
    unsupported: {
      title: "Passkeys don't work here",
      body: 'Update this browser and try again, or go back to the app and use a password.',
    },
  },
  errors: {
    cancelled: "The passkey wasn't confirmed. Try again, or cancel and use a password.",
    unknown: "This passkey isn't linked to an account. Pick another, or cancel and use a password.",
    duplicate: 'This device already has a passkey for your account.',
    failed: "We couldn't check the passkey. Check your connection and try again.",
  },
  cancel: 'Cancel',
  returnToApp: 'Back to Botijá',
};
