import type { ExerciseEntry } from '../../entry';
import { air, alternating, arm, arms, at, leg, legs, mirror, stand, through, type Leg, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { fifthRightBehind, plieRightBehind, plieRightFront } from './poses';

const verticalLeg: Leg = leg.extended('side', 0);
const brushRight: Pose = { ...plieRightBehind, rightLeg: leg.tendu('side'), ...arms(arm.lowSide) };
const emboiteLanding: Pose = {
  ...legs({ ...leg.extended(36, 74), knee: 80, turnout: 74 }, leg.standing(0)),
  plie: 42,
  ...arms(arm.onHip),
  head: { turn: 18 },
};
const emboiteInAir: Pose = { ...legs({ ...leg.attitude('front', 22), knee: 28, turnout: 42 }), ...arms(arm.onHip) };
const jeteLanding: Pose = {
  ...legs(leg.standing(-0.02), leg.couDePied('back')),
  plie: 50,
  ...arms(arm.frontCentred, arm.side),
  upperBack: { right: 5 },
  head: gaze.right,
};
const retireInAir: Leg = { lift: 68, toward: 68, knee: 118, turnout: 'ballet', point: 1 };
const pasDeChatCarriage = { ...arms(arm.frontCentred, arm.side), upperBack: { right: 6 }, head: gaze.right };

export const PETIT_ALLEGRO: ExerciseEntry[] = [
  {
    id: 'glissades-side-to-side',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Glissades', nl: 'Glissades', ru: 'Глиссад' },
    aliases: ['pas glissade', 'glissade dessus', 'glissade changée', 'па глиссад', 'глиссе'],
    termIds: ['glissade', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot behind, with a long step of room to the right.',
      nl: 'Vijfde positie, rechts achter, met rechts een grote stap ruimte.',
      ru: 'Пятая позиция, правая сзади. Справа нужно место на широкий шаг.',
    },
    cues: [
      {
        en: 'Bend, slide the right foot out, glide onto it and close the left behind. Stretch, and go left.',
        nl: 'Plié, schuif rechts uit, spring laag opzij en sluit links achter. Strek, en naar links.',
        ru: 'Плие, правая скользит в сторону, перелёт, левая закрывается назад. Выпрямитесь, и влево.',
      },
      {
        en: 'Do not forget the second foot. Point it, and close it quickly.',
        nl: 'Vergeet je tweede voet niet. Strek hem en sluit vlug.',
        ru: 'Не забывайте о второй ноге: дотяните её и быстро закройте.',
      },
      {
        en: 'Skim the floor, like a stone over water.',
        nl: 'Scheer over de vloer, als een steentje over het water.',
        ru: 'Скользите низко, как камешек по воде.',
      },
    ],
    easier: {
      en: 'Point, step across and close, with no spring.',
      nl: 'Strek, stap over en sluit, zonder sprong.',
      ru: 'Вытяните ногу, перейдите на неё и закройте, без прыжка.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      poster: 2.25,
      keys: alternating(4, [
        at(0, fifthRightBehind),
        at(1, plieRightBehind),
        through(1.95, { ...brushRight, head: gaze.right }),
        at(2.25, { ...legs(leg.extended(86, 24)), ...arms(arm.allongeLow), head: gaze.right }),
        through(2.55, { ...mirror(brushRight), head: gaze.right }, { travel: { right: 0.45 } }),
        at(3, { ...plieRightFront, head: gaze.right }),
      ]),
    },
  },
  {
    id: 'assembles-over',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Assemblés', nl: 'Assemblés', ru: 'Ассамбле' },
    aliases: ['pas assemblé', 'assemblé dessus', 'assemblé over', 'па ассамбле', 'асамбле'],
    termIds: ['assemble', 'fifth-position', 'arms-low'],
    setup: {
      en: 'Stand in fifth with the right foot behind and the arms low.',
      nl: 'Sta in de vijfde, je rechtervoet achter, armen laag.',
      ru: 'Встаньте в пятую позицию, правая нога сзади, руки внизу.',
    },
    cues: [
      {
        en: 'Bend, brush the right foot out and jump. Land on both feet, right in front. Stretch. Now the left.',
        nl: 'Plié, veeg je rechtervoet opzij en spring. Land op twee voeten, rechts voor. Strek. Nu links.',
        ru: 'Плие, бросок правой в сторону и прыжок. На две ноги, правая впереди. Выпрямитесь. Теперь левой.',
      },
      {
        en: 'Go straight up. The leg comes back to you, so do not chase it.',
        nl: 'Spring recht omhoog. Je been komt naar jou terug, ga er niet achteraan.',
        ru: 'Прыгайте строго вверх, не улетайте за ногой.',
      },
      {
        en: 'Two feet, one quiet sound. That is an assemblé.',
        nl: 'Twee voeten, één zacht geluid. Dat is een assemblé.',
        ru: 'Две ноги, один тихий звук. Это и есть ассамбле.',
      },
    ],
    easier: {
      en: 'Brush out in plié, then draw the feet together on a rise.',
      nl: 'Veeg uit in plié en trek je voeten samen op halve teen.',
      ru: 'Выведите ногу на плие и соберите ноги на полупальцах.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      poster: 2.4,
      keys: alternating(4, [
        at(0, fifthRightBehind),
        at(1.4, plieRightBehind),
        through(2.05, brushRight),
        at(2.4, { ...legs(leg.extended('side', 38), verticalLeg), ...arms(arm.allongeLow), head: gaze.right }),
        at(2.71, { ...air.fifth, ...arms(arm.allongeLow), head: gaze.right }),
        at(3, { ...plieRightFront, ...arms(arm.lowSide), head: gaze.right }),
      ]),
    },
  },
  {
    id: 'emboites-in-front',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Emboîtés', nl: 'Emboîtés', ru: 'Амбуате' },
    aliases: ['pas emboîté devant', 'emboite', 'па амбуате', 'амбуатэ'],
    termIds: ['emboite', 'fifth-position'],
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
      en: 'March it, lifting each foot to the shin.',
      nl: 'Loop het op de plaats en til je voet tot je scheenbeen.',
      ru: 'Шагайте на месте, поднимая стопу до голени.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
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
      en: 'Stay in the fondu instead of hopping.',
      nl: 'Blijf in fondu en laat het hupje weg.',
      ru: 'Вместо подскока оставайтесь в плие.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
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
    termIds: ['sissonne', 'fifth-position'],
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
      en: 'Keep the legs low and hardly travel.',
      nl: 'Houd je benen laag en blijf bijna op je plaats.',
      ru: 'Открывайте ногу невысоко, почти без продвижения.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 60, pitch: 5 },
      poster: 1.5,
      keys: [
        at(0, stand.fifth),
        at(1, { ...plieRightFront, ...arms(arm.front) }),
        at(1.5, { ...mirror(stand.arabesque(50)), rightLeg: leg.extended('front', 18) }),
        through(
          2,
          { ...mirror(stand.arabesque(45)), rightLeg: plieRightFront.rightLeg, plie: 48 },
          { travel: { forward: 0.4 } },
        ),
        at(2.45, { ...plieRightFront, ...arms(arm.allongeFront, arm.allongeSide) }),
        at(4, stand.fifth),
        at(5, { ...plieRightFront, ...arms(arm.front) }),
        at(5.5, { ...legs(leg.extended('front', 52), leg.extended('back', 14)), ...arms(arm.side, arm.front) }),
        through(
          6,
          { ...plieRightFront, rightLeg: leg.extended('front', 48), ...arms(arm.side, arm.front) },
          { travel: { forward: -0.4 } },
        ),
        at(6.45, { ...plieRightFront, ...arms(arm.side, arm.front) }),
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
    termIds: ['pas-de-chat', 'fifth-position'],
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
      en: 'Step sideways over an imaginary box, one knee after the other.',
      nl: 'Stap zijwaarts over een denkbeeldige doos, knie na knie.',
      ru: 'Перешагивайте боком через воображаемую коробку.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      poster: 2.05,
      keys: alternating(4, [
        at(0, { ...fifthRightBehind, ...arms(arm.side) }),
        at(1, { ...plieRightBehind, ...pasDeChatCarriage }),
        through(1.55, { ...plieRightBehind, rightLeg: leg.lowRetire('back'), ...pasDeChatCarriage }),
        at(2.05, { ...legs(retireInAir), ...pasDeChatCarriage }),
        through(
          2.55,
          { ...plieRightFront, leftLeg: leg.retire('side'), ...pasDeChatCarriage },
          { travel: { right: 0.45 } },
        ),
        at(3, { ...plieRightFront, ...pasDeChatCarriage }),
      ]),
    },
  },
];
