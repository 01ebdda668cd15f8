import { defineTerms } from './entry';

export const ARMS = defineTerms([
  {
    id: 'arms-low',
    name: { en: 'Arms low', nl: 'Armen laag', ru: 'Руки внизу' },
    aliases: ['preparatory position', 'en bas', 'voorbereidende positie', 'подготовительное положение'],
    french: 'Bras bas',
    pronunciation: { en: 'brah BAH', nl: 'bra BA', ru: 'бра БА' },
    meaning: {
      en: 'The arms hang in a soft oval, with the hands just clear of the thighs. Most exercises begin and end here.',
      nl: 'Je armen hangen in een zacht ovaal, met je handen net los van je bovenbenen. Zo beginnen en eindigen de meeste oefeningen.',
      ru: 'Подготовительное положение: руки опущены мягким овалом, кисти чуть впереди бёдер. С него начинается почти каждое упражнение.',
    },
  },
  {
    id: 'arms-front',
    name: { en: 'Arms in front', nl: 'Armen voor', ru: 'Руки перед собой' },
    aliases: ['first position of the arms', 'eerste armpositie', 'первая позиция рук'],
    french: 'Bras en avant',
    pronunciation: { en: 'brah on ah-VON', nl: 'bra an a-VAN', ru: 'бра ан а-ВАН' },
    meaning: {
      en: 'The arms make a circle in front of the lower ribs, as if round a beach ball. Most schools call this first position.',
      nl: 'Je armen maken een cirkel voor je onderste ribben, alsof je een strandbal vasthoudt. De meeste scholen noemen dit de eerste positie.',
      ru: 'Руки округлены на уровне нижних рёбер, будто держат большой мяч. Это первая позиция рук.',
    },
  },
  {
    id: 'arms-side',
    name: { en: 'Arms wide', nl: 'Armen opzij', ru: 'Руки в стороны' },
    aliases: ['second position of the arms', 'tweede armpositie', 'вторая позиция рук'],
    french: 'Bras à la seconde',
    pronunciation: { en: 'brah ah lah suh-GOND', nl: 'bra a la se-GOND', ru: 'бра а ля се-ГОНД' },
    meaning: {
      en: 'The arms are open in one long curve, a little below and in front of the shoulders. This is second position; the elbows stay lifted.',
      nl: 'Je armen zijn open in één lange boog, iets lager dan je schouders en iets ervoor. Dit is de tweede positie; je ellebogen blijven gedragen.',
      ru: 'Руки раскрыты плавной дугой, чуть ниже и чуть впереди плеч. Это вторая позиция рук: локти не провисают.',
    },
  },
  {
    id: 'arms-overhead',
    name: { en: 'Arms overhead', nl: 'Armen hoog', ru: 'Руки над головой' },
    aliases: ['en haut', 'fifth position of the arms', 'vijfde armpositie', 'третья позиция рук'],
    french: 'Bras en couronne',
    pronunciation: { en: 'brah on koo-RON', nl: 'bra an koe-RON', ru: 'бра ан ку-РОН' },
    meaning: {
      en: 'The arms frame the head like a crown, with the shoulders down. It is fifth position in English schools and third in Russian ones.',
      nl: 'Je armen omlijsten je hoofd als een kroon en je schouders blijven laag. In de Engelse school is dit de vijfde positie, in de Russische de derde.',
      ru: 'Руки овалом обрамляют голову, плечи опущены. В русской школе это третья позиция рук, в английской — пятая.',
    },
  },
  {
    id: 'demi-seconde',
    name: { en: 'Demi-seconde', nl: 'Demi-seconde', ru: 'Деми-сегонд' },
    aliases: ['low second', 'lage tweede', 'заниженная вторая'],
    french: 'Demi-seconde',
    pronunciation: { en: 'duh-mee suh-GOND', nl: 'de-mie se-GOND', ru: 'дэ-ми се-ГОНД' },
    meaning: {
      en: 'The arms are halfway between low and wide, softly curved, as if resting on the rim of a full skirt. Small jumps and quick steps use it.',
      nl: 'Je armen zijn halverwege tussen laag en opzij, licht gebogen, alsof ze op de rand van een wijde rok rusten. Zo houd je ze bij kleine sprongen en vlugge passen.',
      ru: 'Заниженная вторая позиция: руки раскрыты наполовину, будто лежат на пышной юбке. Так их держат в маленьких прыжках и быстрых шагах.',
    },
  },
  {
    id: 'demi-bras',
    name: { en: 'Demi-bras', nl: 'Demi-bras', ru: 'Деми-бра' },
    french: 'Demi-bras',
    pronunciation: { en: 'duh-mee BRAH', nl: 'de-mie BRA', ru: 'дэ-ми БРА' },
    meaning: {
      en: 'The arms are half open in front of you, at waist height. The palms turn a little upwards, as if you were offering something.',
      nl: 'Je armen zijn half geopend voor je, op taillehoogte. Je handpalmen draaien iets omhoog, alsof je iets aanbiedt.',
      ru: 'Руки приоткрыты перед собой на уровне талии. Ладони слегка повёрнуты вверх, будто вы что-то преподносите.',
    },
  },
  {
    id: 'allonge',
    name: { en: 'Allongé', nl: 'Allongé', ru: 'Аллонже' },
    french: 'Allongé',
    pronunciation: { en: 'ah-lon-ZHAY', nl: 'a-lon-ZJEE', ru: 'а-лон-ЖЕ' },
    meaning: {
      en: '“Lengthened”. A rounded arm grows longer: the elbow opens, the palm turns down and the fingers reach away.',
      nl: '‘Verlengd’. Een ronde arm wordt lang: je elleboog opent, je handpalm draait omlaag en je vingers reiken weg.',
      ru: '«Удлинённо». Округлая рука вытягивается: локоть раскрывается, ладонь поворачивается вниз, пальцы тянутся вдаль.',
    },
  },
  {
    id: 'port-de-bras',
    name: { en: 'Port de bras', nl: 'Port de bras', ru: 'Пор де бра' },
    french: 'Port de bras',
    pronunciation: { en: 'por duh BRAH', nl: 'por de BRA', ru: 'пор дэ БРА' },
    meaning: {
      en: '“Carriage of the arms”. The arms flow from one position to the next, and the head and eyes go with them.',
      nl: '‘Het dragen van de armen’. Je armen vloeien van de ene positie naar de volgende, en je hoofd en blik gaan mee.',
      ru: 'Плавный перевод рук из одной позиции в другую. Голова и взгляд следуют за кистью.',
    },
  },
]);
