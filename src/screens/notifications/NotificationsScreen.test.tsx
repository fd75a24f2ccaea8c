import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../../../test/factories';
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

it('removes the unread marks after "Mark all read"', async () => {
  mockNotifications([buildNotification({ read: false })]);
  mockRoute('POST /notifications/read-all', () =>
    mockNotifications([buildNotification({ read: true })]),
  );
  await renderScreen('Notifications');
  await screen.findByLabelText('Unread');

  await userEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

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
