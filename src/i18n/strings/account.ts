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
        unverified: 'Connect to the internet so that we can check it',
        unavailable: 'Not available in this version',
      },
    },
    export: {
      title: 'Export my data',
      hint: 'Everything in one JSON file',
      failed: 'We couldn’t make the file. Free up some space and try again.',
    },
    signOut: {
      title: 'Sign out',
      question: 'Sign out?',
      message: 'Your progress will be here when you sign in again. Until then, this device sends no reminders.',
      confirm: 'Yes, sign out',
      failed: 'Your latest progress couldn’t be saved, so you’re still signed in. Free up some space and try again.',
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
        unverified: 'Maak verbinding met internet, dan controleren we het',
        unavailable: 'Niet beschikbaar in deze versie',
      },
    },
    export: {
      title: 'Mijn gegevens exporteren',
      hint: 'Lessen, doelen en instellingen in één JSON-bestand',
      failed: 'We konden het bestand niet maken. Maak wat ruimte vrij en probeer het opnieuw.',
    },
    signOut: {
      title: 'Uitloggen',
      question: 'Uitloggen?',
      message: 'Je voortgang staat klaar als je weer inlogt. Tot die tijd krijg je op dit apparaat geen herinneringen.',
      confirm: 'Ja, uitloggen',
      failed:
        'Je laatste voortgang kon niet worden opgeslagen, dus je bent nog ingelogd. Maak wat ruimte vrij en probeer het opnieuw.',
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
        unverified: 'Подключитесь к интернету, чтобы мы её проверили',
        unavailable: 'Недоступна в этой версии',
      },
    },
    export: {
      title: 'Выгрузить мои данные',
      hint: 'Занятия, цели и настройки в одном файле JSON',
      failed: 'Не удалось создать файл. Освободите место и попробуйте ещё раз.',
    },
    signOut: {
      title: 'Выйти',
      question: 'Выйти из аккаунта?',
      message:
        'Прогресс вернётся, когда вы снова войдёте. До тех пор напоминания на это устройство приходить не будут.',
      confirm: 'Да, выйти',
      failed: 'Не удалось сохранить прогресс, поэтому вы остались в аккаунте. Освободите место и попробуйте ещё раз.',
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
