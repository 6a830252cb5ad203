import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import type { RoundAction } from './RoundButton';
import { TitleBar } from './TitleBar';

interface Props {
  title: string;
  action?: RoundAction;
  /** Replaces leaving the screen, for flows with steps of their own. */
  onBack?(): void;
  refresh?: { busy: boolean; start(): void };
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls itself, padded with `pageStyle`. */
  holdsList?: boolean;
  children: ReactNode;
}

export function Screen(props: Props) {
  const { title, action, refresh, footer, children } = props;
  const { page, bar, border } = usePalette();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const onBack = props.onBack ?? (isFirst ? undefined : navigation.goBack);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: page }]}
    >
      <TitleBar title={title} action={action} onBack={onBack} />
      {props.holdsList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          contentContainerStyle={pageStyle}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.busy}
                onRefresh={refresh.start}
              />
            )
          }
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[styles.footer, { backgroundColor: bar, borderColor: border }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export function PageHeading(props: { title: string; line?: string }) {
  return (
    <Column gap={4}>
      <AppText size="heading">{props.title}</AppText>
      {props.line ? <AppText tone="secondary">{props.line}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    padding: 20,
    gap: 20,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
  },
  footer: {
    paddingHorizontal: 20,
    paddingVertical: 10,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

export const pageStyle = styles.page;
