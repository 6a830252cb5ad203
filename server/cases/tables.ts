import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { AnalysisRun } from '../../contract/analysis';
import type { Attachment, CaseStatus, Message } from '../../contract/cases';

export interface CaseTables {
  analyses: { accountId: string; id: string; run: JSONColumnType<AnalysisRun> };
  cases: {
    number: Generated<number>;
    accountId: string;
    /** The app's choice, so unique only within the account. */
    id: string;
    /** As it was when the case was opened. */
    customerNumber: string;
    topic: string;
    description: string;
    callbackPhone: string | null;
    analysisId: string | null;
    attachment: JSONColumnType<Attachment | null, string | null>;
    status: Generated<CaseStatus>;
    lastSeq: Generated<number>;
    revision: Generated<number>;
    /** Set by a trigger when `revision` is written; rises across all cases. */
    change: Generated<string>;
    createdAt: Date;
    updatedAt: Date;
  };
  messages: {
    caseNumber: number;
    seq: number;
    sender: Message['from'];
    id: string;
    body: string;
    sentAt: Date;
  };
}

export type CaseRow = Selectable<CaseTables['cases']>;
export type MessageRow = CaseTables['messages'];
