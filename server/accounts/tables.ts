export interface AccountTables {
  accounts: { id: string; email: string; createdAt: Date };
  /** A link counts only while the account's e-mail is the contract's. */
  links: { contractId: string; accountId: string };
}
