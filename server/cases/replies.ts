import { string } from 'yup';
import type { Message } from '../../contract/cases';
import type { CaseRow, MessageRow } from './tables';

const PREFIX = 'C-';

export const caseNumberField = () =>
  string().matches(/^C-\d{1,9}$/, 'Use a case number such as C-100001.');

export const formatCaseNumber = (number: number) => `${PREFIX}${number}`;
export const parseCaseNumber = (text: string) =>
  Number(text.slice(PREFIX.length));

/** Each route's reply schema picks what its caller may see. */
export const describeCase = (row: CaseRow) => ({
  ...row,
  caseNumber: formatCaseNumber(row.number),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const describeMessage = (caseId: string, row: MessageRow): Message => ({
  id: row.id,
  caseId,
  seq: row.seq,
  from: row.sender,
  body: row.body,
  sentAt: row.sentAt.toISOString(),
});
