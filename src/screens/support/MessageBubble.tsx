import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { MessageView } from '../../services/support/view';
import { usePalette } from '../../theme';
import { RefusalActions } from './RefusalActions';

function Bubble({ id, from, body, sentAt, pending, refusal }: MessageView) {
  const { t } = useTranslation();
  const { primary, warning, card, border } = usePalette();
  const look =
    from === 'customer'
      ? [styles.own, { backgroundColor: primary.tint }]
      : [styles.agent, { backgroundColor: card, borderColor: border }];
  return (
    <Column gap={6} style={styles.row}>
      <Column accessible gap={4} style={[styles.bubble, look]}>
        <AppText selectable>{body}</AppText>
        {pending ? (
          <Row gap={4}>
            <Icon name="clock-outline" size={14} color={warning.text} />
            <AppText size="caption" strong tone="warning">
              {t('support.message.pending')}
            </AppText>
          </Row>
        ) : (
          <AppText size="caption" tone="secondary">
            {t(`support.message.${from}`, { time: formatDateTime(sentAt) })}
          </AppText>
        )}
      </Column>
      {refusal !== null && (
        <Notice
          tone="fault"
          text={t('support.message.refused', { reason: refusal })}
        >
          <RefusalActions id={id} kind="message" />
        </Notice>
      )}
    </Column>
  );
}

export const MessageBubble = memo(Bubble);

const styles = StyleSheet.create({
  row: { paddingTop: 12 },
  bubble: {
    maxWidth: '85%',
    borderRadius: 16,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  agent: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, borderWidth: 1 },
});
