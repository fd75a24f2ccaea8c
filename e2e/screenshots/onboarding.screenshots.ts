import { createApprovedSeller, createDraftSeller, createReviewer } from '../support/accounts';
import { openAccountRow } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading } from '../support/controls';
import { setDeviceState } from '../support/device';
import { delayRequests, failRequests } from '../support/network';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';
import { CAMERA_GRANTED, submitVerification, takeSamplePhoto } from '../support/verification';

const TAKEN_CPF = '12345678909';
const UNUSED_CPF = '52998224725';

test('onboarding: steps, refusals and review', async ({ openApp }) => {
  test.slow();
  await createApprovedSeller({ profile: { cpf: TAKEN_CPF } });
  const reviewer = await createReviewer();
  const seller = await createDraftSeller();
  const page = await openApp(seller);

  await test.step('details', async () => {
    await getField(page, 'onboarding.details.cpf').waitFor();
    await captureScreen(page, 'onboarding-details');
    await getField(page, 'onboarding.details.cpf').fill('12345678900');
    await getField(page, 'onboarding.details.plate').fill('jab2');
    await getButton(page, 'common.continue').click();
    await captureScreen(page, 'onboarding-details-invalid');
    await getField(page, 'onboarding.details.cpf').fill(TAKEN_CPF);
    await getField(page, 'onboarding.details.plate').fill('jab2c34');
    await getButton(page, 'common.continue').click();
  });

  await test.step('selfie', async () => {
    await getButton(page, 'photos.permission.allow').waitFor();
    await captureScreen(page, 'onboarding-selfie-permission');
    await getButton(page, 'photos.permission.allow').click();
    await getButton(page, 'photos.takePhoto').waitFor();
    await captureScreen(page, 'onboarding-selfie-camera');
    await takeSamplePhoto(page, 'No face');
    await expect(page.getByText(getText('errors.INVALID_FACE_COUNT'))).toBeVisible();
    await captureScreen(page, 'onboarding-selfie-refused');
    await takeSamplePhoto(page, 'One face');
    await getButton(page, 'common.continue').waitFor();
    await captureScreen(page, 'onboarding-selfie-passed');
    await setDeviceState(page, { isCameraAvailable: false });
    await getButton(page, 'common.continue').click();
  });

  await test.step('document', async () => {
    await expect(getHeading(page, 'photos.cameraError.title')).toBeVisible();
    await captureScreen(page, 'onboarding-document-camera-error');
    await setDeviceState(page, { isCameraAvailable: true });
    await getButton(page, 'common.tryAgain').click();
    await page.getByRole('radio', { name: 'Document' }).click();
    await captureScreen(page, 'onboarding-document-camera');
    await getButton(page, 'photos.takePhoto').click();
    await getButton(page, 'onboarding.document.usePhoto').waitFor();
    await captureScreen(page, 'onboarding-document-preview');
    await getButton(page, 'onboarding.document.usePhoto').click();
    await expect(getButton(page, 'onboarding.terms.submit')).toBeInViewport();
    await captureScreen(page, 'onboarding-terms');
    await getButton(page, 'onboarding.terms.submit').click();
  });

  await test.step('CPF taken', async () => {
    await expect(page.getByText(getText('errors.CPF_TAKEN'))).toBeVisible();
    await captureScreen(page, 'onboarding-cpf-taken');
    await getField(page, 'onboarding.details.cpf').fill(UNUSED_CPF);
    await getButton(page, 'common.continue').click();
    await getButton(page, 'photos.retake').waitFor();
    await getButton(page, 'common.continue').click();
    await getButton(page, 'onboarding.document.usePhoto').click();
    await getButton(page, 'onboarding.terms.submit').click();
  });

  await test.step('status', async () => {
    await getButton(page, 'onboarding.status.openTab.Catalog').waitFor();
    await captureScreen(page, 'onboarding-status-pending');
    await reviewer.api.POST(`/verifications/${seller.id}/reject`, {
      body: { reason: getText('reviewer.reasons.unreadableDocument.text') },
    });
    await getButton(page, 'onboarding.status.rejected.action').waitFor();
    await captureScreen(page, 'onboarding-status-rejected');
    await submitVerification(seller);
    await reviewer.api.POST(`/verifications/${seller.id}/approve`);
    await expect(page.getByText(getText('onboarding.status.approved.title'))).toBeVisible();
    await captureScreen(page, 'onboarding-status-approved');
  });
});

test('onboarding: selfie check in progress and offline', async ({ openApp }) => {
  const page = await openApp(await createDraftSeller(), CAMERA_GRANTED);
  await getField(page, 'onboarding.details.cpf').fill(UNUSED_CPF);
  await getButton(page, 'common.continue').click();

  await failRequests(page, /selfie-check/);
  const releaseRequests = await delayRequests(page, /selfie-check/);
  await takeSamplePhoto(page, 'One face');
  await getButton(page, 'onboarding.selfie.checking').waitFor();
  await captureScreen(page, 'onboarding-selfie-checking');

  await page.context().setOffline(true);
  releaseRequests();
  await expect(getButton(page, 'onboarding.selfie.checkAgain')).toBeDisabled();
  await captureScreen(page, 'onboarding-selfie-offline');
});

test('onboarding: camera blocked, discard and not started', async ({ openApp }) => {
  const device = { permissions: { camera: 'blocked' } };
  const page = await openApp(await createDraftSeller(), { device });
  await getField(page, 'onboarding.details.cpf').fill(UNUSED_CPF);
  await getButton(page, 'common.continue').click();
  await getButton(page, 'common.openSettings').waitFor();
  await captureScreen(page, 'onboarding-camera-blocked');

  await getButton(page, 'common.back').click();
  await getField(page, 'onboarding.details.cpf').waitFor();
  await getButton(page, 'common.back').click();
  await getButton(page, 'common.discard.confirm').waitFor();
  await captureScreen(page, 'onboarding-discard');

  await getButton(page, 'common.discard.confirm').click();
  await getButton(page, 'dashboard.blockers.draft.action').click();
  await getButton(page, 'onboarding.status.draft.action').waitFor();
  await captureScreen(page, 'onboarding-status-draft');
});

test('onboarding: status error and loading', async ({ openApp }) => {
  const page = await openApp(await createApprovedSeller(), {
    beforeLoad: (page) => failRequests(page, /sellers\/me$/),
  });

  await openAccountRow(page, 'onboarding.status.title');
  await expect(getHeading(page, 'common.loadFailed')).toBeVisible();
  await captureScreen(page, 'onboarding-status-error');

  await delayRequests(page, /sellers\/me$/);
  await getButton(page, 'common.tryAgain').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'onboarding-status-loading');
});
