import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, lie, type Pose } from '../../poses';
import { createRollBackPose, createTabletopLeg, OVERHEAD_VIEW } from '../../poses/floorWork';
import { holdingThighs } from './poses';

const tabletopArmsWide: Pose = { ...lie.onBack, ...legs(createTabletopLeg(-4)), ...arms(arm.restingWide) };
const kneesTipped: Pose = {
  ...tabletopArmsWide,
  ...legs(createTabletopLeg(33), createTabletopLeg(-40)),
  pelvis: { turn: 28 },
  lowerBack: { turn: -12 },
  upperBack: { turn: -16 },
};
const bothLegsLifted = createDoubleLiftPose(18);
const topLegOpened: Pose = { ...bothLegsLifted, rightLeg: { lift: 38, toward: 90, turnout: 20, point: 1 } };
/** Asymmetric, so that the camera changes sides with her and the opening arm is always the nearer one. */
const uprightTurnedRight: Pose = { ...createRollBackPose(6), upperBack: { turn: 6 }, head: { turn: 14 } };
const reclined = createRollBackPose(64);
const reclinedTwist: Pose = {
  ...reclined,
  rightArm: { ...arm.side, reach: [1, 0, 0.35] },
  lowerBack: { ...reclined.lowerBack, turn: 10 },
  upperBack: { ...reclined.upperBack, turn: 22 },
  head: { forward: 10, turn: 34 },
};
const supportedTwist: Pose = {
  ...holdingThighs,
  rightArm: reclinedTwist.rightArm,
  lowerBack: { ...holdingThighs.lowerBack, turn: 7 },
  upperBack: { ...holdingThighs.upperBack, turn: 15 },
  head: { turn: 44 },
};

/** The hip joints are apart, so the top leg lifts less to stay against the bottom one. */
function createDoubleLiftPose(lift: number): Pose {
  return { ...lie.onSide, ...legs({ lift: lift - 6, toward: 90, point: 1 }, { lift, toward: -90, point: 1 }) };
}

export const OBLIQUES: ExerciseEntry[] = [
  {
    id: 'tabletop-knee-tilts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'back'],
    cautions: [],
    title: { en: 'Knee pendulum', nl: 'Knieën als slinger', ru: 'Маятник коленями' },
    aliases: ['tabletop twist', 'hip rolls', 'schuine buikspieren', 'косые мышцы'],
    setup: {
      en: 'Lie on your back, arms wide, bent knees together in the air.',
      nl: 'Ga op je rug liggen, armen wijd, gebogen knieën samen in de lucht.',
      ru: 'Лягте на спину, руки в стороны, согнутые ноги подняты и сомкнуты.',
    },
    cues: [
      {
        en: 'Tip both knees a little to the right. Back to the middle, and to the left.',
        nl: 'Kantel je knieën een stukje naar rechts. Terug naar het midden, en naar links.',
        ru: 'Наклоните колени немного вправо. Верните в центр, и влево.',
      },
      {
        en: 'Stay well above the floor, with both shoulder blades down.',
        nl: 'Blijf ruim boven de vloer, met beide schouderbladen op de grond.',
        ru: 'До пола не опускайте, обе лопатки прижаты.',
      },
      {
        en: 'Breathe out, and let your waist bring the legs back.',
        nl: 'Adem uit en haal je benen terug met je schuine buikspieren.',
        ru: 'Выдохните и верните ноги силой косых мышц живота.',
      },
      {
        en: 'Slow and sure. These are the muscles that steady a turn.',
        nl: 'Rustig en zeker. Deze spieren houden je straks stabiel in een draai.',
        ru: 'Медленно и уверенно. Эти мышцы держат корпус во вращении.',
      },
    ],
    easier: {
      en: 'Keep your feet on the floor as the knees tip.',
      nl: 'Laat je voeten op de vloer terwijl je knieën kantelen.',
      ru: 'Наклоняйте колени, не отрывая стоп от пола.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 145, pitch: 6 },
      alternateView: { yaw: 180, pitch: 24 },
      poster: 1,
      keys: alternating(2, [at(0, tabletopArmsWide), at(1, kneesTipped)]),
    },
  },
  {
    id: 'side-lying-double-leg-lift',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'hips'],
    cautions: [],
    title: { en: 'Side lift with both legs', nl: 'Beide benen heffen in zijlig', ru: 'Подъём обеих ног на боку' },
    aliases: ['torpedo', 'obliques', 'taille', 'косые мышцы'],
    setup: {
      en: 'Lie in one line on your left side, top hand on the floor.',
      nl: 'Ga in één lijn op je linkerzij liggen, bovenste hand op de vloer.',
      ru: 'Лягте на левый бок в одну линию, верхняя ладонь на полу.',
    },
    cues: [
      {
        en: 'Lift both legs together. Top leg higher. Close it, and lower both.',
        nl: 'Til beide benen samen op. Bovenste been hoger. Sluit, en laat ze zakken.',
        ru: 'Поднимите обе ноги. Верхнюю ещё выше. Соедините и опустите вместе.',
      },
      {
        en: 'If you start to roll back, bring your feet a little forward.',
        nl: 'Rol je naar achter, breng je voeten dan iets naar voren.',
        ru: 'Если заваливаетесь назад, выведите стопы чуть вперёд.',
      },
      {
        en: 'Both legs up, open, close and down. Lean only lightly on the hand.',
        nl: 'Samen op, open, dicht en neer. Steun maar licht op je hand.',
        ru: 'Обе вверх, открыть, закрыть и вниз. На ладонь почти не опирайтесь.',
      },
      {
        en: 'Feel the side of your waist take the weight. It is up to the job.',
        nl: 'Voel hoe de zijkant van je taille het gewicht draagt. Die kan het aan.',
        ru: 'Почувствуйте, как работают мышцы верхнего бока. Они справятся.',
      },
    ],
    easier: {
      en: 'Lift both legs just clear of the floor and leave out the opening.',
      nl: 'Til je benen net van de vloer en sla het openen over.',
      ru: 'Едва приподнимайте ноги и не разводите их.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'side',
      alternateView: OVERHEAD_VIEW,
      poster: 2,
      keys: [at(0, lie.onSide), at(2, bothLegsLifted), at(4, topLegOpened), at(6, bothLegsLifted)],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [at(0, lie.onSide), at(2, createDoubleLiftPose(11), { hold: 2 }), at(6, lie.onSide, { hold: 2 })],
      },
      setup: 'same',
      cues: [
        {
          en: 'Press your legs together and lift them just off the floor. Stay. Lower, and rest.',
          nl: 'Druk je benen op elkaar en til ze net van de vloer. Blijf. Zak, en rust even.',
          ru: 'Сожмите ноги и чуть приподнимите их. Задержите. Опустите и отдохните.',
        },
        'same',
        {
          en: 'Breathe out and hover. Think of longer legs, rather than higher.',
          nl: 'Adem uit en laat je benen zweven. Denk aan lang, niet aan hoog.',
          ru: 'Выдох, и ноги над полом. Тяните их в длину, высота не важна.',
        },
        'same',
      ],
    },
  },
  {
    id: 'reclined-twist-with-port-de-bras',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'arms'],
    cautions: ['back'],
    title: { en: 'Lean back and open', nl: 'Achterover leunen en openen', ru: 'Повороты сидя с пор де бра' },
    aliases: ['ballet twist', 'Russian twist', 'schuine buikspieren', 'косые мышцы'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Sit with your knees bent, feet flat, arms rounded in front.',
      nl: 'Ga zitten met gebogen knieën, voeten plat, armen rond voor je.',
      ru: 'Сядьте, согните ноги, стопы на полу, руки округлены перед собой.',
    },
    cues: [
      {
        en: 'Lean back and stay. Turn right and open that arm. Close to the centre.',
        nl: 'Leun achterover en blijf daar. Draai naar rechts en open die arm. Sluit naar het midden.',
        ru: 'Отклонитесь назад. Поворот вправо, раскройте правую руку. И снова в центр.',
      },
      {
        en: 'Turn the ribs, not just the arm. The knees stay still.',
        nl: 'Draai je ribben, niet alleen je arm. Je knieën blijven stil.',
        ru: 'Поворачивайте корпус, а не только руку. Колени неподвижны.',
      },
      {
        en: 'Lean back again. Now turn to the left, and open the left arm.',
        nl: 'Leun weer achterover. Draai nu naar links en open je linkerarm.',
        ru: 'Снова отклонитесь. Теперь поворот влево, раскрывается левая рука.',
      },
      {
        en: 'Follow your hand with your eyes, as though it cost no effort at all.',
        nl: 'Volg je hand met je ogen, alsof het geen enkele moeite kost.',
        ru: 'Провожайте кисть взглядом, будто вам это совсем не трудно.',
      },
    ],
    easier: {
      en: 'Sit almost upright and hold one thigh as you turn.',
      nl: 'Blijf bijna rechtop zitten en houd bij het draaien één dij vast.',
      ru: 'Сидите почти прямо и при повороте держитесь за бедро.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 2,
      repeats: 4,
      twoSided: true,
      view: { yaw: -48, pitch: 8 },
      alternateView: { yaw: 0, pitch: 40 },
      poster: 1,
      start: uprightTurnedRight,
      keys: [at(0, reclined), at(0.9, reclinedTwist, { hold: 0.2 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        start: { ...uprightTurnedRight, ...arms(arm.on('backOfThigh')) },
        keys: [at(0, holdingThighs), at(0.9, supportedTwist, { hold: 0.2 })],
      },
      setup: {
        en: 'Sit with bent knees and flat feet, and hold behind your thighs.',
        nl: 'Ga zitten, knieën gebogen, voeten plat, handen achter je dijen.',
        ru: 'Сядьте, согните ноги, стопы на полу. Возьмитесь за бёдра снизу.',
      },
      cues: [
        {
          en: 'Turn a little to the right and open that arm. Come back, and take hold again.',
          nl: 'Draai een stukje naar rechts en open die arm. Kom terug en pak je dij weer vast.',
          ru: 'Слегка повернитесь вправо и раскройте правую руку. Верните её на бедро.',
        },
        'same',
        {
          en: 'Now a small turn to the left, while the right hand keeps you upright.',
          nl: 'Nu een kleine draai naar links. Je rechterhand houdt je rechtop.',
          ru: 'Теперь небольшой поворот влево. Правая рука помогает сидеть прямо.',
        },
        'same',
      ],
    },
  },
];
