import { type KycPhotoKind, MAX_PHOTO_BYTES } from '@phusa/core';
import { fromByteArray } from 'base64-js';
import { type ComponentType, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera as CameraView,
  type CameraPhotoOutput,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

export type CameraPermission = {
  hasPermission: boolean;
  /** False once only the system's settings can grant it. */
  canRequestPermission: boolean;
  requestPermission: () => Promise<boolean>;
};

export type ViewfinderHandle = {
  /** Resolves to a base64 JPEG of at most `MAX_PHOTO_BYTES`. The photo is never written to disk. */
  capturePhoto: () => Promise<string>;
};

export type ViewfinderProps = {
  subject: KycPhotoKind;
  isActive: boolean;
  onError: (error: Error) => void;
  ref: Ref<ViewfinderHandle>;
};

export type Camera = {
  usePermission: () => CameraPermission;
  openSettings: () => Promise<void>;
  /** Fills its parent with the live preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

/** Tried in order until the JPEG fits. */
const ENCODINGS = [
  { maxEdgePixels: 1920, quality: 80 },
  { maxEdgePixels: 1600, quality: 65 },
  { maxEdgePixels: 1280, quality: 55 },
  { maxEdgePixels: 960, quality: 45 },
];

export const camera: Camera = {
  usePermission: useCameraPermission,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};

function Viewfinder({ subject, isActive, onError, ref }: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice(subject === 'selfie' ? 'front' : 'back');
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(ref, () => ({ capturePhoto: () => captureJpeg(photoOutput) }), [photoOutput]);
  return device ? (
    <CameraView
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // A phone held flat above a card reports no reliable orientation of its own.
      orientationSource="interface"
      resizeMode="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

async function captureJpeg(photoOutput: CameraPhotoOutput): Promise<string> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const jpeg = await encodeWithinLimit(image).finally(() => image.dispose());
  return fromByteArray(new Uint8Array(jpeg));
}

async function encodeWithinLimit(image: Image): Promise<ArrayBuffer> {
  const { width, height } = image;
  for (const { maxEdgePixels, quality } of ENCODINGS) {
    const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
    const resized = await image.resizeAsync(Math.round(width * scale), Math.round(height * scale));
    const { buffer } = await resized
      .toEncodedImageDataAsync('jpg', quality)
      .finally(() => resized.dispose());
    if (buffer.byteLength <= MAX_PHOTO_BYTES) {
      return buffer;
    }
  }
  throw new Error(`No JPEG of a ${width}x${height} image fits ${MAX_PHOTO_BYTES} bytes`);
}
