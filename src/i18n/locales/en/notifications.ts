export const notifications = {
  title: 'Notifications',
  bell_zero: 'Notifications',
  bell_one: 'Notifications, 1 unread',
  bell_other: 'Notifications, {{count}} unread',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  earlier: 'Earlier',
  justNow: 'now',
  channels: { offers: 'New orders', updates: 'Order and account updates' },
  permission: {
    message: 'Get an alert when your order is accepted or on its way.',
    action: 'Notify me',
    dismiss: 'No, thanks',
  },
  empty: {
    title: 'Nothing new yet',
    message: 'News about your orders and your account will appear here.',
    action: 'Go back',
  },
};
