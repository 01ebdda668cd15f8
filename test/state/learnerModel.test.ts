import fc from 'fast-check';
import { test } from 'vitest';
import { selectIsClassPlaying } from '../../src/state/selectors/deviceStatus';
import { flushPromises } from '../support/fakeDevice';
import { EXTERNAL_COMMANDS, PLAYER_COMMANDS, SCREEN_COMMANDS } from '../support/learnerModel/commands';
import { STATE_CHECKS } from '../support/learnerModel/invariants';
import { createWorld } from '../support/learnerModel/world';

const HISTORY_COUNT = Number(process.env.HISTORIES ?? 60);
const NO_TIMEOUT = 0;
const COMMANDS = { ...SCREEN_COMMANDS, ...PLAYER_COMMANDS, ...EXTERNAL_COMMANDS };

const createCommandArbitrary = (commands) =>
  fc.oneof(
    ...Object.entries({ ...commands, ...EXTERNAL_COMMANDS }).map(([name, { weight = 1, value }]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), value ?? fc.constant(undefined)),
    })),
  );

/** A step holds a command for either state of the player, so that none is discarded as impossible. */
const anyStep = fc.record({
  onScreen: createCommandArbitrary(SCREEN_COMMANDS),
  inPlayer: createCommandArbitrary(PLAYER_COMMANDS),
});

async function checkHistory(steps) {
  const world = await createWorld();
  const trace = [];
  try {
    for (const { onScreen, inPlayer } of steps) {
      // With a frozen clock, consecutive edits would get timestamps that are ahead of later ones.
      COMMANDS.advanceClock.apply(world, 1);
      const [name, value] = world.app.select(selectIsClassPlaying) ? inPlayer : onScreen;
      trace.push(`${name}(${JSON.stringify(value) ?? ''})`);
      await COMMANDS[name].apply(world, value);
      await flushPromises();
      for (const check of STATE_CHECKS) check(world);
    }
  } catch (cause) {
    throw new Error(`Failed after ${trace.join(', ')}`, { cause });
  } finally {
    world.app.close();
  }
}

test(
  'the store matches the model through any sequence of classes, choices and external events',
  () => {
    const anyHistory = fc.array(anyStep, { minLength: 1, maxLength: 100, size: 'max' });
    return fc.assert(fc.asyncProperty(anyHistory, checkHistory), { numRuns: HISTORY_COUNT });
  },
  NO_TIMEOUT,
);
