import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { type ComponentProps, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, usePalette, useTints } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Decoration only: the text beside it carries the meaning. */
export const Icon = memo(
  (props: { name: IconName; color: string; size?: number }) => (
    <MaterialDesignIcons aria-hidden size={24} {...props} />
  ),
);

interface CircleProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export const IconCircle = memo(
  ({ name, tone = 'primary', size = 50 }: CircleProps) => (
    <View style={[sizes[size], useTints()[tone]]}>
      <Icon
        name={name}
        color={usePalette()[tone].text}
        size={Math.round(size * 0.54)}
      />
    </View>
  ),
);

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const sizes = StyleSheet.create({
  30: circle(30),
  40: circle(40),
  50: circle(50),
  56: circle(56),
  84: circle(84),
});
