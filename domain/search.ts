import { cleanText } from './text';

/*
 * A Hangul syllable is FIRST_SYLLABLE + (initial × 21 + vowel) × 28 + final, where final 0 is none.
 * So all the syllables with one initial, or with one initial and vowel, lie in a single range.
 */
const FIRST_SYLLABLE = 0xac00;
const FINALS_PER_VOWEL = 28;
const SYLLABLES_PER_INITIAL = 21 * FINALS_PER_VOWEL;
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

const ANY_SPACE = '\\s*';

const syllable = (index: number): string => String.fromCharCode(FIRST_SYLLABLE + index);
const syllables = (first: number, count: number): string =>
  `${syllable(first)}-${syllable(first + count - 1)}`;

function patternFor(character: string): string {
  const initial = INITIALS.indexOf(character);
  if (initial >= 0)
    return `[${character}${syllables(initial * SYLLABLES_PER_INITIAL, SYLLABLES_PER_INITIAL)}]`;
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** The last syllable may be half typed: `배` is on its way to `백`, and `백` to `배구`. */
function patternForLast(character: string): string {
  const index = character.charCodeAt(0) - FIRST_SYLLABLE;
  if (index < 0 || index >= INITIALS.length * SYLLABLES_PER_INITIAL) return patternFor(character);
  const final = index % FINALS_PER_VOWEL;
  if (final === 0) return `[${syllables(index, FINALS_PER_VOWEL)}]`;

  const typed = FINALS.charAt(final);
  const consonants = JOINED[typed] ?? ` ${typed}`;
  const shorter = syllable(index - final + FINALS.indexOf(consonants.charAt(0)));
  return `(?:${character}|${shorter}${ANY_SPACE}${patternFor(consonants.charAt(1))})`;
}

/** The teams whose name holds the query, in letters or initial consonants, ignoring case and spaces. */
export function findTeams<Team extends { name: string }>(
  teams: readonly Team[],
  query: string,
): readonly Team[] {
  const characters = [...cleanText(query).replace(/\s/g, '')].flatMap((typed) => [
    ...(JOINED[typed] ?? typed),
  ]);
  const last = characters.pop();
  if (last === undefined) return teams;
  const pattern = new RegExp([...characters.map(patternFor), patternForLast(last)].join(ANY_SPACE), 'i');
  return teams.filter((team) => pattern.test(team.name));
}
