import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildSellerProfile, buildUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { renderScreen } from '../../../test/renderScreen';

function mockVerification(fields) {
  mockRoute('GET /verifications/seller-1', {
    ...buildSellerProfile(fields),
    sellerId: 'seller-1',
    name: 'Paulo Teixeira',
    phone: '51998765432',
    selfiePath: '/selfie',
    documentPath: '/document',
    submittedAt: new Date().toISOString(),
  });
}

async function renderPendingVerification() {
  mockVerification({ verification: 'pending_review' });
  await renderScreen('VerificationReview', {
    user: buildUser({ role: 'reviewer' }),
    params: { sellerId: 'seller-1' },
  });
}

it('requires a reason for a rejection', async () => {
  await renderPendingVerification();
  await pressButton('Reject');

  await pressButton('Reject registration');

  expect(await screen.findByText('Pick a reason or write one')).toBeOnTheScreen();
});

it("shows the other reviewer's decision after ALREADY_REVIEWED", async () => {
  await renderPendingVerification();
  await pressButton('Approve');
  mockVerification({ verification: 'rejected', rejectReason: 'The document is blurred.' });
  mockRoute('POST /verifications/seller-1/approve', buildErrorResponse('ALREADY_REVIEWED'));

  await pressButton('Approve driver');

  expect(await screen.findByText('The document is blurred.')).toBeOnTheScreen();
});

it('disables "Approve" while offline', async () => {
  await renderPendingVerification();
  const approveButton = await screen.findByRole('button', { name: 'Approve' });

  act(() => setNetworkConnected(false));

  expect(approveButton).toBeDisabled();
});
