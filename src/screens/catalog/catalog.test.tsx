import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { buildCatalogItem, buildSellerUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { emitServerEvent } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';

let storedItem;

function saveItem({ body }) {
  const [item] = body.items;
  if (item.id && item.version !== storedItem.version)
    return buildErrorResponse('CATALOG_ITEM_CHANGED');
  storedItem = { ...storedItem, ...item, version: storedItem.version + 1 };
  return { items: [storedItem] };
}

function decrementStoredStock(qty) {
  storedItem = { ...storedItem, stock: storedItem.stock - qty, version: storedItem.version + 1 };
}

async function submitForm(buttonName = 'Save item') {
  await pressButton(buttonName);
  await screen.findByText('Item saved');
}

beforeEach(async () => {
  storedItem = buildCatalogItem({ stock: 5, priceCents: 11_500 });
  mockRoute('GET /catalog', () => ({ items: storedItem ? [storedItem] : [] }));
  mockRoute('PUT /catalog', saveItem);
  await renderScreen('Catalog', { user: buildSellerUser() });
  await screen.findByText('Cooking gas');
});

describe('list, with a stock of 5', () => {
  it('shows each tap on the stepper before the server responds', async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    mockRoute('PUT /catalog', (request) => response.then(() => saveItem(request)));

    await pressButton(/One more/);
    await pressButton(/One more/);

    expect(await screen.findByText('7')).toBeOnTheScreen();
    sendResponse();
    await waitFor(() => expect(storedItem.stock).toBe(7));
  });

  it('adds a tap to a stock that an order has decremented meanwhile', async () => {
    decrementStoredStock(2);

    await pressButton(/One more/);

    expect(await screen.findByText('4')).toBeOnTheScreen();
  });

  it('shows the saved stock again after a failed save', async () => {
    mockRoute('PUT /catalog', throwNetworkError);

    await pressButton(/One more/);

    await screen.findByText(/couldn't reach Botijá/);
    expect(await screen.findByText('5')).toBeOnTheScreen();
  });

  it('pauses an item with its switch', async () => {
    await userEvent.press(screen.getByRole('switch', { name: /On sale/ }));

    await waitFor(() => expect(storedItem.active).toBe(false));
  });
});

describe('form of an item with a stock of 5', () => {
  beforeEach(() => pressButton(/R\$115\.00/));

  it('keeps a concurrent stock decrement when the price is edited', async () => {
    await fillField('Price', '120,50');
    decrementStoredStock(2);

    await submitForm();

    expect(storedItem).toMatchObject({ priceCents: 12_050, stock: 3 });
  });

  it('subtracts a concurrent decrement from a typed stock', async () => {
    await fillField('Stock', '20');
    decrementStoredStock(2);

    await submitForm();

    expect(storedItem.stock).toBe(18);
  });

  it('raises the stock once when a save is repeated after a lost response', async () => {
    mockRoute('PUT /catalog', saveItem).mockImplementationOnce((request) => {
      saveItem(request);
      throwNetworkError();
    });
    await fillField('Stock', '20');
    await pressButton('Save item');
    await screen.findByText(/couldn't reach Botijá/);

    await submitForm();

    expect(storedItem.stock).toBe(20);
  });

  it('saves the exact stock that was typed after the form showed a decrement', async () => {
    decrementStoredStock(2);
    act(() => emitServerEvent('connect'));
    await screen.findByDisplayValue('3');
    await fillField('Stock', '20');

    await submitForm();

    expect(storedItem.stock).toBe(20);
  });

  it.each([
    ['Price', '0', 'Enter a price from R$0.01 to R$10,000.00'],
    ['Price', 'cem', 'Enter an amount like 100 or 100.50'],
    ['Stock', '2,5', 'Enter 0 to 9999'],
    ['Stock', '10000', 'Enter 0 to 9999'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await fillField(label, text);

    await pressButton('Save item');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('returns to the list after a confirmed deletion', async () => {
    mockRoute('DELETE /catalog/item-1', () => {
      storedItem = null;
      return { items: [] };
    });
    await pressButton('Delete item');

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'What do you sell?' })).toBeOnTheScreen();
  });
});

it('gives a new water item the usual name and size', async () => {
  await pressButton('Add item');
  await userEvent.press(await screen.findByRole('radio', { name: 'Water' }));
  await fillField('Price', '18');
  await fillField('Stock', '8');

  await submitForm('Put on sale');

  expect(storedItem).toMatchObject({ category: 'water', name: 'Mineral water', sizeLabel: '20 L' });
});
