import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Drawing } from '../../../components/drawings/Drawing';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import type { NumberView } from '../../../services/landline/types';
import { BigNumbers } from '../Numbers';
import { EmergencyNotice } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

interface Numbers {
  numbers: NumberView[];
}

const STEPS = {
  plug_in: { icon: 'power-plug-outline', helpTopics: [] },
  call_out: { icon: 'phone-outgoing-outline', helpTopics: ['no_dial_tone'] },
  call_in: {
    icon: 'phone-incoming-outline',
    helpTopics: ['phone_does_not_ring', 'wrong_phone_rings'],
  },
} as const;

export function TestCall({ step, numbers }: StageProps<'test_call'> & Numbers) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landline } = useServices();
  const { icon, helpTopics } = STEPS[step];
  const registered =
    numbers.length > 0 && numbers.every(({ state }) => state === 'registered');
  return (
    <>
      {step === 'plug_in' && registered && (
        <Notice tone="good" text={t('landline.test.registered')} />
      )}
      <StageCard
        icon={icon}
        title={t(`landline.test.${step}.title`)}
        text={t(`landline.test.${step}.text`)}
      >
        {step === 'plug_in' && <Drawing name="phone_socket" />}
        {step === 'call_in' && (
          <BigNumbers numbers={numbers.map(({ number }) => number)} />
        )}
        <Column gap={8}>
          <Button
            icon="check"
            label={t(`landline.test.${step}.passed`)}
            onPress={() => landline.passTestStep(step)}
          />
          {step === 'plug_in' && (
            <Button
              kind="plain"
              label={t('landline.test.pair')}
              onPress={() =>
                navigation.navigate('Instruction', {
                  instructionId: 'pair_cordless_phone',
                })
              }
            />
          )}
          {helpTopics.map(topicId => (
            <Button
              key={topicId}
              kind="outlined"
              label={t(`landline.test.${topicId}`)}
              onPress={() => navigation.navigate('GuidedHelp', { topicId })}
            />
          ))}
        </Column>
      </StageCard>
      <EmergencyNotice line="working" />
    </>
  );
}

export function Done({
  confirmedBy,
  numbers,
  onDone,
}: StageProps<'done'> & Numbers & { onDone(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <StageCard
        icon="phone-check-outline"
        tone="good"
        title={t('landline.done.title')}
        text={t(`landline.done.${confirmedBy}`)}
      >
        <BigNumbers numbers={numbers.map(({ number }) => number)} />
        <Button label={t('common.continue')} onPress={onDone} />
      </StageCard>
      <EmergencyNotice line="working" />
    </>
  );
}
