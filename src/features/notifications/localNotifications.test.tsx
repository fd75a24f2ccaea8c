import { act, screen, userEvent } from '@testing-library/react-native';
import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { fakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { buildNotification, buildOrder, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';

function pressNotification(fields) {
  act(() => fakeDevice.setState({ pressedNotification: buildNotification(fields) }));
}

describe('a tap on a local notification', () => {
  beforeEach(() => void mockRoute('GET /orders/order-1', buildOrder({ status: 'expired' })));

  it("opens a buyer's order", async () => {
    await renderScreen('Notifications');

    pressNotification({ type: 'order_update', refId: 'order-1' });

    expect(await screen.findByText(/didn't answer/)).toBeOnTheScreen();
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

    await userEvent.press(await screen.findByRole('button', { name: 'Notify me' }));

    expect(fakeDevice.getState().permissions.notifications).toBe('granted');
  });

  it.each(['Notify me', 'No, thanks'])(
    'leaves after "%s" although the permission is missing',
    async (name) => {
      fakeDevice.setState({ promptAnswer: 'denied' });
      await renderScreen('Notifications');

      await userEvent.press(await screen.findByRole('button', { name }));

      expect(screen.queryAllByText(/Get an alert/).length).toBe(0);
    },
  );
});
