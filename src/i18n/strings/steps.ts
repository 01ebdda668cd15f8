import { defineStrings } from '../defineStrings';

export const steps = defineStrings({
  en: {
    title: 'Your steps',
    metCount: '{{met}} of {{total}} learned or practised',
    status: {
      notMet: 'Not met yet',
      learned: 'Learned',
      practised: 'Practised {{practiceCount}}×',
    },
    mistake: 'The mistake to avoid',
    prerequisites: 'Builds on',
    exercises: 'Lesson and exercises',
    startLesson: 'Start the lesson',
    new: {
      title: 'New to you',
      taughtTitle: 'In this class you learn',
      namesAndMore: '{{names}} and {{omittedCount}} more',
      openLessons: 'See the lessons',
    },
  },
  nl: {
    title: 'Jouw passen',
    metCount: '{{met}} van de {{total}} geleerd of geoefend',
    status: {
      notMet: 'Nog niet gehad',
      learned: 'Geleerd',
      practised: '{{practiceCount}}× geoefend',
    },
    mistake: 'Vermijd deze fout',
    prerequisites: 'Bouwt voort op',
    exercises: 'Uitleg en oefeningen',
    startLesson: 'Start de uitleg',
    new: {
      title: 'Nieuw voor jou',
      taughtTitle: 'In deze les leer je',
      namesAndMore: '{{names}} en nog {{omittedCount}}',
      openLessons: 'Bekijk de uitleg',
    },
  },
  ru: {
    title: 'Ваши движения',
    metCount: 'Знакомо: {{met}} из {{total}}',
    status: {
      notMet: 'Ещё впереди',
      learned: 'Разучено',
      practised: 'Повторов: {{practiceCount}}',
    },
    mistake: 'Частая ошибка',
    prerequisites: 'В основе движения',
    exercises: 'Урок и упражнения',
    startLesson: 'Начать урок',
    new: {
      title: 'Новое для вас',
      taughtTitle: 'На этом занятии вы разучите',
      namesAndMore: '{{names}} и ещё {{omittedCount}}',
      openLessons: 'Посмотреть уроки',
    },
  },
});
