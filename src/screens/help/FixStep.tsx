import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FixId } from '../../../contract/problems';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFailedFixes } from '../../hooks/useFailedFixes';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { rulesOutFixes } from '../../services/analysis/problems';
import { recentRun } from '../../services/help/evidence';
import { type ActionStepProps, DidItWork, SkipAction } from './DidItWork';

export function FixStep({
  fixId,
  ...onward
}: ActionStepProps & { fixId: FixId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis, device } = useServices();
  const failedFixes = useFailedFixes();
  const [opened, setOpened] = useState(false);
  if (opened) {
    return (
      <Column>
        <DidItWork {...onward} />
        <SkipAction {...onward} label={t('help.fix.notRun')} />
      </Column>
    );
  }
  const run = recentRun({
    runs: analysis.history.get(),
    now: device.clock.now(),
  });
  const obstacle = failedFixes.includes(fixId)
    ? 'alreadyFailed'
    : run && rulesOutFixes(run) && 'ruledOut';
  if (obstacle) {
    const label = t(`help.notes.${obstacle}`);
    return (
      <Column>
        <Notice
          text={t(`help.fix.${obstacle}`, { fix: t(`help.fix.${fixId}`) })}
        />
        <Button
          label={t('common.continue')}
          onPress={() => onward.onAnswer({ ...onward.otherwise, label })}
        />
      </Column>
    );
  }
  return (
    <Column>
      <Button
        icon="auto-fix"
        label={t(`help.fix.${fixId}`)}
        onPress={() => {
          navigation.navigate('Fix', { fixId });
          setOpened(true);
        }}
      />
      <SkipAction {...onward} />
    </Column>
  );
}
