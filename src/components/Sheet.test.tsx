import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { pressButton } from '../../test/actions';
import { buildBill, buildUser } from '../../test/factories';
import { mockRoute } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';

beforeEach(async () => {
  const bill = buildBill({ sellerName: 'Carlos Lima', sellerPhone: '51991234567' });
  mockRoute('GET /bills/unpaid', { items: [bill] });
  await renderScreen('UnpaidBills', { user: buildUser({ role: 'reviewer' }) });
  await pressButton('Confirm payment');
});

it('announces its title', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Confirm payment');
});

it('hides the screen under it from a screen reader', () => {
  expect(screen.queryByRole('heading', { name: 'Unpaid bills' })).toBeNull();
});

it('scrolls to its focused field when the keyboard shortens it', async () => {
  fireEvent(await screen.findByLabelText('Payment reference'), 'focus');

  fireEvent(screen.UNSAFE_getByType(BottomSheetScrollView.type), 'layout');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});
