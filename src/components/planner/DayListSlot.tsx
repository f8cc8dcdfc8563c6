import { createContext, type ReactNode, useContext } from 'react';
import { useIsActive } from 'react-native-reorderable-list';

import Eased from '@/components/layout/Eased';
import { usePalette } from '@/hooks/usePalette';
import { type DayRow, isUnderUnfinished } from '@/rules/planner/dayList';
import type { Phase, Slot } from '@/utils/slots';

import { TaskSwipeButtons } from './MovableTaskRow';
import SwipeRow from './SwipeRow';

export type DrawnRow = DayRow & { node: ReactNode };

type SlotProps = { slotKey: string };
type SlotFrameProps = SlotProps & { phase: Phase; canSwipe: boolean; isRaised: boolean };

/**
 * Carries the rows past the list, its cells and their gestures. On a change of day those stay as
 * they are, and only what is inside them is drawn again.
 */
export const SlotsContext = createContext(new Map<string, Slot<DrawnRow>>());

export const PhaseContext = createContext<Phase>('resting');

function SlotContent({ slotKey }: SlotProps): ReactNode {
  return useContext(SlotsContext).get(slotKey)?.item.node;
}

function SlotButtons({ slotKey }: SlotProps): ReactNode {
  const row = useContext(SlotsContext).get(slotKey)?.item;
  return row?.kind === 'task' && <TaskSwipeButtons task={row.task} />;
}

function SlotFrame({ slotKey, phase, canSwipe, isRaised }: SlotFrameProps): ReactNode {
  const palette = usePalette();
  return (
    <Eased phase={phase}>
      <SwipeRow
        buttons={canSwipe && <SlotButtons slotKey={slotKey} />}
        style={{ paddingHorizontal: 16, backgroundColor: isRaised ? palette.card : palette.page }}
      >
        <PhaseContext value={phase}>
          <SlotContent slotKey={slotKey} />
        </PhaseContext>
      </SwipeRow>
    </Eased>
  );
}

export default function DayListSlot({ slotKey }: SlotProps): ReactNode {
  const slot = useContext(SlotsContext).get(slotKey);
  const isLifted = useIsActive();
  if (!slot) return null;
  return (
    <SlotFrame
      slotKey={slotKey}
      phase={slot.phase}
      canSwipe={slot.item.kind === 'task'}
      isRaised={isLifted || isUnderUnfinished(slot.item)}
    />
  );
}
