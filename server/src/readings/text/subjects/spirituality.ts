import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const spirituality: SubjectText = {
  topic: text('faith and purpose', 'आस्था और जीवन के उद्देश्य'),
  verdicts: {
    supportive: text(
      'Faith, in whatever form, comes naturally to you and holds you up in hard times.',
      'आस्था, जिस भी रूप में हो, आपके लिए सहज है और कठिन समय में थामे रखती है।',
    ),
    mixed: text(
      'You believe and you question, and your path has room for both.',
      'आपमें श्रद्धा भी है और सवाल भी, और आपकी राह में दोनों की जगह है।',
    ),
    demanding: text(
      'You cannot take a belief second-hand. What you end up trusting will be what you have tested.',
      'सुनी-सुनाई आस्था आपके गले नहीं उतरती। भरोसा उसी पर टिकेगा जिसे आपने ख़ुद परखा हो।',
    ),
  },
  conflict: text(
    '{Support} inclines you to trust and {friction} to doubt. A small daily practice suits that mix better than a grand vow.',
    '{support} से श्रद्धा जागती है और {friction} से संदेह। ऐसे मन को बड़े संकल्प से ज़्यादा रोज़ का छोटा अभ्यास जँचता है।',
  ),
  influences: {
    sun: text(
      'Your religion is integrity. A few minutes at sunrise suit you better than a crowd.',
      'आपका धर्म ईमान है। भीड़ से ज़्यादा सूर्योदय के कुछ मिनट आपको जँचते हैं।',
    ),
    moon: text(
      'Yours is the path of devotion: song, a lamp, the customs your mother kept.',
      'आपकी राह भक्ति की है: भजन, दीया और माँ से मिले रीति-रिवाज।',
    ),
    mars: text(
      'You need a practice with effort in it, such as yoga, a long pilgrimage on foot or work for a cause.',
      'आपको मेहनत वाली साधना चाहिए, जैसे योग, पैदल तीर्थ या किसी उद्देश्य के लिए श्रम।',
    ),
    mercury: text(
      'You reach faith by understanding. Reading a text with its commentary is prayer for you.',
      'आपकी आस्था समझ से आती है। किसी ग्रंथ को टीका के साथ पढ़ना ही आपकी पूजा है।',
    ),
    jupiter: text(
      'A living tradition and a real teacher suit you, and in time you pass on what you were given.',
      'जीवित परंपरा और सच्चा गुरु आपको जँचते हैं, और समय के साथ पाया हुआ आगे बाँटना भी।',
    ),
    venus: text(
      'You find the sacred through beauty: music, flowers, a well-kept shrine.',
      'आपको ईश्वर सुंदरता में मिलता है: संगीत, फूल, सजा हुआ पूजा-घर।',
    ),
    saturn: text(
      'Service and regularity are your way. Your faith deepens with age and needs no display.',
      'सेवा और नियम आपकी राह हैं। आस्था उम्र के साथ गहराती है और उसे दिखावा नहीं चाहिए।',
    ),
    rahu: text(
      'You look beyond the tradition you were born in. Take your time over any teacher who promises a shortcut.',
      'आपकी खोज जन्म की परंपरा से आगे जाती है। छोटा रास्ता बताने वाले गुरु को परखने में समय लें।',
    ),
    ketu: text(
      'Silence teaches you more than ritual does, and meditation can feel like something remembered.',
      'कर्मकांड से ज़्यादा मौन आपको सिखाता है, और ध्यान किसी भूली हुई चीज़ के याद आने जैसा लगता है।',
    ),
  },
  lordHouses: {
    1: text(
      'Your beliefs show in how you carry yourself more than in what you profess.',
      'आपकी आस्था कहने से ज़्यादा आचरण में दिखती है।',
    ),
    2: text(
      'Chanting, recitation and family observances are your way in.',
      'जप, पाठ और परिवार के व्रत-त्योहार आपका द्वार हैं।',
    ),
    3: text(
      'You find meaning by writing, singing or walking to it.',
      'लिखने, गाने या चलने में आपको अर्थ मिलता है।',
    ),
    4: text(
      'A corner at home does more for you than a famous temple.',
      'किसी बड़े मंदिर से ज़्यादा घर का एक कोना आपको शांति देता है।',
    ),
    5: text('Mantra and study bear fruit quickly for you.', 'मंत्र और स्वाध्याय आपके लिए जल्दी फलते हैं।'),
    6: text(
      'Being useful to someone in difficulty is your truest practice.',
      'मुश्किल में किसी के काम आना आपकी सबसे सच्ची साधना है।',
    ),
    7: text('You grow through a companion on the path.', 'राह में कोई साथी हो तो आपकी साधना बढ़ती है।'),
    8: text(
      'Upheavals deepen your faith, and hidden subjects draw you.',
      'उथल-पुथल से आपकी आस्था गहराती है, और गूढ़ विषय खींचते हैं।',
    ),
    9: text(
      'Guidance tends to be there when you ask for it.',
      'माँगने पर मार्गदर्शन आपको मिल ही जाता है।',
    ),
    10: text(
      'Doing your work rightly is your form of worship.',
      'अपना काम ठीक से करना ही आपकी पूजा है।',
    ),
    11: text('A community of fellow seekers keeps you going.', 'सत्संग से आपकी लगन बनी रहती है।'),
    12: text(
      'Retreats and solitude renew you, and letting go comes more easily with practice.',
      'एकांत और आश्रम आपको नया कर देते हैं, और अभ्यास से छोड़ना आसान होता जाता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'The right book or teacher tends to reach you when you are ready.',
      'सही किताब या गुरु सही समय पर आप तक पहुँच जाते हैं।',
    ),
    saturn: text(
      'It brings dry spells, and the practice you keep through them is the one that lasts.',
      'इससे नीरस दौर आते हैं, और उनमें जो अभ्यास बना रहे वही टिकता है।',
    ),
    mars: text(
      'It makes you argue for your beliefs, sometimes with your elders.',
      'इससे अपनी मान्यताओं पर बहस होती है, कभी बड़ों से भी।',
    ),
  },
  karaka: {
    strong: text('You can tell wisdom from performance.', 'ज्ञान और दिखावे का फ़र्क़ आपको समझ आता है।'),
    weak: text(
      'Teachers may disappoint you, so trust the teaching more than the person.',
      'गुरुओं से निराशा हो सकती है, इसलिए व्यक्ति से ज़्यादा सीख पर भरोसा रखें।',
    ),
  },
};
