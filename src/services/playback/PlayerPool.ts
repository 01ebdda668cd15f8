import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import type { ClassPlan } from '../../domain/classes/request';
import { ExercisePlayer } from './ExercisePlayer';
import type { PlayerDependencies } from './loadTracks';

export type Playlist = Pick<ClassPlan, 'exercises' | 'variants'>;

/** The open players of a class, by step index. Each opens in the variant last requested for its exercise. */
export class PlayerPool {
  private readonly players = new Map<number, ExercisePlayer>();
  private readonly variants: Map<string, Variant>;

  constructor(
    private readonly dependencies: PlayerDependencies,
    private readonly playlist: Playlist,
  ) {
    this.variants = new Map(Object.entries(playlist.variants));
  }

  get(stepIndex: number | null): ExercisePlayer | undefined {
    return stepIndex === null ? undefined : this.players.get(stepIndex);
  }

  list(): ExercisePlayer[] {
    return [...this.players.values()];
  }

  getVariant(stepIndex: number): Variant {
    const exercise = this.playlist.exercises[stepIndex];
    return (exercise && this.variants.get(exercise.id)) ?? 'standard';
  }

  setVariant(exercise: Exercise, variant: Variant): void {
    this.variants.set(exercise.id, variant);
  }

  /** Keeps a player that is already open, unless an earlier step with the same exercise has changed the variant. */
  open(stepIndex: number): void {
    const exercise = this.playlist.exercises[stepIndex];
    const variant = this.getVariant(stepIndex);
    const player = this.players.get(stepIndex);
    if (!exercise || player?.switcher.getRequestedRendition().variant === variant) return;
    player?.release();
    this.players.set(stepIndex, new ExercisePlayer(this.dependencies, exercise, variant));
  }

  releaseAllExcept(stepIndexes: readonly (number | null)[]): void {
    for (const [stepIndex, player] of this.players) {
      if (stepIndexes.includes(stepIndex)) continue;
      player.release();
      this.players.delete(stepIndex);
    }
  }
}
