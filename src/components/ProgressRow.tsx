import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { type Tone, usePalette } from '../theme';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Fill, Row } from './Layout';
import { useAnnouncement } from './screenReader';

const MARKS = {
  waiting: { icon: 'dots-horizontal', tone: 'neutral' },
  passed: { icon: 'check-bold', tone: 'good' },
  warning: { icon: 'exclamation-thick', tone: 'warning' },
  failed: { icon: 'close-thick', tone: 'fault' },
  skipped: { icon: 'minus', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type ProgressState = keyof typeof MARKS | 'running';

interface Props {
  state: ProgressState;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** One line of a live list: a check, or a step of a fix. */
export function ProgressRow({ state, title, detail, children }: Props) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const label = `${title}: ${t(`common.state.${state}`)}`;
  // Only a result that arrives while the row is shown is news.
  const [firstState] = useState(state);
  const isResult = state !== 'running' && state !== 'waiting';
  useAnnouncement(isResult && state !== firstState ? label : undefined);
  return (
    <Row top>
      <View accessible role="img" aria-label={label} style={styles.mark}>
        {state === 'running' ? (
          <ActivityIndicator aria-hidden color={primary.fill} />
        ) : (
          <IconCircle
            name={MARKS[state].icon}
            tone={MARKS[state].tone}
            size={30}
          />
        )}
      </View>
      <Fill style={styles.text}>
        <AppText strong tone={state === 'waiting' ? 'secondary' : undefined}>
          {title}
        </AppText>
        {detail ? (
          <AppText size="small" tone="secondary">
            {detail}
          </AppText>
        ) : null}
        {children}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 30, height: 30, justifyContent: 'center' },
  text: { paddingTop: 3 },
});
