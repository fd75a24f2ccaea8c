import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../test/actions';
import { renderScreen } from '../../test/renderScreen';

it('announces only the error of the focused field', async () => {
  await renderScreen('SignIn', { user: null });
  fireEvent(screen.getByLabelText('Email'), 'focus');

  await pressButton('Sign in');

  await screen.findAllByRole('alert');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    [expect.stringContaining('you@example.com')],
  ]);
});
