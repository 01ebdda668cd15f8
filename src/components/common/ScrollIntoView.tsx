import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme/tokens';

const SCROLL_EVENT_THROTTLE_MS = 16;
const VIEWPORT_MARGIN = space.xl;

const ScrollIntoViewContext = createContext<((target: View) => void) | null>(null);

/** A vertical `ScrollView` that `ScrollIntoView` descendants can scroll. */
export function ScrollContainer(props: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const scrollIntoView = useCallback(
    (target: View) => {
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        target.measureInWindow((_targetX, targetTop, _targetWidth, targetHeight) => {
          const distanceToTop = targetTop - viewportTop;
          const overflow = distanceToTop + targetHeight + VIEWPORT_MARGIN - viewportHeight;
          // The top of a target that is taller than the viewport stays visible.
          const distance = Math.min(overflow, distanceToTop);
          if (distance > 0)
            scrollRef.current?.scrollTo({ y: offsetRef.current + distance, animated: !isMotionReduced });
        });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        {...props}
        ref={scrollRef}
        scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
      />
    </ScrollIntoViewContext>
  );
}

/** Scrolls the enclosing `ScrollContainer` down when `children` are laid out below its viewport. */
export function ScrollIntoView({ children }: { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);

  function handleLayout() {
    if (viewRef.current) scrollIntoView?.(viewRef.current);
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
