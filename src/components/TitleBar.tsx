import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import { themedStyles, useLargeText } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Logo } from './Logo';
import { type RoundAction, RoundButton } from './RoundButton';

interface Props {
  title: string;
  onBack?(): void;
  action?: RoundAction;
}

export const TitleBar = memo(({ title, onBack, action }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 6;
  return (
    <Row gap={8} style={[styles.bar, { paddingTop }]}>
      {onBack ? (
        <RoundButton
          icon="chevron-left"
          tone="neutral"
          label={t('common.back')}
          onPress={onBack}
        />
      ) : (
        <View style={styles.side} />
      )}
      <Row gap={8} style={styles.middle}>
        {!useLargeText() && <Logo size={26} />}
        <AppText size="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {action ? <RoundButton {...action} /> : <View style={styles.side} />}
    </Row>
  );
});

const useStyles = themedStyles(({ bar, border }) => ({
  bar: {
    backgroundColor: bar,
    borderBottomColor: border,
    paddingHorizontal: 16,
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  side: { width: 44, height: 44 },
  middle: { flex: 1, justifyContent: 'center' },
  title: { flexShrink: 1 },
}));
