import { ITEM_KINDS } from '../src/domain/admin/item';
import { useLocationHash } from './useLocationHash';

export const SECTIONS = [...ITEM_KINDS, 'spreadsheet', 'publish', 'history'] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_NAMES: Record<Section, string> = {
  exercises: 'Exercises',
  programmes: 'Programmes',
  terms: 'Terms',
  spreadsheet: 'Spreadsheet',
  publish: 'Publish',
  history: 'History',
};

/** The route id of an unsaved item starts with this. `IdSchema` rejects a leading underscore, so it cannot collide. */
export const NEW_ITEM = '_new';

export const isNewItemId = (id: string) => id.startsWith(NEW_ITEM);

export interface Route {
  section: Section;
  id?: string;
  /** The form field to focus, or the view of a publication. */
  detail?: string;
}

/** Routes use the URL fragment, because the function's base path differs between hosts. */
export function buildHref(section: Section, ...rest: (string | number)[]): string {
  return ['#', section, ...rest].join('/');
}

export function useRoute(): Route {
  const [, name, id, detail] = useLocationHash().split('/');
  return { section: SECTIONS.find((section) => section === name) ?? 'exercises', id, detail };
}
