import { defineStrings } from '../defineStrings';

export const safety = defineStrings({
  en: {
    title: 'Dance safely',
    firstTitle: 'Before you begin',
    pain: {
      title: 'Tightness, never pain',
      body: 'Ease into a stretch and don’t bounce. Stop if something hurts or you feel dizzy.',
    },
    room: {
      title: 'Make some room',
      body: 'Choose a floor that isn’t slippery, near a wall or chair to steady yourself.',
    },
    health: {
      title: 'In doubt? Ask your doctor',
      body: 'Above all if you are pregnant, injured or have a heart or joint condition. Aplomb is not medical advice.',
    },
    begin: 'Begin the class',
  },
  nl: {
    title: 'Veilig dansen',
    firstTitle: 'Voor je begint',
    pain: {
      title: 'Wel rek, nooit pijn',
      body: 'Bouw een stretch rustig op en veer niet. Stop als iets pijn doet of als je duizelig wordt.',
    },
    room: {
      title: 'Maak wat ruimte',
      body: 'Kies een vloer die niet glad is, dicht bij een muur of stoel voor steun.',
    },
    health: {
      title: 'Twijfel je? Vraag je huisarts',
      body: 'Zeker als je zwanger of geblesseerd bent, of hart- of gewrichtsklachten hebt. Aplomb geeft geen medisch advies.',
    },
    begin: 'Begin de les',
  },
  ru: {
    title: 'О безопасности',
    firstTitle: 'Перед началом',
    pain: {
      title: 'Натяжение, но не боль',
      body: 'Тянитесь плавно, без рывков. Остановитесь, если больно или кружится голова.',
    },
    room: {
      title: 'Освободите место',
      body: 'Выберите нескользкий пол рядом со стеной или стулом, чтобы было на что опереться.',
    },
    health: {
      title: 'Сомневаетесь? Спросите врача',
      body: 'Особенно при беременности, травме, болезнях сердца или суставов. Aplomb не заменяет консультацию врача.',
    },
    begin: 'Начать занятие',
  },
});
