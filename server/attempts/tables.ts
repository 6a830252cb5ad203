export interface AttemptTables {
  attempts: { key: string; count: number; resetsAt: Date };
}
