import { text } from './localized-text.js';

export const MANGLIK_TEXTS = {
  none: text(
    'You are not Manglik: Mars is outside the houses that count for it.',
    'आपकी कुंडली में मांगलिक दोष नहीं है: मंगल उन भावों से बाहर है जो इसके लिए गिने जाते हैं।',
  ),
  noneFromMoon: text(
    'Counted from the Moon, you are not Manglik. The other half of the check needs your birth time.',
    'चंद्रमा से गिनने पर मांगलिक दोष नहीं है। जाँच के दूसरे हिस्से के लिए जन्म का समय चाहिए।',
  ),
  low: text(
    'You are mildly Manglik: Mars is in one of the counted houses from one reference point.',
    'आपकी कुंडली हल्की मांगलिक है: मंगल एक ही गिनती से मांगलिक भाव में आता है।',
  ),
  high: text(
    'You are Manglik from both the ascendant and the Moon.',
    'आपकी कुंडली लग्न और चंद्रमा, दोनों से मांगलिक है।',
  ),
  meaning: text(
    'It is very common, and describes directness and heat in close relationships, which a habit of cooling off before replying handles well.',
    'यह बहुत आम है, और क़रीबी रिश्तों में सीधेपन और गरम मिज़ाज को दिखाता है; जवाब से पहले थोड़ा ठहरने की आदत इसे सँभाल लेती है।',
  ),
  cancelled: text(
    'Tradition also sets it aside in your chart, because {reasons}.',
    'परंपरा के अनुसार आपकी कुंडली में इसका परिहार भी है, क्योंकि {reasons}।',
  ),
};

export const MANGLIK_CANCELLATIONS = {
  ownSign: text('Mars is in its own sign', 'मंगल अपनी राशि में है'),
  exalted: text('Mars is exalted', 'मंगल उच्च का है'),
  leoOrAquarius: text('Mars is in a sign that is exempt', 'मंगल ऐसी राशि में है जिसे छूट मिलती है'),
  withJupiter: text('Jupiter is with Mars', 'गुरु मंगल के साथ है'),
  jupiterAspect: text('Jupiter aspects Mars', 'मंगल पर गुरु की दृष्टि है'),
  houseAndSign: text('that house is exempt in this sign', 'इस राशि में उस भाव को छूट मिलती है'),
};

export const KAAL_SARP_TEXTS = {
  none: text(
    'There is no Kaal Sarp in your chart: your planets lie on both sides of Rahu and Ketu.',
    'आपकी कुंडली में कालसर्प नहीं है: ग्रह राहु और केतु के दोनों ओर हैं।',
  ),
  partial: text(
    'There is no Kaal Sarp in your chart. One planet lies outside the Rahu–Ketu axis, which breaks the pattern, though some call this partial.',
    'आपकी कुंडली में कालसर्प नहीं है। एक ग्रह राहु-केतु की धुरी से बाहर है, जिससे यह योग टूट जाता है, हालाँकि कुछ लोग इसे आंशिक कहते हैं।',
  ),
  present: text(
    'All seven planets lie on one side of Rahu and Ketu, the pattern called Kaal Sarp. It is read as a life of concentrated effort in which results come in bursts. The oldest texts do not mention it, and it needs no paid ritual.',
    'आपके सातों ग्रह राहु और केतु के एक ओर हैं, जिसे कालसर्प कहते हैं। इसे एकाग्र मेहनत का जीवन माना जाता है, जिसमें फल रुक-रुककर, एक साथ आते हैं। सबसे पुराने ग्रंथों में इसका ज़िक्र नहीं है, और इसके लिए किसी महँगी पूजा की ज़रूरत नहीं।',
  ),
};

export const SATURN_CYCLE_TEXTS = {
  sadeSati: text(
    'You are in Sade Sati, which began in {start} and ends in {end}.',
    'आपकी साढ़ेसाती चल रही है, जो {start} में शुरू हुई और {end} में पूरी होगी।',
  ),
  dhaiya: text(
    'You are not in Sade Sati, but in its shorter relative, a dhaiya, until {end}.',
    'आपकी साढ़ेसाती नहीं चल रही, पर {end} तक शनि की ढैया है।',
  ),
  pause: text(
    'Saturn has stepped out of it for a few months, and will return to finish.',
    'शनि कुछ महीनों के लिए इससे बाहर है, और इसे पूरा करने लौटेगा।',
  ),
  none: text('You are not in Sade Sati.', 'आपकी साढ़ेसाती नहीं चल रही है।'),
  next: text('The next one begins in {start}.', 'अगली साढ़ेसाती {start} में शुरू होगी।'),
};

export const REMEDY_FRAMES = {
  planet: text(
    '{Planet}, which stands for {themes}, is in {house}, in {sign}.',
    '{themes} का कारक {planet} आपकी कुंडली में {house} में, {sign} में है।',
  ),
  weakest: text(
    '{Planet} has the least support in your chart, so a small habit that builds {themes} does the most good.',
    'आपकी कुंडली में {planet} का बल सबसे कम है, इसलिए {themes} को बढ़ाने वाली छोटी आदत सबसे ज़्यादा काम आएगी।',
  ),
  dasha: text('{Planet} runs your antardasha until {end}.', '{end} तक {planet} की अंतर्दशा है।'),
  saturn: text(
    'Saturn’s transit is asking more of you until {end}.',
    '{end} तक शनि का गोचर आपसे ज़्यादा मेहनत माँग रहा है।',
  ),
};
