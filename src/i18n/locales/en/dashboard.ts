export const dashboard = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  availability: {
    toggle: 'Online',
    online: "You're online",
    offline: "You're offline",
    hints: {
      waiting: 'Waiting for orders nearby',
      delivering: 'New orders after this delivery',
      unlisted: "Customers can't see you",
      ready: 'Go online to get orders',
      blocked: "You can't go online now",
      disconnected: 'Waiting for a connection',
    },
  },
  blockers: {
    draft: {
      title: 'Finish your registration',
      message: 'Send your details, a selfie and an identity document to start selling.',
      action: 'Finish registration',
    },
    pending_review: {
      title: 'Your registration is under review',
      message: 'You can go online as soon as we approve it.',
      action: 'Check status',
    },
    rejected: {
      title: 'Your registration needs a fix',
      message: 'See what went wrong and send it again.',
      action: 'Fix registration',
    },
    overdueBill: {
      title: 'Your bill is overdue',
      message: 'Pay it with PIX to go online again.',
      action: 'Pay the bill',
    },
    locationNotGranted: {
      title: 'Share your location',
      message: 'It shows you to customers nearby, only while you are online or delivering.',
      action: 'Allow location',
    },
    locationBlocked: {
      title: 'Location is off for Botijá',
      message: "Allow it in your phone's settings, so customers nearby can find you.",
      action: 'Open settings',
    },
  },
  locationFailed: "We couldn't find your location. Turn on the GPS and try again.",
  locationNotice: {
    title: 'Botijá is sharing your location',
    body: 'Only while you are online or delivering.',
  },
  noSignal: {
    title: 'No GPS signal',
    message: 'Turn on location and allow precise location, or customers will stop seeing you.',
  },
  notificationDialog: {
    title: 'Hear every order',
    message: 'Allow notifications, and your phone rings for a new order even in your pocket.',
    action: 'Allow notifications',
  },
  silentOffers: {
    title: 'Orders will be silent',
    message: 'Without notifications, you only hear an order while Botijá is on screen.',
    action: 'Turn on notifications',
  },
  activeDelivery: { title: 'Delivery in progress', action: 'Open' },
  summary: {
    title: 'Sold today',
    deliveries: 'Deliveries',
    units: 'Units sold',
    rating: 'Rating',
    loadFailed: "Today's sales didn't load.",
  },
  stock: {
    emptyCatalog: { title: 'Add your first item', hint: 'Customers order from your catalog' },
    nothingOnSale: { title: 'Nothing on sale', hint: 'Activate an item or update your stock' },
    low_zero: 'Sold out: {{name}}',
    low_one: 'Only 1 left: {{name}}',
    low_other: 'Only {{count}} left: {{name}}',
    lowHint: 'Update your stock',
  },
  referral: {
    title: 'Your code',
    hint: 'Customers who type it come straight to you',
    share: 'Share your code',
  },
  latestDeliveries: {
    title: 'Latest deliveries',
    seeAll: 'See all',
    empty: { title: 'No deliveries yet', hint: 'The orders you deliver will appear here' },
    loadFailed: "Your deliveries didn't load.",
  },
};
