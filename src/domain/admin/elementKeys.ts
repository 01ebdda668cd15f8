import type { LocalizedText } from '../language';
import { isSameContent } from './content';
import type { Fields, ListField } from './fieldTypes';
import type { Item } from './item';
import { makeUnique } from './itemId';
import { toTree, updateTree, type ListElement, type Tree } from './tree';

interface Identity {
  key: string | undefined;
  element: Tree;
  content: string;
  position: number;
}

/** From the strongest evidence that two elements are the same to the weakest. */
const MATCHERS: ((a: Identity, b: Identity) => boolean)[] = [
  (a, b) => a.position === b.position && isSameContent(a.element, b.element),
  (a, b) => a.content === b.content && isSameContent(a.element, b.element),
  (a, b) => a.content === b.content && a.position === b.position,
  (a, b) => a.content === b.content,
  (a, b) => a.position === b.position,
];

function listIdentities({ fields, contentField, sortField }: ListField, elements: Partial<ListElement>[]): Identity[] {
  const isText = fields[contentField]?.type === 'text';
  return elements.map((element, index) => ({
    key: element.key,
    element,
    content: isText ? (element[contentField] as LocalizedText).en : JSON.stringify(element[contentField]),
    position: sortField ? Number(element[sortField]) : index + 1,
  }));
}

function assignListKeys(field: ListField, elements: Tree[], previousLists: Tree[][]): ListElement[] {
  const identities = listIdentities(field, elements);
  const candidates = previousLists.flatMap((list) => listIdentities(field, list));
  // A repeated key counts as missing.
  const keys = identities
    .map(({ key }) => key)
    .map((key, index, allKeys) => (allKeys.indexOf(key) === index ? key : undefined));
  for (const isMatch of MATCHERS) {
    identities.forEach((identity, index) => {
      keys[index] ??= candidates.find((other) => isMatch(identity, other) && !keys.includes(other.key))?.key;
    });
  }
  const usedKeys = new Set([...keys, ...candidates.map(({ key }) => key)]);
  return identities.map(({ element, position }, index) => {
    const key = keys[index] ?? makeUnique(String(Math.round(position)), usedKeys);
    usedKeys.add(key);
    return { ...element, key };
  });
}

function assignTreeKeys(fields: Fields, tree: Tree, previousTrees: Tree[]): Tree {
  const result = { ...tree };
  for (const [name, field] of Object.entries(fields)) {
    if (!('fields' in field) || !tree[name]) continue;
    const previousValues = previousTrees.map((previous) => previous[name]).filter(Boolean);
    result[name] =
      field.type === 'list'
        ? assignListKeys(field, tree[name] as Tree[], previousValues as Tree[][])
        : assignTreeKeys(field.fields, tree[name] as Tree, previousValues as Tree[]);
  }
  return result;
}

/**
 * Gives a key to each list element of `item` that has none: the key of the matching element in `previousVersions`, or
 * else one derived from its position. The result is deterministic.
 */
export function assignElementKeys<Keyed extends Item>(item: Keyed, previousVersions: readonly Item[] = []): Keyed {
  return updateTree(item, (fields, tree) => assignTreeKeys(fields, tree, previousVersions.map(toTree)));
}
