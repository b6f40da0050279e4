import type { MountPlanet } from '../../palm/analysis-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';
import type { StrengthLevel } from './strength.js';

export const MOUNT_TEXTS: Record<MountPlanet, Record<StrengthLevel, LocalizedText>> = {
  jupiter: {
    low: text(
      'You would rather guide from the side than stand in front.',
      'आगे खड़े होने के बजाय साथ रहकर राह दिखाना आपको ज़्यादा भाता है।',
    ),
    average: text(
      'You take the lead when it is needed and hand it back easily.',
      'ज़रूरत पर कमान सँभालना और फिर सहजता से सौंप देना आपको आता है।',
    ),
    high: text(
      'You aim high, and people look to you for direction.',
      'आपके लक्ष्य ऊँचे हैं और लोग सलाह के लिए आपकी ओर देखते हैं।',
    ),
  },
  saturn: {
    low: text(
      'You work best with freedom and few rules.',
      'कम बंदिशों और खुले माहौल में आपका काम सबसे अच्छा होता है।',
    ),
    average: text(
      'You keep your commitments and still know when to stop for the day.',
      'आपको ज़िम्मेदारी निभाना भी आता है और समय पर रुकना भी।',
    ),
    high: text(
      'You are patient and thorough, and comfortable working alone.',
      'आपमें धीरज और बारीकी है, और अकेले काम करना आपको नहीं खलता।',
    ),
  },
  sun: {
    low: text(
      'You let your work speak and do not chase attention.',
      'आपका काम बोलता है; दिखावे की चाह आपमें कम है।',
    ),
    average: text(
      'You enjoy being appreciated but do not depend on it.',
      'तारीफ़ आपको अच्छी लगती है, पर आपका काम उसके भरोसे नहीं चलता।',
    ),
    high: text(
      'You have flair, and like to put your own stamp on things.',
      'आपका अपना एक अंदाज़ है, जो आपके हर काम में झलकता है।',
    ),
  },
  mercury: {
    low: text(
      'You listen first and choose your words with care.',
      'पहले सुनना और फिर तौलकर बोलना आपका तरीक़ा है।',
    ),
    average: text(
      'You explain things clearly once you know your subject.',
      'विषय समझ में आ जाए तो उसे साफ़-साफ़ समझाना आपको आता है।',
    ),
    high: text(
      'You are quick with words and good at striking a deal.',
      'आपमें हाज़िरजवाबी है और बात बनाना आपको ख़ूब आता है।',
    ),
  },
  venus: {
    low: text(
      'Your tastes are simple and your affection is quiet.',
      'आपकी पसंद सादी है और आपका स्नेह शांत।',
    ),
    average: text(
      'You enjoy comfort and company in good measure.',
      'आराम और अपनों का साथ, दोनों आपको संतुलन में अच्छे लगते हैं।',
    ),
    high: text(
      'You are warm and generous, with a love of music, food and good company.',
      'आपमें गर्मजोशी और उदारता है; संगीत, स्वाद और अच्छी संगत आपको खींचते हैं।',
    ),
  },
  mars: {
    low: text(
      'You prefer finding a way round to meeting a quarrel head on.',
      'टकराने के बजाय बीच का रास्ता निकालना आपको बेहतर लगता है।',
    ),
    average: text(
      'You stand firm on what matters and let the rest go.',
      'ज़रूरी बात पर डटे रहना और बाक़ी को जाने देना आपको आता है।',
    ),
    high: text(
      'You keep your nerve under pressure and do not give up easily.',
      'दबाव में भी आपका हौसला बना रहता है और हार मानना आपके स्वभाव में नहीं।',
    ),
  },
  moon: {
    low: text(
      'You keep your feet on the ground and like things spelled out.',
      'आपकी सोच ज़मीनी है और आपको साफ़-सीधी बात पसंद है।',
    ),
    average: text(
      'You have imagination, and you put it to practical use.',
      'आपमें कल्पना है और उसे काम में लगाने की समझ भी।',
    ),
    high: text(
      'Your imagination is vivid and your hunches are worth hearing.',
      'आपकी कल्पना गहरी है और आपके मन की आवाज़ सुनने लायक़ होती है।',
    ),
  },
};
