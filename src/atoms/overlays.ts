import { atom } from 'jotai';

type Notice = { message: string; action?: { label: string; onPress: () => void } };

export type Question<Value = unknown> = {
  title: string;
  message?: string;
  options: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
};

/** The screen on top. */
export const topScreenAtom = atom<{ key: string; kind: 'tabs' | 'page' | 'sheet' }>({
  key: '',
  kind: 'tabs'
});

export const noticeAtom = atom<(Notice & { screenKey: string }) | null>(null);

export const showNoticeAtom = atom(null, (get, set, notice: Notice) =>
  set(noticeAtom, { ...notice, screenKey: get(topScreenAtom).key })
);

export const questionAtom = atom<(Question & { onAnswer: (value: unknown) => void }) | null>(null);
