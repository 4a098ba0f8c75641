// Cuts the web build's fonts to what a visit draws. Each weight of the typeface has a core, with Latin and every
// character in the source, and slices with the other syllables, which a browser fetches as names need them.
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const ICON_FONT = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const SOURCE_FOLDERS = ['app', 'components', 'lib', 'domain'];

/** Team names are drawn in the first weight, so it alone is kept whole for offline use, and stands in for the others. */
const WEIGHTS = [
  ['SemiBold', 600],
  ['Regular', 400],
  ['Bold', 700],
] as const;

type Range = readonly [first: number, last: number];

const ASCII: Range = [0x20, 0x7e];
/** The letters of a syllable that is still being typed. */
const JAMO: Range = [0x3131, 0x3163];
const HANGUL: Range = [0xac00, 0xd7a3];
const SYLLABLES_PER_SLICE = 931;
/** Accented Latin, symbols and kana. Every device has fonts for these, so they are not kept for offline use. */
const OTHER_SCRIPTS: Range = [0xa0, 0x33ff];

const codesIn = ([first, last]: Range): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const SLICES = codesIn(HANGUL)
  .filter((_, index) => index % SYLLABLES_PER_SLICE === 0)
  .map((first): Range => [first, Math.min(first + SYLLABLES_PER_SLICE - 1, HANGUL[1])]);

export function appSource(): string {
  return SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8')),
  ).join('\n');
}

/** Every icon whose name stands in quotes, with its outline. A test checks this against the compiler's types. */
export function iconsIn(source: string): [name: string, code: number][] {
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  return Object.entries(glyphs).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
}

const cssRange = (range: readonly number[]): string =>
  `U+${range.map((code) => code.toString(16)).join('-')}`;

function fontFace(descriptors: string, urls: string[], ranges?: string[]): string {
  const src = [...new Set(urls)].map((url) => `url(${url})`).join();
  return `@font-face{${descriptors};src:${src}${ranges ? `;unicode-range:${ranges.join()}` : ''}}`;
}

export interface WebFonts {
  css: string;
  /** What the app's own words and icons need. */
  core: string[];
  /** With `core`, every syllable that the typeface has. */
  syllables: string[];
  /** The other weights' slices, and other scripts. */
  extras: string[];
}

/** Writes the fonts under `fonts/` of the build's folder, and gives their URLs and the CSS that declares them. */
export async function buildWebFonts(folder: string): Promise<WebFonts> {
  async function cut(name: string, font: Buffer, codes: number[]): Promise<string> {
    const options = {
      targetFormat: 'woff2',
      noHinting: true,
      keepFeatures: ['kern', 'calt', 'tnum'],
    } as const;
    const subset = await subsetFont(font, String.fromCodePoint(...codes), options);
    const url = `/fonts/${name}.${hash('md5', subset)}.woff2`;
    writeFileSync(join(folder, url), subset);
    return url;
  }

  const source = appSource();
  const written = new Set(source + readFileSync('assets/regions.json', 'utf8'));
  const inSource = Array.from(written, (character) => character.codePointAt(0) ?? 0);
  const core = new Set([...codesIn(JAMO), ...inSource.filter((code) => code > ASCII[1])]);
  const coreRanges = [cssRange(ASCII), ...[...core].sort((a, b) => a - b).map((code) => cssRange([code]))];

  const iconCodes = iconsIn(source).map(([, code]) => code);
  const icons = await cut('icons', readFileSync(ICON_FONT), iconCodes);
  const fonts: WebFonts = {
    css: fontFace('font-family:Icons;font-display:block', [icons]),
    core: [icons],
    syllables: [],
    extras: [],
  };

  for (const [name, weight] of WEIGHTS) {
    const font = readFileSync(`assets/fonts/Pretendard-${name}.subset.woff2`);
    const descriptors = `font-family:Pretendard;font-weight:${weight};font-display:swap`;
    for (const [index, range] of [...SLICES, OTHER_SCRIPTS].entries()) {
      const codes = codesIn(range).filter((code) => !core.has(code));
      const url = await cut(`${name}-${index}`, font, codes);
      (name === WEIGHTS[0][0] && range !== OTHER_SCRIPTS ? fonts.syllables : fonts.extras).push(url);
      fonts.css += fontFace(descriptors, [url, fonts.syllables[index] ?? url], [cssRange(range)]);
    }
    // Declared last, since the last face whose range has a character is tried first.
    const url = await cut(name, font, [...codesIn(ASCII), ...core]);
    fonts.core.push(url);
    fonts.css += fontFace(descriptors, [url], coreRanges);
  }
  return fonts;
}
