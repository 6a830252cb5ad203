import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { useTranslation } from '../../i18n/useTranslation';
import { useLargeText, usePalette } from '../../theme';

const METHODS = ['email', 'passkey'] as const;
export type Method = (typeof METHODS)[number];

interface Props {
  value: Method;
  onChange(method: Method): void;
}

export function MethodSwitch({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { primary, onPrimary, neutral } = usePalette();
  const largeText = useLargeText();
  return (
    <Row
      role="radiogroup"
      aria-label={t('account.method.label')}
      gap={0}
      style={[
        styles.track,
        largeText && styles.stacked,
        { backgroundColor: neutral.tint },
      ]}
    >
      {METHODS.map(method => {
        const chosen = method === value;
        const color = chosen ? onPrimary : neutral.text;
        return (
          <Tappable
            key={method}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(method)}
            style={[
              styles.option,
              !largeText && styles.half,
              chosen && { backgroundColor: primary.fill },
            ]}
          >
            {chosen && <Icon name="check" size={16} color={color} />}
            <AppText size="small" strong style={[styles.label, { color }]}>
              {t(`account.method.${method}`)}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 12, padding: 4, alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  half: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
