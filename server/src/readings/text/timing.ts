import { text } from './localized-text.js';

export const TIMING_FRAMES = {
  best: text(
    'For {topic}, the best-supported stretch ahead is {start} to {end}.',
    '{topic} के लिए आगे सबसे अनुकूल समय {start} से {end} तक है।',
  ),
  bestRunning: text(
    'For {topic}, you are in a supported stretch now, until {end}.',
    '{topic} के लिए अनुकूल समय अभी चल रहा है और {end} तक रहेगा।',
  ),
  inYear: text(
    'From {start} to {end}, your chart supports {topic}.',
    '{start} से {end} तक का समय {topic} के लिए अनुकूल है।',
  ),
  earlier: text(
    'An earlier opening runs from {start} to {end}.',
    'इससे पहले एक मौक़ा {start} से {end} तक है।',
  ),
  later: text('Another runs from {start} to {end}.', 'एक और दौर {start} से {end} तक है।'),
  noneInYear: text(
    '{Year} has no marked window for {topic}, which does not rule anything out.',
    '{year} में {topic} के लिए कोई ख़ास दौर नहीं दिखता, पर इससे कोई रास्ता बंद नहीं होता।',
  ),
  dashaAndJupiter: text(
    'The antardasha of {planet} bears on this matter, and Jupiter backs it from {sign}.',
    'तब {planet} की अंतर्दशा इस विषय से जुड़ती है, और गुरु {sign} राशि से साथ देता है।',
  ),
  jupiterOnly: text(
    'Jupiter backs the matter from {sign}.',
    'तब गुरु {sign} राशि से इस विषय का साथ देता है।',
  ),
  lordDasha: text(
    'That is the antardasha of {planet}, which rules {house}.',
    'यह {planet} की अंतर्दशा है, जो {house} का स्वामी है।',
  ),
  occupantDasha: text(
    'That is the antardasha of {planet}, which sits in {house}.',
    'यह {planet} की अंतर्दशा है, जो {house} में बैठा है।',
  ),
  jupiterTransit: text('Jupiter is then passing through {house}.', 'तब गुरु {house} से गुज़रता है।'),
  jupiterAspect: text(
    'From {sign}, Jupiter then casts its aspect on {house}.',
    'तब गुरु {sign} राशि से {house} पर दृष्टि डालता है।',
  ),
  noWindow: text(
    'No single stretch stands out for {topic} in the next ten years, so your own readiness is the better guide.',
    'अगले दस साल में {topic} के लिए कोई एक दौर अलग से नहीं उभरता, इसलिए अपनी तैयारी को ही संकेत मानें।',
  ),
  child: text(
    'Marriage and romance are not read for anyone under 18.',
    '18 साल से कम उम्र में विवाह और प्रेम का फल नहीं देखा जाता।',
  ),
};

export const TIMING_TOPIC_NAMES = {
  marriage: text('marrying or deepening a marriage', 'विवाह या वैवाहिक जीवन की मज़बूती'),
  career: text('a step up at work', 'काम में तरक़्क़ी'),
  jobChange: text('a change of job', 'नौकरी बदलने'),
};
