/** The states of the simulated phone. The first of each list is the default. */
export const DEVICE_SETTINGS = {
  biometrics: ['unavailable', 'success', 'failed'],
  camera: ['granted', 'denied'],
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
