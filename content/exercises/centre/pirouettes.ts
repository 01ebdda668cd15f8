import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, demiPlie, leg, legs, mirror, releve, stand, through, type Pose } from '../../poses';
import { createLeftLegPose, createRightLegPose, fifthDemiPlie } from './poses';

const fifthPreparation: Pose = { ...stand.fifth, ...arms(arm.front, arm.side) };
const retireOnDemiPointe: Pose = { ...stand.fifth, ...releve, rightLeg: leg.retire(), ...arms(arm.front) };
const fifthArmsFront: Pose = { ...stand.fifth, ...arms(arm.front) };
const fourthPreparation: Pose = {
  ...mirror(stand.fourth),
  weightOnRight: 0.4,
  ...demiPlie,
  ...arms(arm.front, arm.side),
};
const lungePreparation: Pose = {
  ...legs({ ...leg.standing(-0.04, 0.28), knee: 55 }, { ...leg.standing(-0.04, -0.28), knee: 0 }),
  ...arms(arm.front, arm.side),
  weightOnRight: 0.75,
  pelvis: { forward: 8 },
};

export const PIROUETTES: ExerciseEntry[] = [
  {
    id: 'half-pirouettes-from-fourth',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Half pirouettes from fourth',
      nl: 'Halve pirouettes uit de vierde',
      ru: 'Полупируэты из четвёртой позиции',
    },
    aliases: ['demi-pirouette en dehors', 'préparation', 'half turn', 'препарасьон', 'подготовка к пируэту'],
    termIds: ['pirouette', 'spotting', 'retire', 'fourth-position', 'fifth-position', 'arms-front', 'preparation'],
    setup: {
      en: 'Right foot in front in fifth, both arms rounded before you.',
      nl: 'Vijfde positie, rechts voor, beide armen rond voor je.',
      ru: 'Пятая позиция, правая впереди, обе руки перед собой.',
    },
    cues: [
      {
        en: 'Right foot side, then behind, and bend. Up, and half a turn right. Close in front. Once more to face the front.',
        nl: 'Tendu rechts, zet achter neer, plié. Omhoog, een halve draai rechtsom. Sluit voor. Nog eens en je bent terug.',
        ru: 'Правая в сторону, назад в четвёртую, плие. Вверх, полповорота вправо. Закройте вперёд. И ещё раз.',
      },
      {
        en: 'Finish the turn up there before the heel comes down.',
        nl: 'Maak de draai boven af, voor je hiel neerkomt.',
        ru: 'Закончите поворот наверху и лишь потом опускайте пятку.',
      },
      {
        en: 'Left foot, turning left. In fourth, keep your weight over the front leg.',
        nl: 'Linkervoet, linksom. Houd in de vierde je gewicht op je voorste been.',
        ru: 'С левой ноги, влево. В четвёртой вес ближе к опорной ноге.',
      },
      {
        en: 'Two clean halves, and a whole one is not far off.',
        nl: 'Twee nette helften, en een hele is niet ver meer.',
        ru: 'Две чистые половины, и до целого пируэта недалеко.',
      },
    ],
    easier: {
      en: 'Turn a quarter at a time, with the foot at the ankle.',
      nl: 'Draai steeds een kwart, met je voet bij je enkel.',
      ru: 'Поворачивайтесь на четверть, держа носок у щиколотки.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -20, pitch: 5 },
      poster: 3,
      keys: [
        at(0, fifthArmsFront),
        at(1.25, createRightLegPose(leg.tendu('side'))),
        at(3, fourthPreparation, { hold: 0.5 }),
        through(4, { ...retireOnDemiPointe, rightLeg: leg.lowRetire() }, { turn: 40 }),
        at(5, retireOnDemiPointe, { turn: 140, hold: 0.5 }),
        at(6.5, { ...fifthDemiPlie, ...arms(arm.offered) }),
        at(8, fifthArmsFront),
        at(9.25, createRightLegPose(leg.tendu('side'))),
        at(11, fourthPreparation, { hold: 0.5 }),
        through(12, { ...retireOnDemiPointe, rightLeg: leg.lowRetire() }, { turn: 40 }),
        at(13, retireOnDemiPointe, { turn: 140, hold: 0.5 }),
        at(14.5, { ...fifthDemiPlie, ...arms(arm.offered) }),
      ],
    },
  },
  {
    id: 'pirouette-en-dehors-from-fifth',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Pirouette en dehors from fifth',
      nl: 'Pirouette en dehors uit de vijfde',
      ru: 'Пируэт ан деор из пятой позиции',
    },
    aliases: ['pirouette', 'turn', 'пируэт', 'тур'],
    termIds: ['pirouette', 'spotting', 'retire', 'en-dehors', 'fifth-position', 'preparation'],
    setup: {
      en: 'Right foot in front, right arm rounded, left arm wide.',
      nl: 'Rechtervoet voor, rechterarm rond, linkerarm opzij.',
      ru: 'Правая нога впереди, правая рука перед собой, левая в сторону.',
    },
    cues: [
      {
        en: 'Bend, spring up with the toes at the knee, and turn to the right. Close in front.',
        nl: 'Buig, veer op met je tenen bij je knie en draai rechtsom. Sluit voor.',
        ru: 'Плие, подъём с носком у колена и поворот вправо. Закройте ногу вперёд.',
      },
      {
        en: 'Your eyes leave last and come back first.',
        nl: 'Je hoofd vertrekt als laatste en is als eerste terug.',
        ru: 'Взгляд уходит последним и возвращается первым.',
      },
      {
        en: 'Now to the left. Push from both feet, without winding up the arms.',
        nl: 'Nu linksom. Zet af met beide voeten, zonder met je armen uit te halen.',
        ru: 'Теперь влево. Толкайтесь двумя ногами, без замаха руками.',
      },
      {
        en: 'Think of going up, and the turn will come.',
        nl: 'Denk omhoog, dan komt de draai vanzelf.',
        ru: 'Стремитесь вверх, и поворот получится сам.',
      },
    ],
    easier: {
      en: 'Rise and balance without turning.',
      nl: 'Kom omhoog en balanceer zonder te draaien.',
      ru: 'Поднимайтесь и держите равновесие без поворота.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'front',
      poster: 3.75,
      keys: [
        at(0, fifthPreparation, { hold: 1 }),
        at(2, { ...fifthPreparation, ...demiPlie }),
        through(2.5, { ...retireOnDemiPointe, rightLeg: leg.lowRetire(), head: { turn: -22 } }, { turn: 40 }),
        at(3.75, retireOnDemiPointe, { turn: 320, hold: 0.25 }),
        at(5, { ...stand.fifth, ...demiPlie, ...arms(arm.offered) }),
        at(6, { ...stand.fifth, ...arms(arm.side) }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'pirouette-en-dedans-from-fourth',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: { en: 'Pirouette en dedans', nl: 'Pirouette en dedans', ru: 'Пируэт ан дедан' },
    aliases: ['inside pirouette', 'inward turn', 'tour en dedans', 'тур ан дедан'],
    termIds: [
      'pirouette',
      'spotting',
      'retire',
      'pointed-foot',
      'en-dedans',
      'arms-side',
      'arms-overhead',
      'preparation',
    ],
    setup: {
      en: 'Stand on the right leg, left foot pointed to the side, arms wide.',
      nl: 'Sta op rechts, je linkervoet in tendu opzij, armen wijd.',
      ru: 'Опора на правой ноге, левая в стороне на носке, руки раскрыты.',
    },
    cues: [
      {
        en: 'Left foot back into a lunge. Spring up and turn right, arms overhead. Close the left in front.',
        nl: 'Links naar achteren in een uitval. Veer op en draai rechtsom, armen hoog. Sluit links voor.',
        ru: 'Левая назад, в широкую четвёртую. Поворот вправо, руки наверх. Закройте левую вперёд.',
      },
      {
        en: 'Bring the toes to the knee at once, and keep that knee open.',
        nl: 'Breng je tenen meteen naar je knie en houd die knie open.',
        ru: 'Носок сразу к колену, и не заворачивайте бедро.',
      },
      {
        en: 'Lunge on the left leg and turn left, with the ribs closed.',
        nl: 'Uitval op je linkerbeen en draai linksom. Steek je ribben niet uit.',
        ru: 'Плие на левой, поворот влево. Не выпячивайте рёбра.',
      },
      {
        en: 'Whatever the turn does, finish like a soloist.',
        nl: 'Hoe de draai ook gaat, eindig als een solist.',
        ru: 'Каким бы ни вышел пируэт, заканчивайте как на сцене.',
      },
    ],
    easier: {
      en: 'Keep the arms in front and turn halfway.',
      nl: 'Houd je armen voor je en draai een halve slag.',
      ru: 'Держите руки перед собой и делайте полповорота.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: 'front',
      poster: 2.25,
      keys: [
        at(0, createLeftLegPose(leg.tendu('side'))),
        at(0.9, { ...lungePreparation, facing: -48, head: { turn: 45 } }, { hold: 0.35 }),
        through(
          1.55,
          { ...mirror(retireOnDemiPointe), leftLeg: leg.lowRetire('side'), ...arms(arm.highSide) },
          { turn: 30 },
        ),
        at(2.2, { ...mirror(retireOnDemiPointe), ...arms(arm.overhead) }, { turn: 330, hold: 0.15 }),
        at(2.8, { ...mirror(fifthDemiPlie), ...arms(arm.highSide) }),
        at(3.4, { ...mirror(stand.fifth), ...arms(arm.side) }),
      ],
    },
  },
];
