import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { buildSellerProfile, buildSellerUser, buildUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fakeDevice, fakePlatform } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { readUnsentProof } from '../../services/unsentProof';
import { getToken } from '../../stores/session';

const PASSKEY = { id: 'passkey-1', createdAt: '2027-01-05T12:00:00.000Z', lastUsedAt: null };

/** Returns the function that reads the server's user. */
function mockProfileRoutes() {
  let user = buildUser();
  mockRoute('GET /me', () => user);
  mockRoute('PATCH /me', ({ body }) => (user = { ...user, ...body }));
  return () => user;
}

describe('profile', () => {
  it('shows a name that was changed on another phone', async () => {
    mockRoute('GET /me', buildUser({ name: 'Ana Lima' }));

    await renderScreen('Account', { user: buildUser({ name: 'Ana Souza' }) });

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
  });

  it('returns to Account with the saved name', async () => {
    mockProfileRoutes();
    await renderScreen('Account');
    await pressButton('Edit profile');
    await fillField('Full name', 'Ana Lima');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Account' });
    expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
  });

  it.each(['pending_review', 'approved'])("locks a seller's name in %s", async (verification) => {
    mockRoute('GET /sellers/me', buildSellerProfile({ verification }));

    await renderScreen('Profile', { user: buildSellerUser() });

    await waitFor(() => expect(screen.getByLabelText('Full name')).toHaveProp('readOnly', true));
  });
});

describe('preferences', () => {
  it('applies a language at once', async () => {
    mockProfileRoutes();
    await renderScreen('Account');
    await pressButton(/Language/);

    await userEvent.press(screen.getByRole('radio', { name: 'Português (Brasil)' }));

    expect(await screen.findByRole('heading', { name: 'Conta' })).toBeOnTheScreen();
  });

  it('sends a theme that was chosen offline after reconnecting', async () => {
    const getServerUser = mockProfileRoutes();
    await renderScreen('Account');
    act(() => setNetworkConnected(false));
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    act(() => setNetworkConnected(true));

    await waitFor(() => expect(getServerUser().themePref).toBe('dark'));
  });
});

describe('password and passkeys', () => {
  it('disables removal of the only way to sign in', async () => {
    mockRoute('GET /me/passkeys', { items: [PASSKEY] });

    await renderScreen('SignInMethods', { user: buildUser({ hasPassword: false }) });

    expect(await screen.findByRole('button', { name: /Remove the passkey/ })).toBeDisabled();
  });

  it('removes a passkey after confirmation', async () => {
    mockRoute('GET /me/passkeys', { items: [PASSKEY] });
    mockRoute(
      'DELETE /me/passkeys/passkey-1',
      () => void mockRoute('GET /me/passkeys', { items: [] }),
    );
    await renderScreen('SignInMethods');
    await pressButton(/Remove the passkey/);

    await pressButton('Remove passkey');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('sets a first password without asking for a current one', async () => {
    mockRoute('GET /me/passkeys', { items: [PASSKEY] });
    mockRoute('PUT /me/password', buildUser({ hasPassword: true }));
    await renderScreen('SignInMethods', { user: buildUser({ hasPassword: false }) });
    await pressButton(/Create a password/);
    await fillField('New password', 'a new password');

    await pressButton('Save password');

    expect(await screen.findByRole('button', { name: /Change password/ })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function openDialogWithUnsentProof() {
    fakeDevice.setState({ storedFiles: { 'proof-seller-1.jpg': 'data:image/jpeg;base64,' } });
    await AsyncStorage.setItem('unsentProof:seller-1', 'order-1');
    await renderScreen('Account', { user: buildSellerUser() });
    await pressButton('Sign out');
  }

  beforeEach(() => setNetworkConnected(false));

  it('returns to sign-in while offline', async () => {
    await renderScreen('Account');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('revokes the token once the connection returns', async () => {
    await renderScreen('Account');
    const authorization = `Bearer ${getToken()}`;
    await pressButton('Sign out');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    const signOutRoute = mockRoute('POST /auth/sign-out');

    act(() => setNetworkConnected(true));

    await waitFor(() =>
      expect(signOutRoute.mock.calls).toMatchObject([[{ headers: { authorization } }]]),
    );
  });

  it('warns a seller about an unsent proof', async () => {
    await openDialogWithUnsentProof();

    expect(await screen.findByText(/A delivery photo hasn't been sent/)).toBeOnTheScreen();
  });

  it('deletes the unsent proof', async () => {
    await openDialogWithUnsentProof();

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readUnsentProof(fakePlatform.files, 'seller-1')).toBeNull();
  });
});

describe('deletion', () => {
  it('explains that an open order prevents it', async () => {
    mockRoute('POST /me/deletion', buildErrorResponse('OPEN_ORDER_EXISTS'));
    await renderScreen('DeleteAccount');
    await pressButton('Request deletion');

    await pressButton('Delete my data');

    expect(await screen.findByText(/You have an order in progress/)).toBeOnTheScreen();
  });

  it('cannot be cancelled once the request was sent', async () => {
    let sendResponse;
    mockRoute('POST /me/deletion', () => new Promise((resolve) => (sendResponse = resolve)));
    await renderScreen('DeleteAccount');
    await pressButton('Request deletion');

    await pressButton('Delete my data');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
    sendResponse(buildErrorResponse('OPEN_ORDER_EXISTS'));
    await screen.findByText(/You have an order in progress/);
  });

  it('replaces the app with the purge date, 14 days after the request', async () => {
    const user = buildUser({ deletionRequestedAt: '2027-01-05T12:00:00' });

    await renderScreen('Home', { user });

    expect(screen.getByText(/erase your data on 19 January/)).toBeOnTheScreen();
  });
});
