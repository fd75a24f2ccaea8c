import { act, screen, userEvent } from '@testing-library/react-native';
import { buildOrder, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { emitServerEvent } from '../../../test/fakeSocket';
import { buildCancelledOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/renderScreen';
import { orderKeys } from '../../hooks/queries/orderCache';

/** `pages` are the pages of the history. A page's cursor is its index. */
function mockOrders({ openOrders = [], pages }) {
  return mockRoute('GET /orders', ({ query }) => {
    if (query.status === 'open') return { items: openOrders };
    const index = Number(query.cursor ?? 0);
    return { items: pages[index], nextCursor: pages[index + 1] && String(index + 1) };
  });
}

async function openOrderDetail(fields, options = {}) {
  const order = buildOrder({ status: 'delivered', ...fields });
  mockOrders({ pages: [[order]] });
  mockRoute('GET /orders/order-1', order);
  await renderScreen('Orders', options);
  await userEvent.press(await screen.findByText('R$115.00'));
  await screen.findByText('Talk to us');
}

it('lists an open order first even when it is older than the loaded pages', async () => {
  mockOrders({
    openOrders: [buildOrder({ id: 'old', status: 'on_the_way' })],
    pages: [[buildOrder({ id: 'new', status: 'delivered' })]],
  });

  await renderScreen('Orders');
  await screen.findByText('In progress');

  const texts = screen.getAllByText(/^(In progress|On the way|Earlier|Delivered)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'In progress',
    'On the way',
    'Earlier',
    'Delivered',
  ]);
});

it('lists an open order once although both queries return it', async () => {
  mockOrders({ openOrders: [buildOrder()], pages: [[buildOrder()]] });

  await renderScreen('Orders');

  expect(await screen.findAllByRole('button', { name: 'Track' })).toHaveLength(1);
});

it('loads the next page at the end of the list', async () => {
  mockOrders({
    pages: [
      [buildOrder({ id: 'new', status: 'delivered' })],
      [buildOrder({ id: 'old', status: 'expired' })],
    ],
  });

  await renderScreen('Orders');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

describe('a loaded history of 1,000 orders', () => {
  let ordersRoute;
  let queryClient;

  function listRequestedQueries() {
    return ordersRoute.mock.calls.map(([{ query }]) => query);
  }

  beforeEach(async () => {
    const pages = Array.from({ length: 50 }, (_page, pageIndex) =>
      Array.from({ length: 20 }, (_order, index) =>
        buildOrder({ id: `${pageIndex}-${index}`, status: 'expired' }),
      ),
    );
    ordersRoute = mockOrders({ pages });
    ({ queryClient } = await renderScreen('Orders'));
    await screen.findAllByText('Expired');
    const { options } = queryClient.getQueryCache().find({ queryKey: orderKeys.history });
    await act(() => queryClient.infiniteQuery({ ...options, pages: 50, staleTime: 0 }));
    expect(queryClient.getQueryData(orderKeys.history).pages).toHaveLength(50);
    ordersRoute.mockClear();
  });

  it("adds an event's order without requesting a page", async () => {
    act(() => emitServerEvent('order:update', buildCancelledOrder()));

    await screen.findByText('Cancelled');
    expect(listRequestedQueries()).toEqual([{ status: 'open' }]);
  });

  it('requests only its first page at a refetch', async () => {
    await act(() => queryClient.refetchQueries({ queryKey: orderKeys.history }));

    expect(listRequestedQueries()).toEqual([{}]);
  });
});

it('ends an order whose event was lost at the next poll of the open orders', async () => {
  mockOrders({ openOrders: [buildOrder()], pages: [[buildOrder()]] });
  const { queryClient } = await renderScreen('Orders');
  await screen.findByText('Waiting');
  mockOrders({ pages: [[buildCancelledOrder()]] });

  await act(() => queryClient.refetchQueries({ queryKey: orderKeys.open }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

describe('the detail of an order', () => {
  it.each([true, false])('offers "Rate" only while canRate is true (%s)', async (canRate) => {
    await openOrderDetail({ canRate });

    expect(screen.queryByRole('button', { name: 'Rate' }) !== null).toBe(canRate);
  });

  it('shows the change due for a cash payment', async () => {
    await openOrderDetail({ paymentReceived: true, paymentMethod: 'cash', changeForCents: 20_000 });

    expect(screen.getByText('R$85.00')).toBeOnTheScreen();
  });

  it('shows no change for a cash order that was not charged', async () => {
    await openOrderDetail({ status: 'expired', paymentMethod: 'cash', changeForCents: 20_000 });

    expect(screen.queryByText('R$85.00')).not.toBeOnTheScreen();
  });

  it('names the reason of a cancellation', async () => {
    await openOrderDetail({ status: 'cancelled', cancelReason: 'out_of_stock' });

    expect(screen.getByText('The driver ran out of stock')).toBeOnTheScreen();
  });

  it('does not offer "Order again" to the seller', async () => {
    await openOrderDetail({}, { user: buildSellerUser() });

    expect(screen.queryByRole('button', { name: 'Order again' })).not.toBeOnTheScreen();
  });
});
