import { defineTerms } from '../termEntry';

export const POSES = defineTerms([
  {
    id: 'arabesque',
    french: 'Arabesque',
    name: { ru: 'Арабеск' },
    pronunciation: { en: 'a-ra-BESK', nl: 'a-ra-BESK', ru: 'а-ра-БЕСК' },
    definition: {
      en: 'You stand on one leg with the other stretched straight behind you: one long line from the fingertips to the toes.',
      nl: 'Je staat op één been met het andere gestrekt achter je: één lange lijn van je vingertoppen tot je tenen.',
      ru: 'Поза на одной ноге, другая вытянута назад. Получается одна длинная линия от пальцев руки до носка.',
    },
    phrases: ['arabesque', 'арабеск'],
  },
  {
    id: 'attitude',
    french: 'Attitude',
    name: { ru: 'Аттитюд' },
    pronunciation: { en: 'a-tee-TEWD', nl: 'a-tie-TUUD', ru: 'а-ти-ТЮД' },
    definition: {
      en: 'A pose on one leg, with the other lifted behind or in front and bent at the knee.',
      nl: 'Een pose op één been. Het andere is achter of voor je opgetild, met een gebogen knie.',
      ru: 'Поза на одной ноге, другая поднята назад или вперёд и согнута в колене.',
    },
    phrases: ['attitude', 'аттитюд'],
  },
  {
    id: 'penche',
    french: 'Penché',
    name: { ru: 'Панше' },
    pronunciation: { en: 'pon-SHAY', nl: 'pan-SJEE', ru: 'пан-ШЕ' },
    definition: {
      en: '“Leaning”. An arabesque that tips like a see-saw: the leg goes up, and the body goes down just as far.',
      nl: '‘Voorover geheld’. Een arabesque die kantelt als een wip: je been gaat omhoog en je bovenlichaam zakt evenveel.',
      ru: 'Арабеск с наклоном, как качели: насколько поднимается нога, настолько опускается корпус.',
    },
    phrases: ['penché', 'панше', 'пенше'],
  },
  {
    id: 'epaulement',
    french: 'Épaulement',
    name: { ru: 'Эпольман' },
    pronunciation: { en: 'ay-pohl-MON', nl: 'ee-pool-MAN', ru: 'э-поль-МАН' },
    definition: {
      en: '“Shouldering”. The body turns a little so that one shoulder comes forward, and the head turns over that shoulder.',
      nl: 'Je lichaam draait een beetje, zodat één schouder naar voren komt. Je hoofd draait naar die schouder toe.',
      ru: 'Корпус повёрнут вполоборота, одно плечо выходит вперёд, и голова обращена к этому плечу.',
    },
    phrases: ['épaulement', 'эпольман'],
  },
  {
    id: 'croise',
    french: 'Croisé',
    name: { ru: 'Круазе' },
    pronunciation: { en: 'krwah-ZAY', nl: 'krwa-ZEE', ru: 'кру-а-ЗЭ' },
    definition: {
      en: '“Crossed”. You face a corner of the room, so that from the front your legs look crossed.',
      nl: '‘Gekruist’. Je staat naar een hoek van de kamer, zodat je benen van voren gezien gekruist zijn.',
      ru: '«Скрещённая» поза. Вы стоите лицом к углу комнаты, и зритель видит ноги перекрещенными.',
    },
    phrases: ['croisé', 'круазе'],
  },
  {
    id: 'efface',
    french: 'Effacé',
    name: { ru: 'Эффасе' },
    pronunciation: { en: 'eh-fah-SAY', nl: 'è-fa-SEE', ru: 'э-фа-СЭ' },
    definition: {
      en: 'The open partner of croisé. You face a corner of the room, and from the front your legs do not cross.',
      nl: 'De open tegenhanger van croisé. Je staat naar een hoek van de kamer en van voren gezien kruisen je benen niet.',
      ru: 'Открытая поза, противоположность круазе. Вы стоите лицом к углу комнаты, и для зрителя ноги не перекрещиваются.',
    },
    phrases: ['effacé', 'эффасе'],
  },
  {
    id: 'cambre',
    french: 'Cambré',
    name: { ru: 'Камбре' },
    pronunciation: { en: 'kom-BRAY', nl: 'kam-BREE', ru: 'кам-БРЭ' },
    definition: {
      en: '“Arched”. You grow tall first, then bend the upper body to the side or back. The hips stay over the feet.',
      nl: '‘Gebogen’. Je wordt eerst lang en buigt dan je bovenlichaam opzij of naar achteren. Je bekken blijft boven je voeten.',
      ru: 'Перегиб корпуса в сторону или назад. Сначала вытянитесь вверх, а таз оставьте над стопами.',
    },
    phrases: ['cambré', 'камбре', 'перегиб'],
  },
  {
    id: 'reverence',
    french: 'Révérence',
    name: { ru: 'Реверанс' },
    pronunciation: { en: 'ray-vay-RONSS', nl: 'ree-vee-RANS', ru: 'ре-ве-РАНС' },
    definition: {
      en: 'The bow or curtsy that closes a class, to thank the teacher and the pianist.',
      nl: 'De buiging waarmee je de les afsluit, als dank aan de docent en de pianist.',
      ru: 'Поклон в конце урока: так благодарят педагога и концертмейстера.',
    },
    phrases: ['révérence', 'curtsy', 'реверанс'],
  },
]);
