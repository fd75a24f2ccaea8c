import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { buildSellerProfile, buildSellerUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { fakeDevice, fakeFiles } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('../../features/photos/compressPhoto', () => ({ compressPhoto: async (photo) => photo }));

const CPF = '529.982.247-25';

function mockVerificationStatus(verification) {
  const profile = buildSellerProfile({ verification, cpf: null, referralCode: null });
  mockRoute('GET /sellers/me', profile);
  return profile;
}

async function renderOnboarding(initialScreen = 'Onboarding') {
  fakeDevice.setState({ permissions: { camera: 'granted' } });
  const files = { ...fakeFiles, createUploadPart: async () => new Blob(['jpeg']) };
  await renderScreen(initialScreen, { user: buildSellerUser(), platform: { files } });
}

async function enterCpf(cpf) {
  await fillField('CPF', cpf);
  await pressButton('Continue');
}

async function completeSteps() {
  await enterCpf(CPF);
  await pressButton('Take photo');
  await pressButton('Continue');
  await pressButton('Choose from gallery');
}

async function agreeAndSend() {
  await pressButton('Use this photo');
  await pressButton('Agree and send');
}

beforeEach(() => {
  mockVerificationStatus('draft');
  mockRoute('POST /verification/selfie-check');
  mockRoute('POST /verification', () => mockVerificationStatus('pending_review'));
});

it('refuses a CPF with a wrong check digit', async () => {
  await renderOnboarding();
  await enterCpf('529.982.247-26');

  expect(await screen.findByText("This CPF isn't valid. Check the 11 digits.")).toBeOnTheScreen();
});

it('keeps the typed details after going back from the last step', async () => {
  await renderOnboarding('Today');
  await completeSteps();

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByLabelText('CPF')).toHaveDisplayValue(CPF);
});

describe('the stored draft', () => {
  const DRAFT_KEY = 'account:seller-1:onboardingDraft';

  it('receives the typed details', async () => {
    await renderOnboarding();

    await fillField('CPF', CPF);

    expect(await AsyncStorage.getItem(DRAFT_KEY)).toContain(CPF);
  });

  it('fills in the form after a restart', async () => {
    await AsyncStorage.setItem(DRAFT_KEY, JSON.stringify({ state: { details: { cpf: CPF } } }));

    await renderOnboarding();

    expect(await screen.findByLabelText('CPF')).toHaveDisplayValue(CPF);
  });

  it('is cleared by the submission', async () => {
    await renderOnboarding();
    await completeSteps();

    await agreeAndSend();

    await screen.findByText('Under review');
    expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toContain(CPF);
  });

  it('is cleared by "Discard"', async () => {
    await renderOnboarding('Today');
    await fillField('CPF', CPF);
    await pressButton('Back');

    await pressButton('Discard');

    expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toContain(CPF);
  });
});

it('checks the same selfie again after a network failure', async () => {
  const checkSelfie = mockRoute('POST /verification/selfie-check');
  checkSelfie.mockImplementationOnce(throwNetworkError);
  await renderOnboarding();
  await enterCpf(CPF);
  await pressButton('Take photo');

  await pressButton('Check the photo again');

  expect(await screen.findByText('We found your face. All good.')).toBeOnTheScreen();
});

it('states the fee and the overdue block before submission', async () => {
  await renderOnboarding();
  await completeSteps();

  await pressButton('Use this photo');

  expect(await screen.findByText('A 3% fee on what you deliver')).toBeOnTheScreen();
  expect(screen.getByText(/With an overdue bill you can't go online/)).toBeOnTheScreen();
});

it('resubmits with the same photos after CPF_TAKEN', async () => {
  const submitVerification = mockRoute('POST /verification', () =>
    mockVerificationStatus('pending_review'),
  );
  submitVerification.mockReturnValueOnce(buildErrorResponse('CPF_TAKEN'));
  await renderOnboarding();
  await completeSteps();
  await agreeAndSend();
  await screen.findByText('This CPF belongs to another driver account.');

  await enterCpf('123.456.789-09');
  await pressButton('Continue');
  await agreeAndSend();

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});

it('returns to the camera when the submission fails the face check', async () => {
  mockRoute('POST /verification', buildErrorResponse('INVALID_FACE_COUNT'));
  await renderOnboarding();
  await completeSteps();

  await agreeAndSend();

  expect(await screen.findByText('Take the photo again')).toBeOnTheScreen();
});

it('shows "Under review" when the response to a stored submission is lost', async () => {
  mockRoute('POST /verification', () => {
    mockVerificationStatus('pending_review');
    throwNetworkError();
  });
  await renderOnboarding();
  await completeSteps();

  await agreeAndSend();

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});
