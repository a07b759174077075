import './developerPanel.css';

import { type FormEvent, type ReactNode, useState, useSyncExternalStore } from 'react';

import { FAKE_LOCATION_RESULTS } from '../../test/fakes/device/fakeLocation';
import { browserCapture } from './browserCapture';
import { browserConnectivity } from './browserConnectivity';
import { browserLocation, standIns } from './standIns';

const CAMERA_PERMISSIONS = ['granted', 'undetermined', 'denied', 'blocked'] as const;

interface OptionSelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

function OptionSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeveloperPanel(): ReactNode {
  const { cameraPermission } = browserCapture;
  const permissionStatus = useSyncExternalStore(cameraPermission.subscribe, cameraPermission.getStatus);
  const isOnline = useSyncExternalStore(browserConnectivity.subscribe, browserConnectivity.isOnline);
  const [locationResult, setLocationResult] = useState(browserLocation.result);
  const [barcode, setBarcode] = useState('');
  const [scanStatus, setScanStatus] = useState('');

  function scanBarcode(event: FormEvent): void {
    event.preventDefault();
    setScanStatus(standIns.isScanning() ? '' : 'No scanner is on screen. Open a check first.');
    standIns.scanBarcode(barcode);
  }

  return (
    <aside className="developer-panel">
      <h2>Stand-ins</h2>
      <form onSubmit={scanBarcode}>
        <label>
          Barcode in front of the camera
          <input
            value={barcode}
            placeholder="An invoice key, or any text"
            onChange={({ target }) => setBarcode(target.value)}
          />
        </label>
        <button>Scan</button> <output>{scanStatus}</output>
      </form>
      <label>
        Photo that the shutter takes (default: a drawing)
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) => standIns.pickPhoto(target.files?.[0] ?? null)}
        />
      </label>
      <OptionSelect
        label="Camera permission"
        options={CAMERA_PERMISSIONS}
        value={permissionStatus}
        onChange={standIns.setCameraPermission}
      />
      <OptionSelect
        label="Location result"
        options={FAKE_LOCATION_RESULTS}
        value={locationResult}
        onChange={(result) => {
          standIns.setLocationResult(result);
          setLocationResult(result);
        }}
      />
      <OptionSelect
        label="Network"
        options={['online', 'offline']}
        value={isOnline ? 'online' : 'offline'}
        onChange={(value) => standIns.setOnline(value === 'online')}
      />
    </aside>
  );
}
