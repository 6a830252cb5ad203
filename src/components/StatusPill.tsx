import { StyleSheet, View } from 'react-native';
import { type Tone, usePalette } from '../theme';
import { AppText } from './AppText';

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const { tint } = usePalette()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <AppText size="caption" strong tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    borderRadius: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
