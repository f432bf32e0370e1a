import { plainLatin } from './plainLatin';

// Changing what these functions return changes stored keys, and so needs a migration.

const INVISIBLE = /[®™©℠\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const APOSTROPHES = /[‘’‛ʼʻʽʾʿʹꞌꞋ´`′＇｀]/g;
// A mark after an ASCII letter is an accent. Marks in other scripts tell words apart, and stay.
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff]+/g;
const SEPARATORS = /[\s.。·・\-\u058a\u05be\u2010-\u2015\u2212]+/g;
const DIGIT = /\p{Nd}/u;

/** British spellings, and the American ones that they are matched as. They apply inside words too. */
const SPELLINGS: Record<string, string> = {
  colour: 'color',
  fibre: 'fiber',
  grey: 'gray',
  woollen: 'woolen',
  mould: 'mold',
  metre: 'meter',
  centred: 'centered',
  centre: 'center',
  litre: 'liter',
  lustre: 'luster',
  labour: 'labor',
  odour: 'odor',
  vapour: 'vapor',
  armour: 'armor',
  sulph: 'sulf',
  modelling: 'modeling',
  labelling: 'labeling',
  levelling: 'leveling',
  traveller: 'traveler',
  selvedge: 'selvage',
  tyre: 'tire',
  programme: 'program',
  defence: 'defense',
  fulfilment: 'fulfillment',
  jewellery: 'jewelry',
  catalogue: 'catalog',
  pyjama: 'pajama',
  aluminium: 'aluminum',
  draught: 'draft',
  licence: 'license',
  merceris: 'merceriz',
  sanforis: 'sanforiz',
  texturis: 'texturiz',
  carbonis: 'carboniz',
  decatis: 'decatiz',
  digitis: 'digitiz',
  optimis: 'optimiz',
  customis: 'customiz',
  organis: 'organiz',
  standardis: 'standardiz',
  visualis: 'visualiz',
  polymeris: 'polymeriz',
  stabilis: 'stabiliz',
  analys: 'analyz',
  oxidis: 'oxidiz',
  cationis: 'cationiz',
  plasticis: 'plasticiz',
  sterilis: 'steriliz',
  utilis: 'utiliz',
  characteris: 'characteriz',
  functionalis: 'functionaliz',
  neutralis: 'neutraliz',
};
const BRITISH = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');

// Apostrophes go twice: decomposing breaks ´ apart, and brings one out of ŉ.
function foldLetters(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(APOSTROPHES, "'")
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => plainLatin[letter] ?? (letter === 'ς' ? 'σ' : letter))
    .replace(LATIN_ACCENTS, '$1')
    .normalize('NFC')
    .replace(/&/g, ' and ');
}

/** Puts `joiner` in place of spaces, hyphens and dots, except between digits: AQL 2.5 is not AQL 25. */
function replaceSeparators(text: string, joiner: string): string {
  return text.replace(SEPARATORS, (run, at: number) => {
    const betweenDigits = DIGIT.test(text.charAt(at - 1)) && DIGIT.test(text.charAt(at + run.length));
    if (!betweenDigits) return joiner;
    return run.includes('.') ? '.' : '-';
  });
}

/** Two skills are the same skill when their keys are equal. */
export function skillKey(label: string): string {
  return replaceSeparators(foldLetters(label), '').replace(BRITISH, (word) => SPELLINGS[word] ?? word);
}

/** The form in which a name, or any other searchable text, is stored, sorted and searched. */
export function nameKey(name: string): string {
  return searchWords(name).join('');
}

/** A text matches a search when its `nameKey` contains every one of these words. */
export function searchWords(query: string): string[] {
  return foldLetters(query)
    .replace(/'/g, '')
    .replace(SEPARATORS, ' ')
    .split(/[ ,，、]/)
    .filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const key = nameKey(text);
  return searchWords(query).every((word) => key.includes(word));
}
