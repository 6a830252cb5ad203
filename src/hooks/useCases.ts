import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { knownTo } from '../services/support/cache';
import { listCases, unsentMessages } from '../services/support/view';
import { useObserved } from './useObserved';
import { useServices } from './useServices';

/** What the server has told the signed-in account, and what it has yet to send. */
export function useOwnCases() {
  const { account, support } = useServices();
  const accountId = useObserved(account.current)?.id;
  const known = knownTo(accountId, useObserved(support.known));
  const outbox = useObserved(support.outbox);
  const failure = useObserved(support.readFailure);
  return {
    known,
    failure,
    own: useMemo(
      () => outbox.filter(item => item.accountId === accountId),
      [accountId, outbox],
    ),
  };
}

/** Reads whenever the screen comes into view. Failures show in `failure`. */
export function useReadOnFocus(read: () => Promise<unknown>) {
  useFocusEffect(
    useCallback(() => {
      read().catch(() => undefined);
    }, [read]),
  );
  const again = useMutation({ mutationFn: read });
  return { busy: again.isPending, start: () => again.mutate() };
}

export function useCases() {
  const { known, own, failure } = useOwnCases();
  const unsent = unsentMessages(known, own);
  return {
    cases: listCases(known, own),
    fetchedAt: known.fetchedAt,
    failure,
    unsentIn: (caseId: string) =>
      unsent.filter(item => item.caseId === caseId).length,
    refresh: useReadOnFocus(useServices().support.refresh),
  };
}
