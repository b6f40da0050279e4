export const billing = {
  names: {
    free: 'Free',
    premium: 'Premium',
    premiumPlus: 'Premium Plus',
    family: 'Family',
    handStars: 'Hand and Stars report',
    kundliMatch: 'Written match report',
  },
  yourPlan: 'Your plan',
  freeSummary:
    'Every chart, the PDF, Panchang, match scores, the tools and the daily reading are always free.',
  renewsOn: 'Renews on %{date}',
  endsOn: 'Ends on %{date}',
  counters: {
    people: 'People',
    questions: 'Questions asked',
    palmScans: 'Palm scans',
    compatibilityReports: 'Match reports',
    readings: 'Readings for your family',
  },
  usedOf: '%{used} of %{limit}',
  monthlyTitle: 'Monthly plans',
  monthlyPrice: '%{price} a month',
  subscribe: 'Get %{name}',
  changeTo: 'Change to %{name}',
  benefits: {
    title: 'Every monthly plan includes',
    ownReadings: 'Your full birth chart, weekly, year-ahead and Hand and Stars readings',
    palmScans: 'Palm scans for every adult you add',
    compatibility: '%{count} written match report a month',
  },
  allowances: {
    questions: 'questions a month',
    people: 'people',
    readings: 'more readings a month, for the people you add',
  },
  oneOffTitle: 'Single reports',
  pay: 'Buy for %{price}',
  boughtFor: 'Bought for %{names}',
  oneOffs: {
    handStars: {
      description:
        'One person’s palm scan, read beside their chart, with a PDF to keep. You pay once.',
      action: 'Buy for one person',
      choose: 'Choose one adult',
    },
    kundliMatch: {
      description:
        'A written reading of one couple’s two charts, with a PDF to share. You pay once.',
      action: 'Buy for one couple',
      choose: 'Choose two adults',
    },
  },
  renewalTerms:
    'A plan is charged to your store account and renews every month until you cancel. Cancel in the store’s subscription settings at least a day before it renews. Your people and readings stay when a plan ends.',
  restore: 'Restore purchases',
  restored: 'Your purchases are restored.',
  nothingToRestore:
    'The store has no active purchase to restore. Single reports return by themselves when you sign in.',
  manage: 'Manage or cancel',
  stores: {
    apple: 'App Store',
    google: 'Google Play',
  },
  otherStore:
    'Your plan is billed by %{store}. Change it on the phone where you bought it, so that you do not pay twice.',
  backToPlans: 'Back to plans',
  blocked: {
    people: {
      title: 'Your plan holds %{people} people',
      message: 'Upgrade to add more, or delete someone in People.',
      largestPlan: 'No upgrade holds more. Delete someone in People to make room.',
    },
    questions: {
      title: 'You have asked all %{questions} questions',
      message: 'Upgrade to ask more. Your answers stay in Ask.',
      largestPlan: 'You can ask again when your plan renews.',
    },
    palmScans: {
      title: 'Your free palm scan is used',
      message: 'Every plan includes more scans, and so does a Hand and Stars report.',
    },
    ownReadings: {
      title: 'This reading comes with a plan',
      message: 'Every plan includes your full readings.',
    },
    addedPersonReadings: {
      title: 'Readings for other people',
      message: 'The Family plan includes a number of them each month.',
    },
    compatibilityReports: {
      title: 'A written match report',
      message: 'Every plan includes one a month, or you can buy one for this couple.',
    },
  },
  results: {
    paid: {
      title: 'Thank you',
      message: '%{name} is now yours.',
    },
    pending: {
      title: 'Waiting for your payment',
      message:
        'Your %{name} order completes by itself once the store confirms the payment. There is no need to buy it again.',
    },
    unconfirmed: {
      title: 'Almost there',
      message:
        'The store has your %{name} order, but we could not confirm it yet. It completes the next time you open the app with a connection.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You were not charged for your %{name} order.',
    },
    failed: {
      title: 'The payment did not go through',
      message:
        'The store could not complete your %{name} order. Check your payment method there and try again.',
    },
  },
};
