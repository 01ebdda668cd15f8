import { defineTerms } from '../termEntry';

export const JUMPS = defineTerms([
  {
    id: 'saute',
    french: 'Sauté',
    name: { ru: 'Соте' },
    pronunciation: { en: 'soh-TAY', nl: 'soo-TEE', ru: 'со-ТЭ' },
    definition: {
      en: 'A jump from two feet that lands in the same position. It begins and ends in a soft plié.',
      nl: 'Een sprong van twee voeten waarbij je in dezelfde positie landt. Hij begint en eindigt in een zachte plié.',
      ru: 'Прыжок с двух ног на две, без смены позиции. Начинается и заканчивается мягким плие.',
    },
    phrases: ['sauté', 'соте'],
  },
  {
    id: 'changement',
    french: 'Changement',
    name: { ru: 'Шанжман' },
    pronunciation: { en: 'shonzh-MON', nl: 'sjanzj-MAN', ru: 'шанж-МАН' },
    definition: {
      en: '“Change”. A jump from fifth position that lands with the other foot in front.',
      nl: '‘Wissel’. Een sprong vanuit de vijfde positie waarbij je met je andere voet voor landt.',
      ru: 'Прыжок из пятой позиции в пятую со сменой ног в воздухе.',
    },
    phrases: ['changement', 'шанжман'],
  },
  {
    id: 'echappe',
    french: 'Échappé',
    name: { ru: 'Эшаппе' },
    pronunciation: { en: 'ay-shah-PAY', nl: 'ee-sja-PEE', ru: 'э-ша-ПЭ' },
    definition: {
      en: '“Escaped”. Both feet spring apart from a closed position and then back together, in a jump or onto the balls of the feet.',
      nl: '‘Ontsnapt’. Beide voeten schieten uit een gesloten positie open en weer dicht, met een sprong of naar de halve teen.',
      ru: 'Обе ноги одновременно раскрываются из закрытой позиции и собираются обратно: прыжком или на полупальцы.',
    },
    phrases: ['échappé', 'эшаппе'],
  },
  {
    id: 'glissade',
    french: 'Glissade',
    name: { ru: 'Глиссад' },
    pronunciation: { en: 'glee-SAHD', nl: 'glie-SAAD', ru: 'гли-САД' },
    definition: {
      en: 'A low, gliding jump. One foot slides out, you travel onto it, and the other slides in to close.',
      nl: 'Een lage, glijdende sprong. Eén voet schuift uit, je zweeft erop over en de andere sluit aan.',
      ru: 'Низкий скользящий прыжок. Одна нога открывается по полу, вы перелетаете на неё, а другая закрывается в позицию.',
    },
    phrases: ['glissade', 'глиссад'],
  },
  {
    id: 'jete',
    french: 'Jeté',
    name: { ru: 'Жете' },
    pronunciation: { en: 'zhuh-TAY', nl: 'zje-TEE', ru: 'же-ТЭ' },
    definition: {
      en: '“Thrown”. A jump from one foot to the other: one leg brushes out, and you land on it.',
      nl: '‘Geworpen’. Een sprong van de ene voet op de andere: één been veegt uit en daar land je op.',
      ru: 'Прыжок с одной ноги на другую: нога делает бросок, и вы приземляетесь на неё.',
    },
    phrases: ['jeté', 'жете'],
  },
  {
    id: 'pas-de-chat',
    french: 'Pas de chat',
    name: { ru: 'Па де ша' },
    pronunciation: { en: 'pah duh SHAH', nl: 'pa de SJA', ru: 'па дэ ША' },
    definition: {
      en: '“Step of the cat”. A light sideways jump in which the knees lift one after the other.',
      nl: '‘Kattensprong’. Een lichte sprong opzij waarbij je knieën na elkaar omhoogkomen.',
      ru: '«Кошачий шаг». Лёгкий прыжок в сторону, в котором колени поднимаются одно за другим.',
    },
    phrases: ['pas de chat', 'па де ша'],
  },
]);
