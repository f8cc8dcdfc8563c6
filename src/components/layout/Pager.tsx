import { type ReactNode, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

type PagerProps = {
  height: number;
  /** Draws the page before (-1), the current one (0) or the page after (1). */
  renderPage: (offset: number) => ReactNode;
  onTurn: (by: number) => void;
};

const SLOTS = [0, 1, 2];
const SWIPE_SLOP = 12;
// In a browser the carousel tells screen readers which page is current only as it mounts.
const REMOUNTS = Platform.OS === 'web';

/** On narrow phones a pager's card reaches into the margins, so that seven days stay 44 wide. */
function getLikelyWidth(windowWidth: number): number {
  return windowWidth - (windowWidth < 360 ? 12 : 32);
}

/** Swipes without end in both directions: three looping slots take turns at being the current page. */
export default function Pager({ height, renderPage, onTurn }: PagerProps): ReactNode {
  // The carousel draws nothing until it has a width, so it starts from the likely one.
  const [width, setWidth] = useState(getLikelyWidth(useWindowDimensions().width));
  const [currentSlot, setCurrentSlot] = useState(0);
  const [mountedSlot, setMountedSlot] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const page = useRef(0);

  function getOffset(slot: number): number {
    return ((slot - currentSlot + 4) % SLOTS.length) - 1;
  }

  // Slots can't tell two pages on from one back, so turns are counted from the unbounded progress.
  function handleProgress(progress: number): void {
    const by = Math.round(progress) - page.current;
    if (!by) return;
    page.current += by;
    setCurrentSlot(((page.current % SLOTS.length) + SLOTS.length) % SLOTS.length);
    onTurn(by);
  }

  function handleSnap(slot: number): void {
    setIsSwiping(false);
    if (!REMOUNTS || slot === mountedSlot) return;
    page.current = slot;
    setMountedSlot(slot);
  }

  return (
    <View
      className="overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      <Carousel
        key={mountedSlot}
        defaultIndex={mountedSlot}
        loop
        data={SLOTS}
        style={{ width, height }}
        onConfigurePanGesture={(pan) =>
          pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]).failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        }
        onScrollStart={() => setIsSwiping(true)}
        onProgressChange={handleProgress}
        onSnapToItem={handleSnap}
        renderItem={({ item }) => (
          <View
            className="flex-1"
            collapsable={false}
            style={{ pointerEvents: isSwiping ? 'none' : 'auto' }}
          >
            {(isSwiping || item === currentSlot) && renderPage(getOffset(item))}
          </View>
        )}
      />
    </View>
  );
}
