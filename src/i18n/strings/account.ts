import { defineStrings } from '../defineStrings';

export const account = defineStrings({
  en: {
    signedIn: 'Signed in',
    signIn: {
      title: 'Sign in with Google',
      hint: 'Your progress on every device',
      failed: 'We couldn’t sign you in. You may be offline. Check your connection and try again.',
      unavailable: 'Signing in isn’t available in this version. Your progress is kept on this device.',
    },
    subscription: {
      title: 'Subscription',
      manage: 'Manage subscription',
      status: {
        none: 'Free. See what Premium adds',
        trial: 'Free trial until {{date}}',
        intro: 'Premium at the welcome price until {{date}}',
        active: 'Premium, paid until {{date}}',
        grace: 'The last payment failed. Update it in the store by {{date}}',
        expired: 'Premium has ended. See the plans',
        pending: 'Your purchase is waiting for approval or payment',
        onHold: 'On hold. Update your payment method in the store',
        paused: 'Paused. You can resume it in the store',
        unverified: 'Connect to the internet so that we can check it',
        unavailable: 'Not available in this version',
      },
    },
    history: {
      title: 'Your progress hasn’t loaded yet',
      failed: 'It is safe in your account, but we couldn’t fetch it. Please try again in a moment.',
      offline: 'It is safe in your account. Connect to the internet to load it.',
    },
    export: {
      title: 'Export my data',
      hint: 'Everything in one JSON file',
      failed: 'We couldn’t make the file. Free up some space and try again.',
      partial: {
        question: 'Export what is on this device?',
        message: 'We couldn’t reach your account, so some of your classes and settings may be missing from the file.',
        confirm: 'Export anyway',
      },
    },
    signOut: {
      title: 'Sign out',
      question: 'Sign out?',
      message:
        'Your progress leaves this device and comes back when you sign in again. Until then, you get no reminders here.',
      confirm: 'Yes, sign out',
      failed: 'Your latest progress couldn’t be saved, so you’re still signed in. Free up some space and try again.',
      unsynced: {
        title_one: '{{count}} change isn’t in your account yet',
        title_other: '{{count}} changes aren’t in your account yet',
        message: 'Whatever can’t be synced now stays hidden on this device until you sign in here again.',
      },
    },
    leftovers: {
      title: 'Remove unsynced changes',
      hint_one: '{{count}} change from a signed-out account',
      hint_other: '{{count}} changes from a signed-out account',
      question: 'Remove unsynced changes?',
      message:
        'They exist only on this device. To keep them, sign in to that account again. Removing them can’t be undone.',
      confirm: 'Yes, remove them',
      failed: 'We couldn’t remove them. Please try again.',
    },
    delete: {
      title: 'Delete account',
      question: 'Delete your account?',
      message:
        'This removes your account with all of its classes, goals, reminders and measurements, here and on our server. It can’t be undone.',
      subscription: 'Deleting an account doesn’t cancel a subscription. If you have one, cancel it in your app store.',
      confirm: 'Delete my account',
      failed: 'We couldn’t confirm the deletion. Check your connection and try again.',
      done: 'Your account has been deleted',
    },
  },
  nl: {
    signedIn: 'Ingelogd',
    signIn: {
      title: 'Inloggen met Google',
      hint: 'Bewaar je voortgang, op elk apparaat',
      failed: 'Inloggen is niet gelukt. Misschien ben je offline. Controleer je verbinding en probeer het opnieuw.',
      unavailable: 'In deze versie kun je niet inloggen. Je voortgang blijft op dit apparaat bewaard.',
    },
    subscription: {
      title: 'Abonnement',
      manage: 'Abonnement beheren',
      status: {
        none: 'Gratis. Bekijk wat Premium biedt',
        trial: 'Gratis proefperiode tot {{date}}',
        intro: 'Premium voor de welkomstprijs tot {{date}}',
        active: 'Premium, betaald tot {{date}}',
        grace: 'De laatste betaling is mislukt. Regel dit uiterlijk {{date}} in de store',
        expired: 'Premium is afgelopen. Bekijk de abonnementen',
        pending: 'Je aankoop wacht op goedkeuring of betaling',
        onHold: 'Opgeschort. Werk je betaalmethode bij in de store',
        paused: 'Gepauzeerd. Hervatten kan in de store',
        unverified: 'Maak verbinding met internet, dan controleren we het',
        unavailable: 'Niet beschikbaar in deze versie',
      },
    },
    history: {
      title: 'Je voortgang is nog niet geladen',
      failed: 'Alles staat veilig in je account, maar ophalen is niet gelukt. Probeer het zo opnieuw.',
      offline: 'Alles staat veilig in je account. Maak verbinding met internet om het te laden.',
    },
    export: {
      title: 'Mijn gegevens exporteren',
      hint: 'Lessen, doelen en instellingen in één JSON-bestand',
      failed: 'We konden het bestand niet maken. Maak wat ruimte vrij en probeer het opnieuw.',
      partial: {
        question: 'Exporteren wat op dit apparaat staat?',
        message: 'We konden je account niet bereiken, dus in het bestand ontbreken misschien lessen en instellingen.',
        confirm: 'Toch exporteren',
      },
    },
    signOut: {
      title: 'Uitloggen',
      question: 'Uitloggen?',
      message:
        'Je voortgang verdwijnt van dit apparaat en komt terug als je weer inlogt. Tot die tijd krijg je hier geen herinneringen.',
      confirm: 'Ja, uitloggen',
      failed:
        'Je laatste voortgang kon niet worden opgeslagen, dus je bent nog ingelogd. Maak wat ruimte vrij en probeer het opnieuw.',
      unsynced: {
        title_one: '{{count}} wijziging staat nog niet in je account',
        title_other: '{{count}} wijzigingen staan nog niet in je account',
        message: 'Wat nu niet gesynchroniseerd kan worden, blijft verborgen op dit apparaat tot je hier weer inlogt.',
      },
    },
    leftovers: {
      title: 'Achtergebleven wijzigingen wissen',
      hint_one: '{{count}} wijziging van een uitgelogd account',
      hint_other: '{{count}} wijzigingen van een uitgelogd account',
      question: 'Achtergebleven wijzigingen wissen?',
      message:
        'Ze staan alleen op dit apparaat. Wil je ze houden, log dan weer in met dat account. Wissen kun je niet ongedaan maken.',
      confirm: 'Ja, wissen',
      failed: 'Wissen is niet gelukt. Probeer het opnieuw.',
    },
    delete: {
      title: 'Account verwijderen',
      question: 'Je account verwijderen?',
      message:
        'Hiermee verwijder je je account met alle lessen, doelen, herinneringen en metingen, hier en op onze server. Dit kun je niet ongedaan maken.',
      subscription:
        'Met het verwijderen van een account zeg je geen abonnement op. Heb je er een, zeg het dan op in je appstore.',
      confirm: 'Mijn account verwijderen',
      failed: 'We konden het verwijderen niet bevestigen. Controleer je verbinding en probeer het opnieuw.',
      done: 'Je account is verwijderd',
    },
  },
  ru: {
    signedIn: 'Вы вошли в аккаунт',
    signIn: {
      title: 'Войти через Google',
      hint: 'Прогресс сохранится на всех устройствах',
      failed: 'Не удалось войти. Возможно, нет подключения. Проверьте интернет и попробуйте ещё раз.',
      unavailable: 'В этой версии вход недоступен. Прогресс хранится на этом устройстве.',
    },
    subscription: {
      title: 'Подписка',
      manage: 'Управлять подпиской',
      status: {
        none: 'Не оформлена. Узнайте, что даёт Премиум',
        trial: 'Пробный период до {{date}}',
        intro: 'Премиум со скидкой до {{date}}',
        active: 'Премиум оплачен до {{date}}',
        grace: 'Платёж не прошёл. Обновите способ оплаты в магазине до {{date}}',
        expired: 'Премиум закончился. Посмотрите тарифы',
        pending: 'Покупка ждёт одобрения или оплаты',
        onHold: 'Ждёт оплаты. Обновите способ оплаты в магазине',
        paused: 'На паузе. Возобновить можно в магазине',
        unverified: 'Подключитесь к интернету, чтобы мы её проверили',
        unavailable: 'Недоступна в этой версии',
      },
    },
    history: {
      title: 'Прогресс ещё не загружен',
      failed: 'Он хранится в вашем аккаунте, но загрузить его не удалось. Попробуйте чуть позже.',
      offline: 'Он хранится в вашем аккаунте. Подключитесь к интернету, чтобы загрузить его.',
    },
    export: {
      title: 'Выгрузить мои данные',
      hint: 'Занятия, цели и настройки в одном файле JSON',
      failed: 'Не удалось создать файл. Освободите место и попробуйте ещё раз.',
      partial: {
        question: 'Выгрузить то, что есть на устройстве?',
        message: 'Связаться с аккаунтом не удалось, поэтому в файле может не хватать занятий и настроек.',
        confirm: 'Всё равно выгрузить',
      },
    },
    signOut: {
      title: 'Выйти',
      question: 'Выйти из аккаунта?',
      message:
        'Прогресс исчезнет с этого устройства и вернётся, когда вы снова войдёте. До тех пор напоминаний здесь не будет.',
      confirm: 'Да, выйти',
      failed: 'Не удалось сохранить прогресс, поэтому вы остались в аккаунте. Освободите место и попробуйте ещё раз.',
      unsynced: {
        title_one: '{{count}} изменение ещё не попало в аккаунт',
        title_few: '{{count}} изменения ещё не попали в аккаунт',
        title_many: '{{count}} изменений ещё не попали в аккаунт',
        title_other: '{{count}} изменения ещё не попали в аккаунт',
        message: 'Всё, что не удастся отправить сейчас, будет скрыто на этом устройстве, пока вы снова не войдёте.',
      },
    },
    leftovers: {
      title: 'Стереть оставшиеся изменения',
      hint_one: '{{count}} изменение прежнего аккаунта',
      hint_few: '{{count}} изменения прежнего аккаунта',
      hint_many: '{{count}} изменений прежнего аккаунта',
      hint_other: '{{count}} изменения прежнего аккаунта',
      question: 'Стереть оставшиеся изменения?',
      message:
        'Они есть только на этом устройстве. Чтобы сохранить их, снова войдите в тот аккаунт. Отменить удаление нельзя.',
      confirm: 'Да, стереть',
      failed: 'Не удалось стереть изменения. Попробуйте ещё раз.',
    },
    delete: {
      title: 'Удалить аккаунт',
      question: 'Удалить аккаунт?',
      message:
        'Аккаунт будет удалён вместе с занятиями, целями, напоминаниями и замерами, здесь и на сервере. Отменить это нельзя.',
      subscription: 'Удаление аккаунта не отменяет подписку. Если она у вас есть, отмените её в магазине приложений.',
      confirm: 'Удалить мой аккаунт',
      failed: 'Не удалось подтвердить удаление. Проверьте интернет и попробуйте ещё раз.',
      done: 'Ваш аккаунт удалён',
    },
  },
});
