import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, lie, through, type Arm, type Pose } from '../../poses';
import { proneArmsOverhead } from './poses';

const swanPrepared: Pose = {
  ...lie.onFront,
  ...arms({ ...arm.propped('palm', [0.7, -0.6, 0.8]), bend: 125, elbow: [0.6, 0.1, -1] }),
};
const swanRaised: Pose = {
  ...lie.cobra,
  lowerBack: { forward: -28 },
  upperBack: { forward: -22 },
  pelvis: { forward: -14 },
};

const swimmingStroke: Pose = {
  ...lie.chestLifted(32),
  ...arms(arm.straight([0.18, 1, -0.05], [0, 0, 1]), arm.straight([0.18, 1, 0.65], [0, 0, 1])),
  ...legs({ lift: 6, toward: 180, point: 1 }, { lift: 22, toward: 180, point: 1 }),
};

/** `arm.overhead` moved back in line with the ears, so that it does not cover the face. */
const armOverCrown: Arm = { ...arm.overhead, reach: [0.12, 1, -0.05] };
const armWide = arm.straight([1, 0, -0.1], [0, 0, 1]);
const createHighLiftPose = (armShape: Arm): Pose => ({
  ...lie.chestLifted(54),
  ...arms(armShape),
  pelvis: { forward: -5 },
});

const fish: Pose = {
  ...lie.chestLifted(50),
  ...arms(armOverCrown, armWide),
  ...legs({ lift: 17, toward: 190, turnout: 40, point: 1 }),
};

export const SWANS: ExerciseEntry[] = [
  {
    id: 'swan-press',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back', 'wrists'],
    title: { en: 'Swan press', nl: 'De zwaan richt zich op', ru: 'Лебедь с опорой на руки' },
    aliases: ['Pilates swan', 'cobra', 'zwaan', 'кобра'],
    setup: {
      en: 'On your front, hands on the mat just ahead of your shoulders.',
      nl: 'Op je buik, je handen net voor je schouders op de mat.',
      ru: 'Лёжа на животе, поставьте ладони чуть впереди плеч.',
    },
    cues: [
      {
        en: 'Lift your head, then your chest, and only then press with the hands. Roll down.',
        nl: 'Til je hoofd op, dan je borst, en duw dan pas met je handen. Rol weer af.',
        ru: 'Поднимите голову, затем грудь и лишь потом помогите руками. Плавно лягте.',
      },
      {
        en: 'Keep the elbows soft and the hips on the floor.',
        nl: 'Houd je ellebogen zacht en je heupen op de vloer.',
        ru: 'Локти мягкие, таз лежит на полу.',
      },
      {
        en: 'If the lower back pinches, you have gone too high.',
        nl: 'Knelt het in je onderrug, dan ben je te hoog.',
        ru: 'Если в пояснице давит, вы поднялись слишком высоко.',
      },
      {
        en: 'One even curve, from tailbone to crown. Beautiful.',
        nl: 'Eén gelijkmatige boog, van stuit tot kruin. Prachtig.',
        ru: 'Одна ровная дуга от копчика до макушки. Прекрасно.',
      },
    ],
    easier: {
      en: 'Leave your forearms on the mat.',
      nl: 'Laat je onderarmen op de mat liggen.',
      ru: 'Не отрывайте предплечья от коврика.',
    },
    music: { style: 'waltz', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'side',
      poster: 2,
      keys: [at(0, swanPrepared, { hold: 0.3 }), at(1.8, swanRaised, { hold: 0.7 })],
    },
  },
  {
    id: 'face-down-swimming',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'hips', 'core'],
    cautions: ['back'],
    title: { en: 'Swimming', nl: 'Zwemmen op het droge', ru: 'Плавание на коврике' },
    aliases: ['Pilates swimming', 'flutter', 'borstcrawl', 'пловец'],
    setup: {
      en: 'Lie on your front and stretch out to your full length.',
      nl: 'Ga op je buik liggen en maak je zo lang als je kunt.',
      ru: 'Лягте на живот и вытянитесь во всю длину.',
    },
    cues: [
      {
        en: 'Lift your chest, arms and legs. Beat opposite arm and leg up and down.',
        nl: 'Til borst, armen en benen op. Beweeg ze om en om op en neer.',
        ru: 'Оторвите от пола руки и ноги и попеременно двигайте ими вверх и вниз.',
      },
      {
        en: 'The legs move from the hips, with straight knees.',
        nl: 'Je benen bewegen vanuit je heupen, met gestrekte knieën.',
        ru: 'Ноги работают от бедра, колени вытянуты.',
      },
      {
        en: 'Breathe in for four beats and out for four.',
        nl: 'Adem vier slagen in en vier slagen uit.',
        ru: 'Четыре удара на вдох, четыре на выдох.',
      },
      {
        en: 'The shore is in sight. Stay long.',
        nl: 'De overkant is in zicht. Blijf reiken.',
        ru: 'Берег уже близко. Тянитесь!',
      },
    ],
    easier: {
      en: 'Move only the legs, and rest whenever you need to.',
      nl: 'Beweeg alleen je benen en rust wanneer je wilt.',
      ru: 'Работайте только ногами и отдыхайте, когда нужно.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 24,
      view: 'side',
      poster: 0,
      start: proneArmsOverhead,
      keys: alternating(1, [at(0, swimmingStroke)]),
    },
  },
  {
    id: 'face-down-port-de-bras',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Port de bras in flight', nl: 'Port de bras op je buik', ru: 'Пор де бра лёжа на животе' },
    aliases: ['prone port de bras', 'breaststroke', 'schoolslag', 'партерная гимнастика'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Face down, legs together, arms beyond your head.',
      nl: 'Op je buik, benen gesloten, armen voorbij je hoofd.',
      ru: 'Лягте на живот: ноги вместе, руки вытянуты вперёд.',
    },
    cues: [
      {
        en: 'Rise with the arms round your head. Open them, sweep them back, return them, and lower.',
        nl: 'Kom omhoog, armen rond boven je hoofd. Open ze, breng ze naar achteren, terug, en zak.',
        ru: 'Поднимитесь с руками над головой. Раскройте их, уведите назад, верните и лягте.',
      },
      {
        en: 'The chest stays at its height while the arms travel.',
        nl: 'Je borst blijft op hoogte terwijl je armen rondgaan.',
        ru: 'Пока руки идут по кругу, грудь не опускается.',
      },
      {
        en: 'Draw the belly in to protect your lower back.',
        nl: 'Trek je buik van de mat om je onderrug te steunen.',
        ru: 'Подтягивайте живот, чтобы поберечь поясницу.',
      },
      {
        en: 'Hard work, soft hands. That is ballet.',
        nl: 'Hard werken met zachte handen. Dat is ballet.',
        ru: 'Спине трудно, а кисти мягкие. Это и есть балет.',
      },
    ],
    easier: {
      en: 'Stay lower and leave out the arms overhead.',
      nl: 'Blijf lager en sla de armen boven je hoofd over.',
      ru: 'Поднимайтесь не так высоко и не выводите руки вперёд.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 46, pitch: 20 },
      poster: 3,
      keys: [
        at(0, proneArmsOverhead, { hold: 0.5 }),
        at(3, createHighLiftPose(armOverCrown)),
        through(5, createHighLiftPose(armWide)),
        at(7, createHighLiftPose(arm.straight([0.35, -1, -0.5], [0, 0, 1])), { hold: 0.5 }),
        through(9.5, createHighLiftPose(armWide)),
        at(11.5, createHighLiftPose(armOverCrown)),
        at(14, proneArmsOverhead, { hold: 2 }),
      ],
    },
  },
  {
    id: 'face-down-fish',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'hips', 'legs'],
    cautions: ['back'],
    title: { en: 'The fish', nl: 'De vis', ru: 'Рыбка' },
    aliases: ['poisson', 'superman', 'locust', 'zweefhouding', 'лодочка'],
    setup: {
      en: 'Lie face down, heels together and arms ahead.',
      nl: 'Op je buik, hielen tegen elkaar en armen naar voren.',
      ru: 'Лягте на живот, пятки вместе, руки впереди.',
    },
    cues: [
      {
        en: 'Lift chest and legs, right arm overhead and left to the side. Hold, lower, and change arms.',
        nl: 'Til borst en benen op, rechterarm hoog, links opzij. Houd vast, zak en wissel van arm.',
        ru: 'Поднимите грудь и ноги: правая рука вверх, левая в сторону. Лягте и смените руки.',
      },
      {
        en: 'Squeeze the legs into one tail, knees straight.',
        nl: 'Houd je benen tegen elkaar als één staart, knieën gestrekt.',
        ru: 'Ноги собраны в один хвост, колени вытянуты.',
      },
      {
        en: 'Do not hold your breath at the top.',
        nl: 'Houd bovenin je adem niet in.',
        ru: 'Наверху не задерживайте дыхание.',
      },
      {
        en: 'On stage, this is the shape that gets the applause.',
        nl: 'Op het toneel krijgt deze pose het applaus.',
        ru: 'На сцене этой позе всегда аплодируют.',
      },
    ],
    easier: {
      en: 'Lift the chest and the legs in turn.',
      nl: 'Til je borst en je benen om de beurt op.',
      ru: 'Поднимайте грудь и ноги по очереди.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 40, pitch: 12 },
      poster: 4,
      keys: alternating(8, [at(0, proneArmsOverhead, { hold: 1 }), at(3, fish, { hold: 3 })]),
    },
  },
];
