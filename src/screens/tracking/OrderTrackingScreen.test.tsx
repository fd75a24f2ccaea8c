import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { pressButton } from '../../../test/actions';
import { buildOrder } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { emitServerEvent } from '../../../test/fakeSocket';
import {
  buildCancelledOrder,
  buildOnTheWayOrder,
  buildPing,
  getTimeAgo,
} from '../../../test/orderFactories';
import { renderScreen } from '../../../test/renderScreen';
import * as textModule from '../../components/Text';

const MINUTE_MS = 60_000;

async function renderOrder(order, platform = {}) {
  mockRoute('GET /orders/order-1', order);
  const services = await renderScreen('OrderTracking', { params: { orderId: order.id }, platform });
  await screen.findAllByRole('heading');
  return services;
}

describe('pings', () => {
  it('shows "Location delayed" after 30 s without a ping', async () => {
    const order = buildOnTheWayOrder();
    const { serverClock } = await renderOrder(order);
    await screen.findByText('Live');

    jest.spyOn(serverClock, 'getNowMs').mockReturnValue(Date.parse(order.lastPing.at) + 30_000);

    expect(await screen.findByText('Location delayed')).toBeOnTheScreen();
  });

  it('removes "Location delayed" at the next ping', async () => {
    await renderOrder(buildOnTheWayOrder({ lastPing: buildPing({ at: getTimeAgo(MINUTE_MS) }) }));

    act(() => emitServerEvent('ping', buildPing()));

    await screen.findByText('Live');
    expect(screen.queryByText('Location delayed')).toBeNull();
  });

  it('re-renders no text but the estimate at a ping', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await renderOrder(buildOnTheWayOrder());
    renderText.mockClear();

    act(() => emitServerEvent('ping', buildPing({ distanceKm: 0.3, etaMinutes: 1 })));

    await screen.findByText('About 1 min away');
    expect(renderText.mock.calls.map(([props]) => props.children).sort()).toEqual([
      'About 1 min away',
      'Carlos is on the way · 0.3 km',
      'Live',
    ]);
  });

  it('shows the estimate in a build without a map', async () => {
    await renderOrder(buildOnTheWayOrder(), { MapView: null });

    act(() => emitServerEvent('ping', buildPing({ lat: -30.01, etaMinutes: 9 })));

    expect(await screen.findByText('About 9 min away')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  it.each([
    { silentMinutes: 9, acceptedMinutesAgo: 44, expectedButtonCount: 0 },
    { silentMinutes: 10, acceptedMinutesAgo: 10, expectedButtonCount: 1 },
    { silentMinutes: 0, acceptedMinutesAgo: 45, expectedButtonCount: 1 },
  ])(
    'offers $expectedButtonCount cancel button $silentMinutes min after a ping and $acceptedMinutesAgo min after acceptance',
    async ({ silentMinutes, acceptedMinutesAgo, expectedButtonCount }) => {
      const order = buildOnTheWayOrder({
        acceptedAt: getTimeAgo(acceptedMinutesAgo * MINUTE_MS),
        lastPing: buildPing({ at: getTimeAgo(silentMinutes * MINUTE_MS) }),
      });

      await renderOrder(order);

      expect(screen.queryAllByText('Cancel order').length).toBe(expectedButtonCount);
    },
  );

  it('keeps an overdue order that the buyer says has arrived', async () => {
    const cancelRoute = mockRoute('POST /orders/order-1/cancel');
    await renderOrder(buildOnTheWayOrder({ acceptedAt: getTimeAgo(45 * MINUTE_MS) }));
    await pressButton('Cancel order');

    await pressButton('Yes, it arrived');

    expect(cancelRoute).not.toHaveBeenCalled();
  });

  it('shows the accepted order when the acceptance wins against a cancellation', async () => {
    await renderOrder(buildOrder({ status: 'pending' }));
    await pressButton('Cancel order');
    mockRoute('POST /orders/order-1/cancel', buildErrorResponse('INVALID_ORDER_STATUS'));
    mockRoute('GET /orders/order-1', buildOnTheWayOrder({ status: 'accepted' }));

    await pressButton('Yes, cancel it');

    expect(await screen.findByText(/Carlos accepted/)).toBeOnTheScreen();
  });

  it.each([
    { cancelledBy: 'buyer', expectedTitle: 'Order cancelled' },
    { cancelledBy: 'seller', expectedTitle: 'Cancelled at your request' },
  ])(
    'titles a buyer_request from the $cancelledBy "$expectedTitle"',
    async ({ cancelledBy, expectedTitle }) => {
      await renderOrder(buildCancelledOrder({ cancelReason: 'buyer_request', cancelledBy }));

      expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    },
  );
});

it('announces a status change', async () => {
  await renderOrder(buildOnTheWayOrder());

  act(() => emitServerEvent('order:update', buildCancelledOrder({ cancelReason: 'out_of_stock' })));

  await screen.findByText('Carlos ran out of stock');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Carlos ran out of stock',
  );
});

it.each([
  ['Call', 'tel:+5551991234567'],
  ['Message on WhatsApp', 'https://wa.me/5551991234567'],
])('opens %p as %p', async (buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderOrder(buildOnTheWayOrder());

  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
