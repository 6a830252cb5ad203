import type { Overall } from '../../contract/analysis';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const OVERALL_LOOK: Record<Overall, { icon: IconName; tone: Tone }> = {
  ok: { icon: 'check-circle', tone: 'good' },
  warning: { icon: 'alert', tone: 'warning' },
  fault: { icon: 'close-circle', tone: 'fault' },
  incomplete: { icon: 'help-circle', tone: 'neutral' },
};
