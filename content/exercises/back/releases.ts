import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, stand, type Pose } from '../../poses';

const handsClasped: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.claspedBehind, reach: [-0.26, -1, -0.34], bend: 30 }),
};
const chestStretched: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.claspedBehind, reach: [-0.28, -1, -0.95], shoulderForward: -1 }),
  upperBack: { forward: -12 },
  head: { forward: 2 },
};

const childsPoseRaised: Pose = { ...kneel.allFours, ...arms({ ...arm.palmDown, reach: [0.08, -1, 0.3] }) };

export const RELEASES: ExerciseEntry[] = [
  {
    id: 'clasped-hands-chest-opener',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Hands clasped behind', nl: 'Handen vouwen achter je rug', ru: 'Замок за спиной' },
    aliases: ['chest opener', 'shoulder stretch', 'borstspieren rekken', 'раскрытие грудной клетки'],
    setup: {
      en: 'Stand tall and lace your fingers behind your back.',
      nl: 'Sta rechtop en vouw je handen achter je rug.',
      ru: 'Встаньте прямо и сцепите пальцы за спиной.',
    },
    cues: [
      {
        en: 'Roll the shoulders back and draw the hands away from you. Stay there.',
        nl: 'Rol je schouders naar achteren en breng je handen van je af. Blijf zo.',
        ru: 'Разверните плечи и отведите руки назад. Останьтесь так.',
      },
      {
        en: 'Do not lean forward to get them higher. Now let go slowly.',
        nl: 'Buig niet voorover om hoger te komen. Laat nu rustig los.',
        ru: 'Не наклоняйтесь ради высоты. Теперь плавно отпустите.',
      },
      {
        en: 'Once more. Breathe into the space under your collarbones.',
        nl: 'Nog eens. Adem naar de ruimte onder je sleutelbeenderen.',
        ru: 'Ещё раз. Направьте вдох под ключицы.',
      },
      {
        en: 'Keep this open feeling when the hands come down.',
        nl: 'Houd dit open gevoel vast als je handen zakken.',
        ru: 'Руки опустятся, а грудь пусть останется раскрытой.',
      },
    ],
    easier: {
      en: 'Rest your palms on your lower back and draw the elbows together.',
      nl: 'Leg je handen op je onderrug en trek je ellebogen naar elkaar.',
      ru: 'Положите ладони на поясницу и сводите локти.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'side',
      poster: 8,
      keys: [at(0, handsClasped, { hold: 0.5 }), at(3.5, chestStretched, { hold: 10 })],
    },
  },
  {
    id: 'settling-into-childs-pose',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['back', 'hips'],
    cautions: ['knees', 'wrists'],
    title: { en: "Child's pose", nl: 'Kindhouding', ru: 'Поза ребёнка' },
    aliases: ['rest position', 'shell stretch', 'balasana', 'rusthouding', 'баласана'],
    setup: {
      en: 'Start on all fours, with your hands a little ahead of your shoulders.',
      nl: 'Begin op handen en knieën, je handen iets voor je schouders.',
      ru: 'Встаньте на четвереньки, ладони немного впереди плеч.',
    },
    cues: [
      {
        en: 'Leave your hands there and sink your hips back to your heels.',
        nl: 'Laat je handen staan en zak met je billen naar je hielen.',
        ru: 'Оставьте ладони на месте и опустите таз к пяткам.',
      },
      {
        en: 'Do not hold your head up. Let it grow heavy.',
        nl: 'Houd je hoofd niet omhoog. Laat het zwaar worden.',
        ru: 'Не держите голову на весу, пусть она тяжелеет.',
      },
      {
        en: 'Breathe into your back and feel it widen.',
        nl: 'Adem naar je rug en voel hem breder worden.',
        ru: 'Дышите в спину: она становится шире.',
      },
      {
        en: 'A well-earned rest. Come up slowly.',
        nl: 'Welverdiende rust. Kom langzaam weer omhoog.',
        ru: 'Заслуженный отдых. Медленно поднимайтесь.',
      },
    ],
    easier: {
      en: 'Put a cushion between your seat and your heels.',
      nl: 'Leg een kussen tussen je billen en je hielen.',
      ru: 'Положите подушку между тазом и пятками.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 1,
      view: 'side',
      poster: 6,
      keys: [at(0, childsPoseRaised), at(2, kneel.childsPose, { hold: 8.5 })],
    },
  },
];
