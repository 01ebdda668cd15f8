import { writeFile } from 'node:fs/promises';
import type { Movement } from '../../../content/movement/movement';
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
import type { CoverStyle } from '../../../content/programmes/entry';
import { SPLITS } from '../../../src/domain/catalogue/vocabulary';
import { createStillShot } from '../dancer/perform';
import type { Scenery } from '../dancer/performance';
import { drawMark, type MarkStyle } from '../film/mark';
import { drawSplitGuide } from '../film/splitGuide';
import { COVER, type Format, renderStill, POSTER } from '../film/still';
import { drawIllustration } from '../glossary/illustration';
import { ILLUSTRATIONS } from '../glossary/illustrations';

const PLUM = ['#83335A', '#71294B'] as const;
const ON_DARK = { disc: ['#FDF1EE', '#F3C3D1'], dancer: '#7A2E52', line: '#B98A35' } as const;
const ON_LIGHT = { disc: PLUM, dancer: '#FAF6F4', line: '#E6C27A' };

const ICONS: Record<string, MarkStyle> = {
  icon: { ...ON_DARK, pixels: 1024, size: 0.82, background: PLUM },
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

interface BundledPicture {
  format: Format;
  scenery: Scenery;
  style?: CoverStyle;
  pose: Pose;
  view?: Movement['view'];
}

const PICTURES: Record<string, BundledPicture> = {
  welcome: {
    format: COVER,
    scenery: 'studio',
    style: { dancerId: 'young', room: 'studio', palette: 'dawn' },
    pose: ARABESQUE,
    view: { yaw: 72, pitch: 5 },
  },
  splits: {
    format: COVER,
    scenery: 'mat',
    pose: SPLIT,
    view: { yaw: 62, pitch: 10 },
  },
  posture: {
    format: COVER,
    scenery: 'studio',
    style: { dancerId: 'mature', room: 'studio', palette: 'mist' },
    pose: { ...stand.first, ...arms(arm.allongeLow), head: { turn: 20 } },
  },
  flexibility: {
    format: COVER,
    scenery: 'mat',
    style: { dancerId: 'mature', room: 'livingRoom', palette: 'garden' },
    pose: { ...sit.straddle(140), ...spine({ right: 34 }), ...arms(arm.on('shin'), arm.overhead) },
  },
  ballet: {
    format: COVER,
    scenery: 'studio',
    style: { dancerId: 'young', room: 'barreStudio', palette: 'lilac' },
    pose: { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.side, arm.overhead), head: { turn: 22 } },
  },
  strength: {
    format: COVER,
    scenery: 'studio',
    style: { dancerId: 'young', room: 'livingRoom', palette: 'golden' },
    pose: { ...stand.second, ...grandPlieInSecond, ...arms(arm.side), head: { turn: -16 } },
  },
  bed: {
    format: COVER,
    scenery: 'bed',
    pose: { ...lie.kneesBent, rightLeg: { lift: 78, point: 1 } },
    view: { yaw: 70, pitch: 16 },
  },
  standing: {
    format: POSTER,
    scenery: 'studio',
    pose: { ...stand.first, ...releve, rightLeg: leg.retire(), ...arms(arm.side) },
  },
  kneeling: {
    format: POSTER,
    scenery: 'mat',
    pose: { ...kneel.lunge(25), ...arms(arm.overhead, arm.allongeBack) },
    view: { yaw: 58, pitch: 12 },
  },
  seated: {
    format: POSTER,
    scenery: 'mat',
    pose: { ...sit.long, ...arms(arm.overhead) },
    view: { yaw: 50, pitch: 12 },
  },
  lying: {
    format: POSTER,
    scenery: 'mat',
    pose: { ...lie.kneesBent, rightLeg: { lift: 85, point: 1 } },
    view: 'side',
  },
};

/** The glossary terms whose pictures the session builder bundles. */
const FOCUS_TERM_IDS = ['arms-overhead', 'cambre', 'demi-pointe'];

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
    for (const [name, { format, scenery, style, pose, view }] of Object.entries(PICTURES)) {
      const poster = createStillShot(pose, view);
      await save(`assets/covers/${name}.webp`, await renderStill({ poster, scenery }, format, style));
    }
  },
  async guides() {
    for (const split of SPLITS) await save(`assets/guides/${split}-split.webp`, await drawSplitGuide(split));
  },
  async focuses() {
    for (const [termId, illustration] of Object.entries(ILLUSTRATIONS)) {
      if (!FOCUS_TERM_IDS.includes(termId)) continue;
      await save(`assets/focuses/${termId}.webp`, await drawIllustration(illustration));
    }
  },
};

// `npm run media:art -- icons` renders one directory. Without arguments, all are rendered.
const requestedDirectories = process.argv.slice(2);
const allDirectories = Object.keys(RENDERERS);
for (const directory of requestedDirectories.length > 0 ? requestedDirectories : allDirectories) {
  const render = RENDERERS[directory];
  if (!render) throw new Error(`Unknown directory "${directory}". Expected one of: ${allDirectories.join(', ')}.`);
  await render();
}
