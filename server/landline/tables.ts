export interface ActivationRow {
  contractId: string;
  /** As it was sent. */
  routerSerial: string;
  /** Active once the settings have been relayed. */
  status: 'pending' | 'active';
  changedAt: Date;
}

/** A row means that the contract's code has been accepted. */
export interface LandlineTables {
  activations: ActivationRow;
}
