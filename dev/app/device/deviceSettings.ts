import { useSyncExternalStore } from 'react';

/** The states of the simulated phone. The first of each list is the default. */
export const DEVICE_SETTINGS = {
  biometrics: ['success', 'failed', 'unavailable'],
  camera: ['undetermined', 'granted', 'denied'],
} as const;

export type DeviceSettingName = keyof typeof DEVICE_SETTINGS;

type DeviceSetting<Name extends DeviceSettingName> = (typeof DEVICE_SETTINGS)[Name][number];

/** Settings are kept in localStorage, which the panel shares with the framed app. */
export function getDeviceSettingKey(name: DeviceSettingName): string {
  return `device:${name}`;
}

export function getDeviceSetting<Name extends DeviceSettingName>(name: Name): DeviceSetting<Name> {
  const storedValue = localStorage.getItem(getDeviceSettingKey(name));
  return (storedValue ?? DEVICE_SETTINGS[name][0]) as DeviceSetting<Name>;
}

export function setDeviceSetting(name: DeviceSettingName, value: string): void {
  localStorage.setItem(getDeviceSettingKey(name), value);
  // The browser sends this event to other frames only.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function useDeviceSetting<Name extends DeviceSettingName>(name: Name): DeviceSetting<Name> {
  return useSyncExternalStore(subscribeToStorage, () => getDeviceSetting(name));
}

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
