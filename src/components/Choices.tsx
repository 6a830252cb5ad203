import { themedStyles, usePalette } from '../theme';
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
  const { onPrimary } = usePalette();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={props.label} gap={6} style={styles.row}>
      {props.options.map(option => {
        const chosen = option.value === props.value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            {chosen && <Icon name="check" size={16} color={onPrimary} />}
            <AppText
              size="small"
              strong
              tone={chosen ? 'onPrimary' : undefined}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ primary, card, border }) => ({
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
    backgroundColor: card,
    borderColor: border,
  },
  chosen: { backgroundColor: primary.fill, borderColor: primary.fill },
  label: { flexShrink: 1 },
}));
