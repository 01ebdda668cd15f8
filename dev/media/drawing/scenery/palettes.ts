import type { RoomPaletteId } from '../../../../content/programmes/entry';

/** The colours of a room. Whatever can be behind the dancer's legs is much lighter than her leggings. */
export interface RoomPalette {
  wall: string;
  panelling: string;
  floor: string;
  /** Painted woodwork, lampshades and linen. */
  trim: string;
  /** From the top of a window to its sill. */
  sky: readonly [string, string];
  glow: string;
  upholstery: string;
  accent: string;
  wood: string;
  foliage: string;
}

const DAYLIGHT = { floor: '#e6d2bc', trim: '#fffaf6', glow: '#fff8e8', wood: '#d6b694', foliage: '#a9c0a3' };

// prettier-ignore
export const ROOM_PALETTES: Record<RoomPaletteId, RoomPalette> = {
  day: { ...DAYLIGHT, wall: '#f4ebe8', panelling: '#ebdcdc', sky: ['#dfe9f3', '#f3efec'], upholstery: '#dbb9bf', accent: '#e8cd9a' },
  dawn: { ...DAYLIGHT, wall: '#fae4dd', panelling: '#f2cfcd', sky: ['#fbe6ee', '#fff4d9'], upholstery: '#e6b3b6', accent: '#c9b8d6' },
  golden: { ...DAYLIGHT, wall: '#f9ecd3', panelling: '#efdbb9', sky: ['#fffaea', '#ffe6b4'], upholstery: '#b9c9bf', accent: '#e5b08f' },
  garden: { ...DAYLIGHT, wall: '#eaefe1', panelling: '#d3dfcd', sky: ['#f4fbfb', '#f4f8dc'], upholstery: '#e2c9ae', accent: '#dcaaa8' },
  lilac: { ...DAYLIGHT, wall: '#efe6f2', panelling: '#dfd1e6', sky: ['#eceaff', '#fff0f2'], upholstery: '#c9b7d6', accent: '#edcfa4' },
  mist: { ...DAYLIGHT, wall: '#e7edf2', panelling: '#d1dce6', sky: ['#dcecfa', '#fffdf6'], upholstery: '#b4c5d6', accent: '#e8bfb2' },
  evening: {
    wall: '#d0bfd8', panelling: '#cbb9d4', floor: '#cdbabc', trim: '#f1e6ec', sky: ['#8580b4', '#c79ab5'], glow: '#ffe2b8',
    upholstery: '#b799bb', accent: '#dbb4b4', wood: '#b3949a', foliage: '#97a3a4',
  },
};
