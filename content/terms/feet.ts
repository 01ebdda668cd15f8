import { defineTerms } from './entry';

export const FEET = defineTerms([
  {
    id: 'first-position',
    name: { en: 'First position', nl: 'Eerste positie', ru: 'Первая позиция' },
    french: 'Première position',
    pronunciation: { en: 'pruh-MYAIR po-zee-SYON', nl: 'pre-MJÈR po-zie-SJON', ru: 'пре-МЬЕР по-зи-СЬОН' },
    meaning: {
      en: 'Heels together, toes apart in a V. Open only as far as your knees can follow your toes.',
      nl: 'Hielen tegen elkaar, tenen in een V naar buiten. Draai niet verder uit dan je knieën kunnen volgen.',
      ru: 'Пятки вместе, носки разведены в стороны. Разворачивайте стопы лишь настолько, чтобы колени смотрели туда же.',
    },
  },
  {
    id: 'second-position',
    name: { en: 'Second position', nl: 'Tweede positie', ru: 'Вторая позиция' },
    french: 'Seconde position',
    pronunciation: { en: 'suh-GOND po-zee-SYON', nl: 'se-GOND po-zie-SJON', ru: 'се-ГОНД по-зи-СЬОН' },
    meaning: {
      en: 'First position with a gap: the heels are about shoulder-width apart, and both feet carry the same weight.',
      nl: 'De eerste positie met ruimte ertussen: je hielen staan ongeveer op schouderbreedte en beide voeten dragen evenveel.',
      ru: 'Как первая, только пятки примерно на ширине плеч. Вес поровну на обеих ногах.',
    },
  },
  {
    id: 'third-position',
    name: { en: 'Third position', nl: 'Derde positie', ru: 'Третья позиция' },
    french: 'Troisième position',
    pronunciation: { en: 'trwah-ZYEM po-zee-SYON', nl: 'trwa-ZJÈM po-zie-SJON', ru: 'труа-ЗЬЕМ по-зи-СЬОН' },
    meaning: {
      en: 'The heel of the front foot touches the middle of the back foot. Use it whenever fifth feels too tight.',
      nl: 'De hiel van je voorste voet staat tegen het midden van je achterste voet. Neem deze als de vijfde te krap voelt.',
      ru: 'Пятка передней ноги прижата к середине другой стопы. Вставайте так, если в пятой пока тесно.',
    },
  },
  {
    id: 'fourth-position',
    name: { en: 'Fourth position', nl: 'Vierde positie', ru: 'Четвёртая позиция' },
    french: 'Quatrième position',
    pronunciation: { en: 'kat-ree-EM po-zee-SYON', nl: 'ka-trie-JÈM po-zie-SJON', ru: 'кат-ри-ЕМ по-зи-СЬОН' },
    meaning: {
      en: 'One foot stands a short step in front of the other, both turned out. Your weight is midway between them.',
      nl: 'De ene voet staat een kleine stap voor de andere, allebei uitgedraaid. Je gewicht is precies in het midden.',
      ru: 'Одна нога на небольшой шаг впереди другой, обе развёрнуты. Вес ровно посередине.',
    },
  },
  {
    id: 'fifth-position',
    name: { en: 'Fifth position', nl: 'Vijfde positie', ru: 'Пятая позиция' },
    french: 'Cinquième position',
    pronunciation: { en: 'san-KYEM po-zee-SYON', nl: 'sèn-KJÈM po-zie-SJON', ru: 'сен-КЬЕМ по-зи-СЬОН' },
    meaning: {
      en: 'The legs are crossed and close together, with the front heel by the toes of the back foot.',
      nl: 'Je benen zijn gekruist en sluiten aan, met je voorste hiel bij de tenen van je achterste voet.',
      ru: 'Ноги плотно скрещены: пятка передней стопы стоит у носка задней.',
    },
  },
  {
    id: 'parallel',
    name: { en: 'Feet parallel', nl: 'Voeten parallel', ru: 'Стопы параллельно' },
    aliases: ['sixth position', 'zesde positie', 'шестая позиция'],
    french: 'Pieds parallèles',
    pronunciation: { en: 'pyay pa-ra-LEL', nl: 'pjee pa-ra-LÈL', ru: 'пье па-ра-ЛЕЛЬ' },
    meaning: {
      en: 'The feet are side by side and the toes point straight ahead. With the feet touching, it is also called sixth position.',
      nl: 'Je voeten staan naast elkaar en je tenen wijzen recht naar voren. Met de voeten tegen elkaar heet dit ook de zesde positie.',
      ru: 'Стопы стоят рядом, носки смотрят прямо вперёд. Если стопы сомкнуты, это шестая позиция.',
    },
  },
]);
