import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  title?: string;
  /** The smaller card of a list. */
  compact?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, compact, onPress, style, children }: Props) {
  const styles = useStyles();
  const look = [styles.card, compact && styles.compact, style];
  const content = (
    <>
      {title !== undefined && <AppText size="title">{title}</AppText>}
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={look}>
      {content}
    </Tappable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: 16,
    padding: 20,
    gap: 14,
    boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
  },
  compact: { borderRadius: 12, padding: 16, gap: 8 },
}));
