export const account = {
  addresses: {
    title: 'Addresses',
    saved_zero: 'None saved yet',
    saved_one: '{{count}} saved',
    saved_other: '{{count}} saved',
  },
  verification: {
    draft: 'Not sent yet',
    pending_review: 'Under review',
    approved: 'Approved',
    rejected: 'Needs a correction',
  },
  language: {
    title: 'Language',
    system: 'Same as my phone',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  profile: {
    title: 'Edit profile',
    saved: 'Profile saved',
    lockedNameHint: "It matches the document you sent, so it can't be changed.",
    emailHint: "You sign in with it, and it can't be changed.",
    phoneHints: {
      buyer: 'The driver sees it only during your delivery.',
      seller: 'Customers call this number about their delivery.',
      reviewer: 'Customers and drivers never see it.',
    },
  },
  signInMethods: {
    title: 'Password and passkeys',
  },
  password: {
    change: {
      title: 'Change password',
      summary: 'Signs you out on other phones',
    },
    create: {
      title: 'Create a password',
      summary: 'Another way to sign in',
    },
    heading: "Pick one you don't use anywhere else",
    message: "We'll sign you out on your other phones.",
    current: 'Current password',
    currentHint: 'Forgot it? Sign out, then tap "Forgot password?".',
    save: 'Save password',
    saved: 'Password saved',
  },
  passkeys: {
    title: 'Passkeys',
    empty: 'No passkeys yet',
    explanation:
      'A passkey signs you in with your fingerprint, face or screen lock. Your fingerprint and face never leave your phone.',
    onlyMethod:
      'This passkey is your only way to sign in. To remove it, first add a password or another passkey.',
    add: 'Add a passkey',
    added: 'Passkey added',
    created: 'Added {{date}}',
    lastUsed: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    remove: {
      label: 'Remove the passkey added {{date}}',
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. You can also delete it from your password manager.',
      confirm: 'Remove passkey',
    },
  },
  about: {
    title: 'About Botijá',
    version: 'Version {{version}}',
    credits: 'Credits',
    geoNames: {
      title: 'GeoNames',
      message: 'City data, adapted under CC BY 4.0',
    },
    ibge: {
      title: 'IBGE',
      message: 'City names and, where available, CNEFE addresses',
    },
    poppins: {
      title: 'Poppins',
      message: 'Typeface, SIL Open Font License',
    },
    ionicons: {
      title: 'Ionicons',
      message: 'Icons, MIT License',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Botijá?',
    message: 'Your account stays as it is. What is saved on this phone is cleared.',
    sellerMessage: 'You will go offline and stop receiving orders.',
    unsentProof:
      "A delivery photo hasn't been sent yet. Signing out deletes it, and the order stays open.",
    activeDelivery: 'You have a delivery in progress. The customer will stop seeing where you are.',
  },
  deletion: {
    title: 'Delete my data',
    heading: 'You get 14 days to change your mind',
    message: 'Sign in before then to keep your account.',
    now: {
      title: 'Right away',
      message: 'You are signed out on every phone.',
      sellerMessage: 'You go offline and are signed out on every phone.',
    },
    erased: {
      title: 'Erased after 14 days',
      buyer:
        'Your name, email, phone, addresses, delivery photos, comments, password and passkeys.',
      seller:
        'Your name, email, phone, selfie, document, plate, catalog, positions, delivery photos, password and passkeys.',
      reviewer: 'Your name, email, phone, password and passkeys.',
    },
    kept: {
      title: 'Kept without your name',
      buyer: "Each order's items, amount, district and stars, for the driver's bill and rating.",
      seller: 'Order amounts, stars and bills. Your CPF stays only while a bill is unpaid.',
      reviewer: 'The decisions you made on registrations and bills.',
    },
    action: 'Request deletion',
    dialog: {
      title: 'Delete your data?',
      message: "You will be signed out now. After 14 days, this can't be undone.",
    },
    requested: 'Deletion requested. You have 14 days to change your mind.',
    pending: {
      title: 'Keep your account?',
      message:
        'As you asked, we will erase your data on {{date}}. If you sign out, the deletion goes ahead.',
      keep: 'Keep my account',
    },
  },
};
