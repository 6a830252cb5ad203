import { useEffect, useState } from 'react';
import QRCode from 'react-native-qrcode-svg';
import type { PrintedLabel } from '../../simulator/label';
import './label.css';
import { askPhone } from './link';

/** Looks again when `routerKind` changes. */
export function useLabel(routerKind?: string) {
  const [label, setLabel] = useState<PrintedLabel>();
  useEffect(() => {
    void askPhone('lookAtLabel', null).then(setLabel);
  }, [routerKind]);
  return label;
}

/** The sticker under the simulated router. */
export function Label({ label }: { label: PrintedLabel }) {
  const lines = {
    'Serial number': label.serial,
    'WiFi name': label.ssid,
    'WiFi key': label.key,
    'Router password': label.password,
  };
  return (
    <div className="printed-label">
      <div>
        <strong>{label.model}</strong>
        <dl>
          {' '}
          {Object.entries(lines).map(([name, value]) => (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </div>
      <QRCode value={label.code} size={92} quietZone={8} />
    </div>
  );
}
