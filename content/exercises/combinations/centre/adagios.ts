import {
  createChasseToArabesque,
  createPortDeBras,
  createSousSus,
  createTempsLieSide,
  openHip,
  tempsLieForward,
} from '../../../choreography/basicSteps';
import { createCombination } from '../../../choreography/choreography';
import { PROFILE_FACING, profileArabesque, profileAttitude } from '../../../choreography/standardSteps';
import { withTransforms } from '../../../choreography/stepModifiers';
import type { ExerciseEntry } from '../../../entry';
import type { PoseTransforms } from '../../../movement/poseTransforms';
import {
  arm,
  arms,
  at,
  createRightLegPose,
  demiPlie,
  fifthRightBehind,
  fondu,
  leg,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  releve,
  stand,
  step,
  through,
  withCounts,
  type Pose,
  type Step,
} from '../../../poses';
import { croise, gaze } from '../../../poses/epaulement';
import { arabesqueATerre, fifthCroise } from '../../centre/poses';

const LOW_LEGS: PoseTransforms = { maxLegHeight: 43, maxRetire: 0.5 };

const thirdCroise: Pose = { ...stand.third, ...croise };
const croiseArms = arms(arm.side, arm.overhead);
const facingLeft = { facing: -PROFILE_FACING };

function toSlowStepInThird(original: Step): Step {
  return withCounts(withTransforms(original, { closeIn: 'third' }), 8);
}

/** 6 counts, from `fifthCroise`. The leg stays at `lift` degrees. */
function createDeveloppeCroise(lift: number): Step {
  return step('developpe', 6, [
    through(1, { ...fifthCroise, rightLeg: { ...leg.couDePied(), ...openHip } }),
    at(2.2, { ...fifthCroise, rightLeg: { ...leg.retire(), ...openHip }, ...arms(arm.front), head: gaze.hands }),
    through(3.4, { ...fifthCroise, rightLeg: { ...leg.attitude('front', lift + 6), ...openHip }, ...arms(arm.front) }),
    at(4.8, { ...fifthCroise, rightLeg: leg.extended('front', lift), ...croiseArms }),
  ]);
}

const developpeToSide = step('developpe', 8, [
  through(1, { ...stand.fifth, rightLeg: leg.couDePied() }),
  at(2.2, { ...stand.fifth, rightLeg: leg.retire('side'), ...arms(arm.front) }),
  through(3.4, { ...createRightLegPose({ ...leg.attitude('side', 74), knee: 45 }), ...arms(arm.offered) }),
  at(4.8, { ...createRightLegPose(leg.extended('side', 72)), head: {} }, { hold: 0.8 }),
  through(7, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.allongeSide) }),
  at(8, fifthRightBehind),
]);

const grandRondDeJambe = step('grand-rond-de-jambe', 8, [
  at(2, { ...createRightLegPose(leg.extended('side', 88)), head: {} }),
  at(4.5, { ...stand.arabesque(80), ...facingLeft }, { hold: 0.5 }),
  through(6.7, { ...arabesqueATerre, facing: -PROFILE_FACING / 3 }),
  at(8, { ...stand.first, ...arms(arm.lowSide) }),
]);

/** 8 counts, from a fondu on the right leg to `fifthRightBehind`. */
const pasDeBourreeAndBalance = [
  withCounts(linkingStep.pasDeBourree, 3),
  mirrorStep(createSousSus(arms(arm.front), 1)),
  link(4, [
    at(1, { ...mirror(stand.sousSus), ...arms(arm.overhead) }, { hold: 1 }),
    at(4, { ...fifthRightBehind, ...arms(arm.side) }, { slides: ['leftLeg'] }),
  ]),
];

export const CENTRE_ADAGIOS: ExerciseEntry[] = [
  createCombination({
    id: 'first-centre-adagio',
    level: 'beginner',
    phase: 'centre',
    bodyParts: ['legs', 'arms'],
    cautions: ['knees', 'balance'],
    title: { en: 'First adagio in the centre', nl: 'Eerste adagio in het midden', ru: 'Первое адажио на середине' },
    termIds: ['adagio', 'port-de-bras', 'temps-lie', 'demi-plie', 'rise', 'third-position'],
    setup: {
      en: 'Face the left corner in third position, right foot in front, arms low.',
      nl: 'Sta naar de linkerhoek in de derde positie, rechtervoet voor, armen laag.',
      ru: 'Лицом в левый угол, третья позиция, правая впереди, руки внизу.',
    },
    easier: {
      en: 'Move your weight over a short step and soft knees, and lift the heels only halfway.',
      nl: 'Verplaats je gewicht met een kleine stap en zachte knieën, en til je hielen maar half op.',
      ru: 'Переносите вес коротким шагом на мягких коленях, а пятки поднимайте лишь наполовину.',
    },
    music: { style: 'adagio', bpm: 60 },
    twoSided: true,
    poster: 13.5,
    startPose: thirdCroise,
    phrases: [
      {
        call: {
          en: 'Slowly lift the arms, open them and lower.',
          nl: 'Til je armen langzaam op, open ze en laat zakken.',
          ru: 'Медленно поднимите руки, раскройте и опустите.',
        },
        getSteps: () => [createPortDeBras(thirdCroise, 8)],
      },
      {
        call: {
          en: 'Point the front foot. Temps lié forward, and close.',
          nl: 'Punt je voorste voet. Temps lié naar voren, en sluit.',
          ru: 'Передняя нога на носок. Тан лие вперёд, закройте.',
        },
        getSteps: () => [toSlowStepInThird(tempsLieForward)],
      },
      {
        call: {
          en: 'Face front. Temps lié right, and close the left in front.',
          nl: 'Kijk naar voren. Temps lié naar rechts, links sluit voor.',
          ru: 'Лицом вперёд. Тан лие вправо, левую закройте вперёд.',
          secondSide: {
            en: 'Face front. Temps lié left, and close the right in front.',
            nl: 'Kijk naar voren. Temps lié naar links, rechts sluit voor.',
            ru: 'Лицом вперёд. Тан лие влево, правую закройте вперёд.',
          },
        },
        getSteps: () => [toSlowStepInThird(createTempsLieSide(fifthRightBehind))],
      },
      {
        call: {
          en: 'Demi-plié, rise with the arms up, and open.',
          nl: 'Demi-plié, omhoog met je armen mee, en open.',
          ru: 'Деми-плие, на полупальцы, руки вверх — и раскройте.',
        },
        easierCall: {
          en: 'Soften, rise halfway with the arms up, and open.',
          nl: 'Veer in, half omhoog met je armen mee, en open.',
          ru: 'Чуть присядьте, невысоко поднимитесь, руки вверх.',
        },
        getSteps: () =>
          [
            step('demi-plie', 2, [at(2, { ...stand.third, ...demiPlie })]),
            step('rise', 6, [
              through(1, { ...stand.third, ...arms(arm.front) }),
              at(2, { ...stand.third, ...releve, ...arms(arm.overhead) }, { hold: 2 }),
              at(6, { ...stand.third, ...arms(arm.side) }),
            ]),
          ].map(mirrorStep),
      },
    ],
  }),
  createCombination({
    id: 'developpe-and-arabesque-adagio',
    level: 'intermediate',
    phase: 'centre',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['balance', 'hips', 'back', 'knees'],
    title: {
      en: 'Centre adagio with développés',
      nl: 'Adagio met développés in het midden',
      ru: 'Адажио с девлоппе на середине',
    },
    termIds: ['adagio', 'croise', 'developpe', 'arabesque', 'fondu', 'pas-de-bourree', 'sous-sus'],
    setup: {
      en: 'Fifth position croisé, facing the left corner, right foot in front.',
      nl: 'Vijfde positie croisé, naar de linkerhoek, rechtervoet voor.',
      ru: 'Пятая позиция круазе, лицом в левый угол, правая впереди.',
    },
    easier: {
      en: 'From third, draw the foot only to the shin, and unfold the leg low.',
      nl: 'Trek je voet vanuit de derde alleen tot je scheen op, en ontvouw je been laag.',
      ru: 'Из третьей позиции поднимайте стопу только до голени и вынимайте ногу невысоко.',
    },
    easierVariant: {
      cautions: ['balance'],
      transforms: LOW_LEGS,
      setup: {
        en: 'Face the left corner in third, right foot in front. The leg stays low.',
        nl: 'Derde positie naar de linkerhoek, rechts voor. Je been blijft laag.',
        ru: 'Третья позиция, лицом в левый угол, правая впереди. Нога невысоко.',
      },
    },
    music: { style: 'adagio', bpm: 60 },
    twoSided: true,
    poster: 21,
    startPose: fifthCroise,
    phrases: [
      {
        call: {
          en: 'Développé front in croisé, the far arm high.',
          nl: 'Développé voor in croisé, je verste arm hoog.',
          ru: 'Девлоппе вперёд на круазе, дальняя рука вверх.',
        },
        getSteps: () => [
          createDeveloppeCroise(72),
          link(2, [
            through(1.2, { ...fifthCroise, rightLeg: leg.tendu('front'), ...arms(arm.side) }),
            at(2, fifthCroise),
          ]),
        ],
      },
      {
        call: {
          en: 'Face front. Unfold to the side, and close behind.',
          nl: 'En face. Vouw open naar opzij, en sluit achter.',
          ru: 'Анфас. Раскройте в сторону и закройте назад.',
        },
        getSteps: () => [developpeToSide],
      },
      {
        call: {
          en: 'Turn to face left. Unfold to arabesque, and fondu.',
          nl: 'Draai naar links. Vouw open tot arabesque, en fondu.',
          ru: 'Повернитесь влево. Раскройте в арабеск, и фондю.',
          secondSide: {
            en: 'Turn to face right. Unfold to arabesque, and fondu.',
            nl: 'Draai naar rechts. Vouw open tot arabesque, en fondu.',
            ru: 'Повернитесь вправо. Раскройте в арабеск, и фондю.',
          },
        },
        getSteps: ({ developpeToArabesque }) => developpeToArabesque,
      },
      {
        call: {
          en: 'Pas de bourrée, sous-sus with the arms up, and lower.',
          nl: 'Pas de bourrée, sous-sus met hoge armen, en zak.',
          ru: 'Па де бурре, су-сю, руки вверх — и опуститесь.',
        },
        easierCall: {
          en: 'Pas de bourrée, a low rise with the arms up, and lower.',
          nl: 'Pas de bourrée, iets omhoog met hoge armen, en zak.',
          ru: 'Па де бурре, невысокий подъём, руки вверх — и вниз.',
        },
        getSteps: () => pasDeBourreeAndBalance.map(mirrorStep),
      },
    ],
  }),
  createCombination({
    id: 'grand-centre-adagio',
    level: 'advanced',
    phase: 'centre',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['balance', 'hips', 'back', 'knees'],
    title: { en: 'Grand adagio with promenade', nl: 'Groot adagio met promenade', ru: 'Большое адажио с тур лян' },
    termIds: [
      'adagio',
      'grand-plie',
      'developpe',
      'grand-rond-de-jambe',
      'chasse',
      'arabesque',
      'promenade',
      'attitude',
      'penche',
      'fondu',
      'pas-de-bourree',
      'sous-sus',
    ],
    setup: {
      en: 'Fifth croisé, right foot in front. You need a leg’s length of room all round.',
      nl: 'Vijfde croisé, rechtervoet voor. Je hebt rondom een beenlengte ruimte nodig.',
      ru: 'Пятая круазе, правая впереди. Вокруг нужно место на длину ноги.',
    },
    easier: {
      en: 'Make the plié small, carry the leg low, and let the penché be a slight tilt.',
      nl: 'Maak de plié klein, draag je been laag en kantel in de penché maar een beetje.',
      ru: 'Плие маленькое, нога идёт невысоко, а панше — лишь лёгкий наклон.',
    },
    easierVariant: {
      cautions: ['balance'],
      transforms: LOW_LEGS,
      setup: {
        en: 'Third croisé, right foot in front. The leg stays low throughout.',
        nl: 'Derde croisé, rechtervoet voor. Je been blijft de hele tijd laag.',
        ru: 'Третья круазе, правая впереди. Нога всё время невысоко.',
      },
    },
    music: { style: 'adagio', bpm: 60 },
    twoSided: true,
    poster: 51.5,
    startPose: fifthCroise,
    phrases: [
      {
        call: {
          en: 'Breathe with the arms, and grand plié.',
          nl: 'Adem met je armen, en grand plié.',
          ru: 'Вздох руками, и гран плие.',
        },
        easierCall: {
          en: 'Face front for a small, slow plié.',
          nl: 'Draai naar voren voor een kleine, trage plié.',
          ru: 'Лицом вперёд: медленное неглубокое плие.',
        },
        getSteps: ({ grandPlie }) => [grandPlie],
      },
      {
        call: {
          en: 'Développé devant, and keep it there.',
          nl: 'Développé devant, en houd je been daar.',
          ru: 'Девлоппе вперёд, и держите.',
        },
        easierCall: {
          en: 'Croisé again. A low développé front, and keep it there.',
          nl: 'Weer croisé. Een lage développé voor, en houd vast.',
          ru: 'Снова круазе. Невысокое девлоппе вперёд, и держите.',
        },
        getSteps: () => [withCounts(createDeveloppeCroise(88), 8)],
      },
      {
        call: {
          en: 'Grand rond de jambe to arabesque. Close in first.',
          nl: 'Grand rond de jambe tot arabesque. Sluit in de eerste.',
          ru: 'Гран ронд де жамб в арабеск. Закройте в первую.',
        },
        easierCall: {
          en: 'Carry it round low, to the back. Close in first.',
          nl: 'Breng je been laag rond naar achter. Sluit in de eerste.',
          ru: 'Невысоко обведите ногу назад. Закройте в первую.',
        },
        getSteps: () => [grandRondDeJambe],
      },
      {
        call: {
          en: 'That foot in front, and chassé. Arabesque, attitude.',
          nl: 'Die voet voor, en chassé. Arabesque, attitude.',
          ru: 'Эту ногу вперёд, шассе. Арабеск, аттитюд.',
        },
        getSteps: () => [
          withTransforms(createChasseToArabesque(PROFILE_FACING), { stanceScale: 0.58 }),
          step('arabesque', 4, [at(2, profileArabesque)]),
          step('attitude', 3, [at(2, profileAttitude)]),
        ],
      },
      {
        call: {
          en: 'Promenade en dedans, once round.',
          nl: 'Promenade en dedans, één keer rond.',
          ru: 'Тур лян ан дедан, полный круг.',
        },
        getSteps: ({ promenade }) => [promenade],
      },
      {
        call: {
          en: 'Stay, and lengthen into arabesque.',
          nl: 'Blijf staan, en strek uit tot arabesque.',
          ru: 'Задержитесь, и вытянитесь в арабеск.',
        },
        getSteps: () => [link(2, [at(1, profileAttitude)]), step('arabesque', 2, [at(2, profileArabesque)])],
      },
      {
        call: {
          en: 'Penché. The back lifts you out of it. Fondu.',
          nl: 'Penché. Je rug tilt je weer op. Fondu.',
          ru: 'Панше. Поднимайтесь спиной. Фондю.',
        },
        easierCall: {
          en: 'Tilt a little, come up, and soften the knee.',
          nl: 'Kantel een beetje, kom op, en veer in je knie.',
          ru: 'Чуть наклонитесь, поднимитесь, смягчите колено.',
        },
        getSteps: ({ penche }) => [penche, step('fondu', 1, [at(1, { ...profileArabesque, ...fondu })])],
      },
      {
        call: {
          en: 'Pas de bourrée, sous-sus, and come down slowly.',
          nl: 'Pas de bourrée, sous-sus, en kom langzaam neer.',
          ru: 'Па де бурре, су-сю, и медленно опуститесь.',
        },
        easierCall: {
          en: 'Pas de bourrée, a low rise, and come down slowly.',
          nl: 'Pas de bourrée, iets omhoog, en kom langzaam neer.',
          ru: 'Па де бурре, невысокий подъём, и медленно вниз.',
        },
        getSteps: () => pasDeBourreeAndBalance,
      },
    ],
  }),
];
