const DRAG_POINTS = 12;

/** A browser ends a mouse drag with a click on whatever it began on. A finger's drag has none. */
export function keepDragsFromClicking(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  addEventListener(
    'click',
    (event) => {
      const isFromMouse = event.pointerType === 'mouse';
      if (isFromMouse && Math.hypot(event.x - start.x, event.y - start.y) > DRAG_POINTS)
        event.stopPropagation();
    },
    true
  );
}
