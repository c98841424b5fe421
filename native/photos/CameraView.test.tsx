import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import CameraView from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function renderCamera({ hasFlash = true } = {}) {
  const capturePhotoToFile = jest.fn(async () => ({ filePath: '/tmp/capture.jpg' }));
  useCameraDevice.mockReturnValue({ hasFlash });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  const ref = createRef();
  render(<CameraView ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return { camera: ref.current, capturePhotoToFile };
}

test('the path of a capture becomes a file URI', async () => {
  const { camera } = renderCamera();

  expect(await camera.capturePhoto({ isFlashEnabled: false })).toBe('file:///tmp/capture.jpg');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %p, an enabled flash is requested as %p', async (hasFlash, flashMode) => {
  const { camera, capturePhotoToFile } = renderCamera({ hasFlash });

  await camera.capturePhoto({ isFlashEnabled: true });

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
});

test('the camera stops while the app is in the background', () => {
  renderCamera();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppState('background'));

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});
