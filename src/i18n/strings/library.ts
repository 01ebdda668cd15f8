import { defineStrings } from '../defineStrings';

export const library = defineStrings({
  en: {
    title: 'Library',
    search: 'Search exercises',
    searchHint: 'Plié, splits, back…',
    clearSearch: 'Clear search',
    filters: {
      title: 'Filters',
      bodyPart: 'Body part',
      freeOnly: 'Free only',
      clear: 'Clear filters',
      show: 'Show {{exercises}}',
    },
    none: {
      title: 'No exercises found',
      message: 'Try fewer words, a part of the body, or the step’s French name.',
      filtered_one: 'Without the filters there is {{count}} match.',
      filtered_other: 'Without the filters there are {{count}} matches.',
    },
    sheet: {
      setup: 'Get ready',
      cues: 'As you move',
      easier: 'Make it easier',
      bothSides: 'Both sides',
      marked: 'You chose to go easy here, so keep the movement small.',
    },
  },
  nl: {
    title: 'Oefeningen',
    search: 'Oefeningen zoeken',
    searchHint: 'Plié, spagaat, rug…',
    clearSearch: 'Zoekopdracht wissen',
    filters: {
      title: 'Filters',
      bodyPart: 'Lichaamsdeel',
      freeOnly: 'Alleen gratis',
      clear: 'Filters wissen',
      show: 'Toon {{exercises}}',
    },
    none: {
      title: 'Geen oefeningen gevonden',
      message: 'Probeer minder woorden, een lichaamsdeel of de Franse naam van de pas.',
      filtered_one: 'Zonder de filters is er {{count}} resultaat.',
      filtered_other: 'Zonder de filters zijn er {{count}} resultaten.',
    },
    sheet: {
      setup: 'Zo begin je',
      cues: 'Tijdens het bewegen',
      easier: 'Maak het makkelijker',
      bothSides: 'Beide kanten',
      marked: 'Hier wilde je rustig aan doen, dus houd de beweging klein.',
    },
  },
  ru: {
    title: 'Каталог',
    search: 'Поиск упражнений',
    searchHint: 'Плие, шпагат…',
    clearSearch: 'Очистить поиск',
    filters: {
      title: 'Фильтры',
      bodyPart: 'Часть тела',
      freeOnly: 'Только без подписки',
      clear: 'Сбросить',
      show: 'Показать {{exercises}}',
    },
    none: {
      title: 'Ничего не нашлось',
      message: 'Попробуйте запрос короче, часть тела или французское название движения.',
      filtered_one: 'Без фильтров найдётся {{count}} упражнение.',
      filtered_few: 'Без фильтров найдётся {{count}} упражнения.',
      filtered_many: 'Без фильтров найдётся {{count}} упражнений.',
      filtered_other: 'Без фильтров найдётся {{count}} упражнения.',
    },
    sheet: {
      setup: 'Исходное положение',
      cues: 'Во время движения',
      easier: 'Вариант полегче',
      bothSides: 'На обе стороны',
      marked: 'Вы хотели поберечь себя, поэтому двигайтесь с небольшой амплитудой.',
    },
  },
});
