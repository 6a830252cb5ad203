import { Label, useLabel } from '../../phone/Label';
import { Choice, Panel } from '../fields';
import type { HomeControls } from '../useHome';

export function LabelPanel({ home, change }: HomeControls) {
  const label = useLabel(home.router.kind);
  return (
    <Panel title="Router label">
      {label && <Label label={label} />}
      <Choice
        label="Camera"
        value={home.phone.camera}
        options={{
          granted: 'Allowed',
          denied: 'Denied',
          unasked: 'Not asked yet',
          missing: 'No camera',
        }}
        onChange={camera => change({ phone: { camera } })}
      />
    </Panel>
  );
}
