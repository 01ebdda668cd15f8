import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, leg, legs, lie, mirror, plank, type Leg, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';

const kneePlank: Pose = {
  ...plank.onKnees,
  ...legs({ ...leg.underHip, lift: 10, knee: 25 }),
  ...arms(arm.forearmDown),
  tuck: 6,
};
const sideHipDown: Pose = {
  ...lie.onElbow,
  ...legs({ lift: 9, toward: -80, knee: 85, point: 0.8 }, { lift: 2, toward: 85, knee: 85, point: 0.8, floor: 'knee' }),
};
const toesTucked: Pose = { ...kneel.allFours, ...legs({ lift: 86, knee: 106, floor: 'sole', heel: 78 }) };
const hoveringLeg: Leg = { lift: 82, knee: 91, floor: 'sole', heel: 70 };
const kneesHovering: Pose = { ...kneel.allFours, ...legs(hoveringLeg) };
const rightFootBack: Pose = { ...kneesHovering, rightLeg: { ...leg.onToes, lift: 26 } };
const forearmPlankTendu: Pose = {
  ...plank.onForearms,
  rightLeg: createLeg({ flexion: 4, abduction: 30, turnout: 40, floor: 'foot' }),
};
const plankRetire: Pose = { ...plank.onHands, rightLeg: { ...leg.retire('side'), toward: 72, turnout: 72 } };
const plankArabesque: Pose = { ...plank.onHands, rightLeg: createLeg({ flexion: -30, abduction: 1 }) };

export const PLANKS: ExerciseEntry[] = [
  {
    id: 'forearm-plank-on-the-knees',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms'],
    cautions: ['knees'],
    title: { en: 'Plank on the knees', nl: 'Plank op je knieën', ru: 'Планка с колен' },
    aliases: ['half plank', 'forearm plank', 'halve plank', 'планка на локтях'],
    setup: {
      en: 'Lie on your front, propped on your forearms, elbows under shoulders.',
      nl: 'Ga op je buik liggen en steun op je onderarmen, ellebogen onder je schouders.',
      ru: 'Лягте на живот, обопритесь на предплечья, локти под плечами.',
    },
    cues: [
      {
        en: 'Lift your belly and hips into one line from head to knees. Hold. Lower softly.',
        nl: 'Til je buik en heupen op tot één lijn van hoofd tot knieën. Houd vast. Zak zacht.',
        ru: 'Поднимите живот и таз в одну линию от головы до колен. Держите. Мягко опуститесь.',
      },
      {
        en: 'Point your tailbone at your knees, so the back does not hang.',
        nl: 'Richt je stuitje naar je knieën, zodat je rug niet doorhangt.',
        ru: 'Направьте копчик к коленям, чтобы спина не провисала.',
      },
      {
        en: 'Look between your hands and keep breathing.',
        nl: 'Kijk tussen je handen en adem door.',
        ru: 'Смотрите между ладонями и продолжайте дышать.',
      },
      {
        en: 'A short, straight plank is better than a long, sagging one.',
        nl: 'Kort en goed is beter dan lang en doorgezakt.',
        ru: 'Лучше недолго и ровно, чем долго и кое-как.',
      },
    ],
    easier: {
      en: 'Lift only the belly and leave your thighs on the floor.',
      nl: 'Til alleen je buik op en laat je dijen op de vloer.',
      ru: 'Поднимайте только живот, оставляя бёдра на полу.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'side',
      poster: 2,
      keys: [at(0, lie.sphinx), at(0.8, kneePlank, { hold: 2.2 }), at(3.7, lie.sphinx, { hold: 0.3 })],
    },
  },
  {
    id: 'side-hip-lifts-on-the-knee',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'hips', 'arms'],
    cautions: ['knees'],
    title: { en: 'Side hip lifts', nl: 'Heup heffen opzij', ru: 'Боковая планка с колена' },
    aliases: ['half side plank', 'zijplank', 'косые мышцы'],
    setup: {
      en: 'Lie on your left side, up on the forearm, knees bent, feet behind you.',
      nl: 'Ga op je linkerzij liggen, steun op je onderarm en buig je knieën, voeten naar achter.',
      ru: 'Лягте на левый бок с опорой на предплечье, колени согнуты, стопы сзади.',
    },
    cues: [
      {
        en: 'Lift your hips and float the top arm overhead. Lower them together.',
        nl: 'Til je heupen op en breng je bovenste arm boven je hoofd. Laat ze samen zakken.',
        ru: 'Поднимите таз, верхняя рука дугой над головой. Опустите их вместе.',
      },
      {
        en: 'Keep the elbow under the shoulder, and the shoulder far from your ear.',
        nl: 'Houd je elleboog onder je schouder en je schouder ver van je oor.',
        ru: 'Локоть точно под плечом, плечо далеко от уха.',
      },
      {
        en: 'Up again, with the hips pressing forward in line with your knees.',
        nl: 'Weer omhoog, met je heupen naar voren, in lijn met je knieën.',
        ru: 'Снова вверх. Таз подаётся вперёд, на линию колен.',
      },
      {
        en: 'Feel the underside of your waist carry you. It grows stronger each time.',
        nl: 'Voel hoe je onderste zij je draagt. Die wordt elke keer sterker.',
        ru: 'Почувствуйте, как вас держит нижний бок. С каждым разом он крепче.',
      },
    ],
    easier: {
      en: 'Push the floor with your top hand to help.',
      nl: 'Help mee door met je bovenste hand op de vloer te duwen.',
      ru: 'Помогайте себе, упираясь верхней рукой в пол.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'side',
      poster: 3,
      keys: [
        at(0, { ...sideHipDown, rightArm: arm.lowSide }),
        at(3, { ...plank.sideOnKnee, rightArm: arm.overhead }, { hold: 2 }),
      ],
    },
  },
  {
    id: 'knee-hover-to-plank',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms', 'legs'],
    cautions: ['knees', 'wrists'],
    title: { en: 'Stepping out to plank', nl: 'Uitstappen naar de plank', ru: 'Шаги в планку' },
    aliases: ['bear plank', 'knee hover', 'berenplank', 'медвежья планка'],
    setup: {
      en: 'Come onto your hands and knees and tuck your toes under.',
      nl: 'Kom op handen en knieën en zet je tenen op de vloer.',
      ru: 'Встаньте на четвереньки, пальцами ног в пол.',
    },
    cues: [
      {
        en: 'Hover your knees. Step back right, then left, and hold. Step in, right and left. Knees down.',
        nl: 'Til je knieën net van de vloer. Stap naar achteren: rechts, links. Stap terug. Knieën neer.',
        ru: 'Приподнимите колени. Шаг назад правой, левой, и держите. Шагните обратно. Колени на пол.',
      },
      {
        en: 'Keep your back as flat as a table. The hips do not swing with the steps.',
        nl: 'Houd je rug vlak als een tafel. Je heupen zwaaien niet mee met de stappen.',
        ru: 'Спина ровная, как стол. Таз не раскачивается от шагов.',
      },
      {
        en: 'Spread your fingers and share the weight over the whole hand.',
        nl: 'Spreid je vingers en verdeel het gewicht over je hele hand.',
        ru: 'Расставьте пальцы и распределите вес по всей ладони.',
      },
      {
        en: 'The quieter your steps, the more your centre is doing.',
        nl: 'Hoe stiller je stapt, hoe harder je buikspieren werken.',
        ru: 'Чем тише шаги, тем лучше работают мышцы живота.',
      },
    ],
    easier: {
      en: 'Leave your knees down and stretch one leg back at a time.',
      nl: 'Laat je knieën op de vloer en strek steeds één been naar achter.',
      ru: 'Не отрывайте колени и вытягивайте назад по одной ноге.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      poster: 4,
      keys: [
        at(0, toesTucked),
        at(1, kneesHovering, { hold: 1.5 }),
        at(4, rightFootBack, { steps: ['rightLeg'] }),
        at(6, plank.onHands, { steps: ['leftLeg'], hold: 3 }),
        at(11, mirror(rightFootBack), { steps: ['rightLeg'] }),
        at(13, kneesHovering, { steps: ['leftLeg'] }),
        at(14.5, toesTucked, { hold: 1.5 }),
      ],
    },
  },
  {
    id: 'forearm-plank-with-tendu',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms'],
    cautions: ['knees'],
    title: { en: 'Forearm plank with tendu', nl: 'Onderarmplank met tendu', ru: 'Планка на предплечьях с тандю' },
    aliases: ['plank toe taps', 'elbow plank', 'планка на локтях'],
    termIds: ['tendu'],
    setup: {
      en: 'Rest on your forearms and knees, with the knees well behind the hips.',
      nl: 'Steun op je onderarmen en knieën, met je knieën ver achter je heupen.',
      ru: 'Встаньте на предплечья и колени, отодвинув колени подальше назад.',
    },
    cues: [
      {
        en: 'Lift into a full plank. Point the right foot to the side, and close. Then the left.',
        nl: 'Kom in de plank. Strek je rechtervoet opzij, en sluit. Dan links.',
        ru: 'Выйдите в планку. Отведите правую ногу в сторону на носок и закройте. Затем левую.',
      },
      {
        en: 'Only the leg moves. Your hips neither dip nor rock.',
        nl: 'Alleen je been beweegt. Je heupen zakken en wiegen niet.',
        ru: 'Двигается только нога. Таз не проседает и не качается.',
      },
      {
        en: 'Long from crown to heels, to the very last note.',
        nl: 'Lang van kruin tot hielen, tot de allerlaatste noot.',
        ru: 'Одна струна от макушки до пяток, до самой последней ноты.',
      },
    ],
    easier: {
      en: 'Put both knees down for a breath whenever you need to.',
      nl: 'Zet beide knieën even neer wanneer je dat nodig hebt.',
      ru: 'Когда нужно, ставьте оба колена на пол и переводите дух.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 112, pitch: 26 },
      poster: 6,
      start: kneePlank,
      keys: alternating(4, [at(0, plank.onForearms, { hold: 0.5 }), at(2, forearmPlankTendu, { hold: 0.5 })]),
    },
  },
  {
    id: 'plank-with-arabesque',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms', 'hips'],
    cautions: ['knees', 'wrists'],
    title: { en: 'Plank with arabesque', nl: 'Plank met arabesque', ru: 'Планка с арабеском' },
    aliases: ['plank passé', 'plank leg lift', 'планка на прямых руках'],
    termIds: ['arabesque'],
    setup: {
      en: 'Kneel with your hands under your shoulders, ready for a full plank.',
      nl: 'Kniel met je handen onder je schouders, klaar voor een hele plank.',
      ru: 'Встаньте на колени, ладони под плечами. Приготовьтесь выйти в планку.',
    },
    cues: [
      {
        en: 'In a plank, draw the right toes to the knee. Stretch back to arabesque. Foot down, and change.',
        nl: 'Breng in de plank je rechtervoet naar je knie. Strek naar arabesque. Voet neer, en wissel.',
        ru: 'В планке подведите правый носок к колену. Вытяните ногу в арабеск. Теперь левой.',
      },
      {
        en: 'The leg rises from the buttock. The lower back stays long.',
        nl: 'Je been komt omhoog vanuit je bil. Je onderrug blijft lang.',
        ru: 'Поднимайте ногу силой ягодицы, не прогибая поясницу.',
      },
      {
        en: 'Shoulders over wrists, and point that foot. Tired dancers are still dancers.',
        nl: 'Schouders boven je polsen, en strek die voet. Ook als je moe bent, dans je.',
        ru: 'Плечи над запястьями, стопа натянута. Устали, но танцуем.',
      },
    ],
    easier: {
      en: 'Keep the supporting knee on the floor.',
      nl: 'Houd de knie van je steunbeen op de vloer.',
      ru: 'Оставьте опорное колено на полу.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: -70, pitch: 46 },
      poster: 12.5,
      start: plank.onKnees,
      keys: alternating(8, [at(0, plank.onHands), at(2, plankRetire), at(4.5, plankArabesque, { hold: 1.5 })]),
    },
  },
  {
    id: 'side-plank-with-arm-overhead',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms'],
    cautions: [],
    title: { en: 'Side plank with port de bras', nl: 'Zijplank met port de bras', ru: 'Боковая планка с пор де бра' },
    aliases: ['side plank', 'планка'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your left side, propped on the forearm.',
      nl: 'Ga op je linkerzij liggen, op je onderarm.',
      ru: 'Лягте на левый бок с опорой на предплечье.',
    },
    cues: [
      {
        en: 'Hips up. Sweep the top arm over your head and back to the ceiling.',
        nl: 'Heupen omhoog. Zwaai je bovenste arm over je hoofd en terug naar het plafond.',
        ru: 'Таз вверх. Проведите верхнюю руку дугой над головой и верните к потолку.',
      },
      {
        en: 'Push the floor away, so that the shoulder does not sink.',
        nl: 'Duw de vloer weg, zodat je schouder niet inzakt.',
        ru: 'Отталкивайте пол, не проваливаясь в плече.',
      },
      {
        en: 'Make one line from your ankles to your crown.',
        nl: 'Maak één lijn van je enkels tot je kruin.',
        ru: 'Выстройте одну линию от стоп до макушки.',
      },
      {
        en: 'Strong below and soft above. Nearly there.',
        nl: 'Sterke romp, zachte arm. Je bent er bijna.',
        ru: 'Опора сильная, рука мягкая. Осталось немного.',
      },
    ],
    easier: {
      en: 'Bend your knees and rest the lower one on the floor.',
      nl: 'Buig je knieën en laat de onderste op de vloer.',
      ru: 'Согните ноги и опирайтесь на нижнее колено.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'side',
      poster: 4,
      start: lie.onElbow,
      keys: [
        at(0, plank.sideOnForearm, { hold: 1 }),
        at(4, { ...plank.sideOnForearm, rightArm: arm.overhead }, { hold: 1 }),
      ],
    },
  },
];
