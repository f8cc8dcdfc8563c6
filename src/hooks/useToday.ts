import { useAtomValue } from 'jotai';

import { todayAtom } from '@/atoms/clock';

export function useToday(): string {
  return useAtomValue(todayAtom);
}
