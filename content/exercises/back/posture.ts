import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, spine, stand, through, type Pose } from '../../poses';
import { retractedArm } from './poses';

const slouched: Pose = {
  ...stand.parallel,
  plie: 24,
  tuck: 16,
  pelvis: { forward: -4 },
  upperBack: { forward: 50 },
  head: { forward: -14 },
  ...arms({ ...arm.dangling, shoulderForward: 1.4 }),
};
const legsAligned: Pose = {
  ...slouched,
  plie: 0,
  tuck: 0,
  pelvis: {},
  upperBack: { forward: 40 },
  head: { forward: 10 },
};
const aligned: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.hanging, shrug: -0.4, shoulderForward: -0.4 }),
  upperBack: { forward: -3 },
};
const threadDrawn: Pose = {
  ...aligned,
  rightArm: { ...arm.overhead, reach: [-0.14, 1, 0], bend: 24, wrist: 55, fingers: 2 },
  head: {},
};
const ribsAligned: Pose = { ...aligned, upperBack: { forward: 4 }, head: { forward: 34 } };

const handsOnHips: Pose = { ...stand.first, ...arms(arm.onHip) };

const armsInY: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.straight([0.6, 1, 0.05], [0, 0, 1]), elbow: [1, -0.6, 0] }),
};

const forearmsForward: Pose = { ...stand.parallel, ...arms(arm.bent([0.14, -1, 0], [-0.1, 0, 1], [0, 1, 0])) };
const forearmsOpen: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.bent([0.14, -1, -0.05], [1, 0.05, 0.4], [0, 1, 0]), shoulderForward: -1 }),
};
const armsOffered: Pose = { ...stand.parallel, ...arms(arm.bent([1, -0.45, 0.15], [1, -0.05, 0.25], [0, 1, 0])) };

const armsForward: Pose = { ...stand.wide, ...arms({ ...arm.forward, elbow: [1, -0.3, 0] }, arm.forward) };
const elbowRetracted: Pose = {
  ...armsForward,
  ...arms(
    { ...arm.bent([1, 0, -0.3], [-0.6, 0, 0.8], [0, -1, 0]), fingers: 2.5, shoulderForward: -1 },
    { ...arm.forward, inRoom: true },
  ),
  ...spine({ turn: 28 }),
};
const twistArmOpen: Pose = {
  ...elbowRetracted,
  rightArm: arm.straight([1, 0.05, -0.1], [0, 0, 1]),
  ...spine({ turn: 42 }),
  head: { turn: 65 },
};

export const POSTURE: ExerciseEntry[] = [
  {
    id: 'find-your-plumb-line',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'core'],
    cautions: [],
    isFree: true,
    title: { en: 'Find your plumb line', nl: 'Zoek je loodlijn', ru: 'Постановка корпуса' },
    aliases: ['aplomb', 'alignment', 'posture', 'houding', 'осанка', 'апломб'],
    termIds: ['stance', 'aplomb'],
    setup: {
      en: 'Stand as you usually do, feet under your hips.',
      nl: 'Sta zoals je altijd staat, voeten onder je heupen.',
      ru: 'Встаньте, как стоите обычно, стопы под тазом.',
    },
    cues: [
      {
        en: 'Let yourself slouch. Now grow: knees, hips, ribs, head. One hand pulls a thread up from your crown.',
        nl: 'Zak maar eens in. Groei nu: knieën, bekken, ribben, hoofd. Je hand trekt een draadje uit je kruin.',
        ru: 'Ссутультесь. Теперь выпрямляйтесь: колени, таз, рёбра, голова. Рука тянет нить от макушки.',
      },
      {
        en: 'Sink and grow again, until your ears are over your shoulders.',
        nl: 'Zak in en groei opnieuw, tot je oren boven je schouders staan.',
        ru: 'Снова ссутультесь и вытянитесь, чтобы уши оказались над плечами.',
      },
      {
        en: 'Tall is not stiff. Leave the ribs soft and keep breathing.',
        nl: 'Rechtop is niet stijf. Ontspan je ribben en adem door.',
        ru: 'Прямо не значит навытяжку. Рёбра мягкие, дыхание свободное.',
      },
      {
        en: 'Remember this feeling and take it into your day.',
        nl: 'Onthoud dit gevoel en houd het de hele dag vast.',
        ru: 'Запомните это ощущение и сохраните его на весь день.',
      },
    ],
    easier: {
      en: 'Stand with your back against a wall to feel the line.',
      nl: 'Ga met je rug tegen een muur staan om de lijn te voelen.',
      ru: 'Встаньте спиной к стене, чтобы почувствовать вертикаль.',
    },
    music: { style: 'adagio', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 68 },
      alternateView: { yaw: 20 },
      poster: 11,
      keys: [
        at(0, stand.parallel),
        at(2.5, slouched, { hold: 0.5 }),
        through(5, legsAligned),
        through(6.75, ribsAligned),
        at(8, aligned),
        at(10, threadDrawn, { hold: 2.5 }),
        at(14.5, aligned),
      ],
    },
  },
  {
    id: 'head-turns-and-inclines',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back'],
    cautions: [],
    isFree: true,
    title: { en: "A dancer's head", nl: 'Hoofd draaien en neigen', ru: 'Повороты и наклоны головы' },
    aliases: ['neck mobility', 'head positions', 'nek losmaken', 'разминка шеи'],
    setup: {
      en: 'Heels together, hands on your waist, neck long.',
      nl: 'Hielen tegen elkaar, handen in je zij, je nek lang.',
      ru: 'Пятки вместе, руки на поясе, шея длинная.',
    },
    cues: [
      {
        en: 'Look to the right, and to the left. Then tip the right ear down, and the left.',
        nl: 'Kijk naar rechts, en naar links. Breng dan je rechteroor omlaag, en je linker.',
        ru: 'Посмотрите вправо, затем влево. Наклоните голову к правому плечу, затем к левому.',
      },
      {
        en: 'As you turn, the chin glides along one level.',
        nl: 'Bij het draaien blijft je kin op één hoogte.',
        ru: 'В повороте подбородок идёт на одной высоте.',
      },
      {
        en: 'The shoulder never rises to meet the ear.',
        nl: 'Je schouder komt je oor niet tegemoet.',
        ru: 'Плечо не поднимается навстречу уху.',
      },
      {
        en: 'Unhurried, as though you wore a crown.',
        nl: 'Zonder haast, alsof je een kroon draagt.',
        ru: 'Неторопливо, будто на голове корона.',
      },
    ],
    easier: {
      en: 'Sit down and move half as far. Stop if you feel dizzy.',
      nl: 'Ga zitten en beweeg half zo ver. Stop als je duizelig wordt.',
      ru: 'Сядьте и уменьшите амплитуду. При головокружении остановитесь.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'upperBody',
      poster: 10,
      keys: [
        ...alternating(4, [through(0, handsOnHips), at(1.75, { ...handsOnHips, head: { turn: 65 } }, { hold: 0.5 })]),
        ...alternating(4, [through(8, handsOnHips), at(9.75, { ...handsOnHips, head: { right: 34 } }, { hold: 0.5 })]),
      ],
    },
  },
  {
    id: 'shoulder-blade-slides',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Shoulder blade slides', nl: 'Schouderbladen laten glijden', ru: 'Сведение лопаток стоя' },
    aliases: ['Y to W', 'wall angels', 'scapular squeeze', 'schouderbladen', 'лопатки'],
    setup: {
      en: 'Raise your arms in a wide V, palms forward.',
      nl: 'Steek je armen op in een wijde V, handpalmen naar voren.',
      ru: 'Поднимите руки вверх и в стороны, ладони вперёд.',
    },
    cues: [
      {
        en: 'Draw your elbows down towards your ribs, squeeze gently, and reach up again.',
        nl: 'Trek je ellebogen naar je ribben, schouderbladen naar elkaar, en reik weer omhoog.',
        ru: 'Опустите локти к рёбрам, мягко сведите лопатки и снова потянитесь вверх.',
      },
      {
        en: 'Slide the shoulder blades towards your back pockets.',
        nl: 'Schuif je schouderbladen richting je achterzakken.',
        ru: 'Лопатки скользят вниз, словно в задние карманы.',
      },
      {
        en: 'Your chin does not poke forward when the elbows go back.',
        nl: 'Je kin steekt niet naar voren als je ellebogen naar achteren gaan.',
        ru: 'Локти идут назад, но подбородок вперёд не выезжает.',
      },
      {
        en: 'That warmth between the blades is your posture waking up.',
        nl: 'Warm tussen je schouderbladen? Dat zijn je houdingsspieren.',
        ru: 'Между лопатками тепло? Это работают мышцы осанки.',
      },
    ],
    easier: {
      en: 'Keep the hands lower and a little in front of you.',
      nl: 'Houd je handen lager en iets voor je.',
      ru: 'Держите руки ниже и немного впереди.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: 'front',
      alternateView: { yaw: 155, closeUp: 'upperBody' },
      poster: 2,
      keys: [
        at(0, armsInY, { hold: 0.25 }),
        at(1.5, { ...stand.parallel, ...arms(retractedArm), upperBack: { forward: -4 } }, { hold: 1.25 }),
      ],
    },
  },
  {
    id: 'serving-two-trays',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Two trays', nl: 'Twee dienbladen', ru: 'Два подноса' },
    aliases: ['shoulder external rotation', 'rotator cuff', 'schouders openen', 'разворот плеч'],
    setup: {
      en: 'Elbows at your waist, forearms forward, palms up.',
      nl: 'Ellebogen in je zij, onderarmen naar voren, handpalmen omhoog.',
      ru: 'Локти у талии, предплечья вперёд, ладони вверх.',
    },
    cues: [
      {
        en: 'Swing the hands apart. Offer the trays to the sides, bring the elbows back, and close.',
        nl: 'Draai je handen naar buiten. Reik de bladen opzij aan, ellebogen terug, en sluit.',
        ru: 'Разведите кисти. Подайте подносы в стороны, верните локти и сведите руки.',
      },
      {
        en: 'While the hands open, the elbows stay at your sides.',
        nl: 'Terwijl je handen openen, blijven je ellebogen tegen je aan.',
        ru: 'Пока кисти расходятся, локти прижаты к бокам.',
      },
      {
        en: 'Spill nothing, and keep your shoulders low.',
        nl: 'Niet morsen, en houd je schouders laag.',
        ru: 'Ничего не пролейте и не поднимайте плечи.',
      },
      {
        en: 'Feel how wide your collarbones have become.',
        nl: 'Voel eens hoe breed je sleutelbeenderen nu zijn.',
        ru: 'Почувствуйте, как широко развернулись ключицы.',
      },
    ],
    easier: {
      en: 'Only open and close, without reaching out.',
      nl: 'Alleen openen en sluiten, zonder opzij te reiken.',
      ru: 'Только разводите и сводите кисти, не вытягивая руки.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 20, pitch: 12 },
      alternateView: { yaw: 50, pitch: 14, closeUp: 'upperBody' },
      poster: 2,
      keys: [
        at(0, forearmsForward, { hold: 0.5 }),
        at(2, forearmsOpen, { hold: 0.5 }),
        at(4, armsOffered, { hold: 0.5 }),
        at(6, forearmsOpen, { hold: 0.5 }),
      ],
    },
  },
  {
    id: 'standing-archer',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'The archer', nl: 'De boogschutter', ru: 'Лучник' },
    aliases: ['bow and arrow', 'thoracic rotation', 'pijl en boog', 'поворот грудного отдела'],
    setup: {
      en: 'Feet wide, both arms forward at shoulder height.',
      nl: 'Voeten wijd, beide armen op schouderhoogte naar voren.',
      ru: 'Ноги шире плеч, руки вытянуты перед собой.',
    },
    cues: [
      {
        en: 'Pull the right elbow back, turn and open that arm. Sweep it forward again.',
        nl: 'Trek je rechterelleboog naar achteren, draai mee en open die arm. En weer naar voren.',
        ru: 'Отведите правый локоть назад, повернитесь и раскройте руку. Верните её вперёд.',
      },
      {
        en: 'Your hips face the target. The turn is above the waist.',
        nl: 'Je heupen wijzen naar het doel. Je draait boven je middel.',
        ru: 'Таз смотрит на мишень, поворот идёт выше талии.',
      },
      {
        en: 'Draw the bow with the left, and follow that hand with your eyes.',
        nl: 'Span de boog met links en volg die hand met je ogen.',
        ru: 'Натяните тетиву левой и проводите руку взглядом.',
      },
      {
        en: 'Your upper back has been waiting for this all day.',
        nl: 'Hier heeft je bovenrug de hele dag op gewacht.',
        ru: 'Спина ждала этого весь день.',
      },
    ],
    easier: {
      en: 'Only draw the elbow back, and keep the arms lower.',
      nl: 'Trek alleen je elleboog terug en houd je armen lager.',
      ru: 'Только отводите локоть и держите руки пониже.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: -52, pitch: 6 },
      alternateView: { yaw: -15, pitch: 12 },
      poster: 2,
      keys: [at(0, armsForward, { hold: 0.25 }), through(2, elbowRetracted), at(4, twistArmOpen, { hold: 1 })],
    },
  },
];
