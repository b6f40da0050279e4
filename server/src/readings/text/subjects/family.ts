import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const family: SubjectText = {
  topic: text('home and family', 'घर-परिवार'),
  verdicts: {
    supportive: text(
      'Home is where you refuel. Whatever its quirks, your family is something you can lean on.',
      'घर लौटकर आपकी थकान उतर जाती है। छोटी-मोटी बातें जो भी हों, परिवार आपका सहारा है।',
    ),
    mixed: text(
      'Family is both your comfort and your homework: you are close, and you also need a door you can shut.',
      'परिवार आपके लिए सुकून भी है और ज़िम्मेदारी भी: लगाव गहरा है, पर अपना एक कोना भी चाहिए।',
    ),
    demanding: text(
      'Peace at home is something you build more than inherit, and the household you shape yourself tends to suit you best.',
      'घर का सुकून आपको विरासत में कम, अपने बनाने से ज़्यादा मिलता है; अपने ढंग से बसाया घर सबसे ज़्यादा रास आता है।',
    ),
  },
  conflict: text(
    '{Support} keeps the affection alive, while {friction} brings the old roles back whenever everyone is under one roof. You can keep the first and gently decline the second.',
    '{support} से अपनापन बना रहता है, पर {friction} के कारण सबके जुटते ही पुराने ढर्रे लौट आते हैं। अपनापन रखते हुए भी उन ढर्रों से नरमी से हटा जा सकता है।',
  ),
  influences: {
    sun: text(
      'The family’s good name matters to you, and decisions tend to end up at your door. Home is calmer when someone else gets to be right now and then.',
      'परिवार का मान आपके लिए बड़ी बात है, और फ़ैसले घूम-फिरकर आपके पास आते हैं। कभी-कभी किसी और की बात ऊपर रहने दें, तो घर शांत रहता है।',
    ),
    moon: text(
      'You are the one who remembers what everyone likes to eat. Your mother’s influence runs deep, and when someone at home is upset you cannot settle either.',
      'किसे क्या खाना पसंद है, यह आपको ही याद रहता है। माँ का असर गहरा है, और घर में कोई उदास हो तो आपको भी चैन नहीं आता।',
    ),
    mars: text(
      'You defend your family against anyone and argue with them yourself. Repairs and projects give that energy somewhere useful to go.',
      'बाहर वालों के सामने परिवार की ढाल बनना और घर में उन्हीं से बहस करना, दोनों आपके हिस्से हैं। मरम्मत और घर के काम इस जोश को सही रास्ता देते हैं।',
    ),
    mercury: text(
      'You are the family’s messenger and its organiser of papers. You like a house with talk and books in it, and you settle quarrels by explaining each side to the other.',
      'परिवार के संदेश और काग़ज़ात आपके ही ज़िम्मे रहते हैं। आपको बातों और किताबों वाला घर भाता है, और झगड़े में दोनों पक्षों को समझाना आपका काम है।',
    ),
    jupiter: text(
      'You like an open house, with guests, festivals and elders given their place. Relatives bring their problems to you.',
      'आपको खुला घर भाता है, जहाँ मेहमान हों, त्योहार हों और बड़ों का मान हो। रिश्तेदार अपनी उलझनें आपके पास लाते हैं।',
    ),
    venus: text(
      'You make any place you live in gracious, and you are the family’s peacemaker. Raised voices at home spoil your whole day.',
      'रहने की कोई भी जगह आपके हाथों सँवर जाती है, और घर में सुलह कराना आपके हिस्से आता है। घर में ऊँची आवाज़ आपका पूरा दिन बिगाड़ देती है।',
    ),
    saturn: text(
      'You took on family duties early, in a home where love was done more than said. You are the dependable one, and are allowed to ask for help too.',
      'घर की ज़िम्मेदारियाँ आप पर जल्दी आईं, ऐसे माहौल में जहाँ प्यार कहा कम और निभाया ज़्यादा गया। सबका भरोसा आप पर है, पर मदद माँगने का हक़ आपका भी है।',
    ),
    rahu: text(
      'You want a different kind of home from the one you knew, and may move more than once to find it. Belonging comes from people sooner than from the address.',
      'आपको बचपन के घर से अलग तरह का घर चाहिए, और उसकी तलाश में ठिकाने बदल सकते हैं। अपनापन जगह से नहीं, लोगों से मिलेगा।',
    ),
    ketu: text(
      'You can feel like a fond visitor in your own family. A simple, uncluttered home suits you, and a regular call keeps the thread.',
      'अपने ही परिवार में कभी-कभी मेहमान जैसा लग सकता है। सादा, खुला घर आपको जँचता है, और नियम से किया एक फ़ोन डोर बनाए रखता है।',
    ),
  },
  lordHouses: {
    1: text(
      'You carry your upbringing with you, and the mood of the house tends to follow yours.',
      'परवरिश की छाप आप पर साफ़ है, और घर का मिज़ाज अक्सर आपके मिज़ाज से बनता है।',
    ),
    2: text(
      'The wider family stays closely involved, and its recipes, sayings and keepsakes pass through you.',
      'बड़ा परिवार क़रीब से जुड़ा रहता है, और उसके पकवान, कहावतें और निशानियाँ आपके ज़रिए आगे बढ़ती हैं।',
    ),
    3: text(
      'Siblings and neighbours are a large part of home for you, and you keep the ties alive by effort.',
      'भाई-बहन और पड़ोसी आपके घर का बड़ा हिस्सा हैं, और रिश्ते आपकी पहल से चलते हैं।',
    ),
    4: text(
      'Your roots go deep, and one place will probably always mean home.',
      'आपकी जड़ें गहरी हैं, और कोई एक जगह शायद हमेशा घर कहलाएगी।',
    ),
    5: text(
      'Home is happiest for you with children, study or music in it.',
      'घर में बच्चे, पढ़ाई या संगीत हो तो आपको सबसे ज़्यादा सुख मिलता है।',
    ),
    6: text(
      'You show love by taking on the chores, and small unfairnesses pile up unless you name them.',
      'आपका प्यार काम सँभालने में दिखता है, और छोटी नाइंसाफ़ियाँ कही न जाएँ तो जमा होती रहती हैं।',
    ),
    7: text(
      'Home is wherever your closest person is, and you shape it together.',
      'जहाँ आपका सबसे क़रीबी इंसान है वहीं घर है, और वह मिलकर ही बनता है।',
    ),
    8: text(
      'Your family leaves some things unspoken, and you are the one who senses them.',
      'परिवार में कुछ बातें अनकही रहती हैं, और उन्हें सबसे पहले आपका मन भाँपता है।',
    ),
    9: text(
      'Your parents’ values stay with you, even if you settle far from them.',
      'माता-पिता के संस्कार साथ रहते हैं, चाहे बसना उनसे दूर ही हो।',
    ),
    10: text(
      'Work and home spill into each other, and your success feels like the family’s.',
      'काम और घर एक-दूसरे में घुले रहते हैं, और आपकी सफलता पूरे परिवार की लगती है।',
    ),
    11: text(
      'Friends become family for you, and your home is a meeting place.',
      'दोस्त आपके लिए परिवार बन जाते हैं, और घर सबके मिलने का ठिकाना।',
    ),
    12: text(
      'You may make your home far from where you were born, and be fonder of family for the distance.',
      'आपका घर जन्मस्थान से दूर बस सकता है, और दूरी से परिवार का लगाव और बढ़ता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'Quarrels at home tend to mend, often around a festival or a shared meal.',
      'घर के मनमुटाव सुलझ जाते हैं, अक्सर किसी त्योहार या साथ के खाने पर।',
    ),
    saturn: text(
      'It makes home a place of duty, and you rest properly only when everyone else is seen to.',
      'इससे घर ज़िम्मेदारी की जगह बन जाता है, और आराम सबका काम निपटने के बाद ही मिलता है।',
    ),
    mars: text(
      'The day’s irritation tends to come out at home; ten minutes alone on arriving prevents most of it.',
      'दिन भर की झुँझलाहट घर पर निकलती है; लौटकर दस मिनट अकेले बिताने से वह काफ़ी टल जाती है।',
    ),
  },
  karaka: {
    strong: text(
      'You know how to comfort people, and you probably learned it from your mother.',
      'दिलासा देना आपको आता है, और यह शायद माँ से मिली सीख है।',
    ),
    weak: text(
      'You look after others more readily than you let them look after you.',
      'दूसरों का ख़याल रखना आपके लिए आसान है, अपना ख़याल रखवाना कठिन।',
    ),
  },
};
