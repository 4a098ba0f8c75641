import { expect, it } from 'vitest';

import { colors, LOGO_PASTELS, MEDALS, TONES } from '@/lib/theme/tokens';

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort();
  return (light + 0.05) / (dark + 0.05);
}

const PAIRS = [
  ...TONES.flatMap((tone) => [colors.page, colors.card, colors.tint].map((ground) => [colors[tone], ground])),
  ...[...MEDALS, ...LOGO_PASTELS].map((ground) => [colors.page, ground]),
  [colors.onFill, colors.accentFill],
  [colors.onFill, colors.destructive],
  [colors.text, colors.offline],
  [colors.secondary, colors.border],
];

it('measures black on white as 21', () => expect(contrast('#000000', '#ffffff')).toBeCloseTo(21));

it.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) =>
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5),
);
