import type { LocalizedText } from '../source-schemas.js';
import type { YogaKey } from '../vocabulary.js';
import { text } from './localized-text.js';

interface YogaText {
  name: LocalizedText;
  meaning: LocalizedText;
}

/** The yogas that bear on one area of life. The Kundli lists the rest. */
export const YOGA_TEXTS = {
  ruchaka: {
    name: text('Ruchaka Yoga', 'रुचक योग'),
    meaning: text(
      'In an emergency you become calmer and clearer, and people look to you for the next move.',
      'संकट में आपका मन और शांत, और साफ़ हो जाता है, और लोग अगले क़दम के लिए आपकी ओर देखते हैं।',
    ),
  },
  bhadra: {
    name: text('Bhadra Yoga', 'भद्र योग'),
    meaning: text(
      'You can master a subject quickly and then explain it better than the person who taught you.',
      'किसी विषय को जल्दी साध लेना और फिर सिखाने वाले से बेहतर समझा देना आपका हुनर है।',
    ),
  },
  hamsa: {
    name: text('Hamsa Yoga', 'हंस योग'),
    meaning: text(
      'People credit you with fairness, and you lose sleep if you fall short of it.',
      'लोग आपको न्यायप्रिय मानते हैं, और उस कसौटी से चूकना आपको ख़ुद बेचैन करता है।',
    ),
  },
  malavya: {
    name: text('Malavya Yoga', 'मालव्य योग'),
    meaning: text(
      'You bring grace to shared life, and affection tends to stay with you once it has come.',
      'साथ के जीवन में आपसे सलीक़ा और मिठास आती है, और मिला हुआ स्नेह टिकता है।',
    ),
  },
  shasha: {
    name: text('Shasha Yoga', 'शश योग'),
    meaning: text(
      'You can organise many people over a long time, and authority comes to you through endurance.',
      'बहुत-से लोगों को लंबे समय तक साथ चलाना आपको आता है, और अधिकार टिके रहने से मिलता है।',
    ),
  },
  raja: {
    name: text('Raja Yoga', 'राजयोग'),
    meaning: text(
      'It joins a house of effort with a house of fortune, so your best openings tend to come in the periods of these planets.',
      'इसमें कर्म और भाग्य के भाव जुड़ते हैं, इसलिए सबसे अच्छे मौक़े अक्सर इन्हीं ग्रहों की दशा में आते हैं।',
    ),
  },
  dharmaKarmadhipati: {
    name: text('Dharma-Karmadhipati Yoga', 'धर्म-कर्माधिपति योग'),
    meaning: text(
      'Purpose and profession are linked for you: you go furthest in work you would defend at your own dinner table.',
      'आपके लिए उद्देश्य और पेशा जुड़े हैं: सबसे आगे वही काम ले जाता है जिस पर अपनों के बीच गर्व हो।',
    ),
  },
  amala: {
    name: text('Amala Yoga', 'अमला योग'),
    meaning: text(
      'Its name means spotless: a reputation for straight dealing is what brings you work.',
      'अमला यानी बेदाग़: साफ़ व्यवहार की साख ही आपके पास काम लाती है।',
    ),
  },
  dhana: {
    name: text('Dhana Yoga', 'धन योग'),
    meaning: text(
      'It links your talents with your earnings, so getting better at what you do tends to show in what you make.',
      'यह आपके हुनर को कमाई से जोड़ता है, इसलिए काम में निखार का असर आमदनी में दिखता है।',
    ),
  },
  lakshmi: {
    name: text('Lakshmi Yoga', 'लक्ष्मी योग'),
    meaning: text(
      'Tradition reads it as ease that comes through good conduct; you are at your best with money when it is shared.',
      'परंपरा इसे अच्छे आचरण से आने वाली समृद्धि मानती है; बाँटने से आपका संतोष बढ़ता है।',
    ),
  },
  vasumati: {
    name: text('Vasumati Yoga', 'वसुमती योग'),
    meaning: text(
      'Your means tend to grow with age and by your own effort, and you dislike depending on anyone.',
      'साधन उम्र और अपनी मेहनत के साथ बढ़ते हैं, और किसी पर निर्भर रहना आपको नहीं भाता।',
    ),
  },
  chandraMangala: {
    name: text('Chandra-Mangala Yoga', 'चंद्र-मंगल योग'),
    meaning: text(
      'You have an earner’s instinct: when you feel insecure, you go out and do something about it.',
      'कमाने की सहज लगन आपमें है: तंगी की आहट होते ही आपकी मेहनत बढ़ जाती है।',
    ),
  },
  sunapha: {
    name: text('Sunapha Yoga', 'सुनफा योग'),
    meaning: text(
      'What you have earned yourself gives you a satisfaction that no gift can.',
      'अपनी कमाई का संतोष आपको किसी तोहफ़े से नहीं मिल सकता।',
    ),
  },
  saraswati: {
    name: text('Saraswati Yoga', 'सरस्वती योग'),
    meaning: text(
      'Learning and expression go together in you, in words, music or both.',
      'आपमें विद्या और अभिव्यक्ति साथ चलती हैं, शब्दों में, संगीत में या दोनों में।',
    ),
  },
  budhaditya: {
    name: text('Budhaditya Yoga', 'बुधादित्य योग'),
    meaning: text(
      'You take pride in knowing your subject, and think best when asked a direct question.',
      'अपने विषय की जानकारी पर आपको गर्व रहता है, और सीधा सवाल सामने हो तो दिमाग़ सबसे अच्छा चलता है।',
    ),
  },
  gajakesari: {
    name: text('Gajakesari Yoga', 'गजकेसरी योग'),
    meaning: text(
      'It gives you perspective: after the first shock you ask what can be learned, and others borrow that steadiness.',
      'इससे नज़रिया बड़ा रहता है: पहले झटके के बाद मन पूछता है कि इससे क्या सीखें, और दूसरों को भी इसी से हिम्मत मिलती है।',
    ),
  },
  anapha: {
    name: text('Anapha Yoga', 'अनफा योग'),
    meaning: text(
      'You have an inner reserve, and can enjoy your own company without feeling lonely.',
      'आपका मन अपने आप में भरा-पूरा है, और अकेले रहना अकेलापन नहीं लगता।',
    ),
  },
  durudhara: {
    name: text('Durudhara Yoga', 'दुरुधरा योग'),
    meaning: text(
      'Your Moon has company on both sides, and you are seldom without someone to turn to.',
      'आपके चंद्रमा के दोनों ओर ग्रह हैं, और मन की बात कहने को कोई न कोई मिल ही जाता है।',
    ),
  },
  kemadruma: {
    name: text('Kemadruma Yoga', 'केमद्रुम योग'),
    meaning: text(
      'You can feel alone even among people. It makes you self-reliant, and it eases when you keep standing dates with a friend or two.',
      'लोगों के बीच भी अकेलापन लग सकता है। इससे आत्मनिर्भरता आती है, और एक-दो दोस्तों से नियम से मिलने पर यह हल्का हो जाता है।',
    ),
  },
  shakata: {
    name: text('Shakata Yoga', 'शकट योग'),
    meaning: text(
      'Your spirits turn like a cartwheel, down and then up again, so a low day is a poor guide to next month.',
      'आपका उत्साह पहिए की तरह नीचे जाकर फिर ऊपर आता है, इसलिए एक उदास दिन से अगले महीने का अंदाज़ा न लगाएँ।',
    ),
  },
  shubhaKartari: {
    name: text('Shubha Kartari Yoga', 'शुभ कर्तरी योग'),
    meaning: text(
      'Gentle planets stand on both sides of your 1st house, and people are inclined to look out for you.',
      'आपके पहले भाव के दोनों ओर शुभ ग्रह हैं, और लोग सहज ही आपका ख़याल रखते हैं।',
    ),
  },
  papaKartari: {
    name: text('Papa Kartari Yoga', 'पाप कर्तरी योग'),
    meaning: text(
      'You can feel pressed by demands from both sides, and it has made you good at working with little room.',
      'दोनों ओर से ज़िम्मेदारियों का दबाव लग सकता है, और इसी ने आपको कम गुंजाइश में काम निकालना सिखाया है।',
    ),
  },
  harsha: {
    name: text('Harsha Yoga', 'हर्ष योग'),
    meaning: text(
      'Difficult workplaces tend to end up as your advantage, because you outlast the difficulty.',
      'कठिन माहौल आख़िर में आपके हक़ में जाता है, क्योंकि आपका सब्र मुश्किल से लंबा चलता है।',
    ),
  },
  vimala: {
    name: text('Vimala Yoga', 'विमल योग'),
    meaning: text(
      'You need less than most people to feel content, and that is a kind of freedom.',
      'संतोष के लिए आपको औरों से कम चाहिए, और यह भी एक आज़ादी है।',
    ),
  },
  guruChandala: {
    name: text('Guru Chandala Yoga', 'गुरु चांडाल योग'),
    meaning: text(
      'Despite its harsh name, it marks someone who questions received wisdom and has to find their own.',
      'नाम भले कठोर हो, यह ऐसे मन का संकेत है जो चली आ रही बातों पर सवाल करता है और अपना सच ख़ुद खोजता है।',
    ),
  },
} satisfies Partial<Record<YogaKey, YogaText>>;

export type InterpretedYoga = keyof typeof YOGA_TEXTS;
