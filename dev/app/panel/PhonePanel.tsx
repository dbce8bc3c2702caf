import type { ReactElement } from 'react';
import {
  DEVICE_SETTINGS,
  type DeviceSettingName,
  setDeviceSetting,
  useDeviceSetting,
} from '../device/deviceSettings';

export default function PhonePanel(): ReactElement {
  return (
    <section>
      <h2>Simulated phone</h2>
      <p>A biometric prompt shows nothing and answers at once with the result chosen here.</p>
      <div className="row">
        <SettingSelect name="biometrics" label="Biometric prompt" />
        <SettingSelect name="camera" label="Camera permission" />
      </div>
    </section>
  );
}

function SettingSelect({ name, label }: { name: DeviceSettingName; label: string }): ReactElement {
  const value = useDeviceSetting(name);
  return (
    <label>
      {label}
      <select value={value} onChange={event => setDeviceSetting(name, event.target.value)}>
        {DEVICE_SETTINGS[name].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
