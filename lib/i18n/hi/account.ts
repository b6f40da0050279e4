import type { account as english } from '../en/account';

export const account: typeof english = {
  continueWith: {
    apple: 'Apple से जारी रखें',
    google: 'Google से जारी रखें',
  },
  sessionEnded: {
    expired: 'आप साइन आउट हो गए थे। अपनी कुंडलियाँ देखने के लिए फिर साइन इन करें।',
    deleted: 'आपका खाता और उसकी सारी जानकारी मिटा दी गई है।',
    deletedWithAppleLink:
      'आपका खाता मिटा दिया गया है। अंत में, अपने Apple खाते की सेटिंग में “Sign in with Apple” से तारारेखा हटा दें।',
  },
  password: {
    useInstead: 'पासवर्ड से साइन इन करें',
    signInTitle: 'फिर से स्वागत है',
    signInMessage: 'सेटिंग में बनाए पासवर्ड से साइन इन करें।',
    label: 'पासवर्ड',
    signIn: 'साइन इन करें',
    show: 'पासवर्ड दिखाएँ',
    hide: 'पासवर्ड छिपाएँ',
    reset: 'पासवर्ड रीसेट करें',
    resetIn: '%{seconds} सेकंड बाद पासवर्ड रीसेट करें',
    newLabel: 'नया पासवर्ड',
    currentLabel: 'मौजूदा पासवर्ड',
    currentWrong: 'यह आपका मौजूदा पासवर्ड नहीं है।',
    length: '8 से 128 अक्षर रखें।',
    saveAndSignIn: 'सहेजें और साइन इन करें',
    set: 'पासवर्ड बनाएँ',
    change: 'पासवर्ड बदलें',
    setMessage: 'पासवर्ड हो तो कोड का इंतज़ार किए बिना साइन इन कर सकते हैं। कोड भी चलते रहेंगे।',
    savedTitle: 'पासवर्ड सहेजा गया',
    savedMessage: 'अगली बार इससे साइन इन कर सकते हैं।',
  },
};
