import type { ExerciseEntry } from '../../entry';
import { alternating, at, leg, lie, type Pose } from '../../poses';
import { createLeg, createSupinePose, OVERHEAD_VIEW } from '../../poses/floorWork';
import { createBracedSupinePose } from './poses';

const kneesUp = createSupinePose(leg.hooked);
const kneeOpen = createBracedSupinePose(createLeg({ abduction: 0, knee: 108, turnout: 52, point: 0.7, floor: 'foot' }));
const clamExtended: Pose = { ...lie.clam, rightLeg: createLeg({ flexion: 38, abduction: 42, turnout: 45 }) };
const clamHalfExtended: Pose = { ...lie.clam, rightLeg: { ...lie.clam.rightLeg, knee: 44, point: 1 } };

function createFlexedLiftPose(flexion: number, turnout: number): Pose {
  const floor = flexion === 0 ? 'foot' : undefined;
  return createBracedSupinePose(createLeg({ flexion, abduction: 7, turnout, point: -1, floor }));
}

export const TURNOUT: ExerciseEntry[] = [
  {
    id: 'bent-knee-openings',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'core'],
    cautions: [],
    isFree: true,
    title: { en: 'Single knee openings', nl: 'Knieën om en om openen', ru: 'Раскрытие колена лёжа' },
    aliases: ['bent-knee fallout', 'en dehors', 'uitdraai', 'выворотность'],
    termIds: ['turnout'],
    setup: {
      en: 'Lie on your back with your knees bent and your feet flat.',
      nl: 'Ga op je rug liggen en zet je voeten plat op de vloer.',
      ru: 'Лягте на спину, согните ноги и поставьте стопы на пол.',
    },
    cues: [
      {
        en: 'Open the right knee to the side and draw it back up. Then the left.',
        nl: 'Open je rechterknie opzij en haal hem weer terug. Dan de linker.',
        ru: 'Отведите правое колено в сторону и верните. Теперь левое.',
      },
      {
        en: 'The other knee keeps pointing at the ceiling.',
        nl: 'Je andere knie blijft naar het plafond wijzen.',
        ru: 'Второе колено всё время смотрит в потолок.',
      },
      {
        en: 'Stop before the pelvis starts to roll along.',
        nl: 'Stop voordat je bekken mee gaat rollen.',
        ru: 'Остановитесь раньше, чем за коленом потянется таз.',
      },
      {
        en: 'Feel the thigh turn in its socket. That is where turnout begins.',
        nl: 'Voel je bovenbeen draaien in de heupkom. Daar begint je uitdraai.',
        ru: 'Почувствуйте, как бедро вращается в суставе. Так и начинается выворотность.',
      },
    ],
    easier: {
      en: 'Open halfway, with your hands on your hip bones.',
      nl: 'Open tot halverwege, met je handen op je heupbotten.',
      ru: 'Отводите колено наполовину, положив ладони на таз.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 165, pitch: 34 },
      alternateView: { yaw: 45, pitch: 36 },
      poster: 1,
      keys: alternating(2, [at(0, kneesUp), at(1, kneeOpen)]),
    },
  },
  {
    id: 'side-lying-clam',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips'],
    cautions: [],
    isFree: true,
    title: { en: 'The clam', nl: 'De schelp', ru: 'Ракушка' },
    aliases: ['clamshell', 'turnout', 'oester', 'выворотность'],
    termIds: ['turnout'],
    setup: {
      en: 'Lie on your left side, head on your arm, knees bent.',
      nl: 'Ga op je linkerzij liggen, hoofd op je arm, knieën gebogen.',
      ru: 'Лягте на левый бок, голова на руке, колени согнуты.',
    },
    cues: [
      {
        en: 'Keep your feet together and open the top knee. Close it slowly.',
        nl: 'Houd je voeten op elkaar en open je bovenste knie. Sluit langzaam.',
        ru: 'Стопы вместе. Раскройте верхнее колено и медленно закройте.',
      },
      {
        en: 'Imagine a wall behind you, so the top hip cannot roll back.',
        nl: 'Stel je een muur achter je voor: je bovenste heup kan niet wegrollen.',
        ru: 'Представьте за спиной стену: таз не может откатиться назад.',
      },
      {
        en: 'Open from deep under the buttock, and let the foot stay soft.',
        nl: 'Open vanuit de spieren diep in je bil en ontspan je voet.',
        ru: 'Раскрывайте колено мышцами под ягодицей, стопу не напрягайте.',
      },
      {
        en: 'These small muscles will hold your first position for you.',
        nl: 'Deze kleine spieren houden straks je eerste positie vast.',
        ru: 'Именно эти мышцы будут держать вашу первую позицию.',
      },
    ],
    easier: {
      en: "Open the knee only a hand's width, and rest between lifts.",
      nl: 'Open je knie maar een handbreedte en rust tussendoor.',
      ru: 'Раскрывайте колено лишь на ширину ладони и отдыхайте между повторами.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 2,
      repeats: 6,
      twoSided: true,
      view: { yaw: 92, pitch: 18 },
      alternateView: OVERHEAD_VIEW,
      poster: 0.8,
      keys: [at(0, lie.onSideKneesBent), at(0.8, lie.clam, { hold: 0.2 })],
    },
  },
  {
    id: 'lift-and-turn-out',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Lift and turn out', nl: 'Heffen en uitdraaien', ru: 'Подъём ноги с разворотом' },
    aliases: ['en dehors', 'straight leg raise', 'uitdraai', 'выворотность'],
    termIds: ['turnout', 'flex'],
    setup: {
      en: 'Lie on your back, left knee bent, right leg long with the foot flexed.',
      nl: 'Ga op je rug liggen, linkerknie gebogen, rechterbeen lang met de voet in flex.',
      ru: 'Лягте на спину. Левая нога согнута, правая прямая, стопа на себя.',
    },
    cues: [
      {
        en: 'Lift the right leg. Turn it out. Lower it like that, and turn it back.',
        nl: 'Til je rechterbeen op. Draai het uit. Laat het zo zakken en draai terug.',
        ru: 'Поднимите правую ногу. Разверните наружу. Опустите выворотно и поверните обратно.',
      },
      {
        en: 'The whole leg turns like a key: thigh, knee and toes together.',
        nl: 'Je hele been draait als een sleutel: dij, knie en tenen tegelijk.',
        ru: 'Нога поворачивается целиком, как ключ: бедро, колено и носок вместе.',
      },
      {
        en: 'Left leg up, and turn. The inner thigh stays uppermost on the way down.',
        nl: 'Linkerbeen omhoog, en draai uit. Houd die uitdraai terwijl je been zakt.',
        ru: 'Левая вверх, и разворот. Опуская ногу, сохраняйте выворотность.',
      },
      {
        en: 'Turn only as far as the pelvis stays still. That is your true turnout.',
        nl: 'Draai zo ver als lukt met een stil bekken. Dat is je echte uitdraai.',
        ru: 'Всё, что получается при неподвижном тазе, и есть ваша честная выворотность.',
      },
    ],
    easier: {
      en: 'Leave the heel on the floor and only turn the leg.',
      nl: 'Laat je hiel op de vloer en draai alleen je been.',
      ru: 'Оставьте пятку на полу и только поворачивайте ногу.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 168, pitch: 30 },
      alternateView: 'otherSide',
      poster: 4,
      keys: [
        at(0, createFlexedLiftPose(0, 0)),
        at(2, createFlexedLiftPose(56, 0)),
        at(3.5, createFlexedLiftPose(56, 57), { hold: 0.5 }),
        at(6.5, createFlexedLiftPose(0, 57)),
      ],
    },
  },
  {
    id: 'clam-with-extension',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Clam and unfold', nl: 'Schelp met uitstrekken', ru: 'Ракушка с выпрямлением ноги' },
    aliases: ['clam kick', 'clamshell', 'développé'],
    termIds: ['turnout'],
    setup: {
      en: 'Lie on your left side with your knees drawn up in front of you.',
      nl: 'Ga op je linkerzij liggen en trek je knieën wat op.',
      ru: 'Лягте на левый бок и подтяните согнутые ноги вперёд.',
    },
    cues: [
      {
        en: 'Open the top knee. Stretch the leg. Bend it, foot to foot, and close.',
        nl: 'Open je bovenste knie. Strek je been. Buig, voet op voet, en sluit.',
        ru: 'Раскройте колено. Выпрямите ногу. Согните, стопа к стопе, и закройте.',
      },
      {
        en: 'The thigh stays up there while the shin unfolds.',
        nl: 'Je bovenbeen blijft hoog terwijl je je knie strekt.',
        ru: 'Пока колено выпрямляется, бедро не опускайте.',
      },
      {
        en: 'Knee first, then the toes. Keep the kneecap turned to the ceiling.',
        nl: 'Eerst de knie, dan de tenen. Houd je knieschijf naar het plafond.',
        ru: 'Сначала колено, потом носок. Колено развёрнуто к потолку.',
      },
      {
        en: 'Warmth at the back of the hip? Then you have found the right place.',
        nl: 'Wordt het warm achter in je heup? Dan zit je precies goed.',
        ru: 'Чувствуете тепло под ягодицей? Значит, работает то, что нужно.',
      },
    ],
    easier: {
      en: 'Keep the leg low and straighten the knee only halfway.',
      nl: 'Houd je been laag en strek je knie maar half.',
      ru: 'Держите ногу невысоко и разгибайте колено только наполовину.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: { yaw: 92, pitch: 18 },
      alternateView: OVERHEAD_VIEW,
      poster: 4,
      keys: [at(0, lie.onSideKneesBent), at(2, lie.clam), at(3.5, clamExtended, { hold: 1 }), at(6, lie.clam)],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [at(0, lie.onSideKneesBent), at(2, lie.clam), at(3.5, clamHalfExtended, { hold: 1 }), at(6, lie.clam)],
      },
      setup: 'same',
      cues: [
        {
          en: 'Open the top knee. Unfold the leg halfway. Foot back to foot, and close.',
          nl: 'Open je bovenste knie. Strek je been half. Voet terug op voet, en sluit.',
          ru: 'Раскройте колено. Разогните ногу наполовину. Стопа к стопе, и закройте.',
        },
        'same',
        {
          en: 'Knee first, then the toes. The leg stays low and a little bent.',
          nl: 'Eerst de knie, dan de tenen. Je been blijft laag en licht gebogen.',
          ru: 'Сначала колено, потом носок. Нога невысоко и чуть согнута.',
        },
        'same',
      ],
    },
  },
];
