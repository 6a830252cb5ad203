import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useLandlineCode } from '../../hooks/useLandlineCode';
import { useLandlineStep } from '../../hooks/useLandlineStep';
import { useTranslation } from '../../i18n/useTranslation';
import { ProgressCard } from './ProgressCard';
import { StageView } from './StageView';

export interface LandlineStepProps {
  labelSerial?: string;
  onDone(): void;
  onSkip(): void;
}

export function LandlineStep(props: LandlineStepProps) {
  const { t } = useTranslation();
  const view = useLandlineStep();
  // Kept here, so that the typed code outlives the stages that check it.
  const code = useLandlineCode();
  const { stage } = view;
  const hasOwnExit =
    stage.name === 'done' ||
    (stage.name === 'porting' && !stage.overdue) ||
    (stage.name === 'code' && stage.refusal?.reason === 'no_phone_service');
  return (
    <Column gap={20}>
      {view.moved && (
        <Notice
          tone="warning"
          title={t('landline.moved.title')}
          text={t('landline.moved.text')}
        />
      )}
      <StageView {...props} view={view} code={code} />
      {!hasOwnExit && (
        <Button
          kind="plain"
          label={t('landline.skip')}
          onPress={props.onSkip}
        />
      )}
      <ProgressCard view={view} />
    </Column>
  );
}
