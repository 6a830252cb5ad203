import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';

interface Props {
  instructionId: string;
  onContactSupport(didNotHelp: boolean): void;
}

export function FeedbackCard({ instructionId, onContactSupport }: Props) {
  const { t } = useTranslation();
  const { help } = useServices();
  const navigation = useNavigation();
  const feedback = useMutation({
    mutationFn: (answer: boolean) => help.giveFeedback(instructionId, answer),
  });
  const helped = feedback.isSuccess ? feedback.variables : undefined;

  return (
    <Card title={t('help.feedback.question')}>
      {helped === undefined ? (
        <Row>
          {[true, false].map(answer => (
            <Fill key={String(answer)}>
              <Button
                kind="outlined"
                icon={answer ? 'thumb-up-outline' : 'thumb-down-outline'}
                label={t(answer ? 'help.feedback.yes' : 'help.feedback.no')}
                disabled={feedback.isPending}
                onPress={() => feedback.mutate(answer)}
              />
            </Fill>
          ))}
        </Row>
      ) : (
        <Notice
          tone={helped ? 'good' : 'primary'}
          text={t(helped ? 'help.feedback.helped' : 'help.feedback.didNotHelp')}
        />
      )}
      {feedback.error && (
        <Notice tone="fault" text={describeError(feedback.error)} />
      )}
      <Button
        kind={helped === true ? 'filled' : 'plain'}
        label={t('help.checkAgain')}
        onPress={() =>
          navigation.navigate('Analysis', undefined, { pop: true })
        }
      />
      <Button
        kind={helped === false ? 'filled' : 'plain'}
        label={t('help.contactSupport')}
        onPress={() => onContactSupport(helped === false)}
      />
    </Card>
  );
}
