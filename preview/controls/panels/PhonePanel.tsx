import type { Grant } from '../../../simulator/phoneState';
import type { HomeChange } from '../../protocol';
import { Choice, Panel, Tick } from '../fields';
import type { HomeControls } from '../useHome';

const GRANTS: Record<Grant, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  unasked: 'Not asked yet',
};

interface Props extends HomeControls {
  onRestartApp(): void;
  onResetData(): void;
}

export function PhonePanel({ home, change, act, ...props }: Props) {
  const { phone, router } = home;
  const set = (patch: HomeChange['phone']) => change({ phone: patch });
  const knowsWifi =
    phone.joined?.ssid === router.ssid && phone.joined.key === router.key;
  return (
    <Panel title="Phone">
      <Choice
        label="System"
        value={phone.platform}
        options={{ android: 'Android', ios: 'iOS' }}
        onChange={platform => set({ platform })}
      />
      <Choice
        label="Preferred band"
        value={phone.band}
        options={{ ghz2: '2.4 GHz', ghz5: '5 GHz' }}
        onChange={band => set({ band })}
      />
      <label className="row">
        <span>Signal {phone.signalDbm} dBm</span>
        <input
          type="range"
          min={-90}
          max={-30}
          value={phone.signalDbm}
          onChange={event => set({ signalDbm: event.target.valueAsNumber })}
        />
      </label>
      <Choice
        label="Local network"
        value={phone.localNetwork}
        options={GRANTS}
        onChange={localNetwork => set({ localNetwork })}
      />
      <Choice
        label="Location"
        value={phone.location}
        options={GRANTS}
        onChange={location => set({ location })}
      />
      <div className="row">
        <Tick
          label="Mobile data"
          on={phone.mobileData}
          onChange={mobileData => set({ mobileData })}
        />
        <Tick
          label="Airplane mode"
          on={phone.airplaneMode}
          onChange={airplaneMode => set({ airplaneMode })}
        />
      </div>
      <footer>
        {!knowsWifi && (
          <button className="primary" onClick={() => act('join-wifi')}>
            Join the home WiFi
          </button>
        )}
        <button onClick={props.onRestartApp}>Restart app</button>
        <button onClick={props.onResetData}>Reset phone data</button>
      </footer>
    </Panel>
  );
}
