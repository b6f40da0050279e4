import type { Element } from '../chart-lookup.js';
import type { LocalizedText } from '../source-schemas.js';
import { text } from './localized-text.js';

/** `allied`: fire with air, or earth with water. */
export type ElementRelation = 'same' | 'allied' | 'different';

export interface PairText {
  /** Follows `COUPLE_FRAMES.placement`, so it needs no name. */
  styles: Record<Element, LocalizedText>;
  relations: Record<ElementRelation, LocalizedText>;
}

export const PAIR_TEXTS: Record<'moon' | 'mercury' | 'venus' | 'mars', PairText> = {
  moon: {
    styles: {
      fire: text(
        'feelings come out at once and pass quickly, and comfort means encouragement.',
        'भावनाएँ तुरंत बाहर आती हैं और जल्दी उतर जाती हैं; दिलासे का मतलब है हौसला।',
      ),
      earth: text(
        'feelings are kept in hand, and comfort means practical help and no surprises.',
        'भावनाएँ क़ाबू में रहती हैं; दिलासे का मतलब है ठोस मदद और भरोसे की दिनचर्या।',
      ),
      air: text(
        'feelings are sorted out by talking, and comfort means being heard without drama.',
        'भावनाएँ बात करने से सुलझती हैं; दिलासे का मतलब है शांति से सुना जाना।',
      ),
      water: text(
        'feelings go deep and stay, and comfort means closeness before any solution.',
        'भावनाएँ गहरी उतरती और ठहरती हैं; दिलासे का मतलब है हल से पहले साथ।',
      ),
    },
    relations: {
      same: text(
        'You recognise each other’s moods without explanation. The catch is that you can sink together, so take turns being the steady one.',
        'एक-दूसरे का मूड बिना बताए समझ आता है। मुश्किल यह है कि दोनों साथ ही उदास हो सकते हैं, इसलिए सँभालने की बारी बाँट लें।',
      ),
      allied: text(
        'These two feed each other: what one offers by instinct is close to what the other needs, so bad days tend to be short.',
        'ये दोनों एक-दूसरे के पूरक हैं: एक जो सहज देता है, दूसरे को लगभग वही चाहिए; इसलिए बुरे दिन छोटे रहते हैं।',
      ),
      different: text(
        'Each of you tends to give the comfort you would want, which is not the one the other needs. One question solves most of it: “Shall I help, or just listen?”',
        'दोनों वही दिलासा देते हैं जो ख़ुद को चाहिए, जबकि दूसरे की ज़रूरत अलग है। एक सवाल ज़्यादातर बात सुलझा देता है: “मदद करूँ, या बस सुनूँ?”',
      ),
    },
  },
  mercury: {
    styles: {
      fire: text(
        'the conclusion comes first and the reasons later, with some volume.',
        'नतीजा पहले आता है, कारण बाद में, और आवाज़ में जोश रहता है।',
      ),
      earth: text(
        'talk is for settling specifics, such as who, when and how much.',
        'बातचीत ठोस बातें तय करने के लिए होती है: कौन, कब और कितना।',
      ),
      air: text(
        'thinking is done aloud, and an idea mentioned is not yet a plan.',
        'सोचना बोलते-बोलते होता है, और कही हुई हर बात योजना नहीं होती।',
      ),
      water: text(
        'tone counts for more than wording, and much is said by hints.',
        'शब्दों से ज़्यादा लहजा मायने रखता है, और बहुत कुछ इशारों में कहा जाता है।',
      ),
    },
    relations: {
      same: text(
        'You decide things in the same way, and quickly. You share the same blind spot too, so ask a third person before big choices.',
        'फ़ैसले एक ही ढंग से और जल्दी होते हैं। चूक भी दोनों से एक जैसी होती है, इसलिए बड़े फ़ैसले से पहले किसी तीसरे से पूछ लें।',
      ),
      allied: text(
        'One of you supplies what the other leaves out, so plans made together are better than either would make alone.',
        'जो एक से छूटता है, दूसरा जोड़ देता है; इसलिए मिलकर बनाई योजना अकेले की योजना से बेहतर बनती है।',
      ),
      different: text(
        'You can leave one conversation with two different agreements. End important talks by each saying what was decided.',
        'एक ही बातचीत से दोनों अलग-अलग नतीजा लेकर उठ सकते हैं। ज़रूरी बात के आख़िर में दोनों दोहरा लें कि तय क्या हुआ।',
      ),
    },
  },
  venus: {
    styles: {
      fire: text(
        'love is shown in surprises, outings and open admiration.',
        'प्यार अचानक के तोहफ़ों, सैर और खुली तारीफ़ में दिखता है।',
      ),
      earth: text(
        'love is shown in things done, remembered and provided.',
        'प्यार किए गए कामों, याद रखी बातों और पूरी की गई ज़रूरतों में दिखता है।',
      ),
      air: text(
        'love is shown in conversation, teasing and shared friends.',
        'प्यार बातों, नोकझोंक और साझा दोस्तों में दिखता है।',
      ),
      water: text(
        'love is shown in tenderness, private time and remembered dates.',
        'प्यार दुलार, एकांत के समय और याद रखी तारीख़ों में दिखता है।',
      ),
    },
    relations: {
      same: text(
        'You enjoy the same things, so affection seldom goes unnoticed, and leisure is easy to plan.',
        'दोनों की पसंद एक जैसी है, इसलिए स्नेह अनदेखा नहीं जाता और फ़ुरसत की योजना आसानी से बनती है।',
      ),
      allied: text(
        'Your tastes differ just enough to stay interesting, and each understands the other’s gestures.',
        'पसंद बस इतनी अलग है कि दिलचस्पी बनी रहे, और एक-दूसरे के इशारे समझ आते हैं।',
      ),
      different: text(
        'Either of you can be loving hard while the other feels overlooked. Now and then, use their way in place of your own.',
        'हो सकता है एक पूरे मन से प्यार जता रहा हो और दूसरे को कमी लगे। कभी-कभी अपने नहीं, उनके ढंग से जताएँ।',
      ),
    },
  },
  mars: {
    styles: {
      fire: text(
        'anger flares, is said, and is over.',
        'ग़ुस्सा भड़कता है, कह दिया जाता है और ख़त्म हो जाता है।',
      ),
      earth: text(
        'anger is slow to build, and then digs in.',
        'ग़ुस्सा धीरे चढ़ता है, पर फिर जम जाता है।',
      ),
      air: text(
        'anger turns into debate, with points and precedents.',
        'ग़ुस्सा बहस बन जाता है, दलीलों और मिसालों के साथ।',
      ),
      water: text(
        'anger goes quiet and waits to be noticed.',
        'ग़ुस्सा चुप हो जाता है और इंतज़ार करता है कि कोई पूछे।',
      ),
    },
    relations: {
      same: text(
        'You quarrel by the same rules, which is fair but can produce a long draw. Agree in a calm hour on who calls the break.',
        'दोनों के झगड़ने के नियम एक हैं, इसलिए बात बराबरी पर देर तक अटक सकती है। शांत समय में तय कर लें कि बहस रोकने की पहल कौन करेगा।',
      ),
      allied: text(
        'You keep a similar pace in a dispute, so quarrels usually get somewhere and clear the air.',
        'मतभेद में दोनों की रफ़्तार मिलती है, इसलिए बहस अक्सर किसी नतीजे पर पहुँचती है और मन साफ़ कर देती है।',
      ),
      different: text(
        'One of you is ready to talk before the other is. Naming a time, such as after dinner, serves both.',
        'एक बात करने को तैयार होता है, दूसरा अभी नहीं। कोई समय तय कर लेना, जैसे खाने के बाद, दोनों के काम आता है।',
      ),
    },
  },
};
