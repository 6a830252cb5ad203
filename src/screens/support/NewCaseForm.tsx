import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { DESCRIPTION_MAX } from '../../../contract/cases';
import { AppText } from '../../components/AppText';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { FormField } from '../../components/Field';
import { HotlineCard } from '../../components/HotlineCard';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/screenReader';
import { useCaseForm } from '../../hooks/useCaseForm';
import { useTranslation } from '../../i18n/useTranslation';
import type { SupportContext } from '../../navigation/routes';
import { describeError } from '../../services/describeError';
import type { CaseForm } from '../../services/support/caseForm';
import { AttachmentCards } from './AttachmentCards';

const TOPICS = ['internet', 'wifi', 'phone', 'router', 'other'] as const;

interface Props {
  context: SupportContext;
  onOpened(caseId: string): void;
}

export function NewCaseForm({ context, onOpened }: Props) {
  const { t } = useTranslation();
  const form = useCaseForm(context, onOpened);
  const { control } = form;
  return (
    <Screen
      title={t('support.form.title')}
      footer={
        <>
          {form.error && (
            <Notice tone="fault" text={describeError(form.error)} />
          )}
          {form.invalid && (
            <AppText size="caption" tone="fault" centered>
              {t('support.form.invalid')}
            </AppText>
          )}
          <Button
            label={t('support.form.submit')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <TopicChoice control={control} first={form.firstTopic} />
      <FormField
        control={control}
        name="description"
        label={t('support.form.description')}
        hint={t('support.form.descriptionHint')}
        countUpTo={DESCRIPTION_MAX}
        multiline
      />
      <FormField
        control={control}
        name="callbackPhone"
        label={t('support.form.callback')}
        hint={t('support.form.callbackHint')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <AttachmentCards {...form.attachment} />
      <BelowFold>
        <HotlineCard />
      </BelowFold>
    </Screen>
  );
}

const TopicChoice = memo(
  (props: { control: Control<CaseForm>; first: string }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({
      control: props.control,
      name: 'topic',
    });
    useAnnouncement(fieldState.error?.message);
    const usual: string[] = TOPICS.map(topic => t(`support.topics.${topic}`));
    const topics =
      props.first && !usual.includes(props.first)
        ? [props.first, ...usual]
        : usual;
    return (
      <Column gap={6}>
        <AppText size="small" strong>
          {t('support.form.topic')}
        </AppText>
        <Choices
          label={t('support.form.topic')}
          options={topics.map(topic => ({ value: topic, label: topic }))}
          value={field.value}
          onChange={field.onChange}
        />
        {fieldState.error && (
          <AppText size="caption" role="alert" tone="fault">
            {fieldState.error.message}
          </AppText>
        )}
      </Column>
    );
  },
);
