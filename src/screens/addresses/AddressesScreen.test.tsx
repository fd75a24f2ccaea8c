import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildAddress } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';

const HOME = buildAddress();
const WORK = buildAddress({ id: 'address-2', label: 'Work', number: '1200', isDefault: false });

function mockAddresses(...items) {
  mockRoute('GET /addresses', { items });
}

beforeEach(() => mockAddresses(HOME, WORK));

it('returns to Home with the address that the buyer picks', async () => {
  await renderScreen('Home');
  await pressButton(/Deliver to Home/);

  await userEvent.press(await screen.findByRole('radio', { name: /Work/ }));

  expect(await screen.findByRole('button', { name: /Deliver to Work/ })).toBeOnTheScreen();
});

it('moves the "Default" badge to the new default address', async () => {
  mockRoute('PATCH /addresses/address-2', ({ body }) => {
    mockAddresses({ ...WORK, ...body }, { ...HOME, isDefault: false });
    return { ...WORK, ...body };
  });
  await renderScreen('Addresses');
  await pressButton('Options for Work');

  await pressButton('Make it my default');

  await waitFor(() =>
    expect(screen.getByRole('radio', { name: /Work/ })).toHaveTextContent(/Default/),
  );
});

it('shows an edit in the list after saving', async () => {
  mockRoute('PATCH /addresses/address-2', ({ body }) => {
    mockAddresses(HOME, { ...WORK, ...body });
    return { ...WORK, ...body };
  });
  await renderScreen('Addresses');
  await pressButton('Options for Work');
  await pressButton('Edit address');
  await userEvent.paste(await screen.findByLabelText('Complement'), 'Sala 4');

  await pressButton('Save address');

  expect(await screen.findByRole('radio', { name: /Sala 4/ })).toBeOnTheScreen();
});

it('removes an address once its deletion is confirmed', async () => {
  mockRoute('DELETE /addresses/address-2', () => mockAddresses(HOME));
  await renderScreen('Addresses');
  await pressButton('Options for Work');
  await pressButton('Delete address');

  await pressButton('Delete');

  await waitFor(() => expect(screen.getAllByRole('radio').length).toBe(1));
});

it('selects a remaining address when the refetch after deleting the default fails', async () => {
  mockRoute('DELETE /addresses/address-1');
  await renderScreen('Addresses');
  await pressButton('Options for Home');
  await pressButton('Delete address');
  mockRoute('GET /addresses', throwNetworkError);

  await pressButton('Delete');

  expect(await screen.findByRole('radio', { name: /Work/ })).toBeChecked();
});

it('disables adding at 20 addresses', async () => {
  mockAddresses(...Array.from({ length: 20 }, (_, index) => ({ ...WORK, id: `id-${index}` })));

  await renderScreen('Addresses');

  expect(await screen.findByRole('button', { name: 'Add an address' })).toBeDisabled();
});
