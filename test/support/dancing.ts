import { arm, arms, at, demiPlie, leg, stand } from '../../content/poses';

const words = { en: 'Tendu.', nl: 'Tendu.', ru: 'Тандю.' };
const ready = { ...stand.first, ...arms(arm.side, arm.lowSide) };

/** A plié and a tendu to every four counts. */
export function tenduEntry({ counts = 4, ...movement } = {}) {
  const keys = Array.from({ length: counts / 4 }, (_, bar) => [
    at(bar * 4, ready),
    at(bar * 4 + 1, { ...stand.first, ...demiPlie, ...arms(arm.lowSide) }),
    at(bar * 4 + 2, ready),
    at(bar * 4 + 3, { ...ready, rightLeg: leg.tendu('side') }),
  ]).flat();
  return {
    id: 'tendu',
    level: 'intermediate',
    phase: 'barre',
    position: 'standing',
    bodyParts: ['legs'],
    cautions: [],
    title: words,
    setup: words,
    cues: [words],
    easier: words,
    music: { style: 'march', bpm: 60 },
    movement: { counts, repeats: 1, keys, view: 'front', poster: 3, ...movement },
  };
}
