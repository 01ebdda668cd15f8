import { Router } from 'express';
import { starterCatalogue } from '../../../content/catalogue';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { createCache, DEFAULT_CACHE_DIR } from './cache';
import { mediaIdsByNeed } from './need';
import { createRecipeBook } from './recipes';
import { createWorkshop, type Order } from './workshop';

interface MediaLibraryOptions {
  cacheDir?: string;
  /** The published or draft exercise that uses a voice id, so that an editor's words are the ones spoken. */
  findExercise?: (voiceId: string, options: { draft: boolean }) => Promise<AuthoredExercise | undefined>;
}

export interface MediaLibrary {
  /** Serves `GET /:id`, rendering the file first if need be. `?draft` speaks an exercise's unpublished words. */
  router: Router;
  /** What a newcomer's first class needs in English. */
  firstClassIds: string[];
  /** All of the starter catalogue's media, the soonest needed first. */
  allIds: string[];
  /** Renders those that are missing, and answers with the path of each. */
  ready: (ids: string[]) => Promise<string[]>;
  /** Renders everything else in spare time, until done or closed. Failures are logged, never thrown. */
  warm: () => Promise<void>;
  close: () => Promise<void>;
}

export function createMediaLibrary(options: MediaLibraryOptions = {}): MediaLibrary {
  const { cacheDir = DEFAULT_CACHE_DIR, findExercise } = options;
  const catalogue = starterCatalogue();
  const { firstClassIds, allIds } = mediaIdsByNeed(catalogue);
  const recipeOf = createRecipeBook(catalogue.exercises);
  const cache = createCache(cacheDir);
  const workshop = createWorkshop();
  let closed = false;

  function orderOf(id: string): Order {
    const recipe = recipeOf(id);
    if (!recipe) throw new Error(`No sample media has the id ${id}`);
    return { recipe, file: cache.pathOf(recipe) };
  }

  async function editedRecipeOf(id: string, draft: boolean) {
    const recipe = recipeOf(id);
    return recipe && recipe.kind !== 'voice' ? recipe : recipeOf(id, await findExercise?.(id, { draft }));
  }

  async function inBackground(what: string, work: () => Promise<void>) {
    try {
      if (!closed) await work();
    } catch (error) {
      if (!closed) console.error(`Could not ${what}:`, error);
    }
  }

  const router = Router().get('/:id', async (request, response) => {
    const listener = new AbortController();
    response.on('close', () => listener.abort());
    const recipe = await editedRecipeOf(request.params.id, 'draft' in request.query);
    if (!recipe) return void response.status(404).type('text').send('No sample media has that id');

    const file = cache.pathOf(recipe);
    try {
      await workshop.makeNow({ recipe, file }, listener.signal);
      response.sendFile(file, { dotfiles: 'allow' });
    } catch (error) {
      if (!listener.signal.aborted) throw error;
    }
  });

  return {
    router,
    firstClassIds,
    allIds,
    async ready(ids) {
      const orders = ids.map(orderOf);
      await Promise.all(orders.map(workshop.makeSoon));
      return orders.map(({ file }) => file);
    },
    async warm() {
      await inBackground('tidy the cache', () => cache.removeOutdated(new Set(allIds.map((id) => orderOf(id).file))));
      for (const id of allIds) await inBackground(`render ${id}`, () => workshop.makeWhenIdle(orderOf(id)));
    },
    async close() {
      closed = true;
      await workshop.close();
    },
  };
}
