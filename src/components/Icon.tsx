import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, usePalette } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Decoration only: the text beside it carries the meaning. */
export function Icon(props: { name: IconName; color: string; size?: number }) {
  return <MaterialDesignIcons aria-hidden size={24} {...props} />;
}

export function IconCircle({
  name,
  tone = 'primary',
  size = 50,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { tint, text } = usePalette()[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: tint }]}>
      <Icon name={name} color={text} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
