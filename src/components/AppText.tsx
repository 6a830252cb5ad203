import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles, type Tone } from '../theme';

interface Props extends TextProps {
  size?: keyof typeof sizes;
  tone?: Tone | 'secondary' | 'onPrimary';
  strong?: boolean;
  centered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  size = 'body',
  tone,
  strong,
  centered,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <Text
      role={size === 'heading' || size === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={size === 'heading' ? 1.5 : undefined}
      {...rest}
      style={[
        sizes[size],
        colors[tone ?? 'plain'],
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const sizes = StyleSheet.create({
  heading: { fontSize: 24, lineHeight: 30, fontWeight: 'bold' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: 'bold' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
});

const useColors = themedStyles(palette => ({
  plain: { color: palette.text },
  secondary: { color: palette.secondaryText },
  onPrimary: { color: palette.onPrimary },
  primary: { color: palette.primary.text },
  good: { color: palette.good.text },
  warning: { color: palette.warning.text },
  fault: { color: palette.fault.text },
  neutral: { color: palette.neutral.text },
}));

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
