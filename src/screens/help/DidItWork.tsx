import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { HelpAnswer } from '../../../contract/help/schema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/useTranslation';

export interface ActionStepProps {
  /** The way on when the action did not help. */
  otherwise: HelpAnswer;
  onAnswer(answer: HelpAnswer): void;
}

export function DidItWork({ otherwise, onAnswer }: ActionStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [solved, setSolved] = useState(false);
  return solved ? (
    <Notice
      tone="good"
      title={t('help.fix.solvedTitle')}
      text={t('help.fix.solvedText')}
    >
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </Notice>
  ) : (
    <Card title={t('help.fix.didItWork')}>
      <Button
        kind="outlined"
        label={t('help.fix.worked')}
        onPress={() => setSolved(true)}
      />
      <Button
        kind="outlined"
        label={otherwise.label}
        onPress={() => onAnswer(otherwise)}
      />
    </Card>
  );
}

/** Goes on, without telling Support that the action was tried. */
export function SkipAction(props: ActionStepProps & { label?: string }) {
  const { t } = useTranslation();
  const label = t('help.notes.notTried');
  return (
    <Button
      kind="plain"
      label={props.label ?? t('help.fix.skip')}
      onPress={() => props.onAnswer({ ...props.otherwise, label })}
    />
  );
}
