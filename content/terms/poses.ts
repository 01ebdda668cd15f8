import { defineTerms } from './entry';

export const POSES = defineTerms([
  {
    id: 'en-face',
    name: { en: 'En face', nl: 'En face', ru: 'Анфас' },
    french: 'En face',
    pronunciation: { en: 'on FASS', nl: 'an FAS', ru: 'ан ФАС' },
    meaning: {
      en: '“Facing”. Your hips, shoulders and head are square to the front, where the audience or the mirror would be.',
      nl: '‘Van voren’. Je heupen, schouders en hoofd wijzen recht naar voren, naar het publiek of de spiegel.',
      ru: 'Положение лицом к зрителю или зеркалу: таз, плечи и голова обращены прямо вперёд.',
    },
  },
  {
    id: 'epaulement',
    name: { en: 'Épaulement', nl: 'Épaulement', ru: 'Эпольман' },
    french: 'Épaulement',
    pronunciation: { en: 'ay-pohl-MON', nl: 'ee-pool-MAN', ru: 'э-поль-МАН' },
    meaning: {
      en: '“Shouldering”. The body turns a little so that one shoulder comes forward, and the head turns over that shoulder.',
      nl: 'Je lichaam draait een beetje, zodat één schouder naar voren komt. Je hoofd draait naar die schouder toe.',
      ru: 'Корпус повёрнут вполоборота, одно плечо выходит вперёд, и голова обращена к этому плечу.',
    },
  },
  {
    id: 'croise',
    name: { en: 'Croisé', nl: 'Croisé', ru: 'Круазе' },
    french: 'Croisé',
    pronunciation: { en: 'krwah-ZAY', nl: 'krwa-ZEE', ru: 'кру-а-ЗЭ' },
    meaning: {
      en: '“Crossed”. You face a corner of the room, so that from the front your legs look crossed.',
      nl: '‘Gekruist’. Je staat naar een hoek van de kamer, zodat je benen van voren gezien gekruist zijn.',
      ru: '«Скрещённая» поза. Вы стоите лицом к углу комнаты, и зритель видит ноги перекрещенными.',
    },
  },
  {
    id: 'efface',
    name: { en: 'Effacé', nl: 'Effacé', ru: 'Эффасе' },
    aliases: ['ouvert'],
    french: 'Effacé',
    pronunciation: { en: 'eh-fah-SAY', nl: 'è-fa-SEE', ru: 'э-фа-СЭ' },
    meaning: {
      en: 'The open partner of croisé. You face a corner of the room, and from the front your legs do not cross.',
      nl: 'De open tegenhanger van croisé. Je staat naar een hoek van de kamer en van voren gezien kruisen je benen niet.',
      ru: 'Открытая поза, противоположность круазе. Вы стоите лицом к углу комнаты, и для зрителя ноги не перекрещиваются.',
    },
  },
  {
    id: 'ecarte',
    name: { en: 'Écarté', nl: 'Écarté', ru: 'Экарте' },
    french: 'Écarté',
    pronunciation: { en: 'ay-kar-TAY', nl: 'ee-kar-TEE', ru: 'э-кар-ТЭ' },
    meaning: {
      en: '“Spread apart”. You face one corner of the room and open a leg to the side, so that your whole body lies flat along the other diagonal.',
      nl: '‘Gespreid’. Je staat naar een hoek van de kamer en opent één been opzij, zodat je hele lichaam vlak op de andere diagonaal ligt.',
      ru: 'Развёрнутая поза. Вы стоите лицом к углу комнаты и открываете ногу в сторону, так что всё тело выстраивается по другой диагонали.',
    },
  },
  {
    id: 'cambre',
    name: { en: 'Cambré', nl: 'Cambré', ru: 'Камбре' },
    aliases: ['back bend', 'side bend', 'перегиб'],
    french: 'Cambré',
    pronunciation: { en: 'kom-BRAY', nl: 'kam-BREE', ru: 'кам-БРЭ' },
    meaning: {
      en: '“Arched”. You grow tall first, then bend the upper body to the side or back. The hips stay over the feet.',
      nl: '‘Gebogen’. Je wordt eerst lang en buigt dan je bovenlichaam opzij of naar achteren. Je bekken blijft boven je voeten.',
      ru: 'Перегиб корпуса в сторону или назад. Сначала вытянитесь вверх, а таз оставьте над стопами.',
    },
    prerequisiteIds: ['stance'],
  },
  {
    id: 'arabesque',
    name: { en: 'Arabesque', nl: 'Arabesque', ru: 'Арабеск' },
    french: 'Arabesque',
    pronunciation: { en: 'a-ra-BESK', nl: 'a-ra-BESK', ru: 'а-ра-БЕСК' },
    meaning: {
      en: 'You stand on one leg with the other stretched straight behind you: one long line from the fingertips to the toes.',
      nl: 'Je staat op één been met het andere gestrekt achter je: één lange lijn van je vingertoppen tot je tenen.',
      ru: 'Поза на одной ноге, другая вытянута назад. Получается одна длинная линия от пальцев руки до носка.',
    },
    prerequisiteIds: ['tendu'],
  },
  {
    id: 'attitude',
    name: { en: 'Attitude', nl: 'Attitude', ru: 'Аттитюд' },
    french: 'Attitude',
    pronunciation: { en: 'a-tee-TEWD', nl: 'a-tie-TUUD', ru: 'а-ти-ТЮД' },
    meaning: {
      en: 'A pose on one leg, with the other lifted behind or in front and bent at the knee.',
      nl: 'Een pose op één been. Het andere is achter of voor je opgetild, met een gebogen knie.',
      ru: 'Поза на одной ноге, другая поднята назад или вперёд и согнута в колене.',
    },
    prerequisiteIds: ['retire', 'arabesque'],
  },
  {
    id: 'penche',
    name: { en: 'Penché', nl: 'Penché', ru: 'Панше' },
    aliases: ['arabesque penchée', 'пенше'],
    french: 'Penché',
    pronunciation: { en: 'pon-SHAY', nl: 'pan-SJEE', ru: 'пан-ШЕ' },
    meaning: {
      en: '“Leaning”. An arabesque that tips like a see-saw: the leg goes up, and the body goes down just as far.',
      nl: '‘Voorover geheld’. Een arabesque die kantelt als een wip: je been gaat omhoog en je bovenlichaam zakt evenveel.',
      ru: 'Арабеск с наклоном, как качели: насколько поднимается нога, настолько опускается корпус.',
    },
    prerequisiteIds: ['arabesque', 'releve-lent'],
  },
  {
    id: 'reverence',
    name: { en: 'Révérence', nl: 'Révérence', ru: 'Реверанс' },
    aliases: ['curtsy', 'bow', 'buiging', 'поклон'],
    french: 'Révérence',
    pronunciation: { en: 'ray-vay-RONSS', nl: 'ree-vee-RANS', ru: 'ре-ве-РАНС' },
    meaning: {
      en: 'The bow or curtsy that closes a class, to thank the teacher and the pianist.',
      nl: 'De buiging waarmee je de les afsluit, als dank aan de docent en de pianist.',
      ru: 'Поклон в конце урока: так благодарят педагога и концертмейстера.',
    },
  },
]);
