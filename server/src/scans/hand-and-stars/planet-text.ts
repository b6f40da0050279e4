import type { MountPlanet } from '../../palm/analysis-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';
import type { StrengthLevel } from '../reading/strength.js';

interface PlanetTexts {
  /** What the planet's level in the chart says. It follows a connective such as "and". */
  chart: Record<StrengthLevel, LocalizedText>;
  /** Advice when only the mount, or only the planet, has the high level. */
  handLeads: LocalizedText;
  chartLeads: LocalizedText;
}

export const PLANET_TEXTS: Record<MountPlanet, PlanetTexts> = {
  jupiter: {
    chart: {
      low: text(
        'conviction comes to you from experience, not from the start',
        'आपका आत्मविश्वास जन्म से नहीं, अनुभव से बनता है',
      ),
      average: text(
        'your judgement is sound when you give it time',
        'समय लेकर किए गए आपके फ़ैसले सही बैठते हैं',
      ),
      high: text(
        'good judgement and a gift for guiding others come naturally',
        'सही समझ और राह दिखाने का गुण आपमें सहज है',
      ),
    },
    handLeads: text(
      'Your ambition runs ahead of your preparation, so a mentor is worth more to you than a title.',
      'आपकी महत्वाकांक्षा तैयारी से आगे चलती है, इसलिए पद से ज़्यादा एक अच्छा मार्गदर्शक आपके काम आएगा।',
    ),
    chartLeads: text(
      'You know more than you let on. Offer your view once before you are asked.',
      'आपकी समझ उससे ज़्यादा है जितनी सामने आती है। कभी बिना पूछे भी अपनी राय रखकर देखें।',
    ),
  },
  saturn: {
    chart: {
      low: text('routine takes you some effort to keep', 'नियम से चलने में आपको थोड़ा ज़ोर लगाना पड़ता है'),
      average: text(
        'steady effort brings you steady results',
        'लगातार मेहनत का फल आपको बराबर मिलता है',
      ),
      high: text('you have the staying power for long tasks', 'लंबे कामों में टिके रहने की ताक़त आपमें है'),
    },
    handLeads: text(
      'Your discipline is self-taught. Plan your rest as carefully as your work.',
      'अनुशासन आपने ख़ुद सीखा है। काम की तरह आराम का समय भी तय रखें।',
    ),
    chartLeads: text(
      'You can carry more than you take on. One long project would show it.',
      'आपमें अभी से बड़ी ज़िम्मेदारी उठाने की क्षमता है। कोई एक लंबा काम हाथ में लेकर देखें।',
    ),
  },
  sun: {
    chart: {
      low: text(
        'confidence grows in you quietly, one result at a time',
        'आपका आत्मबल एक-एक कामयाबी के साथ चुपचाप बढ़ता है',
      ),
      average: text(
        'you are sure of yourself on familiar ground',
        'जाने-पहचाने काम में आपको ख़ुद पर पूरा भरोसा रहता है',
      ),
      high: text(
        'you have a natural authority that people notice',
        'आपमें एक सहज रौब है जो लोगों की नज़र में आता है',
      ),
    },
    handLeads: text(
      'You look surer than you sometimes feel. Keep a record of what you have finished.',
      'बाहर दिखने वाला भरोसा कभी-कभी भीतर से ज़्यादा होता है। अपने पूरे किए कामों का हिसाब रखें।',
    ),
    chartLeads: text(
      'You hold back from attention that you could handle well. Put your name to your work.',
      'जिस पहचान के आप हक़दार हैं, उससे कतराएँ नहीं। अपने काम के साथ अपना नाम भी आने दें।',
    ),
  },
  mercury: {
    chart: {
      low: text(
        'your thoughts need time before they become words',
        'आपके विचारों को शब्द बनने में थोड़ा समय लगता है',
      ),
      average: text(
        'you learn and explain at a practical pace',
        'सीखने और समझाने में आपकी रफ़्तार संतुलित है',
      ),
      high: text(
        'your mind is quick with language and numbers',
        'भाषा और हिसाब में आपका दिमाग़ तेज़ चलता है',
      ),
    },
    handLeads: text(
      'You can talk faster than you have checked. Read an important message twice before sending it.',
      'कभी-कभी बात जाँच से पहले निकल जाती है। ज़रूरी संदेश भेजने से पहले दो बार पढ़ लें।',
    ),
    chartLeads: text(
      'Your thinking is sharper than people get to hear. Writing may be your best way to show it.',
      'आपकी सोच उससे पैनी है जितनी लोग सुन पाते हैं। लिखकर कहना आपके लिए सबसे अच्छा रास्ता हो सकता है।',
    ),
  },
  venus: {
    chart: {
      low: text(
        'ease in relationships is something you learn with care',
        'रिश्तों की सहजता आपको धीरे-धीरे सीखकर मिलती है',
      ),
      average: text(
        'affection and comfort have a settled place in your life',
        'स्नेह और सुख की आपके जीवन में अपनी सधी हुई जगह है',
      ),
      high: text(
        'charm and a feeling for beauty come easily to you',
        'आकर्षण और सुंदरता की समझ आपमें सहज है',
      ),
    },
    handLeads: text(
      'You give warmth more readily than you ask for it. Say what you would like in return.',
      'स्नेह देना आपके लिए माँगने से आसान है। अपनी चाह भी खुलकर कहें।',
    ),
    chartLeads: text(
      'You feel more than you show. A small gesture from you goes a long way.',
      'आपके मन में उससे ज़्यादा स्नेह है जितना दिखता है। आपकी छोटी-सी पहल भी बहुत असर करेगी।',
    ),
  },
  mars: {
    chart: {
      low: text(
        'your drive comes in waves and needs a clear aim',
        'आपका जोश लहरों में आता है और उसे साफ़ लक्ष्य चाहिए',
      ),
      average: text(
        'you find courage when the moment asks for it',
        'मौक़ा आने पर आपमें हिम्मत आ ही जाती है',
      ),
      high: text(
        'you have drive to spare and act without delay',
        'आपमें भरपूर जोश है और काम टालना आपको पसंद नहीं',
      ),
    },
    handLeads: text(
      'You push on by willpower. Choose the few contests that deserve it.',
      'आपका काम इच्छाशक्ति के बल पर चलता है। उसे वहीं लगाएँ जहाँ सच में ज़रूरत हो।',
    ),
    chartLeads: text(
      'There is more fight in you than you use. Give it an outlet, such as a sport or a hard goal.',
      'आपका काफ़ी जोश अभी इस्तेमाल नहीं होता। उसे किसी खेल या कठिन लक्ष्य में लगाएँ।',
    ),
  },
  moon: {
    chart: {
      low: text(
        'your mood answers quickly to your surroundings',
        'आपके मन पर आसपास के माहौल का असर जल्दी होता है',
      ),
      average: text(
        'your feelings settle again soon after a stir',
        'हलचल के बाद आपका मन जल्दी सँभल जाता है',
      ),
      high: text(
        'you have a calm, receptive mind that puts others at ease',
        'आपका मन शांत और खुला है, जिससे दूसरों को भी सुकून मिलता है',
      ),
    },
    handLeads: text(
      'Your imagination can run ahead of the facts. Put it on paper, where it becomes useful.',
      'आपकी कल्पना कभी-कभी हक़ीक़त से आगे दौड़ती है। उसे काग़ज़ पर उतारें, वहीं वह काम की बनेगी।',
    ),
    chartLeads: text(
      'Your first feeling about a person or plan is better than you credit. Note it, then check it.',
      'किसी इंसान या योजना पर आपकी पहली राय अक्सर ठीक होती है। उसे याद रखें, फिर परखें।',
    ),
  },
};
