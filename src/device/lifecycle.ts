import { AppState } from 'react-native';

function subscribe(isWanted: (state: string) => boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (isWanted(state)) listener();
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return subscribe((state) => state === 'active', listener);
}

/** Includes iOS's app switcher, from which the app can be killed with no further notice. */
export function onLeaving(listener: () => void): () => void {
  return subscribe((state) => state !== 'active', listener);
}
