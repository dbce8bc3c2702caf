import { MAX_PHOTO_BYTES } from '@phusa/core';
import { render, renderHook } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import * as library from 'react-native-vision-camera';
import { camera } from '../src/device/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: position => ({ position }),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

/** Returns a photo, with no method that writes a file, whose JPEGs have the sizes `byteCounts` in turn. */
function createPhoto(byteCounts) {
  const remainingCounts = [...byteCounts];
  const images = [];
  function createImage(width, height) {
    const image = {
      width,
      height,
      dispose: jest.fn(),
      resizeAsync: async (...size) => createImage(...size),
      toEncodedImageDataAsync: async () => ({ buffer: new ArrayBuffer(remainingCounts.shift()) }),
    };
    images.push(image);
    return image;
  }
  return { images, dispose: jest.fn(), toImageAsync: async () => createImage(3000, 4000) };
}

function renderViewfinder(capturePhoto, subject = 'idFront') {
  const ref = createRef();
  library.usePhotoOutput.mockReturnValue({ capturePhoto });
  render(<camera.Viewfinder ref={ref} subject={subject} isActive onError={jest.fn()} />);
  return ref.current;
}

test.each([
  ['idFront', 'back'],
  ['selfie', 'front'],
])('%s is taken with the %s camera', (subject, position) => {
  renderViewfinder(jest.fn(), subject);

  expect(library.Camera.mock.lastCall[0].device).toEqual({ position });
});

test('a photo is shrunk, in proportion, until it fits 700 KB', async () => {
  const photo = createPhoto([MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES]);

  const jpegBase64 = await renderViewfinder(async () => photo).capturePhoto();

  expect(Buffer.from(jpegBase64, 'base64').byteLength).toBe(MAX_PHOTO_BYTES);
  expect(photo.images.at(-1)).toMatchObject({ width: 1200, height: 1600 });
});

test('a photo that cannot be shrunk enough is rejected', async () => {
  const photo = createPhoto(Array(4).fill(MAX_PHOTO_BYTES + 1));

  await expect(renderViewfinder(async () => photo).capturePhoto()).rejects.toThrow('700000 bytes');
});

test('the native memory of the photo and its copies is released', async () => {
  const photo = createPhoto([100]);

  await renderViewfinder(async () => photo).capturePhoto();

  expect([photo, ...photo.images].map(({ dispose }) => dispose.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('a capture that the system cancels is rejected', async () => {
  const viewfinder = renderViewfinder(jest.fn().mockRejectedValue(new Error('Camera is closed')));

  await expect(viewfinder.capturePhoto()).rejects.toThrow('Camera is closed');
});

test('a denied permission is reported, and the system settings can be opened', async () => {
  const denial = { hasPermission: false, canRequestPermission: false };
  library.useCameraPermission.mockReturnValue(denial);

  await camera.openSettings();

  expect(renderHook(camera.usePermission).result.current).toEqual(denial);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
