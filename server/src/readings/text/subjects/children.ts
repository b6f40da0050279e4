import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const children: SubjectText = {
  topic: text('your bond with children', 'बच्चों से आपके रिश्ते'),
  verdicts: {
    supportive: text(
      'A chart describes your way with children, never whether you will have them. Yours is an easy, encouraging one.',
      'कुंडली से बच्चों के साथ आपका ढंग समझ आता है, संतान होगी या नहीं यह नहीं। आपका ढंग सहज और हौसला देने वाला है।',
    ),
    mixed: text(
      'A chart describes your way with children, never whether you will have them. Yours mixes warmth with high hopes.',
      'कुंडली से बच्चों के साथ आपका ढंग समझ आता है, संतान होगी या नहीं यह नहीं। आपके ढंग में दुलार भी है और ऊँची उम्मीदें भी।',
    ),
    demanding: text(
      'A chart describes your way with children, never whether you will have them. You take the responsibility to heart, and worry more than you need to.',
      'कुंडली से बच्चों के साथ आपका ढंग समझ आता है, संतान होगी या नहीं यह नहीं। यह ज़िम्मेदारी आपके दिल के क़रीब है, और चिंता ज़रूरत से ज़्यादा रहती है।',
    ),
  },
  conflict: text(
    '{Support} makes you enjoy them, and {friction} makes you correct them. Children take the second well when they have had plenty of the first.',
    '{support} से उनके साथ आनंद आता है और {friction} से टोकने का मन होता है। दुलार भरपूर मिले तो बच्चे टोकना भी मान लेते हैं।',
  ),
  influences: {
    sun: text(
      'You lead by example and are openly proud of them. Leave room for a child whose talents differ from yours.',
      'मिसाल बनकर सिखाना और उन पर खुलकर गर्व करना आपका ढंग है। उस बच्चे के लिए भी जगह रखें जिसका हुनर आपसे अलग हो।',
    ),
    moon: text(
      'You sense what a child needs before it is said. Letting them struggle a little is the harder part.',
      'बच्चे की ज़रूरत आपको कहने से पहले समझ आ जाती है। कठिन है तो उसे थोड़ा ख़ुद जूझने देना।',
    ),
    mars: text(
      'You are a fierce protector and a good playmate, with a short fuse at homework time.',
      'बचाव में सबसे आगे और खेल में पूरा साथ, पर होमवर्क के समय आपका सब्र जल्दी चुकता है।',
    ),
    mercury: text(
      'You talk to children as equals and welcome their questions, so they tell you things.',
      'बच्चों से बराबरी की बात और उनके सवालों का स्वागत आपका ढंग है, इसलिए वे आपसे खुलते हैं।',
    ),
    jupiter: text(
      'You are a natural teacher, more concerned with their values than their marks.',
      'सिखाना आपके स्वभाव में है, और अंकों से ज़्यादा फ़िक्र उनके संस्कारों की रहती है।',
    ),
    venus: text(
      'You fill their days with treats, music and affection, and find the word no difficult.',
      'उनके दिन लाड़, संगीत और छोटी ख़ुशियों से भरना आपको भाता है; “नहीं” कहना कठिन लगता है।',
    ),
    saturn: text(
      'You give children order and dependability. They value it later; for now they need the praise said aloud.',
      'आपसे बच्चों को अनुशासन और भरोसा मिलता है। इसकी क़द्र वे बाद में करेंगे; अभी उन्हें तारीफ़ सुननी है।',
    ),
    rahu: text(
      'You want them to have every chance you lacked. Check now and then that the dream is theirs too.',
      'आपकी चाह है कि उन्हें हर वह मौक़ा मिले जो आपको नहीं मिला। बीच-बीच में देख लें कि सपना उनका भी है।',
    ),
    ketu: text(
      'You let children be themselves, which is rare. Make sure they do not mistake it for distance.',
      'बच्चों को उनके जैसा रहने देना आपकी ख़ूबी है। बस वे इसे दूरी न समझ लें।',
    ),
  },
  lordHouses: {
    1: text(
      'They copy what you do far more than what you say.',
      'वे आपके कहे से ज़्यादा आपके किए की नक़ल करते हैं।',
    ),
    2: text(
      'Mealtimes and family stories are where you pass things on.',
      'आपकी सीख खाने के समय और परिवार के क़िस्सों में उन तक पहुँचती है।',
    ),
    3: text(
      'You connect by making and doing things together.',
      'साथ मिलकर कुछ बनाने और करने से जुड़ाव बढ़ता है।',
    ),
    4: text(
      'Your gift to them is a home that feels safe.',
      'उनके लिए आपका तोहफ़ा है ऐसा घर जहाँ डर न लगे।',
    ),
    5: text(
      'You have not forgotten how to play, and they can tell.',
      'खेलना आपको आज भी आता है, और बच्चे यह भाँप लेते हैं।',
    ),
    6: text(
      'Your love takes the form of routines and errands; keep some time with no task in it.',
      'आपका प्यार दिनचर्या और भागदौड़ में दिखता है; कुछ समय बिना किसी काम का भी रखें।',
    ),
    7: text(
      'Things go best when the adults agree first and speak with one voice.',
      'बड़े पहले आपस में सहमत हों, तो बात सबसे अच्छी बनती है।',
    ),
    8: text(
      'You notice what they hide, and they open up when not questioned.',
      'जो वे छिपाते हैं वह आपको दिख जाता है, और वे तब खुलते हैं जब पूछताछ न हो।',
    ),
    9: text(
      'Travel, stories and tradition are what you most want to hand on.',
      'यात्राएँ, कथाएँ और परंपरा ही वह विरासत है जो आपको सौंपनी है।',
    ),
    10: text(
      'You take pride in their achievements, and they need to know the love does not depend on them.',
      'उनकी उपलब्धियों पर आपको गर्व होता है; उन्हें पता रहे कि प्यार इन पर टिका नहीं।',
    ),
    11: text(
      'The bond turns into friendship as they grow.',
      'उनके बड़े होने के साथ रिश्ता दोस्ती में बदलता है।',
    ),
    12: text(
      'You give quietly, and can stay close to them across any distance.',
      'आपका देना चुपचाप होता है, और दूरी में भी जुड़ाव बना रहता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'It adds patience, and the young come to you for guidance.',
      'इससे धीरज मिलता है, और छोटे आपसे राह पूछते हैं।',
    ),
    saturn: text(
      'It makes you feel answerable for everything, including what is not in your hands.',
      'इससे हर बात की जवाबदेही अपनी लगती है, उसकी भी जो आपके हाथ में नहीं।',
    ),
    mars: text(
      'It brings contests of will, which a choice between two options often ends.',
      'इससे ज़िद की टक्कर होती है; दो विकल्प देकर चुनने देना अक्सर उसे ख़त्म कर देता है।',
    ),
  },
  karaka: {
    strong: text(
      'You can see the person a child is becoming, and that keeps small troubles small.',
      'बच्चा आगे क्या बन रहा है, यह आपको दिखता है; इससे छोटी परेशानियाँ छोटी ही रहती हैं।',
    ),
    weak: text(
      'You second-guess your own guidance. It is better than you think.',
      'अपनी दी हुई सीख पर आपको शक रहता है। वह आपके अंदाज़े से बेहतर है।',
    ),
  },
};
