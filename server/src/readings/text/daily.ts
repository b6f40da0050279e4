import type { LocalizedText } from '../source-schemas.js';
import type { House, Planet, Tara } from '../vocabulary.js';
import { text } from './localized-text.js';

type DayText = [headline: LocalizedText, advice: LocalizedText];

/** By the Moon's house from the natal Moon. It stays up to three days, so each has three texts. */
export const MOON_DAY_TEXTS: Record<House, [DayText, DayText, DayText]> = {
  1: [
    [
      text('A day to feel like yourself', 'अपने जैसा महसूस करने का दिन'),
      text(
        'Your own wishes are clearer than usual, so settle one thing the way you want it.',
        'आज अपनी चाह ज़्यादा साफ़ दिखेगी, इसलिए कोई एक बात अपने मन की तय करें।',
      ),
    ],
    [
      text('A fresh page', 'एक नया पन्ना'),
      text(
        'Your monthly cycle starts again. Pick one habit to carry through the next four weeks.',
        'आपका महीने भर का चक्र फिर शुरू हो रहा है। अगले चार हफ़्तों के लिए एक आदत चुनें।',
      ),
    ],
    [
      text('Feelings near the surface', 'चेहरे पर मन का हाल'),
      text(
        'People can read you easily today. Eat well, dress well and say plainly how you are.',
        'आज आपका हाल सबको दिखेगा। अच्छा खाएँ, अच्छा पहनें और मन की बात सीधे कहें।',
      ),
    ],
  ],
  2: [
    [
      text('Mind your words', 'बोली पर ध्यान'),
      text(
        'What you say at home lands harder than you intend. Say the kind half first.',
        'घर में कही बात इरादे से ज़्यादा असर करेगी। पहले नरम वाला हिस्सा कहें।',
      ),
    ],
    [
      text('A day for taking stock', 'हिसाब देखने का दिन'),
      text(
        'Small wants feel like needs today. Look at what you already have before you add to it.',
        'आज छोटी चाहतें ज़रूरत जैसी लगेंगी। नया लेने से पहले देखें कि पास में क्या है।',
      ),
    ],
    [
      text('Back to the family table', 'अपनों के साथ भोजन'),
      text(
        'A meal with your own people settles more than a discussion would.',
        'अपनों के साथ बैठकर खाना किसी चर्चा से ज़्यादा बातें सुलझा देगा।',
      ),
    ],
  ],
  3: [
    [
      text('Make the first move', 'पहला क़दम आपका'),
      text(
        'You have more nerve than usual. Send the message that you have drafted twice.',
        'आज हिम्मत रोज़ से ज़्यादा है। जो संदेश दो बार लिखकर रह गया, उसे भेज दें।',
      ),
    ],
    [
      text('Small jobs go fast', 'छोटे काम फटाफट'),
      text(
        'Calls, errands and forms move easily, so do them in one run.',
        'फ़ोन, बाहर के काम और फ़ॉर्म आसानी से निपटेंगे, इसलिए एक ही बार में कर डालें।',
      ),
    ],
    [
      text('Practice pays', 'अभ्यास काम आएगा'),
      text(
        'Half an hour on a skill goes a long way, and a sibling or neighbour is good company.',
        'किसी हुनर पर लगाया आधा घंटा दूर तक जाएगा, और भाई-बहन या पड़ोसी का साथ अच्छा लगेगा।',
      ),
    ],
  ],
  4: [
    [
      text('Stay close to home', 'घर के पास रहें'),
      text(
        'Your mind keeps drifting homeward. Do the necessary outside, and come back early.',
        'मन बार-बार घर की ओर जाएगा। बाहर का ज़रूरी काम निपटाकर जल्दी लौटें।',
      ),
    ],
    [
      text('Put one corner right', 'एक कोना सँवारें'),
      text(
        'If you feel unsettled for no clear reason, tidying one room helps more than thinking.',
        'बिना वजह बेचैनी लगे तो सोचने से ज़्यादा राहत एक कमरा समेटने से मिलेगी।',
      ),
    ],
    [
      text('A tender sort of day', 'थोड़ा नाज़ुक दिन'),
      text(
        'Old memories are close by. A call to your mother, or to someone from home, does you good.',
        'पुरानी यादें पास रहेंगी। माँ से या घर के किसी अपने से बात करना अच्छा लगेगा।',
      ),
    ],
  ],
  5: [
    [
      text('Ideas first, decisions later', 'विचार आज, फ़ैसला बाद में'),
      text(
        'Your head is full of possibilities. Write them down today and choose on another day.',
        'दिमाग़ में संभावनाएँ भरी रहेंगी। आज उन्हें लिख लें, चुनाव किसी और दिन करें।',
      ),
    ],
    [
      text('Leave room for play', 'थोड़ा खेल भी'),
      text(
        'Concentration comes in patches, and an hour with a child or a hobby brings it back.',
        'ध्यान टुकड़ों में लगेगा, और किसी बच्चे या शौक़ के साथ बिताया घंटा उसे लौटा लाएगा।',
      ),
    ],
    [
      text('The heart has opinions', 'आज दिल हावी है'),
      text(
        'You may read too much into a loved one’s tone. Ask what they meant.',
        'किसी प्रिय के लहजे का मतलब मन में बड़ा हो सकता है। उन्हीं से पूछ लें।',
      ),
    ],
  ],
  6: [
    [
      text('Clear the backlog', 'अटके काम निपटाएँ'),
      text(
        'Problems look their real size today. Start with the one you like least.',
        'आज समस्याएँ अपने असली आकार में दिखेंगी। शुरुआत उससे करें जो सबसे कम पसंद है।',
      ),
    ],
    [
      text('You have the upper hand', 'पलड़ा आपका भारी'),
      text(
        'You are well placed in any contest or disagreement, so you can afford to be polite.',
        'किसी भी मुक़ाबले या मतभेद में आपकी स्थिति अच्छी है, इसलिए विनम्र रहने में कोई घाटा नहीं।',
      ),
    ],
    [
      text('Routine is your friend', 'दिनचर्या का साथ'),
      text(
        'Ordinary work is oddly satisfying. Restart the good habit that lapsed.',
        'रोज़ के काम में भी संतोष मिलेगा। छूटी हुई अच्छी आदत फिर शुरू करें।',
      ),
    ],
  ],
  7: [
    [
      text('Better with someone', 'साथ में बेहतर'),
      text(
        'What drags when you do it alone goes quickly with a second person. Ask.',
        'जो काम अकेले खिंचता है, वह किसी के साथ जल्दी होगा। बस कहकर देखें।',
      ),
    ],
    [
      text('A day for meeting halfway', 'बीच का रास्ता'),
      text(
        'People are readier to agree than you expect. Have the conversation face to face.',
        'लोग उम्मीद से ज़्यादा मानने को तैयार हैं। बात आमने-सामने करें।',
      ),
    ],
    [
      text('Good company', 'अच्छी संगत'),
      text(
        'Give your closest person an undivided hour; it will be the best part of the day.',
        'सबसे क़रीबी इंसान को पूरा एक घंटा दें; वही दिन का सबसे अच्छा हिस्सा होगा।',
      ),
    ],
  ],
  8: [
    [
      text('Go gently', 'आज धीरे चलें'),
      text(
        'This is the low tide of your month, and it passes within three days. Keep the list short.',
        'यह महीने का धीमा दौर है, जो दो-तीन दिन में बीत जाता है। कामों की सूची छोटी रखें।',
      ),
    ],
    [
      text('Leave some slack', 'थोड़ी गुंजाइश रखें'),
      text(
        'Plans may change without your say. Allow extra time, and let big talks wait.',
        'योजनाएँ बिना पूछे बदल सकती हैं। समय ज़्यादा रखें, और बड़ी बातचीत टाल दें।',
      ),
    ],
    [
      text('Look beneath the surface', 'गहराई में देखें'),
      text(
        'Small talk tires you, but you see deeply. Use it for research or honest reflection.',
        'इधर-उधर की बातें थकाएँगी, पर नज़र गहरी रहेगी। इसे छानबीन या आत्मचिंतन में लगाएँ।',
      ),
    ],
  ],
  9: [
    [
      text('Take the long view', 'दूर की सोचें'),
      text(
        'Details are slow today, but the larger direction is easy to see. Check that you still like it.',
        'आज बारीक काम धीमे चलेंगे, पर बड़ी दिशा साफ़ दिखेगी। देख लें कि वह अब भी पसंद है।',
      ),
    ],
    [
      text('Ask someone wiser', 'किसी अनुभवी से पूछें'),
      text(
        'An elder or a teacher has the piece you are missing, even if you dislike the delivery.',
        'जो कड़ी छूट रही है वह किसी बड़े या गुरु के पास है, भले उनका अंदाज़ पसंद न आए।',
      ),
    ],
    [
      text('Change the scenery', 'थोड़ा माहौल बदलें'),
      text(
        'Routine chafes. A different route, a temple or a few pages of a good book is enough.',
        'रोज़ का ढर्रा खलेगा। नया रास्ता, मंदिर या अच्छी किताब के कुछ पन्ने काफ़ी हैं।',
      ),
    ],
  ],
  10: [
    [
      text('Your work is seen', 'काम नज़र में है'),
      text(
        'The people who matter are paying attention. Show what you have finished.',
        'जिनकी राय मायने रखती है, उनका ध्यान आप पर है। पूरा किया काम दिखाएँ।',
      ),
    ],
    [
      text('Do the main thing first', 'बड़ा काम पहले'),
      text(
        'You can finish something substantial today if it gets your first two hours.',
        'शुरू के दो घंटे दे दें, तो आज कोई बड़ा काम पूरा हो सकता है।',
      ),
    ],
    [
      text('Take the lead', 'कमान सँभालें'),
      text(
        'Others are waiting for someone to decide, and it may as well be you.',
        'सब किसी के फ़ैसले की राह देख रहे हैं, और वह फ़ैसला आपका हो सकता है।',
      ),
    ],
  ],
  11: [
    [
      text('A good day to ask', 'माँगने का अच्छा दिन'),
      text(
        'This is the high tide of your month. Follow up on what you are waiting for.',
        'ये महीने के आपके सबसे अच्छे दिन हैं। जिस जवाब का इंतज़ार है, उसकी याद दिलाएँ।',
      ),
    ],
    [
      text('Friends bring news', 'दोस्तों से ख़बर'),
      text(
        'Something useful comes through your circle, so answer the group and accept the invitation.',
        'काम की बात अपने दायरे से आएगी, इसलिए संदेशों का जवाब दें और न्योता स्वीकार करें।',
      ),
    ],
    [
      text('Notice what is working', 'जो बन रहा है, उसे देखें'),
      text(
        'An earlier effort shows a result. Thank whoever helped, then set the next goal.',
        'पिछली मेहनत का कोई नतीजा दिखेगा। मदद करने वाले का शुक्रिया करें, फिर अगला लक्ष्य रखें।',
      ),
    ],
  ],
  12: [
    [
      text('A quieter day suits you', 'आज शांति भली'),
      text(
        'Finish what is already open, and keep the evening free for rest.',
        'जो काम खुले हैं उन्हें पूरा करें, और शाम आराम के लिए रखें।',
      ),
    ],
    [
      text('Let something go', 'कुछ छोड़ दें'),
      text(
        'Your month is winding down. Cancel, forgive or give away one thing.',
        'आपका महीने का चक्र सिमट रहा है। कोई एक चीज़ रद्द करें, माफ़ करें या दे दें।',
      ),
    ],
    [
      text('Work behind the scenes', 'परदे के पीछे का काम'),
      text(
        'Time and money slip away easily in a crowd. You get more done alone.',
        'भीड़ में समय और पैसा दोनों फिसलेंगे। अकेले में ज़्यादा काम होगा।',
      ),
    ],
  ],
};

/** Each completes `DAY_FRAMES.tara`, or one of its two contrasting forms. */
export const TARA_TEXTS: Record<Tara, LocalizedText> = {
  janma: text(
    'it echoes your birth star, so keep some energy for yourself',
    'यह जन्म तारा है, इसलिए थोड़ी ऊर्जा अपने लिए बचाएँ',
  ),
  sampat: text(
    'it is a star of gain, so ask for what is due',
    'यह लाभ का तारा है, इसलिए अपना हक़ माँग लें',
  ),
  vipat: text(
    'it is a star of small snags, so check things twice',
    'यह छोटी अड़चनों का तारा है, इसलिए चीज़ें दो बार जाँचें',
  ),
  kshema: text(
    'it is a star of ease, and things need little forcing',
    'यह कुशल-मंगल का तारा है, और ज़्यादा ज़ोर नहीं लगाना पड़ेगा',
  ),
  pratyari: text(
    'it is a star of crossed purposes, so do not press a point',
    'यह मतभेद का तारा है, इसलिए किसी बात पर न अड़ें',
  ),
  sadhaka: text(
    'it is a star of achievement, so effort carries further',
    'यह सिद्धि का तारा है, इसलिए मेहनत दूर तक जाएगी',
  ),
  vadha: text(
    'it is a star for holding steady, so leave launches for another day',
    'यह ठहरने का तारा है, इसलिए नई शुरुआत किसी और दिन करें',
  ),
  mitra: text(
    'it is a friendly star, and help is there for the asking',
    'यह मित्र तारा है, और माँगने पर मदद मिलेगी',
  ),
  atiMitra: text(
    'it is the friendliest star of all, so small favours come easily',
    'यह परम मित्र तारा है, इसलिए छोटे काम सहज बनेंगे',
  ),
};

export const DAY_FRAMES = {
  obstructed: text(
    'Another planet holds some of this back, so expect a modest version.',
    'एक दूसरा ग्रह इसमें थोड़ी रुकावट डालता है, इसलिए असर कुछ हल्का रहेगा।',
  ),
  nakshatra: text(
    '{Weekday}’s star, {nakshatra}, suits {activity}.',
    '{weekday} का नक्षत्र {nakshatra} {activity} के लिए अच्छा है।',
  ),
  tara: text('For you {tara}.', 'आपके लिए {tara}।'),
  taraAgainst: text('For you, though, {tara}.', 'हालाँकि आपके लिए {tara}।'),
  taraInFavour: text('Happily, for you {tara}.', 'अच्छी बात यह कि आपके लिए {tara}।'),
  weekdayLord: text(
    'The day’s ruler, {planet}, sits in {house}: {action}',
    'आज का स्वामी {planet} आपके लिए {house} में है: {action}',
  ),
};

/** For the Moon's passage through the sign of a natal planet. */
export const MOON_CONTACT_TEXTS: Record<Exclude<Planet, 'moon'>, LocalizedText> = {
  sun: text(
    'The Moon is crossing your birth Sun, so praise and slights both register more.',
    'चंद्रमा आपके जन्म के सूर्य पर है, इसलिए तारीफ़ और अनदेखी दोनों ज़्यादा महसूस होंगी।',
  ),
  mars: text(
    'The Moon is crossing your birth Mars, so spend some energy before it turns into temper.',
    'चंद्रमा आपके जन्म के मंगल पर है, इसलिए जोश को ग़ुस्सा बनने से पहले काम में लगा दें।',
  ),
  mercury: text(
    'The Moon is crossing your birth Mercury, so the right words come more easily.',
    'चंद्रमा आपके जन्म के बुध पर है, इसलिए सही शब्द आसानी से मिलेंगे।',
  ),
  jupiter: text(
    'The Moon is crossing your birth Jupiter, which makes you more hopeful and more generous.',
    'चंद्रमा आपके जन्म के गुरु पर है, जिससे मन में उम्मीद और उदारता बढ़ेगी।',
  ),
  venus: text(
    'The Moon is crossing your birth Venus, so a small pleasure goes a long way.',
    'चंद्रमा आपके जन्म के शुक्र पर है, इसलिए छोटी-सी ख़ुशी भी देर तक साथ रहेगी।',
  ),
  saturn: text(
    'The Moon is crossing your birth Saturn, so things may look heavier than they are.',
    'चंद्रमा आपके जन्म के शनि पर है, इसलिए बातें असल से भारी लग सकती हैं।',
  ),
  rahu: text(
    'The Moon is crossing your birth Rahu, so sleep on any sudden craving.',
    'चंद्रमा आपके जन्म के राहु पर है, इसलिए अचानक उठी चाह पर एक रात ठहरें।',
  ),
  ketu: text(
    'The Moon is crossing your birth Ketu, so you may be absent-minded but intuitive.',
    'चंद्रमा आपके जन्म के केतु पर है, इसलिए ध्यान भटक सकता है, पर अंतर्मन सही बताएगा।',
  ),
};

/** By the natal house of the weekday's ruler. */
export const WEEKDAY_ACTIONS: Record<House, LocalizedText> = {
  1: text('do one thing just for yourself.', 'एक काम सिर्फ़ अपने लिए करें।'),
  2: text('check in on someone in the family.', 'परिवार में किसी का हाल पूछें।'),
  3: text('answer the message that has waited longest.', 'सबसे पुराने संदेश का जवाब दे दें।'),
  4: text('fix one small thing at home.', 'घर की कोई छोटी चीज़ ठीक करें।'),
  5: text('give twenty minutes to something you love learning.', 'पसंद की चीज़ सीखने को बीस मिनट दें।'),
  6: text('finish one dull task completely.', 'एक उबाऊ काम पूरा निपटा दें।'),
  7: text('ask someone close for their view.', 'किसी क़रीबी की राय पूछें।'),
  8: text('open the paper you have been avoiding.', 'टलता आ रहा काग़ज़ खोलकर देख लें।'),
  9: text('thank someone who taught you.', 'किसी सिखाने वाले का शुक्रिया करें।'),
  10: text('move your main project one step.', 'अपने बड़े काम को एक क़दम बढ़ाएँ।'),
  11: text('get in touch with an old friend.', 'किसी पुराने दोस्त को याद करें।'),
  12: text('keep ten minutes of silence.', 'दस मिनट मौन के लिए रखें।'),
};
