import { writeFile } from 'node:fs/promises';
import {
  arm,
  arms,
  grandPlieInSecond,
  kneel,
  leg,
  legs,
  lie,
  type Pose,
  releve,
  sit,
  spine,
  stand,
} from '../../../content/poses';
import { SPLITS } from '../../../src/domain/catalogue/vocabulary';
import { createStillShot } from '../dancer/perform';
import type { Scenery, Shot } from '../dancer/performance';
import { type Light, LIGHTS } from '../drawing/scenery/light';
import { drawMark, type MarkStyle } from '../film/mark';
import { drawSplitGuide } from '../film/splitGuide';
import { COVER, type Format, renderStill, POSTER } from '../film/still';
import { drawIllustration } from '../glossary/illustration';
import { ILLUSTRATIONS } from '../glossary/illustrations';

const PLUM = ['#83335A', '#71294B'] as const;
const ON_DARK = { disc: ['#FDF1EE', '#F3C3D1'], dancer: '#7A2E52', line: '#B98A35' } as const;
const ON_LIGHT = { disc: PLUM, dancer: '#FAF6F4', line: '#E6C27A' };

const ICONS: Record<string, MarkStyle> = {
  icon: { ...ON_DARK, pixels: 1024, size: 0.82, ground: PLUM },
  // Android's launchers may mask all but the middle 61%, and its splash screen all but a circle.
  'adaptive-icon': { ...ON_DARK, pixels: 1024, size: 0.56 },
  'splash-icon': { ...ON_LIGHT, pixels: 1024, size: 0.9 },
  'splash-icon-dark': { ...ON_DARK, pixels: 1024, size: 0.9 },
  favicon: { ...ON_LIGHT, pixels: 96, size: 1 },
};

const ARABESQUE: Pose = {
  ...stand.arabesque(90),
  ...legs({ ...leg.extended('back', 94), turnout: 30 }, { ...leg.standing(0.045), turnout: 30 }),
  ...arms({ ...arm.allongeFront, reach: [0.1, 0.5, 1] }, { ...arm.allongeBack, reach: [0.8, -0.3, -0.8] }),
  head: { forward: -12, turn: -18 },
};
const SPLIT: Pose = {
  ...kneel.split(180),
  ...arms(arm.overhead, arm.allongeBack),
  rightLeg: { ...kneel.split(180).rightLeg, point: 1 },
  head: { forward: -8, turn: -20 },
};

const PICTURES: Record<string, [Format, Scenery, Light, Shot]> = {
  welcome: [COVER, 'studio', LIGHTS.dawn, createStillShot(ARABESQUE, { yaw: 72, pitch: 5 })],
  splits: [COVER, 'mat', LIGHTS.day, createStillShot(SPLIT, { yaw: 62, pitch: 10 })],
  posture: [COVER, 'studio', LIGHTS.mist, createStillShot({ ...stand.first, ...arms(arm.side), head: { turn: 20 } })],
  flexibility: [
    COVER,
    'mat',
    LIGHTS.garden,
    createStillShot({ ...sit.straddle(140), ...spine({ right: 34 }), ...arms(arm.on('shin'), arm.overhead) }),
  ],
  ballet: [
    COVER,
    'studio',
    LIGHTS.lilac,
    createStillShot({
      ...stand.first,
      rightLeg: leg.tendu('side'),
      ...arms(arm.side, arm.overhead),
      head: { turn: 22 },
    }),
  ],
  strength: [
    COVER,
    'studio',
    LIGHTS.golden,
    createStillShot({ ...stand.second, ...grandPlieInSecond, ...arms(arm.side), head: { turn: -16 } }),
  ],
  bed: [
    COVER,
    'bed',
    LIGHTS.day,
    createStillShot({ ...lie.kneesBent, rightLeg: { lift: 78, point: 1 } }, { yaw: 70, pitch: 16 }),
  ],
  standing: [
    POSTER,
    'studio',
    LIGHTS.day,
    createStillShot({ ...stand.first, ...releve, rightLeg: leg.retire(), ...arms(arm.side) }),
  ],
  kneeling: [
    POSTER,
    'mat',
    LIGHTS.day,
    createStillShot({ ...kneel.lunge(25), ...arms(arm.overhead, arm.allongeBack) }, { yaw: 58, pitch: 12 }),
  ],
  seated: [POSTER, 'mat', LIGHTS.day, createStillShot({ ...sit.long, ...arms(arm.overhead) }, { yaw: 50, pitch: 12 })],
  lying: [POSTER, 'mat', LIGHTS.day, createStillShot({ ...lie.kneesBent, rightLeg: { lift: 85, point: 1 } }, 'side')],
};

async function save(path: string, bytes: Uint8Array) {
  await writeFile(new URL(`../../../${path}`, import.meta.url), bytes);
  console.log(`${path}  ${Math.ceil(bytes.length / 1000)} kB`);
}

/** One renderer for each directory of assets/. */
const RENDERERS: Record<string, () => Promise<void>> = {
  async icons() {
    for (const [name, style] of Object.entries(ICONS)) await save(`assets/icons/${name}.png`, await drawMark(style));
  },
  async covers() {
    for (const [name, [format, scenery, light, poster]] of Object.entries(PICTURES)) {
      await save(`assets/covers/${name}.webp`, await renderStill({ poster, scenery }, format, light));
    }
  },
  async guides() {
    for (const split of SPLITS) await save(`assets/guides/${split}-split.webp`, await drawSplitGuide(split));
  },
  async glossary() {
    for (const [termId, illustration] of Object.entries(ILLUSTRATIONS)) {
      await save(`assets/glossary/${termId}.webp`, await drawIllustration(illustration));
    }
  },
};

// `npm run media:art -- glossary` renders one directory. Without arguments, all are rendered.
const requestedDirectories = process.argv.slice(2);
const allDirectories = Object.keys(RENDERERS);
for (const directory of requestedDirectories.length > 0 ? requestedDirectories : allDirectories) {
  const render = RENDERERS[directory];
  if (!render) throw new Error(`Unknown directory "${directory}". Expected one of: ${allDirectories.join(', ')}.`);
  await render();
}
