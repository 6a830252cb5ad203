import { useCallback, useMemo } from 'react';
import { caseIn, threadIn } from '../services/support/cache';
import { listCases, listMessages } from '../services/support/view';
import { useAction } from './useAction';
import { useOwnCases, useReadOnFocus } from './useCases';
import { useServices } from './useServices';

export function useCase(caseId: string) {
  const { support } = useServices();
  const { known, own, failure } = useOwnCases();
  const shown = listCases(known, own).find(({ id }) => id === caseId);
  const onServer = caseIn(known, caseId) !== undefined;
  const thread = threadIn(known, caseId);
  const read = useCallback(
    () => (onServer ? support.openThread(caseId) : support.refresh()),
    [caseId, onServer, support],
  );
  return {
    shown,
    failure,
    fetchedAt: known.fetchedAt,
    messages: useMemo(
      () => listMessages(known, own, caseId),
      [caseId, known, own],
    ),
    awaitsMessages: thread.length === 0 && Boolean(shown?.lastSeq),
    hasOlder: (thread[0]?.seq ?? 1) > 1,
    older: useAction(() => support.readOlder(caseId)),
    refresh: useReadOnFocus(read),
  };
}
