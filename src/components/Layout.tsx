import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
}

export function Column({ gap = 12, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], style]} />;
}

export function Row({
  gap = 12,
  top,
  style,
  ...rest
}: Props & { top?: boolean }) {
  return (
    <View {...rest} style={[styles.row, top && styles.top, gaps[gap], style]} />
  );
}

/** Takes the rest of a Row, so that long text wraps inside it. */
export function Fill({ gap = 2, style, ...rest }: Props) {
  return <View {...rest} style={[styles.fill, gaps[gap], style]} />;
}

const gaps = StyleSheet.create({
  0: { gap: 0 },
  2: { gap: 2 },
  4: { gap: 4 },
  6: { gap: 6 },
  8: { gap: 8 },
  10: { gap: 10 },
  12: { gap: 12 },
  14: { gap: 14 },
  20: { gap: 20 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
