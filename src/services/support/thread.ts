import type { Message } from '../../../contract/cases';

/** In rising order of `seq`, each message once. */
export const withMessages = (thread: Message[], more: Message[]) =>
  [...new Map([...thread, ...more].map(one => [one.seq, one])).values()].sort(
    (one, other) => one.seq - other.seq,
  );

/**
 * What lies behind a hole before the newest page is dropped, so that catching
 * up takes one request. Scrolling back fetches it again.
 */
export function withNewestPage(thread: Message[], page: Message[]) {
  const all = withMessages(thread, page);
  let start = Math.max(0, all.indexOf(page[0] as Message));
  while (start > 0 && all[start - 1]!.seq === all[start]!.seq - 1) {
    start -= 1;
  }
  return all.slice(start);
}

/** Whether it has a hole, or ends before the case's newest message. */
export function lacksMessages(thread: Message[], lastSeq: number) {
  const first = thread[0]?.seq ?? 1;
  const last = thread[thread.length - 1]?.seq ?? 0;
  return last < lastSeq || last - first + 1 !== thread.length;
}
