import { describe, expect, it } from 'vitest';
import { resolveVariant } from '../../src/domain/adaptation/resolveVariant';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { createExercise, createExerciseWithVariant } from '../support/builders';
import { createAdaptationContext } from '../support/largeCatalogue';

const plie = createExerciseWithVariant({ id: 'plie', cautions: ['knees'], alternateVideoId: 'video-alt-plie' });
const rememberVariant = (variant, id = 'plie') => ({ variantChoices: new Map([[id, variant]]) });

function resolve(exercise, context) {
  const { variant, variantReason } = resolveVariant(exercise, createAdaptationContext(context));
  return [variant, variantReason];
}

describe('applyVariant', () => {
  it('takes the texts, cautions and media from the easier variant', () => {
    expect(applyVariant(plie, 'easier')).toMatchObject({
      id: 'plie',
      musicTrackId: 'piano-plie',
      setup: 'Set-up of easier-plie',
      cautions: [],
      videoId: 'video-easier-plie',
      alternateVideoId: null,
    });
  });

  it('returns an exercise that has no easier variant unchanged', () => {
    const exercise = createExercise();
    expect(applyVariant(exercise, 'easier')).toBe(exercise);
  });
});

describe('resolveVariant', () => {
  it.each([
    ['starts standard', {}, ['standard', 'default']],
    ['follows the setting', { startEasier: true }, ['easier', 'setting']],
    ['follows a remembered choice', rememberVariant('easier'), ['easier', 'remembered']],
    [
      'prefers a remembered choice to the setting',
      { startEasier: true, ...rememberVariant('standard') },
      ['standard', 'remembered'],
    ],
    [
      'prefers a concern to a remembered choice',
      { concerns: ['knees'], ...rememberVariant('standard') },
      ['easier', 'goEasy'],
    ],
    ['ignores a concern that neither variant raises', { concerns: ['back'] }, ['standard', 'default']],
    ['falls back to the downloaded variant offline', { offlineKeys: new Set(['plie/easier']) }, ['easier', 'offline']],
    [
      'keeps the choice offline if nothing is downloaded',
      { startEasier: true, offlineKeys: new Set() },
      ['easier', 'setting'],
    ],
  ])('%s', (_, context, expected) => {
    expect(resolve(plie, context)).toEqual(expected);
  });

  it('plays an exercise with no easier variant as standard', () => {
    const context = { startEasier: true, ...rememberVariant('easier', 'filmed') };
    expect(resolve(createExercise({ id: 'filmed' }), context)).toEqual(['standard', 'default']);
  });

  it.each([
    ['knees', { cautions: ['knees'] }],
    ['floor', { position: 'lying' }],
  ])('avoids an easier variant that adds the concern %s', (concern, variantFields) => {
    const exercise = createExerciseWithVariant({}, variantFields);
    expect(resolve(exercise, { concerns: [concern], startEasier: true })).toEqual(['standard', 'goEasy']);
  });

  it('plays the easier variant if both raise the concern', () => {
    const exercise = createExerciseWithVariant({ cautions: ['knees'] }, { cautions: ['knees'] });
    const resolved = resolveVariant(exercise, createAdaptationContext({ concerns: ['knees'] }));
    expect(resolved).toEqual({ variant: 'easier', variantReason: 'goEasy', concerns: ['knees'] });
  });

  it('reports the concerns of the only downloaded variant', () => {
    const context = createAdaptationContext({ concerns: ['knees'], offlineKeys: new Set(['plie']) });
    expect(resolveVariant(plie, context)).toEqual({
      variant: 'standard',
      variantReason: 'offline',
      concerns: ['knees'],
    });
  });
});
