import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Tone, usePalette } from '../theme';

interface Props extends TextProps {
  size?: keyof typeof sizes;
  tone?: Tone | 'secondary';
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
  const palette = usePalette();
  const plain = tone === 'secondary' ? palette.secondaryText : palette.text;
  const color = tone && tone !== 'secondary' ? palette[tone].text : plain;
  return (
    <Text
      role={size === 'heading' || size === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={size === 'heading' ? 1.5 : undefined}
      {...rest}
      style={[
        sizes[size],
        { color },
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

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
