import type { ExerciseEntry } from '../../entry';
import { at, kneel, type Pose } from '../../poses';

const legLong: Pose = { ...kneel.half, rightLeg: kneel.halfSplit.rightLeg };

export const FRONT_SPLIT: ExerciseEntry[] = [
  {
    id: 'low-lunge',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips'],
    isFree: true,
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
      keys: [
        at(0, kneel.halfSplit, { slides: ['rightArm', 'leftArm'] }),
        at(5, kneel.split(122), { hold: 15, slides: ['rightArm', 'leftArm'] }),
      ],
    },
  },
];
