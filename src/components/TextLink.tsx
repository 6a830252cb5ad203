import { StyleSheet } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function TextLink(props: { label: string; onPress(): void }) {
  return (
    <Tappable role="link" onPress={() => props.onPress()} style={styles.link}>
      <AppText size="small" strong tone="primary" style={styles.label}>
        {props.label}
      </AppText>
      <Icon name="chevron-right" size={18} color={usePalette().primary.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
