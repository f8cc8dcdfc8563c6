import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Person } from '@/lib/records/calendar';
import { getInk } from '@/utils/ink';

const MOST_DOTS = 4;

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  ring: { borderWidth: 1.5 }
});

/** A dot for each person, or a plain ring for nobody. */
export default function PeopleDots({ people }: { people: Person[] }): ReactNode {
  const palette = usePalette();
  if (!people.length)
    return <View style={[styles.dot, styles.ring, { borderColor: palette.quiet }]} />;
  return people
    .slice(0, MOST_DOTS)
    .map(({ color }, index) => (
      <View key={index} style={[styles.dot, { backgroundColor: getInk(color, palette) }]} />
    ));
}
