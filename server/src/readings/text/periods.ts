import type { LocalizedText } from '../source-schemas.js';
import type { House, Planet } from '../vocabulary.js';
import { text } from './localized-text.js';

/** One noun each, so that several can be listed. In Hindi a postposition follows. */
export const HOUSE_THEMES: Record<House, LocalizedText> = {
  1: text('personal direction', 'अपनी दिशा'),
  2: text('family finances', 'घर की जमा-पूँजी'),
  3: text('new skills', 'नए हुनर'),
  4: text('home life', 'घर-गृहस्थी'),
  5: text('learning', 'पढ़ाई-लिखाई'),
  6: text('daily work', 'रोज़ के कामकाज'),
  7: text('partnership', 'साझेदारी'),
  8: text('inner change', 'भीतरी बदलाव'),
  9: text('beliefs', 'आस्था'),
  10: text('career', 'करियर'),
  11: text('long-held goals', 'पुराने सपनों'),
  12: text('stepping back', 'एकांत'),
};

export const MAHADASHA_TEXTS: Record<Planet, LocalizedText> = {
  sun: text(
    'It is a short, bright chapter about answering for yourself, and about your dealings with those in charge.',
    'यह छोटा पर तेज़ अध्याय है, जिसमें अपने नाम से खड़ा होना और बड़ों-अधिकारियों से निभाना सीखना होता है।',
  ),
  moon: text(
    'It is a chapter about belonging, in which how a life feels starts to count for more than how it looks.',
    'यह अपनेपन का अध्याय है, जिसमें जीवन कैसा दिखता है उससे ज़्यादा यह मायने रखता है कि कैसा लगता है।',
  ),
  mars: text(
    'It is a chapter for doing: things long discussed get built, moved or settled.',
    'यह कर गुज़रने का अध्याय है: जिन बातों पर बरसों चर्चा हुई, वे अब बनती, बदलती या निपटती हैं।',
  ),
  mercury: text(
    'It is a long chapter of learning and dealing, in which skills and contacts add up to more than any single break.',
    'यह सीखने और लेन-देन का लंबा अध्याय है, जिसमें किसी एक मौक़े से ज़्यादा हुनर और संपर्क जुड़कर काम आते हैं।',
  ),
  jupiter: text(
    'It is a chapter of widening, in which you take on more people, more learning and more say in what is right.',
    'यह विस्तार का अध्याय है, जिसमें लोग, ज्ञान और सही-ग़लत पर आपकी राय का वज़न, तीनों बढ़ते हैं।',
  ),
  venus: text(
    'It is the longest chapter of all, and its question is what, and whom, you really enjoy.',
    'यह सबसे लंबा अध्याय है, और इसका सवाल है कि आपको सच में किस चीज़ और किस साथ से सुख मिलता है।',
  ),
  saturn: text(
    'It is a chapter of building, slow to start and solid by the end, in which shortcuts stop working.',
    'यह निर्माण का अध्याय है, शुरू में धीमा और आख़िर में ठोस, जिसमें छोटे रास्ते काम नहीं आते।',
  ),
  rahu: text(
    'It is a chapter of appetite and experiment that takes you well outside the world you grew up in.',
    'यह चाह और प्रयोग का अध्याय है, जो आपको बचपन की दुनिया से काफ़ी बाहर ले जाता है।',
  ),
  ketu: text(
    'It is a chapter of paring down, in which some old ambitions lose their pull and what remains is truly yours.',
    'यह छँटाई का अध्याय है, जिसमें कुछ पुरानी चाहतें फीकी पड़ती हैं और जो बचता है वही सच में अपना होता है।',
  ),
};

export const ANTARDASHA_TEXTS: Record<Planet, LocalizedText> = {
  sun: text(
    'You are more exposed than usual, for credit and for blame.',
    'इसमें श्रेय हो या जवाबदेही, नज़रें आप पर ज़्यादा रहती हैं।',
  ),
  moon: text(
    'Moods shift more quickly, and people need more from you.',
    'इसमें मन जल्दी बदलता है, और लोगों को आपकी ज़रूरत ज़्यादा पड़ती है।',
  ),
  mars: text(
    'The pace picks up, and so does your temper.',
    'इसमें रफ़्तार बढ़ती है, और मिज़ाज की गरमी भी।',
  ),
  mercury: text(
    'There is more to read, write and arrange, and you learn quickly.',
    'इसमें पढ़ना, लिखना और तालमेल बिठाना बढ़ता है, और सीखना जल्दी होता है।',
  ),
  jupiter: text(
    'Advice and backing are easier to find, if you ask.',
    'इसमें माँगने पर सलाह और सहारा आसानी से मिलते हैं।',
  ),
  venus: text(
    'Life softens, and charm gets more done than force.',
    'इसमें जीवन में सुकून बढ़ता है, और ज़ोर से ज़्यादा काम मिठास से बनते हैं।',
  ),
  saturn: text(
    'Things take longer and count for more.',
    'इसमें काम देर से होते हैं, पर उनका वज़न ज़्यादा होता है।',
  ),
  rahu: text(
    'You are restless for something bigger, and unusual offers appear.',
    'इसमें कुछ बड़ा करने की बेचैनी रहती है, और अनोखे प्रस्ताव आते हैं।',
  ),
  ketu: text(
    'You want less noise, and see plainly what you have outgrown.',
    'इसमें शोर से मन हटता है, और साफ़ दिखता है कि क्या अब आपके काम का नहीं।',
  ),
};

export const PRATYANTARDASHA_TEXTS: Record<Planet, LocalizedText> = {
  sun: text(
    'Ask for the meeting and put your name to the work.',
    'मुलाक़ात का समय माँगें और अपने काम का श्रेय लें।',
  ),
  moon: text(
    'Keep evenings free and stay close to your own people.',
    'शामें ख़ाली रखें और अपनों के पास रहें।',
  ),
  mars: text(
    'Take on the job that needs nerve, and count to ten in arguments.',
    'हिम्मत वाला काम हाथ में लें, और बहस में जवाब देने से पहले ठहरें।',
  ),
  mercury: text(
    'Send the applications, take the course and clear the paperwork.',
    'आवेदन भेजें, कोर्स करें और काग़ज़ी काम निपटाएँ।',
  ),
  jupiter: text(
    'Seek out someone who knows more, and plan further ahead than usual.',
    'किसी जानकार से मिलें, और दूर तक की योजना बनाएँ।',
  ),
  venus: text(
    'Accept invitations and mend a friendship.',
    'न्योते स्वीकार करें और किसी रूठे दोस्त को मनाएँ।',
  ),
  saturn: text(
    'Clear the backlog before you add anything new.',
    'नया जोड़ने से पहले पिछला बाक़ी काम निपटाएँ।',
  ),
  rahu: text(
    'Try the unfamiliar option, on a small scale first.',
    'अनजाना रास्ता आज़माएँ, पर पहले छोटे पैमाने पर।',
  ),
  ketu: text('Finish, tidy and let one commitment go.', 'काम पूरे करें, समेटें और कोई एक बोझ छोड़ दें।'),
};

/** By the natal house of the period's lord. */
export const DASHA_HOUSE_TEXTS: Record<House, LocalizedText> = {
  1: text(
    'the changes begin with you: your habits, your appearance and what you are willing to be known for.',
    'बदलाव आपसे शुरू होते हैं: आदतें, रूप-रंग और यह कि आपकी पहचान किस बात से हो।',
  ),
  2: text(
    'attention goes to family, to what you are setting aside, and to the weight your words carry.',
    'ध्यान परिवार, जमा-पूँजी और अपनी बात के वज़न पर जाता है।',
  ),
  3: text(
    'progress comes from your own initiative, through writing, short trips and practice.',
    'तरक़्क़ी अपनी पहल से होती है: लिखने, छोटी यात्राओं और अभ्यास से।',
  ),
  4: text(
    'the story is mostly at home: where you live, your mother, and what makes you feel settled.',
    'ध्यान ज़्यादातर घर पर रहता है: रहने की जगह, माँ और मन का ठहराव।',
  ),
  5: text(
    'study, creative work and the people you love take the front seat.',
    'पढ़ाई, रचनात्मक काम और प्रियजन सबसे आगे रहते हैं।',
  ),
  6: text(
    'there is more work and some competition, and good routines decide how it goes.',
    'काम और मुक़ाबला बढ़ता है, और नतीजा अच्छी दिनचर्या से तय होता है।',
  ),
  7: text(
    'most things come through one other person, a partner, a client or a rival.',
    'ज़्यादातर बातें किसी दूसरे के ज़रिए आती हैं: साथी, ग्राहक या प्रतिद्वंद्वी।',
  ),
  8: text(
    'much of the progress is out of sight, and plans may need redrawing midway.',
    'बहुत-सी प्रगति परदे के पीछे होती है, और योजनाएँ बीच में बदलनी पड़ सकती हैं।',
  ),
  9: text(
    'teachers, travel and questions of principle open the way.',
    'गुरु, यात्राएँ और उसूलों के सवाल रास्ता खोलते हैं।',
  ),
  10: text(
    'your work is in plain view, and what you do now shapes your name.',
    'आपका काम सबकी नज़र में रहता है, और इस दौर का किया आपकी पहचान बनाता है।',
  ),
  11: text(
    'earlier efforts start to pay, and your circle grows.',
    'पिछली मेहनत फल देने लगती है, और दायरा बढ़ता है।',
  ),
  12: text(
    'you are drawn away from the crowd, to distant places or quieter work, and outgoings rise.',
    'मन भीड़ से दूर, परदेस या शांत काम की ओर जाता है, और ख़र्च बढ़ते हैं।',
  ),
};

export const PERIOD_FRAMES = {
  continuedPratyantardasha: text(
    '{Planet} takes over from {start} to {end}, and the focus stays on {theme}.',
    '{start} से {end} तक {planet} की बारी है, और ध्यान {theme} पर ही रहता है।',
  ),
  nextMahadasha: text(
    'In {start} a new mahadasha begins, that of {planet}, and runs to {end}.',
    '{start} में {planet} की नई महादशा शुरू होगी, जो {end} तक चलेगी।',
  ),
  sameHouse: text(
    '{Planet} also sits in {house}, so the same themes continue in a new key.',
    '{planet} भी {house} में है, इसलिए वही विषय नए रंग में चलते रहेंगे।',
  ),
  mahadasha: text(
    'The mahadasha of {planet} runs from {start} to {end}.',
    '{planet} की महादशा {start} से {end} तक है।',
  ),
  antardasha: text(
    'The antardasha of {planet}, a shorter period inside the mahadasha, runs from {start} to {end}.',
    'महादशा के भीतर {planet} की अंतर्दशा {start} से {end} तक है।',
  ),
  nextAntardasha: text(
    'In {start} the antardasha passes to {planet}, until {end}.',
    '{start} में {planet} की अंतर्दशा शुरू होगी, जो {end} तक चलेगी।',
  ),
  pratyantardasha: text(
    'From {start} to {end}, a short sub-period of {planet} turns your attention to {theme}.',
    '{start} से {end} तक {planet} की प्रत्यंतर्दशा ध्यान {theme} की ओर ले जाती है।',
  ),
  repeatedPratyantardasha: text(
    '{Planet} has another turn from {start} to {end}, a chance to finish what began earlier in the year.',
    '{start} से {end} तक फिर {planet} की बारी है; साल में पहले शुरू हुआ काम पूरा करने का मौक़ा।',
  ),
  lordHouse: text('{Planet} sits in {house}, so {effect}', '{planet} {house} में है, इसलिए {effect}'),
  ruledHouses: text(
    'Through the houses it rules, the period also touches {themes}.',
    'साथ ही इस दौर का असर {themes} पर भी पड़ता है।',
  ),
  strongLord: text(
    'It is well placed, so this period tends to repay what you put in.',
    'इसकी स्थिति अच्छी है, इसलिए यह दौर मेहनत का फल देता है।',
  ),
  weakLord: text(
    'It has little support where it stands, so allow more time than seems necessary.',
    'कुंडली में इसका बल कम है, इसलिए हर काम के लिए थोड़ा ज़्यादा समय रखें।',
  ),
  currentTransit: text(
    '{Planet} is in {sign}, the {house} from your Moon, until {end}.',
    '{planet} {end} तक {sign} राशि में है, यानी आपके चंद्रमा से {house} में।',
  ),
  futureTransit: text(
    'On {start} {planet} enters {sign}, the {house} from your Moon, and stays until {end}.',
    '{start} को {planet} {sign} राशि, यानी आपके चंद्रमा से {house} में आएगा और {end} तक रहेगा।',
  ),
  repeatedTransit: text(
    'It is back in {sign} from {start} to {end}, and picks up that thread again.',
    '{start} से {end} तक यह फिर {sign} राशि में रहेगा, और वही सिलसिला आगे बढ़ेगा।',
  ),
  beyondHorizon: text(
    'This reading looks from today to ten years ahead, so it cannot speak for {year}. Here is where you stand now.',
    'यह फल आज से दस साल आगे तक देखता है, इसलिए {year} के बारे में नहीं बता सकता। अभी की स्थिति यह है।',
  ),
};

/** Keyed by whether Jupiter's and Saturn's transits are favourable. */
export const CLIMATE_TEXTS = {
  both: text(
    'Jupiter and Saturn, the two planets that set the pace, are both on your side. That is uncommon, so use it for the thing you have been putting off.',
    'समय की चाल तय करने वाले दोनों ग्रह, गुरु और शनि, आपके पक्ष में हैं। ऐसा कम होता है, इसलिए टलता आ रहा बड़ा काम अब हाथ में लें।',
  ),
  jupiterOnly: text(
    'Jupiter is helping while Saturn asks for effort. Openings do come, each with work attached, so choose a few and see them through.',
    'गुरु साथ दे रहा है और शनि मेहनत माँग रहा है। मौक़े आएँगे, पर हर एक के साथ काम भी; इसलिए थोड़े चुनें और पूरे करें।',
  ),
  saturnOnly: text(
    'Saturn is on your side while Jupiter is quiet. Little comes by luck, but steady work counts for more than it usually does.',
    'शनि आपके पक्ष में है और गुरु शांत है। संयोग से कम मिलेगा, पर लगातार मेहनत का फल पहले से ज़्यादा है।',
  ),
  neither: text(
    'Neither Jupiter nor Saturn is pushing you forward, which makes this a time for preparing: skills, routines and repairs done now are what the next opening rests on.',
    'गुरु और शनि, दोनों का अभी ख़ास साथ नहीं है, यानी यह तैयारी का समय है: अभी सँवारे हुनर और आदतों पर ही अगला मौक़ा टिकेगा।',
  ),
};
