import type { ColumnType, Selectable } from 'kysely';

export interface PasskeyTables {
  passkeys: {
    id: string;
    credentialId: string;
    accountId: string;
    name: string;
    /** COSE, as base64url. */
    publicKey: string;
    counter: ColumnType<string, number, number>;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  passkeyChallenges: { challengeHash: string; expiresAt: Date };
}

export type PasskeyRow = Selectable<PasskeyTables['passkeys']>;
