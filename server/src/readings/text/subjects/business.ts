import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const business: SubjectText = {
  topic: text('trade and partners', 'कारोबार और साझेदारी'),
  verdicts: {
    supportive: text(
      'Your chart shows a real temperament for business: you deal well with people, and they come back.',
      'आपकी कुंडली में कारोबार का सच्चा मिज़ाज दिखता है: लेन-देन का सलीक़ा है, और लोग लौटकर आते हैं।',
    ),
    mixed: text(
      'You have part of a business temperament, and do best beside someone who has the other part.',
      'कारोबार के कुछ गुण आपमें भरपूर हैं; सबसे अच्छा तब रहता है जब बाक़ी गुणों वाला कोई साथ हो।',
    ),
    demanding: text(
      'Business asks more of you than a role built on your own skill does. It suits you best when it grows slowly out of that skill.',
      'अपने हुनर के काम की तुलना में कारोबार आपसे ज़्यादा मेहनत माँगता है। वह तब जँचता है जब उसी हुनर से धीरे-धीरे बढ़े।',
    ),
  },
  conflict: text(
    '{Support} brings people to the table and {friction} tests the arrangement afterwards. Agree on who does what while everyone is still friendly.',
    '{support} से लोग आपसे जुड़ते हैं, और {friction} से बाद में उस साथ की परख होती है। कौन क्या करेगा, यह अच्छे दिनों में ही तय कर लें।',
  ),
  influences: {
    sun: text(
      'You want to be the face of the firm, and equal partnerships chafe unless the territories are separate.',
      'आपको कारोबार का चेहरा बनना पसंद है, और काम बँटा न हो तो बराबरी की साझेदारी खटकती है।',
    ),
    moon: text(
      'You sense what customers want before they say it. The uneven rhythm of trade is harder on you than the work.',
      'ग्राहक की चाह आपको उसके कहने से पहले समझ आ जाती है। मेहनत से ज़्यादा कारोबार का उतार-चढ़ाव आपको थकाता है।',
    ),
    mars: text(
      'You are quick to launch and hard in a negotiation. Leave the other side something, and they will deal with you again.',
      'शुरुआत में तेज़ी और मोलभाव में सख़्ती आपकी पहचान है। सामने वाले के लिए भी कुछ छोड़ें, तो वह दोबारा आएगा।',
    ),
    mercury: text(
      'You have a trader’s head for margins, messages and who needs what. Your risk is too many ideas at once.',
      'हिसाब, बातचीत और किसे क्या चाहिए, इसकी व्यापारी वाली समझ आपमें है। ख़तरा बस एक साथ बहुत-से विचारों का है।',
    ),
    jupiter: text(
      'People buy your judgement and your good name. You can be too trusting with those who speak well.',
      'लोग आपकी समझ और साख देखकर सौदा करते हैं। मीठा बोलने वालों पर भरोसा कभी ज़्यादा हो जाता है।',
    ),
    venus: text(
      'You understand presentation and make customers feel looked after. Chasing a late payment is the part you avoid.',
      'चीज़ को सजाकर पेश करना और ग्राहक का मान रखना आपको आता है। बकाया माँगना ही वह काम है जो टलता रहता है।',
    ),
    saturn: text(
      'You build slowly, on repeat custom and kept promises, and work well with older or more experienced partners.',
      'आपका काम पुराने ग्राहकों और निभाए वादों पर धीरे-धीरे खड़ा होता है, और अनुभवी साझेदार से अच्छी निभती है।',
    ),
    rahu: text(
      'You spot new markets early and think in large numbers. Get to know a dazzling partner slowly.',
      'नया बाज़ार आपको जल्दी दिखता है और सोच बड़ी रहती है। बहुत चमकदार साझेदार को परखने में समय लें।',
    ),
    ketu: text(
      'You care about the product more than the selling, so a narrow speciality suits you better than a crowded market.',
      'बेचने से ज़्यादा आपका मन चीज़ बनाने में लगता है, इसलिए भीड़ वाले बाज़ार से बेहतर कोई ख़ास विशेषज्ञता है।',
    ),
  },
  lordHouses: {
    1: text(
      'Customers come for you personally, which makes delegating the hard step.',
      'ग्राहक आपके नाम से आते हैं, इसलिए काम दूसरों को सौंपना सबसे कठिन क़दम है।',
    ),
    2: text(
      'Family tends to be involved, as partners or as the reason you began.',
      'परिवार अक्सर जुड़ा रहता है, साझेदार बनकर या शुरुआत की वजह बनकर।',
    ),
    3: text(
      'Your own outreach drives the business, often with a sibling or an old friend alongside.',
      'कारोबार आपकी अपनी भागदौड़ से चलता है, अक्सर किसी भाई-बहन या पुराने दोस्त के साथ।',
    ),
    4: text(
      'A fixed address and a local name serve you better than rapid spread.',
      'तेज़ फैलाव से ज़्यादा पक्का ठिकाना और इलाक़े में नाम आपके काम आते हैं।',
    ),
    5: text(
      'An original idea is your edge; copying what works for others bores you too soon.',
      'आपकी बढ़त मौलिक विचार में है; दूसरों की नक़ल से जल्दी ऊब हो जाती है।',
    ),
    6: text(
      'Service work fits, and partners need their duties spelt out.',
      'सेवा से जुड़ा काम जँचता है, और साझेदारों की ज़िम्मेदारियाँ साफ़ तय होनी चाहिए।',
    ),
    7: text(
      'Dealing with the public comes naturally, and your partnerships tend to last.',
      'लोगों से लेन-देन आपके लिए सहज है, और साझेदारियाँ टिकती हैं।',
    ),
    8: text(
      'The venture may change shape entirely on the way, and openness between partners matters doubly.',
      'रास्ते में काम का रूप पूरा बदल सकता है, और साझेदारों के बीच खुलापन दोगुना ज़रूरी है।',
    ),
    9: text(
      'Your customers may be far away, and a mentor shortens the road.',
      'आपके ग्राहक दूर के हो सकते हैं, और किसी मार्गदर्शक से रास्ता छोटा हो जाता है।',
    ),
    10: text(
      'The natural route is to turn your profession into a practice of your own.',
      'सबसे सहज रास्ता है अपने पेशे को ही अपना कारोबार बना लेना।',
    ),
    11: text(
      'Word of mouth and trade circles bring most of your custom.',
      'ज़्यादातर काम जान-पहचान और लोगों की तारीफ़ से आता है।',
    ),
    12: text(
      'Distant or online customers suit you, and small running costs are what you tend to overlook.',
      'दूर के या ऑनलाइन ग्राहक जँचते हैं; नज़र से छोटे-छोटे रोज़ के ख़र्च छूट जाते हैं।',
    ),
  },
  aspects: {
    jupiter: text(
      'You tend to attract fair-minded associates, and disputes cool before they harden.',
      'आपको अक्सर ईमानदार सहयोगी मिलते हैं, और मतभेद बढ़ने से पहले ठंडे पड़ जाते हैं।',
    ),
    saturn: text(
      'Deals close slowly for you, but the ones that close stay closed.',
      'सौदे देर से पक्के होते हैं, पर जो होते हैं वे टिकते हैं।',
    ),
    mars: text(
      'Talks heat up quickly, so take a break before the final word.',
      'बातचीत जल्दी गरमा जाती है, इसलिए आख़िरी बात से पहले थोड़ा रुकें।',
    ),
  },
  karaka: {
    strong: text(
      'Figures and fine print are on your side; you catch what others skim.',
      'आँकड़े और बारीक शर्तें आपकी पकड़ में रहती हैं; जो दूसरों से छूटता है वह आपको दिख जाता है।',
    ),
    weak: text(
      'You go by feel more than by figures, so keep someone near who enjoys the books.',
      'आपका भरोसा आँकड़ों से ज़्यादा अंदाज़े पर रहता है, इसलिए हिसाब में रुचि रखने वाला कोई साथ रखें।',
    ),
  },
};
