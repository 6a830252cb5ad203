import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme';

export function ProgressBar(props: { label: string; fraction: number }) {
  const { primary } = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, props.fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: primary.tint }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: primary.fill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
