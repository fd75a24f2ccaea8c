import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { buildAddress, buildGeocodingResult } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { fakeDevice } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { createDraft } from './addressDraft';

const DRAFT = createDraft(buildGeocodingResult());
const MOVED_POSITION = { lat: -30.041, lng: -51.224 };

async function dragMapTo(position) {
  const map = await screen.findByLabelText('Map for placing the pin');
  fireEvent(map, 'userGesture');
  fireEvent(map, 'cameraIdle', position);
}

beforeEach(() => {
  mockRoute('GET /geocoding/search', { items: [buildGeocodingResult()] });
  mockRoute('GET /geocoding/reverse', buildGeocodingResult({ street: 'Rua Sofia', number: '55' }));
});

describe('search', () => {
  it('discards a response that arrives after the response to a newer text', async () => {
    let sendResponse;
    const staleResponse = new Promise((resolve) => (sendResponse = resolve));
    const staleSearch = mockRoute('GET /geocoding/search', () => staleResponse);
    const { queryClient } = await renderScreen('AddressSearch');
    await fillField('Search street and number', 'gen');
    await waitFor(() => expect(staleSearch).toHaveBeenCalled());
    mockRoute('GET /geocoding/search', { items: [buildGeocodingResult({ street: 'Rua Nova' })] });
    await fillField('Search street and number', 'nova');
    await screen.findByText(/Rua Nova/);

    await act(async () => sendResponse({ items: [] }));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.getByText(/Rua Nova/)).toBeOnTheScreen();
  });

  it('shows a matched word in bold', async () => {
    mockRoute('GET /geocoding/search', {
      items: [buildGeocodingResult({ matchedWords: ['Lima'] })],
    });
    await renderScreen('AddressSearch');

    await fillField('Search street and number', 'lim');

    expect(await screen.findByText('Lima')).toHaveStyle({ fontFamily: 'Poppins_600SemiBold' });
  });
});

describe('postal code', () => {
  it('says that a half-typed code has 8 digits', async () => {
    await renderScreen('AddressSearch');

    await fillField('Search street and number', '90010-1');

    expect(await screen.findByText('A CEP has 8 digits')).toBeOnTheScreen();
  });

  it('says that the index lacks a code', async () => {
    mockRoute('GET /geocoding/search', { items: [] });
    await renderScreen('AddressSearch');

    await fillField('Search street and number', '90010-150');

    expect(await screen.findByText("We don't have this CEP yet")).toBeOnTheScreen();
  });

  it('is cleared by "Search by street"', async () => {
    await renderScreen('AddressSearch');
    await fillField('Search street and number', '90010-1');

    await pressButton('Search by street');

    expect(screen.getByLabelText('Search street and number')).toHaveDisplayValue('');
  });
});

describe('number step', () => {
  async function selectStreetWithoutNumber() {
    const street = buildGeocodingResult({ number: null, precision: 'street' });
    mockRoute('GET /geocoding/search', { items: [street] });
    await renderScreen('AddressSearch', { platform: { MapView: null } });
    await fillField('Search street and number', '90050-100');
    await pressButton(/Rua General Lima e Silva/);
  }

  async function saveWithNumber(number) {
    const createAddress = mockRoute('POST /addresses', buildAddress());
    await fillField('House or building number', number);
    await pressButton('Continue');
    await pressButton('Save address');
    await screen.findByText('Address saved');
    return createAddress.mock.lastCall[0].body;
  }

  it("moves the address to the number's position", async () => {
    await selectStreetWithoutNumber();
    mockRoute('GET /geocoding/search', { items: [buildGeocodingResult(MOVED_POSITION)] });

    expect(await saveWithNumber('740')).toMatchObject({ number: '740', ...MOVED_POSITION });
  });

  it('ignores that number on another street', async () => {
    await selectStreetWithoutNumber();
    const otherHouse = buildGeocodingResult({ street: 'Rua Lima', ...MOVED_POSITION });
    mockRoute('GET /geocoding/search', { items: [otherHouse] });

    expect(await saveWithNumber('740')).toMatchObject(DRAFT);
  });

  it('accepts an address without a number', async () => {
    await selectStreetWithoutNumber();

    await pressButton('My address has no number');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('s/n');
  });
});

describe('pin step', () => {
  it('refuses an approximate position that the buyer has not moved', async () => {
    await renderScreen('AddressPin', { params: { draft: DRAFT, precision: 'street' } });

    fireEvent(
      await screen.findByLabelText('Map for placing the pin'),
      'cameraIdle',
      MOVED_POSITION,
    );

    expect(await screen.findByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  it('names the street under the pin beside the typed street', async () => {
    await renderScreen('AddressPin', { params: { draft: DRAFT, precision: 'street' } });

    await dragMapTo(MOVED_POSITION);

    expect(await screen.findByText('The pin is near Rua Sofia, 55')).toBeOnTheScreen();
    expect(screen.getByText('Rua General Lima e Silva, 740')).toBeOnTheScreen();
  });

  it('is skipped after a search in a build without a map', async () => {
    await renderScreen('AddressSearch', { platform: { MapView: null } });
    await fillField('Search street and number', 'lima 740');

    await pressButton(/Rua General Lima e Silva/);

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('740');
  });

  it('is not needed to name the current street in a build without a map', async () => {
    fakeDevice.setState({ permissions: { location: 'granted' } });
    await renderScreen('AddressSearch', { platform: { MapView: null } });

    await pressButton(/Use my current location/);

    expect(await screen.findByText('Rua Sofia')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('starts with the complement typed in the search', async () => {
    await renderScreen('AddressSearch');
    await fillField('Search street and number', 'lima 740 apto 302 bloco B');
    await pressButton(/Rua General Lima e Silva/);

    await pressButton('Confirm location');

    expect(await screen.findByLabelText('Complement')).toHaveDisplayValue('apto 302, bloco B');
  });

  it('keeps its input when the pin is moved again', async () => {
    const createAddress = mockRoute('POST /addresses', buildAddress());
    await renderScreen('AddressForm', { params: { draft: DRAFT } });
    await fillField('Number', '742');
    await pressButton('Move pin');
    await dragMapTo(MOVED_POSITION);
    await pressButton('Confirm location');

    await pressButton('Save address');

    await screen.findByText('Address saved');
    expect(createAddress.mock.lastCall[0].body).toMatchObject({ number: '742', ...MOVED_POSITION });
  });

  it('keeps its input after a failed save', async () => {
    mockRoute('POST /addresses', throwNetworkError);
    await renderScreen('AddressForm', { params: { draft: DRAFT } });
    await fillField('Complement', 'Apt 51');

    await pressButton('Save address');

    await screen.findByText(/couldn't reach Botijá/);
    expect(screen.getByLabelText('Complement')).toHaveDisplayValue('Apt 51');
  });

  it('suggests "Work" when a home address exists in either language', async () => {
    mockRoute('GET /addresses', { items: [buildAddress({ label: 'Casa' })] });
    await renderScreen('AddressSearch', { platform: { MapView: null } });
    await fillField('Search street and number', 'lima 740');

    await pressButton(/Rua General Lima e Silva/);

    expect(await screen.findByRole('radio', { name: 'Work' })).toBeChecked();
  });
});
