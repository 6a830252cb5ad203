import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Tone, useLargeText, usePalette } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  tone,
  onPress,
  style,
}: Props) {
  const { secondaryText } = usePalette();
  return (
    <Card compact onPress={onPress} style={[styles.row, style]}>
      {!useLargeText() && <IconCircle name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText strong>{title}</AppText>
        {subtitle ? (
          <AppText size="small" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={secondaryText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
});
