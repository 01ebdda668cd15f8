import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createLeftLegPose,
  createRightLegPose,
  demiPlie,
  leg,
  legs,
  mirror,
  stand,
  through,
  type Pose,
} from '../../poses';
import { croise, gaze } from '../../poses/epaulement';
import { pasDeBasqueKeys } from './phrases';
import {
  croiseFonduFront,
  croiseFourthPlie,
  croiseTenduBack,
  fifthCroise,
  firstPlie,
  fonduTenduSide,
  handsOnHips,
  secondPlie,
  walkingArms,
  walkingStride,
} from './poses';

const walkTenduFront: Pose = { ...createRightLegPose(leg.tendu('front')), ...walkingArms };
const walkTenduBack: Pose = { ...createRightLegPose(leg.tendu('back')), ...walkingArms };
const walkCouDePied: Pose = { ...createLeftLegPose(leg.couDePied('side')), ...walkingArms };
const croisePlie: Pose = { ...fifthCroise, ...demiPlie };
/** Long enough to be distinguished from a plié in fifth when seen from the front. */
const longFourthPlie: Pose = { ...croiseFourthPlie, ...legs(leg.standing(0, 0.27), leg.standing(0, -0.27)) };
const croiseFonduBack: Pose = { ...croiseFourthPlie, leftLeg: leg.tendu('back'), pelvis: { forward: 10 } };
const croiseTenduFront: Pose = { ...createRightLegPose(leg.tendu('front')), ...croise };

export const TEMPS_LIES: ExerciseEntry[] = [
  {
    id: 'temps-lie-to-the-side',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees'],
    isFree: true,
    title: { en: 'Temps lié from side to side', nl: 'Temps lié heen en weer', ru: 'Тан лие из стороны в сторону' },
    aliases: ['temps lié de côté', 'weight transfer', 'gewicht verplaatsen', 'тан лие', 'танлие'],
    termIds: ['temps-lie', 'tendu', 'demi-plie', 'first-position', 'second-position'],
    setup: {
      en: 'Heels together and arms low, with a step of room to your right.',
      nl: 'Hielen tegen elkaar, armen laag. Houd rechts een stap ruimte.',
      ru: 'Пятки вместе, руки внизу. Справа нужно место на один шаг.',
    },
    cues: [
      {
        en: 'Point the right foot out. Bend on both legs, stretch onto the right, and close. Now back to the left.',
        nl: 'Strek je rechtervoet opzij. Buig op twee benen, strek op rechts en sluit. En terug naar links.',
        ru: 'Правая в сторону на носок. Плие на двух ногах, перейдите на правую и закройте. Теперь влево.',
      },
      {
        en: 'Take all your weight across, so that none is left on the pointed foot.',
        nl: 'Neem al je gewicht mee. Op je gestrekte voet rust niets.',
        ru: 'Переносите вес целиком: на вытянутый носок не опирайтесь.',
      },
      {
        en: 'Down, across and up, in one smooth curve. Very good.',
        nl: 'Omlaag, opzij en omhoog in één vloeiende boog. Heel goed.',
        ru: 'Вниз, в сторону и вверх одной плавной дугой. Очень хорошо.',
      },
    ],
    easier: {
      en: 'Take a small step and hardly bend.',
      nl: 'Neem een kleine stap en buig nauwelijks.',
      ru: 'Шагайте нешироко и приседайте совсем чуть-чуть.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 3,
      keys: alternating(4, [
        at(0, stand.first),
        at(1, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.front) }),
        through(2, { ...secondPlie, ...arms(arm.offered) }),
        at(3, { ...createLeftLegPose(leg.tendu('side')), head: gaze.right }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 33, stanceScale: 0.75 },
      setup: 'same',
      cues: [
        {
          en: 'Point the right foot out. A small step and a soft bend, stretch onto the right, and close. Now to the left.',
          nl: 'Strek rechts opzij. Een kleine stap, buig licht, strek op rechts en sluit. En nu naar links.',
          ru: 'Правая в сторону на носок. Небольшой шаг, лёгкое плие, перейдите на правую и закройте. Теперь влево.',
        },
        'same',
        {
          en: 'Even a shallow curve joins the two sides. Very good.',
          nl: 'Ook een ondiepe boog verbindt de twee kanten. Heel goed.',
          ru: 'Даже неглубокая дуга связывает движение. Очень хорошо.',
        },
      ],
    },
  },
  {
    id: 'ballet-walks',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Ballet walks', nl: 'Lopen als een danser', ru: 'Танцевальный шаг' },
    aliases: ['pas marché', 'classical walk', 'balletloop', 'па марше', 'шаг с носка'],
    termIds: ['ballet-walk', 'pointed-foot'],
    setup: {
      en: 'Heels together, arms a little open. You need two steps of room ahead.',
      nl: 'Hielen tegen elkaar, armen iets open. Houd twee stappen ruimte voor je.',
      ru: 'Пятки вместе, руки приоткрыты. Впереди нужно место на два шага.',
    },
    cues: [
      {
        en: 'Point the right foot and step. Point the left and step. Close. Now backwards: right, left, and close.',
        nl: 'Strek rechts en stap. Strek links en stap. Sluit. Nu achteruit: rechts, links, en sluit.',
        ru: 'Правая с носка, шаг. Левая с носка, шаг. Приставьте. Теперь назад: правая, левая, и приставьте.',
      },
      {
        en: 'The toes meet the floor first, and the heel comes last.',
        nl: 'Je tenen raken de vloer het eerst, je hiel het laatst.',
        ru: 'Сначала пола касается носок и только потом пятка.',
      },
      {
        en: 'The left foot starts. Eyes up: the floor will still be there.',
        nl: 'Je linkervoet begint. Kijk vooruit, de vloer blijft wel liggen.',
        ru: 'Начинает левая. Не смотрите вниз, пол никуда не денется.',
      },
      {
        en: 'Walk as if the curtain had just gone up.',
        nl: 'Loop alsof het doek net is opgegaan.',
        ru: 'Идите так, будто только что поднялся занавес.',
      },
    ],
    easier: {
      en: 'Take short steps alongside a wall.',
      nl: 'Neem kleine passen langs een muur.',
      ru: 'Делайте короткие шаги вдоль стены.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: 62 },
      alternateView: { yaw: 145 },
      poster: 4,
      keys: [
        at(0, { ...stand.first, ...walkingArms }),
        at(1, walkTenduFront),
        through(2, walkingStride),
        through(2.6, mirror(walkTenduBack)),
        through(3.3, walkCouDePied),
        at(4, mirror(walkTenduFront)),
        through(5, mirror(walkingStride)),
        at(5.8, walkTenduBack),
        at(7, { ...stand.first, ...walkingArms }, { hold: 1 }),
        at(9, walkTenduBack),
        through(10, mirror(walkingStride)),
        through(10.6, mirror(walkTenduFront)),
        through(11.3, walkCouDePied),
        at(12, mirror(walkTenduBack)),
        through(13, walkingStride),
        at(13.8, walkTenduFront),
        at(15, { ...stand.first, ...walkingArms }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'temps-lie-croise',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'arms', 'hips'],
    cautions: ['knees'],
    title: { en: 'Temps lié in croisé', nl: 'Temps lié in croisé', ru: 'Тан лие вперёд и назад' },
    aliases: ['temps lié en avant', 'temps lié en arrière', 'temps lié par terre', 'танлие'],
    termIds: ['temps-lie', 'croise', 'demi-plie', 'tendu', 'fourth-position', 'fifth-position'],
    setup: {
      en: 'Fifth position facing the left corner, right foot in front.',
      nl: 'Vijfde positie naar de linkerhoek, rechtervoet voor.',
      ru: 'Пятая позиция круазе, правая нога впереди.',
    },
    cues: [
      {
        en: 'Plié, slide the right foot forward and stand up on it, left arm high. Close. Slide the left back, move onto it, and close.',
        nl: 'Plié, schuif rechts naar voren en kom erop staan, linkerarm hoog. Sluit. Schuif links naar achteren, ga mee en sluit.',
        ru: 'Плие, правая скользит вперёд, перейдите на неё, левая рука наверх. Закройте. Левая назад, переход, и закройте.',
      },
      {
        en: 'Stay low until the weight has passed through both feet.',
        nl: 'Blijf laag tot je gewicht over beide voeten is gegaan.',
        ru: 'Не вырастайте, пока не пройдёте плие по четвёртой.',
      },
      {
        en: 'Forward on the left, with the right arm high. Keep both knees open.',
        nl: 'Naar voren op links, rechterarm hoog. Houd beide knieën open.',
        ru: 'Вперёд на левую, наверху правая рука. Оба колена раскрыты.',
      },
      {
        en: 'Lié means joined. Let no seam show.',
        nl: 'Lié betekent verbonden. Laat alles in elkaar overvloeien.',
        ru: '«Лие» значит «связанный». Пусть одно перетекает в другое.',
      },
    ],
    easier: {
      en: 'Work from third with a shallow plié and your hands on your hips.',
      nl: 'Werk vanuit de derde, met een ondiepe plié en je handen in je zij.',
      ru: 'Выполняйте из третьей позиции, с неглубоким плие, держа руки на поясе.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: 5, pitch: 12 },
      alternateView: { yaw: -45 },
      poster: 2.5,
      start: fifthCroise,
      keys: [
        at(0, croisePlie),
        through(0.9, croiseFonduFront),
        through(1.5, longFourthPlie),
        at(2.3, { ...croiseTenduBack, leftArm: arm.overhead }, { hold: 0.5 }),
        through(3.4, { ...fifthCroise, ...arms(arm.side) }),
        at(4, croisePlie),
        through(4.9, croiseFonduBack),
        through(5.5, longFourthPlie),
        at(6.3, { ...croiseTenduFront, leftArm: arm.overhead, upperBack: { forward: -8 } }, { hold: 0.5 }),
        through(7.4, { ...fifthCroise, ...arms(arm.side) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        closeIn: 'third',
        stanceScale: 0.75,
        everyPose: handsOnHips,
        view: { yaw: -45 },
        alternateView: 'front',
      },
      setup: {
        en: 'Third position facing the left corner, right foot in front, hands on your hips.',
        nl: 'Derde positie naar de linkerhoek, rechtervoet voor, handen in je zij.',
        ru: 'Третья позиция, корпус в левый угол. Правая нога впереди, руки на поясе.',
      },
      cues: [
        {
          en: 'A small plié. Slide the right foot forward and stand up on it. Close. Slide the left back, move onto it, and close.',
          nl: 'Kleine plié. Schuif rechts naar voren en kom erop staan. Sluit. Schuif links naar achteren, ga mee en sluit.',
          ru: 'Маленькое плие. Правая скользит вперёд, перейдите на неё. Закройте. Левая назад, переход, и закройте.',
        },
        {
          en: 'The knees stay soft while your weight crosses over.',
          nl: 'Je knieën blijven zacht terwijl je gewicht overgaat.',
          ru: 'Пока вы переносите вес, колени остаются мягкими.',
        },
        {
          en: 'Forward on the left now. Each knee follows its toes.',
          nl: 'Nu naar voren op links. Elke knie volgt je tenen.',
          ru: 'Теперь вперёд на левую. Колени смотрят туда же, куда носки.',
        },
        'same',
      ],
    },
  },
  {
    id: 'pas-de-basque-glisse',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'arms'],
    cautions: ['knees'],
    title: { en: 'Gliding pas de basque', nl: 'Glijdende pas de basque', ru: 'Па де баск без прыжка' },
    aliases: ['pas de basque glissé', 'pas de basque par terre', 'па-де-баск'],
    termIds: ['pas-de-basque', 'croise', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth croisé, right foot in front, with a metre of room all round.',
      nl: 'Vijfde croisé, rechts voor, met rondom een meter ruimte.',
      ru: 'Круазе, правая нога впереди. Вокруг нужен метр свободного места.',
    },
    cues: [
      {
        en: 'Circle the right foot from front to side and move onto it. Slide the left through and forward. Close. Now the left.',
        nl: 'Cirkel rechts van voor naar opzij en ga erop staan. Schuif links door naar voren. Sluit. Nu met links.',
        ru: 'Правая рисует дугу спереди в сторону, переход. Левая через первую вперёд. Закройте. Теперь с левой.',
      },
      {
        en: 'Reverse it: circle the left from back to side, slide the right through and back. Then the right.',
        nl: 'Nu terug: cirkel links van achter naar opzij, schuif rechts door naar achteren. Dan met rechts.',
        ru: 'Обратно: левая дугой сзади в сторону, правая через первую назад. Затем с правой.',
      },
      {
        en: 'Forward again. Stay down in the plié until the last step.',
        nl: 'Weer vooruit. Blijf in plié tot de laatste stap.',
        ru: 'Снова вперёд. Оставайтесь в плие до последнего шага.',
      },
      {
        en: 'And backwards, gliding like a skater.',
        nl: 'En achteruit, glijdend als op schaatsen.',
        ru: 'И назад, скользя как по льду.',
      },
    ],
    easier: {
      en: 'Work from third with your hands on your hips, and bend less.',
      nl: 'Werk vanuit de derde, handen in je zij, en buig minder diep.',
      ru: 'Выполняйте из третьей позиции, руки на поясе, плие неглубокое.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      alternateView: 'back',
      poster: 1.2,
      keys: [
        ...pasDeBasqueKeys,
        ...alternating(4, [
          at(8, fifthCroise),
          through(8.65, croiseFonduBack),
          through(9.2, { ...mirror(fonduTenduSide), head: gaze.left }),
          through(9.55, secondPlie),
          through(10.1, firstPlie, { slides: ['rightLeg'] }),
          through(10.65, mirror(croiseFourthPlie), { steps: ['rightLeg'], slides: ['rightLeg'] }),
          at(11.2, { ...mirror(croiseTenduFront), ...arms(arm.lowSide) }),
        ]),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 33, closeIn: 'third', everyPose: handsOnHips },
      setup: {
        en: 'Face the left corner in third, right foot in front, hands on your hips.',
        nl: 'Sta in de derde naar de linkerhoek, rechts voor, handen in je zij.',
        ru: 'Третья позиция, корпус в левый угол. Правая впереди, руки на поясе.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'Forward again. A slight bend is all that this step needs.',
          nl: 'Weer vooruit. Een lichte buiging is voor deze pas genoeg.',
          ru: 'Снова вперёд. Для этого шага хватит совсем лёгкого плие.',
        },
        'same',
      ],
    },
  },
];
