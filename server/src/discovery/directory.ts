import { countryNames, type Niche, niches, searchWords } from '@textile/contract';

const COUNTRIES = [...countryNames.keys()];
export const nicheNumber = (niche: Niche): number => niches.indexOf(niche);
export const countryNumber = (country: string): number => COUNTRIES.indexOf(country);

/** One bit for each character, so that most names can be ruled out without reading them. */
export function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) bits |= 1 << (text.charCodeAt(at) % 30);
  return bits;
}

interface Profile {
  userId: string;
  name: string;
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
 *
 * A member is one slot in each of the columns, which a pass reads far faster than it would objects.
 * A slot is used once: an edit vacates it and takes a new one.
 */
export class Directory {
  /** Undefined in a vacated slot. */
  readonly ids: (string | undefined)[] = [];
  readonly nameKeys: string[] = [];
  /** The folded words of the name, each with a space on both sides. */
  readonly nameWords: string[] = [];
  readonly nameLetters: number[] = [];
  readonly niches: number[] = [];
  readonly countries: number[] = [];
  readonly joinedAt: number[] = [];

  private readonly slotOf = new Map<string, number>();
  private readonly holdersOf = new Map<string, Holders>();
  private sharedCounts = new Uint8Array(0);

  /** The share of the slots that edits and deletions have vacated. */
  get waste(): number {
    return 1 - this.slotOf.size / (this.ids.length || 1);
  }

  put({ userId, name, niche, country, joinedAt }: Profile, skillKeys: readonly string[]): void {
    this.remove(userId);
    const slot = this.ids.push(userId) - 1;
    const words = searchWords(name);
    const nameKey = words.join('');
    this.nameKeys.push(nameKey);
    this.nameWords.push(['', ...words, ''].join(' '));
    this.nameLetters.push(letterBits(nameKey));
    this.niches.push(nicheNumber(niche));
    this.countries.push(countryNumber(country));
    this.joinedAt.push(joinedAt);
    this.slotOf.set(userId, slot);
    for (const key of skillKeys) this.addHolder(key, slot);
  }

  remove(id: string): void {
    const slot = this.slotOf.get(id);
    if (slot !== undefined) this.ids[slot] = undefined;
    this.slotOf.delete(id);
  }

  /** For each slot, how many of these skills the member has. The next call overwrites the answer. */
  countShared(skillKeys: readonly string[]): Uint8Array {
    if (this.sharedCounts.length < this.ids.length) this.sharedCounts = new Uint8Array(this.ids.length * 2);
    const counts = this.sharedCounts.fill(0);
    for (const key of skillKeys) {
      const holders = this.holdersOf.get(key);
      if (!holders) continue;
      const { slots, count } = holders;
      for (let at = 0; at < count; at++) {
        const slot = slots[at] ?? 0;
        counts[slot] = (counts[slot] ?? 0) + 1;
      }
    }
    return counts;
  }

  private addHolder(key: string, slot: number): void {
    let holders = this.holdersOf.get(key);
    if (!holders) this.holdersOf.set(key, (holders = { slots: new Uint32Array(4), count: 0 }));
    if (holders.count === holders.slots.length) {
      const grown = new Uint32Array(Math.ceil(holders.count * 1.5));
      grown.set(holders.slots);
      holders.slots = grown;
    }
    holders.slots[holders.count++] = slot;
  }
}
