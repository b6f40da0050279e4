import type { LocalizedText } from '../source-schemas.js';
import type { House, Planet } from '../vocabulary.js';
import { text } from './localized-text.js';

export const COUPLE_FRAMES = {
  sameExpectation: text(
    '{Planet} rules the house of partnership for you both, so each looks for',
    'आप दोनों के विवाह भाव का स्वामी {planet} है, यानी दोनों को साथी में',
  ),
  sameMoney: text(
    '{Planet} rules the house of money for both of you, so you share these habits, and neither will check the other.',
    'आप दोनों के धन भाव का स्वामी {planet} है, इसलिए ये आदतें दोनों में हैं, और टोकने वाला कोई नहीं।',
  ),
  money: text(
    '{Name}, {planet} rules your house of money.',
    '{name}, आपके धन भाव का स्वामी {planet} है।',
  ),
  moonHouse: text(
    '{Name}, in your chart {other}’s Moon falls in {house}: {effect}',
    '{name}, {other} का चंद्रमा आपके लिए {house} में पड़ता है: {effect}',
  ),
  portrait: text(
    '{Name}, your birth star is {nakshatra}.',
    '{name}, आपका जन्म नक्षत्र {nakshatra} है।',
  ),
  headline: text('{Bride} and {groom}', '{bride} और {groom}'),
  total: text(
    '{Bride} and {groom} score {total} of 36.',
    '{bride} और {groom} के 36 में से {total} गुण मिलते हैं।',
  ),
  totalRange: text(
    '{Bride} and {groom} score between {lowest} and {highest} of 36, depending on a birth time that is not known. This report follows the Moon at noon, which gives {total}.',
    'जन्म का समय पता न होने से {bride} और {groom} के 36 में से {lowest} से {highest} तक गुण मिलते हैं। यहाँ दोपहर का चंद्रमा लिया गया है, जिससे {total} गुण बनते हैं।',
  ),
  strengths: text('The match is strongest on {themes}.', 'मिलान इन बातों में सबसे मज़बूत है: {themes}।'),
  efforts: text('It needs the most care on {themes}.', 'सबसे ज़्यादा ध्यान इन पर देना होगा: {themes}।'),
  placement: text(
    '{Name} has {planet} in {sign}: {style}',
    '{name} का {planet} {sign} राशि में है: {style}',
  ),
  sharedPlacement: text(
    '{Bride} has {planet} in {brideSign} and {groom} in {groomSign}, so this goes for you both: {style}',
    '{bride} का {planet} {brideSign} में और {groom} का {groomSign} में है, इसलिए यह बात दोनों पर लागू है: {style}',
  ),
  sameSign: text(
    'You both have {planet} in {brideSign}: {style}',
    'आप दोनों का {planet} {brideSign} राशि में है: {style}',
  ),
  expectation: text(
    'For {name}, {planet} rules the house of partnership, which asks for',
    '{name} के विवाह भाव का स्वामी {planet} है, यानी साथी में',
  ),
  koota: text('{Koota}, {score} of {max}.', '{koota}: {max} में से {score}।'),
  uncertainKoota: text(
    'Another birth time on the same day would change this score.',
    'उसी दिन का कोई और जन्म समय यह अंक बदल सकता है।',
  ),
  cancelledKoota: text(
    'Tradition sets this zero aside for your two charts, though the points are not restored.',
    'परंपरा आप दोनों की कुंडलियों में इस दोष का परिहार मानती है, हालाँकि अंक वापस नहीं जुड़ते।',
  ),
  dasha: text(
    '{Name} is in the antardasha of {planet} until {end}, and is occupied with {theme}.',
    '{name} की कुंडली में {planet} की अंतर्दशा {end} तक है, और ध्यान {theme} पर है।',
  ),
  transit: text(
    'From {start} to {end}, Jupiter turns {name}’s attention to {theme}.',
    '{start} से {end} तक गुरु {name} का ध्यान {theme} की ओर ले जाता है।',
  ),
  sadeSati: text(
    'Sade Sati also runs until {end}, so a little extra patience from the other goes a long way.',
    '{end} तक साढ़ेसाती भी है, इसलिए साथी का थोड़ा ज़्यादा धीरज बहुत काम आएगा।',
  ),
  sharedWindow: text(
    'Both charts support marrying or deepening a marriage from {start} to {end}.',
    '{start} से {end} तक दोनों कुंडलियाँ विवाह या वैवाहिक जीवन की मज़बूती का साथ देती हैं।',
  ),
};

export const BAND_TEXTS = {
  low: text(
    'That is below the traditional mark of 18. It says that your instincts differ, and that you will need to explain things other couples can assume; it does not say how you treat each other.',
    'यह परंपरा में ज़रूरी माने गए 18 गुणों से कम है। इसका मतलब है कि आपके स्वभाव अलग हैं, और जो बातें दूसरे जोड़े मानकर चलते हैं वे आपको समझानी होंगी; आप एक-दूसरे से कैसा बर्ताव करते हैं, यह अंक नहीं बताते।',
  ),
  fair: text(
    'That clears the traditional mark of 18: enough in common to build on, with a few differences that are worth knowing by name.',
    'यह परंपरा के 18 अंकों की कसौटी पर खरा है: नींव के लिए काफ़ी समानता है, और कुछ फ़र्क़ हैं जिन्हें पहचान लेना अच्छा है।',
  ),
  good: text(
    'That is a good match by tradition: in most daily things your instincts point the same way.',
    'परंपरा में यह अच्छा मिलान है: रोज़ की ज़्यादातर बातों में आप दोनों का मन एक ही ओर जाता है।',
  ),
  excellent: text(
    'Few couples score so high. Much will feel easy, and the thing to watch is assuming that you agree without asking.',
    'इतने गुण कम ही जोड़ों के मिलते हैं। बहुत कुछ सहज लगेगा; ध्यान बस यह रखना है कि बिना पूछे सहमति न मान ली जाए।',
  ),
};

export const MANGLIK_COMPARISON_TEXTS = {
  neither: text(
    'Neither of you is Manglik, so that question does not arise.',
    'आप दोनों में कोई मांगलिक नहीं है, इसलिए यह सवाल उठता ही नहीं।',
  ),
  both: text(
    'You are both Manglik, which tradition treats as cancelling out: you are evenly matched in spirit.',
    'आप दोनों मांगलिक हैं, जिसे परंपरा परिहार मानती है: जोश में जोड़ी बराबर की है।',
  ),
  one: text(
    'Only {name} is Manglik. It is common, and in daily life it means that one of you is more direct; it matters that the quieter one is asked for a view.',
    'सिर्फ़ {name} की कुंडली मांगलिक है। यह आम बात है, और रोज़ के जीवन में इसका मतलब है कि एक का अंदाज़ ज़्यादा सीधा है; ज़रूरी है कि शांत रहने वाले की राय भी पूछी जाए।',
  ),
  cancelled: text(
    'That chart also has a traditional cancellation.',
    'उस कुंडली में इसका पारंपरिक परिहार भी है।',
  ),
  unknown: text(
    'The Manglik comparison needs both birth times, so it is left open.',
    'मांगलिक मिलान के लिए दोनों का जन्म समय चाहिए, इसलिए उस पर कोई नतीजा नहीं दिया गया।',
  ),
};

/** Completes an expectation frame, by the lord of house 7. The nodes rule no house. */
export const PARTNER_NEEDS: Partial<Record<Planet, LocalizedText>> = {
  sun: text(
    'someone to be proud of, and respect shown in front of others.',
    'ऐसी पहचान चाहिए जिस पर गर्व हो, और सबके सामने सम्मान देने का गुण।',
  ),
  moon: text(
    'daily tenderness, and being asked how the day went.',
    'रोज़ का दुलार चाहिए, और यह पूछने की आदत कि दिन कैसा बीता।',
  ),
  mars: text(
    'a partner who takes the initiative and says things straight.',
    'पहल करने और सीधी बात कहने की आदत चाहिए।',
  ),
  mercury: text(
    'a friend to talk everything over with, and some laughter in it.',
    'ऐसा दोस्त चाहिए जिससे हर बात हो सके, हँसी-मज़ाक़ के साथ।',
  ),
  jupiter: text(
    'shared principles, and a partner whose advice is worth taking.',
    'मिलते उसूल चाहिए, और ऐसी समझ जिसकी सलाह मानी जा सके।',
  ),
  venus: text(
    'courtesy, affection and a home with some beauty in it.',
    'सलीक़ा, स्नेह और घर को सुंदर रखने का चाव चाहिए।',
  ),
  saturn: text(
    'reliability above all: promises kept and duties shared.',
    'सबसे पहले भरोसा चाहिए: निभाए गए वादे और बँटी हुई ज़िम्मेदारियाँ।',
  ),
};

/** By the house of one's own chart in which the partner's Moon falls. */
export const PARTNER_MOON_TEXTS: Record<House, LocalizedText> = {
  1: text(
    'you feel understood without effort, and their moods easily become yours.',
    'बिना कोशिश के अपनापन लगता है, और उनका मूड आसानी से आपका बन जाता है।',
  ),
  2: text(
    'they feel like family early on, and you want to provide for them.',
    'वे जल्दी ही परिवार जैसे लगते हैं, और उनकी ज़रूरतें पूरी करने का मन होता है।',
  ),
  3: text(
    'they get you talking, and make you braver about trying things.',
    'उनके साथ बातें खुलती हैं, और नया आज़माने की हिम्मत बढ़ती है।',
  ),
  4: text(
    'being with them feels like being at home, and you show them your unguarded side.',
    'उनके साथ घर जैसा लगता है, और आपका सबसे सहज रूप उन्हीं को दिखता है।',
  ),
  5: text(
    'they bring out your playful side, and keep the romance from turning into routine.',
    'वे आपका चंचल रूप जगाते हैं, और प्रेम को ढर्रा नहीं बनने देते।',
  ),
  6: text(
    'you look after each other in practical ways, and must watch that help does not turn into fault-finding.',
    'देखभाल कामों में दिखती है; बस मदद कमियाँ गिनाने में न बदल जाए।',
  ),
  7: text(
    'they fit your idea of a partner, a classical sign of feeling like a pair from the start.',
    'वे साथी की आपकी कल्पना से मेल खाते हैं, जिसे परंपरा शुरू से जोड़ी जैसा लगने का संकेत मानती है।',
  ),
  8: text(
    'they reach feelings that you usually keep hidden, which is both the pull and the discomfort.',
    'वे उन भावनाओं तक पहुँचते हैं जो आमतौर पर छिपी रहती हैं; खिंचाव भी इसी से है और बेचैनी भी।',
  ),
  9: text(
    'you learn from them, and your world is larger for knowing them.',
    'उनसे सीखने को मिलता है, और उनके होने से आपकी दुनिया बड़ी होती है।',
  ),
  10: text(
    'they take your ambitions seriously, and their opinion of your work counts double.',
    'वे आपके सपनों को गंभीरता से लेते हैं, और काम पर उनकी राय का वज़न दोगुना है।',
  ),
  11: text(
    'they are a friend and an ally, and plans seem more possible with them in it.',
    'वे दोस्त भी हैं और हमसफ़र भी; उनके साथ योजनाएँ ज़्यादा मुमकिन लगती हैं।',
  ),
  12: text(
    'much between you goes unspoken, so ask now and then what they feel, and do not guess.',
    'आपके बीच बहुत कुछ अनकहा रहता है, इसलिए अंदाज़ा लगाने के बजाय कभी-कभी पूछ लें।',
  ),
};
