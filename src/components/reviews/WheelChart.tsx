import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { MAX_SCORE } from '@/lib/limits';
import { type Wheel, wheelAreaSchema } from '@/lib/records/reviews';
import { fonts } from '@/lib/theme';

type WheelChartProps = { wheel: Wheel; earlier: Wheel | null };

const AREAS = wheelAreaSchema.options;
const RADIUS = 100;
const RINGS = [2, 4, 6, 8, 10];

function getPoint(index: number, score: number): { x: number; y: number } {
  const angle = (index / AREAS.length) * 2 * Math.PI;
  const distance = (score / MAX_SCORE) * RADIUS;
  return { x: Math.round(Math.sin(angle) * distance), y: Math.round(-Math.cos(angle) * distance) };
}

function getOutline(wheel: Wheel): string {
  return AREAS.map((area, index) => Object.values(getPoint(index, wheel[area] ?? 0)).join()).join(
    ' '
  );
}

export default function WheelChart({ wheel, earlier }: WheelChartProps): ReactNode {
  const { accent, divider, quiet, text } = usePalette();
  const description = AREAS.map((area) => `${area} ${wheel[area] ?? 'not scored'}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Wheel of Life: ${description}`}
      className="rounded-lg bg-card"
    >
      <Svg viewBox="-170 -135 340 270" width="100%" height={270}>
        {RINGS.map((score) => (
          <Circle key={score} r={(score / MAX_SCORE) * RADIUS} fill="none" stroke={divider} />
        ))}
        {AREAS.map((area, index) => {
          const { x, y } = getPoint(index, MAX_SCORE);
          return <Line key={area} x2={x} y2={y} stroke={divider} />;
        })}
        {earlier && (
          <Polygon
            points={getOutline(earlier)}
            fill={quiet}
            fillOpacity={0.15}
            stroke={quiet}
            strokeDasharray="4 4"
          />
        )}
        <Polygon
          points={getOutline(wheel)}
          fill={accent}
          fillOpacity={0.25}
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {AREAS.map((area, index) => {
          const { x, y } = getPoint(index, MAX_SCORE + 1);
          return (
            <Text
              key={area}
              x={x}
              y={y * 1.05 + 5}
              fill={text}
              fontSize={13}
              fontFamily={fonts.medium}
              textAnchor={x === 0 ? 'middle' : x > 0 ? 'start' : 'end'}
            >
              {area}
            </Text>
          );
        })}
      </Svg>
    </View>
  );
}
