import { defineStrings } from '../src/i18n/defineStrings';

export const STRINGS = defineStrings({
  en: {
    title: 'Delete your account',
    language: 'Language',
    unavailable:
      'Signing in isn’t available on this page right now. You can delete your account in the app’s Settings.',
    intro: 'Sign in with the Google account that you use in the Aplomb app. Nothing is deleted until you confirm.',
    signIn: 'Continue with Google',
    scope:
      'We delete your account with your name, email address, classes, goals, reminders and measurements. This usually happens at once, and always within 30 days.',
    confirmTitle: 'Delete this account?',
    signedInAs: 'Signed in as',
    irreversible: 'This can’t be undone. To keep a copy, first export your data in the app’s Settings.',
    confirm: 'Delete my account',
    deleting: 'Deleting…',
    cancel: 'Keep my account',
    subscription: 'Deleting an account doesn’t cancel a subscription. If you have one, cancel it in your app store:',
    deletedTitle: 'Your account has been deleted',
    deleted: 'The app erases its own copy the next time you open it online. Thank you for dancing with us.',
    contact: 'Can’t sign in, or need help? Write to us:',
    errors: {
      signInFailed: 'We couldn’t sign you in. Check your connection and try again.',
      sessionExpired: 'Your sign-in has expired, so nothing was deleted. Please sign in again.',
      noAccount: 'There is no Aplomb account for this address. You may have used another Google account in the app.',
      deletionFailed: 'We couldn’t confirm the deletion. Check your connection and try again.',
    },
  },
  nl: {
    title: 'Je account verwijderen',
    language: 'Taal',
    unavailable: 'Inloggen kan nu niet op deze pagina. Je kunt je account verwijderen bij Instellingen in de app.',
    intro: 'Log in met het Google-account dat je in de Aplomb-app gebruikt. We verwijderen niets voordat je bevestigt.',
    signIn: 'Doorgaan met Google',
    scope:
      'We verwijderen je account met je naam, e-mailadres, lessen, doelen, herinneringen en metingen. Dat gebeurt meestal direct, en altijd binnen 30 dagen.',
    confirmTitle: 'Dit account verwijderen?',
    signedInAs: 'Ingelogd als',
    irreversible:
      'Dit kun je niet ongedaan maken. Wil je een kopie houden, exporteer dan eerst je gegevens bij Instellingen in de app.',
    confirm: 'Mijn account verwijderen',
    deleting: 'Bezig met verwijderen…',
    cancel: 'Mijn account houden',
    subscription:
      'Met het verwijderen van een account zeg je geen abonnement op. Heb je er een, zeg het dan op in je appstore:',
    deletedTitle: 'Je account is verwijderd',
    deleted: 'De app wist zijn eigen kopie zodra je hem online opent. Bedankt dat je met ons hebt gedanst.',
    contact: 'Lukt inloggen niet, of heb je hulp nodig? Mail ons:',
    errors: {
      signInFailed: 'Inloggen is niet gelukt. Controleer je verbinding en probeer het opnieuw.',
      sessionExpired: 'Je sessie is verlopen, dus er is niets verwijderd. Log opnieuw in.',
      noAccount: 'Er is geen Aplomb-account met dit adres. Misschien gebruikte je in de app een ander Google-account.',
      deletionFailed: 'We konden het verwijderen niet bevestigen. Controleer je verbinding en probeer het opnieuw.',
    },
  },
  ru: {
    title: 'Удаление аккаунта',
    language: 'Язык',
    unavailable: 'Вход на этой странице сейчас недоступен. Удалить аккаунт можно в настройках приложения.',
    intro:
      'Войдите в аккаунт Google, которым вы пользуетесь в приложении Aplomb. Без вашего подтверждения мы ничего не удалим.',
    signIn: 'Войти через Google',
    scope:
      'Мы удалим аккаунт вместе с именем, адресом почты, занятиями, целями, напоминаниями и замерами. Обычно это происходит сразу, самое позднее — через 30 дней.',
    confirmTitle: 'Удалить этот аккаунт?',
    signedInAs: 'Вы вошли как',
    irreversible: 'Отменить это нельзя. Чтобы сохранить копию, сначала выгрузите данные в настройках приложения.',
    confirm: 'Удалить мой аккаунт',
    deleting: 'Удаляем…',
    cancel: 'Оставить аккаунт',
    subscription: 'Удаление аккаунта не отменяет подписку. Если она у вас есть, отмените её в магазине приложений:',
    deletedTitle: 'Ваш аккаунт удалён',
    deleted: 'Приложение сотрёт свою копию данных, когда вы откроете его с интернетом. Спасибо, что занимались с нами.',
    contact: 'Не получается войти или нужна помощь? Напишите нам:',
    errors: {
      signInFailed: 'Не удалось войти. Проверьте интернет и попробуйте ещё раз.',
      sessionExpired: 'Сеанс истёк, поэтому ничего не удалено. Войдите ещё раз.',
      noAccount: 'Аккаунта Aplomb с таким адресом нет. Возможно, в приложении вы входили через другой аккаунт Google.',
      deletionFailed: 'Не удалось подтвердить удаление. Проверьте интернет и попробуйте ещё раз.',
    },
  },
});
