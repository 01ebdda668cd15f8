import { listDays, splitDays, type Day } from './days';
import type { DraftText } from './draftSchemas';
import { ITEM_FIELDS } from './fields';
import type { DataField, Fields, GroupField, ListField, TextField } from './fieldTypes';
import { getItemKind, isProgramme, type Item } from './item';

/** An item, group or list element in the shape that its `Fields` describe. */
export type Tree = Record<string, unknown>;
export type ListElement = Tree & { key: string };

export interface FieldLocation {
  /** Addresses list elements by key, so it survives reordering: `easierVariant.cues.8.text`. */
  path: string;
  /** Example: "Easier variant › Cue 2". */
  label: string;
}

export const ROOT_LOCATION: FieldLocation = { path: '', label: '' };

export function getChildLocation(parent: FieldLocation, name: string, label: string): FieldLocation {
  return {
    path: parent.path ? `${parent.path}.${name}` : name,
    label: parent.label && label ? `${parent.label} › ${label}` : parent.label || label,
  };
}

/** `parent` is the location of the object that holds the list `name`. */
export function getElementLocation(
  parent: FieldLocation,
  [name, field]: [string, ListField],
  { key, index }: { key: string; index: number },
): FieldLocation {
  return getChildLocation(parent, `${name}.${key}`, `${field.elementLabel} ${index + 1}`);
}

export const getElementField = ({ fields }: ListField): GroupField => ({ type: 'group', label: '', fields });

export const getItemFields = (item: Item): Fields => ITEM_FIELDS[getItemKind(item)];

export function toTree(item: Item): Tree {
  return isProgramme(item) ? { ...item, plan: listDays(item) } : item;
}

/** Applies `update` to the tree of `item`, and converts the result back. */
export function updateTree<Updated extends Item>(item: Updated, update: (fields: Fields, tree: Tree) => Tree): Updated {
  const tree = update(getItemFields(item), toTree(item));
  if (!isProgramme(item)) return { ...item, ...tree };
  const days = tree.plan as Day[];
  return { ...item, ...tree, ...splitDays(days), days: Math.max(1, days.length) };
}

export interface Leaf<LeafField = TextField | DataField, Value = unknown> extends FieldLocation {
  field: LeafField;
  value: Value;
}
export type TextLeaf = Leaf<TextField, DraftText>;

const isTextLeaf = (leaf: Leaf): leaf is TextLeaf => leaf.field.type === 'text';
const isDataLeaf = (leaf: Leaf): leaf is Leaf<DataField> => leaf.field.type !== 'text';

function mapLeaves(fields: Fields, tree: Tree, parent: FieldLocation, mapLeaf: (leaf: Leaf) => unknown): Tree {
  const result = { ...tree };
  for (const [name, field] of Object.entries(fields)) {
    const value = tree[name];
    if (value === undefined || value === null) continue;
    const location = getChildLocation(parent, name, field.label);
    if (field.type === 'list') {
      result[name] = (value as ListElement[]).map((element, index) => {
        const elementLocation = getElementLocation(parent, [name, field], { key: element.key, index });
        return mapLeaves(field.fields, element, elementLocation, mapLeaf);
      });
    } else if (field.type === 'group') {
      result[name] = mapLeaves(field.fields, value as Tree, location, mapLeaf);
    } else {
      result[name] = mapLeaf({ path: location.path, label: location.label, field, value });
    }
  }
  return result;
}

function listLeaves(item: Item): Leaf[] {
  const leaves: Leaf[] = [];
  mapLeaves(getItemFields(item), toTree(item), ROOT_LOCATION, (leaf) => leaves.push(leaf));
  return leaves;
}

export const listTexts = (item: Item): TextLeaf[] => listLeaves(item).filter(isTextLeaf);

export const listDataLeaves = (item: Item): Leaf<DataField>[] => listLeaves(item).filter(isDataLeaf);

export function mapTexts<Mapped extends Item>(item: Mapped, mapText: (leaf: TextLeaf) => DraftText): Mapped {
  return updateTree(item, (fields, tree) =>
    mapLeaves(fields, tree, ROOT_LOCATION, (leaf) => (isTextLeaf(leaf) ? mapText(leaf) : leaf.value)),
  );
}
