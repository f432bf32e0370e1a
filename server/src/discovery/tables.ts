export interface DiscoveryTables {
  dismissed_suggestions: { userId: string; memberId: string };
  /** The hashes that a member uploaded from their address book. */
  contact_hashes: { userId: string; hash: string };
  /** How many hashes a member sent, and when, over the last day. */
  contact_tries: { userId: string; triedAt: number; count: number };
}
