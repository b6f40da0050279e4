import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const relationship: SubjectText = {
  topic: text('love and romance', 'प्रेम'),
  verdicts: {
    supportive: text(
      'Love comes fairly naturally in your chart: you show what you feel, and it tends to be well received.',
      'आपकी कुंडली में प्रेम सहज है: मन की बात जताना आपको आता है, और उसे अच्छा जवाब भी मिलता है।',
    ),
    mixed: text(
      'In love you move between openness and caution, and do best with someone who does not hurry you.',
      'प्रेम में आपका मन कभी खुलता है, कभी सँभलता है; सबसे अच्छी उसके साथ निभती है जो जल्दी न मचाए।',
    ),
    demanding: text(
      'You take love seriously, and it has probably taught you more than it has spared you. Going slowly is your friend.',
      'प्रेम आपके लिए गंभीर बात है, और उसने शायद आपको काफ़ी कुछ सिखाया है। धीरे चलना आपके हक़ में है।',
    ),
  },
  conflict: text(
    '{Support} draws you closer just as {friction} makes you guard yourself. The other person may read that as mixed signals, so say which you mean.',
    '{support} से मन पास जाना चाहता है और {friction} से ख़ुद को बचाना। सामने वाले को यह उलझा हुआ इशारा लग सकता है, इसलिए अपनी बात साफ़ कहें।',
  ),
  influences: {
    sun: text(
      'You love loyally and like it to be acknowledged. Apologising first is the hardest gift for you to give.',
      'आपका प्रेम वफ़ादार है और चाहता है कि उसे खुलकर माना जाए। पहले माफ़ी माँगना आपके लिए सबसे कठिन तोहफ़ा है।',
    ),
    moon: text(
      'You attach through care, and remember every small thing. A late reply can mean more to you than it did to the sender.',
      'आपका लगाव ख़याल रखने से बनता है, और हर छोटी बात याद रहती है। देर से आए जवाब का मतलब आपके मन में असल से बड़ा हो सकता है।',
    ),
    mars: text(
      'You fall fast and say so. Give the other person time to arrive where you already are.',
      'आपका दिल जल्दी आता है और बात भी जल्दी कह दी जाती है। सामने वाले को वहाँ तक पहुँचने का समय दें।',
    ),
    mercury: text(
      'Wit wins you before looks do. You can analyse a message for an hour when a call would settle it.',
      'सूरत से पहले हाज़िरजवाबी आपको जीतती है। एक संदेश पर घंटा भर सोचने से अच्छा है एक फ़ोन कर लेना।',
    ),
    jupiter: text(
      'You need to respect someone to love them, and you think about the long run from the start.',
      'प्रेम के लिए आपको पहले आदर चाहिए, और सोच शुरू से ही दूर तक की रहती है।',
    ),
    venus: text(
      'You are a true romantic, good at gestures and beginnings. The ordinary weekday is where love is tested for you.',
      'आपका मन सच में रूमानी है; शुरुआत और प्यारे इशारे आपको ख़ूब आते हैं। परख आम दिनों में होती है।',
    ),
    saturn: text(
      'You hold back until you are sure, and can look uninterested when you care most.',
      'पक्का भरोसा होने तक मन की बात भीतर रहती है, और सबसे ज़्यादा लगाव के समय ही आपका रुख़ ठंडा दिख सकता है।',
    ),
    rahu: text(
      'Attraction takes you over completely, often for someone unexpected. Let a few months show you who they are.',
      'आकर्षण आप पर पूरी तरह छा जाता है, अक्सर किसी अनपेक्षित व्यक्ति के लिए। कुछ महीने बीतने दें, तब असली इंसान दिखेगा।',
    ),
    ketu: text(
      'You want a bond that needs no explaining, and drift when it turns into routine display.',
      'आपको ऐसा जुड़ाव चाहिए जिसे समझाना न पड़े; दिखावा शुरू होते ही मन हटने लगता है।',
    ),
  },
  lordHouses: {
    1: text(
      'Your heart shows on your face, and you are usually the one who sets the pace.',
      'दिल का हाल चेहरे पर दिखता है, और रिश्ते की रफ़्तार अक्सर आपसे तय होती है।',
    ),
    2: text(
      'You soon wonder how someone would fit at your family’s table.',
      'मन में जल्दी ही यह सवाल आता है कि यह व्यक्ति परिवार में कैसे घुलेगा।',
    ),
    3: text(
      'Love grows through messages and shared hobbies, often close to home.',
      'प्रेम बातचीत और साझा शौक़ से बढ़ता है, अक्सर आसपास ही।',
    ),
    4: text(
      'You know it is love when you feel at home with someone.',
      'किसी के साथ घर जैसा लगे, तभी आपको प्रेम का यक़ीन होता है।',
    ),
    5: text(
      'You trust your own heart, and need play as much as promises.',
      'आपको अपने दिल पर भरोसा है, और वादों जितनी ही हँसी-ठिठोली भी चाहिए।',
    ),
    6: text(
      'You show love by helping, and can end up treating a person as a project.',
      'आपका प्रेम मदद बनकर दिखता है; बस सामने वाला सुधारने का काम न बन जाए।',
    ),
    7: text(
      'Romance leans towards commitment for you; casual arrangements seldom stay casual.',
      'आपका प्रेम वचन की ओर बढ़ता है; हल्का-फुल्का रिश्ता हल्का रह नहीं पाता।',
    ),
    8: text(
      'Your feelings run deep and private, and old hurts take their time to leave.',
      'आपकी भावनाएँ गहरी और निजी हैं, और पुरानी चोट जाते-जाते जाती है।',
    ),
    9: text(
      'Shared beliefs draw you, and study or travel often sets the scene.',
      'मिलती सोच आपको खींचती है, और पढ़ाई या यात्रा अक्सर नज़दीकी का बहाना बनती है।',
    ),
    10: text(
      'You are drawn to people who are good at what they do.',
      'अपने काम में माहिर लोग आपको खींचते हैं।',
    ),
    11: text(
      'Love tends to begin as friendship, and to last as long as the friendship does.',
      'प्रेम अक्सर दोस्ती से शुरू होता है, और दोस्ती बनी रहे तो बना रहता है।',
    ),
    12: text(
      'You give a lot without saying so, and distance can make the feeling stronger.',
      'बिना कहे बहुत कुछ देना आपका ढंग है, और दूरी से लगाव और बढ़ सकता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'It gives you good judgement of character, even when you are smitten.',
      'इससे गहरे लगाव में भी इंसान की परख बनी रहती है।',
    ),
    saturn: text(
      'It makes you test a feeling against time before you trust it.',
      'इससे हर भावना पर भरोसा समय की कसौटी के बाद ही होता है।',
    ),
    mars: text(
      'It makes you impatient with uncertainty and quick to ask where things stand.',
      'इससे अनिश्चितता खलती है और रिश्ते का नाम पूछने की जल्दी रहती है।',
    ),
  },
  karaka: {
    strong: text(
      'You are easy to be fond of, and generous once you are.',
      'आपसे लगाव होना आसान है, और लगाव में आपका दिल बड़ा रहता है।',
    ),
    weak: text(
      'You can doubt that you are liked even when it is plain to others.',
      'जो चाहत दूसरों को साफ़ दिखती है, उस पर भी आपको शक हो सकता है।',
    ),
  },
};
