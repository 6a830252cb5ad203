import { StyleSheet } from 'react-native';
import { Field } from '../../components/Field';
import { Fill, Row } from '../../components/Layout';
import { RoundButton } from '../../components/RoundButton';
import { useCaseReply } from '../../hooks/useCaseReply';
import { useTranslation } from '../../i18n/useTranslation';

export function ReplyField(props: { caseId: string; onSent(): void }) {
  const { t } = useTranslation();
  const reply = useCaseReply(props.caseId, props.onSent);
  return (
    <Row top gap={8}>
      <Fill>
        <Field
          hideLabel
          multiline
          label={t('support.message.label')}
          placeholder={t('support.message.label')}
          value={reply.text}
          error={reply.error}
          onChangeText={reply.change}
          style={styles.input}
        />
      </Fill>
      <RoundButton
        icon="send"
        label={t('support.message.send')}
        disabled={reply.busy}
        onPress={reply.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
