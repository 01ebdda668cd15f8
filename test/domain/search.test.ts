import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NO_FILTERS, passes } from '../../src/domain/search/filters';
import { createSearch } from '../../src/domain/search/search';
import { createExercise } from '../support/builders';

const named = (id, [en, nl, ru], traits = {}) => createExercise({ id, title: { en, nl, ru }, ...traits });
const exercises = [
  named('tendu-plie', ['Tendu with a soft plié', 'Tendu met een zachte plié', 'Батман тандю с плие']),
  named('demi', ['Demi-plié', 'Demi-plié', 'Деми-плие'], { aliases: ['полуприседание'] }),
  named('grand', ['Grand plié in second', 'Grand plié in de tweede', 'Гран плие во второй позиции']),
  named('plank', ['Dancer’s plank', 'Kleine plank', 'Планка'], { bodyParts: ['core', 'back'] }),
  named('arch', ['Upper back arch', 'Boog van de bovenrug', 'Лёгкий прогиб'], { bodyParts: ['back'] }),
  named('side', ['Side split', 'Zijspagaat', 'Поперечный шпагат']),
  named('front', ['Front split', 'Spagaat', 'Продольный шпагат']),
  named('rond', ['Rond de jambe'], { aliases: ['leg circles'] }),
];
const search = createSearch(exercises, (part) => part);
const found = (text) => search(text).map(({ id }) => id);

describe('searching the library', () => {
  it.each(['plie', 'PLIÉ', 'ПЛИЕ', 'plie\u0301', ' pli ', 'pliés'])('finds the pliés for "%s", best first', (text) => {
    expect(found(text)).toEqual(['demi', 'grand', 'tendu-plie']);
  });

  it.each([
    ['DEMI-PLIÉ', ['demi']],
    ['demi plie', ['demi']],
    ['demiplie', ['demi']],
    ['plie demi', ['demi']],
    ['grand плие', ['grand']],
    ['полуприсед', ['demi']],
    ['легкий', ['arch']],
    ["dancer's", ['plank']],
    ['rond-de-jambe', ['rond']],
    ['circles', ['rond']],
    ['spagaat', ['front', 'side']],
    ['splits', ['side', 'front']],
    ['шпогат', ['side', 'front']],
    ['tnedu', ['tendu-plie']],
    ['rond de jamb', ['rond']],
    ['back', ['arch', 'plank']],
    ['plie plank', []],
    ['xylophone', []],
  ])('answers "%s" with %j', (text, ids) => {
    expect(found(text)).toEqual(ids);
  });

  it('forgives any one slip in a word of five letters or more', () => {
    const anyWord = fc.constantFrom(
      ['tendu', 'tendu-plie'],
      ['circles', 'rond'],
      ['шпагат', 'front'],
      ['jambe', 'rond'],
    );
    fc.assert(
      fc.property(anyWord, fc.nat(), ([word, id], place) => {
        const at = place % (word.length - 1);
        const [head, [first, second], tail] = [word.slice(0, at), word.slice(at), word.slice(at + 2)];
        for (const slip of [second, `q${second}`, `q${first}${second}`, second + first])
          expect(found(head + slip + tail), head + slip + tail).toContain(id);
      }),
    );
  });

  it('lists everything, in order, while nothing but punctuation is typed', () => {
    for (const text of ['', '  ', '-', '(*']) expect(search(text)).toEqual(exercises);
  });

  it('takes any text as text, and never finds more for another word', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
        expect(found('plie')).toEqual(expect.arrayContaining(found(`plie ${text}`)));
      }),
    );
  });
});

describe('searching by category', () => {
  const searchExercises = createSearch(
    [
      named('march', ['March'], { phase: 'warmUp', bodyParts: ['legs'] }),
      named('saute', ['Sauté'], { phase: 'jumps', bodyParts: ['legs'] }),
      named('curl', ['Curl'], { phase: 'floor', bodyParts: ['core'] }),
      named('twist', ['Twist'], { phase: 'stretch', bodyParts: ['back'] }),
    ],
    String,
  );

  it('ranks an exercise that mainly works the body part first', () => {
    const candidates = [
      named('other', ['Plank'], { bodyParts: ['core', 'back'] }),
      named('main', ['Swan'], { bodyParts: ['back', 'core'] }),
    ];
    expect(createSearch(candidates, String)('back')[0].id).toBe('main');
  });

  it.each([
    ['warm up', 'march'],
    ['warmup', 'march'],
    ['jumps', 'saute'],
    ['abs', 'curl'],
    ['stretching', 'twist'],
    ['rekken', 'twist'],
    ['posture exercises', 'twist'],
    ['растяжка спины', 'twist'],
    ['упражнения для пресса', 'curl'],
  ])('answers "%s" with %s', (query, expectedId) => {
    expect(searchExercises(query).map(({ id }) => id)).toEqual([expectedId]);
  });
});

describe('filtering the library', () => {
  const exercise = createExercise({ bodyParts: ['core', 'back'], level: 'intermediate' });
  it.each([
    [{}, true],
    [{ bodyParts: ['feet', 'back'], levels: ['intermediate'] }, true],
    [{ bodyParts: ['feet'] }, false],
    [{ bodyParts: ['core'], levels: ['beginner'] }, false],
    [{ freeOnly: true }, false],
  ])('with %j, keeps a premium intermediate exercise for core and back: %s', (filters, kept) => {
    expect(passes(exercise, { ...NO_FILTERS, ...filters })).toBe(kept);
  });
});
