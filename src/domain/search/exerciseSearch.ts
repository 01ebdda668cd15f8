import type { Catalogue } from '../catalogue/catalogue';
import { BODY_PART_KEYWORDS, listCategoryKeywords } from './exerciseKeywords';
import { createPhraseField, createTextField, createTextSearch, type SearchField } from './textSearch';

const COST = { title: 0, mainBodyPart: 0, alias: 0.25, term: 1.5, category: 2, otherBodyPart: 2.5 };

/** Exercises share the returned fields, so each is tokenized and scored once. */
function createPhraseFieldCache(listPhrases: (key: string) => string[], cost: number) {
  const cache = new Map<string, SearchField[]>();
  return function getFields(key: string): SearchField[] {
    const fields = cache.get(key) ?? listPhrases(key).map((phrase) => createPhraseField(phrase, cost));
    cache.set(key, fields);
    return fields;
  };
}

/** Searches exercises by title, alias, body part, category and the terms that they use. */
export function createExerciseSearch({ exercises, getTerm }: Pick<Catalogue, 'exercises' | 'getTerm'>) {
  const splitKeywords = (keywords: string) => keywords.split(',');
  const getCategoryFields = createPhraseFieldCache(splitKeywords, COST.category);
  const getMainPartFields = createPhraseFieldCache(splitKeywords, COST.mainBodyPart);
  const getOtherPartFields = createPhraseFieldCache(splitKeywords, COST.otherBodyPart);
  const getTermFields = createPhraseFieldCache((termId) => {
    const term = getTerm(termId);
    return term ? [...Object.values(term.name), ...term.aliases] : [];
  }, COST.term);

  return createTextSearch(exercises, (exercise) => [
    ...Object.values(exercise.title).map((title) => createTextField(title, COST.title)),
    ...exercise.aliases.map((alias) => createTextField(alias, COST.alias)),
    ...exercise.termIds.flatMap(getTermFields),
    ...exercise.bodyParts.flatMap((bodyPart, index) =>
      (index === 0 ? getMainPartFields : getOtherPartFields)(BODY_PART_KEYWORDS[bodyPart]),
    ),
    ...listCategoryKeywords(exercise).flatMap(getCategoryFields),
  ]);
}
