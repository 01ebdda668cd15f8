import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, leg, legs, lie, mirror, plank, type Leg, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';

const kneePlank: Pose = {
  ...plank.onKnees,
  ...legs({ ...leg.underHip, lift: 3, knee: 23 }),
  ...arms(arm.forearmDown),
  tuck: 4,
  head: { forward: -10 },
};
/** `lie.sphinx` with the belly and ribs lifted. The thighs still bear her weight. */
const bellyLifted: Pose = {
  ...lie.sphinx,
  pelvis: { forward: -36 },
  lowerBack: { forward: 6 },
  upperBack: { forward: 14 },
  head: { forward: -18 },
};
const proneTendu: Pose = { ...bellyLifted, rightLeg: createLeg({ abduction: 26, turnout: 40, floor: 'foot' }) };
const toesTucked: Pose = { ...kneel.allFours, ...legs({ lift: 86, knee: 106, floor: 'sole', heel: 78 }) };
const hoveringLeg: Leg = { lift: 82, knee: 91, floor: 'sole', heel: 70 };
const kneesHovering: Pose = { ...kneel.allFours, ...legs(hoveringLeg) };
const rightFootBack: Pose = { ...kneesHovering, rightLeg: { ...leg.onToes, lift: 26 } };
const forearmPlankTendu: Pose = {
  ...plank.onForearms,
  rightLeg: createLeg({ flexion: 4, abduction: 30, turnout: 40, floor: 'foot' }),
};
const plankRetire: Pose = { ...plank.onHands, rightLeg: { ...leg.retire('side'), toward: 56, turnout: 56 } };
const plankArabesque: Pose = { ...plank.onHands, rightLeg: createLeg({ flexion: -34, abduction: 1 }) };
/** The poses at a chair have no `stance`, because the solver would then bring her weight back over her feet. */
const inclinedLeg: Leg = { lift: 49, toward: 180, floor: 'sole', heel: 42 };
const inclinedPlank: Pose = { ...legs(inclinedLeg), ...arms(arm.forward), pelvis: { forward: 50 }, head: {} };
const hingeAtChair: Pose = {
  ...inclinedPlank,
  ...legs({ lift: 8, knee: 24, floor: 'sole' }),
  pelvis: { forward: 84 },
  head: { forward: -12 },
};
const rightFootBackAtChair: Pose = {
  ...hingeAtChair,
  ...legs({ ...inclinedLeg, lift: 35, heel: 40 }, { ...hingeAtChair.leftLeg, lift: 16, knee: 33 }),
  pelvis: { forward: 80 },
};
const inclinedRetire: Pose = {
  ...inclinedPlank,
  rightLeg: { ...leg.lowRetire('side'), lift: 20, toward: 70, turnout: 25 },
};
const inclinedArabesque: Pose = { ...inclinedPlank, rightLeg: createLeg({ flexion: -72, abduction: 1, turnout: 35 }) };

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
      view: { yaw: 88, pitch: 2 },
      alternateView: { yaw: 40, pitch: 22 },
      poster: 2,
      keys: [at(0, lie.sphinx), at(0.8, kneePlank, { hold: 2.2 }), at(3.7, lie.sphinx, { hold: 0.3 })],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: { keys: [at(0, lie.sphinx), at(0.8, bellyLifted, { hold: 2.2 }), at(3.7, lie.sphinx, { hold: 0.3 })] },
      setup: 'same',
      cues: [
        {
          en: 'Press your forearms down and lift only your belly and ribs. Hold. Let them sink.',
          nl: 'Duw je onderarmen in de vloer en til alleen je buik en ribben op. Houd vast. Laat los.',
          ru: 'Надавите предплечьями и поднимите только живот и рёбра. Держите. Отпустите.',
        },
        {
          en: 'Your thighs stay on the floor, so the knees carry nothing.',
          nl: 'Je dijen blijven op de vloer, dus je knieën hoeven niets te dragen.',
          ru: 'Бёдра лежат на полу, и на колени ничего не давит.',
        },
        'same',
        {
          en: 'Feel your lower back grow long. Every plank starts this way.',
          nl: 'Voel je onderrug lang worden. Zo begint elke plank.',
          ru: 'Почувствуйте, как удлиняется поясница. С этого начинается любая планка.',
        },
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
      en: 'Stand with your hands on the seat of a chair, and step back to a sloping plank.',
      nl: 'Sta met je handen op de zitting van een stoel en stap uit naar een schuine plank.',
      ru: 'Стоя, обопритесь руками о сиденье стула и шагайте назад в наклонную планку.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: -50, pitch: 18 },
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
    easierVariant: {
      cautions: ['wrists'],
      position: 'standing',
      movement: {
        barre: 'bothHandsOnSeat',
        poster: 7,
        keys: [
          at(0, hingeAtChair, { hold: 2 }),
          at(4, rightFootBackAtChair, { steps: ['rightLeg'] }),
          at(6, inclinedPlank, { steps: ['leftLeg'], hold: 3 }),
          at(11, mirror(rightFootBackAtChair), { steps: ['rightLeg'] }),
          at(13, hingeAtChair, { steps: ['leftLeg'], hold: 3 }),
        ],
      },
      setup: {
        en: 'Stand with both hands on the seat of a firm chair or sofa.',
        nl: 'Sta met je handen op de zitting van een stevige stoel of bank.',
        ru: 'Стоя, упритесь руками в сиденье устойчивого стула или в диван.',
      },
      cues: [
        {
          en: 'Step back right, then left, into one long slope. Hold. Step in, right and left.',
          nl: 'Stap naar achteren, rechts en links, tot één schuine lijn. Houd vast. Stap terug.',
          ru: 'Шаг назад правой, левой: тело в одну наклонную линию. Держите. Шагните обратно.',
        },
        {
          en: 'Arms long, shoulders over your hands. Press straight down, so nothing slides.',
          nl: 'Armen lang, schouders boven je handen. Duw recht omlaag, dan schuift er niets weg.',
          ru: 'Руки прямые, плечи над ладонями. Давите вниз, чтобы ничего не скользило.',
        },
        'same',
        'same',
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
      en: 'Lie on your front, up on your forearms, and slide each leg along the floor.',
      nl: 'Blijf op je buik liggen, steun op je onderarmen en schuif je been over de vloer.',
      ru: 'Лягте на живот с опорой на предплечья и скользите ногой по полу.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 74, pitch: 36 },
      alternateView: { yaw: 90, pitch: 4 },
      poster: 6,
      start: kneePlank,
      keys: alternating(4, [at(0, plank.onForearms, { hold: 0.5 }), at(2, forearmPlankTendu, { hold: 0.5 })]),
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        start: lie.sphinx,
        keys: alternating(4, [at(0, bellyLifted, { hold: 0.5 }), at(2, proneTendu, { hold: 0.5 })]),
      },
      setup: {
        en: 'Lie on your front with long legs, and come up onto your forearms.',
        nl: 'Ga op je buik liggen met lange benen en kom op je onderarmen.',
        ru: 'Лягте на живот, вытяните ноги и приподнимитесь на предплечьях.',
      },
      cues: [
        {
          en: 'Lift your belly. Slide the right foot out to the side, and close. Then the left.',
          nl: 'Til je buik op. Schuif je rechtervoet opzij, en sluit. Dan links.',
          ru: 'Подтяните живот. Скользите правой ногой в сторону и закройте. Затем левой.',
        },
        'same',
        {
          en: 'Keep the navel off the floor, right to the last note.',
          nl: 'Houd je navel van de vloer, tot de laatste noot.',
          ru: 'Держите пупок над полом, пока звучит музыка.',
        },
      ],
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
    termIds: ['retire', 'arabesque'],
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
      en: 'Make a sloping plank with your hands on a chair, and keep the leg low.',
      nl: 'Maak een schuine plank met je handen op een stoel en houd je been laag.',
      ru: 'Встаньте в наклонную планку с опорой на стул и поднимайте ногу невысоко.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: -80, pitch: 4 },
      alternateView: { yaw: -50, pitch: 46 },
      poster: 4.5,
      start: plank.onKnees,
      keys: alternating(8, [at(0, plank.onHands), at(2, plankRetire), at(4.5, plankArabesque, { hold: 1.5 })]),
    },
    easierVariant: {
      cautions: ['wrists'],
      position: 'standing',
      movement: {
        barre: 'bothHandsOnSeat',
        view: 'otherSide',
        alternateView: 'otherDiagonal',
        keys: alternating(8, [at(0, inclinedPlank), at(2, inclinedRetire), at(4.5, inclinedArabesque, { hold: 1.5 })]),
      },
      setup: {
        en: 'Put your hands on a firm chair seat or sofa, and walk your feet back.',
        nl: 'Zet je handen op een stevige stoel of bank en loop je voeten naar achter.',
        ru: 'Упритесь руками в сиденье устойчивого стула или в диван и отойдите.',
      },
      cues: [
        {
          en: 'Draw the right toes to your calf. Stretch back to a low arabesque. Foot down, and change.',
          nl: 'Breng je rechtervoet naar je kuit. Strek naar een lage arabesque. Voet neer, en wissel.',
          ru: 'Подведите правый носок к икре. Вытяните ногу в невысокий арабеск. Теперь левой.',
        },
        'same',
        {
          en: 'Arms long, shoulders over your hands. Press straight down. What a line.',
          nl: 'Armen lang, schouders boven je handen. Duw recht omlaag. Wat een lijn.',
          ru: 'Руки прямые, плечи над ладонями. Давите вниз. Какая длинная линия.',
        },
      ],
    },
  },
];
