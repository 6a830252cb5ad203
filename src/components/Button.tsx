import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLargeText, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'outlined' | 'plain' | 'danger';
  icon?: IconName;
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  large,
  busy,
  disabled,
}: Props) {
  const { primary, fault, onPrimary } = usePalette();
  const largeText = useLargeText();
  const { color, ...surface } = {
    filled: { color: onPrimary, backgroundColor: primary.fill },
    outlined: { color: primary.text, borderColor: primary.fill },
    plain: { color: primary.text },
    danger: { color: fault.text, borderColor: fault.fill },
  }[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        kind === 'plain' && styles.plain,
        large && styles.large,
        surface,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !largeText && <Icon name={icon} color={color} size={20} />
      )}
      <AppText strong centered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingVertical: 13,
    paddingHorizontal: 16,
  },
  plain: { paddingVertical: 8 },
  large: { paddingVertical: 18 },
  label: { flexShrink: 1 },
});
