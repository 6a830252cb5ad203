import type { AnalysisRun } from '../../../contract/analysis';
import type { ProgressState } from '../../components/ProgressRow';
import { t } from '../../i18n';
import { resultOf } from '../../services/analysis/readRun';
import type { LandlineReading } from '../../services/landline/types';

interface Look {
  state: ProgressState;
  title: string;
  detail: string;
}

const MARKS = {
  none: 'skipped',
  unfinished: 'waiting',
  registered: 'passed',
  doubtful: 'warning',
  confirmed_by_you: 'skipped',
  settings_lost: 'failed',
} satisfies Record<string, ProgressState>;

const lookOf = (name: keyof typeof MARKS): Look => ({
  state: MARKS[name],
  title: t(`landline.state.${name}.title`),
  detail: t(`landline.state.${name}.text`),
});

export function describeReading(
  reading: LandlineReading,
  run?: AnalysisRun,
): Look {
  switch (reading.state) {
    case 'not_registered':
      return {
        state: 'failed',
        title: t('landline.state.not_registered.title'),
        detail: t('landline.state.not_registered.text', {
          cause: t(`landline.notRegistered.${reading.cause}`),
        }),
      };
    case 'unreadable':
      return {
        state: 'skipped',
        title: t('landline.state.unreadable.title'),
        detail: t(`landline.state.unreadable.${reading.reason}`),
      };
    case 'registered':
    case 'confirmed_by_you':
      // A router goes on saying "registered" for minutes after the line dies.
      return lookOf(
        run && resultOf(run, 'internet') !== 'pass'
          ? 'doubtful'
          : reading.state,
      );
    default:
      return lookOf(reading.state);
  }
}
