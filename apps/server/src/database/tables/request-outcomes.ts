interface RequestOutcomesTable {
  requestId: string;
  /** False if the app asked for the outcome before the request had committed. */
  isApplied: boolean;
  createdAt: Date;
}

export interface RequestOutcomeTables {
  requestOutcomes: RequestOutcomesTable;
}
