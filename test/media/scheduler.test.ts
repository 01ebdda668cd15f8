import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createScheduler } from '../../dev/media/library/scheduler';

let directory, scheduler, renders;

/** A pool whose renders stay pending until the test calls `finish`. */
function createManualPool() {
  const destruction = new AbortController();
  return {
    run: ({ name }, { signal }) =>
      new Promise((resolve, reject) => {
        renders.push({ name, signal, finish: () => resolve(Buffer.from(name)) });
        for (const source of [signal, destruction.signal])
          source.addEventListener('abort', () => reject(source.reason));
      }),
    destroy: async () => destruction.abort(new Error('The pool is destroyed')),
  };
}

const createJob = (kind, name) => ({ recipe: { kind, name }, outputFile: path.join(directory, name) });
const submitJob = (kind, name, options) => Promise.allSettled([scheduler.render(createJob(kind, name), options)]);
const submitBackgroundJob = (name) => Promise.allSettled([scheduler.renderInBackground(createJob('video', name))]);
const getStartedNames = () => renders.map(({ name }) => name);

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'aplomb-scheduler-'));
  renders = [];
  scheduler = createScheduler(createManualPool);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
});

afterEach(async () => {
  vi.useRealTimers();
  await scheduler.close();
  await rm(directory, { recursive: true });
});

describe('with every video process busy', () => {
  beforeEach(() => {
    for (const name of ['first', 'second', 'queued']) submitJob('video', name);
  });

  it.each(['picture', 'voice', 'piano'])('a %s starts at once', (kind) => {
    submitJob(kind, kind);
    expect(getStartedNames()).toEqual(['first', 'second', kind]);
  });

  it('a requested video starts before the queued ones', async () => {
    submitJob('video', 'requested', { priority: 1 });
    renders[0].finish();
    await vi.waitFor(() => expect(getStartedNames()).toEqual(['first', 'second', 'requested']));
  });

  it('a request that aborts while queued is dropped', async () => {
    const request = new AbortController();
    submitJob('video', 'aborted', { priority: 1, signal: request.signal });
    request.abort();
    renders[0].finish();
    await vi.waitFor(() => expect(getStartedNames()).toEqual(['first', 'second', 'queued']));
  });
});

describe('a render whose request aborts', () => {
  beforeEach(() => {
    const request = new AbortController();
    submitJob('video', 'clip', { signal: request.signal });
    request.abort();
  });

  it('is cancelled', () => {
    vi.runAllTimers();
    expect(renders[0].signal.aborted).toBe(true);
  });

  it('continues for a retry', () => {
    submitJob('video', 'clip', { signal: new AbortController().signal });
    vi.runAllTimers();
    expect(renders.map(({ signal }) => signal.aborted)).toEqual([false]);
  });
});

describe('a background render', () => {
  it('continues during a foreground job for another file', () => {
    submitBackgroundJob('background');
    submitJob('video', 'foreground');
    expect(renders.map(({ signal }) => signal.aborted)).toEqual([false, false]);
  });

  it('is taken over by a foreground job for the same file', async () => {
    const completion = submitBackgroundJob('clip');
    submitJob('video', 'clip');
    renders[1].finish();
    await completion;
    expect([renders[0].signal.aborted, existsSync(path.join(directory, 'clip'))]).toEqual([true, true]);
  });

  it('starts only when the foreground jobs are done', async () => {
    submitJob('picture', 'foreground');
    submitBackgroundJob('background');
    expect(getStartedNames()).toEqual(['foreground']);
    renders[0].finish();
    await vi.waitFor(() => expect(getStartedNames()).toEqual(['foreground', 'background']));
  });
});
