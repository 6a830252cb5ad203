import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressRow, type ProgressState } from '../../components/ProgressRow';
import { PageHeading } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf } from '../../services/analysis/headline';
import { describeError } from '../../services/describeError';
import { formatDay } from '../../services/landline/day';
import type { Progress, Step } from '../../services/wizard/progress';
import { describeReading } from '../landline/describeReading';

interface Props {
  progress: Progress;
  onRedo(step: Step): void;
  onDone(): void;
}

interface Line {
  step: Exclude<Step, 'label' | 'summary'>;
  state: ProgressState;
  detail?: string;
}

const ACCESS_MARKS = {
  full: 'passed',
  status_only: 'passed',
  no_password: 'warning',
  none: 'skipped',
} as const;
const RUN_MARKS = {
  ok: 'passed',
  warning: 'warning',
  fault: 'failed',
  incomplete: 'skipped',
} as const;

export function SummaryStep({ progress, onRedo, onDone }: Props) {
  const { t } = useTranslation();
  const { router, run, joined } = progress;
  const { reading, error } = useLandlineReading();
  const services = useServices();
  const saved = useObserved(services.router.saved);
  const { facts, reminder } = useObserved(services.landline.view);
  const found = router?.access ?? 'none';
  // The landline step may have asked for the password since.
  const access =
    found === 'no_password' && saved?.adminPasswordRef ? 'full' : found;

  function landline(): Omit<Line, 'step'> {
    if (error) {
      return { state: 'skipped', detail: describeError(error) };
    }
    if (!reading) {
      return { state: 'running' };
    }
    if (reading.state === 'none') {
      return { state: 'skipped', detail: t('wizard.summary.landline.none') };
    }
    if (reminder?.kind === 'porting' && !reminder.due) {
      const date = formatDay(reminder.startsOn);
      return {
        state: 'waiting',
        detail: t('landline.porting.title', { date }),
      };
    }
    const { state, title } = describeReading(reading, run ?? undefined);
    if (state === 'passed' && facts.testCall !== 'done') {
      return {
        state: 'waiting',
        detail: t('wizard.summary.landline.untested'),
      };
    }
    const heard = reading.state === 'confirmed_by_you' && state !== 'warning';
    return { state: heard ? 'passed' : state, detail: title };
  }

  const lines: Line[] = [
    {
      step: 'router',
      state: ACCESS_MARKS[access],
      detail: t(`wizard.summary.router.${access}`, { model: router?.model }),
    },
    {
      step: 'line',
      state: RUN_MARKS[run?.overall ?? 'incomplete'],
      detail: run ? headlineOf(run).title : t('wizard.summary.line.none'),
    },
    { step: 'landline', ...landline() },
    {
      step: 'wifi',
      state: joined ? 'passed' : 'skipped',
      detail: joined
        ? t('wizard.join.joined', { ssid: joined })
        : t('wizard.summary.wifi.none'),
    },
  ];
  const verdict = lines.every(({ state }) => state === 'passed')
    ? 'complete'
    : 'open';

  return (
    <>
      <PageHeading
        title={t(`wizard.summary.${verdict}`)}
        line={t(`wizard.summary.${verdict}Line`)}
      />
      <Card>
        {lines.map(({ step, state, detail }) => (
          <ProgressRow
            key={step}
            state={state}
            title={t(`wizard.summary.${step}.title`)}
            detail={detail}
          >
            {state !== 'passed' && state !== 'running' && (
              <TextLink
                label={t(`wizard.summary.${step}.redo`)}
                onPress={() => onRedo(step)}
              />
            )}
          </ProgressRow>
        ))}
      </Card>
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
