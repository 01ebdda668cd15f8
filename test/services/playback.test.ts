import { describe, expect, test, vi } from 'vitest';
import { computeOutcome } from '../../src/domain/classes/attempt';
import { countdownOf, noProgressIn, statusOf } from '../../src/domain/player/classRun';
import { Playback } from '../../src/services/playback/Playback';
import { createExercise } from '../support/builders';
import { aPlayableStore, someOutputs } from '../support/fakeMedia';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';

const SETTINGS = {
  language: 'en',
  textLanguage: 'en',
  musicVolume: 0.8,
  voiceVolume: 1,
  ownMusic: false,
  phoneVoice: false,
  restSec: 0,
  offline: false,
};

async function aClass({
  exercises = ['a', 'b', 'c'].map((id) => createExercise({ id })),
  media = aPlayableStore(),
  players = {},
  from = {},
  tickLateMs = 0,
  ...chosen
} = {}) {
  const phone = createFakeDevice();
  const { device } = phone.services();
  const clock = { ...phone.clock, every: (ms, tick) => phone.clock.every(ms + tickLateMs, tick) };
  const outputs = someOutputs(clock, players);
  const settings = { ...SETTINGS, ...chosen };
  const ports = { clock, device, outputs, media: media ?? undefined };
  const playback = new Playback(exercises, { ...noProgressIn(exercises), ...from }, settings, ports);
  const stop = playback.start();
  await flushPromises();
  return {
    phone,
    outputs,
    media,
    playback,
    stop,
    run: () => playback.getSnapshot().run,
    send: (type) => playback.send({ type }),
    choose: (change) => playback.configure({ ...settings, ...change }),
    heard: () =>
      outputs
        .playing()
        .map(({ uri }) => uri)
        .sort(),
    async wait(seconds, strideMs = 250) {
      for (let ms = seconds * 1000; ms > 0; ms -= strideMs) {
        clock.advance(Math.min(ms, strideMs));
        await flushPromises();
      }
    },
  };
}

function spreadMs(outputs) {
  const positions = outputs.playing().map((track) => track.positionSec());
  expect(positions).toHaveLength(3);
  return (Math.max(...positions) - Math.min(...positions)) * 1000;
}

describe('playing a class', () => {
  test('starts video, voice and piano together, from the device where it can', async () => {
    const { heard } = await aClass({ media: aPlayableStore({ downloaded: ['video-a'] }) });
    expect(heard()).toEqual(['file://video-a', 'stream://piano-a', 'stream://voice-a-en']);
  });

  test('seeks the next video once in the last 3 seconds, to restart a suspended decoder', async () => {
    const { wait, outputs } = await aClass();
    await wait(56.5);
    expect(outputs.track('video-b').seeks).toBe(0);
    await wait(3);
    expect(outputs.track('video-b').seeks).toBe(1);
  });

  test('has the next exercise loaded, so that it starts on the very tick that ends this one', async () => {
    const { wait, phone, heard } = await aClass();
    await wait(59.9);
    phone.clock.advance(150);
    expect(heard()).toEqual(['stream://piano-b', 'stream://video-b', 'stream://voice-b-en']);
  });

  test('leaving the foreground 10 s into a minute pauses silently at 50 s, and time away earns nothing', async () => {
    const { wait, phone, heard, run } = await aClass();
    await wait(10);
    phone.setForeground(false);
    await wait(120);
    phone.setForeground(true);
    await wait(1);
    expect([statusOf(run()), heard()]).toEqual(['paused', []]);
    expect(countdownOf(run()).seconds).toBeCloseTo(50);
    expect(computeOutcome(run().steps).durationSec).toBe(10);
  });

  test('an hour with every tick 15 ms late and a 3 s stall plays its length, on six players at most', async () => {
    const exercises = Array.from({ length: 72 }, (_, n) => createExercise({ id: `${n}`, durationSec: 50 }));
    const { wait, outputs, run, stop } = await aClass({ exercises, tickLateMs: 15 });
    await wait(20);
    outputs.track('video-0').become('loading');
    await wait(3);
    outputs.track('video-0').become('ready');
    while (!run().ended) {
      await wait(10, 10_000);
      expect(outputs.live().length).toBeLessThanOrEqual(6);
    }
    expect(Math.abs(run().atMs - 3_603_000)).toBeLessThan(100);
    expect(computeOutcome(run().steps)).toMatchObject({ durationSec: 3600, exercisesDone: 72 });
    expect(outputs.playing()).toEqual([]);
    stop();
    expect(outputs.live()).toEqual([]);
  });

  test('keeps tracks that start unevenly within 80 ms, after pauses, a skip, a stall and slow motion', async () => {
    const lagMsOf = (uri) => (uri.includes('video') ? 10 : uri.includes('piano') ? 180 : 90);
    const { wait, send, outputs } = await aClass({ players: { lagMsOf } });
    const stall = (status) => () => outputs.track('video-b').become(status);
    const upsets = [
      ['pause', 'resume'],
      ['pause', 'resume'],
      ['skip'],
      [stall('loading'), stall('ready')],
      ['toggleSlow'],
    ];
    for (const moves of upsets) {
      for (const move of moves) {
        if (typeof move === 'string') send(move);
        else move();
        await wait(2);
      }
      expect(spreadMs(outputs)).toBeLessThan(80);
    }
    expect(outputs.track('video-b').seeks).toBe(0);
  });

  test('loops a short video and piano without seeking, and lets the voice end', async () => {
    const { wait, outputs, heard } = await aClass({ players: { lengthSecOf: () => 8 } });
    await wait(30);
    expect(heard()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.opened.map(({ seeks }) => seeks)).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test('takes every track to the saved position, and back to the start on "back"', async () => {
    const { outputs, send } = await aClass({ from: { stepIndex: 1, positionSec: 21 } });
    const positions = () => outputs.playing().map((track) => track.positionSec());
    expect(positions()).toEqual([21, 21, 21]);
    send('back');
    expect(positions()).toEqual([0, 0, 0]);
  });

  test('pauses when the system stops the sound', async () => {
    const { outputs, run, heard } = await aClass();
    outputs.track('piano-a').interrupt();
    expect([statusOf(run()), heard()]).toEqual(['paused', []]);
  });

  test('leaves no player behind when skipped through faster than anything can load', async () => {
    const { send, stop, outputs } = await aClass();
    for (const type of ['skip', 'skip', 'back']) send(type);
    stop();
    await flushPromises();
    expect(outputs.live()).toEqual([]);
  });
});

describe('a video that fails', () => {
  const triesOf = (outputs, id) => outputs.opened.filter(({ uri }) => uri.endsWith(id)).length;

  test('is retried once, then waits in silence to be tried again', async () => {
    const { outputs, run, heard, media, playback, wait } = await aClass({
      media: aPlayableStore({ broken: ['video-a'] }),
    });
    await wait(5);
    expect([statusOf(run()), triesOf(outputs, 'video-a'), heard(), outputs.said]).toEqual(['failed', 2, [], []]);
    media.broken.clear();
    playback.retry();
    await flushPromises();
    expect(statusOf(run())).toBe('playing');
  });

  test('goes on from where it broke off', async () => {
    const { outputs, wait } = await aClass();
    await wait(20);
    outputs.track('video-a').become('failed');
    await flushPromises();
    expect(outputs.track('video-a').positionSec()).toBeCloseTo(20);
    expect(spreadMs(outputs)).toBeLessThan(1);
  });

  test('gets a new try on its turn if it failed while preloading', async () => {
    const { wait, media, run } = await aClass({ media: aPlayableStore({ broken: ['video-b'] }) });
    await wait(30);
    media.broken.clear();
    await wait(31);
    expect([run().stepIndex, statusOf(run())]).toEqual([1, 'playing']);
  });

  const createPreparingStore = () => ({ ...aPlayableStore(), getStreamUrl: vi.fn(() => new Promise(() => {})) });

  test.each([
    { offline: false, expected: 'loading' },
    { offline: true, expected: 'failed' },
  ])('to get a URL for a minute is $expected when offline is $offline', async ({ offline, expected }) => {
    const { wait, run } = await aClass({ media: createPreparingStore(), offline });
    await wait(60);
    expect(statusOf(run())).toBe(expected);
  });

  test('to get a URL has its request aborted when the class stops', async () => {
    const { media, stop } = await aClass({ media: createPreparingStore() });
    const [, signal] = media.getStreamUrl.mock.calls.find(([mediaId]) => mediaId === 'video-a');
    expect(signal.aborted).toBe(false);
    stop();
    expect(signal.aborted).toBe(true);
  });

  test.each([
    { offline: false, seconds: 20 },
    { offline: true, seconds: 3 },
  ])('by hanging is given up after $seconds s when offline is $offline', async ({ offline, seconds }) => {
    const { wait, run } = await aClass({ media: aPlayableStore({ hanging: ['video-a'] }), offline });
    await wait(seconds - 0.5);
    expect(statusOf(run())).toBe('loading');
    await wait(1);
    expect(statusOf(run())).toBe('failed');
  });
});

describe('the sound', () => {
  test('is the English voice when the Dutch one fails', async () => {
    const { heard } = await aClass({ language: 'nl', media: aPlayableStore({ broken: ['voice-a-nl'] }) });
    expect(heard()).toContain('stream://voice-a-en');
  });

  test('is whichever voice was downloaded when offline, but the chosen one when online', async () => {
    const choice = { language: 'nl', media: aPlayableStore({ downloaded: ['voice-a-ru'] }) };
    expect((await aClass({ ...choice, offline: true })).heard()).toContain('file://voice-a-ru');
    expect((await aClass(choice)).heard()).toContain('stream://voice-a-nl');
  });

  test('keeps the piano when no voice track plays, and has the phone read each line once', async () => {
    const { heard, outputs, wait } = await aClass({ media: aPlayableStore({ broken: ['voice-a-en'] }) });
    await wait(20);
    expect(heard()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.said.map(({ text }) => text)).toEqual(['Title of a. Set-up of a', 'Cue of a']);
  });

  test('is not waited for beyond two seconds, and joins in at the right place', async () => {
    const { outputs, wait, run } = await aClass({ media: aPlayableStore({ hanging: ['piano-a'] }) });
    await wait(5);
    expect(run().positionSec).toBeCloseTo(3);
    outputs.track('piano-a').become('ready');
    expect(spreadMs(outputs)).toBeLessThan(1);
  });

  test('is the phone’s voice by choice, in the language of the text, and stops on pause', async () => {
    const { heard, outputs, send } = await aClass({ phoneVoice: true, language: 'nl', textLanguage: 'ru' });
    expect(heard()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.said).toMatchObject([{ text: 'Title of a (ru). Set-up of a', language: 'ru' }]);
    send('pause');
    expect(outputs.speaking).toBe(false);
  });

  test('dips the piano under a cue, in proportion to the learner’s volume', async () => {
    const { outputs, wait, choose } = await aClass();
    await wait(6);
    expect(outputs.track('piano-a').volume).toBe(0.8);
    await wait(2.5);
    expect(outputs.track('piano-a').volume).toBe(0.36);
    choose({ musicVolume: 0.4 });
    expect(outputs.track('piano-a').volume).toBe(0.18);
  });

  test('drops the piano and lets another app play when the learner turns to their own music', async () => {
    const { outputs, heard, choose } = await aClass();
    expect(outputs.shared).toBe(false);
    choose({ ownMusic: true });
    expect([outputs.shared, heard()]).toEqual([true, ['stream://video-a', 'stream://voice-a-en']]);
  });

  test('is the phone’s voice alone with no media store, and the class runs to its end', async () => {
    const { outputs, wait, run } = await aClass({ media: null });
    await wait(180.1);
    expect([run().ended, outputs.opened.length, outputs.said.length]).toEqual([true, 0, 6]);
  });
});
