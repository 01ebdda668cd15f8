import type { Caution } from '../../src/domain/catalogue/vocabulary';
import type { Cue, ExerciseEntry, Translations } from '../entry';
import { withToesOnFloor } from '../exercises/centre/steps';
import type { Movement } from '../movement/movement';
import { transformPose, type PoseTransforms } from '../movement/poseTransforms';
import { chainSteps, mirrorStep, type Pose, type Step } from '../poses';
import type { TermId } from '../terms';
import { EASIER_STEPS } from './easierSteps';
import { STANDARD_STEPS, type StepSet } from './standardSteps';
import { withTransforms } from './stepModifiers';

type Call = Omit<Cue, 'count'>;

export interface Phrase {
  /** Spoken so as to end where the phrase starts. */
  call: Call;
  /** Replaces `call` in the easier variant. */
  easierCall?: Call;
  /** Called with `STANDARD_STEPS` for the entry, and with `EASIER_STEPS` for its easier variant. */
  getSteps: (steps: StepSet) => Step[];
}

/** A centre combination, or one section of a dance. */
export interface Choreography
  extends
    Pick<ExerciseEntry, 'id' | 'level' | 'phase' | 'bodyParts' | 'cautions' | 'title' | 'setup' | 'easier' | 'music'>,
    Pick<Movement, 'twoSided' | 'poster'> {
  termIds: TermId[];
  startPose: Pose;
  phrases: Phrase[];
  /** By default the variant reuses `setup`, has no cautions and keeps the working foot on the floor. */
  easierVariant?: { setup?: Translations; cautions?: Caution[]; transforms?: PoseTransforms };
}

type DanceFields = Pick<Choreography, 'id' | 'phase' | 'title' | 'setup' | 'easier' | 'poster'>;

const EASIER_TRANSFORMS: PoseTransforms = {
  maxPlie: 32,
  maxRise: 0.48,
  maxLegHeight: 'floor',
  closeIn: 'third',
  stanceScale: 0.8,
};

export function createCombination(choreography: Choreography): ExerciseEntry {
  const { startPose, phrases, twoSided, poster, easierVariant: variant = {}, ...fields } = choreography;
  const transforms = { ...EASIER_TRANSFORMS, ...variant.transforms };
  const easierSteps = listSteps(phrases, EASIER_STEPS).map((step) => simplifyStep(step, transforms));
  const pinCall = (call: Call, phraseIndex: number): Cue => ({
    ...call,
    count: chainSteps(startPose, listSteps(phrases.slice(0, phraseIndex), STANDARD_STEPS)).counts,
  });
  return {
    ...fields,
    kind: 'combination',
    position: 'standing',
    cues: phrases.map(({ call }, index) => pinCall(call, index)),
    movement: {
      ...chainSteps(startPose, listSteps(phrases, STANDARD_STEPS)),
      repeats: 1,
      twoSided,
      poster,
      view: 'front',
      alternateView: 'back',
    },
    easierVariant: {
      cautions: variant.cautions ?? [],
      setup: variant.setup ?? 'same',
      cues: phrases.map(({ easierCall }, index) => (easierCall ? pinCall(easierCall, index) : 'same')),
      movement: chainSteps(transformPose(startPose, transforms, startPose), easierSteps),
    },
  };
}

/** Returns a combination for each of `sections`, then the dance that joins them. Each must start as the last ends. */
export function createDanceEntries(dance: DanceFields, sections: [Choreography, Choreography]): ExerciseEntry[] {
  const [{ level, music, startPose }] = sections;
  const joined = createCombination({
    ...dance,
    level,
    music,
    startPose,
    bodyParts: [...new Set(sections.flatMap(({ bodyParts }) => bodyParts))],
    cautions: [...new Set(sections.flatMap(({ cautions }) => cautions))],
    termIds: [...new Set(sections.flatMap(({ termIds }) => termIds))],
    phrases: sections.flatMap(({ phrases, twoSided }) =>
      twoSided ? [...phrases, ...phrases.map(mirrorPhrase)] : phrases,
    ),
  });
  return [...sections.map(createCombination), { ...joined, kind: 'dance' }];
}

function listSteps(phrases: Phrase[], steps: StepSet): Step[] {
  return phrases.flatMap(({ getSteps }) => getSteps(steps));
}

function simplifyStep(step: Step, transforms: PoseTransforms): Step {
  return withTransforms(transforms.maxLegHeight === 'floor' ? withToesOnFloor(step) : step, transforms);
}

function mirrorPhrase({ call, easierCall, getSteps }: Phrase): Phrase {
  return {
    call: call.secondSide ?? call,
    easierCall: easierCall?.secondSide ?? easierCall,
    getSteps: (steps) => getSteps(steps).map(mirrorStep),
  };
}
