import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
}

export function Column({ gap = 12, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap }, style]} />;
}

export function Row({
  gap = 12,
  top,
  style,
  ...rest
}: Props & { top?: boolean }) {
  return (
    <View {...rest} style={[styles.row, top && styles.top, { gap }, style]} />
  );
}

/** Takes the rest of a Row, so that long text wraps inside it. */
export function Fill({ gap = 2, style, ...rest }: Props) {
  return <View {...rest} style={[styles.fill, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
