import { StyleSheet } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A wrapping row of pills, of which one is chosen. */
export function Choices<Value>(props: Props<Value>) {
  const { primary, onPrimary, card, border, text } = usePalette();
  return (
    <Row role="radiogroup" aria-label={props.label} gap={6} style={styles.row}>
      {props.options.map(option => {
        const chosen = option.value === props.value;
        const color = chosen ? onPrimary : text;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(option.value)}
            style={[
              styles.pill,
              chosen
                ? { backgroundColor: primary.fill, borderColor: primary.fill }
                : { backgroundColor: card, borderColor: border },
            ]}
          >
            {chosen && <Icon name="check" size={16} color={color} />}
            <AppText size="small" strong style={[styles.label, { color }]}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 4,
    borderRadius: 22,
    borderWidth: 1,
    paddingHorizontal: 11,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});
