import { useSyncExternalStore } from 'react';

export const SECTIONS = ['exercises', 'programmes', 'publish', 'history'] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_NAMES: Record<Section, string> = {
  exercises: 'Exercises',
  programmes: 'Programmes',
  publish: 'Publish',
  history: 'History',
};

/** Route id of an unsaved item. `IdSchema` rejects a leading underscore, so it cannot collide. */
export const NEW_ITEM = '_new';

export interface Route {
  section: Section;
  id?: string;
  /** Name of the form field to focus. */
  field?: string;
}

/** Routes use the URL fragment, because the function's base path differs between hosts. */
export function buildHref(section: Section, ...rest: string[]): string {
  return ['#', section, ...rest].join('/');
}

function subscribe(onChange: () => void) {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

export function useRoute(): Route {
  const [, name, id, field] = useSyncExternalStore(subscribe, () => location.hash).split('/');
  return { section: SECTIONS.find((section) => section === name) ?? 'exercises', id, field };
}
