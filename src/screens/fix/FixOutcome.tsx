import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import type { FixResult } from '../../services/fixes/fixes';
import { ChecksCard } from '../analysis/ChecksCard';
import { Summary } from '../analysis/Summary';

interface Props {
  result: FixResult;
  onLeave(): void;
  onCheckAgain(): void;
}

const TONES = { worked: 'good', partly: 'warning', failed: 'fault' } as const;

export function FixOutcome({ result, onLeave, onCheckAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome, hitch, run } = result;

  if (hitch === 'radio_in_use') {
    return (
      <Notice text={t('fixes.hitch.radio_in_use')}>
        <Button
          label={t('fixes.restart_router.title')}
          onPress={() =>
            navigation.navigate('Fix', { fixId: 'restart_router' })
          }
        />
      </Notice>
    );
  }
  return (
    <>
      {hitch ? (
        <Notice tone="warning" text={t(`fixes.hitch.${hitch}`)}>
          <Button
            kind="outlined"
            label={t('fixes.byHand')}
            onPress={() =>
              navigation.navigate('Instruction', {
                instructionId: 'power_plug_restart',
              })
            }
          />
        </Notice>
      ) : (
        <Notice tone={TONES[outcome]} text={t(`fixes.outcome.${outcome}`)}>
          {outcome === 'worked' && (
            <Button label={t('common.done')} onPress={onLeave} />
          )}
        </Notice>
      )}
      <Summary run={run} onCheckAgain={onCheckAgain} />
      <ChecksCard run={run} />
    </>
  );
}
