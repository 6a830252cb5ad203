import type { Generated } from 'kysely';

export interface FeedbackTables {
  feedback: {
    id: string;
    /** The order of arrival, for paging. */
    position: Generated<string>;
    instructionId: string;
    helped: boolean;
    at: Date;
    receivedAt: Date;
  };
}
