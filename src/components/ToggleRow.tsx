import { Platform, StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Fill } from './Layout';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

// In a browser, hiding an element does not keep the keyboard away from it.
const NOT_FOCUSABLE = Platform.select({ web: { inert: true } });

/** The whole row is the switch, for thumbs and for screen readers. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props) {
  const { primary, outline } = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill>
        <AppText strong>{label}</AppText>
        {hint ? (
          <AppText size="small" tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </Fill>
      <View aria-hidden {...NOT_FOCUSABLE} style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: outline, true: primary.fill }}
          thumbColor="#ffffff"
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { pointerEvents: 'none' },
});
