export const settings = {
  theme: {
    label: 'Theme',
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  homeCity: 'Home city',
  homeCityHint: 'For Today, the Panchang and Prashna.',
  accountTitle: 'Account and data',
  aboutTitle: 'About',
  export: {
    title: 'Export my data',
    description: 'A zip of everything, with kept photos',
    running: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This deletes your account with every person, palm scan, photo, question, reading and single report in it. It cannot be undone, so you may want to export your data first.',
    subscription:
      'Deleting your account does not stop your plan’s payments. Cancel it in %{store} first.',
    label: 'Type DELETE to confirm',
    confirm: 'Delete my account for good',
    waitForExport: 'Waiting for your export',
  },
  notices: {
    privacy: {
      title: 'Privacy notice',
      stored: {
        heading: 'What we store',
        text: 'Your email address, language and home city; the names and birth details that you add; your palm results, questions and readings; your purchases; and your alert settings with this phone’s notification token.',
      },
      phone: {
        heading: 'What stays on your phone',
        text: 'Charts, the Panchang, match scores and PDFs are calculated on your phone. Your location is used there to find the nearest city and is never sent to us. For a reading or an answer, the chart’s positions are sent to our server.',
      },
      photos: {
        heading: 'Palm photos',
        text: 'A photo is sent to our server to find its lines, and is deleted as soon as that ends unless you choose to keep it. It is never used to identify you or to train a model.',
      },
      sharing: {
        heading: 'Who else sees it',
        text: 'There are no ads and no trackers, and nothing is sold. Our mail provider delivers your codes. Apple or Google handles payments, and sign-in if you choose it.',
      },
      control: {
        heading: 'Your control',
        text: 'Settings lets you export everything or delete your account at any time. Add another person’s details only with their consent, or as a child’s parent or guardian.',
      },
    },
    terms: {
      title: 'Terms and disclaimer',
      purpose: {
        heading: 'For reflection and entertainment',
        text: 'Jyotish and palmistry are traditions, not science. The positions are calculated exactly, but what is read into them is no prediction of fact.',
      },
      limits: {
        heading: 'No professional advice',
        text: 'Tararekha gives no medical, legal or financial advice, and says nothing about lifespan, stocks or lotteries. For such decisions, ask a qualified person.',
      },
      adults: {
        heading: 'Adults only',
        text: 'You must be 18 or older to hold an account.',
      },
      payments: {
        heading: 'Payments',
        text: 'Purchases, renewals and refunds are handled by the store that you installed the app from, under its terms.',
      },
    },
    credits: {
      title: 'Data credits',
      places: {
        heading: 'Places',
        text: 'Cities and towns come from GeoNames (geonames.org), under the CC BY 4.0 licence. We added Hindi names.',
      },
      planets: {
        heading: 'Planets',
        text: 'Positions are fitted to the VSOP87 and ELP/MPP02 theories through astronomia. Sidereal time comes from Astronomy Engine. Both are under the MIT licence.',
      },
      clocks: {
        heading: 'Time zones',
        text: 'The IANA time zone database, which is in the public domain.',
      },
      hands: {
        heading: 'Finding the hand',
        text: 'Google’s MediaPipe Hands models, under the Apache 2.0 licence.',
      },
      type: {
        heading: 'Type and icons',
        text: 'Noto Sans Devanagari and Fraunces, under the SIL Open Font Licence. Ionicons, under the MIT licence.',
      },
      text: {
        heading: 'Readings and names',
        text: 'The interpretations and the list of baby names were written with an AI model from traditional rules.',
      },
    },
  },
};
