import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { CodeScanner } from '../../device/CodeScanner';
import { useTranslation } from '../../i18n/useTranslation';
import {
  type Label,
  type LabelProblem,
  readLabelCodes,
} from '../../services/wizard/label';

interface Props {
  onRead(label: Label): void;
  onError(): void;
}

export function LabelScanner({ onRead, onError }: Props) {
  const { t } = useTranslation();
  const inFront = useIsFocused();
  const [problem, setProblem] = useState<LabelProblem>();

  function read(codes: string[]) {
    const reading = readLabelCodes(codes);
    if (reading && 'label' in reading) {
      onRead(reading.label);
    } else if (reading) {
      setProblem(reading.problem);
    }
  }

  return (
    <Column>
      <View style={styles.view}>
        {inFront && <CodeScanner onCodes={read} onError={onError} />}
      </View>
      {problem ? (
        <Notice tone="warning" text={t(`wizard.label.problems.${problem}`)} />
      ) : (
        <Notice text={t('wizard.label.aim')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: {
    height: 240,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
