import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, type Pose } from '../../poses';
import { createRollBackPose } from '../../poses/floorWork';

const tabletopArmsWide: Pose = { ...lie.tabletop, ...arms(arm.restingWide) };
const kneesTipped: Pose = {
  ...tabletopArmsWide,
  ...legs(
    { ...leg.bent([0.6, 0, 0.8], [0, -1, 0]), point: 0.8 },
    { ...leg.bent([-0.62, 0, 0.78], [0, -1, 0]), point: 0.8 },
  ),
  pelvis: { turn: 28 },
  lowerBack: { turn: -12 },
  upperBack: { turn: -16 },
};
const bothLegsLifted: Pose = {
  ...lie.onSide,
  ...legs({ lift: 14, toward: 90, point: 1 }, { lift: 18, toward: -90, point: 1 }),
};
const topLegOpened: Pose = { ...bothLegsLifted, rightLeg: { lift: 38, toward: 90, turnout: 20, point: 1 } };
const reclined = createRollBackPose(64);
const reclinedTwist: Pose = {
  ...reclined,
  rightArm: arm.side,
  lowerBack: { ...reclined.lowerBack, turn: 10 },
  upperBack: { ...reclined.upperBack, turn: 22 },
  head: { turn: 30 },
};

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
      view: { yaw: 10, pitch: 58 },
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
      poster: 2,
      keys: [at(0, lie.onSide), at(2, bothLegsLifted), at(4, topLegOpened), at(6, bothLegsLifted)],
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
        en: 'Lean back and stay. Turn right and open that arm. Centre, and to the left.',
        nl: 'Leun achterover en blijf daar. Draai naar rechts en open die arm. Midden, en naar links.',
        ru: 'Отклонитесь назад. Поворот вправо, раскройте правую руку. В центр, и влево.',
      },
      {
        en: 'Turn the ribs, not just the arm. The knees stay still.',
        nl: 'Draai je ribben, niet alleen je arm. Je knieën blijven stil.',
        ru: 'Поворачивайте корпус, а не только руку. Колени неподвижны.',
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
      counts: 4,
      repeats: 5,
      view: { yaw: 18, pitch: 26 },
      poster: 3,
      start: createRollBackPose(6),
      keys: alternating(2, [at(0, reclined), at(1, reclinedTwist)]),
    },
  },
];
