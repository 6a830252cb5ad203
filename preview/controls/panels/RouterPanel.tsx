import type { RouterKind } from '../../../simulator/router/state';
import { Choice, Fact, Panel, Tick } from '../fields';
import type { HomeControls } from '../useHome';

const KINDS: Record<RouterKind, string> = {
  dsl: 'DSL',
  cable: 'Cable',
  fibre: 'Fibre',
  modem: 'Behind a modem',
  igd_only: 'Status only (IGD)',
};

const LINE_SPEEDS = [10, 16, 50, 100, 200];

export function RouterPanel({ home, change, act }: HomeControls) {
  const { router } = home;
  return (
    <Panel title="Router">
      <ul className="lights">
        {Object.entries(router.lights).map(([name, light]) => (
          <li key={name} className={light} aria-label={`${name}: ${light}`}>
            {name}
          </li>
        ))}
      </ul>
      <Choice
        label="Kind"
        value={router.kind}
        options={KINDS}
        onChange={routerKind => change({ routerKind })}
      />
      <Choice
        label="Line speed"
        value={String(home.lineMbps)}
        options={Object.fromEntries(
          [...LINE_SPEEDS, home.lineMbps].map(mbps => [mbps, `${mbps} Mbit/s`]),
        )}
        onChange={mbps => change({ switches: { lineMbps: Number(mbps) } })}
      />
      <Fact label="Router password" value={router.password} />
      <Fact label="WiFi name" value={router.ssid} />
      <Fact label="WiFi key" value={router.key} />
      <Fact label="Address" value={router.address} />
      <Tick
        label="At an address that cannot be guessed"
        on={home.mdnsOnly}
        onChange={mdnsOnly => change({ switches: { mdnsOnly } })}
      />
      <footer>
        <button onClick={() => act('power-cycle')}>Pull the plug</button>
        <button
          className={router.wantsButton ? 'primary' : undefined}
          onClick={() => act('press-button')}
        >
          Press button
        </button>
        <button onClick={() => act('factory-reset')}>Factory reset</button>
      </footer>
    </Panel>
  );
}
