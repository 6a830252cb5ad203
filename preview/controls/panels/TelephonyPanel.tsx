import type { TelephonyChange } from '../../views';
import { Choice, Panel, Tick } from '../fields';
import type { HomeControls } from '../useHome';

interface Props extends HomeControls {
  letterNumber: string | undefined;
}

export function TelephonyPanel({ home, change, letterNumber }: Props) {
  const { confirmation, refusesSettings, oldFirmware, accounts } =
    home.telephony;
  const set = (telephony: TelephonyChange) => change({ telephony });
  return (
    <Panel title="Router’s telephony">
      <Choice
        label="Button press before saving"
        value={confirmation}
        options={{
          off: 'Not needed',
          button: 'Needed',
          busy: 'Busy with another',
          blocked: 'Blocked',
        }}
        onChange={chosen => set({ confirmation: chosen })}
      />
      <Tick
        label="Refuses phone settings"
        on={refusesSettings}
        onChange={on => set({ refusesSettings: on })}
      />
      <Tick
        label="Old firmware"
        on={oldFirmware}
        onChange={on => set({ oldFirmware: on })}
      />
      <table className="accounts">
        <thead>
          <tr>
            <th>Slot</th>
            <th>Number</th>
            <th>User</th>
            <th>Status</th>
          </tr>
        </thead>
        <tbody>
          {accounts.map(({ index, number, username, status }) => (
            <tr key={index}>
              <td>{index + 1}</td>
              <td>{number}</td>
              <td>{username}</td>
              <td>{status}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {accounts.length === 0 && <p className="note">No phone accounts.</p>}
      <footer>
        <button onClick={() => set({ slots: 'empty' })}>No numbers</button>
        <button onClick={() => set({ slots: 'another' })}>
          Another number
        </button>
        <button onClick={() => set({ slots: 'full' })}>All slots full</button>
        <button
          disabled={!letterNumber}
          onClick={() => set({ staleNumber: letterNumber })}
        >
          Same number, other settings
        </button>
      </footer>
    </Panel>
  );
}
