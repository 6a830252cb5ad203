import {
  FAULT_GROUPS,
  FAULT_IDS,
  type FaultId,
  FAULTS,
} from '../../../simulator/faults';
import { Panel, Tick } from '../fields';
import type { HomeControls } from '../useHome';

export function FaultsPanel({ home, change }: HomeControls) {
  const setFault = (id: FaultId, on: boolean) => {
    const others = home.faults.filter(other => other !== id);
    change({ faults: on ? [...others, id] : others });
  };
  return (
    <Panel
      title="Faults"
      action={
        <button
          disabled={home.faults.length === 0}
          onClick={() => change({ faults: [] })}
        >
          Mend everything
        </button>
      }
    >
      <div className="fault-groups">
        {FAULT_GROUPS.map(group => (
          <fieldset key={group}>
            <legend>{group}</legend>
            {FAULT_IDS.filter(id => FAULTS[id].group === group).map(id => (
              <Tick
                key={id}
                label={FAULTS[id].label}
                on={home.faults.includes(id)}
                onChange={on => setFault(id, on)}
              />
            ))}
          </fieldset>
        ))}
      </div>
      <footer>
        <Tick
          label="Stubborn: no reconnect or restart helps"
          on={home.stubborn}
          onChange={stubborn => change({ switches: { stubborn } })}
        />
      </footer>
    </Panel>
  );
}
