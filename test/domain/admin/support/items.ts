import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../../../src/domain/admin/draftSchemas';
import { getItemKind } from '../../../../src/domain/admin/item';
import { applySave } from '../../../../src/domain/admin/saving';
import { createAuthoredExercise, createAuthoredProgramme, createAuthoredTerm } from '../../../support/builders';

export const parseItem = (item) => v.parse(DRAFT_SCHEMAS[getItemKind(item)], item);

/** Returns `item` as the server stores it when it replaces `stored`. */
export const saveItem = (item, stored) => applySave(parseItem(item), stored);

/** Saves a copy of `stored` that `mutate` has changed. */
export function editItem(stored, mutate) {
  const copy = structuredClone(stored);
  mutate(copy);
  return saveItem(copy, stored);
}

export const createText = (en) => ({ en, nl: `${en} (nl)`, ru: `${en} (ru)` });

/** One cue every ten seconds. */
export const createCues = (...texts) => texts.map((en, index) => ({ atSec: 10 * index, text: createText(en) }));

export function createVariant(overrides) {
  return {
    setup: createText('Hold a chair'),
    cues: createCues('Bend a little'),
    position: 'standing',
    cautions: [],
    videoId: 'video-easier',
    alternateVideoId: null,
    posterId: 'poster-easier',
    voiceTrackIds: { en: 'voice-easier-en', nl: 'voice-easier-nl', ru: 'voice-easier-ru' },
    ...overrides,
  };
}

export function createDraftExercise(overrides) {
  return saveItem(createAuthoredExercise({ id: 'plie', cues: createCues('Bend', 'Hold', 'Rise'), ...overrides }));
}

export function createDraftProgramme(overrides) {
  return saveItem(createAuthoredProgramme({ id: 'course', plan: [['plie']], ...overrides }));
}

export const createDraftTerm = (overrides) => saveItem(createAuthoredTerm({ id: 'turnout', ...overrides }));
