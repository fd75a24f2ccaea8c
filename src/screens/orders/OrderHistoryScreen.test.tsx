import { screen, userEvent } from '@testing-library/react-native';
import { buildOrder, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';

/** `pages` are the pages of the history. A page's cursor is its index. */
function mockOrders({ openOrders = [], pages }) {
  mockRoute('GET /orders', ({ query }) => {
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

describe('the detail of an order', () => {
  it.each([true, false])('offers "Rate" only while canRate is true (%s)', async (canRate) => {
    await openOrderDetail({ canRate });

    expect(screen.queryByRole('button', { name: 'Rate' }) !== null).toBe(canRate);
  });

  it('shows the change due for a cash payment', async () => {
    await openOrderDetail({ paymentMethod: 'cash', changeForCents: 20_000 });

    expect(screen.getByText('R$85.00')).toBeOnTheScreen();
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
