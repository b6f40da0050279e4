import type { Element } from '../chart-lookup.js';
import type { LocalizedText } from '../source-schemas.js';
import type { House, Planet } from '../vocabulary.js';
import { text } from './localized-text.js';

/** `allied`: fire with air, or earth with water. */
export type ElementRelation = 'same' | 'allied' | 'different';

export interface PairText {
  /** Follows `COUPLE_FRAMES.placement`, so it needs no name. */
  styles: Record<Element, LocalizedText>;
  relations: Record<ElementRelation, LocalizedText>;
}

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

export const PAIR_TEXTS: Record<'moon' | 'mercury' | 'venus' | 'mars', PairText> = {
  moon: {
    styles: {
      fire: text(
        'feelings come out at once and pass quickly, and comfort means encouragement.',
        'भावनाएँ तुरंत बाहर आती हैं और जल्दी उतर जाती हैं; दिलासे का मतलब है हौसला।',
      ),
      earth: text(
        'feelings are kept in hand, and comfort means practical help and no surprises.',
        'भावनाएँ क़ाबू में रहती हैं; दिलासे का मतलब है ठोस मदद और भरोसे की दिनचर्या।',
      ),
      air: text(
        'feelings are sorted out by talking, and comfort means being heard without drama.',
        'भावनाएँ बात करने से सुलझती हैं; दिलासे का मतलब है शांति से सुना जाना।',
      ),
      water: text(
        'feelings go deep and stay, and comfort means closeness before any solution.',
        'भावनाएँ गहरी उतरती और ठहरती हैं; दिलासे का मतलब है हल से पहले साथ।',
      ),
    },
    relations: {
      same: text(
        'You recognise each other’s moods without explanation. The catch is that you can sink together, so take turns being the steady one.',
        'एक-दूसरे का मूड बिना बताए समझ आता है। मुश्किल यह है कि दोनों साथ ही उदास हो सकते हैं, इसलिए सँभालने की बारी बाँट लें।',
      ),
      allied: text(
        'These two feed each other: what one offers by instinct is close to what the other needs, so bad days tend to be short.',
        'ये दोनों एक-दूसरे के पूरक हैं: एक जो सहज देता है, दूसरे को लगभग वही चाहिए; इसलिए बुरे दिन छोटे रहते हैं।',
      ),
      different: text(
        'Each of you tends to give the comfort you would want, which is not the one the other needs. One question solves most of it: “Shall I help, or just listen?”',
        'दोनों वही दिलासा देते हैं जो ख़ुद को चाहिए, जबकि दूसरे की ज़रूरत अलग है। एक सवाल ज़्यादातर बात सुलझा देता है: “मदद करूँ, या बस सुनूँ?”',
      ),
    },
  },
  mercury: {
    styles: {
      fire: text(
        'the conclusion comes first and the reasons later, with some volume.',
        'नतीजा पहले आता है, कारण बाद में, और आवाज़ में जोश रहता है।',
      ),
      earth: text(
        'talk is for settling specifics, such as who, when and how much.',
        'बातचीत ठोस बातें तय करने के लिए होती है: कौन, कब और कितना।',
      ),
      air: text(
        'thinking is done aloud, and an idea mentioned is not yet a plan.',
        'सोचना बोलते-बोलते होता है, और कही हुई हर बात योजना नहीं होती।',
      ),
      water: text(
        'tone counts for more than wording, and much is said by hints.',
        'शब्दों से ज़्यादा लहजा मायने रखता है, और बहुत कुछ इशारों में कहा जाता है।',
      ),
    },
    relations: {
      same: text(
        'You decide things in the same way, and quickly. You share the same blind spot too, so ask a third person before big choices.',
        'फ़ैसले एक ही ढंग से और जल्दी होते हैं। चूक भी दोनों से एक जैसी होती है, इसलिए बड़े फ़ैसले से पहले किसी तीसरे से पूछ लें।',
      ),
      allied: text(
        'One of you supplies what the other leaves out, so plans made together are better than either would make alone.',
        'जो एक से छूटता है, दूसरा जोड़ देता है; इसलिए मिलकर बनाई योजना अकेले की योजना से बेहतर बनती है।',
      ),
      different: text(
        'You can leave one conversation with two different agreements. End important talks by each saying what was decided.',
        'एक ही बातचीत से दोनों अलग-अलग नतीजा लेकर उठ सकते हैं। ज़रूरी बात के आख़िर में दोनों दोहरा लें कि तय क्या हुआ।',
      ),
    },
  },
  venus: {
    styles: {
      fire: text(
        'love is shown in surprises, outings and open admiration.',
        'प्यार अचानक के तोहफ़ों, सैर और खुली तारीफ़ में दिखता है।',
      ),
      earth: text(
        'love is shown in things done, remembered and provided.',
        'प्यार किए गए कामों, याद रखी बातों और पूरी की गई ज़रूरतों में दिखता है।',
      ),
      air: text(
        'love is shown in conversation, teasing and shared friends.',
        'प्यार बातों, नोकझोंक और साझा दोस्तों में दिखता है।',
      ),
      water: text(
        'love is shown in tenderness, private time and remembered dates.',
        'प्यार दुलार, एकांत के समय और याद रखी तारीख़ों में दिखता है।',
      ),
    },
    relations: {
      same: text(
        'You enjoy the same things, so affection seldom goes unnoticed, and leisure is easy to plan.',
        'दोनों की पसंद एक जैसी है, इसलिए स्नेह अनदेखा नहीं जाता और फ़ुरसत की योजना आसानी से बनती है।',
      ),
      allied: text(
        'Your tastes differ just enough to stay interesting, and each understands the other’s gestures.',
        'पसंद बस इतनी अलग है कि दिलचस्पी बनी रहे, और एक-दूसरे के इशारे समझ आते हैं।',
      ),
      different: text(
        'Either of you can be loving hard while the other feels overlooked. Now and then, use their way in place of your own.',
        'हो सकता है एक पूरे मन से प्यार जता रहा हो और दूसरे को कमी लगे। कभी-कभी अपने नहीं, उनके ढंग से जताएँ।',
      ),
    },
  },
  mars: {
    styles: {
      fire: text(
        'anger flares, is said, and is over.',
        'ग़ुस्सा भड़कता है, कह दिया जाता है और ख़त्म हो जाता है।',
      ),
      earth: text(
        'anger is slow to build, and then digs in.',
        'ग़ुस्सा धीरे चढ़ता है, पर फिर जम जाता है।',
      ),
      air: text(
        'anger turns into debate, with points and precedents.',
        'ग़ुस्सा बहस बन जाता है, दलीलों और मिसालों के साथ।',
      ),
      water: text(
        'anger goes quiet and waits to be noticed.',
        'ग़ुस्सा चुप हो जाता है और इंतज़ार करता है कि कोई पूछे।',
      ),
    },
    relations: {
      same: text(
        'You quarrel by the same rules, which is fair but can produce a long draw. Agree in a calm hour on who calls the break.',
        'दोनों के झगड़ने के नियम एक हैं, इसलिए बात बराबरी पर देर तक अटक सकती है। शांत समय में तय कर लें कि बहस रोकने की पहल कौन करेगा।',
      ),
      allied: text(
        'You keep a similar pace in a dispute, so quarrels usually get somewhere and clear the air.',
        'मतभेद में दोनों की रफ़्तार मिलती है, इसलिए बहस अक्सर किसी नतीजे पर पहुँचती है और मन साफ़ कर देती है।',
      ),
      different: text(
        'One of you is ready to talk before the other is. Naming a time, such as after dinner, serves both.',
        'एक बात करने को तैयार होता है, दूसरा अभी नहीं। कोई समय तय कर लेना, जैसे खाने के बाद, दोनों के काम आता है।',
      ),
    },
  },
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
