import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { emitLink } from '../../../test/actions';
import { buildSellerDetail, buildSellerUser, buildSession } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { endSession, startSession } from '../../stores/sessionLifecycle';

const SELLER_LINK = 'botija://seller/K7MQ4X';
const LOOKUP_ROUTE = 'GET /sellers/by-code/K7MQ4X';

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  mockRoute(LOOKUP_ROUTE, buildSellerDetail());
  mockRoute('GET /sellers/seller-1', buildSellerDetail());
});

function getCodeInput() {
  return screen.getByLabelText('Six-character code');
}

function findStoreProduct() {
  return screen.findByRole('button', { name: /Add Cooking gas/ });
}

it.each([
  { code: 'NOT_FOUND', status: 404, expectedText: 'Code not found' },
  { code: 'SELLER_OFFLINE', status: 409, expectedText: 'Seller offline' },
])('shows "$expectedText" for $code', async ({ code, status, expectedText }) => {
  mockRoute(LOOKUP_ROUTE, buildErrorResponse(code, status));
  await renderScreen('ReferralCode');

  await userEvent.type(getCodeInput(), 'k7mq4x');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('replaces typed characters with a pasted code', async () => {
  await renderScreen('ReferralCode');
  await userEvent.type(getCodeInput(), 'AB');

  fireEvent.changeText(getCodeInput(), 'ABK7MQ4X');

  expect(await findStoreProduct()).toBeOnTheScreen();
});

it('says so when the pasted text has no code', async () => {
  await renderScreen('ReferralCode');

  await userEvent.paste(getCodeInput(), 'See you tomorrow');

  expect(await screen.findByText(/no driver's code/)).toBeOnTheScreen();
});

it('opens a link that arrives while the app is running', async () => {
  await renderScreen('Home');

  act(() => emitLink(SELLER_LINK));

  expect(await findStoreProduct()).toBeOnTheScreen();
});

it('does not open a link again at the next sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SELLER_LINK);
  const services = await renderScreen('Home');
  await findStoreProduct();
  await act(() => endSession(services));
  const lookupRoute = mockRoute(LOOKUP_ROUTE, buildSellerDetail());

  await act(() => startSession(services, buildSession(), true));

  expect(await screen.findByText('No drivers nearby right now')).toBeOnTheScreen();
  expect(lookupRoute).not.toHaveBeenCalled();
});

it('tells a seller that a link needs a buyer account', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SELLER_LINK);

  await renderScreen('Orders', { user: buildSellerUser() });

  expect(await screen.findByText(/only in a buyer's account/)).toBeOnTheScreen();
});
