import type { LocalizedText } from '../source-schemas.js';
import type { Koota } from '../vocabulary.js';
import { text } from './localized-text.js';

interface KootaText {
  name: LocalizedText;
  theme: LocalizedText;
  /** From three quarters of the points. */
  high: LocalizedText;
  /** Absent for a koota that gives all of its points or none. */
  middle?: LocalizedText;
  /** Up to a quarter of the points. */
  low: LocalizedText;
}

export const KOOTA_TEXTS: Record<Koota, KootaText> = {
  varna: {
    name: text('Varna', 'वर्ण'),
    theme: text('outlook on work', 'काम के प्रति नज़रिया'),
    high: text(
      'You can respect each other’s work without needing to do it the same way.',
      'काम का ढंग एक न हो, तब भी एक-दूसरे के काम का आदर बना रहता है।',
    ),
    low: text(
      'You rank work, status and leisure differently, so ask what a good year looks like to the other.',
      'काम, प्रतिष्ठा और आराम का क्रम दोनों के लिए अलग है, इसलिए पूछें कि साथी के लिए अच्छा साल कैसा होता है।',
    ),
  },
  vashya: {
    name: text('Vashya', 'वश्य'),
    theme: text('compromise', 'समझौता'),
    high: text(
      'Either of you can persuade the other, and giving way does not feel like losing.',
      'दोनों एक-दूसरे को मना सकते हैं, और झुकना हार जैसा नहीं लगता।',
    ),
    middle: text(
      'One of you tends to give way more often; count now and then, and even it up.',
      'एक को अक्सर ज़्यादा झुकना पड़ता है; कभी-कभी इस पर ध्यान दें और बराबरी कर लें।',
    ),
    low: text(
      'Neither likes to be steered, so divide the decisions into yours, mine and ours.',
      'किसी को चलाया जाना पसंद नहीं, इसलिए फ़ैसले बाँट लें: तुम्हारे, मेरे और हमारे।',
    ),
  },
  tara: {
    name: text('Tara', 'तारा'),
    theme: text('timing', 'समय का तालमेल'),
    high: text(
      'Your good spells tend to coincide, which makes it easy to take big steps together.',
      'दोनों के अच्छे दौर अक्सर साथ आते हैं, जिससे बड़े क़दम मिलकर उठाना आसान है।',
    ),
    middle: text(
      'One is often up when the other is down, which is useful if you lend each other the difference.',
      'अक्सर एक का दौर अच्छा होता है जब दूसरे का धीमा; एक-दूसरे को सहारा दें तो यही ताक़त है।',
    ),
    low: text(
      'You may feel ready for things at different times, so give each other notice of big plans.',
      'किसी बात के लिए दोनों अलग समय पर तैयार होते हैं, इसलिए बड़ी योजना पहले से बता दें।',
    ),
  },
  yoni: {
    name: text('Yoni', 'योनि'),
    theme: text('physical closeness', 'नज़दीकी'),
    high: text(
      'You want closeness and space in about the same measure.',
      'नज़दीकी और अपनी जगह, दोनों की चाह लगभग बराबर है।',
    ),
    middle: text(
      'Your rhythms of closeness differ a little, and come together with time and some frankness.',
      'नज़दीकी की लय थोड़ी अलग है, जो समय और खुली बात से मिल जाती है।',
    ),
    low: text(
      'Your instincts about closeness differ, so say what you like and do not read a “not now” as a “not you”.',
      'नज़दीकी को लेकर स्वभाव अलग हैं, इसलिए अपनी पसंद कहें और “अभी नहीं” को ठुकराना न समझें।',
    ),
  },
  grahaMaitri: {
    name: text('Graha Maitri', 'ग्रह मैत्री'),
    theme: text('friendship', 'आपसी दोस्ती'),
    high: text(
      'You would probably have been friends anyway, and that carries a couple through dull years.',
      'रिश्ता न होता तब भी शायद आप दोस्त होते, और यही बात फीके दौर पार कराती है।',
    ),
    middle: text(
      'Friendship grows from things done together more than from thinking alike, so keep one shared pastime.',
      'दोस्ती एक जैसी सोच से कम, साथ किए कामों से ज़्यादा बढ़ेगी; कोई एक साझा शौक़ रखें।',
    ),
    low: text(
      'You reach conclusions by different roads. Curiosity about the other’s road works better than correction.',
      'नतीजे तक दोनों अलग रास्ते से पहुँचते हैं। टोकने से बेहतर है साथी का रास्ता समझना।',
    ),
  },
  gana: {
    name: text('Gana', 'गण'),
    theme: text('temperament', 'मिज़ाज'),
    high: text(
      'You have a similar sense of how to behave with guests, elders and strangers.',
      'मेहमानों, बड़ों और अनजान लोगों से बर्ताव की समझ दोनों की मिलती है।',
    ),
    low: text(
      'One of you smooths things over and the other confronts them. Each is right about half the time.',
      'एक का ढंग बात सँभालने का है, दूसरे का सीधे टकराने का। कभी एक सही होता है, कभी दूसरा।',
    ),
  },
  bhakoot: {
    name: text('Bhakoot', 'भकूट'),
    theme: text('home life', 'घर-गृहस्थी'),
    high: text(
      'Your Moon signs sit well together for shared routines, spending and family plans.',
      'साझा दिनचर्या, ख़र्च और परिवार की योजनाओं के लिए आपकी राशियाँ अच्छी बैठती हैं।',
    ),
    low: text(
      'You have different assumptions about money, relatives and routine. A short monthly talk about all three prevents most quarrels.',
      'पैसे, रिश्तेदारों और दिनचर्या को लेकर दोनों की धारणाएँ अलग हैं। महीने में एक बार तीनों पर बात कर लेने से ज़्यादातर झगड़े टल जाते हैं।',
    ),
  },
  nadi: {
    name: text('Nadi', 'नाड़ी'),
    theme: text('balance under pressure', 'मुश्किल में आपसी संतुलन'),
    high: text(
      'You react to pressure differently, so one can usually steady the other.',
      'दबाव में दोनों की प्रतिक्रिया अलग होती है, इसलिए एक दूसरे को सँभाल लेता है।',
    ),
    low: text(
      'You react to pressure in the same way, so you can wind each other up. Separate friends and pastimes give each of you a place to cool off.',
      'दबाव में दोनों की प्रतिक्रिया एक जैसी है, इसलिए तनाव एक से दूसरे में बढ़ सकता है। अपने-अपने दोस्त और शौक़ मन हल्का करने की जगह देते हैं।',
    ),
  },
};
