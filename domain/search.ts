import { cleanText } from './text';

/*
 * A Hangul syllable is FIRST_SYLLABLE + (initial × 21 + vowel) × 28 + final, where final 0 is none.
 * So all the syllables with one initial, or with one initial and vowel, lie in a single range.
 */
const FIRST_SYLLABLE = 0xac00;
const FINALS_PER_VOWEL = 28;
const VOWELS = 21;
const SYLLABLES_PER_INITIAL = VOWELS * FINALS_PER_VOWEL;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

/** Keyboards join two consonants typed in a row wherever they could end a syllable. */
const JOINED: Record<string, string> = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

/** ㅗ, ㅜ and ㅡ, by their numbers. The compound vowels that start with one follow it: ㅘ ㅙ ㅚ, ㅝ ㅞ ㅟ and ㅢ. */
const COMPOUNDS_OF_VOWEL: Record<number, number> = { 8: 3, 13: 3, 18: 1 };

/** The dots that a phone's 천지인 keypad shows while a vowel is half made. */
const LOOSE_DOTS = /[\u318d\u119e\u11a2]+$/;

/** Full-width letters, digits and signs lie this far above their plain forms. */
const FULL_WIDTH_SHIFT = 0xfee0;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

const ANY_SPACE = '\\s*';

const syllable = (index: number): string => String.fromCharCode(FIRST_SYLLABLE + index);
const syllables = (first: number, count: number): string =>
  `${syllable(first)}-${syllable(first + count - 1)}`;

function patternFor(character: string): string {
  const initial = INITIALS.indexOf(character);
  if (initial >= 0)
    return `[${character}${syllables(initial * SYLLABLES_PER_INITIAL, SYLLABLES_PER_INITIAL)}]`;
  if (!/[!-~]/.test(character)) return character;
  const fullWidth = String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_SHIFT);
  return `[${character.replace(/[\\^\]-]/, '\\$&')}${fullWidth}]`;
}

/** The last syllable may be half typed: `배` is on its way to `백`, `백` to `배구`, `호` to `화` and `달` to `닭`. */
function patternForLast(character: string): string {
  const index = character.charCodeAt(0) - FIRST_SYLLABLE;
  if (index < 0 || index >= INITIALS.length * SYLLABLES_PER_INITIAL) return patternFor(character);
  const final = index % FINALS_PER_VOWEL;
  if (final === 0) {
    const compounds = COMPOUNDS_OF_VOWEL[(index / FINALS_PER_VOWEL) % VOWELS] ?? 0;
    return `[${syllables(index, (1 + compounds) * FINALS_PER_VOWEL)}]`;
  }

  const typed = FINALS.charAt(final);
  const consonants = JOINED[typed] ?? ` ${typed}`;
  const endingIn = (consonant: string): string => syllable(index - final + FINALS.indexOf(consonant));
  const longer = Object.keys(JOINED).filter((joined) => JOINED[joined]?.startsWith(typed));
  return `(?:[${character}${longer.map(endingIn).join('')}]|${endingIn(consonants.charAt(0))}${ANY_SPACE}${patternFor(consonants.charAt(1))})`;
}

/** The teams whose name holds the query, in letters or initial consonants, ignoring case, width and spaces. */
export function findTeams<Team extends { name: string }>(
  teams: readonly Team[],
  query: string,
): readonly Team[] {
  const plain = cleanText(query)
    .replace(/\s/g, '')
    .replace(LOOSE_DOTS, '')
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'));
  const characters = [...plain].flatMap((typed) => [...(JOINED[typed] ?? typed)]);
  const last = characters.pop();
  if (last === undefined) return teams;
  const pattern = new RegExp([...characters.map(patternFor), patternForLast(last)].join(ANY_SPACE), 'i');
  return teams.filter((team) => pattern.test(team.name));
}
