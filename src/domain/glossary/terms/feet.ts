import { defineTerms } from '../termEntry';

/** The numbered positions have no `phrases`: `getFootPositionAt` recognises them. */
export const FEET = defineTerms([
  {
    id: 'first-position',
    french: 'Première position',
    name: { en: 'First position', nl: 'Eerste positie', ru: 'Первая позиция' },
    pronunciation: { en: 'pruh-MYAIR po-zee-SYON', nl: 'pre-MJÈR po-zie-SJON', ru: 'пре-МЬЕР по-зи-СЬОН' },
    definition: {
      en: 'Heels together, toes apart in a V. Open only as far as your knees can follow your toes.',
      nl: 'Hielen tegen elkaar, tenen in een V naar buiten. Draai niet verder uit dan je knieën kunnen volgen.',
      ru: 'Пятки вместе, носки разведены в стороны. Разворачивайте стопы лишь настолько, чтобы колени смотрели туда же.',
    },
    phrases: [],
  },
  {
    id: 'second-position',
    french: 'Seconde position',
    name: { en: 'Second position', nl: 'Tweede positie', ru: 'Вторая позиция' },
    pronunciation: { en: 'suh-GOND po-zee-SYON', nl: 'se-GOND po-zie-SJON', ru: 'се-ГОНД по-зи-СЬОН' },
    definition: {
      en: 'First position with a gap: the heels are about shoulder-width apart, and both feet carry the same weight.',
      nl: 'De eerste positie met ruimte ertussen: je hielen staan ongeveer op schouderbreedte en beide voeten dragen evenveel.',
      ru: 'Как первая, только пятки примерно на ширине плеч. Вес поровну на обеих ногах.',
    },
    phrases: [],
  },
  {
    id: 'third-position',
    french: 'Troisième position',
    name: { en: 'Third position', nl: 'Derde positie', ru: 'Третья позиция' },
    pronunciation: { en: 'trwah-ZYEM po-zee-SYON', nl: 'trwa-ZJÈM po-zie-SJON', ru: 'труа-ЗЬЕМ по-зи-СЬОН' },
    definition: {
      en: 'The heel of the front foot touches the middle of the back foot. Use it whenever fifth feels too tight.',
      nl: 'De hiel van je voorste voet staat tegen het midden van je achterste voet. Neem deze als de vijfde te krap voelt.',
      ru: 'Пятка передней ноги прижата к середине другой стопы. Вставайте так, если в пятой пока тесно.',
    },
    phrases: [],
  },
  {
    id: 'fourth-position',
    french: 'Quatrième position',
    name: { en: 'Fourth position', nl: 'Vierde positie', ru: 'Четвёртая позиция' },
    pronunciation: { en: 'kat-ree-EM po-zee-SYON', nl: 'ka-trie-JÈM po-zie-SJON', ru: 'кат-ри-ЕМ по-зи-СЬОН' },
    definition: {
      en: 'One foot stands a short step in front of the other, both turned out. Your weight is midway between them.',
      nl: 'De ene voet staat een kleine stap voor de andere, allebei uitgedraaid. Je gewicht is precies in het midden.',
      ru: 'Одна нога на небольшой шаг впереди другой, обе развёрнуты. Вес ровно посередине.',
    },
    phrases: [],
  },
  {
    id: 'fifth-position',
    french: 'Cinquième position',
    name: { en: 'Fifth position', nl: 'Vijfde positie', ru: 'Пятая позиция' },
    pronunciation: { en: 'san-KYEM po-zee-SYON', nl: 'sèn-KJÈM po-zie-SJON', ru: 'сен-КЬЕМ по-зи-СЬОН' },
    definition: {
      en: 'The legs are crossed and close together, with the front heel by the toes of the back foot.',
      nl: 'Je benen zijn gekruist en sluiten aan, met je voorste hiel bij de tenen van je achterste voet.',
      ru: 'Ноги плотно скрещены: пятка передней стопы стоит у носка задней.',
    },
    phrases: [],
  },
  {
    id: 'parallel',
    french: 'Pieds parallèles',
    name: { en: 'Feet parallel', nl: 'Voeten parallel', ru: 'Стопы параллельно' },
    pronunciation: { en: 'pyay pa-ra-LEL', nl: 'pjee pa-ra-LÈL', ru: 'пье па-ра-ЛЕЛЬ' },
    definition: {
      en: 'The feet are side by side and the toes point straight ahead. With the feet touching, it is also called sixth position.',
      nl: 'Je voeten staan naast elkaar en je tenen wijzen recht naar voren. Met de voeten tegen elkaar heet dit ook de zesde positie.',
      ru: 'Стопы стоят рядом, носки смотрят прямо вперёд. Если стопы сомкнуты, это шестая позиция.',
    },
    phrases: [
      'feet parallel',
      'parallel feet',
      'in parallel',
      'stand parallel',
      'voeten parallel',
      'parallelle voeten',
      'sta parallel',
      'стопы параллельн',
      'параллельн стоп',
      'параллельн позици',
      'sixth position',
      'zesde positie',
      'шест позици',
    ],
  },
]);
