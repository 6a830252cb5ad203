import type { FixId } from '../../../contract/problems';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ProgressRow } from '../../components/ProgressRow';
import { useSecondsUntil } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { FIX_STEPS, type FixProgress } from '../../services/fixes/steps';

export function FixSteps(props: { fixId: FixId; progress: FixProgress }) {
  const { t } = useTranslation();
  const { fixId, progress } = props;
  const steps = FIX_STEPS[fixId];
  const current = steps.indexOf(progress.step);
  return (
    <>
      <Card title={t(`fixes.${fixId}.title`)}>
        {steps.map((step, index) => {
          const idle = index < current ? 'passed' : 'waiting';
          const title = t(`fixes.steps.${step}`);
          return (
            <ProgressRow
              key={step}
              title={title}
              state={index === current ? 'running' : idle}
            >
              {index === current && progress.wait && (
                <Wait label={title} {...progress.wait} />
              )}
            </ProgressRow>
          );
        })}
      </Card>
      <Notice text={t('fixes.stayNear')} />
    </>
  );
}

function Wait(props: { label: string; from: number; until: number }) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(props.until);
  return (
    <Column gap={6}>
      <AppText size="small" tone="secondary">
        {t('fixes.waiting', { time: formatCountdown(secondsLeft) })}
      </AppText>
      <ProgressBar
        label={props.label}
        fraction={1 - (secondsLeft * 1000) / (props.until - props.from)}
      />
    </Column>
  );
}
