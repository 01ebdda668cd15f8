import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, leg, legs, spine, through, type Pose } from '../../poses';
import { BOTH_ARMS } from '../../poses/limbs';
import { createStride, SQUARE_HIPS_VIEW } from './poses';

const flatSplit: Pose = {
  ...kneel.split(178),
  ...legs({ lift: 88, point: 1, floor: 'foot' }, { ...leg.kneeling, lift: 88, toward: 180, knee: 4 }),
  ...arms(arm.propped('fingertips', [0.85, -1, 0.05])),
};
const splitFold: Pose = {
  ...flatSplit,
  ...arms({ ...arm.propped('palm', [0.3, -1, 1.9]), bend: 30, elbow: [1, -0.5, -0.3] }),
  pelvis: { forward: 62 },
  ...spine({ forward: 20 }),
};

/** The standing form of a front split, with `length` metres between the heels. The pelvis tilts as the stride grows. */
function createSplitStride(length: number): Pose {
  const tilt = (length - 0.5) * 30;
  return { ...createStride(length, length * 48), pelvis: { forward: tilt }, ...spine({ forward: -tilt / 2 }) };
}
const shortStrideKey = at(0, createSplitStride(0.5), { slides: ['leftLeg'] });
const strideBow: Pose = {
  ...createSplitStride(0.95),
  leftArm: arm.on('thigh', 'right'),
  pelvis: { forward: 48 },
  ...spine({ forward: 6 }),
};

export const FRONT_SPLIT: ExerciseEntry[] = [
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
      en: 'Start in a half split, right leg in front, fingertips on the floor.',
      nl: 'Halve spagaat, rechts voor, vingertoppen op de vloer.',
      ru: 'Полушпагат: правая нога впереди, пальцы рук на полу.',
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
      en: 'Stay on your feet beside a chair, and slide the back foot into a long stride.',
      nl: 'Blijf naast een stoel staan en schuif je achterste voet weg tot een grote stap.',
      ru: 'Стоя у стула, скользите задней ногой до длинного шага.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 10,
      keys: [at(0, kneel.halfSplit, { slides: BOTH_ARMS }), at(5, kneel.split(122), { hold: 15, slides: BOTH_ARMS })],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [shortStrideKey, at(5, createSplitStride(1), { hold: 15, slides: ['leftLeg'] })],
      },
      setup: {
        en: 'Stand with the right foot in front and that hand on a chair or a wall.',
        nl: 'Sta met rechts voor en leg je rechterhand op een stoel of muur.',
        ru: 'Встаньте: правая нога впереди, правая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Inch the left foot back, and stop as soon as you feel a stretch.',
          nl: 'Schuif je linkervoet stukje bij stukje terug en stop zodra je rek voelt.',
          ru: 'Понемногу отодвигайте левую стопу назад, до первого натяжения.',
        },
        {
          en: 'Both legs stay long, and both hips face forward.',
          nl: 'Beide benen blijven lang, beide heupen wijzen naar voren.',
          ru: 'Обе ноги прямые, таз смотрит вперёд.',
        },
        {
          en: 'One more breath. Steady yourself and draw the back foot in.',
          nl: 'Adem nog één keer uit. Houd je vast en haal je achterste voet bij.',
          ru: 'Ещё один выдох. Держитесь за опору и подтяните заднюю ногу.',
        },
        {
          en: 'Ease the right foot back. If anything feels sharp, shorten the step.',
          nl: 'Schuif rechts rustig terug. Voel je een steek, maak de stap dan kleiner.',
          ru: 'Осторожно отодвиньте правую стопу. Если больно, сократите шаг.',
        },
        'same',
        {
          en: 'Breathe out once more, and bring your weight onto the front foot.',
          nl: 'Nog één uitademing, en breng je gewicht naar je voorste voet.',
          ru: 'Спокойно выдохните и перенесите вес на переднюю ногу.',
        },
      ],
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
      en: 'Stand beside a chair and lengthen your stride in two stages.',
      nl: 'Sta naast een stoel en maak je stap in twee keer groter.',
      ru: 'Стоя у стула, удлиняйте шаг в два приёма.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 12,
      keys: [
        at(0, kneel.halfSplit, { slides: BOTH_ARMS }),
        at(2.5, kneel.split(126), { hold: 4.25, slides: BOTH_ARMS }),
        at(8.25, kneel.split(148), { hold: 5, slides: BOTH_ARMS }),
        through(14.5, kneel.split(122), { slides: BOTH_ARMS }),
      ],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [
          shortStrideKey,
          at(2.5, createSplitStride(0.88), { hold: 4.25, slides: ['leftLeg'] }),
          at(8.25, createSplitStride(1.14), { hold: 5, slides: ['leftLeg'] }),
        ],
      },
      setup: {
        en: 'Right hand on a chair or a wall, left foot a step behind you.',
        nl: 'Rechterhand op een stoel of muur, je linkervoet een stap achter je.',
        ru: 'Правая рука на стуле или стене, левая нога на шаг сзади.',
      },
      cues: [
        {
          en: 'Slide the left foot back to a mild stretch, hips square, and pause.',
          nl: 'Schuif je linkervoet terug tot een lichte rek, heupen recht, en wacht.',
          ru: 'Скользите левой стопой назад до лёгкого натяжения, таз ровно. Пауза.',
        },
        {
          en: 'Only if it has eased, go a little further. Keep hold of your support.',
          nl: 'Alleen als de rek afneemt, schuif je iets verder. Blijf je vasthouden.',
          ru: 'Только если стало легче, удлините шаг. Опору не отпускайте.',
        },
        {
          en: 'Stay for one more breath. Now bring the back foot in.',
          nl: 'Blijf nog één ademhaling. Haal nu je achterste voet terug.',
          ru: 'Ещё один вдох и выдох. Теперь верните заднюю ногу.',
        },
        {
          en: 'The right foot glides back halfway. Give the hip time to settle.',
          nl: 'Je rechtervoet glijdt half naar achteren. Geef je heup de tijd.',
          ru: 'Правая стопа скользит назад до середины пути. Дайте бедру привыкнуть.',
        },
        'same',
        {
          en: 'A last slow breath. Lean on the front leg and shorten the stride.',
          nl: 'Adem nog één keer uit. Steun op je voorste been en maak de stap klein.',
          ru: 'Последний выдох. Обопритесь на переднюю ногу и сократите шаг.',
        },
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
      en: 'Hold a chair and take your longest steady stride, without kneeling.',
      nl: 'Houd een stoel vast en maak je grootste stabiele stap, zonder te knielen.',
      ru: 'Держась за стул, сделайте самый длинный устойчивый шаг, не опускаясь на колено.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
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
    easierVariant: {
      cautions: ['hips'],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [shortStrideKey, at(8, createSplitStride(1.24), { hold: 18, slides: ['leftLeg'] })],
      },
      setup: {
        en: 'Stand with a chair or a wall at your right hand, right foot ahead.',
        nl: 'Sta met een stoel of muur bij je rechterhand, rechtervoet voor.',
        ru: 'Встаньте правым боком к стулу или стене, правая нога впереди.',
      },
      cues: [
        {
          en: 'Hold on, glide the left foot far back, and lift your chest.',
          nl: 'Houd je vast, schuif je linkervoet ver terug en til je borst op.',
          ru: 'Держась за опору, уведите левую стопу далеко назад и поднимите грудь.',
        },
        {
          en: 'The back heel stays lifted. Square hips matter more than length.',
          nl: 'Je achterste hiel blijft omhoog. Rechte heupen gaan vóór lengte.',
          ru: 'Задняя пятка приподнята. Ровный таз важнее длины шага.',
        },
        {
          en: 'One more breath. Press into the front foot and draw the back leg in.',
          nl: 'Adem nog één keer uit. Duw op je voorste voet en haal je been bij.',
          ru: 'Ещё один выдох. Упритесь передней стопой и подтяните заднюю ногу.',
        },
        {
          en: 'Right leg back, only as far as you can return from with ease.',
          nl: 'Rechterbeen terug, niet verder dan je makkelijk terug kunt komen.',
          ru: 'Правая нога назад, но так, чтобы легко было вернуться.',
        },
        'same',
        {
          en: 'Never hurry out of it. Shorten the stride a little at a time.',
          nl: 'Kom er nooit gehaast uit. Maak je stap beetje bij beetje kleiner.',
          ru: 'Выходите без спешки, понемногу сокращая шаг.',
        },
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
      en: 'Stand in a long stride with a hand on a chair, and bow halfway.',
      nl: 'Sta in een grote stap met een hand op een stoel en buig tot halverwege.',
      ru: 'Встаньте в длинный шаг, держась за стул, и наклонитесь наполовину.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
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
    easierVariant: {
      cautions: ['hips'],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [
          shortStrideKey,
          at(4, createSplitStride(0.95), { hold: 1, slides: ['leftLeg'] }),
          at(6.5, strideBow, { hold: 5.5 }),
          at(13.5, createSplitStride(0.95)),
        ],
      },
      setup: {
        en: 'Stand, right foot ahead, right hand on a chair or a wall.',
        nl: 'Sta met rechts voor, rechterhand op een stoel of muur.',
        ru: 'Стоя: правая нога впереди, правая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Slide the left foot slowly back into a long stride.',
          nl: 'Schuif je linkervoet langzaam terug tot een grote stap.',
          ru: 'Медленно уведите левую стопу назад, в длинный шаг.',
        },
        {
          en: 'Bow with a long back, and rest your free hand on the front leg.',
          nl: 'Buig met een lange rug en leg je vrije hand op je voorste been.',
          ru: 'Наклонитесь с ровной спиной, свободная рука на передней ноге.',
        },
        {
          en: 'Bring your chest up first, then draw the back foot in.',
          nl: 'Kom eerst rechtop en haal dan je achterste voet bij.',
          ru: 'Сначала поднимите корпус, затем подтяните заднюю ногу.',
        },
        {
          en: 'Glide the right foot back, and settle on both feet.',
          nl: 'Schuif je rechtervoet terug en sta stevig op twee voeten.',
          ru: 'Скользите назад правой стопой и встаньте устойчиво.',
        },
        {
          en: 'Bow halfway over the left leg, as still as a swan at rest.',
          nl: 'Buig half over je linkerbeen en blijf zo stil als een zwaan.',
          ru: 'Наклонитесь к левой ноге наполовину и замрите, как лебедь.',
        },
        {
          en: 'That is far enough. Stand tall, and close the stride.',
          nl: 'Verder hoef je niet. Richt je op en maak je stap weer klein.',
          ru: 'Глубже не нужно. Выпрямитесь и сократите шаг.',
        },
      ],
    },
  },
];
