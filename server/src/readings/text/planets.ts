import type { LocalizedText } from '../source-schemas.js';
import type { Planet } from '../vocabulary.js';
import { text } from './localized-text.js';

type PlanetTexts = Record<Planet, LocalizedText>;

/** A noun phrase; in Hindi a postposition follows. */
export const PLANET_THEMES: PlanetTexts = {
  sun: text('confidence and authority', 'आत्मविश्वास और अधिकार'),
  moon: text('calm and self-care', 'शांति और संवेदना'),
  mars: text('drive and courage', 'जोश और साहस'),
  mercury: text('clear thought and speech', 'बुद्धि और वाणी'),
  jupiter: text('judgement and optimism', 'विवेक और आशा'),
  venus: text('warmth and tact', 'प्रेम और सुरुचि'),
  saturn: text('patience and discipline', 'धीरज और अनुशासन'),
  rahu: text('ambition and daring', 'महत्वाकांक्षा और नएपन'),
  ketu: text('detachment and insight', 'वैराग्य और अंतर्दृष्टि'),
};

/** For a planet that is exalted or in a sign of its own. */
export const STRONG_PLANET_TEXTS: PlanetTexts = {
  sun: text(
    'A Sun this strong means that people accept your lead without your having to insist.',
    'सूर्य इतना बलवान हो तो लोग बिना ज़ोर दिए आपकी अगुवाई मान लेते हैं।',
  ),
  moon: text(
    'With the Moon this strong, your first feeling about a person or a place is usually worth trusting.',
    'चंद्रमा इतना बलवान हो तो किसी व्यक्ति या जगह के बारे में पहला एहसास अक्सर सही निकलता है।',
  ),
  mars: text(
    'Mars is strong here, so your energy is the disciplined kind that finishes things.',
    'यहाँ मंगल बलवान है, इसलिए आपका जोश अनुशासित है और काम पूरा करके रुकता है।',
  ),
  mercury: text(
    'Mercury is strong here, so you can think and explain clearly under pressure.',
    'यहाँ बुध बलवान है, इसलिए दबाव में भी आपकी सोच और बात साफ़ रहती है।',
  ),
  jupiter: text(
    'Jupiter is strong here, and your judgement tends to be best when the stakes are highest.',
    'यहाँ गुरु बलवान है, और बात जितनी बड़ी हो, आपका विवेक उतना अच्छा चलता है।',
  ),
  venus: text(
    'Venus is strong here, so goodwill comes to you without much asking.',
    'यहाँ शुक्र बलवान है, इसलिए लोगों का स्नेह बिना माँगे मिलता है।',
  ),
  saturn: text(
    'Saturn is strong here, so what you build slowly tends to stay built.',
    'यहाँ शनि बलवान है, इसलिए धीरे-धीरे बनाई चीज़ें टिकी रहती हैं।',
  ),
  rahu: text(
    'Rahu does well in this sign, which gives your ambition a practical footing.',
    'इस राशि में राहु अच्छा फल देता है, जिससे आपकी महत्वाकांक्षा के पैर ज़मीन पर रहते हैं।',
  ),
  ketu: text(
    'Ketu does well in this sign, which turns detachment into real insight.',
    'इस राशि में केतु अच्छा फल देता है, जिससे विरक्ति गहरी समझ में बदलती है।',
  ),
};

/** For a debilitated planet. */
export const WEAK_PLANET_TEXTS: PlanetTexts = {
  sun: text(
    'In this sign, though, the Sun defers too readily, so practise stating your view before you ask for everyone else’s.',
    'पर इस राशि में सूर्य जल्दी झुक जाता है, इसलिए सबकी राय पूछने से पहले अपनी राय कहने का अभ्यास करें।',
  ),
  moon: text(
    'In this sign, though, the Moon expects the worst first, so check a fear against the facts before you believe it.',
    'पर इस राशि में चंद्रमा पहले बुरा ही सोचता है, इसलिए किसी डर को मानने से पहले तथ्यों से मिला लें।',
  ),
  mars: text(
    'In this sign, though, Mars stores up annoyance, so raise small things while they are small.',
    'पर इस राशि में मंगल नाराज़गी जमा करता है, इसलिए छोटी बात छोटी रहते ही कह दें।',
  ),
  mercury: text(
    'In this sign, though, Mercury sees the whole picture and misses a detail, so write things down and read them twice.',
    'पर इस राशि में बुध पूरी तस्वीर देखता है पर बारीकी चूक जाता है, इसलिए बातें लिखें और दो बार पढ़ें।',
  ),
  jupiter: text(
    'In this sign, though, Jupiter trusts only what is proven, so you may aim lower than you could.',
    'पर इस राशि में गुरु सिर्फ़ परखी हुई बात मानता है, इसलिए आपका लक्ष्य क्षमता से छोटा रह सकता है।',
  ),
  venus: text(
    'In this sign, though, Venus notices the flaw first, so let good enough be good now and then.',
    'पर इस राशि में शुक्र को कमी पहले दिखती है, इसलिए कभी-कभी “ठीक-ठाक” को भी अच्छा मान लें।',
  ),
  saturn: text(
    'In this sign, though, Saturn wants slow results quickly, so the main skill is staying on after the first frustration.',
    'पर इस राशि में शनि धीमे काम का फल जल्दी चाहता है, इसलिए असली हुनर पहली झुँझलाहट के बाद टिके रहना है।',
  ),
  rahu: text(
    'In this sign, though, Rahu suspects more than it needs to, so ask before you assume.',
    'पर इस राशि में राहु ज़रूरत से ज़्यादा शक करता है, इसलिए मान लेने से पहले पूछ लें।',
  ),
  ketu: text(
    'In this sign, though, Ketu is torn between holding on and letting go, so simplify a little at a time.',
    'पर इस राशि में केतु पकड़ने और छोड़ने के बीच अटकता है, इसलिए थोड़ा-थोड़ा करके बोझ घटाएँ।',
  ),
};

export const PLANET_NOTES = {
  neechaBhanga: text(
    'Your chart also cancels this weakness (Neecha Bhanga), so it tends to become a hard-won strength.',
    'आपकी कुंडली में इसका नीचभंग भी है, इसलिए यही कमी मेहनत से ताक़त में बदलती है।',
  ),
  combust: text(
    '{Planet} is very close to the Sun (combust), so your {themes} show better in private than before an audience.',
    '{planet} सूर्य के बहुत पास (अस्त) है, इसलिए {themes} का आपका गुण सबके सामने कम और अकेले में ज़्यादा खुलता है।',
  ),
  vargottama: text(
    '{Planet} keeps the same sign in your Navamsa (vargottama), so this stays constant through your life.',
    '{planet} नवांश में भी इसी राशि में (वर्गोत्तम) है, इसलिए यह बात हर दौर में बनी रहती है।',
  ),
  retrograde: text(
    '{Planet} is retrograde, so here you go back over things and reach your own answer late.',
    '{planet} वक्री है, इसलिए इस मामले में बातें दोबारा परखी जाती हैं और अपना जवाब देर से मिलता है।',
  ),
};

/** Free, simple acts. */
export const REMEDY_TEXTS: PlanetTexts = {
  sun: text(
    'Stand in the early sunlight for five minutes each morning, and on Sundays call your father or someone who has been like one.',
    'रोज़ सुबह पाँच मिनट उगते सूरज की रोशनी में खड़े हों, और रविवार को पिता या पिता जैसे किसी व्यक्ति से बात करें।',
  ),
  moon: text(
    'Put the phone away half an hour before bed, and on Mondays give unhurried time to your mother or someone who has cared for you.',
    'सोने से आधा घंटा पहले फ़ोन रख दें, और सोमवार को माँ या माँ जैसे किसी व्यक्ति को इत्मीनान से समय दें।',
  ),
  mars: text(
    'Give your energy a daily outlet, and on Tuesdays do one practical job for a sibling or a neighbour.',
    'अपने जोश को रोज़ किसी मेहनत में लगाएँ, और मंगलवार को भाई-बहन या पड़ोसी का कोई काम कर दें।',
  ),
  mercury: text(
    'Write three lines about your day each night, and on Wednesdays water a plant or help someone with their studies.',
    'रोज़ रात दिन के बारे में तीन पंक्तियाँ लिखें, और बुधवार को पौधे सींचें या किसी की पढ़ाई में मदद करें।',
  ),
  jupiter: text(
    'Read a page of something wise each day, and on Thursdays thank a teacher or teach someone for nothing.',
    'रोज़ किसी अच्छे ग्रंथ का एक पन्ना पढ़ें, और गुरुवार को किसी शिक्षक का आभार मानें या किसी को मुफ़्त में कुछ सिखाएँ।',
  ),
  venus: text(
    'Keep one corner of your home clean and beautiful, and on Fridays tell someone exactly what you value in them.',
    'घर का एक कोना साफ़ और सुंदर रखें, और शुक्रवार को किसी को बताएँ कि उनकी कौन-सी बात आपको प्रिय है।',
  ),
  saturn: text(
    'Keep one small daily task at a fixed hour, and on Saturdays help someone who is old or does hard manual work.',
    'रोज़ एक छोटा काम तय समय पर करें, और शनिवार को किसी बुज़ुर्ग या मेहनतकश की मदद करें।',
  ),
  rahu: text(
    'Spend one evening a week without a screen, and clear out one thing that is broken or unused.',
    'हफ़्ते में एक शाम बिना स्क्रीन के बिताएँ, और कोई एक टूटी या बेकार चीज़ घर से हटाएँ।',
  ),
  ketu: text(
    'Sit in silence for ten minutes a day, and put out food or water for a street animal.',
    'रोज़ दस मिनट मौन बैठें, और गली के किसी जानवर के लिए खाना या पानी रखें।',
  ),
};
