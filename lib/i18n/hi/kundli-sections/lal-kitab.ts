import type { lalKitab as english } from '../../en/kundli-sections/lal-kitab';

export const lalKitab: typeof english = {
  chartNote: 'हर ग्रह अपने भाव में रहता है और पहला भाव हमेशा मेष माना जाता है।',
  needsTime: 'लाल किताब ग्रहों को केवल उनके भाव से देखती है, और भाव लगभग हर दो घंटे में बदल जाते हैं।',
  debtsTitle: 'ऋण',
  debtsNote: 'यहाँ ऋण का अर्थ है कोई फ़र्ज़ जिसे याद रखना है। ज़्यादातर कुंडलियों में कुछ ऋण होते ही हैं।',
  noDebts: 'इस कुंडली में नौ में से कोई ऋण नहीं है।',
  shownBy: 'कारण: %{placements}',
  remediesTitle: 'रोज़ के उपाय',
};
