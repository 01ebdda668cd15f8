import { createContext, use } from 'react';
import type { Item } from '../../src/domain/admin/item';
import type { FieldProblem } from '../../src/domain/admin/problems';

interface EditorState {
  /** The form's values, with their outdated translations marked. */
  item?: Item;
  /** Publish validation results. Unlike form errors, they do not block saving. */
  problems: readonly FieldProblem[];
  savedVersion?: string;
}

export const EditorContext = createContext<EditorState>({ problems: [] });

export const useEditorState = () => use(EditorContext);
