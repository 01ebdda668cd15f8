import { defineStrings } from '../defineStrings';

export const home = defineStrings({
  en: {
    settings: 'Settings',
    chooseGoal: 'Choose a goal',
    nextGoal: 'Suggested next',
    seePlan: 'See the plan',
    allGoals: 'All goals',
    done: { badge: 'Done for today' },
    pace: {
      progress_one: '{{done}} of {{count}} class this week',
      progress_other: '{{done}} of {{count}} classes this week',
      met_one: '{{count}} class this week. That’s plenty, so rest if you like.',
      met_other: '{{count}} classes this week. That’s plenty, so rest if you like.',
    },
    lapsed: {
      title: 'Welcome back',
      message: 'It’s been a few days. Pick up where you left off, or ease back in from the start.',
    },
    finished: {
      title: 'You completed “{{title}}”',
      message: 'You danced every day of it. Bravo!',
      shortened: 'This goal has been shortened, and you have already done all of its days.',
    },
    withdrawn: 'Your goal is no longer offered. Every class you took still counts.',
    locked: {
      lead: 'Today’s free class',
      title: 'Day {{day}} is part of Premium',
      reconnect: 'Reconnect to open day {{day}}',
    },
    streak: {
      days_one: '{{count}} day in a row',
      days_other: '{{count}} days in a row',
      none: 'Finish a class to start a streak.',
      atRisk: 'One class today keeps it going.',
      safe: 'Today counts. See you tomorrow.',
    },
    suggestion: {
      morning: 'This morning',
      daytime: 'If you have time',
      evening: 'This evening',
      reason: {
        legs: 'Your legs have had less attention lately.',
        hips: 'Your hips have had less attention lately.',
        back: 'Your back has had less attention lately.',
        arms: 'Your arms have had less attention lately.',
        core: 'Your core has had less attention lately.',
        feet: 'Your feet have had less attention lately.',
      },
    },
    build: { title: 'Build a session', subtitle: 'Choose your focus and your time.' },
    notices: {
      offline: 'You’re offline. Downloaded classes still play, and your progress is kept.',
      saveFailed: {
        title: 'Your progress isn’t saved yet',
        message: 'This device may be full. Free up some space and keep Aplomb open: it will try again.',
      },
      historyUnsaved: {
        title: 'This device is short of space',
        message: 'Your progress is safe in your account, but part of it may not show offline. Free up some space.',
      },
      guestGoal: {
        title: '“{{goal}}” is paused',
        message: 'Your account already had a goal under way, so that one continues. The days you did are kept.',
        action: 'See paused goal',
      },
      damageFound: {
        title: 'Some saved data couldn’t be read',
        message: 'Everything else is intact. Whatever had synced to your account will come back.',
      },
      signInEnded: {
        title: 'You’ve been signed out',
        message: 'Your sign-in ended or the account was deleted. You can sign in again in Settings.',
      },
      refused: {
        title_one: '{{count}} change couldn’t be synced',
        title_other: '{{count}} changes couldn’t be synced',
        message: 'Nothing is lost: it is all still on this device.',
        overQuota: 'Your account is full. Nothing is lost: it is all still on this device.',
      },
    },
  },
  nl: {
    settings: 'Instellingen',
    chooseGoal: 'Kies een doel',
    nextGoal: 'Een mooi vervolg',
    seePlan: 'Bekijk het plan',
    allGoals: 'Alle doelen',
    done: { badge: 'Klaar voor vandaag' },
    pace: {
      progress_one: '{{done}} van {{count}} les deze week',
      progress_other: '{{done}} van {{count}} lessen deze week',
      met_one: '{{count}} les deze week. Dat is genoeg, dus neem gerust rust.',
      met_other: '{{count}} lessen deze week. Dat is genoeg, dus neem gerust rust.',
    },
    lapsed: { title: 'Welkom terug', message: 'Het is even geleden. Ga verder waar je was, of begin rustig opnieuw.' },
    finished: {
      title: 'Je hebt ‘{{title}}’ voltooid',
      message: 'Je hebt alle dagen gedanst. Bravo!',
      shortened: 'Dit doel is ingekort, en je hebt alle dagen ervan al gedaan.',
    },
    withdrawn: 'Je doel wordt niet meer aangeboden. Al je lessen blijven meetellen.',
    locked: {
      lead: 'Gratis les voor vandaag',
      title: 'Dag {{day}} hoort bij Premium',
      reconnect: 'Maak verbinding om dag {{day}} te openen',
    },
    streak: {
      days_one: '{{count}} dag op rij',
      days_other: '{{count}} dagen op rij',
      none: 'Rond een les af om een reeks te beginnen.',
      atRisk: 'Met één les vandaag houd je je reeks vast.',
      safe: 'Vandaag telt mee. Tot morgen.',
    },
    suggestion: {
      morning: 'Voor vanochtend',
      daytime: 'Als je tijd hebt',
      evening: 'Voor vanavond',
      reason: {
        legs: 'Je benen kregen de laatste tijd minder aandacht.',
        hips: 'Je heupen kregen de laatste tijd minder aandacht.',
        back: 'Je rug kreeg de laatste tijd minder aandacht.',
        arms: 'Je armen kregen de laatste tijd minder aandacht.',
        core: 'Je core kreeg de laatste tijd minder aandacht.',
        feet: 'Je voeten kregen de laatste tijd minder aandacht.',
      },
    },
    build: { title: 'Stel een les samen', subtitle: 'Kies waar je aan werkt en hoe lang.' },
    notices: {
      offline: 'Je bent offline. Gedownloade lessen spelen gewoon af en je voortgang blijft bewaard.',
      saveFailed: {
        title: 'Je voortgang is nog niet opgeslagen',
        message: 'Misschien is dit apparaat vol. Maak ruimte vrij en laat Aplomb open: de app probeert het opnieuw.',
      },
      historyUnsaved: {
        title: 'Dit apparaat heeft weinig ruimte',
        message:
          'Je voortgang staat veilig in je account, maar offline zie je misschien niet alles. Maak wat ruimte vrij.',
      },
      guestGoal: {
        title: '‘{{goal}}’ is gepauzeerd',
        message: 'In je account liep al een doel, dus daarmee ga je verder. De dagen die je deed, blijven bewaard.',
        action: 'Bekijk dit doel',
      },
      damageFound: {
        title: 'Een deel van je gegevens was onleesbaar',
        message: 'De rest is in orde. Wat al in je account stond, komt vanzelf terug.',
      },
      signInEnded: {
        title: 'Je bent uitgelogd',
        message: 'Je sessie is verlopen of het account is verwijderd. Bij Instellingen kun je opnieuw inloggen.',
      },
      refused: {
        title_one: '{{count}} wijziging is niet gesynchroniseerd',
        title_other: '{{count}} wijzigingen zijn niet gesynchroniseerd',
        message: 'Er is niets verloren: alles staat nog op dit apparaat.',
        overQuota: 'Je account is vol. Er is niets verloren: alles staat nog op dit apparaat.',
      },
    },
  },
  ru: {
    settings: 'Настройки',
    chooseGoal: 'Выберите цель',
    nextGoal: 'Советуем дальше',
    seePlan: 'Посмотреть план',
    allGoals: 'Все цели',
    done: { badge: 'На сегодня всё' },
    pace: {
      progress_one: '{{done}} из {{count}} занятия на этой неделе',
      progress_few: '{{done}} из {{count}} занятий на этой неделе',
      progress_many: '{{done}} из {{count}} занятий на этой неделе',
      progress_other: '{{done}} из {{count}} занятия на этой неделе',
      met_one: '{{count}} занятие на этой неделе. Этого достаточно, можно отдохнуть.',
      met_few: '{{count}} занятия на этой неделе. Этого достаточно, можно отдохнуть.',
      met_many: '{{count}} занятий на этой неделе. Этого достаточно, можно отдохнуть.',
      met_other: '{{count}} занятия на этой неделе. Этого достаточно, можно отдохнуть.',
    },
    lapsed: {
      title: 'С возвращением',
      message: 'У вас был перерыв. Продолжите с того же места или спокойно начните сначала.',
    },
    finished: {
      title: 'Программа «{{title}}» пройдена',
      message: 'Вы прошли её от первого до последнего дня. Браво!',
      shortened: 'Эту программу сократили, и вы уже прошли все её дни.',
    },
    withdrawn: 'Вашей программы больше нет в каталоге. Все пройденные занятия сохранены.',
    locked: {
      lead: 'Бесплатное занятие дня',
      title: 'День {{day}} доступен по подписке',
      reconnect: 'Подключитесь к сети, чтобы открыть день {{day}}',
    },
    streak: {
      days_one: '{{count}} день подряд',
      days_few: '{{count}} дня подряд',
      days_many: '{{count}} дней подряд',
      days_other: '{{count}} дня подряд',
      none: 'Завершите занятие, чтобы начать серию.',
      atRisk: 'Одно занятие сегодня, и серия продолжится.',
      safe: 'Этот день засчитан. До\u00A0завтра!',
    },
    suggestion: {
      morning: 'На это утро',
      daytime: 'Если есть время',
      evening: 'На этот вечер',
      reason: {
        legs: 'В последнее время ногам доставалось меньше внимания.',
        hips: 'В последнее время бёдрам доставалось меньше внимания.',
        back: 'В последнее время спине доставалось меньше внимания.',
        arms: 'В последнее время рукам доставалось меньше внимания.',
        core: 'В последнее время прессу доставалось меньше внимания.',
        feet: 'В последнее время стопам доставалось меньше внимания.',
      },
    },
    build: { title: 'Составить занятие', subtitle: 'Выберите, над чем работать и как долго.' },
    notices: {
      offline: 'Нет подключения. Скачанные занятия доступны, а прогресс сохраняется.',
      saveFailed: {
        title: 'Прогресс пока не сохранён',
        message:
          'Возможно, на устройстве нет места. Освободите его и не закрывайте Aplomb: приложение попробует снова.',
      },
      historyUnsaved: {
        title: 'На устройстве мало места',
        message: 'Прогресс хранится в аккаунте, но без интернета может быть виден не весь. Освободите место.',
      },
      guestGoal: {
        title: 'Цель «{{goal}}» на паузе',
        message: 'В аккаунте уже была начата другая цель, и она продолжается. Пройденные дни сохранены.',
        action: 'Открыть цель',
      },
      damageFound: {
        title: 'Часть данных не удалось прочитать',
        message: 'Остальное в порядке. Всё, что успело попасть в аккаунт, вернётся.',
      },
      signInEnded: {
        title: 'Вы вышли из аккаунта',
        message: 'Сеанс завершился или аккаунт удалён. Войти снова можно в настройках.',
      },
      refused: {
        title_one: '{{count}} изменение не попало в аккаунт',
        title_few: '{{count}} изменения не попали в аккаунт',
        title_many: '{{count}} изменений не попали в аккаунт',
        title_other: '{{count}} изменения не попали в аккаунт',
        message: 'Ничего не потеряно: всё осталось на этом устройстве.',
        overQuota: 'В аккаунте закончилось место. Ничего не потеряно: всё осталось на этом устройстве.',
      },
    },
  },
});
