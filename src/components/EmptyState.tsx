import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { useAnnouncement } from './screenReader';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  useAnnouncement(title);
  return (
    <Column style={styles.state}>
      <View style={styles.icon}>
        <Icon name={icon} size={48} color={usePalette().secondaryText} />
      </View>
      <AppText size="title" centered>
        {title}
      </AppText>
      <AppText size="small" tone="secondary" centered>
        {text}
      </AppText>
      {children}
    </Column>
  );
}

export function Loading({ text }: { text: string }) {
  return (
    <Column role="status" style={styles.state}>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={usePalette().primary.fill}
      />
      <AppText size="small" tone="secondary" centered>
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 24 },
  icon: { alignItems: 'center' },
});
