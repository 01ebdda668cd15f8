import { isSameContent } from './content';
import type { DraftProgramme } from './draftSchemas';
import { assignElementKeys } from './elementKeys';
import { isProgramme, type Item } from './item';
import { trackTranslations } from './translations';

/** True if the client left the day titles as they were and did not say which day is which. */
function hasUnmaintainedDayTitles(saved: DraftProgramme, stored: DraftProgramme): boolean {
  return (
    saved.dayKeys?.length !== saved.plan.length &&
    saved.dayTitles.every((title, index) => isSameContent(title, stored.dayTitles[index] ?? { en: '' }))
  );
}

/** Moves each stored title to the position that its day has in `saved`. */
function realignDayTitles(saved: DraftProgramme, stored: DraftProgramme): DraftProgramme {
  const titlesByKey = new Map(stored.dayKeys?.map((key, index) => [key, stored.dayTitles[index]]));
  const { dayKeys = [] } = assignElementKeys(saved, [stored]);
  return { ...saved, dayKeys, dayTitles: dayKeys.map((key) => titlesByKey.get(key) ?? { en: '' }) };
}

/**
 * Returns the item to store when `saved` replaces `stored`, with complete editing metadata. `omittedFields` names the
 * optional fields that the request lacked, which keep their stored values.
 */
export function applySave(saved: Item, stored: Item | undefined, omittedFields: readonly string[] = []): Item {
  if (!stored) return trackTranslations(assignElementKeys(saved));
  const keptEntries = Object.entries(stored).filter(([name]) => omittedFields.includes(name));
  let item: Item = { ...saved, ...Object.fromEntries(keptEntries) };
  if (isProgramme(item) && isProgramme(stored) && hasUnmaintainedDayTitles(item, stored)) {
    item = realignDayTitles(item, stored);
  }
  return trackTranslations(assignElementKeys(item, [stored]), stored);
}
