export type Signal<News> = {
  /** Answers with the way to stop listening. */
  subscribe: (listener: (news: News) => void) => () => void;
  emit: (news: News) => void;
};

export function createSignal<News = void>(): Signal<News> {
  const listeners = new Set<(news: News) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (news) => listeners.forEach((listener) => listener(news))
  };
}
