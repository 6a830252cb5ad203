import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { describeError } from '../services/describeError';
import { replyDraft } from '../services/support/drafts';
import { useServices } from './useServices';

export function useCaseReply(caseId: string, onSent: () => void) {
  const { support } = useServices();
  const draftName = replyDraft(caseId);
  const [text, setText] = useState(() => support.drafts.read(draftName) ?? '');
  const latest = useRef(text);

  function keep(next: string) {
    latest.current = next;
    setText(next);
    void support.drafts.write(draftName, next);
  }

  const sending = useMutation({
    mutationFn: (body: string) => support.sendMessage(caseId, body),
    onSuccess(_, body) {
      // Whatever was typed during the save stays in the field.
      keep(latest.current.replace(body, ''));
      onSent();
    },
  });

  return {
    text,
    error: sending.error ? describeError(sending.error) : undefined,
    busy: sending.isPending,
    send: () => sending.mutate(text),
    change(next: string) {
      keep(next);
      if (sending.isError) {
        sending.reset();
      }
    },
  };
}
