import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/FactRow';
import { Column } from '../../components/Layout';
import { useTranslation } from '../../i18n/useTranslation';
import type { NumberView } from '../../services/landline/types';
import { usePalette } from '../../theme';

export function NumberStates({ numbers }: { numbers: NumberView[] }) {
  const { t } = useTranslation();
  return numbers.map(({ number, state }) => (
    <FactRow
      key={number}
      label={number}
      value={t(`landline.numbers.${state}`)}
    />
  ));
}

/** Large enough to dial from, with the mobile lying on the table. */
export function BigNumbers({ numbers }: { numbers: string[] }) {
  const backgroundColor = usePalette().page;
  return (
    <Column gap={4} style={[styles.box, { backgroundColor }]}>
      {numbers.map(number => (
        <AppText
          key={number}
          strong
          centered
          selectable
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {number}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 12, padding: 12 },
  number: { fontSize: 22, lineHeight: 30, letterSpacing: 0.5 },
});
