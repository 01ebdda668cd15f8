import type { Change } from '../src/domain/admin/changes';
import type { Item, ItemKind } from '../src/domain/admin/draft';
import type { Interest, TimeOfDay } from '../src/domain/catalogue/programme';
import type { BodyPart, Caution, Level, Metre, Phase, Position, Split } from '../src/domain/catalogue/vocabulary';
import type { Language } from '../src/domain/language';

export type Names<Key extends string = string> = Readonly<Record<Key, string>>;

export const ITEM_NAMES: Names<ItemKind> = { exercises: 'exercise', programmes: 'programme' };
export const LANGUAGE_NAMES: Names<Language> = { en: 'English', nl: 'Dutch', ru: 'Russian' };
export const CHANGE_NAMES: Names<Change['type']> = { added: 'New', changed: 'Changed', removed: 'Removed' };
export const KIND_NAMES: Names<Item<'programmes'>['kind']> = { goal: 'Goal', special: 'Special' };
export const LEVEL_NAMES: Names<Level> = { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' };
export const METRE_NAMES: Names<Metre> = { '2/4': '2/4', '3/4': '3/4 (waltz)', '4/4': '4/4' };
export const SPLIT_NAMES: Names<Split> = { front: 'Front splits', side: 'Side split' };
export const TIME_OF_DAY_NAMES: Names<TimeOfDay> = { morning: 'Morning', daytime: 'Daytime', evening: 'Evening' };

export const BODY_PART_NAMES: Names<BodyPart> = {
  legs: 'Legs',
  hips: 'Hips',
  back: 'Back',
  arms: 'Arms',
  core: 'Core',
  feet: 'Feet',
};

export const POSITION_NAMES: Names<Position> = {
  standing: 'Standing',
  kneeling: 'Kneeling or on all fours',
  seated: 'Seated',
  lying: 'Lying',
};

export const CAUTION_NAMES: Names<Caution> = {
  knees: 'Knees',
  hips: 'Hips',
  back: 'Back',
  wrists: 'Wrists',
  balance: 'Balance',
  jumps: 'Jumps',
};

export const INTEREST_NAMES: Names<Interest> = {
  splits: 'The splits',
  posture: 'Posture',
  flexibility: 'Flexibility',
  ballet: 'Ballet',
  strength: 'Strength',
};

export const PHASE_NAMES: Names<Phase> = {
  warmUp: 'Warm-up',
  plie: 'Plié',
  tendu: 'Tendu',
  degage: 'Dégagé',
  rondDeJambe: 'Rond de jambe',
  fondu: 'Fondu',
  frappe: 'Frappé',
  releve: 'Relevé',
  adagio: 'Adagio',
  grandBattement: 'Grand battement',
  portDeBras: 'Port de bras',
  centre: 'Centre',
  turns: 'Turns',
  jumps: 'Jumps',
  floor: 'Floor work',
  stretch: 'Stretch',
  deepStretch: 'Deep stretch',
  coolDown: 'Cool-down',
  reverence: 'Révérence',
  inBed: 'In bed',
};

export const FIELD_NAMES: Names<keyof Item<'exercises'> | keyof Item<'programmes'>> = {
  id: 'Id',
  title: 'Title',
  aliases: 'Other names',
  setup: 'How to begin',
  easier: 'Easier version',
  cues: 'Cues',
  bodyParts: 'Body parts',
  level: 'Level',
  phase: 'Place in a class',
  position: 'Position',
  cautions: 'Cautions',
  durationSec: 'Length in seconds',
  twoSided: 'Done on both sides',
  sides: 'Timing of the movement',
  metre: 'Metre',
  tempoBpm: 'Beats a minute',
  videoId: 'Video',
  posterId: 'Picture',
  voiceTrackIds: 'Voice',
  musicTrackId: 'Piano',
  isFree: 'Free for everyone',
  kind: 'Kind',
  description: 'Description',
  coverId: 'Cover picture',
  days: 'Days',
  minutesPerDay: 'Minutes a day',
  rank: 'Order in the list',
  interest: 'Suggested for',
  split: 'Split to measure',
  timeOfDay: 'Suggested in the',
  published: 'Shown to learners',
  plan: 'Plan',
  termIds: 'Terms',
  usesBarre: 'Uses a barre',
  mistake: 'Mistake to avoid',
  alternateVideoId: 'Second angle',
  easierVariant: 'Easier variant',
  dayTitles: 'Day titles',
  daysPerWeek: 'Days a week',
  nextProgrammeId: 'Next course',
};
