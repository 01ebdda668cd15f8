import { defineTerms } from '../termEntry';

export const STEPS = defineTerms([
  {
    id: 'temps-lie',
    french: 'Temps lié',
    name: { ru: 'Тан лие' },
    pronunciation: { en: 'ton lee-AY', nl: 'tan lie-JEE', ru: 'тан ли-Е' },
    definition: {
      en: '“Linked movement”. Your weight flows from one leg to the other through a plié.',
      nl: '‘Verbonden beweging’. Je gewicht vloeit via een plié van het ene been naar het andere.',
      ru: '«Слитное движение». Вес плавно переходит с одной ноги на другую через плие.',
    },
    phrases: ['temps lié', 'тан лие'],
  },
  {
    id: 'pas-de-bourree',
    french: 'Pas de bourrée',
    name: { ru: 'Па де бурре' },
    pronunciation: { en: 'pah duh boo-RAY', nl: 'pa de boe-REE', ru: 'па дэ бу-РЭ' },
    definition: {
      en: 'Three small linking steps: behind, side, front. Bourrées are a stream of tiny steps on the balls of the feet.',
      nl: 'Drie kleine verbindingspassen: achter, opzij, voor. Bourrées zijn een stroom van heel kleine pasjes op de halve teen.',
      ru: 'Три связующих шага: назад, в сторону, вперёд. Па де бурре сюиви — непрерывные мелкие шаги на полупальцах.',
    },
    phrases: ['bourrée', 'бурре'],
  },
  {
    id: 'balance',
    french: 'Balancé',
    name: { ru: 'Балансе' },
    pronunciation: { en: 'ba-lon-SAY', nl: 'ba-lan-SEE', ru: 'ба-лан-СЭ' },
    definition: {
      en: 'A rocking waltz step in three: down, up, down. It swings from side to side, or forward and back.',
      nl: 'Een wiegende walspas in drieën: laag, hoog, laag. Je gaat van links naar rechts, of naar voren en terug.',
      ru: 'Покачивающийся вальсовый шаг на три счёта: вниз, вверх, вниз. Его делают из стороны в сторону или вперёд и назад.',
    },
    phrases: ['balancé', 'балансе'],
  },
  {
    id: 'pique',
    french: 'Piqué',
    name: { ru: 'Пике' },
    pronunciation: { en: 'pee-KAY', nl: 'pie-KEE', ru: 'пи-КЕ' },
    definition: {
      en: '“Pricked”. You step straight onto the ball of the foot with a straight knee. It is also a light tap of the pointed toes on the floor.',
      nl: '‘Geprikt’. Je stapt met een gestrekte knie meteen op de halve teen. Ook een licht tikje van je teenpunt op de vloer heet zo.',
      ru: '«Укол». Шаг сразу на полупальцы вытянутой ноги. Так же называют лёгкое касание пола натянутым носком.',
    },
    phrases: ['piqué', 'пике'],
  },
  {
    id: 'soutenu',
    french: 'Soutenu',
    name: { ru: 'Сутеню' },
    pronunciation: { en: 'soo-tuh-NEW', nl: 'soe-te-NUU', ru: 'су-тэ-НЮ' },
    definition: {
      en: '“Sustained”. From a plié, the outstretched leg draws in to a tight fifth as you rise, often with a turn on both feet.',
      nl: '‘Aangehouden’. Vanuit plié trek je je gestrekte been naar een dichte vijfde terwijl je omhoogkomt, vaak met een draai op twee voeten.',
      ru: 'Из плие вытянутая нога собирается в плотную пятую на полупальцах, часто с поворотом на двух ногах.',
    },
    phrases: ['soutenu', 'сутеню'],
  },
  {
    id: 'pirouette',
    french: 'Pirouette',
    name: { ru: 'Пируэт' },
    pronunciation: { en: 'peer-oo-ET', nl: 'pie-roe-ÈT', ru: 'пи-ру-ЭТ' },
    definition: {
      en: 'A turn on one leg, usually with the other foot at the knee. The eyes stay on one spot, and the head whips round to find it again.',
      nl: 'Een draai op één been, meestal met je andere voet bij de knie. Je blik blijft op één punt en je hoofd draait snel om het terug te vinden.',
      ru: 'Поворот на одной ноге, другая обычно у колена. Взгляд держит точку, и голова быстро к ней возвращается.',
    },
    phrases: ['pirouette', 'пируэт', 'полупируэт'],
  },
]);
