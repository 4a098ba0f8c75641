export interface TableColumn<Row> {
  title: string;
  align: 'left' | 'right';
  cell(row: Row): string;
}

/** What a terminal draws two cells wide: Hangul, the other East Asian scripts, full-width forms and emoji. */
const WIDE =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe4f\uff01-\uff60\uffe0-\uffe6\u{20000}-\u{3fffd}\p{Emoji_Presentation}]/gu;
const NO_WIDTH = /[\p{Mn}\p{Me}\p{Cf}]/gu;

const widthOf = (text: string): number =>
  /^[ -~]*$/.test(text) ? text.length : [...text.replace(NO_WIDTH, '').replace(WIDE, '..')].length;

/** Aligned text, with two spaces between columns. */
export function formatTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): string {
  const padded = columns.map(({ title, align, cell }) => {
    const cells = [title, ...rows.map(cell)].map((text) => ({ text, width: widthOf(text) }));
    const widest = cells.reduce((most, { width }) => Math.max(most, width), 0);
    return cells.map(({ text, width }) =>
      align === 'left' ? text + ' '.repeat(widest - width) : ' '.repeat(widest - width) + text,
    );
  });
  const lineAt = (index: number): string =>
    padded
      .map((cells) => cells[index])
      .join('  ')
      .trimEnd();
  return Array.from({ length: rows.length + 1 }, (_, index) => lineAt(index)).join('\n');
}
