/** @jsxImportSource react */
// A month has hundreds of these views and no class names, so NativeWind's wrapper is left out.
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getTextStyle } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import { textVariants } from '@/lib/theme';
import type { Bar } from '@/rules/calendar/monthLayout';
import { getInk } from '@/utils/ink';

import type { GridSizes } from './gridSizes';

type WeekBarsProps = { bars: Bar[]; sizes: GridSizes };

const COLUMN_PERCENT = 100 / 7;
const MOST_STRIPES = 4;

const styles = StyleSheet.create({
  // Only a view lets taps through on Android; a text does not.
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', marginHorizontal: 1, borderRadius: 4, overflow: 'hidden' },
  title: { ...getTextStyle('tiny'), paddingHorizontal: 3 },
  stripes: { flexDirection: 'row' }
});

/** A bar takes its people's colours, side by side. One that is nobody's is plain. */
export default function WeekBars({ bars, sizes }: WeekBarsProps): ReactNode {
  const palette = usePalette();
  const height = sizes.lane - 1;
  return (
    <View aria-hidden style={styles.layer}>
      {bars.map(({ item, column, length, lane }, index) => {
        const inks = item.colors.slice(0, MOST_STRIPES).map((color) => getInk(color, palette));
        const place = {
          top: sizes.number + lane * sizes.lane,
          left: `${column * COLUMN_PERCENT}%`,
          right: `${(7 - column - length) * COLUMN_PERCENT}%`,
          height
        } as const;
        const look = {
          color: inks.length ? palette.onAccent : palette.text,
          backgroundColor: inks.length > 1 ? undefined : (inks[0] ?? palette.well)
        };
        return (
          <Fragment key={index}>
            {inks.length > 1 && (
              <View style={[styles.bar, styles.stripes, place]}>
                {inks.map((backgroundColor, stripe) => (
                  <View key={stripe} style={{ flex: 1, backgroundColor }} />
                ))}
              </View>
            )}
            <Text
              numberOfLines={1}
              ellipsizeMode="clip"
              maxFontSizeMultiplier={textVariants.tiny.maxScale}
              style={[styles.bar, styles.title, place, look]}
            >
              {item.title}
            </Text>
          </Fragment>
        );
      })}
    </View>
  );
}
