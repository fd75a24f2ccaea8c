import { render, screen, userEvent } from '@testing-library/react-native';
import { i18n } from '../i18n/i18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  getContent.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await i18n.changeLanguage('en');
});

it('replaces a tree that throws with an explanation', () => {
  render(<Content />, { wrapper: ErrorBoundary });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('mounts the tree again on "Try again"', async () => {
  render(<Content />, { wrapper: ErrorBoundary });
  getContent.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
