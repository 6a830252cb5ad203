export interface ContractRow {
  /** The customer number after `normalizeCustomerNumber`. */
  id: string;
  /** As the provider writes it. */
  customerNumber: string;
  /** After `normalizeEmail`. */
  email: string;
  postcode: string;
  /** From `hashActivationCode`. */
  activationCodeHash: string | null;
  /** YYYY-MM-DD: the first day of phone service. */
  startsOn: string | null;
  /** YYYY-MM-DD: the last day on which the code is accepted. */
  expiresOn: string | null;
}

/** What the contract does not give is empty. */
export interface ContractNumberRow {
  contractId: string;
  /** From 0. The first is the contract's main number. */
  position: number;
  phoneNumber: string;
  sipRegistrar: string;
  sipUser: string;
  /** From `encryptSipPassword`. */
  sipPasswordEncrypted: string;
  sipProxy: string;
  /** Digits without a prefix, such as 49 and 30. */
  countryCode: string;
  areaCode: string;
}

/** Links and activations refer to a contract, so update it in place. */
export interface ContractTables {
  contracts: ContractRow;
  contractNumbers: ContractNumberRow;
}
