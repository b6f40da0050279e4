import type { matchManglik as english } from '../en/match-manglik';

export const matchManglik: typeof english = {
  title: 'मांगलिक',
  meaning:
    'पहले, चौथे, सातवें, आठवें या बारहवें भाव का मंगल करीबी रिश्तों में ज़्यादा जोश दिखाता है। यह बहुत आम है और इसमें घबराने की कोई बात नहीं।',
  statuses: { none: 'मांगलिक नहीं', low: 'आंशिक मांगलिक', high: 'पूर्ण मांगलिक' },
  moonOnlyStatuses: {
    none: 'चंद्र से मांगलिक नहीं',
    low: 'चंद्र से मांगलिक',
    high: 'चंद्र से मांगलिक',
  },
  references: { ascendant: 'लग्न', moon: 'चंद्र', venus: 'शुक्र' },
  counted: 'मंगल %{reference} से %{house} में है, जो मांगलिक गिना जाता है।',
  notCounted: 'मंगल %{reference} से %{house} में है, जो मांगलिक नहीं गिना जाता।',
  unknownTime:
    'जन्म का समय पता न होने से मंगल को लग्न से नहीं देखा जा सकता। यह नतीजा %{sign} राशि के चंद्र के लिए है।',
  note: 'यहाँ मंगल %{reference} से %{house} में है, जिसे कुछ परंपराएँ मांगलिक गिनती हैं।',
  notesTitle: 'दूसरी परंपराओं में',
  cancellationsTitle: 'परिहार',
  cancellations: {
    ownSign: 'मंगल अपनी ही राशि %{sign} में है, जहाँ वह स्थिर रहता है।',
    exalted: 'मंगल %{sign} में उच्च का है, जहाँ उसकी ऊर्जा अनुशासित रहती है।',
    leoOrAquarius: 'परंपरा में %{sign} राशि के मंगल का दोष नहीं माना जाता।',
    houseAndSign: '%{house} में %{sign} राशि का मंगल हो तो दोष नहीं माना जाता।',
    withJupiter: 'गुरु मंगल के साथ है और उसे शांत करता है।',
    jupiterAspect: 'मंगल पर गुरु की दृष्टि है, जो उसे शांत करती है।',
  },
};
