import { defineStrings } from '../defineStrings';

export const feedback = defineStrings({
  en: {
    question: 'How did it feel?',
    ratings: { tooEasy: 'Too easy', justRight: 'Just right', tooHard: 'Too hard', pain: 'Something hurt' },
    replies: {
      tooEasyOnce: 'Good to know. If your next class feels too easy as well, we’ll suggest a step up.',
      hardest: 'You’re at the top level. For more of a challenge, build a longer class.',
      easiest: 'You already have the easiest versions. Try Slow during a class, and rest whenever you need to.',
      hideExercise: 'If one exercise caused it, hide it in the library. Your classes will then leave it out.',
    },
    pain: {
      advice: 'Stop any movement that hurts. If the pain persists, ask a doctor or physiotherapist for advice.',
      question: 'Where did it hurt?',
      areas: {
        knees: 'Knees',
        hips: 'Hips',
        back: 'Back',
        wrists: 'Wrists',
        feet: 'Feet or ankles',
        other: 'Elsewhere',
      },
    },
    offers: {
      easier: { message: 'Next time, exercises can start in their easier version.', label: 'Use easier versions' },
      standard: { message: 'That’s twice in a row. Ready for the standard versions?', label: 'Use standard versions' },
      level: { message: 'Shall we suggest and build classes at the level “{{name}}”?', label: 'Change my level' },
      course: { message: 'That’s twice in a row. You may be ready for “{{name}}”.', label: 'See that course' },
      goEasy: { message: 'Add “{{name}}” to what you go easy on? Your classes will adapt.', label: 'Yes, go easy' },
    },
    accepted: 'Done. You can change this in Settings at any time.',
  },
  nl: {
    question: 'Hoe voelde het?',
    ratings: { tooEasy: 'Te makkelijk', justRight: 'Precies goed', tooHard: 'Te zwaar', pain: 'Er deed iets pijn' },
    replies: {
      tooEasyOnce: 'Goed om te weten. Is je volgende les ook te makkelijk, dan stellen we een stap hoger voor.',
      hardest: 'Je zit op het hoogste niveau. Stel een langere les samen voor meer uitdaging.',
      easiest: 'Je hebt al de lichtste versies. Probeer Rustig tijdens de les, en rust uit wanneer je wilt.',
      hideExercise: 'Kwam het door één oefening? Verberg die in de bibliotheek, dan slaan je lessen haar over.',
    },
    pain: {
      advice:
        'Stop met elke beweging die pijn doet. Houdt de pijn aan, vraag dan een arts of fysiotherapeut om advies.',
      question: 'Waar deed het pijn?',
      areas: {
        knees: 'Knieën',
        hips: 'Heupen',
        back: 'Rug',
        wrists: 'Polsen',
        feet: 'Voeten of enkels',
        other: 'Ergens anders',
      },
    },
    offers: {
      easier: {
        message: 'De volgende keer kunnen oefeningen in hun lichtere versie beginnen.',
        label: 'Kies lichtere versies',
      },
      standard: { message: 'Dat is twee keer op rij. Klaar voor de gewone versies?', label: 'Kies gewone versies' },
      level: {
        message: 'Zullen we lessen voorstellen en samenstellen op het niveau ‘{{name}}’?',
        label: 'Wijzig mijn niveau',
      },
      course: { message: 'Dat is twee keer op rij. Misschien ben je toe aan ‘{{name}}’.', label: 'Bekijk die cursus' },
      goEasy: {
        message: '‘{{name}}’ toevoegen aan wat je wilt ontzien? Je lessen passen zich dan aan.',
        label: 'Ja, rustig aan',
      },
    },
    accepted: 'Geregeld. Je kunt dit altijd wijzigen in Instellingen.',
  },
  ru: {
    question: 'Как прошло занятие?',
    ratings: { tooEasy: 'Слишком легко', justRight: 'В самый раз', tooHard: 'Слишком трудно', pain: 'Было больно' },
    replies: {
      tooEasyOnce: 'Учтём. Если и следующее занятие покажется слишком лёгким, мы предложим что-то посложнее.',
      hardest: 'У вас самый высокий уровень. Чтобы добавить нагрузки, соберите занятие подольше.',
      easiest: 'У вас уже самые простые варианты. Попробуйте замедлить упражнение и отдыхайте, когда нужно.',
      hideExercise: 'Если дело в одном упражнении, скройте его в библиотеке, и в занятиях его не будет.',
    },
    pain: {
      advice: 'Прекращайте любое движение, которое причиняет боль. Если боль не проходит, обратитесь к врачу.',
      question: 'Где было больно?',
      areas: {
        knees: 'Колени',
        hips: 'Таз и бёдра',
        back: 'Спина',
        wrists: 'Запястья',
        feet: 'Стопы или голеностоп',
        other: 'В другом месте',
      },
    },
    offers: {
      easier: { message: 'В следующий раз упражнения могут начинаться с варианта попроще.', label: 'Выбрать попроще' },
      standard: { message: 'Уже второй раз подряд. Перейдём к обычным вариантам?', label: 'Выбрать обычные' },
      level: { message: 'Предлагать и собирать занятия для уровня «{{name}}»?', label: 'Сменить уровень' },
      course: { message: 'Уже второй раз подряд. Возможно, вам пора на курс «{{name}}».', label: 'Посмотреть курс' },
      goEasy: { message: 'Отметить «{{name}}» в разделе «Что поберечь»? Занятия подстроятся.', label: 'Да, отметить' },
    },
    accepted: 'Готово. Это всегда можно изменить в настройках.',
  },
});
