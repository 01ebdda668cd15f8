/** Longer than the gap in a double tap, and shorter than it takes to see a new screen and aim at a control. */
export const BLOCK_DURATION_MS = 350;
/** How far the second tap of a double tap may land from the first, on each axis. */
export const DOUBLE_TAP_SLOP = 32;

interface Point {
  x: number;
  y: number;
}

interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Creates a store of the area around the last touch in which touches are currently dropped. */
export function createTapBlocker() {
  const listeners = new Set<() => void>();
  let lastTouch: Point | null = null;
  let area: Area | null = null;

  function setArea(nextArea: Area | null) {
    area = nextArea;
    listeners.forEach((listener) => listener());
  }

  return {
    recordTouch: (point: Point) => {
      lastTouch = point;
    },

    /** Blocks the area for `BLOCK_DURATION_MS`. A touch is blocked at most once, so later transitions add no time. */
    blockLastTouch: () => {
      if (!lastTouch) return;
      const size = 2 * DOUBLE_TAP_SLOP;
      const touchArea = {
        left: lastTouch.x - DOUBLE_TAP_SLOP,
        top: lastTouch.y - DOUBLE_TAP_SLOP,
        width: size,
        height: size,
      };
      lastTouch = null;
      setArea(touchArea);
      // Counts from the next frame, because mounting a screen can take longer than the block itself.
      requestAnimationFrame(() => {
        setTimeout(() => {
          if (area === touchArea) setArea(null);
        }, BLOCK_DURATION_MS);
      });
    },

    isBlocked: ({ x, y }: Point) =>
      area !== null && x >= area.left && x < area.left + area.width && y >= area.top && y < area.top + area.height,

    getArea: () => area,

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
