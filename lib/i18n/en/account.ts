export const account = {
  continueWith: {
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
  sessionEnded: {
    expired: 'You were signed out. Sign in again to see your charts.',
    deleted: 'Your account and its data have been deleted.',
    deletedWithAppleLink:
      'Your account has been deleted. To finish, remove Tararekha under Sign in with Apple in your Apple Account settings.',
  },
  password: {
    useInstead: 'Use a password instead',
    signInTitle: 'Welcome back',
    signInMessage: 'Sign in with the password that you set in Settings.',
    label: 'Password',
    signIn: 'Sign in',
    show: 'Show password',
    hide: 'Hide password',
    reset: 'Reset password',
    resetIn: 'Reset password in %{seconds} s',
    newLabel: 'New password',
    currentLabel: 'Current password',
    currentWrong: 'That is not your current password.',
    length: 'Use 8 to 128 characters.',
    saveAndSignIn: 'Save and sign in',
    set: 'Set a password',
    change: 'Change password',
    setMessage:
      'With a password you can sign in without waiting for a code. Codes keep working too.',
    savedTitle: 'Password saved',
    savedMessage: 'You can use it the next time you sign in.',
  },
};
