import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildBill, buildNotification, buildOrder, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { setAppState } from '../../../test/fakeAppState';
import { fakeDevice, fakeNotifications } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';

function pressNotification(fields) {
  act(() => fakeDevice.setState({ pressedNotification: buildNotification(fields) }));
}

it('empties the tray when the app returns to the foreground', async () => {
  await renderScreen('Notifications');
  await screen.findByRole('button', { name: 'Notify me' });
  act(() => setAppState('background'));
  fakeDevice.setState({ shownNotifications: [buildNotification()] });

  await act(async () => setAppState('active'));

  expect(fakeDevice.getState().shownNotifications).toEqual([]);
});

describe('a tap on a local notification', () => {
  let markReadRoute;

  beforeEach(() => {
    mockRoute('GET /orders/order-1', buildOrder({ status: 'expired' }));
    markReadRoute = mockRoute('POST /notifications/notification-1/read');
  });

  it('marks it as read', async () => {
    await renderScreen('Notifications');

    pressNotification({ id: 'notification-1' });

    await screen.findByText(/didn't answer/);
    expect(markReadRoute).toHaveBeenCalledTimes(1);
  });

  it("opens a buyer's order", async () => {
    await renderScreen('Notifications');

    pressNotification({ type: 'order_update', refId: 'order-1' });

    expect(await screen.findByText(/didn't answer/)).toBeOnTheScreen();
  });

  it("opens a seller's verification", async () => {
    await renderScreen('Today', { user: buildSellerUser() });

    pressNotification({ type: 'verification' });

    expect(await screen.findByText("You're approved!")).toBeOnTheScreen();
  });

  it("opens a seller's bill", async () => {
    mockRoute('GET /bills', { items: [buildBill({ status: 'paid', paymentRef: 'E123' })] });
    await renderScreen('Today', { user: buildSellerUser() });

    pressNotification({ type: 'bill', refId: 'bill-1' });

    expect(await screen.findByText('Reference: E123')).toBeOnTheScreen();
  });

  it("opens a seller's dashboard after the server took them offline", async () => {
    await renderScreen('Catalog', { user: buildSellerUser() });

    pressNotification({ type: 'availability' });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('opens the order when the tap launched the app', async () => {
    function onNotificationPress(listener) {
      listener(buildNotification({ type: 'order_update', refId: 'order-1' }));
      return jest.fn();
    }

    await renderScreen('Notifications', {
      platform: { notifications: { ...fakeNotifications, onNotificationPress } },
    });

    expect(await screen.findByText(/didn't answer/)).toBeOnTheScreen();
  });
});

describe("a buyer's permission notice", () => {
  it('requests the permission on "Notify me"', async () => {
    await renderScreen('Notifications');

    await pressButton('Notify me');

    expect(fakeDevice.getState().permissions.notifications).toBe('granted');
  });

  it.each(['Notify me', 'No, thanks'])(
    'is hidden after "%s" although the permission is missing',
    async (name) => {
      fakeDevice.setState({ promptAnswer: 'denied' });
      await renderScreen('Notifications');

      await pressButton(name);

      expect(screen.queryAllByText(/Get an alert/).length).toBe(0);
    },
  );
});
