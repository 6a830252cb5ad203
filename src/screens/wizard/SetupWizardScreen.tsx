import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/screenReader';
import { useWizard } from '../../hooks/useWizard';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import type { Label } from '../../services/wizard/label';
import { type Findings, STEPS } from '../../services/wizard/progress';
import { LandlineStep } from '../landline/LandlineStep';
import { LabelStep } from './LabelStep';
import { LineStep } from './LineStep';
import { RouterStep } from './RouterStep';
import { SummaryStep } from './SummaryStep';
import { WifiStep } from './WifiStep';

export function SetupWizardScreen({ navigation }: ScreenProps<'SetupWizard'>) {
  const { t } = useTranslation();
  const [progress, dispatch] = useWizard();
  const { step, label } = progress;
  const next = (findings?: Findings) =>
    dispatch({ type: 'next', from: step, findings });
  const note = (read: Label) => dispatch({ type: 'label_read', label: read });

  return (
    // The key starts each step at the top of the page.
    <Screen key={step} title={t('wizard.title')}>
      <Position number={STEPS.indexOf(step) + 1} />
      {step === 'label' && (
        <LabelStep label={label} onRead={note} onDone={() => next()} />
      )}
      {step === 'router' && (
        <RouterStep
          label={label}
          onLabel={note}
          onDone={router => next({ router })}
        />
      )}
      {step === 'line' && <LineStep onDone={run => next({ run })} />}
      {step === 'landline' && (
        <LandlineStep
          labelSerial={label.serial}
          onDone={() => next()}
          onSkip={() => next()}
        />
      )}
      {step === 'wifi' && (
        <WifiStep
          progress={progress}
          onLabel={note}
          onDone={joined => next({ joined })}
        />
      )}
      {step === 'summary' && (
        <SummaryStep
          progress={progress}
          onRedo={again => dispatch({ type: 'redo', step: again })}
          onDone={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}

function Position({ number }: { number: number }) {
  const { t } = useTranslation();
  const position = t('wizard.progress', { number, total: STEPS.length });
  useAnnouncement(position);
  return (
    <Column gap={6}>
      <AppText aria-hidden size="small" tone="secondary">
        {position}
      </AppText>
      <ProgressBar label={position} fraction={number / STEPS.length} />
    </Column>
  );
}
