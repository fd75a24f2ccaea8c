/** The kinds of the user's notifications, newest first. */
export async function listNotificationKinds(user) {
  const { body } = await user.client.get('/notifications');
  return body.items.map((notification) => notification.kind);
}
