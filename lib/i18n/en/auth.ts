export const auth = {
  tagline: 'Your Kundli and your palm, read\u00a0together',
  continueWithEmail: 'Continue with email',
  footnote: 'For adults, for reflection and entertainment. No ads.',
  terms: {
    title: 'Before you begin',
    adults: {
      title: 'For adults',
      text: 'You must be 18 or older to have an account.',
    },
    purpose: {
      title: 'For reflection and entertainment',
      text: 'No medical, legal or financial advice, and no predictions about lifespan, stocks or lotteries.',
    },
    privacy: {
      title: 'Your details stay yours',
      text: 'No ads, and nothing is sold. Export or delete everything whenever you like.',
    },
    accept: 'I am 18 or older, and I agree',
    decline: 'I am under 18',
    underageTitle: 'Come back when you are 18',
    underageMessage:
      'Tararekha is for adults, so you cannot sign up yet. A parent can add your birth chart to their own account.',
  },
  email: {
    title: 'Your email',
    message: 'We will send you a 6-digit code. If you are new, it also creates your account.',
    label: 'Email address',
    invalid: 'Enter a full address, like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent a code to %{email}. It works for 10 minutes.',
    label: '6-digit code',
    spamHint: 'No email yet? Check your spam folder.',
    resend: 'Resend code',
    resendIn: 'Resend code in %{seconds} s',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your details are removed from this phone. People and readings stay in your account for when you sign in again.',
    confirm: 'Yes, sign out',
  },
};
