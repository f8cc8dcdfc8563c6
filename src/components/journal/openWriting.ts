import type { EntrySlot } from '@/lib/records/journal';
import { navigation, type StackRoutes } from '@/lib/routes';

// Goes back to an editor that is open already. With two, the covered one would save older text.
const REUSE = { pop: true };

export function openEntry(slot: EntrySlot): void {
  navigation.navigate('Entry', slot, REUSE);
}

export function openFreeWrite(params: StackRoutes['FreeWrite']): void {
  navigation.navigate('FreeWrite', params, REUSE);
}
