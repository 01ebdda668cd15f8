import { Router } from 'express';
import { buildStarterCatalogue } from '../../../content/catalogue';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { buildRendererBundle } from './bundle';
import { DEFAULT_CACHE_DIR, getCachePath, removeStaleFiles } from './cache';
import { prioritizeMediaIds } from './priority';
import { createRecipeFinder, type Recipe } from './recipes';
import type { RenderJob } from './renderQueue';
import { createScheduler } from './scheduler';
import { createWorkerPool } from './workerPool';

/** An HTTP request runs before the jobs that `ready` queued. */
const REQUEST_PRIORITY = 1;

interface MediaLibraryOptions {
  cacheDir?: string;
  /** The published or draft exercise that uses a voice id, so that an editor's words are the ones spoken. */
  findExercise?: (voiceId: string, options: { draft: boolean }) => Promise<AuthoredExercise | undefined>;
  createPool?: typeof createWorkerPool;
}

export interface MediaLibrary {
  /** Serves `GET /:id`, rendering the file first if need be. `?draft` speaks an exercise's unpublished words. */
  router: Router;
  /** What `npm run dev` waits for: every cover, and the start of a newcomer's first class in English. */
  startupIds: string[];
  /** `startupIds` and the rest of that class. */
  firstClassIds: string[];
  /** All of the starter catalogue's media, the soonest needed first. */
  allIds: string[];
  /** Renders the `ids` that are not cached, and returns the path of each. */
  ready: (ids: string[]) => Promise<string[]>;
  /** Renders everything else in the background, until done or `signal` aborts. Failures are logged, never thrown. */
  warm: (signal: AbortSignal) => Promise<void>;
  close: () => Promise<void>;
}

export function createMediaLibrary(options: MediaLibraryOptions = {}): MediaLibrary {
  const { cacheDir = DEFAULT_CACHE_DIR, findExercise, createPool = createWorkerPool } = options;
  const bundle = buildRendererBundle();
  const catalogue = buildStarterCatalogue();
  const { startupIds, firstClassIds, allIds } = prioritizeMediaIds(catalogue);
  const findRecipe = createRecipeFinder(catalogue.exercises);
  const scheduler = createScheduler(createPool);

  async function createJob(recipe: Recipe): Promise<RenderJob> {
    const { workerFile, versions } = await bundle;
    return { recipe, workerFile, outputFile: getCachePath(cacheDir, recipe, versions[recipe.kind]) };
  }

  async function createStarterJob(id: string): Promise<RenderJob> {
    const recipe = findRecipe(id);
    if (!recipe) throw new Error(`No sample media has the id ${id}`);
    return createJob(recipe);
  }

  async function findEditedRecipe(id: string, draft: boolean) {
    const recipe = findRecipe(id);
    return recipe && recipe.kind !== 'voice' ? recipe : findRecipe(id, await findExercise?.(id, { draft }));
  }

  async function pruneCache() {
    const jobs = await Promise.all(allIds.map(createStarterJob));
    await removeStaleFiles(cacheDir, new Set(jobs.map(({ outputFile }) => outputFile)));
  }

  const router = Router().get('/:id', async (request, response) => {
    const connection = new AbortController();
    response.on('close', () => connection.abort());
    const recipe = await findEditedRecipe(request.params.id, 'draft' in request.query);
    if (!recipe) return void response.status(404).type('text').send('No sample media has that id');
    // Publishing asks only whether the id exists.
    if ('probe' in request.query) return void response.status(204).end();

    const job = await createJob(recipe);
    try {
      await scheduler.render(job, { priority: REQUEST_PRIORITY, signal: connection.signal });
      response.sendFile(job.outputFile, { dotfiles: 'allow' });
    } catch (error) {
      if (!connection.signal.aborted) throw error;
    }
  });

  return {
    router,
    startupIds,
    firstClassIds,
    allIds,
    async ready(ids) {
      const jobs = await Promise.all(ids.map(createStarterJob));
      await Promise.all(jobs.map((job) => scheduler.render(job)));
      return jobs.map(({ outputFile }) => outputFile);
    },
    async warm(signal) {
      await runAndLogFailure('prune the media cache', signal, pruneCache);
      for (const id of allIds) {
        await runAndLogFailure(`render ${id}`, signal, async () =>
          scheduler.renderInBackground(await createStarterJob(id)),
        );
      }
    },
    close: () => scheduler.close(),
  };
}

async function runAndLogFailure(description: string, signal: AbortSignal, task: () => Promise<void>) {
  try {
    if (!signal.aborted) await task();
  } catch (error) {
    if (!signal.aborted) console.error(`Could not ${description}:`, error);
  }
}
