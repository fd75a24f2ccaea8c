import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { pressButton } from '../../../test/actions';
import { buildSellerUser, buildSession } from '../../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fakeDevice, fakeFiles, setStoredFile } from '../../../test/fakePlatform';
import { buildDeliveredOrder, buildOnTheWayOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/renderScreen';
import { readUnsentProof, saveUnsentProof } from '../../services/unsentProof';
import { startSession } from '../../stores/sessionLifecycle';

jest.mock('../../features/photos/compressPhoto', () => ({
  compressPhoto: async () => ({ uri: 'file:///proof.jpg' }),
}));

const PROOF = { orderId: 'order-1', photoUri: 'file:///proof.jpg' };
const DELIVER_ROUTE = 'POST /orders/order-1/deliver';

const files = {
  ...fakeFiles,
  createUploadPart: async () => new Blob(['jpeg']),
  storeFile: async (uri, fileName) => setStoredFile(fileName, uri),
};

beforeEach(() => {
  fakeDevice.setState({ permissions: { camera: 'granted' } });
  mockRoute('GET /orders/order-1', buildOnTheWayOrder());
});

function renderSellerScreen(name, platform = {}) {
  return renderScreen(name, {
    params: { orderId: 'order-1' },
    user: buildSellerUser({ id: 'seller-1' }),
    platform: { files, ...platform },
  });
}

async function takePhoto() {
  await pressButton('Take photo');
  await screen.findByLabelText('Your photo');
}

async function confirmDelivery() {
  await userEvent.press(screen.getByRole('checkbox', { name: 'I received R$115.00 by PIX' }));
  await pressButton('Confirm delivery');
}

it('blocks the confirmation until the payment is received', async () => {
  await renderSellerScreen('DeliveryProof');

  await takePhoto();

  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeDisabled();
});

it('explains a camera that fails to open', async () => {
  function FailingCameraView({ onError }) {
    useEffect(onError, [onError]);
    return null;
  }

  await renderSellerScreen('DeliveryProof', { CameraView: FailingCameraView });

  expect(await screen.findByText("The camera didn't open")).toBeOnTheScreen();
});

it('sends a proof that was confirmed offline on reconnect', async () => {
  await renderSellerScreen('DeliveryProof');
  await takePhoto();
  act(() => setNetworkConnected(false));
  await confirmDelivery();
  await screen.findByText('Photo saved on your phone');
  mockRoute(DELIVER_ROUTE, buildDeliveredOrder());

  act(() => setNetworkConnected(true));

  expect(await screen.findByText('Delivery complete')).toBeOnTheScreen();
});

it('stores a proof whose upload failed with "Remember me" off', async () => {
  const deliverRoute = mockRoute(DELIVER_ROUTE, throwNetworkError);
  const services = await renderSellerScreen('DeliveryProof');
  await act(() => startSession(services, buildSession(buildSellerUser()), false));
  await takePhoto();

  await confirmDelivery();

  await waitFor(() => expect(deliverRoute).toHaveBeenCalled());
  await screen.findByText('Photo saved on your phone');
  expect(await readUnsentProof(files, 'seller-1')).toEqual(PROOF);
});

it('deletes a proof once the server has it', async () => {
  mockRoute(DELIVER_ROUTE, buildDeliveredOrder());
  await saveUnsentProof(files, 'seller-1', PROOF);

  await renderSellerScreen('Delivery');

  await screen.findByText('Delivery complete');
  expect(await readUnsentProof(files, 'seller-1')).toBeNull();
});

it('asks for another photo when the server cannot read the proof', async () => {
  mockRoute(DELIVER_ROUTE, buildErrorResponse('INVALID_IMAGE', 400));
  await saveUnsentProof(files, 'seller-1', PROOF);

  await renderSellerScreen('Delivery');

  await screen.findByText(/Take another one/);
  expect(await screen.findByRole('button', { name: 'Delivered' })).toBeOnTheScreen();
});

it('keeps a proof when the session has expired', async () => {
  mockRoute(DELIVER_ROUTE, buildErrorResponse('UNAUTHENTICATED', 401));
  await saveUnsentProof(files, 'seller-1', PROOF);

  await renderSellerScreen('Delivery');

  await screen.findByText('Remember me');
  expect(await readUnsentProof(files, 'seller-1')).toEqual(PROOF);
});

it("does not send another account's proof", async () => {
  const deliverRoute = mockRoute(DELIVER_ROUTE, buildDeliveredOrder());
  await saveUnsentProof(files, 'seller-2', PROOF);

  await renderSellerScreen('Delivery');

  await screen.findByRole('button', { name: 'Delivered' });
  expect(deliverRoute).not.toHaveBeenCalled();
});
