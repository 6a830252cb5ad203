export interface SignInTables {
  signInCodes: {
    emailHash: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: Date;
  };
  sessions: {
    tokenHash: string;
    accountId: string;
    createdAt: Date;
    expiresAt: Date;
  };
}
