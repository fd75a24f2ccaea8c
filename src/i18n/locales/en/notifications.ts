export const notifications = {
  title: 'Notifications',
  bell_zero: 'Notifications',
  bell_one: 'Notifications, 1 unread',
  bell_other: 'Notifications, {{count}} unread',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  earlier: 'Earlier',
  justNow: 'now',
  empty: {
    title: 'Nothing new yet',
    message: 'News about your orders and your account will appear here.',
    action: 'Back to the start',
  },
};
