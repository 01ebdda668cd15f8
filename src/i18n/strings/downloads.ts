import { defineStrings } from '../defineStrings';

export const downloads = defineStrings({
  en: {
    title: 'Downloads',
    start: 'Download',
    resume: 'Download the rest',
    update: 'Update',
    forOffline: '{{exercises}}, to dance offline',
    freeDayOnly: 'The free first day, to dance offline',
    ready: 'Ready offline',
    firstDayReady: 'Day 1 ready offline',
    included: 'Part of a class you downloaded',
    running: 'Downloading',
    waiting: 'Waiting for a connection',
    resumesOnline: 'It continues when you’re back online. Keep Aplomb open.',
    about: 'about\u00A0{{size}}',
    percent: '{{percent}}%',
    unfinished: 'Not fully downloaded',
    unnamedClass: 'A saved class',
    kinds: { goal: 'Goal', special: 'Special', savedClass: 'My class', exercise: 'Exercise' },
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
    total: '{{size}} on this device',
    sharedNote: 'An exercise that is in several downloads is stored only once.',
    cancel: 'Cancel download: {{name}}',
    remove: {
      action: 'Remove download: {{name}}',
      title: 'Remove this download?',
      message: '“{{name}}” will be removed from this device. Your progress stays.',
      confirm: 'Remove',
    },
    removeAll: {
      action: 'Remove all',
      title: 'Remove all downloads?',
      message: 'This frees {{size}}. Your classes and progress stay.',
    },
    failures: {
      connection: 'We couldn’t fetch a file, so the download stopped. Try again in a moment.',
      diskFull: 'This device is full, so the download stopped. Free some space and try again.',
    },
    notices: {
      incomplete_one: '{{count}} exercise isn’t on this device yet.',
      incomplete_other: '{{count}} exercises aren’t on this device yet.',
      choicesChanged_one:
        '{{count}} exercise no longer matches your choices. The download still plays, and warns you first about anything you go easy on.',
      choicesChanged_other:
        '{{count}} exercises no longer match your choices. The download still plays, and warns you first about anything you go easy on.',
      refilmed_one: '{{count}} exercise has a new recording. Until you update, the earlier one plays offline.',
      refilmed_other: '{{count}} exercises have new recordings. Until you update, the earlier ones play offline.',
      exercisesRemoved_one: '{{count}} exercise has left the library. The rest still plays. Update to free its space.',
      exercisesRemoved_other:
        '{{count}} exercises have left the library. The rest still plays. Update to free their space.',
      otherVoice: 'Offline, the voice is still in another language. Update to hear it in yours.',
      locked: 'This needs an active subscription. It stays on this device until you remove it.',
      withdrawn: 'This has left the library. You can remove it to free space.',
      classDeleted: 'This class was deleted or belongs to another account. You can remove it to free space.',
    },
    empty: {
      title: 'Nothing downloaded yet',
      message: 'Open a goal, a class or an exercise and tap Download to dance without a connection.',
      action: 'See the goals',
    },
    unavailable: {
      title: 'Downloads aren’t available',
      message: 'This version of Aplomb has no video or sound to download. Classes still work offline, with captions.',
    },
  },
  nl: {
    title: 'Downloads',
    start: 'Downloaden',
    resume: 'De rest downloaden',
    update: 'Bijwerken',
    forOffline: '{{exercises}}, om offline te dansen',
    freeDayOnly: 'De gratis eerste dag, om offline te dansen',
    ready: 'Offline beschikbaar',
    firstDayReady: 'Dag 1 offline beschikbaar',
    included: 'Deel van een les die je hebt gedownload',
    running: 'Wordt gedownload',
    waiting: 'Wacht op verbinding',
    resumesOnline: 'De download gaat verder zodra je online bent. Laat Aplomb openstaan.',
    about: 'ca.\u00A0{{size}}',
    percent: '{{percent}}%',
    unfinished: 'Niet volledig gedownload',
    unnamedClass: 'Een bewaarde les',
    kinds: { goal: 'Doel', special: 'Special', savedClass: 'Mijn les', exercise: 'Oefening' },
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
    total: '{{size}} op dit apparaat',
    sharedNote: 'Wat in meerdere downloads voorkomt, wordt maar één keer opgeslagen.',
    cancel: 'Download annuleren: {{name}}',
    remove: {
      action: 'Download verwijderen: {{name}}',
      title: 'Deze download verwijderen?',
      message: '‘{{name}}’ wordt van dit apparaat verwijderd. Je voortgang blijft bewaard.',
      confirm: 'Verwijderen',
    },
    removeAll: {
      action: 'Alles verwijderen',
      title: 'Alle downloads verwijderen?',
      message: 'Zo komt er {{size}} vrij. Je lessen en voortgang blijven bewaard.',
    },
    failures: {
      connection: 'We konden een bestand niet ophalen, dus de download is gestopt. Probeer het zo nog eens.',
      diskFull: 'Dit apparaat is vol, dus de download is gestopt. Maak ruimte vrij en probeer het opnieuw.',
    },
    notices: {
      incomplete_one: '{{count}} oefening staat nog niet op dit apparaat.',
      incomplete_other: '{{count}} oefeningen staan nog niet op dit apparaat.',
      choicesChanged_one:
        '{{count}} oefening past niet meer bij je keuzes. De download speelt nog, en waarschuwt vooraf voor wat je wilt ontzien.',
      choicesChanged_other:
        '{{count}} oefeningen passen niet meer bij je keuzes. De download speelt nog, en waarschuwt vooraf voor wat je wilt ontzien.',
      refilmed_one: '{{count}} oefening is opnieuw opgenomen. Tot je bijwerkt, speelt offline de eerdere opname.',
      refilmed_other:
        '{{count}} oefeningen zijn opnieuw opgenomen. Tot je bijwerkt, spelen offline de eerdere opnamen.',
      exercisesRemoved_one:
        '{{count}} oefening is uit de bibliotheek gehaald. De rest speelt gewoon. Werk bij om ruimte vrij te maken.',
      exercisesRemoved_other:
        '{{count}} oefeningen zijn uit de bibliotheek gehaald. De rest speelt gewoon. Werk bij om ruimte vrij te maken.',
      otherVoice: 'Offline spreekt de stem nog een andere taal. Werk de download bij om je eigen taal te horen.',
      locked: 'Hiervoor is een actief abonnement nodig. De download blijft staan tot je hem verwijdert.',
      withdrawn: 'Dit is uit de bibliotheek gehaald. Verwijder het om ruimte vrij te maken.',
      classDeleted:
        'Deze les is verwijderd of hoort bij een ander account. Verwijder de download om ruimte vrij te maken.',
    },
    empty: {
      title: 'Nog niets gedownload',
      message: 'Open een doel, les of oefening en tik op Downloaden om zonder verbinding te dansen.',
      action: 'Bekijk de doelen',
    },
    unavailable: {
      title: 'Downloads zijn niet beschikbaar',
      message:
        'Deze versie van Aplomb heeft geen video of geluid om te downloaden. Lessen werken ook offline, met ondertitels.',
    },
  },
  ru: {
    title: 'Загрузки',
    start: 'Загрузить',
    resume: 'Загрузить остальное',
    update: 'Обновить',
    forOffline: '{{exercises}} для занятий без интернета',
    freeDayOnly: 'Бесплатный первый день для занятий без интернета',
    ready: 'Доступно офлайн',
    firstDayReady: 'День 1 доступен офлайн',
    included: 'Входит в загруженное занятие',
    running: 'Загрузка',
    waiting: 'Ждём подключения',
    resumesOnline: 'Загрузка продолжится, когда появится интернет. Не закрывайте Aplomb.',
    about: 'около {{size}}',
    percent: '{{percent}}%',
    unfinished: 'Загружено не всё',
    unnamedClass: 'Сохранённое занятие',
    kinds: { goal: 'Цель', special: 'Готовое занятие', savedClass: 'Моё занятие', exercise: 'Упражнение' },
    megabytes: '{{size}}\u00A0МБ',
    gigabytes: '{{size}}\u00A0ГБ',
    total: '{{size}} на устройстве',
    sharedNote: 'Общие для нескольких загрузок файлы хранятся один раз.',
    cancel: 'Отменить загрузку: {{name}}',
    remove: {
      action: 'Удалить загрузку: {{name}}',
      title: 'Удалить загрузку?',
      message: 'Загрузка «{{name}}» будет удалена с устройства. Ваш прогресс сохранится.',
      confirm: 'Удалить',
    },
    removeAll: {
      action: 'Удалить все',
      title: 'Удалить все загрузки?',
      message: 'Освободится {{size}}. Ваши занятия и прогресс сохранятся.',
    },
    failures: {
      connection: 'Не удалось получить файл, загрузка остановлена. Повторите чуть позже.',
      diskFull: 'На устройстве нет места, загрузка остановлена. Освободите место и повторите.',
    },
    notices: {
      incomplete_one: 'Ещё не загружено {{count}} упражнение.',
      incomplete_few: 'Ещё не загружены {{count}} упражнения.',
      incomplete_many: 'Ещё не загружено {{count}} упражнений.',
      incomplete_other: 'Ещё не загружено {{count}} упражнения.',
      choicesChanged_one:
        '{{count}} упражнение больше не соответствует вашему выбору. Загрузка по-прежнему работает, а о том, где нужна осторожность, мы предупредим заранее.',
      choicesChanged_few:
        '{{count}} упражнения больше не соответствуют вашему выбору. Загрузка по-прежнему работает, а о том, где нужна осторожность, мы предупредим заранее.',
      choicesChanged_many:
        '{{count}} упражнений больше не соответствуют вашему выбору. Загрузка по-прежнему работает, а о том, где нужна осторожность, мы предупредим заранее.',
      choicesChanged_other:
        '{{count}} упражнения больше не соответствуют вашему выбору. Загрузка по-прежнему работает, а о том, где нужна осторожность, мы предупредим заранее.',
      refilmed_one: 'Мы пересняли {{count}} упражнение. До обновления без интернета идёт прежняя запись.',
      refilmed_few: 'Мы пересняли {{count}} упражнения. До обновления без интернета идут прежние записи.',
      refilmed_many: 'Мы пересняли {{count}} упражнений. До обновления без интернета идут прежние записи.',
      refilmed_other: 'Мы пересняли {{count}} упражнения. До обновления без интернета идут прежние записи.',
      exercisesRemoved_one:
        'Из каталога убрали {{count}} упражнение. Остальное доступно. Обновите, чтобы освободить место.',
      exercisesRemoved_few:
        'Из каталога убрали {{count}} упражнения. Остальное доступно. Обновите, чтобы освободить место.',
      exercisesRemoved_many:
        'Из каталога убрали {{count}} упражнений. Остальное доступно. Обновите, чтобы освободить место.',
      exercisesRemoved_other:
        'Из каталога убрали {{count}} упражнения. Остальное доступно. Обновите, чтобы освободить место.',
      otherVoice: 'Без интернета голос пока звучит на другом языке. Обновите, чтобы слышать его на вашем.',
      locked: 'Нужна действующая подписка. Загрузка останется на устройстве, пока вы её не удалите.',
      withdrawn: 'Этого больше нет в каталоге. Удалите загрузку, чтобы освободить место.',
      classDeleted: 'Занятие удалено или принадлежит другому аккаунту. Удалите загрузку, чтобы освободить место.',
    },
    empty: {
      title: 'Загрузок пока нет',
      message: 'Откройте цель, занятие или упражнение и нажмите «Загрузить», чтобы заниматься без интернета.',
      action: 'Посмотреть цели',
    },
    unavailable: {
      title: 'Загрузки недоступны',
      message: 'В этой версии Aplomb нет видео и звука для загрузки. Занятия работают и без интернета, с субтитрами.',
    },
  },
});
