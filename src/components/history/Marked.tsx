import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { MarkedText } from '@/rules/history/marks';

/** Goes inside a text, and highlights what the search matched. */
export default function Marked({ pieces }: { pieces: MarkedText }): ReactNode {
  const { accent, onAccent } = usePalette();
  return pieces.map((piece, index) =>
    index % 2 ? (
      <Text key={index} style={{ backgroundColor: accent, color: onAccent }}>
        {piece}
      </Text>
    ) : (
      piece
    )
  );
}
