import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { startMediaServer } from '../support/mediaServer';

const { exercises } = buildStarterCatalogue();
const exercise = exercises.find(({ id }) => id === 'marching-on-the-spot');

async function startServer(options) {
  const server = await startMediaServer(options);
  onTestFinished(server.close);
  return server;
}

/** Each file's content is its recipe as JSON. */
async function startServerWithFakePool(options) {
  const run = vi.fn(async (recipe) => Buffer.from(JSON.stringify(recipe)));
  const server = await startServer({ createPool: () => ({ run, destroy: vi.fn() }), ...options });
  return { ...server, run };
}

describe('the media route', () => {
  it('answers a range request with that range', async () => {
    const { fetchMedia } = await startServerWithFakePool();
    const response = await fetchMedia(exercise.videoId, { headers: { Range: 'bytes=9-13' } });
    expect([response.status, await response.text()]).toEqual([206, 'video']);
  });

  it.each([
    [exercise.videoId, 'video/mp4'],
    [exercise.posterId, 'image/webp'],
    [exercise.voiceTrackIds.nl, 'audio/mpeg'],
    [exercise.musicTrackId, 'audio/mpeg'],
  ])('serves %s as %s', async (id, expected) => {
    const { fetchMedia } = await startServerWithFakePool();
    expect((await fetchMedia(id)).headers.get('Content-Type')).toBe(expected);
  });

  it.each(['video-unknown', 'piano-waltz99-90bpm-4-16-2-78s', 'piano-waltz1-90bpm-4-16-2-99999s'])(
    'answers 404 for %s',
    async (id) => {
      const { fetchMedia } = await startServerWithFakePool();
      expect((await fetchMedia(id)).status).toBe(404);
    },
  );

  it('serves a repeated request from the cache', async () => {
    const { fetchMedia, run } = await startServerWithFakePool();
    await fetchMedia(exercise.videoId);
    await fetchMedia(exercise.videoId);
    expect(run).toHaveBeenCalledOnce();
  });

  it('renders again after a failed render', async () => {
    const { fetchMedia, run } = await startServerWithFakePool();
    run.mockRejectedValueOnce(new Error('The encoder failed'));
    const responses = [await fetchMedia(exercise.videoId), await fetchMedia(exercise.videoId)];
    expect(responses.map(({ status }) => status)).toEqual([500, 200]);
  });
});

describe('an edited cue', () => {
  const editedText = 'Lift the knees higher.';
  const edited = { ...exercise, cues: [{ atSec: 12, text: { en: editedText } }] };
  const voiceId = exercise.voiceTrackIds.en;

  it('replaces the cached voice once it is published', async () => {
    const findExercise = vi.fn().mockResolvedValueOnce(exercise).mockResolvedValue(edited);
    const { fetchMedia } = await startServerWithFakePool({ findExercise });
    expect(await (await fetchMedia(voiceId)).text()).not.toContain(editedText);
    expect(await (await fetchMedia(voiceId)).text()).toContain(editedText);
  });

  it('is spoken only with ?draft until it is published', async () => {
    const findExercise = async (_id, { draft }) => (draft ? edited : exercise);
    const { fetchMedia } = await startServerWithFakePool({ findExercise });
    expect(await (await fetchMedia(`${voiceId}?draft`)).text()).toContain(editedText);
    expect(await (await fetchMedia(voiceId)).text()).not.toContain(editedText);
  });
});

describe('the library', () => {
  it('lists every media id of the catalogue', async () => {
    const { library } = await startServerWithFakePool();
    const expected = JSON.stringify(buildStarterCatalogue()).match(
      /(?<=")(video|poster|cover|term|voice|piano)-[\w-]+(?=")/g,
    );
    expect(library.allIds.toSorted()).toEqual([...new Set(expected)].sort());
  });

  it('renders every media kind in real worker processes', async () => {
    const { fetchMedia } = await startServer();
    const readHeader = async (id) => Buffer.from(await (await fetchMedia(id)).arrayBuffer()).toString('latin1', 0, 12);
    const ids = [exercise.videoId, exercise.posterId, 'term-passe', exercise.voiceTrackIds.en, exercise.musicTrackId];
    const mp3FrameSync = expect.stringMatching(/^\xff[\xe0-\xff]/);
    expect(await Promise.all(ids.map(readHeader))).toEqual([
      expect.stringContaining('ftyp'),
      expect.stringContaining('WEBP'),
      expect.stringContaining('WEBP'),
      mp3FrameSync,
      mp3FrameSync,
    ]);
  });

  it('rejects a render that close() interrupts', async () => {
    const { library } = await startServer();
    const outcome = Promise.allSettled([library.ready(['video-developpe-en-croix'])]);
    await library.ready([exercise.posterId]);
    await library.close();
    expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  });
});
