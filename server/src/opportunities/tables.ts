export type OpportunityTables = Record<never, never>;
