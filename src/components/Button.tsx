import { ActivityIndicator } from 'react-native';
import { themedStyles, useLargeText, usePalette } from '../theme';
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

const TONES = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  danger: 'fault',
} as const;

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  large,
  busy,
  disabled,
}: Props) {
  const palette = usePalette();
  const styles = useStyles();
  const largeText = useLargeText();
  const tone = TONES[kind];
  const color = tone === 'onPrimary' ? palette[tone] : palette[tone].text;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], large && styles.large]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !largeText && <Icon name={icon} color={color} size={20} />
      )}
      <AppText strong centered tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ primary, fault }) => ({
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
  filled: { backgroundColor: primary.fill },
  outlined: { borderColor: primary.fill },
  danger: { borderColor: fault.fill },
  plain: { paddingVertical: 8 },
  large: { paddingVertical: 18 },
  label: { flexShrink: 1 },
}));
