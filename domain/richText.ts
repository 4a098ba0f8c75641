/** A run of text. Whatever is not one of the few marks below, HTML included, stays as it was typed. */
export interface Span {
  text: string;
  isBold: boolean;
  /** Always http or https. */
  url?: string;
}

export interface Block {
  kind: 'heading' | 'item' | 'paragraph';
  /** A list item's bullet or number. */
  marker?: string;
  spans: Span[];
}

const HEADING = /^#{1,6}\s+(.*)$/;
const ITEM = /^(?:[-*+•]|(\d{1,3}[.)]))\s+(.*)$/;
/** `[label](url)` or a bare URL. The bounded lengths keep a line of stray brackets quick to pass over. */
const LINK =
  /\[([^[\]]{1,200})\]\((https?:\/\/[^\s()]{1,2000})\)|https?:\/\/[\w\-.~:/?#@!$&'+,;=%]{0,2000}[\w/=#-]/gi;

function linkSpans(text: string, isBold: boolean): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const match of text.matchAll(LINK)) {
    const [whole, label = whole, url = whole] = match;
    spans.push({ text: text.slice(end, match.index), isBold }, { text: label, isBold, url });
    end = match.index + whole.length;
  }
  return [...spans, { text: text.slice(end), isBold }].filter((span) => span.text !== '');
}

/** Splitting on a captured group leaves the bold parts at the odd places. */
const spansOf = (line: string): Span[] =>
  line.split(/\*\*([^*]+)\*\*/).flatMap((part, index) => linkSpans(part, index % 2 === 1));

function blockOf(line: string): Block {
  const heading = HEADING.exec(line);
  if (heading) return { kind: 'heading', spans: spansOf(heading[1] ?? '') };
  const item = ITEM.exec(line);
  if (item) return { kind: 'item', marker: item[1] ?? '•', spans: spansOf(item[2] ?? '') };
  return { kind: 'paragraph', spans: spansOf(line) };
}

/** Reads the Markdown subset of a tournament's rules: headings, bold, lists and links. A line is a block. */
export const parseRichText = (text: string): Block[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(blockOf);
