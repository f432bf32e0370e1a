import type { Context } from '../context';
import type { Store, Transaction } from '../db/store';

export interface ReportedItem {
  id: string;
  ownerId: string;
  title: string | null;
  text: string;
  imageUrls: string[];
  hidden: boolean;
}

/** What moderation needs from the feature that owns a kind of item. */
export interface Reportable {
  /** The item's owner, or undefined when the viewer may not see the item. */
  visibleOwner(store: Store, viewerId: string, id: string): Promise<string | undefined>;
  /** The items as a moderator sees them. Deleted ones are left out. */
  describe(ctx: Context, store: Store, ids: readonly string[]): Promise<ReportedItem[]>;
  /** Setting the state that the item already has changes nothing. */
  setHidden(ctx: Context, tx: Transaction, id: string, hidden: boolean): Promise<void>;
}
