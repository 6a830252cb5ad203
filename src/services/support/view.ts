import type {
  CaseStatus,
  Message,
  NewCase,
  SupportCase,
} from '../../../contract/cases';
import { caseIn, type Known, threadIn } from './cache';
import type { OutboxItem } from './outbox';

export interface CaseView extends NewCase {
  status: CaseStatus | 'unsent' | 'refused';
  caseNumber: string | null;
  createdAt: string;
  updatedAt: string;
  lastSeq: number;
  refusal: string | null;
}

export interface MessageView extends Pick<Message, 'id' | 'from' | 'body'> {
  sentAt: string;
  pending: boolean;
  refusal: string | null;
}

export const hasArrived = (known: Known, item: OutboxItem) =>
  item.newCase
    ? caseIn(known, item.id) !== undefined
    : threadIn(known, item.caseId).some(
        ({ id, from }) => id === item.id && from === 'customer',
      );

const stillWaiting = (known: Known, own: OutboxItem[]) =>
  own.filter(item => !hasArrived(known, item));

function viewOfSent(known: Known, sent: SupportCase): CaseView {
  const [last] = threadIn(known, sent.id).slice(-1);
  const updatedAt =
    last && last.sentAt > sent.updatedAt ? last.sentAt : sent.updatedAt;
  return { ...sent, updatedAt, refusal: null };
}

/** The newest first, with those not yet sent on top. */
export const listCases = (known: Known, own: OutboxItem[]): CaseView[] => [
  ...stillWaiting(known, own)
    .flatMap(({ newCase, refusal, queuedAt }): CaseView[] =>
      newCase
        ? [
            {
              ...newCase,
              status: refusal === null ? 'unsent' : 'refused',
              caseNumber: null,
              createdAt: queuedAt,
              updatedAt: queuedAt,
              lastSeq: 0,
              refusal,
            },
          ]
        : [],
    )
    .reverse(),
  ...known.cases.map(sent => viewOfSent(known, sent)),
];

export const unsentMessages = (known: Known, own: OutboxItem[]) =>
  stillWaiting(known, own).filter(item => item.body !== null);

/** The newest first. */
export const listMessages = (
  known: Known,
  own: OutboxItem[],
  caseId: string,
): MessageView[] =>
  [
    ...threadIn(known, caseId).map(message => ({
      ...message,
      pending: false,
      refusal: null,
    })),
    ...unsentMessages(known, own)
      .filter(item => item.caseId === caseId)
      .map(({ id, body, queuedAt, refusal }) => ({
        id,
        from: 'customer' as const,
        body: body ?? '',
        sentAt: queuedAt,
        pending: refusal === null,
        refusal,
      })),
  ].reverse();
