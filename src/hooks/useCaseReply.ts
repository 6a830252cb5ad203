import { useRef, useState } from 'react';
import { describeError } from '../services/describeError';
import { replyDraft } from '../services/support/drafts';
import { useServices } from './useServices';
import { useSingleMutation } from './useSingleMutation';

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

  const sending = useSingleMutation(async (body: string) => {
    await support.sendMessage(caseId, body);
    // Whatever was typed during the save stays in the field.
    keep(latest.current.replace(body, ''));
  }, onSent);

  return {
    text,
    error: sending.error ? describeError(sending.error) : undefined,
    busy: sending.isPending,
    send: () => sending.mutate(latest.current),
    change(next: string) {
      keep(next);
      if (sending.isError) {
        sending.reset();
      }
    },
  };
}
