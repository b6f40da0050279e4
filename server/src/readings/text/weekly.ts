import type { LocalizedText } from '../source-schemas.js';
import type { House, Tone } from '../vocabulary.js';
import { text } from './localized-text.js';

export type FastPlanet = 'sun' | 'mars' | 'mercury' | 'venus';

export const WEEK_HEADLINES = {
  rising: text('A slow start and a stronger finish', 'धीमी शुरुआत, मज़बूत अंत'),
  falling: text('Do the big things early', 'बड़े काम शुरू में कर लें'),
  supportive: text('A week with the wind behind you', 'इस हफ़्ते समय आपके साथ है'),
  mixed: text('A week for picking your days', 'दिन चुनकर चलने का हफ़्ता'),
  demanding: text('A week for steady, quiet work', 'शांत और सधे काम का हफ़्ता'),
} satisfies Record<Tone | 'rising' | 'falling', LocalizedText>;

export const WEEK_FRAMES = {
  bestDay: text(
    '{Weekday} is your best day, with the Moon in {nakshatra}, which suits {activity}. Put the thing that matters most there.',
    'आपका सबसे अच्छा दिन {weekday} है; चंद्रमा {nakshatra} में रहेगा, जो {activity} के लिए शुभ है। सबसे ज़रूरी काम उसी दिन रखें।',
  ),
  hardestDay: text(
    'Keep {weekday} light: it has the least support, so leave difficult conversations and launches off it.',
    '{weekday} को हल्का रखें: उस दिन सहारा सबसे कम है, इसलिए कठिन बातचीत और नई शुरुआत टाल दें।',
  ),
  oneDay: text(
    'On {first} the Moon is in {sign}, the {house} from your birth Moon.',
    '{first} को चंद्रमा {sign} में, यानी आपकी राशि से {house} में रहेगा।',
  ),
  severalDays: text(
    'From {first} to {last} the Moon is in {sign}, the {house} from your birth Moon.',
    '{first} से {last} तक चंद्रमा {sign} में, यानी आपकी राशि से {house} में रहेगा।',
  ),
  planet: text('{Planet} is in the {house} from your Moon.', '{planet} आपकी राशि से {house} में है।'),
  signChange: text(
    'By {weekday} it will have moved to the {house}.',
    '{weekday} तक यह {house} में पहुँच जाएगा।',
  ),
  retrograde: text(
    'It is retrograde, which favours revising over starting.',
    'यह वक्री है, इसलिए नया शुरू करने से बेहतर पुराना सुधारना है।',
  ),
  work: text('The day to push at work is {weekday}.', 'काम में ज़ोर लगाने का दिन {weekday} है।'),
  money: text(
    'The day for paperwork and accounts is {weekday}.',
    'काग़ज़ी काम और हिसाब का दिन {weekday} है।',
  ),
  relationships: text(
    'The day for time together is {weekday}.',
    'साथ समय बिताने का दिन {weekday} है।',
  ),
};

/** By the Moon's house from the natal Moon. */
export const MOON_PASSAGE_TEXTS: Record<House, LocalizedText> = {
  1: text(
    'You have a clear sense of what you want, so set the week’s terms then.',
    'तब अपनी चाह साफ़ रहेगी, इसलिए अपनी शर्तें उसी समय रखें।',
  ),
  2: text(
    'Household matters and small expenses come up, and tone matters more than content.',
    'घर की बातें और छोटे ख़र्च सामने आएँगे, और बात से ज़्यादा लहजा मायने रखेगा।',
  ),
  3: text(
    'Energy is high for calls, short trips and anything that needs a little cheek.',
    'फ़ोन, छोटी यात्रा और थोड़ी हिम्मत माँगने वाले कामों के लिए ऊर्जा भरपूर रहेगी।',
  ),
  4: text(
    'You will want familiar surroundings, so plan for home over outings.',
    'जानी-पहचानी जगह अच्छी लगेगी, इसलिए बाहर जाने के बजाय घर पर समय बिताएँ।',
  ),
  5: text(
    'It is good for drafting and dreaming, and less good for final versions.',
    'योजना बनाने के लिए समय अच्छा है, उसे पक्का बाद में करें।',
  ),
  6: text(
    'Schedule the awkward jobs here; you will get through them briskly.',
    'टेढ़े काम यहीं रखें; वे तेज़ी से निपटेंगे।',
  ),
  7: text(
    'Meetings, introductions and evenings for two go well.',
    'मुलाक़ातें, परिचय और किसी अपने के साथ की शाम अच्छी रहेगी।',
  ),
  8: text(
    'This is Chandrashtama, the month’s natural pause. Plan less and rest more.',
    'यह चंद्राष्टम है, महीने का स्वाभाविक विराम। योजनाएँ कम रखें और आराम ज़्यादा।',
  ),
  9: text(
    'Your mind goes to larger questions, and routine tasks may run late.',
    'मन बड़े सवालों की ओर जाएगा, और रोज़ के काम पिछड़ सकते हैं।',
  ),
  10: text(
    'You are at your most effective in public, so present, apply or decide.',
    'सबके सामने आपका असर सबसे अच्छा रहेगा, इसलिए प्रस्तुति, आवेदन या फ़ैसला यहीं रखें।',
  ),
  11: text('Replies arrive and people say yes more easily.', 'जवाब आएँगे और लोग आसानी से “हाँ” कहेंगे।'),
  12: text(
    'Energy turns inward. Close things off and get to bed early.',
    'ऊर्जा भीतर की ओर मुड़ेगी। काम समेटें और जल्दी सोएँ।',
  ),
};

/** By the planet's house from the natal Moon. */
export const FAST_TRANSIT_TEXTS: Record<FastPlanet, Record<House, LocalizedText>> = {
  sun: {
    1: text(
      'You feel on show and a little short of patience; pace yourself.',
      'सबकी नज़र ख़ुद पर लगेगी और सब्र थोड़ा कम रहेगा; रफ़्तार सँभालकर चलें।',
    ),
    2: text(
      'You want your worth recognised, and it is best argued with facts.',
      'अपनी क़द्र की चाह रहेगी, और अपना काम दिखाना ही सबसे अच्छी दलील होगी।',
    ),
    3: text(
      'Initiative is rewarded, so volunteer before you are asked.',
      'पहल का फल मिलेगा, इसलिए कहे जाने से पहले आगे आएँ।',
    ),
    4: text(
      'Home pulls at your working hours; tell people when you are unavailable.',
      'घर की बातें काम के बीच आएँगी; लोगों को बता दें कि कब समय नहीं है।',
    ),
    5: text(
      'You are attached to your own idea; let a colleague poke at it early.',
      'अपने विचार से लगाव रहेगा; किसी साथी से उसे पहले ही परखवा लें।',
    ),
    6: text(
      'You get the better of obstacles, and seniors notice who solved them.',
      'रुकावटें दूर होंगी, और वरिष्ठ देखेंगे कि हल किसने निकाला।',
    ),
    7: text(
      'Others want their say; sharing the credit gets things through faster.',
      'दूसरे भी अपनी बात रखना चाहेंगे; श्रेय बाँटने से काम जल्दी होगा।',
    ),
    8: text(
      'It is a time to review and prepare, and not the best for challenging a superior.',
      'यह समीक्षा और तैयारी का समय है, अधिकारी से टकराने का नहीं।',
    ),
    9: text(
      'You may disagree with the policy; ask about its reasons before you object.',
      'किसी नीति से असहमति हो सकती है; विरोध से पहले उसकी वजह पूछें।',
    ),
    10: text(
      'This is your most visible month of the year; put your best work forward.',
      'यह साल का वह महीना है जब आप पर सबसे ज़्यादा नज़र है; अपना सबसे अच्छा काम सामने रखें।',
    ),
    11: text(
      'People with influence are well disposed, so make your request.',
      'असरदार लोग अनुकूल हैं, इसलिए अपनी बात रख दें।',
    ),
    12: text(
      'Your effort is real but unseen; keep notes, because your turn comes soon.',
      'मेहनत पूरी है पर दिख नहीं रही; लेखा रखें, आपकी बारी जल्दी आएगी।',
    ),
  },
  mars: {
    1: text(
      'You have energy to spare and a short fuse, so give it a hard task.',
      'ऊर्जा ज़्यादा और सब्र कम है, इसलिए उसे किसी कठिन काम में लगाएँ।',
    ),
    2: text(
      'Bluntness costs you; reread before you send.',
      'खरी बात महँगी पड़ेगी; भेजने से पहले दोबारा पढ़ें।',
    ),
    3: text('You have the drive to finish what has been stuck.', 'अटका काम पूरा करने का जोश आपमें है।'),
    4: text('Leave the office argument at the door.', 'दफ़्तर की बहस घर न लाएँ।'),
    5: text(
      'You are tempted to skip steps, and the steps are there for a reason.',
      'सीढ़ियाँ फाँदने का मन होगा, पर वे किसी वजह से हैं।',
    ),
    6: text(
      'Deadlines and competition bring out your best.',
      'समय-सीमा और मुक़ाबले में आपका सबसे अच्छा रूप दिखेगा।',
    ),
    7: text(
      'A colleague may push; decide beforehand what you can concede.',
      'कोई साथी दबाव डाल सकता है; पहले से तय रखें कि कहाँ झुकना है।',
    ),
    8: text(
      'Haste makes extra work, so do it once and slowly.',
      'जल्दबाज़ी से काम बढ़ेगा, इसलिए एक बार में, आराम से करें।',
    ),
    9: text(
      'You feel sure you are right; check once more all the same.',
      'अपने सही होने का यक़ीन रहेगा; फिर भी एक बार और जाँच लें।',
    ),
    10: text(
      'Ambition is high; take people with you as you go.',
      'महत्वाकांक्षा ऊँची है; लोगों को साथ लेकर बढ़ें।',
    ),
    11: text('A team effort brings quick results.', 'मिलकर की गई कोशिश जल्दी नतीजा देगी।'),
    12: text(
      'Energy leaks into side issues; pick two priorities.',
      'ऊर्जा इधर-उधर बिखरेगी; दो प्राथमिकताएँ चुन लें।',
    ),
  },
  mercury: {
    1: text(
      'Your mind is busy and small purchases multiply; keep one list.',
      'दिमाग़ व्यस्त रहेगा और छोटी ख़रीदें बढ़ेंगी; एक सूची बनाकर चलें।',
    ),
    2: text(
      'You talk about money clearly, which helps with quotes and family budgets.',
      'पैसे की बात साफ़ ढंग से होगी, जो भाव तय करने और घर के बजट में काम आएगी।',
    ),
    3: text(
      'Messages cross easily, so confirm amounts and dates in writing.',
      'बातें आसानी से उलझ सकती हैं, इसलिए रक़म और तारीख़ लिखकर पक्की करें।',
    ),
    4: text(
      'It is a good week to sort household papers and bills.',
      'घर के काग़ज़ और बिल छाँटने के लिए अच्छा हफ़्ता है।',
    ),
    5: text(
      'Clever schemes appeal more than they deserve to.',
      'लुभावनी योजनाएँ जितनी अच्छी दिखेंगी, उतनी होंगी नहीं।',
    ),
    6: text(
      'You spot errors quickly, so go through the statement you usually skip.',
      'ग़लतियाँ जल्दी पकड़ में आएँगी, इसलिए वह हिसाब देख लें जो अक्सर छूट जाता है।',
    ),
    7: text(
      'You and the other party may mean different things by the same word.',
      'एक ही शब्द का मतलब आपके और सामने वाले के लिए अलग हो सकता है।',
    ),
    8: text(
      'Digging pays: a forgotten refund or document may turn up.',
      'छानबीन काम आएगी: कोई भूला बकाया या काग़ज़ मिल सकता है।',
    ),
    9: text(
      'Applications and bookings take an extra round, so start early.',
      'आवेदन और बुकिंग में एक चक्कर ज़्यादा लगेगा, इसलिए जल्दी शुरू करें।',
    ),
    10: text('Proposals and reports are well received.', 'प्रस्ताव और रिपोर्ट पसंद किए जाएँगे।'),
    11: text(
      'A polite reminder brings in what is pending.',
      'विनम्रता से याद दिलाने पर अटका हुआ मिल जाएगा।',
    ),
    12: text(
      'Subscriptions and small leaks are worth a look.',
      'चुपचाप कटते शुल्क और छोटे ख़र्चों पर एक नज़र डाल लें।',
    ),
  },
  venus: {
    1: text(
      'You are easy to like just now, and a little care over your appearance lifts your mood.',
      'इन दिनों आपका साथ सबको भाएगा, और थोड़ा सजना-सँवरना मन भी खिला देगा।',
    ),
    2: text('Family meals and kind words come easily.', 'परिवार के साथ खाना और मीठी बातें सहज रहेंगी।'),
    3: text(
      'Friends nearby and short outings bring the most pleasure.',
      'पास के दोस्त और छोटी सैर सबसे ज़्यादा ख़ुशी देंगे।',
    ),
    4: text(
      'Home is the best venue, so invite people in.',
      'सबसे अच्छी जगह घर है, इसलिए लोगों को बुलाएँ।',
    ),
    5: text(
      'Affection wants to be playful; do something together just for fun.',
      'स्नेह को हँसी-खेल चाहिए; साथ में कुछ सिर्फ़ मज़े के लिए करें।',
    ),
    6: text(
      'Small habits grate; notice what the other person does right as well.',
      'छोटी आदतें खटकेंगी; यह भी देखें कि सामने वाला क्या अच्छा करता है।',
    ),
    7: text(
      'You expect a lot from someone close; tell them what, since they cannot guess.',
      'किसी क़रीबी से उम्मीदें ज़्यादा रहेंगी; उन्हें बता दें, वे अंदाज़ा नहीं लगा सकते।',
    ),
    8: text(
      'A private, honest talk brings you closer than any outing.',
      'अकेले में की गई सच्ची बात किसी भी सैर से ज़्यादा पास लाएगी।',
    ),
    9: text(
      'A trip or a ceremony shared with someone does you both good.',
      'किसी के साथ की यात्रा या पूजा दोनों को अच्छी लगेगी।',
    ),
    10: text(
      'Work takes the charm that home was expecting; save some.',
      'आपकी मिठास काम में ख़र्च हो जाएगी; थोड़ी घर के लिए बचाएँ।',
    ),
    11: text(
      'Gatherings go well, and an introduction may matter later.',
      'मेलजोल अच्छा रहेगा, और कोई नया परिचय आगे काम आ सकता है।',
    ),
    12: text(
      'Quiet comfort with one person beats a crowd.',
      'भीड़ से बेहतर किसी एक के साथ सुकून का समय रहेगा।',
    ),
  },
};
