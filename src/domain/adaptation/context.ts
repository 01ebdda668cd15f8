import type { Catalogue } from '../catalogue/catalogue';
import type { Variant } from '../catalogue/variant';
import type { Concern, Level } from '../catalogue/vocabulary';
import type { Swaps } from '../classes/request';

/** The inputs that decide which variant of an exercise plays. */
export interface VariantContext {
  concerns: readonly Concern[];
  /** The variant that the learner last chose, by exercise id. It overrides `startEasier`. */
  variantChoices: ReadonlyMap<string, Variant>;
  startEasier: boolean;
  /** The `getVariantKey` of each downloaded variant while the device is offline. Null while it is online. */
  offlineKeys: ReadonlySet<string> | null;
}

/** The inputs that a class is adapted to. */
export interface AdaptationContext extends VariantContext {
  catalogue: Catalogue;
  hiddenIds: ReadonlySet<string>;
  level: Level;
  premium: boolean;
  /** The id of the substitute that a download holds, by the id of the exercise that it replaces. */
  downloadedSubstituteIds: Swaps;
}
