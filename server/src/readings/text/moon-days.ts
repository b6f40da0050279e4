import type { LocalizedText } from '../source-schemas.js';
import type { House } from '../vocabulary.js';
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
