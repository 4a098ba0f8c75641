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
/** An address may hold any letters, and brackets in pairs. The bounds keep stray brackets quick to pass over. */
const ADDRESS = /https?:\/\/(?:[^\s()[\]<>"“”‘’「」『』（）]|\([^\s()]{0,200}\)|\[[^\s[\]]{0,200}\]){1,2000}/
  .source;
/** `[label](address)` or a bare address. */
const LINK = new RegExp(`\\[((?:[^[\\]]|\\[[^[\\]]{0,50}\\]){1,200})\\]\\((${ADDRESS})\\)|${ADDRESS}`, 'gi');

/** A Latin host and whatever path follows it: Korean sets a word straight after one, as in `a.kr에서`. */
const LATIN_HOST = /^https?:\/\/[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?#].*|(?!\.?[\w-]|\.[가-힣]+(?:\/|$)))/i;
const CLOSING_MARKS = ".,;:!?'*…。、";
/** A particle after the Latin end of a path, as in `신청서.hwp를`, or a remark in brackets after a file's name. */
const SENTENCE_GOES_ON = /([\w/])(?:에서|으로|입니다|[을를은는이가와과의에로])$|(\.[a-z]{2,5})\([^()]*\)$/i;

/** A bare address without the part of the sentence that runs into it. */
function bareAddress(found: string): string {
  let end = found.length;
  while (CLOSING_MARKS.includes(found.charAt(end - 1))) end -= 1;
  const address = found.slice(0, end);
  return (LATIN_HOST.exec(address)?.[0] ?? address).replace(SENTENCE_GOES_ON, '$1$2');
}

function linkSpans(text: string, isBold: boolean): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const match of text.matchAll(LINK)) {
    const whole = match[2] ? match[0] : bareAddress(match[0]);
    const [, label = whole, url = whole] = match;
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
