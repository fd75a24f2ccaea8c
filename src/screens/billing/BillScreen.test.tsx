import { screen } from '@testing-library/react-native';
import { buildBill, buildSellerUser } from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';

const OPEN_BILL = buildBill({ id: 'open-bill', status: 'open' });

function openBill(billId) {
  mockRoute(`GET /bills/${billId}/pix`, { payload: '000201', amountCents: 6000 });
  return renderScreen('Bill', { user: buildSellerUser(), params: { billId } });
}

it('asks only for the outstanding amount of a partly paid bill', async () => {
  const bill = buildBill({ feeCents: 6000, paidCents: 1000 });
  mockRoute('GET /bills', { items: [OPEN_BILL, bill] });

  await openBill(bill.id);

  expect(await screen.findByText('Pay R$50.00 with PIX')).toBeOnTheScreen();
});

it('opens a paid bill as a receipt', async () => {
  const bill = buildBill({ status: 'paid', paymentRef: 'E123' });
  mockRoute('GET /bills', { items: [OPEN_BILL, bill] });

  await openBill(bill.id);

  expect(await screen.findByText('Reference: E123')).toBeOnTheScreen();
});

it('loads further pages until it finds the requested bill', async () => {
  const recentBills = Array.from({ length: 20 }, (_, index) =>
    buildBill({ id: `recent-${index}` }),
  );
  const oldBill = buildBill({ feeCents: 1234 });
  mockRoute('GET /bills', ({ query }) =>
    query.cursor ? { items: [oldBill] } : { items: [OPEN_BILL, ...recentBills], nextCursor: '20' },
  );

  await openBill(oldBill.id);

  expect(await screen.findByText('Pay R$12.34 with PIX')).toBeOnTheScreen();
});
