import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildPingResponse, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { fakeDevice } from '../../../test/fakePlatform';
import { emitServerEvent } from '../../../test/fakeSocket';
import {
  buildCancelledOrder,
  buildOnTheWayOrder,
  buildPing,
  getTimeAgo,
} from '../../../test/orderFactories';
import { renderScreen } from '../../../test/renderScreen';
import { applyPingResponse } from '../../hooks/queries/pingResponse';

function renderDelivery(fields = {}) {
  mockRoute('GET /orders/order-1', buildOnTheWayOrder(fields));
  return renderScreen('Delivery', { params: { orderId: 'order-1' }, user: buildSellerUser() });
}

it('reopens the active delivery at start-up', async () => {
  mockRoute('GET /orders', { items: [buildOnTheWayOrder()] });
  mockRoute('GET /orders/order-1', buildOnTheWayOrder());

  await renderScreen('Today', { user: buildSellerUser() });

  expect(await screen.findByRole('button', { name: 'Problem?' })).toBeOnTheScreen();
});

it('offers "Delivered" after the pickup', async () => {
  mockRoute('POST /orders/order-1/pickup', buildOnTheWayOrder());
  await renderDelivery({ status: 'accepted', version: 2 });

  await pressButton('Picked up / On the way');

  expect(await screen.findByRole('button', { name: 'Delivered' })).toBeOnTheScreen();
});

it('calculates the change for a cash payment', async () => {
  await renderDelivery({ paymentMethod: 'cash', subtotalCents: 15_100, changeForCents: 20_000 });

  expect(await screen.findByText('R$49.00')).toBeOnTheScreen();
});

it("shows the distance from the latest ping's response", async () => {
  const lastPing = buildPing({ distanceKm: 0.6, at: getTimeAgo(5000) });
  const services = await renderDelivery({ lastPing });
  await screen.findByText(/0\.6 km/);
  const response = buildPingResponse({ orderPing: buildPing({ distanceKm: 0.2 }) });

  act(() => applyPingResponse(services, response));

  expect(await screen.findByText(/0\.2 km/)).toBeOnTheScreen();
});

it('requires a note to cancel for another reason', async () => {
  await renderDelivery();
  await pressButton('Problem?');
  await pressButton("I can't deliver this");
  await userEvent.press(await screen.findByRole('radio', { name: 'Another reason' }));

  await pressButton('Cancel this delivery');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

it('leaves the camera when the buyer cancels', async () => {
  await renderDelivery();
  await pressButton('Delivered');
  const order = buildCancelledOrder({ cancelledBy: 'buyer', cancelReason: 'seller_unresponsive' });

  act(() => emitServerEvent('order:update', order));

  expect(await screen.findByText('The customer cancelled after a long wait')).toBeOnTheScreen();
});

describe('background location', () => {
  beforeEach(() => fakeDevice.setState({ permissions: { location: 'granted' } }));

  it('is requested after the explanation', async () => {
    await renderDelivery();

    await pressButton('Continue');

    await waitFor(() =>
      expect(fakeDevice.getState().permissions.backgroundLocation).toBe('granted'),
    );
  });

  it('does not block the delivery when refused', async () => {
    fakeDevice.setState({ promptAnswer: 'denied' });
    await renderDelivery();

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Delivered' })).toBeEnabled();
  });
});
