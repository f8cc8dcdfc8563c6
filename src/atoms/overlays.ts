import { atom } from 'jotai';

type Notice = { message: string; action?: { label: string; onPress: () => void } };

export type Question<Value = unknown> = {
  title: string;
  message?: string;
  options: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
};

let noticeCount = 0;

export const noticeAtom = atom<(Notice & { id: number }) | null>(null);

/** Each notice has its own id, so that it gets its full time even after an identical one. */
export const showNoticeAtom = atom(null, (_get, set, notice: Notice) =>
  set(noticeAtom, { ...notice, id: ++noticeCount })
);

export const questionAtom = atom<(Question & { onAnswer: (value: unknown) => void }) | null>(null);
