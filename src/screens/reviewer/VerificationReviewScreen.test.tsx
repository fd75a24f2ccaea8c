import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildSellerProfile, buildUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { emitServerEvent } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';

const SUBMITTED_AT = '2027-01-05T12:00:00.000Z';

function mockVerification({ submittedAt = SUBMITTED_AT, ...fields }) {
  mockRoute('GET /verifications/seller-1', {
    ...buildSellerProfile(fields),
    sellerId: 'seller-1',
    name: 'Paulo Teixeira',
    phone: '51998765432',
    selfiePath: '/selfie',
    documentPath: '/document',
    submittedAt,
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

it('approves only the submission on screen', async () => {
  await renderPendingVerification();
  const approveRoute = mockRoute(
    'POST /verifications/seller-1/approve',
    buildErrorResponse('ALREADY_REVIEWED'),
  );
  await pressButton('Approve');

  await pressButton('Approve driver');

  await screen.findByText(/Someone has already reviewed/);
  expect(approveRoute.mock.lastCall[0].body).toEqual({ submittedAt: SUBMITTED_AT });
});

it('closes the approval dialog when a refetch brings a resubmission', async () => {
  await renderPendingVerification();
  await pressButton('Approve');
  mockVerification({ verification: 'pending_review', submittedAt: '2027-01-05T13:00:00.000Z' });

  act(() => emitServerEvent('connect'));

  await screen.findByText(/The driver has just resubmitted/);
  expect(screen.queryByRole('button', { name: 'Approve driver' })).toBeNull();
});

it('disables "Approve" while offline', async () => {
  await renderPendingVerification();
  const approveButton = await screen.findByRole('button', { name: 'Approve' });

  act(() => setNetworkConnected(false));

  expect(approveButton).toBeDisabled();
});
