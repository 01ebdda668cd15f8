/** The colours of the room at one time of day. Pairs run from the side near the window to the far side. */
export interface Light {
  wall: readonly [string, string];
  /** The lower wall is darker than her tights, so that her legs read from across a room. */
  panelling: readonly [string, string];
  floor: readonly [string, string];
  woodwork: string;
  /** From the top of the window down. */
  sky: readonly [string, string];
  glow: string;
}

export const LIGHTS = {
  day: {
    wall: ['#f7ebe4', '#e4cfcd'],
    panelling: ['#cfa9ab', '#b8909a'],
    floor: ['#c9a283', '#b48a70'],
    woodwork: '#f0e0da',
    sky: ['#fffdf8', '#fff6e8'],
    glow: '#fff3dd',
  },
  dawn: {
    wall: ['#fdeee6', '#f2d3d2'],
    panelling: ['#dba6a6', '#c58b96'],
    floor: ['#cfa088', '#b8856f'],
    woodwork: '#fae8e2',
    sky: ['#fffaf8', '#fff0e2'],
    glow: '#ffe4d4',
  },
  golden: {
    wall: ['#fdf2dd', '#eed7bd'],
    panelling: ['#d2a98e', '#b98c79'],
    floor: ['#c49568', '#a97a58'],
    woodwork: '#f9ead6',
    sky: ['#fffaea', '#ffe6b4'],
    glow: '#ffe7b3',
  },
  garden: {
    wall: ['#f7f4e9', '#e0e2d4'],
    panelling: ['#a9b8a5', '#8c9f92'],
    floor: ['#c6a585', '#ad8b6f'],
    woodwork: '#f1efe4',
    sky: ['#fdfffa', '#eef6df'],
    glow: '#fffbe2',
  },
  lilac: {
    wall: ['#f6eef4', '#dfd2e3'],
    panelling: ['#b9a2c0', '#9d86ab'],
    floor: ['#bf9f8d', '#a48476'],
    woodwork: '#efe6ef',
    sky: ['#f3f0ff', '#ffeaf0'],
    glow: '#ffeef2',
  },
  mist: {
    wall: ['#f3f3f3', '#d9dee4'],
    panelling: ['#a6b3c2', '#8a98ad'],
    floor: ['#c2a58e', '#a88b78'],
    woodwork: '#edeff1',
    sky: ['#eef6ff', '#fffdf6'],
    glow: '#ffffff',
  },
} as const satisfies Record<string, Light>;

export const EVENING: Light = {
  wall: ['#86617a', '#5d4160'],
  panelling: ['#70506a', '#513853'],
  floor: ['#6d4d4c', '#4f3740'],
  woodwork: '#94738a',
  sky: ['#2c2a52', '#75558a'],
  glow: '#ffcf9c',
};
