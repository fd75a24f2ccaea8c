import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { fakeDevice, fakePlatform } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';

async function submitCredentials({ email = 'ana@example.com', password = 'a password' } = {}) {
  await renderScreen('SignIn', { user: null });
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

function mockWrongCredentials() {
  return mockRoute('POST /auth/sign-in', buildErrorResponse('INVALID_CREDENTIALS', 401));
}

it('reports wrong credentials once, without a toast', async () => {
  mockWrongCredentials();

  await submitCredentials();

  expect(await screen.findAllByText('Wrong email or password.')).toHaveLength(1);
});

it('normalises the email and sends the password as typed', async () => {
  const signInRoute = mockWrongCredentials();

  await submitCredentials({ email: ' Ana@Example.com ', password: ' Spaced ' });

  await screen.findByRole('alert');
  expect(signInRoute.mock.lastCall[0].body).toMatchObject({
    email: 'ana@example.com',
    password: ' Spaced ',
  });
});

it('keeps the form when the server is unreachable', async () => {
  mockRoute('POST /auth/sign-in', throwNetworkError);

  await submitCredentials({ password: 'a password' });

  await screen.findByText(/We couldn't reach Botijá/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a password');
});

it('tells a suspended user why they cannot sign in', async () => {
  mockRoute('POST /auth/sign-in', buildErrorResponse('ACCOUNT_SUSPENDED', 403));

  await submitCredentials();

  expect(await screen.findByText(/This account is suspended/)).toBeOnTheScreen();
});

it('keeps the typed email after a visit to the other tab', async () => {
  await renderScreen('SignIn', { user: null });
  await fillField('Email', 'ana@example.com');
  await userEvent.press(screen.getByRole('tab', { name: 'Create account' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Sign in' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

it('reveals the password on "Show password"', async () => {
  await renderScreen('SignIn', { user: null });

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('offers sign-in with an email that is already registered', async () => {
  mockRoute('POST /auth/sign-up', buildErrorResponse('EMAIL_TAKEN'));
  const params = { role: 'buyer', name: 'Ana Souza', phone: '51998765432', rememberMe: true };
  await renderScreen('SignUp', { user: null, params });
  await fillField('Email', 'ana@example.com');
  await fillField('Password', 'a password');
  await pressButton('Create account');

  await pressButton('Sign in with this email');

  await screen.findByRole('tab', { name: 'Sign in', selected: true });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

it('offers the support contact when password reset is disabled', async () => {
  mockRoute('GET /config', { supportContact: 'help@example.com', isPasswordResetEnabled: false });
  await renderScreen('SignIn', { user: null });

  await pressButton('Forgot password?');

  expect(await screen.findByText(/Reach us at help@example.com/)).toBeOnTheScreen();
});

it('keeps the stored token when it cannot be read at start-up', async () => {
  const readValue = () => Promise.reject(new Error('The keychain is locked'));
  const tokenStorage = { ...fakePlatform.tokenStorage, readValue };

  await renderScreen('SignIn', { platform: { tokenStorage } });

  await screen.findByRole('button', { name: 'Talk to us' });
  expect(fakeDevice.getState().storedToken).not.toBeNull();
});
