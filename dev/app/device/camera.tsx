import type { Camera, CameraPermission, ViewfinderProps } from '@phusa/mobile/src/device/camera';
import { type CSSProperties, type ReactElement, useImperativeHandle, useRef } from 'react';
import { setDeviceSetting, useDeviceSetting } from './deviceSettings';
import { getSpecimenUrl } from './specimens';

const PREVIEW_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A camera that is always pointed at a specimen. Opening its settings grants the permission. */
export const camera: Camera = {
  usePermission,
  openSettings: async () => setDeviceSetting('camera', 'granted'),
  Viewfinder,
};

function usePermission(): CameraPermission {
  const status = useDeviceSetting('camera');
  return {
    hasPermission: status === 'granted',
    canRequestPermission: status === 'undetermined',
    async requestPermission() {
      setDeviceSetting('camera', 'granted');
      return true;
    },
  };
}

function Viewfinder({ subject, ref }: ViewfinderProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({ capturePhoto: () => encodeJpeg(imageRef.current!) }), []);
  return <img ref={imageRef} src={getSpecimenUrl(subject)} alt="" style={PREVIEW_STYLE} />;
}

async function encodeJpeg(image: HTMLImageElement): Promise<string> {
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}
