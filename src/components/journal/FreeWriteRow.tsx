import type { ReactNode } from 'react';

import Icon from '@/components/Icon';
import ListRow from '@/components/planner/ListRow';
import AppText from '@/components/text/AppText';
import type { FreeWriteOutline } from '@/lib/records/journal';
import { describeFreeWrite } from '@/rules/journal/freeWriteClock';

import { openFreeWrite } from './openWriting';

export default function FreeWriteRow({ session }: { session: FreeWriteOutline }): ReactNode {
  return (
    <ListRow
      aria-label={describeFreeWrite(session)}
      mark={<Icon name="timer-edit-outline" size={24} tone="accent" />}
      trailing={<Icon name="chevron-right" tone="quiet" />}
      onPress={() => openFreeWrite({ id: session.id })}
    >
      <AppText>{describeFreeWrite(session)}</AppText>
      <AppText variant="small" tone="quiet" numberOfLines={1}>
        {session.promptText}
      </AppText>
    </ListRow>
  );
}
