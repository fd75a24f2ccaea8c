import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { buildDeliveredOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/renderScreen';

async function renderFilledForm() {
  mockRoute('GET /orders/order-1', buildDeliveredOrder());
  await renderScreen('Rating', { params: { orderId: 'order-1' } });
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Quick');
}

it('sends the stars and the comment', async () => {
  const ratingRoute = mockRoute('POST /ratings', ({ body }) => body);
  await renderFilledForm();

  await pressButton('Send rating');

  await screen.findByText('Thanks for your rating!');
  expect(ratingRoute.mock.lastCall[0].body).toEqual({
    orderId: 'order-1',
    stars: 4,
    comment: 'Quick',
  });
});

it('keeps the comment when sending fails', async () => {
  mockRoute('POST /ratings', throwNetworkError);
  await renderFilledForm();

  await pressButton('Send rating');

  await screen.findByText(/couldn't reach/);
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Quick');
});

it('shows the earlier rating when the order was already rated', async () => {
  mockRoute('POST /ratings', buildErrorResponse('ALREADY_RATED'));
  await renderFilledForm();
  const rating = { stars: 5, comment: null };
  mockRoute('GET /orders/order-1', buildDeliveredOrder({ canRate: false, rating }));

  await pressButton('Send rating');

  expect(await screen.findByText('You gave 5 stars')).toBeOnTheScreen();
});

it('sends nothing on Skip', async () => {
  const ratingRoute = mockRoute('POST /ratings');
  await renderFilledForm();

  await pressButton('Skip');

  await screen.findByText('No drivers nearby right now');
  expect(ratingRoute).not.toHaveBeenCalled();
});
