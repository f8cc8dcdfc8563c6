import { atom } from 'jotai';

/** The id of the one row whose swipe buttons are showing. */
export const swipedRowAtom = atom<string | null>(null);
