import type { ExerciseEntry } from '../../entry';
import {
  air,
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  demiPlie,
  fondu,
  jeteLanding,
  jumpStep,
  leg,
  legs,
  link,
  mirror,
  plieRightFront,
  releve,
  stand,
  through,
  verticalLeg,
  type Pose,
  type Step,
} from '../../poses';
import { createSideToSideKeys, firstHandsOnHips, firstPlie, secondOnDemiPointe } from './poses';

const emboiteLanding: Pose = {
  ...legs({ ...leg.extended(36, 74), knee: 80, turnout: 74 }, leg.standing(0)),
  plie: 42,
  ...arms(arm.onHip),
  head: { turn: 18 },
};
const emboiteInAir: Pose = { ...legs({ ...leg.attitude('front', 22), knee: 28, turnout: 42 }), ...arms(arm.onHip) };
const thirdPlie: Pose = { ...stand.third, ...demiPlie, ...arms(arm.front) };
const fourthOnDemiPointe: Pose = {
  ...legs(leg.standing(0, 0.16), leg.standing(0, -0.16)),
  ...releve,
  ...arms(arm.offered),
};

/** Four counts from and to fifth: a plié, `sissonne` and a stretch. */
function createSissonnePhrase(sissonne: Step): Step[] {
  return [link(1, [at(1, { ...plieRightFront, ...arms(arm.front) })]), sissonne, link(1, [at(1, stand.fifth)])];
}

const emboiteMarch: Pose = {
  ...firstHandsOnHips,
  rightLeg: { ...leg.extended(36, 60), knee: 68, turnout: 66 },
  plie: 32,
};

const jeteFondu: Pose = { ...createLeftLegPose(leg.couDePied('back')), ...fondu };

export const PETIT_ALLEGRO: ExerciseEntry[] = [
  {
    id: 'emboites-in-front',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Emboîtés', nl: 'Emboîtés', ru: 'Амбуате' },
    aliases: ['pas emboîté devant', 'emboite', 'па амбуате', 'амбуатэ'],
    termIds: ['emboite', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Hands on your hips, and the right foot in front in fifth.',
      nl: 'Handen in je zij, rechtervoet voor in de vijfde.',
      ru: 'Руки на поясе, пятая позиция, правая нога впереди.',
    },
    cues: [
      {
        en: 'Spring with a bent leg in front: right, left, right, left. Land on both feet and stretch.',
        nl: 'Spring met een gebogen been voor: rechts, links, rechts, links. Land op twee voeten en strek.',
        ru: 'Перескоки с согнутой ногой впереди: правая, левая, правая, левая. На две ноги, и выпрямитесь.',
      },
      {
        en: 'Knee out and heel up, without leaning back.',
        nl: 'Knie naar buiten, hiel omhoog, en hang niet achterover.',
        ru: 'Колено в сторону, пятка вверх, корпус не откидывайте.',
      },
      {
        en: 'Prance like a circus pony.',
        nl: 'Trippel trots als een circuspaardje.',
        ru: 'Гарцуйте весело, как цирковая лошадка.',
      },
    ],
    easier: {
      en: 'Hold a chair and march it, with each bent leg low in front.',
      nl: 'Houd een stoel vast en loop het op de plaats, je gebogen been laag voor.',
      ru: 'Держитесь за стул и шагайте на месте, невысоко поднимая согнутую ногу.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: -90 },
      alternateView: 'front',
      poster: 2,
      keys: [
        at(0, { ...stand.fifth, ...arms(arm.onHip) }),
        at(1, { ...plieRightFront, ...arms(arm.onHip) }),
        at(1.5, { ...emboiteInAir, leftLeg: verticalLeg }),
        at(2, emboiteLanding),
        at(2.5, emboiteInAir),
        at(3, mirror(emboiteLanding)),
        at(3.5, emboiteInAir),
        at(4, emboiteLanding),
        at(4.5, emboiteInAir),
        at(5, mirror(emboiteLanding)),
        at(5.5, { ...air.first, ...arms(arm.onHip) }),
        at(6, { ...plieRightFront, ...arms(arm.onHip) }),
        at(7, { ...stand.fifth, ...arms(arm.onHip) }, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        view: 'front',
        alternateView: 'otherSide',
        poster: 2.25,
        keys: alternating(4, [at(0, firstHandsOnHips, { hold: 0.5 }), at(2, emboiteMarch, { hold: 0.5 })]),
      },
      setup: {
        en: 'First position. Left hand on a chair or wall, right hand on your hip.',
        nl: 'Eerste positie. Linkerhand op een stoel of aan de muur, rechts in je zij.',
        ru: 'Первая позиция. Левая рука на стуле или стене, правая на поясе.',
      },
      cues: [
        {
          en: 'Lift the bent right leg in front, over a soft knee. Put it down, and lift the left.',
          nl: 'Til je gebogen rechterbeen voor je op en veer licht in. Zet neer, en nu links.',
          ru: 'Поднимите согнутую правую вперёд, смягчив опорное колено. Поставьте, теперь левая.',
        },
        'same',
        {
          en: 'A proud, unhurried parade step.',
          nl: 'Een trotse paradepas, zonder haast.',
          ru: 'Гордый, неторопливый парадный шаг.',
        },
      ],
    },
  },
  {
    id: 'jete-and-temps-leve',
    level: 'advanced',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Jeté and temps levé', nl: 'Jeté met temps levé', ru: 'Жете и тан леве' },
    aliases: ['petit jeté', 'jeté ordinaire', 'jeté dessus', 'hop', 'па жете', 'жэтэ'],
    termIds: ['jete', 'temps-leve', 'cou-de-pied'],
    setup: {
      en: 'Stand on the left leg and tuck the right foot behind the ankle.',
      nl: 'Sta op je linkerbeen, rechtervoet in cou-de-pied achter.',
      ru: 'Встаньте на левую ногу, правая сзади у щиколотки.',
    },
    cues: [
      {
        en: 'Brush the right foot out and spring onto it, left foot behind. Hop. Brush the left, land, and hop.',
        nl: 'Veeg rechts uit en spring erop, links achter je enkel. Hup. Veeg links uit, land, en hup.',
        ru: 'Бросок правой, прыжок на неё, левая сзади. Подскок. Бросок левой, прыжок, подскок.',
      },
      {
        en: 'Land under yourself, and put the heel down before the hop.',
        nl: 'Land recht onder jezelf en zet je hiel neer voor het hupje.',
        ru: 'Приземляйтесь под себя и ставьте пятку перед подскоком.',
      },
      {
        en: 'Look over the rounded arm, and keep it playful.',
        nl: 'Kijk over je ronde arm en houd het speels.',
        ru: 'Взгляд поверх округлой руки. Легко и игриво.',
      },
    ],
    easier: {
      en: 'Hold a chair, step instead of springing, and make the hop a low rise.',
      nl: 'Houd een stoel vast, stap in plaats van te springen en maak van het hupje een lage relevé.',
      ru: 'Держитесь за стул: вместо прыжка шаг, вместо подскока невысокий подъём.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      alternateView: 'back',
      poster: 2.5,
      start: { ...mirror(jeteLanding), plie: 0 },
      keys: alternating(4, [
        at(0, mirror(jeteLanding), { hold: 0.3 }),
        through(1, {
          ...mirror(jeteLanding),
          rightLeg: leg.tendu('side'),
          ...arms(arm.side, arm.offered),
          upperBack: {},
          head: {},
        }),
        at(1.45, { ...legs(leg.extended('side', 42), verticalLeg), ...arms(arm.side) }),
        at(2, jeteLanding),
        at(2.5, { ...jeteLanding, rightLeg: verticalLeg }),
        at(3, jeteLanding),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        maxRise: 0.45,
        view: 'back',
        alternateView: 'feet',
        poster: 0.9,
        start: { ...mirror(jeteFondu), plie: 0 },
        keys: alternating(4, [
          at(0, mirror(jeteFondu)),
          at(0.9, { ...mirror(jeteFondu), rightLeg: leg.tendu('side') }),
          through(1.6, { ...legs(leg.standing(0.07)), ...releve, ...arms(arm.side) }),
          at(2.3, jeteFondu),
          at(3.15, { ...jeteFondu, ...releve }),
        ]),
      },
      setup: {
        en: 'Both hands on a chair or wall. Tuck the right foot behind the left ankle.',
        nl: 'Beide handen aan een stoel of muur. Rechtervoet achter je linkerenkel.',
        ru: 'Обе руки на стуле или стене. Правая стопа сзади у левой щиколотки.',
      },
      cues: [
        {
          en: 'Brush the right foot out and step onto it, left foot behind. Rise a little. Brush the left, step, and rise.',
          nl: 'Veeg rechts uit en stap erop, links achter je enkel. Kom iets omhoog. Veeg links uit, stap, en omhoog.',
          ru: 'Правая скользит в сторону, шаг на неё, левая сзади. Приподнимитесь. Левая в сторону, шаг, подъём.',
        },
        {
          en: 'Bring the foot back under you before you stand on it.',
          nl: 'Haal je voet terug onder je lichaam voor je erop gaat staan.',
          ru: 'Верните стопу под себя и лишь потом вставайте на неё.',
        },
        {
          en: 'Soft knees and neat feet: the rhythm is already there.',
          nl: 'Zachte knieën, nette voeten: het ritme heb je al.',
          ru: 'Мягкие колени, аккуратные стопы: ритм у вас уже есть.',
        },
      ],
    },
  },
  {
    id: 'sissonne-fermee',
    level: 'advanced',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'back', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Sissonne fermée', nl: 'Sissonne fermée', ru: 'Сиссон ферме' },
    aliases: ['sissonne en avant', 'sissonne en arrière', 'sissone', 'сисон ферме'],
    termIds: ['sissonne', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot in front, with a long step of room ahead.',
      nl: 'Vijfde positie, rechts voor, met een grote stap ruimte voor je.',
      ru: 'Пятая позиция, правая впереди. Нужно место на широкий шаг вперёд.',
    },
    cues: [
      {
        en: 'From both feet, fly forward onto the right and close. Then fly back onto the left and close.',
        nl: 'Zet af met twee voeten, vlieg vooruit op rechts en sluit. Vlieg terug op links en sluit.',
        ru: 'С двух ног летите вперёд на правую, закройте. Затем назад на левую, закройте.',
      },
      {
        en: 'Slide the second foot in. Do not drop it.',
        nl: 'Schuif je tweede voet aan, laat hem niet vallen.',
        ru: 'Вторая нога скользит в пятую, а не падает.',
      },
      {
        en: 'Forward onto the left, back onto the right. Take your chest with you.',
        nl: 'Vooruit op links, terug op rechts. Neem je bovenlichaam mee.',
        ru: 'Вперёд на левую, назад на правую. Корпус летит вместе с ногами.',
      },
      {
        en: 'Open like scissors, and snap shut.',
        nl: 'Open als een schaar, en knip dicht.',
        ru: 'Ноги как ножницы: раскрылись и сомкнулись.',
      },
    ],
    easier: {
      en: 'Step over a low rise instead of jumping, and keep the toes on the floor.',
      nl: 'Stap over een lage halve teen in plaats van te springen, met je tenen op de vloer.',
      ru: 'Вместо прыжка переходите через низкие полупальцы, не отрывая носок от пола.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'diagonal',
      alternateView: 'side',
      poster: 1.55,
      keys: chainSteps(stand.fifth, [jumpStep.sissonneForward, jumpStep.sissonneBack].flatMap(createSissonnePhrase))
        .keys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        maxRise: 0.45,
        maxTurnout: 25,
        view: 'side',
        alternateView: 'front',
        poster: 2.5,
        start: stand.third,
        keys: [
          at(0, thirdPlie, { hold: 0.4 }),
          through(1.5, fourthOnDemiPointe, { steps: ['rightLeg'] }),
          at(2.5, { ...mirror(stand.arabesque(24)), ...legs(thirdPlie.rightLeg, leg.tendu('back')), ...fondu }),
          at(4, thirdPlie, { hold: 0.4 }),
          through(5.5, fourthOnDemiPointe, { steps: ['leftLeg'] }),
          at(6.5, { ...thirdPlie, rightLeg: leg.tendu('front'), ...arms(arm.side, arm.front) }),
        ],
      },
      setup: {
        en: 'Third position, right foot in front, with a step of room ahead.',
        nl: 'Derde positie, rechts voor, met een stap ruimte voor je.',
        ru: 'Третья позиция, правая впереди. Нужно место на шаг вперёд.',
      },
      cues: [
        {
          en: 'From a small plié, step forward on the right and slide the left in. Step back on the left, and close.',
          nl: 'Stap uit een kleine plié vooruit op rechts en schuif links aan. Stap terug op links en sluit.',
          ru: 'Из маленького плие шаг вперёд на правую, левая скользит следом. Шаг назад на левую, закройте.',
        },
        {
          en: 'Point the second foot before it slides home.',
          nl: 'Strek je tweede voet voor hij aanschuift.',
          ru: 'Дотяните носок второй ноги, потом закрывайте.',
        },
        {
          en: 'Forward on the left, back on the right. Your chest travels with you.',
          nl: 'Naar voren op links, terug op rechts. Je bovenlichaam gaat mee.',
          ru: 'Шаг вперёд на левую, назад на правую. Корпус не отстаёт.',
        },
        {
          en: 'The scissors open, and quietly close.',
          nl: 'De schaar gaat open, en zachtjes dicht.',
          ru: 'Ножницы раскрылись и тихо сомкнулись.',
        },
      ],
    },
  },
  {
    id: 'pas-de-chat',
    level: 'advanced',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Pas de chat', nl: 'Pas de chat', ru: 'Па де ша' },
    aliases: ['step of the cat', 'kattensprong', 'па-де-ша', 'кошачий прыжок'],
    termIds: ['pas-de-chat', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Right foot behind in fifth. Leave a metre free on your right.',
      nl: 'Rechts achter in de vijfde. Houd rechts van je een meter vrij.',
      ru: 'Пятая позиция, правая нога сзади. Справа нужен метр свободного места.',
    },
    cues: [
      {
        en: 'Spring to the right: right knee up, left knee up, land, and close behind. Now spring left.',
        nl: 'Spring naar rechts: rechterknie op, linkerknie op, land en sluit achter. Nu naar links.',
        ru: 'Прыжок вправо: правое колено вверх, за ним левое. Закройте левую назад. Теперь влево.',
      },
      {
        en: 'Draw the feet up under you, with the knees wide and the back upright.',
        nl: 'Trek je voeten onder je op, knieën wijd, billen niet naar achteren.',
        ru: 'Подбирайте стопы под себя, колени в стороны, таз не отставляйте.',
      },
      {
        en: 'Land like a cat. Nobody hears a thing.',
        nl: 'Land als een kat. Niemand hoort iets.',
        ru: 'Приземляйтесь по-кошачьи, чтобы никто не услышал.',
      },
    ],
    easier: {
      en: 'Hold a chair and step sideways, lifting one knee after the other.',
      nl: 'Houd een stoel vast en stap opzij, knie na knie.',
      ru: 'Держитесь за стул и перешагивайте вбок, поднимая колени по очереди.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      alternateView: 'back',
      poster: 2.05,
      keys: createSideToSideKeys(jumpStep.pasDeChatChange),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        maxRise: 0.4,
        stanceScale: 0.6,
        view: 'back',
        alternateView: 'feet',
        poster: 1,
        start: stand.first,
        keys: alternating(4, [
          at(0, firstPlie),
          at(1, { ...firstPlie, rightLeg: leg.lowRetire('side') }),
          through(2, { ...secondOnDemiPointe, head: {} }),
          at(3, { ...firstPlie, leftLeg: leg.lowRetire('side') }),
        ]),
      },
      setup: {
        en: 'Face a chair or wall in first position, with both hands resting on it.',
        nl: 'Sta in de eerste positie, met beide handen op een stoelleuning of tegen de muur.',
        ru: 'Встаньте в первую позицию лицом к стулу или стене, обе руки на опоре.',
      },
      cues: [
        {
          en: 'Right knee up and step to the right. Left knee up, and close. Now go back to the left.',
          nl: 'Rechterknie op en stap naar rechts. Linkerknie op, en sluit. Nu terug naar links.',
          ru: 'Правое колено вверх, шаг вправо. Левое колено вверх, и закройте. Теперь обратно влево.',
        },
        {
          en: 'Each knee opens sideways, as if you stepped over a puddle.',
          nl: 'Elke knie opent opzij, alsof je over een plas stapt.',
          ru: 'Колено идёт в сторону, будто вы переступаете через лужу.',
        },
        {
          en: 'Put each foot down like a paw.',
          nl: 'Zet elke voet neer als een kattenpootje.',
          ru: 'Ставьте стопу мягко, как лапку.',
        },
      ],
    },
  },
];
