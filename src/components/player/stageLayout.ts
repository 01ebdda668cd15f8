import { space } from '../../theme/tokens';

export const VIDEO_ASPECT = 4 / 5;

const RING = { shareOfWidth: 0.27, min: 84, max: 168 };
const COUNT_SHARE_OF_RING = 0.62;

export interface Size {
  width: number;
  height: number;
}

/**
 * The largest whole picture that the room allows. The countdown and the count stand beside it where there is width to
 * spare, and otherwise in its top corners.
 */
export function stageLayoutIn(room: Size, aspect: number) {
  const width = Math.floor(Math.min(room.width, room.height * aspect));
  const ring = Math.round(Math.min(RING.max, Math.max(RING.min, width * RING.shareOfWidth)));
  return {
    picture: { width, height: Math.floor(width / aspect) },
    ring,
    count: Math.round(ring * COUNT_SHARE_OF_RING),
    dialsBeside: room.width - width >= ring + space.sm,
  };
}
