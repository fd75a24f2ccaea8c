import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { NativeCameraView } from './NativeCameraView';

it("returns the camera's picture", async () => {
  const picture = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  const cameraRef = createRef();
  render(<NativeCameraView ref={cameraRef} facing="back" />);

  expect(await cameraRef.current.takePhoto()).toEqual(picture);
});

it('rejects a photo after the camera has unmounted', async () => {
  const cameraRef = createRef();
  const { unmount } = render(<NativeCameraView ref={cameraRef} facing="back" />);
  const camera = cameraRef.current;

  unmount();

  await expect(camera.takePhoto()).rejects.toThrow('unmounted');
});
