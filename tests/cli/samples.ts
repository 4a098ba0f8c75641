export const csv = (...lines) => `${lines.join('\n')}\n`;

export const teamsOf = (...rows) => csv('name,province,district', ...rows);
export const matchesOf = (...rows) => csv('date,host,guest,sets', ...rows);

/** `똠` is one of the syllables that CP949 has and plain EUC-KR lacks. */
export const TEAMS = teamsOf('한강,서울특별시,마포구', '똠방 VC,경기도,수원시', '갈매기,부산광역시,중구');

export const FIRST_MATCH = '2025-03-01,한강,똠방 VC,25-20 25-18';
export const SECOND_MATCH = '2025-03-08,똠방 VC,한강,20-25 18-25';
export const MATCHES = matchesOf(FIRST_MATCH, SECOND_MATCH);

/** Two new teams move 20 points on a sweep, and 18 when the same team sweeps again. */
export const TABLE = [
  ['1', '한강', '1038', '2-0', '+4', '0', '서울 마포구'],
  ['2', '똠방 VC', '962', '0-2', '-4', '0', '경기 수원시'],
  ['-', '갈매기', '1000', '0-0', '0', '부산 중구'],
];

/** Each ranked team's score and record, as `1020 1-0`. */
export const recordsOf = async (terminal, ...args) =>
  Object.fromEntries(
    (await terminal.table(...args))
      .filter(([rank]) => rank !== '-')
      .map(([, name, score, record]) => [name, `${score} ${record}`]),
  );

/** The rows that `matches` prints, each as its cells. */
export const matchesListed = async (terminal, team) =>
  (await terminal.run('matches', team)).out
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => line.split(/ {2,}/));
