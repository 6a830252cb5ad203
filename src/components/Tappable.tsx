import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// Phones keep a short tap dimmed for a moment. A browser has to be told.
const LINGER = Platform.select({ web: { delayPressOut: 50 } });

/** The base of all that can be tapped: large enough, and dims when pressed. */
export function Tappable({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...LINGER}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44 },
  dimmed: { opacity: 0.6 },
});
