import { REGIONS } from './regions';

/** Places as club names use them: `서울`, `마포구` and `마포`. Longest first, so that `마포구` goes whole. */
const PLACES = [
  ...new Set(REGIONS.flatMap(({ shortName }) => [shortName, shortName.replace(/[시군구]$/, '')])),
]
  .filter((place) => place.length > 1)
  .sort((a, b) => b.length - a.length);
const LEADING_PLACES = new RegExp(`^(${PLACES.join('|')})+`);

/** Words that any club might have in its name. */
const COMMON =
  /배구[단회부]?|동호[회인]|클럽|발리볼|사랑|팀$|^[시군구]?청$|(남자|여자|남성|여성|혼성|어머니)부?|^(vc|volleyball|club|team|the)$/gi;

const firstLetters = (text: string, count: number): string[] => [...text].slice(0, count);

/**
 * Two letters for a team with no logo. A club's name usually starts with its town, which its neighbours
 * share, so they come from the part that is its own: `화이` for `마포 화이팅`, and `SE` for `Seoul Eagles`.
 */
export function initialsOf(name: string): string {
  const ownWords = name
    .split(/[\s()[\]·,._-]+/)
    .map((word) => word.replace(LEADING_PLACES, '').replace(COMMON, ''))
    .filter((word) => /^\p{L}./u.test(word));
  const last = ownWords.at(-1) ?? name.replace(/\s/g, '');
  const isLatinPhrase = ownWords.length > 1 && ownWords.every((word) => /^[a-z]/i.test(word));
  const letters = isLatinPhrase
    ? [ownWords[0] ?? '', last].flatMap((word) => firstLetters(word, 1))
    : firstLetters(last, 2);
  return letters.join('').toUpperCase();
}
