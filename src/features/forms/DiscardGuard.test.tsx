import { act, screen } from '@testing-library/react-native';
import { emitLink, fillField, pressButton } from '../../../test/actions';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';

describe('going back from an edited profile', () => {
  beforeEach(async () => {
    await renderScreen('Account');
    await pressButton('Edit profile');
    await fillField('Full name', 'Ana Lima');
    await pressButton('Back');
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ana Lima');
  });

  it('leaves the screen on "Discard"', async () => {
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  it('hides the dialog while another screen is on top', async () => {
    mockRoute('GET /sellers/by-code/K7MQ4X', buildErrorResponse('NOT_FOUND', 404));

    act(() => emitLink('botija://seller/K7MQ4X'));

    await screen.findByText(/Code not found/);
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});
