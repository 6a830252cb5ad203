import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { lazy } from 'yup';
import { formatAge } from '../i18n/format';
import type { SupportContext } from '../navigation/routes';
import {
  type CaseForm,
  caseFormSchema,
  isRecent,
  suggestCase,
} from '../services/support/caseForm';
import { withScope } from '../services/tasks';
import { useNow } from './useNow';
import { useObserved } from './useObserved';
import { useServices } from './useServices';
import { useSingleMutation } from './useSingleMutation';

/** With a working connection, the next screen opens with the case number. */
const WAIT_FOR_NUMBER_MS = 1500;
const FIELDS = ['topic', 'description', 'callbackPhone'] as const;
const draftName = (field: string) => `newCase/${field}`;

export function useCaseForm(
  { topic, notes }: SupportContext,
  onOpened: (caseId: string) => void,
) {
  const { support, analysis, provider, device } = useServices();
  const { drafts } = support;
  const now = useNow(60_000);
  const [run] = useObserved(analysis.history);
  const recent = run !== undefined && isRecent(run, now);
  const [attachChoice, setAttach] = useState<boolean>();
  const attach = attachChoice ?? recent;

  const [start] = useState(() => {
    const suggested = suggestCase(topic, recent ? run : undefined);
    const draft = (field: string) => drafts.read(draftName(field));
    return {
      topic: suggested.topic || (draft('topic') ?? ''),
      description: draft('description') ?? suggested.description,
      callbackPhone: draft('callbackPhone') ?? '',
    };
  });
  const { control, formState, handleSubmit, subscribe } = useForm<CaseForm>({
    resolver: yupResolver(lazy(() => caseFormSchema(provider.country))),
    defaultValues: start,
  });

  useEffect(() => {
    let before: CaseForm = start;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // Suggested text that was never touched is no draft.
        FIELDS.filter(field => values[field] !== before[field]).forEach(field =>
          drafts.write(draftName(field), values[field] ?? ''),
        );
        before = { ...values };
      },
    });
  }, [drafts, start, subscribe]);

  const opening = useSingleMutation(async (form: CaseForm) => {
    const caseId = await support.openCase(form, {
      run: attach && run ? run : null,
      notes: notes ?? [],
    });
    await Promise.all(FIELDS.map(one => drafts.write(draftName(one), '')));
    await withScope(undefined, signal =>
      Promise.race([
        support.flush().catch(() => undefined),
        device.clock.sleep(WAIT_FOR_NUMBER_MS, signal),
      ]),
    );
    return caseId;
  }, onOpened);

  return {
    control,
    firstTopic: start.topic,
    attachment: {
      run,
      age: run && formatAge(run.startedAt, now),
      recent,
      attach,
      setAttach,
      notes,
    },
    invalid: Object.keys(formState.errors).length > 0,
    busy: opening.isPending,
    error: opening.error,
    submit: handleSubmit(opening.mutate),
  };
}
