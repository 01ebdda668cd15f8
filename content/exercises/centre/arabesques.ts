import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, createRightLegPose, leg, stand, through, type Pose } from '../../poses';
import { createPromenadeKeys } from './phrases';
import { arabesqueATerre } from './poses';

const lowPenche: Pose = {
  ...stand.arabesque(56),
  pelvis: { forward: 44 },
  lowerBack: { forward: -9 },
  upperBack: { forward: -6 },
  head: { forward: -18 },
};

export const ARABESQUES: ExerciseEntry[] = [
  {
    id: 'promenade-in-arabesque',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core', 'feet'],
    cautions: ['balance', 'back'],
    title: { en: 'Promenade in arabesque', nl: 'Promenade in arabesque', ru: 'Тур лян в арабеске' },
    aliases: ['tour lent', 'tour de promenade', 'тур лан', 'медленный поворот'],
    termIds: ['promenade', 'arabesque'],
    setup: {
      en: 'Right foot pointed behind, left arm forward. Check that your leg has room all round.',
      nl: 'Rechtervoet in tendu achter, linkerarm voor. Kijk of je been rondom ruimte heeft.',
      ru: 'Правая нога сзади на носке, левая рука вперёд. Вокруг должно быть свободно.',
    },
    cues: [
      {
        en: 'Lift to arabesque. With tiny shifts of the heel, turn all the way round to the left. Hold, and lower.',
        nl: 'Til op tot arabesque. Draai met kleine hielbewegingen helemaal linksom. Blijf staan en laat zakken.',
        ru: 'Поднимите ногу в арабеск. Понемногу переводя пятку, сделайте полный круг влево. Задержитесь и опустите.',
      },
      {
        en: 'Turn in one piece. Do not leave the back leg behind.',
        nl: 'Draai als één geheel. Laat je been niet achterblijven.',
        ru: 'Поворачивается вся поза целиком, нога не отстаёт.',
      },
      {
        en: 'Left leg up, and round to the right. Keep your weight over the ball of the foot.',
        nl: 'Linkerbeen op en rechtsom. Houd je gewicht boven de bal van je voet.',
        ru: 'Левая нога вверх, круг вправо. Вес на подушечке стопы.',
      },
      {
        en: 'Calm and even, like the dancer on a music box.',
        nl: 'Kalm en gelijkmatig, als het danseresje op een speeldoos.',
        ru: 'Ровно и спокойно, как фигурка на музыкальной шкатулке.',
      },
    ],
    easier: {
      en: 'Let the back toes glide along the floor all the way round.',
      nl: 'Laat je achterste tenen de hele draai over de vloer glijden.',
      ru: 'Весь круг скользите носком сзади по полу.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -140 },
      poster: 7,
      keys: createPromenadeKeys(stand.arabesque(72), 62),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { keys: createPromenadeKeys(arabesqueATerre, 42) },
      setup: 'same',
      cues: [
        {
          en: 'Leave the toes on the floor. With tiny shifts of the heel, turn all the way round to the left, and hold.',
          nl: 'Laat je tenen op de vloer. Draai met kleine hielbewegingen helemaal linksom en blijf staan.',
          ru: 'Носок остаётся на полу. Понемногу переводя пятку, сделайте полный круг влево и задержитесь.',
        },
        'same',
        {
          en: 'Left toes behind, and round to the right. They draw a circle like a compass.',
          nl: 'Linkertenen achter, en rechtsom. Ze tekenen een cirkel, als een passer.',
          ru: 'Левый носок сзади, круг вправо. Он чертит по полу, как циркуль.',
        },
        'same',
      ],
    },
  },
  {
    id: 'slow-fouette-to-arabesque',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back', 'core'],
    cautions: ['balance', 'hips', 'back'],
    title: { en: 'Adagio with a fouetté', nl: 'Adagio met fouetté', ru: 'Адажио с поворотом фуэте' },
    aliases: ['fouetté d’adage', 'grand fouetté', 'rotation', 'фуэтте'],
    termIds: ['fouette', 'developpe', 'arabesque', 'adagio', 'fifth-position'],
    setup: {
      en: 'Face the right wall in fifth, right foot in front.',
      nl: 'Sta in de vijfde naar de rechtermuur, rechtervoet voor.',
      ru: 'Пятая позиция лицом к правой стене, правая нога впереди.',
    },
    cues: [
      {
        en: 'Unfold the right leg in front. Leave it there and pivot left, through the side, into arabesque. Lower, and turn back to close.',
        nl: 'Ontvouw rechts naar voren. Laat je been daar en draai naar links, via opzij naar arabesque. Been omlaag, draai terug en sluit.',
        ru: 'Раскройте правую ногу вперёд. Оставьте её на месте и повернитесь влево до арабеска. Опустите, развернитесь обратно и закройте.',
      },
      {
        en: 'The foot stays on one spot in the air while the leg rotates in the hip.',
        nl: 'Je voet blijft op één plek in de lucht terwijl je been in je heup draait.',
        ru: 'Носок висит в одной точке, нога проворачивается в тазобедренном суставе.',
      },
      {
        en: 'Left leg to the left wall, and pivot right. Stay upright for as long as you can.',
        nl: 'Linkerbeen naar de linkermuur en draai naar rechts. Blijf zo lang mogelijk rechtop.',
        ru: 'Левая нога к левой стене, поворот вправо. Не наклоняйте корпус раньше времени.',
      },
      {
        en: 'Let the arabesque arrive as a surprise.',
        nl: 'Laat de arabesque als een verrassing komen.',
        ru: 'Пусть арабеск появится словно сам собой.',
      },
    ],
    easier: {
      en: 'Do the whole turn with the toes on the floor.',
      nl: 'Doe de hele draai met je tenen op de vloer.',
      ru: 'Выполняйте весь поворот носком в пол.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 7,
      keys: [
        at(0, { ...stand.fifth, facing: 80 }),
        through(2, { ...stand.fifth, facing: 80, rightLeg: leg.retire(), ...arms(arm.front) }),
        at(
          4,
          { ...createRightLegPose(leg.extended('front', 88)), facing: 80, ...arms(arm.overhead, arm.side) },
          { hold: 0.5 },
        ),
        through(7, { ...createRightLegPose(leg.extended('side', 88)), ...arms(arm.overhead) }),
        at(9.5, { ...stand.arabesque(82), facing: -85 }, { hold: 1.5 }),
        at(12.5, { ...arabesqueATerre, facing: -85 }),
        through(13.75, createRightLegPose(leg.tendu('side'))),
        at(15, { ...createRightLegPose(leg.tendu('front')), facing: 80, ...arms(arm.lowSide) }),
      ],
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { maxLegHeight: 'floor', maxRetire: 0.06, closeIn: 'third' },
      setup: {
        en: 'Face the right wall in third, right foot in front.',
        nl: 'Sta in de derde naar de rechtermuur, rechtervoet voor.',
        ru: 'Третья позиция лицом к правой стене, правая нога впереди.',
      },
      cues: [
        {
          en: 'From the ankle, point the right foot in front. Leave it there and pivot left until it is behind you. Turn back, and close.',
          nl: 'Strek rechts vanaf je enkel naar voren. Laat je voet daar en draai naar links tot hij achter je is. Draai terug en sluit.',
          ru: 'От щиколотки вытяните правую вперёд на носок. Повернитесь влево, пока она не окажется сзади. Вернитесь и закройте.',
        },
        {
          en: 'The toes stay on the floor. Ease the standing heel round as you go.',
          nl: 'Je tenen blijven op de vloer. Neem de hiel van je standbeen steeds mee.',
          ru: 'Носок не отрывается от пола. Понемногу переводите опорную пятку.',
        },
        {
          en: 'Left toes to the left wall, and pivot right, tall all the way.',
          nl: 'Linkertenen naar de linkermuur en draai naar rechts, steeds rechtop.',
          ru: 'Левый носок к левой стене, поворот вправо. Спина всё время прямая.',
        },
        'same',
      ],
    },
  },
  {
    id: 'centre-arabesque-penchee',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'legs', 'hips'],
    cautions: ['balance', 'back', 'hips'],
    title: {
      en: 'Penché in the centre',
      nl: 'Penché in het midden',
      ru: 'Арабеск панше на середине',
    },
    aliases: ['arabesque penchée', 'penché', 'панше', 'пенше'],
    termIds: ['penche', 'arabesque'],
    setup: {
      en: 'Stand on the left leg in arabesque, with the right toes on the floor.',
      nl: 'Sta in arabesque op links, je rechtertenen op de vloer.',
      ru: 'Первый арабеск на левой ноге, правая носком в пол.',
    },
    cues: [
      {
        en: 'Lift the right leg, and let it go on rising until it tips you forward. Bring your back up first, then lower the leg.',
        nl: 'Til je rechterbeen op en laat het stijgen tot het je voorover kantelt. Richt eerst je rug op en laat dan je been zakken.',
        ru: 'Поднимайте правую ногу всё выше, пока она не наклонит корпус. Сначала верните спину, затем опустите ногу.',
      },
      {
        en: 'Keep the weight forward, off the heel.',
        nl: 'Houd je gewicht voor en hang niet op je hiel.',
        ru: 'Не уходите на пятку, вес ближе к пальцам.',
      },
      {
        en: 'The left leg leads. The chest resists all the way down.',
        nl: 'Je linkerbeen leidt. Houd je bovenlichaam zo lang mogelijk hoog.',
        ru: 'Ведёт левая нога, а спина до конца сопротивляется наклону.',
      },
      {
        en: 'Go only as far as you can come back from. That is mastery.',
        nl: 'Ga alleen zo diep dat je nog terug kunt. Dat is beheersing.',
        ru: 'Наклоняйтесь настолько, чтобы уверенно вернуться. В этом мастерство.',
      },
    ],
    easier: {
      en: 'Rest both hands on a chair and tip only slightly.',
      nl: 'Leg beide handen op een stoel en kantel maar een beetje.',
      ru: 'Положите обе руки на спинку стула и наклоняйтесь слегка.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -35 },
      poster: 7.5,
      keys: [
        at(0, arabesqueATerre),
        through(3, stand.arabesque(80)),
        at(
          7,
          {
            ...stand.arabesque(122),
            pelvis: { forward: 92 },
            lowerBack: { forward: -22 },
            upperBack: { forward: -14 },
            head: { forward: -20 },
            leftArm: { ...arm.allongeFront, reach: [0.1, -0.4, 1], inRoom: true },
          },
          { hold: 1 },
        ),
        at(12, stand.arabesque(80), { hold: 0.5 }),
        at(15, arabesqueATerre, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        alternateView: { yaw: -120 },
        keys: [
          at(0, arabesqueATerre),
          through(3, stand.arabesque(38)),
          at(7, lowPenche, { hold: 1 }),
          at(12, stand.arabesque(38), { hold: 0.5 }),
          at(15, arabesqueATerre, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Both hands on a chair or wall. Stand on the left leg, with the right toes pointed behind.',
        nl: 'Beide handen op een stoel of tegen de muur. Sta op links, je rechtertenen gestrekt achter.',
        ru: 'Обе руки на стуле или стене. Стойте на левой ноге, правая сзади на носке.',
      },
      cues: [
        {
          en: 'Lift the right leg a little, and tip forward with it like a see-saw. Come upright, then lower the leg.',
          nl: 'Til je rechterbeen een stukje op en kantel mee naar voren, als een wip. Kom rechtop en laat je been zakken.',
          ru: 'Приподнимите правую ногу и слегка наклонитесь вместе с ней, как качели. Выпрямитесь и опустите ногу.',
        },
        'same',
        {
          en: 'The left leg leads. Keep one long line from your head to your toes.',
          nl: 'Je linkerbeen leidt. Houd één lange lijn van je kruin tot je tenen.',
          ru: 'Ведёт левая нога. От макушки до носка одна длинная линия.',
        },
        'same',
      ],
    },
  },
];
