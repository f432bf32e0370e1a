import { type Niche, searchWords } from '@textile/contract';

/** What ranking needs to know of a member. */
export interface Entry {
  id: string;
  nameKey: string;
  /** The folded words of the name, each with a space on both sides. */
  nameWords: string;
  niche: Niche;
  country: string;
  joinedAt: number;
}

/** The slots of the members who have one skill. A typed array keeps them off the garbage-collected heap. */
interface Holders {
  slots: Uint32Array;
  count: number;
}

/**
 * Every member in memory, so that a ranking can look at all of them. It only proposes an order:
 * the database decides who may be shown.
 */
export class Directory {
  /** A slot is used once. An edit empties the member's slot and takes a new one. */
  private readonly entries: (Entry | undefined)[] = [];
  private readonly slotOf = new Map<string, number>();
  private readonly holdersOf = new Map<string, Holders>();
  private sharedCounts = new Uint8Array(0);

  /** The share of the slots that edits and deletions have emptied. */
  get waste(): number {
    return 1 - this.slotOf.size / (this.entries.length || 1);
  }

  put(id: string, name: string, facts: Pick<Entry, 'niche' | 'country' | 'joinedAt'>, skillKeys: Set<string>): void {
    this.remove(id);
    const words = searchWords(name);
    const { niche, country, joinedAt } = facts;
    const slot = this.entries.length;
    this.entries.push({
      id,
      nameKey: words.join(''),
      nameWords: ['', ...words, ''].join(' '),
      niche,
      country,
      joinedAt,
    });
    this.slotOf.set(id, slot);
    for (const key of skillKeys) this.addHolder(key, slot);
  }

  remove(id: string): void {
    const slot = this.slotOf.get(id);
    if (slot !== undefined) this.entries[slot] = undefined;
    this.slotOf.delete(id);
  }

  /** Visits every member, the last saved first, with the number of these skills that they have. */
  scan(skillKeys: readonly string[], visit: (entry: Entry, sharedCount: number) => void): void {
    const { entries } = this;
    if (this.sharedCounts.length < entries.length) this.sharedCounts = new Uint8Array(entries.length * 2);
    const counts = this.sharedCounts.fill(0);
    for (const key of skillKeys) {
      const holders = this.holdersOf.get(key);
      if (!holders) continue;
      const { slots, count } = holders;
      for (let at = 0; at < count; at++) counts[slots[at]!]!++;
    }
    for (let slot = entries.length - 1; slot >= 0; slot--) {
      const entry = entries[slot];
      if (entry) visit(entry, counts[slot]!);
    }
  }

  private addHolder(key: string, slot: number): void {
    let holders = this.holdersOf.get(key);
    if (!holders) this.holdersOf.set(key, (holders = { slots: new Uint32Array(4), count: 0 }));
    if (holders.count === holders.slots.length) {
      const grown = new Uint32Array(holders.count * 2);
      grown.set(holders.slots);
      holders.slots = grown;
    }
    holders.slots[holders.count++] = slot;
  }
}
