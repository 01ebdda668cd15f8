import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import type { DraftIndex } from '../draftIndex';

export function getTotalSeconds(ids: readonly string[], exercisesById: DraftIndex['exercisesById']): number {
  return sumDurationSec(ids.flatMap((id) => exercisesById.get(id) ?? []));
}

export function moveElement<Element>(list: readonly Element[], fromIndex: number, toIndex: number): Element[] {
  return list.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...list.slice(fromIndex, fromIndex + 1));
}
