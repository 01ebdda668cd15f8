import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    groups: { classes: 'Your classes', app: 'App', help: 'Help', data: 'Your data' },
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    contact: 'Contact us',
    links: { website: 'Website', terms: 'Terms of use', privacy: 'Privacy policy' },
    linkFailed: 'No app on this device can open {{address}}',
    version: 'Version {{version}}',
    method: {
      title: 'The method',
      headline: 'Ballet for grown-up bodies',
      introduction:
        'Adults learn differently from children. You want to know why, you have little time, and your body has a history. The classes are built around that.',
      order: {
        title: 'Always in class order',
        body: 'Warm up, stand, go to the floor, then stretch. Deep stretches come only once you are warm.',
      },
      habit: {
        title: 'A little, often',
        body: 'A few minutes on most days is a habit you can keep. Miss a day, and your goal simply waits for you.',
      },
      alignment: {
        title: 'Placement before height',
        body: 'Turn out from the hips, only as far as your knees stay over your toes. A low, steady leg beats a high, forced one.',
      },
      music: {
        title: 'Let the music count',
        body: 'The piano sets the pace and the voice gives one cue at a time. Slow a step down while you learn it.',
      },
      range: {
        title: 'Your own range',
        body: 'Every exercise has an easier version. Look for progress from week to week, not for a result by a date.',
      },
    },
    about: {
      title: 'About and credits',
      credits: 'Credits',
      dancer: { title: 'The dancer', body: 'Drawn and animated by a computer program. No person was filmed.' },
      voice: { title: 'The voice', body: 'Synthetic speech. No person was recorded.' },
      text: {
        title: 'Exercises and text',
        body: 'Written and translated by an AI model, and not yet reviewed by a ballet teacher or a clinician.',
      },
      piano: {
        title: 'The piano',
        body: 'Played by a program, with adapted samples from Salamander Grand Piano V3, Alexander Holm, CC BY 3.0.',
      },
      fonts: {
        title: 'Type and icons',
        body: 'Playfair Display and Manrope, SIL Open Font License 1.1. Ionicons, MIT License.',
      },
    },
    crash: {
      title: 'We lost our balance',
      message: 'Something went wrong in the app. Your saved progress is safe.',
      action: 'Start again',
    },
  },
  nl: {
    title: 'Instellingen',
    groups: { classes: 'Je lessen', app: 'App', help: 'Hulp', data: 'Je gegevens' },
    language: 'Taal',
    theme: 'Thema',
    themes: { system: 'Automatisch', light: 'Licht', dark: 'Donker' },
    contact: 'Contact',
    links: { website: 'Website', terms: 'Voorwaarden', privacy: 'Privacybeleid' },
    linkFailed: 'Geen app op dit apparaat kan {{address}} openen',
    version: 'Versie {{version}}',
    method: {
      title: 'De methode',
      headline: 'Ballet voor een volwassen lichaam',
      introduction:
        'Volwassenen leren anders dan kinderen. Je wilt weten waarom, je hebt weinig tijd en je lichaam heeft een verleden. Daar zijn de lessen op gebouwd.',
      order: {
        title: 'Altijd in lesvolgorde',
        body: 'Opwarmen, staand werken, naar de vloer en dan rekken. Diep rekken doe je pas als je warm bent.',
      },
      habit: {
        title: 'Kort en vaak',
        body: 'Een paar minuten op de meeste dagen houd je vol. Sla je een dag over, dan wacht je doel gewoon op je.',
      },
      alignment: {
        title: 'Eerst plaatsing, dan hoogte',
        body: 'Draai uit vanuit je heupen, zo ver als je knieën boven je tenen blijven. Een laag, rustig been is beter dan een hoog, geforceerd been.',
      },
      music: {
        title: 'Laat de muziek tellen',
        body: 'De piano geeft het tempo aan en de stem geeft één aanwijzing tegelijk. Vertraag een pas terwijl je die leert.',
      },
      range: {
        title: 'Je eigen bereik',
        body: 'Elke oefening heeft een makkelijkere versie. Let op je vooruitgang per week, niet op een resultaat op een vaste datum.',
      },
    },
    about: {
      title: 'Over de app en colofon',
      credits: 'Colofon',
      dancer: { title: 'De danseres', body: 'Getekend en geanimeerd door een programma. Er is niemand gefilmd.' },
      voice: { title: 'De stem', body: 'Synthetische spraak. Niemand heeft de lessen ingesproken.' },
      text: {
        title: 'Oefeningen en tekst',
        body: 'Geschreven en vertaald door een AI-model, en nog niet nagekeken door een balletdocent of zorgverlener.',
      },
      piano: {
        title: 'De piano',
        body: 'Gespeeld door een programma, met bewerkte samples uit Salamander Grand Piano V3, Alexander Holm, CC BY 3.0.',
      },
      fonts: {
        title: 'Letters en iconen',
        body: 'Playfair Display en Manrope, SIL Open Font License 1.1. Ionicons, MIT License.',
      },
    },
    crash: {
      title: 'We zijn even uit balans',
      message: 'Er ging iets mis in de app. Je opgeslagen voortgang is veilig.',
      action: 'Opnieuw starten',
    },
  },
  ru: {
    title: 'Настройки',
    groups: { classes: 'Ваши занятия', app: 'Приложение', help: 'Помощь', data: 'Ваши данные' },
    language: 'Язык',
    theme: 'Тема',
    themes: { system: 'Как в системе', light: 'Светлая', dark: 'Тёмная' },
    contact: 'Написать нам',
    links: { website: 'Сайт', terms: 'Условия', privacy: 'Защита данных' },
    linkFailed: 'На устройстве нет приложения, чтобы открыть {{address}}',
    version: 'Версия {{version}}',
    method: {
      title: 'Методика',
      headline: 'Балет для взрослого тела',
      introduction:
        'Взрослые учатся не так, как дети. Вам важно понимать зачем, времени мало, а у тела своя история. На этом и построены занятия.',
      order: {
        title: 'Всегда по порядку урока',
        body: 'Разогрев, работа стоя, партер и только потом растяжка. Глубоко тянемся лишь на разогретые мышцы.',
      },
      habit: {
        title: 'Понемногу, но часто',
        body: 'Несколько минут почти каждый день легко входят в привычку. Пропустили день? Цель вас подождёт.',
      },
      alignment: {
        title: 'Сначала точность, потом высота',
        body: 'Разворачивайте ноги от бедра и лишь настолько, чтобы колени оставались над носками. Лучше низко и устойчиво, чем высоко и через силу.',
      },
      music: {
        title: 'Пусть считает музыка',
        body: 'Фортепиано задаёт темп, а голос даёт по одной подсказке. Пока учите движение, его можно замедлить.',
      },
      range: {
        title: 'Своя амплитуда',
        body: 'У каждого упражнения есть вариант попроще. Следите за прогрессом от недели к неделе и не ждите результата к дате.',
      },
    },
    about: {
      title: 'О приложении',
      credits: 'Как это сделано',
      dancer: { title: 'Танцовщица', body: 'Нарисована и анимирована программой. Людей мы не снимали.' },
      voice: { title: 'Голос', body: 'Синтез речи. Занятия не озвучивал человек.' },
      text: {
        title: 'Упражнения и тексты',
        body: 'Написаны и переведены моделью ИИ. Педагог балета или врач их пока не проверял.',
      },
      piano: {
        title: 'Фортепиано',
        body: 'Играет программа, на обработанных сэмплах Salamander Grand Piano V3, Alexander Holm, CC BY 3.0.',
      },
      fonts: {
        title: 'Шрифты и значки',
        body: 'Playfair Display и Manrope, SIL Open Font License 1.1. Ionicons, MIT License.',
      },
    },
    crash: {
      title: 'Мы потеряли равновесие',
      message: 'В приложении произошла ошибка. Сохранённый прогресс на месте.',
      action: 'Запустить снова',
    },
  },
});
