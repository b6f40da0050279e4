import type { shared as english } from '../../en/kundli-sections/shared';

export const shared: typeof english = {
  tabs: {
    dashas: 'दशा',
    houses: 'भाव',
    chakras: 'चक्र',
    yogas: 'योग और दोष',
    sadeSati: 'साढ़ेसाती',
    timing: 'अनुकूल समय',
    yearAhead: 'आने वाला साल',
    lalKitab: 'लाल किताब',
    numerology: 'अंक ज्योतिष',
  },
  range: '%{start} – %{end}',
  alternatives: '%{first} या %{second}',
  planetInHouse: '%{house} में %{planet}',
  planetInSign: '%{sign} में %{planet}',
  needsTimeTitle: 'इसके लिए जन्म समय चाहिए',
  remedy: 'एक सरल उपाय',
  moonSign: 'चंद्र राशि',
  moonSignPrompt: 'उस दिन चंद्र ने राशि बदली थी। किस राशि से देखें?',
  moonIn: '%{sign} राशि',
  showAll: 'सभी %{count} देखें',
};
