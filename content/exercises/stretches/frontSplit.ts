import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, spine, through, type Pose } from '../../poses';
import { BOTH_ARMS } from './limbs';

const legLong: Pose = { ...kneel.half, rightLeg: kneel.halfSplit.rightLeg };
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
        nl: 'Handen op je voorste bovenbeen. Laat je heupen naar voren zakken en blijf.',
        ru: 'Ладони на переднем бедре. Мягко подайте таз вперёд и останьтесь.',
      },
      {
        en: 'Point the tailbone down, so that your lower back stays long.',
        nl: 'Wijs met je stuitje omlaag, zodat je onderrug lang blijft.',
        ru: 'Направьте копчик вниз, чтобы не прогибать поясницу.',
      },
      {
        en: 'Ease forward until you feel the front of the back hip.',
        nl: 'Zak rustig naar voren tot je de voorkant van je achterste heup voelt.',
        ru: 'Подайтесь вперёд до натяжения спереди в бедре задней ноги.',
      },
      {
        en: 'Tightness is enough, never pain. Just breathe here.',
        nl: 'Rek is genoeg, pijn hoeft nooit. Adem rustig door.',
        ru: 'Достаточно натяжения, боли быть не должно. Просто дышите.',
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
        en: 'Tip forward from the hips and bring your fingertips to the floor.',
        nl: 'Kantel vanuit je heupen naar voren en zet je vingertoppen op de vloer.',
        ru: 'Наклонитесь от таза и поставьте пальцы рук на пол.',
      },
      {
        en: 'Reach your chest towards the toes, and do not bounce.',
        nl: 'Reik met je borst naar je tenen en veer niet.',
        ru: 'Тянитесь грудью к носку и не пружиньте.',
      },
      {
        en: 'Fold slowly, with your hips above the kneeling knee.',
        nl: 'Buig langzaam, met je heupen boven je steunknie.',
        ru: 'Наклоняйтесь медленно, таз над опорным коленом.',
      },
      {
        en: 'Wherever you stop today is the right place.',
        nl: 'Waar je vandaag ook stopt, het is de goede plek.',
        ru: 'Ваша сегодняшняя глубина и есть правильная.',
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
      keys: [at(0, legLong), at(4, kneel.halfSplit, { hold: 17 })],
    },
  },
  {
    id: 'high-supported-split',
    level: 'beginner',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'High supported split', nl: 'Hoge spagaat met steun', ru: 'Высокий шпагат с опорой' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'From a half split, right leg in front, fingertips on the floor.',
      nl: 'Begin in halve spagaat, rechterbeen voor, vingertoppen op de vloer.',
      ru: 'Начните из полушпагата: правая нога впереди, пальцы рук на полу.',
    },
    cues: [
      {
        en: 'Slide the front heel away a little, and stop at the first firm stretch.',
        nl: 'Schuif je voorste hiel iets weg en stop bij de eerste duidelijke rek.',
        ru: 'Немного проскользите пяткой вперёд и остановитесь при первом натяжении.',
      },
      {
        en: 'Your hands carry you. Both hips face the front.',
        nl: 'Je handen dragen je. Beide heupen wijzen naar voren.',
        ru: 'Вес на руках, таз не разворачивается.',
      },
      {
        en: 'Glide out gently. If anything feels sharp, come back.',
        nl: 'Glijd voorzichtig uit. Voel je iets scherps, kom dan terug.',
        ru: 'Скользите осторожно. При резкой боли сразу вернитесь.',
      },
      {
        en: 'The floor can wait. Calm breathing brings it closer.',
        nl: 'De vloer kan wachten. Rustig ademen brengt hem dichterbij.',
        ru: 'Пол подождёт. Спокойное дыхание приближает к нему.',
      },
    ],
    easier: {
      en: 'Stay in the half split, with your hands on a low stool.',
      nl: 'Blijf in de halve spagaat, met je handen op een krukje.',
      ru: 'Останьтесь в полушпагате, опираясь на низкую скамейку.',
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
    cautions: ['knees', 'hips'],
    title: { en: 'Split in two stages', nl: 'Spagaat in twee stappen', ru: 'Шпагат в два приёма' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'Half split with the right leg ahead, hands on the floor or on books.',
      nl: 'Halve spagaat met rechts voor, handen op de vloer of op boeken.',
      ru: 'Полушпагат, правая нога впереди, руки на полу или на книгах.',
    },
    cues: [
      {
        en: 'Slide the right heel out to a mild stretch, hips square, and pause.',
        nl: 'Schuif je rechterhiel uit tot een milde rek, heupen recht, en wacht.',
        ru: 'Скользите правой пяткой до лёгкого натяжения, таз ровно. Пауза.',
      },
      {
        en: 'Only if it has eased, go a little lower. Keep leaning on your hands.',
        nl: 'Alleen als de rek afneemt, zak je iets verder. Blijf op je handen steunen.',
        ru: 'Только если стало легче, опуститесь ещё немного. Опора на руках.',
      },
      {
        en: 'The left heel glides out halfway. Give the leg time to trust you.',
        nl: 'Je linkerhiel glijdt tot halverwege. Geef je been de tijd om te wennen.',
        ru: 'Левая пятка уходит на полпути. Дайте ноге привыкнуть.',
      },
      {
        en: 'Breathe out and sink a touch, or stay. Both are progress.',
        nl: 'Adem uit en zak nog een tikje, of blijf. Allebei is vooruitgang.',
        ru: 'На выдохе чуть ниже, или останьтесь. И то и другое идёт на пользу.',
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
        at(2.5, kneel.split(126), { hold: 5.5, slides: BOTH_ARMS }),
        at(9, kneel.split(148), { hold: 5, slides: BOTH_ARMS }),
        through(15, kneel.split(122), { slides: BOTH_ARMS }),
      ],
    },
  },
  {
    id: 'full-front-split',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'Full front split', nl: 'Volledige spagaat', ru: 'Продольный шпагат' },
    aliases: ['splits', 'grand écart', 'hanumanasana'],
    setup: {
      en: 'Take a half split on the left knee, fingertips under your shoulders.',
      nl: 'Neem een halve spagaat op je linkerknie, vingertoppen onder je schouders.',
      ru: 'Полушпагат на левом колене, пальцы рук под плечами.',
    },
    cues: [
      {
        en: 'Glide down slowly, braking with your hands, and lift your chest.',
        nl: 'Glijd langzaam omlaag, rem af met je handen en til je borst op.',
        ru: 'Медленно скользите вниз, придерживая себя руками, и поднимите корпус.',
      },
      {
        en: 'The back kneecap faces the floor. Square matters more than flat.',
        nl: 'Je achterste knie wijst naar de vloer. Recht is belangrijker dan plat.',
        ru: 'Заднее колено смотрит в пол. Ровный таз важнее глубины.',
      },
      {
        en: 'Left leg forward, just as slowly. Lengthen out through both feet.',
        nl: 'Linkerbeen naar voren, net zo langzaam. Reik door beide voeten weg.',
        ru: 'Левая нога вперёд, так же медленно. Тянитесь за обеими стопами.',
      },
      {
        en: 'Be proud of this, and let your arms lift you out afterwards.',
        nl: 'Wees er trots op, en til jezelf er straks met je armen uit.',
        ru: 'Вам есть чем гордиться. Выходить будете с опорой на руки.',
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
    cautions: ['knees', 'hips', 'back'],
    title: { en: 'Split with a forward bow', nl: 'Spagaat met buiging voorover', ru: 'Шпагат с наклоном вперёд' },
    aliases: ['front split', 'splits', 'продольный шпагат'],
    setup: {
      en: 'Ease down into your split, right leg in front, hands on the floor.',
      nl: 'Zak rustig in je spagaat, rechts voor, handen op de vloer.',
      ru: 'Плавно сядьте в шпагат с правой ноги, руки на полу.',
    },
    cues: [
      {
        en: 'Slide your hands forward and lay your chest out over the front leg.',
        nl: 'Schuif je handen naar voren en leg je borst boven je voorste been.',
        ru: 'Скользите ладонями вперёд и вытяните корпус над передней ногой.',
      },
      {
        en: 'Keep some weight in the palms, and the back hip turned down.',
        nl: 'Houd wat gewicht op je handen en je achterste heup omlaag gedraaid.',
        ru: 'Часть веса остаётся на ладонях, заднее бедро не раскрывается.',
      },
      {
        en: 'Settle into the left split first, then bow over that leg.',
        nl: 'Kom eerst tot rust in je linkerspagaat en buig dan over dat been.',
        ru: 'Сначала устройтесь в левом шпагате, затем наклонитесь к ноге.',
      },
      {
        en: 'Still as a swan at rest. There is nowhere further to go.',
        nl: 'Stil als een rustende zwaan. Verder hoef je niet.',
        ru: 'Замрите, как лебедь на воде. Глубже уже не нужно.',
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
      keys: [at(0, flatSplit, { hold: 1.5, slides: BOTH_ARMS }), at(5, splitFold, { hold: 8.5, slides: BOTH_ARMS })],
    },
  },
];
