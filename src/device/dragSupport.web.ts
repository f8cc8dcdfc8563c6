import { type RefObject, useEffect } from 'react';
import type { FlatList } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** Gives a drag list in a browser the touch handling and layout events that a phone gives it. */
export function useDragSupport(
  list: RefObject<FlatList<string> | null>,
  isDragging: SharedValue<boolean>
): void {
  useEffect(() => {
    const scroller = list.current?.getScrollableNode() as unknown as HTMLElement;
    const content = scroller.firstElementChild as HTMLElement;
    const mounted = new AbortController();
    const options = { passive: false, signal: mounted.signal };

    // The gestures turn touch scrolling off in inline styles. Only a held row should.
    const rule = document.head.appendChild(document.createElement('style'));
    rule.textContent = '[data-drag-list], [data-drag-list] * { touch-action: pan-y !important }';
    scroller.setAttribute('data-drag-list', '');
    scroller.addEventListener(
      'touchmove',
      (event) => isDragging.get() && event.cancelable && event.preventDefault(),
      options
    );

    // A browser reports a row's position only when its size changes. So that a drag starts from
    // true positions, each press changes the rows' width by an amount too small to see.
    scroller.addEventListener(
      'pointerdown',
      () => content.style.setProperty('margin-right', content.style.marginRight ? '' : '0.05px'),
      options
    );

    return () => {
      mounted.abort();
      rule.remove();
    };
  }, [list, isDragging]);
}
