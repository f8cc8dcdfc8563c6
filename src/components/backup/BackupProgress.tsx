import type { ReactNode } from 'react';
import { View } from 'react-native';

import Section from '@/components/layout/Section';
import type { Progress } from '@/hooks/backup/useLongWork';

export default function BackupProgress({ label, fraction }: Progress): ReactNode {
  return (
    <Section title={label}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuemin={0}
        aria-valuemax={100}
        className="h-2 overflow-hidden rounded-full bg-card"
      >
        <View
          className="h-2 min-w-2 rounded-full bg-accent"
          style={{ width: `${fraction * 100}%` }}
        />
      </View>
    </Section>
  );
}
