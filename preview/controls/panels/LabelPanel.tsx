import { Label, useLabel } from '../../phone/Label';
import { askPhone } from '../../phone/link';
import { Choice, Panel } from '../fields';
import type { HomeControls } from '../useHome';

export function LabelPanel({ home }: HomeControls) {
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
        onChange={camera => askPhone('setCamera', camera)}
      />
    </Panel>
  );
}
