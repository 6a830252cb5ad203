import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';

export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible style={styles.row}>
      <AppText size="small" tone="secondary">
        {label}
      </AppText>
      <AppText size="small" strong selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  value: { flexShrink: 1 },
});
