import { StyleSheet, View } from 'react-native';
import { type Tone, useTints } from '../theme';
import { AppText } from './AppText';

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.pill, useTints()[tone]]}>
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
