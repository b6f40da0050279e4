export const errors = {
  title: 'That did not work',
  offlineTitle: 'Needs connection',
  general: 'Something went wrong on our side. Please try again.',
  codes: {
    credentialsIncorrect:
      'That email and password do not match. Try again, or reset your password.',
    identityTokenInvalid: 'That sign-in could not be confirmed. Please start again.',
    providerUnavailable:
      'That way of signing in is not working right now. Try again, or continue with email.',
    storeUnavailable: 'The store is unavailable right now, so nothing can be bought.',
    receiptInvalid:
      'The store could not confirm this purchase. If you were charged, tap Restore purchases.',
    receiptOwnedByAnotherAccount:
      'This purchase belongs to another Tararekha account. Sign in with that one to use it.',
    alreadyPurchased: 'You already have this report.',
    network: 'This needs a connection. Check your internet and try again.',
    timeout: 'No answer came within 15 seconds. Check your connection and try again.',
    invalidRequest: 'Some of these details were not accepted. Check them and try again.',
    planLimitReached: 'Your plan does not cover this. See Plans for more.',
    notFound: 'This is no longer in your account.',
    rateLimited: {
      one: 'Too many tries. Wait a minute and try again.',
      other: 'Too many tries. Wait %{count} minutes and try again.',
    },
    serviceUnavailable: 'Tararekha is busy right now. Try again in a moment.',
    codeIncorrect: 'That code is not right. Check the newest email from us.',
    codeExpired: 'That code has expired. Ask for a new one below.',
    codeLocked: 'Too many wrong tries for this code. Ask for a new one below.',
    mailUnavailable: 'We could not send the email. Check the address and try again.',
    selfUnderage: 'The account holder must be 18 or older.',
    selfAlreadyExists: 'Your details were already saved from another phone. Go back to see them.',
    personUnderage: 'This is only for people who are 18 or older.',
    dateIncorrect:
      'The date on this phone looks wrong. Correct it in the phone’s settings and try again.',
  },
};
