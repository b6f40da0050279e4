import type { HandShape } from '../../palm/analysis-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';

export const HAND_SHAPE_TEXTS: Record<HandShape['element'], LocalizedText> = {
  earth: text(
    'A square palm with short fingers makes an earth hand. You trust what you can see and build, prefer doing to discussing, and are the one others lean on when things get busy.',
    'चौकोर हथेली और छोटी उँगलियों से पृथ्वी तत्व का हाथ बनता है। आपका भरोसा ठोस चीज़ों पर है, बातों से ज़्यादा आपको काम पसंद है, और मुश्किल घड़ी में लोग आपका सहारा लेते हैं।',
  ),
  air: text(
    'A square palm with long fingers makes an air hand. You are curious, notice details, and understand a thing best by talking it through.',
    'चौकोर हथेली और लंबी उँगलियों से वायु तत्व का हाथ बनता है। आपमें जिज्ञासा है, बारीकियाँ आपकी नज़र से नहीं छूटतीं, और बातचीत से ही कोई बात आपको सबसे अच्छी समझ आती है।',
  ),
  fire: text(
    'A long palm with short fingers makes a fire hand. You see the whole picture quickly, like to begin things, and carry others along with your enthusiasm.',
    'लंबी हथेली और छोटी उँगलियों से अग्नि तत्व का हाथ बनता है। पूरी तस्वीर आपको जल्दी समझ आती है, पहल करना आपको भाता है, और आपका जोश दूसरों को भी साथ ले लेता है।',
  ),
  water: text(
    'A long palm with long fingers makes a water hand. You pick up the mood of a room, have a rich inner world, and do your best work in calm surroundings.',
    'लंबी हथेली और लंबी उँगलियों से जल तत्व का हाथ बनता है। माहौल का मिज़ाज आपको तुरंत महसूस हो जाता है, आपकी कल्पना गहरी है, और शांत जगह में आपका काम सबसे अच्छा होता है।',
  ),
};
