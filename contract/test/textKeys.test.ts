import anyAscii from 'any-ascii';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  completeSkill,
  matchesSearch,
  nameKey,
  parseSkills,
  profileBasicsSchema,
  skillKey,
  starterSkills,
} from '../src';

test.each([
  ['Colour Matching', 'color-matching'],
  ['Colour Matching', ' colour  matching '],
  ['OEKO-TEX®', 'oeko tex'],
  ['Tencel™', 'tencel'],
  ['İPLİK', 'iplik'],
  ['ıplık', 'IPLIK'],
  ['ＣＡＤ', 'cad'],
  ['R&D', 'r and d'],
  ['Men’s wear', "men's wear"],
  ['Men´s wear', "men's wear"],
  ['Ring traveller', 'ring traveler'],
  ['Selvedge denim', 'selvage denim'],
  ['Tyre cord', 'tire cord'],
  ['ŉ weef', "'n weef"],
  ['Appliqué', 'applique'],
  ['Mercerising', 'mercerizing'],
  ['Micro-fibres', 'microfibers'],
  ['3-D knitting', '3D Knitting'],
  ['ΎΦΑΣΜΑΣ', 'ύφασμας'],
])('%s and %s are one skill', (a, b) => {
  expect(skillKey(a)).toBe(skillKey(b));
});

test.each([
  ['AQL 2.5', 'AQL 25'],
  ['جودة ٢.٥', 'جودة ٢٥'],
  ['warp knitting', 'weft knitting'],
  ['dye', 'dyeing'],
  ['крой', 'крои'],
  ['सूत', 'सत'],
  ['ガラ', 'カラ'],
  ['ผ้า', 'ผา'],
])('%s and %s are two skills', (a, b) => {
  expect(skillKey(a)).not.toBe(skillKey(b));
});

test('every Latin letter has a plain ASCII key', () => {
  const letters = Array.from({ length: 0x250 - 0xc0 }, (_, at) => String.fromCodePoint(0xc0 + at));
  const typeable = letters.filter((letter) => /\p{L}/u.test(letter) && /^[a-z]+$/i.test(anyAscii(letter)));
  expect(typeable.filter((letter) => !/^[a-z]+$/.test(nameKey(letter)))).toEqual([]);
});

test.each([
  ['stale', 'Ståle'],
  ['isik', 'Işık'],
  ['иван', 'ИВАН'],
  ['小明', '王小明'],
  ['van nguyen duc', 'Nguyễn Văn Đức'],
  ['obrien', 'O’Brien'],
  ['jean luc', 'Jean-Luc'],
  ['LUKASZ strasse', 'Łukasz Straße'],
])('searching %s finds %s', (query, name) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('keys do not depend on how accents were composed', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aÅéÑşİйЁ한ガǿ -.2') }),
      (text) => skillKey(text.normalize('NFD')) === skillKey(text),
    ),
    { seed: 1 },
  );
});

test('typed skills are split, and the first label of each is kept', () => {
  expect(parseSkills(['Colour matching，CAD; color-matching\nＣＡＤ；染色,, - '])).toEqual([
    'Colour matching',
    'CAD',
    '染色',
  ]);
});

test('completion offers the niche at first, and any niche once something is typed', () => {
  expect(completeSkill('', 'design', ['ｃａｄ'])).toEqual(starterSkills.design.filter((term) => term !== 'CAD'));
  expect(completeSkill('ring', 'dyeing_finishing', []).slice(0, 2)).toEqual(['Ring spinning', 'Wool scouring']);
  for (const typed of ['color m', 'COLOUR-MAT', 'match colou'])
    expect(completeSkill(typed, 'weaving', [])).toEqual(['Colour matching']);
  expect(completeSkill('ikat', 'weaving', [])).toEqual([]);
});

test('limits count code points, after duplicates have merged', () => {
  const basics = { name: '𠮷'.repeat(80), headline: '', country: ' pt', niche: 'design' };
  const thirty = Array.from({ length: 30 }, (_, at) => `skill ${at}`);
  expect(profileBasicsSchema.parse({ ...basics, skills: [...thirty, 'SKILL 1'] })).toMatchObject({
    country: 'PT',
    skills: thirty,
  });

  const problemWith = (change) =>
    profileBasicsSchema.safeParse({ ...basics, skills: [], ...change }).error?.issues[0].message;
  expect(problemWith({ name: '𠮷'.repeat(81) })).toBe('Use at most 80 characters');
  expect(problemWith({ name: '\u200b\u200b' })).toBe('This is required');
  expect(problemWith({ name: 'a\0b' })).toBe('This holds a character that cannot be stored');
  expect(problemWith({ skills: [...thirty, 'one more'] })).toBe('Up to 30 skills');
  expect(problemWith({ skills: ['x'.repeat(51)] })).toBe('A skill has at most 50 characters');
});
