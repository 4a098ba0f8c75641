import { hasPoints, isSameScore, type MatchScore } from '@/domain/matchScore';
import { countSets } from '@/domain/sets';

import { Fault, quote, Skip } from './faults';
import { lettersOf } from './header';
import { GUEST, HOST, openEndedSource, type MatchColumns, type ScoreSource } from './matchColumns';
import { possibleScore, scoreOfWritten, splitScore, unreadableSets } from './setScores';
import type { SheetRow } from './sheet';

type Row = SheetRow<MatchColumns>;
type Side = 'host' | 'guest';

const FORFEIT = /기권|몰수|부전|불참|실격|forfeit|walk ?over|\bw[/.]?o\b|\bret(ired)?\b|\bff\b|\bdefault/i;
const CALLED_OFF = /취소|연기|중단|무효|노 ?게임|cancel|postpon|abandon|\bvoid\b/i;
const NOT_YET = /^(vs?|대|예정|미정|경기전|경기예정|미실시|미진행|tbd|tba|scheduled|upcoming|\?+|0+)?$/;
const WON = /(승리?|w|win|wins|won)$/;
const LOST = /(패배?|l|loss|lose|lost)$/;

/** Two sets to 15. */
const MIN_WINNING_POINTS = 30;

const HOST_WORDS = new Set([...HOST, 'h'].map(lettersOf));
const GUEST_WORDS = new Set([...GUEST, 'b'].map(lettersOf));

const NO_RESULT = new Skip({ en: 'Skipped: no result.', ko: '건너뜀: 경기 결과가 없습니다.' });
const NOT_FINISHED = new Skip({
  en: 'Skipped: forfeited or called off, so not played to its end.',
  ko: '건너뜀: 기권, 몰수 또는 취소로 끝까지 치르지 않은 경기입니다.',
});

/** What one column, or the columns of the sets together, say of the match. */
interface Claim {
  title: string;
  text: string;
  score?: MatchScore;
  winner?: Side;
}

const opposite = (side: Side): Side => (side === 'host' ? 'guest' : 'host');

const winnerOf = ({ tally }: MatchScore): Side => (tally.host > tally.guest ? 'host' : 'guest');

/** The side that a cell names: by its team, a part of that name which the other lacks, or `홈` and its like. */
function sideNamed(name: string, { cell, columns }: Row): Side | undefined {
  const [host, guest] = [lettersOf(cell(columns.host)), lettersOf(cell(columns.guest))];
  if (name === host || name === guest) return name === host ? 'host' : 'guest';
  if (HOST_WORDS.has(name) || GUEST_WORDS.has(name)) return HOST_WORDS.has(name) ? 'host' : 'guest';
  // `A` is the away side where there is one, and else the first.
  if (name === 'a')
    return /a/.test(lettersOf(columns.titles[columns.host] ?? '').replace('team', '')) ? 'host' : 'guest';
  const fits = (team: string): boolean => name.length > 1 && (team.includes(name) || name.includes(team));
  return fits(host) === fits(guest) ? undefined : fits(host) ? 'host' : 'guest';
}

/** The winner in words such as `승`, `L`, `원정 승` or `가람클럽`. A bare win or loss is the host's. */
function winnerIn(words: string, row: Row): Side | undefined {
  const text = lettersOf(words);
  const isTeam = [row.columns.host, row.columns.guest].some((column) => lettersOf(row.cell(column)) === text);
  const outcome = isTeam ? undefined : [WON, LOST].find((ending) => ending.test(text));
  const name = outcome ? text.replace(outcome, '') : text;
  const side = outcome && name === '' ? 'host' : sideNamed(name, row);
  return side && outcome === LOST ? opposite(side) : side;
}

function textOf(source: ScoreSource, { cell, cells, columns }: Row): string {
  const texts = source.parts.map((part) => {
    const halves = part.map(cell).filter(Boolean);
    return halves.join(halves.every((half) => /^\d+$/.test(half)) ? '-' : ' ');
  });
  if (cells.length > columns.width && source === openEndedSource(columns)) {
    const lastUsed = Math.max(...source.parts.flat());
    texts.push(...cells.slice(Math.max(columns.width, lastUsed + 1)));
  }
  return texts.join(' ').trim();
}

/** A claim with neither a score nor a winner has words that mean nothing here, such as `결승`. */
function readSource(source: ScoreSource, row: Row): Claim | Fault | Skip {
  const claim: Claim = { title: source.title, text: textOf(source, row) };
  const { pairs, words } = splitScore(claim.text);
  if (pairs.length === 0 && NOT_YET.test(words)) return NO_RESULT;
  if (words !== '') {
    claim.winner = winnerIn(words, row);
    if (FORFEIT.test(claim.text) || (!claim.winner && CALLED_OFF.test(claim.text))) return NOT_FINISHED;
    const isGarbled = pairs.length > 0 || /\d\D+\d/.test(claim.text);
    if (!claim.winner && isGarbled) return unreadableSets(claim.text);
  }
  if (pairs.length === 0) return claim;
  const score = scoreOfWritten(claim.text, pairs);
  return score instanceof Fault ? score : { ...claim, score };
}

function readOutcomeColumn(
  position: number | undefined,
  hasWon: boolean,
  row: Row,
): Claim | Fault | undefined {
  const text = row.cell(position);
  if (position === undefined || NOT_YET.test(lettersOf(text))) return undefined;
  const title = row.columns.titles[position] ?? '';
  const side = hasWon ? winnerIn(text, row) : sideNamed(lettersOf(text), row);
  if (side) return { title, text, winner: hasWon ? side : opposite(side) };
  return new Fault({
    en: `${quote(text)}, in the column ${quote(title)}, is neither of the two teams.`,
    ko: `${quote(title)} 열의 값이 두 팀 중 어느 쪽도 아닙니다: ${quote(text)}.`,
  });
}

function disagreement(one: Claim, other: Claim): Fault {
  const [first, second] = [one, other].map(
    ({ title, text }) => `${quote(title)} (${quote(text).slice(1, -1)})`,
  );
  return new Fault(
    one === other
      ? {
          en: `The winner and the score in the column ${first} disagree. Write the host's points first.`,
          ko: `${first} 열의 승패와 점수가 서로 맞지 않습니다. 점수는 홈팀을 앞에 적으세요.`,
        }
      : {
          en: `The columns ${first} and ${second} disagree. Correct one; the host's points come first.`,
          ko: `${first} 열과 ${second} 열이 서로 맞지 않습니다. 한쪽을 고치세요. 점수는 홈팀을 앞에 적습니다.`,
        },
  );
}

/** A lone pair too large to be a tally may be each side's points added up, which a bare tally cannot check. */
function isTotalPoints(known: MatchScore, { sets: [sum, another] }: MatchScore): boolean {
  if (!sum || another) return false;
  const { pointsFor, pointsAgainst } = countSets(known.sets);
  if (hasPoints(known)) return sum.host === pointsFor && sum.guest === pointsAgainst;
  return Math.max(sum.host, sum.guest) >= MIN_WINNING_POINTS;
}

/** A forfeit is often booked as a sweep, or as sets to nil, with the truth in a note. */
function isForfeitByNote(score: MatchScore | Fault, { cell, columns }: Row): boolean {
  const looksPlayed =
    !(score instanceof Fault) && hasPoints(score) && score.sets.every((set) => set.host > 0 && set.guest > 0);
  return !looksPlayed && columns.notes.some((position) => FORFEIT.test(cell(position)));
}

/** Points tell most, then a tally, then a lone pair of points. */
const detailOf = ({ score }: Claim): number =>
  !score ? 0 : score.sets.length === 1 ? 1 : 2 + score.sets.length;

function agreedScore(claims: Claim[]): MatchScore | Fault {
  const fullest = claims.reduce((best, claim) => (detailOf(claim) > detailOf(best) ? claim : best));
  const score = fullest.score ? possibleScore(fullest.text, fullest.score) : unreadableSets(fullest.text);
  const contradicts = (known: MatchScore, claim: Claim): boolean =>
    (claim.winner !== undefined && claim.winner !== winnerOf(known)) ||
    (claim.score !== undefined && !isSameScore(known, claim.score) && !isTotalPoints(known, claim.score));
  if (score instanceof Fault) return score;
  const other = claims.find((claim) => contradicts(score, claim));
  return other ? disagreement(other, fullest) : score;
}

/** A row's result, from every column that says something about it. They must all agree. */
export function readResult(row: Row): MatchScore | Fault | Skip {
  const { scores, winner, loser } = row.columns;
  const readings = scores.map((source) => readSource(source, row)).filter((reading) => reading !== NO_RESULT);
  if (readings.includes(NOT_FINISHED) || FORFEIT.test(row.cell(winner))) return NOT_FINISHED;

  const all = [...readings, readOutcomeColumn(winner, true, row), readOutcomeColumn(loser, false, row)];
  const claims = all.filter((reading): reading is Claim => reading !== undefined && 'text' in reading);
  if (readings.length === 0) return NO_RESULT;
  const score = all.find((reading) => reading instanceof Fault) ?? agreedScore(claims);
  return isForfeitByNote(score, row) ? NOT_FINISHED : score;
}
