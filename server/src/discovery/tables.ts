export type DiscoveryTables = Record<never, never>;
