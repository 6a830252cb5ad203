/** A reason not to start that the operator can mend; printed without a stack. */
export class StartError extends Error {}
