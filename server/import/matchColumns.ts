import { findLabelColumns, type LabelColumns } from './divisionLabels';
import { lettersOf, titleKey, type Spellings, type Titles } from './header';

const DATE = [
  ...['date', '날짜', 'match date', 'day', 'datetime', 'played at'],
  ...['경기일', '경기 일자', '경기 날짜', '경기 일시', '일자', '일시'],
];
const TIME = [
  'time',
  '시간',
  'start time',
  'start',
  '시각',
  '시작 시간',
  '시작 시각',
  '경기 시각',
  '경기 시간',
];
export const HOST = [
  ...['host', '홈팀', 'host team', 'home', 'home team', '홈', '홈팀명', '주최팀', '호스트'],
  ...['team 1', 'team A', '팀1', '1팀', '팀A', 'A팀', '팀명1', '우리 팀', '주최'],
];
export const GUEST = [
  ...['guest', '원정팀', 'guest team', 'away', 'away team', 'visitor', '원정', '원정팀명', '어웨이'],
  ...[
    '어웨이팀',
    '방문팀',
    'team 2',
    'team B',
    '팀2',
    '2팀',
    '팀B',
    'B팀',
    '팀명2',
    '상대팀',
    '게스트',
    '상대',
  ],
];
const WINNER = ['winner', '승리팀', 'winning team', '승자', '승팀', '승리', '이긴 팀'];
const LOSER = ['loser', '패배팀', 'losing team', '패자', '패팀', '패배', '패전팀', '진 팀'];
const SCORE = [
  ...[
    'sets',
    '세트',
    'set scores',
    'set score',
    'scores',
    'score',
    'result',
    'points',
    'final score',
    'tally',
  ],
  ...['세트별 점수', '세트 점수', '세트 스코어', '세트별 스코어', '점수', '스코어', '경기 결과', '결과'],
  ...['세트 결과', '세트 득실', '최종 스코어', '최종 결과', '승패', 'outcome', 'W/L'],
];
const NOTE = ['note', '비고', 'notes', 'remark', 'remarks', 'status', '상태', '메모', '특이 사항'];

/** `1세트`, `Set 1` or `S1`, with whatever stands before and after it. */
const SET_TITLE = /^(.*?)(?:제?([1-5])(?:st|nd|rd|th)?(?:세트|set|셋)|(?:세트|set|s)([1-5]))(.*)$/;
const UNIT = /세트스코어|세트수|세트|점수|득점|스코어|setswon|sets?|score|points|pts/;

/** `a` is the away side beside `h`, and the first side beside `b`. */
const SIDES = new Map([
  ...[...HOST, 'h'].map((title) => [titleKey(title), -1] as const),
  ...['', 'a'].map((title) => [title, 0] as const),
  ...[...GUEST, 'b'].map((title) => [titleKey(title), 1] as const),
]);

/** One or more columns that together state a result. */
export interface ScoreSource {
  title: string;
  /** A column that holds pairs of numbers, or the two columns of one pair with the host's first. */
  parts: number[][];
}

export interface MatchColumns {
  date: number;
  time?: number;
  host: number;
  guest: number;
  label: LabelColumns;
  scores: ScoreSource[];
  winner?: number;
  loser?: number;
  notes: number[];
  titles: string[];
  /** Where the columns that have a title end. */
  width: number;
}

interface SideColumn {
  position: number;
  side: number;
}

/** Which set a title is about, and which side of it. */
function readSetTitle(title: string): { set: number; side: number } | undefined {
  for (const key of [lettersOf(title), titleKey(title)]) {
    const [, before = '', number = '', numberAfter = '', after = ''] = SET_TITLE.exec(key) ?? [];
    const side = SIDES.get((before + after).replace(UNIT, ''));
    if (number + numberAfter !== '' && side !== undefined) return { set: Number(number + numberAfter), side };
  }
  return undefined;
}

function findScoreSources(titles: Titles, isGuestFirst: boolean): ScoreSource[] {
  const { cells, keys } = titles;
  /** Where their titles do not say, two columns stand in the order of the teams' columns. */
  const hostFirst = (columns: SideColumn[]): number[] =>
    columns
      .sort((a, b) => a.side - b.side || (isGuestFirst ? b.position - a.position : a.position - b.position))
      .map(({ position }) => position);
  /** A title that is merged over two columns leaves the second without one. */
  const withMerged = (columns: SideColumn[]): SideColumn[] =>
    columns.flatMap((column) =>
      columns.length === 1 && keys[column.position + 1] === ''
        ? [column, { position: column.position + 1, side: column.side }]
        : column,
    );

  const bySet: SideColumn[][] = [];
  const bySide = new Map<string, SideColumn[]>();
  const plain = titles.all(SCORE);
  for (const [position, cell] of cells.entries()) {
    const set = readSetTitle(cell);
    const unit = UNIT.exec(lettersOf(cell))?.[0];
    const side = unit === undefined ? undefined : SIDES.get(lettersOf(cell).replace(unit, ''));
    if (set) (bySet[set.set] ??= []).push({ position, side: set.side });
    else if (unit && side) bySide.set(unit, [...(bySide.get(unit) ?? []), { position, side }]);
    else if (plain.includes(position)) {
      const key = `=${keys[position]}`;
      bySide.set(key, [...(bySide.get(key) ?? []), { position, side: 0 }]);
    }
  }

  const source = (groups: SideColumn[][]): ScoreSource => {
    const parts = groups.map((columns) => hostFirst(withMerged(columns)));
    const named = groups.flat().map(({ position }) => cells[position]?.trim());
    return { title: [...new Set([named[0], named.at(-1)])].join(' … '), parts };
  };
  const sets = bySet.filter(Boolean);
  return [...(sets.length > 0 ? [sets] : []), ...[...bySide.values()].map((columns) => [columns])].map(
    source,
  );
}

export function findMatchColumns(titles: Titles): MatchColumns {
  const date = titles.required(DATE);
  const [winner, loser] = [titles.optional(WINNER), titles.optional(LOSER)];
  const has = (spellings: Spellings): boolean => titles.all(spellings).length > 0;
  // A newspaper's list has no host: it names the winner first.
  const isByOutcome = has(WINNER) && has(LOSER) && !has(HOST) && !has(GUEST);
  const host = titles.required(isByOutcome ? WINNER : HOST);
  const guest = titles.required(isByOutcome ? LOSER : GUEST);
  const scores = findScoreSources(titles, guest < host);
  if (scores.length === 0) titles.missing.push(SCORE);

  return {
    date,
    time: titles.all(TIME)[0],
    host,
    guest,
    label: findLabelColumns(titles),
    scores,
    winner,
    loser,
    notes: titles.all(NOTE),
    titles: titles.cells.map((cell) => cell.trim()),
    width: titles.keys.findLastIndex(Boolean) + 1,
  };
}

/** The source whose column is the last, and which takes in the cells that run on past the header. */
export const openEndedSource = ({ scores, width }: MatchColumns): ScoreSource | undefined =>
  scores.find(({ parts }) => parts.flat().includes(width - 1));
