import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { formatDate } from '@/lib/i18n/dates';
import { insightWords } from '@/lib/i18n/insights';
import { useLanguage } from '@/lib/i18n/words';
import { fonts } from '@/lib/theme/fonts';
import { colors } from '@/lib/theme/tokens';
import type { FullInsights } from '@/types/insights';

const HEIGHT = 190;
const EDGE = { left: 38, right: 8, top: 10, bottom: 24 };
const TICK_STEPS = [10, 20, 50, 100, 200, 500];
const MAX_STEPS = 4;
const AXIS_TEXT = { fill: colors.secondary, fontSize: 11, fontFamily: fonts.regular.fontFamily };

/** Round scores that enclose `low` and `high`. */
function ticksFor(low: number, high: number): number[] {
  const step = TICK_STEPS.find((size) => (high - low) / size <= MAX_STEPS) ?? 1000;
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first) + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

export function ScoreChart({ points }: { points: FullInsights['scores'] }): ReactNode {
  const language = useLanguage();
  const [width, setWidth] = useState(280);
  const scores = points.map((point) => point.score);
  const times = points.map((point) => Date.parse(point.at));
  const [low, high] = [Math.min(...scores), Math.max(...scores)];
  const [start, end] = [Math.min(...times), Math.max(...times)];
  const ticks = ticksFor(low, high);
  const [floor, ceiling] = [Math.min(...ticks), Math.max(...ticks)];

  // Matches that were all confirmed at one moment are spread out in their order instead.
  const share = (index: number): number =>
    end > start ? ((times[index] ?? start) - start) / (end - start) : index / (points.length - 1);
  const x = (index: number): number => EDGE.left + share(index) * (width - EDGE.left - EDGE.right);
  const y = (score: number): number =>
    EDGE.top + ((ceiling - score) / (ceiling - floor)) * (HEIGHT - EDGE.top - EDGE.bottom);
  const latest = scores.at(-1) ?? 0;

  return (
    <View
      accessible
      role="img"
      aria-label={insightWords[language].chartSummary(scores[0] ?? 0, latest, low, high)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={EDGE.left} x2={width - EDGE.right} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
            <SvgText {...AXIS_TEXT} x={EDGE.left - 6} y={y(tick) + 4} textAnchor="end">
              {tick}
            </SvgText>
          </G>
        ))}
        <Path
          d={`M${scores.map((score, index) => `${x(index)} ${y(score)}`).join('L')}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={x(points.length - 1)} cy={y(latest)} r={4} fill={colors.accent} />
        <SvgText {...AXIS_TEXT} x={EDGE.left} y={HEIGHT - 4}>
          {formatDate(start, language)}
        </SvgText>
        <SvgText {...AXIS_TEXT} x={width - EDGE.right} y={HEIGHT - 4} textAnchor="end">
          {formatDate(end, language)}
        </SvgText>
      </Svg>
    </View>
  );
}
