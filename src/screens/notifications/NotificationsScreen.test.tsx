import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildNotification, buildOrder, buildSellerUser, buildUser } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { emitServerEvent } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';

function mockNotifications(items) {
  mockRoute('GET /notifications', { items, unreadCount: items.filter(({ read }) => !read).length });
}

it('shows a notification that arrives while the list is open', async () => {
  await renderScreen('Notifications');
  await screen.findByText('Nothing new yet');
  const notification = buildNotification({ title: 'On the way' });
  mockNotifications([notification]);

  act(() => emitServerEvent('notification:new', notification));

  expect(await screen.findByText('On the way')).toBeOnTheScreen();
});

it.each([
  { user: buildUser(), expectedHeading: "Carlos didn't answer" },
  { user: buildSellerUser(), expectedHeading: 'Expired' },
])("opens a $user.role's order on a tap", async ({ user, expectedHeading }) => {
  mockNotifications([buildNotification({ title: 'Order update', refId: 'order-1', read: true })]);
  mockRoute('GET /orders/order-1', buildOrder({ status: 'expired' }));
  await renderScreen('Notifications', { user });

  await pressButton(/Order update/);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('removes the unread marks after "Mark all read"', async () => {
  mockNotifications([buildNotification({ read: false })]);
  mockRoute('POST /notifications/read-all', () =>
    mockNotifications([buildNotification({ read: true })]),
  );
  await renderScreen('Notifications');
  await screen.findByLabelText('Unread');

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});

it('disables "Mark all read" while offline', async () => {
  mockNotifications([buildNotification({ read: false })]);
  await renderScreen('Notifications');
  const button = await screen.findByRole('button', { name: 'Mark all read' });

  act(() => setNetworkConnected(false));

  expect(button).toBeDisabled();
});

it('loads the list on "Try again" after a failure', async () => {
  mockRoute('GET /notifications', throwNetworkError);
  await renderScreen('Notifications');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockNotifications([buildNotification({ title: 'Order accepted' })]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
});
