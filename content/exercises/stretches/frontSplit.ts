import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, spine, through, type Pose } from '../../poses';
import { BOTH_ARMS } from './limbs';

const halfSplitUpright: Pose = { ...kneel.half, rightLeg: kneel.halfSplit.rightLeg };
const halfSplitFlatBack: Pose = {
  ...kneel.halfSplit,
  pelvis: { forward: 56 },
  ...spine({ forward: 20 }),
  head: { forward: -18 },
};
const flatSplit = kneel.split(178);
const splitFold: Pose = {
  ...flatSplit,
  ...arms({ ...arm.propped('palm', [0.3, -1, 1.9]), bend: 30, elbow: [1, -0.5, -0.3] }),
  pelvis: { forward: 62 },
  ...spine({ forward: 20 }),
};

export const FRONT_SPLIT: ExerciseEntry[] = [
  {
    id: 'low-lunge',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips'],
    title: { en: 'Low lunge', nl: 'Lage uitvalspas', ru: 'Низкий выпад' },
    aliases: ['hip flexor stretch', 'heupbuiger', 'выпад на колене'],
    setup: {
      en: 'Kneel on your left knee, with the right foot well in front.',
      nl: 'Kniel op je linkerknie, met je rechtervoet ruim voor je.',
      ru: 'Встаньте на левое колено, правая стопа далеко впереди.',
    },
    cues: [
      {
        en: 'Hands on the front thigh. Let your hips sink forward, and stay.',
        nl: 'Handen op je voorste bovenbeen. Zak met je heupen naar voren en blijf daar.',
        ru: 'Ладони на правом бедре. Мягко подайте таз вперёд и задержитесь.',
      },
      {
        en: 'Front knee over the ankle. Point the tailbone down to keep your back long.',
        nl: 'Voorste knie boven je enkel. Richt je stuitje omlaag, dan trek je niet hol.',
        ru: 'Колено над пяткой. Направьте копчик вниз, чтобы не прогибать поясницу.',
      },
      {
        en: 'Left foot in front. Ease forward until the front of the right hip stretches.',
        nl: 'Linkervoet voor. Zak rustig tot het rekt aan de voorkant van je rechterheup.',
        ru: 'Впереди левая нога. Подайтесь вперёд, пока не потянет правое бедро спереди.',
      },
      {
        en: 'A gentle pull is enough. It should never hurt.',
        nl: 'Een lichte rek is genoeg, het mag geen pijn doen.',
        ru: 'Достаточно лёгкого натяжения, боли быть не должно.',
      },
    ],
    easier: {
      en: 'Put a cushion under the knee and a hand on a chair.',
      nl: 'Leg een kussen onder je knie en een hand op een stoel.',
      ru: 'Подложите под колено подушку и держитесь за стул.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 10,
      keys: [
        at(0, { ...kneel.half, rightLeg: { lift: 85, knee: 62, floor: 'sole' } }),
        at(4, kneel.lunge(25), { hold: 17 }),
      ],
    },
  },
  {
    id: 'half-split',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    isFree: true,
    title: { en: 'Half split', nl: 'Halve spagaat', ru: 'Полушпагат' },
    aliases: ['hamstring stretch', 'splits', 'шпагат'],
    setup: {
      en: 'Kneel on your left knee and rest the right heel out in front.',
      nl: 'Kniel op je linkerknie en zet je rechterhiel ver voor je.',
      ru: 'Стоя на левом колене, вытяните правую ногу вперёд на пятку.',
    },
    cues: [
      {
        en: 'Tip forward from the hips and reach your fingertips towards the floor.',
        nl: 'Kantel vanuit je heupen naar voren, vingertoppen richting de vloer.',
        ru: 'Наклонитесь с прямой спиной и потянитесь пальцами рук к полу.',
      },
      {
        en: 'Reach your chest towards the toes. Stop at a mild pull, and do not bounce.',
        nl: 'Reik met je borst naar je tenen. Stop bij een lichte rek en veer niet.',
        ru: 'Тянитесь грудью к носку до лёгкого натяжения и не пружиньте.',
      },
      {
        en: 'Left heel in front. Fold slowly, with your hips above the right knee.',
        nl: 'Linkerhiel voor. Buig langzaam, met je heupen boven je rechterknie.',
        ru: 'Впереди левая пятка. Наклоняйтесь медленно, таз над правым коленом.',
      },
      {
        en: 'Wherever you stop today is far enough.',
        nl: 'Hoe ver je vandaag ook komt, het is ver genoeg.',
        ru: 'Сколько получается сегодня, столько и достаточно.',
      },
    ],
    easier: {
      en: 'Bend the front knee and put your hands on two piles of books.',
      nl: 'Buig je voorste knie en steun op twee stapels boeken.',
      ru: 'Согните переднее колено и обопритесь на две стопки книг.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 10,
      keys: [at(0, halfSplitUpright), at(4, halfSplitFlatBack, { hold: 17 })],
    },
  },
  {
    id: 'high-supported-split',
    level: 'beginner',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'High supported split', nl: 'Hoge spagaat met steun', ru: 'Высокий шпагат с опорой' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'Start in a half split, right leg in front, hands on the floor or on books.',
      nl: 'Halve spagaat, rechts voor, handen op de vloer of op boeken.',
      ru: 'Полушпагат: правая нога впереди, руки на полу или на книгах.',
    },
    cues: [
      {
        en: 'Slide the right heel away a little, and stop as soon as you feel a stretch.',
        nl: 'Schuif je rechterhiel iets naar voren en stop zodra je rek voelt.',
        ru: 'Сдвиньте правую пятку чуть вперёд, до первого натяжения.',
      },
      {
        en: 'Keep your weight on your hands, and both hips facing forward.',
        nl: 'Steun op je handen en houd beide heupen recht naar voren.',
        ru: 'Вес на руках, таз не разворачивайте.',
      },
      {
        en: 'One more breath. Press on your hands and draw the heel back.',
        nl: 'Adem nog één keer uit. Duw op je handen en haal je hiel terug.',
        ru: 'Ещё один выдох. Обопритесь на руки и подтяните пятку к себе.',
      },
      {
        en: 'Slide the left heel out gently. If anything feels sharp, come back.',
        nl: 'Schuif je linkerhiel rustig weg. Voel je een steek, kom dan meteen terug.',
        ru: 'Осторожно скользите левой пяткой. Если больно, сразу вернитесь.',
      },
      {
        en: 'The floor can wait. This height is already doing you good.',
        nl: 'De vloer kan wachten. Ook op deze hoogte word je leniger.',
        ru: 'К полу не спешите: и на этой высоте мышцы уже тянутся.',
      },
      {
        en: 'Breathe out once more, and let your arms bring you back up.',
        nl: 'Nog één rustige ademhaling, en duw jezelf weer omhoog.',
        ru: 'Спокойно выдохните и с опорой на руки вернитесь в полушпагат.',
      },
    ],
    easier: {
      en: 'Stay in the half split, with your hands on a low stool.',
      nl: 'Blijf in de halve spagaat, met je handen op een krukje.',
      ru: 'Останьтесь в полушпагате, опираясь на низкий табурет.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 10,
      keys: [at(0, kneel.halfSplit, { slides: BOTH_ARMS }), at(5, kneel.split(122), { hold: 15, slides: BOTH_ARMS })],
    },
  },
  {
    id: 'low-supported-split',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Split in two stages', nl: 'Spagaat in twee stappen', ru: 'Шпагат в два приёма' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'From a half split, right leg ahead, with a hand on each side of it.',
      nl: 'Begin in halve spagaat, rechts voor, handen naast je been.',
      ru: 'Начните с полушпагата, руки по обе стороны от правой ноги.',
    },
    cues: [
      {
        en: 'Slide the right heel out to a mild stretch, hips square, and pause.',
        nl: 'Schuif je rechterhiel weg tot een lichte rek, heupen recht, en wacht.',
        ru: 'Скользите правой пяткой до лёгкого натяжения, таз ровно. Пауза.',
      },
      {
        en: 'Only if it has eased, go a little lower. Keep leaning on your hands.',
        nl: 'Alleen als de rek afneemt, zak je iets verder. Blijf op je handen steunen.',
        ru: 'Только если стало легче, опуститесь ещё немного. Вес на руках.',
      },
      {
        en: 'Stay for one more breath. Now push on your hands and come up.',
        nl: 'Blijf nog één ademhaling. Duw nu op je handen en kom omhoog.',
        ru: 'Ещё один вдох и выдох. Теперь оттолкнитесь руками и поднимитесь.',
      },
      {
        en: 'The left heel glides out halfway. Give the leg time to settle.',
        nl: 'Je linkerhiel glijdt tot halverwege. Geef je been de tijd om te wennen.',
        ru: 'Скользите левой пяткой до середины пути. Дайте ноге привыкнуть.',
      },
      {
        en: 'Breathe out and sink a touch, or stay. Both are progress.',
        nl: 'Adem uit en zak nog een tikje, of blijf waar je bent. Het is allebei goed.',
        ru: 'На выдохе опуститесь чуть ниже или останьтесь так. Полезно и то и другое.',
      },
      {
        en: 'A last slow breath. Take the weight in your arms and slide back.',
        nl: 'Adem nog één keer rustig uit. Steun op je armen en schuif terug.',
        ru: 'Последний спокойный выдох. Перенесите вес на руки и выходите.',
      },
    ],
    easier: {
      en: 'Stay at the first stage, between two chairs.',
      nl: 'Blijf bij de eerste stap, tussen twee stoelen.',
      ru: 'Останьтесь на первой глубине, опираясь на два стула.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 12,
      keys: [
        at(0, kneel.halfSplit, { slides: BOTH_ARMS }),
        at(2.5, kneel.split(126), { hold: 4.25, slides: BOTH_ARMS }),
        at(8.25, kneel.split(148), { hold: 5, slides: BOTH_ARMS }),
        through(14.5, kneel.split(122), { slides: BOTH_ARMS }),
      ],
    },
  },
  {
    id: 'full-front-split',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Full front split', nl: 'Volledige spagaat', ru: 'Продольный шпагат' },
    aliases: ['splits', 'grand écart', 'hanumanasana'],
    setup: {
      en: 'Take a half split on the left knee, fingertips under your shoulders.',
      nl: 'Kom in halve spagaat op je linkerknie, vingertoppen onder je schouders.',
      ru: 'Полушпагат на левом колене, пальцы рук под плечами.',
    },
    cues: [
      {
        en: 'Glide the right leg forward, braking with your hands, and lift your chest.',
        nl: 'Schuif je rechterbeen naar voren, rem af met je handen en til je borst op.',
        ru: 'Скользите правой ногой вперёд с опорой на руки и поднимите корпус.',
      },
      {
        en: 'The back kneecap faces the floor. Square hips matter more than depth.',
        nl: 'Je achterste knie wijst naar de vloer. Rechte heupen gaan vóór diepte.',
        ru: 'Колено задней ноги смотрит в пол. Ровный таз важнее глубины.',
      },
      {
        en: 'One more breath. Press into your hands and draw the front leg back.',
        nl: 'Adem nog één keer uit. Duw op je handen en haal je voorste been terug.',
        ru: 'Ещё один выдох. Упритесь руками в пол и подтяните переднюю ногу.',
      },
      {
        en: 'Left leg forward, just as slowly. Lengthen out through both feet.',
        nl: 'Linkerbeen naar voren, net zo langzaam. Maak beide benen lang.',
        ru: 'Левая нога вперёд, так же медленно. Дотяните колени и стопы.',
      },
      {
        en: 'Breathe calmly, and come higher if anything hurts. Be proud of this.',
        nl: 'Adem rustig en kom hoger als iets pijn doet. Hier mag je trots op zijn.',
        ru: 'Дышите ровно, а если больно, поднимитесь выше. Вам есть чем гордиться.',
      },
      {
        en: 'Never hurry out of a split. Let your arms lift you, slowly.',
        nl: 'Kom nooit gehaast uit een spagaat. Duw jezelf langzaam omhoog.',
        ru: 'Из шпагата выходят без спешки. Медленно поднимайтесь на руках.',
      },
    ],
    easier: {
      en: 'Rest the front thigh on a rolled blanket.',
      nl: 'Laat je voorste bovenbeen op een opgerolde deken rusten.',
      ru: 'Подложите под переднее бедро свёрнутое одеяло.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 14,
      keys: [
        at(0, kneel.halfSplit, { slides: BOTH_ARMS }),
        through(3, kneel.split(122), { slides: BOTH_ARMS }),
        through(5, kneel.split(150), { slides: BOTH_ARMS }),
        at(8, flatSplit, { hold: 18, slides: BOTH_ARMS }),
        through(28, kneel.split(150), { slides: BOTH_ARMS }),
        through(29.5, kneel.split(122), { slides: BOTH_ARMS }),
      ],
    },
  },
  {
    id: 'front-split-with-fold',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees', 'hips', 'back', 'wrists'],
    title: { en: 'Split with a forward bow', nl: 'Spagaat met buiging voorover', ru: 'Шпагат с наклоном вперёд' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'Begin in a half split, right leg in front, hands on the floor.',
      nl: 'Begin in halve spagaat, rechts voor, handen op de vloer.',
      ru: 'Начните с полушпагата: правая впереди, руки на полу.',
    },
    cues: [
      {
        en: 'Lean on your hands and slide slowly down into your split.',
        nl: 'Steun op je handen en glijd langzaam in je spagaat.',
        ru: 'С опорой на руки медленно опуститесь в шпагат.',
      },
      {
        en: 'Slide your hands forward and bow over the leg, hips square.',
        nl: 'Schuif je handen naar voren en buig over je been, heupen recht.',
        ru: 'Скользите ладонями вперёд и наклонитесь к ноге. Таз ровно.',
      },
      {
        en: 'Bring your chest up first, then push on your hands to come out.',
        nl: 'Kom eerst rechtop en duw jezelf dan uit de spagaat.',
        ru: 'Сначала поднимите корпус, затем на руках выйдите из шпагата.',
      },
      {
        en: 'Glide the left leg forward, and settle into the split.',
        nl: 'Schuif je linkerbeen naar voren en kom rustig tot zit.',
        ru: 'Скользите вперёд левой ногой и спокойно сядьте в шпагат.',
      },
      {
        en: 'Bow with some weight in your palms, as still as a swan at rest.',
        nl: 'Buig voorover, steun op je handen en lig zo stil als een zwaan.',
        ru: 'Наклонитесь, опираясь на ладони, и замрите, как лебедь на воде.',
      },
      {
        en: 'That is far enough. Sit up, and let your arms lift you out.',
        nl: 'Verder hoef je niet. Kom rechtop en duw jezelf omhoog.',
        ru: 'Глубже не нужно. Выпрямитесь и поднимайтесь с опорой на руки.',
      },
    ],
    easier: {
      en: 'Bow over the leg in a half split instead.',
      nl: 'Maak de buiging in een halve spagaat.',
      ru: 'Выполните наклон в полушпагате.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 9,
      keys: [
        at(0, kneel.halfSplit, { slides: BOTH_ARMS }),
        through(1.5, kneel.split(122), { slides: BOTH_ARMS }),
        through(2.5, kneel.split(150), { slides: BOTH_ARMS }),
        at(4, flatSplit, { hold: 1, slides: BOTH_ARMS }),
        at(6.5, splitFold, { hold: 5.5, slides: BOTH_ARMS }),
        at(13.25, flatSplit, { slides: BOTH_ARMS }),
        through(14.25, kneel.split(150), { slides: BOTH_ARMS }),
        through(15, kneel.split(122), { slides: BOTH_ARMS }),
      ],
    },
  },
];
