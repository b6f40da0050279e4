/** The sentences that state a fact of the chart. An interpretation follows each. */
import { text } from './localized-text.js';

export const HOUSE_PHRASES = {
  moonChart: text('the 1st house of your Moon chart', 'चंद्र कुंडली के पहले भाव'),
  ascendant: text('your {house}', '{house}'),
  moon: text('the {house} from your Moon', 'चंद्र कुंडली के {house}'),
  moonSign: text('your Moon sign', 'आपकी चंद्र राशि'),
};

/** Subjects take these in turn, so that the sections of one reading open differently. */
export const LORD_FRAMES = [
  text(
    'For {topic} we look to {house}, which {planet} rules.',
    '{topic} के लिए {house} को देखा जाता है, जिसका स्वामी {planet} है।',
  ),
  text(
    'As ruler of {house}, {planet} sets the tone for {topic}.',
    '{house} का स्वामी होने से {planet} {topic} की दिशा तय करता है।',
  ),
  text(
    '{Planet} rules {house}, and so has a large say in {topic}.',
    '{house} का स्वामी {planet} है, इसलिए {topic} पर उसका गहरा असर है।',
  ),
];

export const OCCUPANT_FRAMES = [
  text('{Planet} stands in {house}, in {sign}.', '{planet} {house} में, {sign} में बैठा है।'),
  text('{House} also holds {planet}, in {sign}.', '{house} में {planet} भी है, {sign} में।'),
  text('{Planet} is in {house} as well, in {sign}.', '{planet} भी {house} में है, {sign} में।'),
];

export const FACT_FRAMES = {
  nextMoonCompanion: text('{Planet} is with your Moon as well.', 'चंद्रमा के साथ {planet} भी है।'),
  ascendant: text('{Sign} was rising when you were born.', 'आपका लग्न {sign} है।'),
  moonSign: text('Your Moon is in {sign}.', 'आपका चंद्रमा {sign} में है।'),
  birthNakshatra: text('Your birth star is {nakshatra}.', 'आपका जन्म नक्षत्र {nakshatra} है।'),
  lordPlacement: text(
    '{Planet} itself sits in {house}, in {sign}.',
    '{planet} ख़ुद {house} में, {sign} में है।',
  ),
  dispositor: text(
    '{Planet} rules your Moon sign and colours how you cope.',
    'आपकी चंद्र राशि का स्वामी {planet} है, और मन के सँभलने के ढंग पर उसी की छाप है।',
  ),
  moonCompanion: text('{Planet} shares your Moon’s sign.', '{planet} आपके चंद्रमा के साथ बैठा है।'),
  aspect: text('{Planet} casts its aspect on {house}.', '{house} पर {planet} की दृष्टि है।'),
  karaka: text(
    '{Planet}, the natural significator here, is in {house}, in {sign}.',
    'इस विषय का कारक {planet} {house} में, {sign} में है।',
  ),
  yoga: text(
    'Your chart has {yoga}, formed by {planets}.',
    'आपकी कुंडली में {planets} से {yoga} बनता है।',
  ),
  noYoga: text(
    'None of the major yogas is formed in your chart. That is no lack: the placements themselves say more.',
    'आपकी कुंडली में कोई प्रमुख योग नहीं बनता। यह कोई कमी नहीं: ग्रहों की अपनी स्थिति इससे ज़्यादा बताती है।',
  ),
  activeLord: text(
    'This part of life is in the foreground now, since you are in the {level} of its ruler, {planet}, until {end}.',
    'अभी जीवन के इस पक्ष पर ज़ोर है, क्योंकि {end} तक इसी के स्वामी {planet} की {level} है।',
  ),
  activeOccupant: text(
    'What {planet} does here is at its clearest now, since you are in its {level} until {end}.',
    'यहाँ {planet} का असर अभी सबसे साफ़ दिखेगा, क्योंकि {end} तक उसी की {level} है।',
  ),
  jupiterTransit: text(
    'Jupiter is passing through {house} until {end}, a lift for this side of life that comes round every twelve years.',
    '{end} तक गुरु {house} से गुज़र रहा है; इस पक्ष को ऐसा सहारा बारह साल में एक बार मिलता है।',
  ),
  saturnTransit: text(
    'Saturn is passing through {house} until {end}, so this side of life asks for more patience than usual.',
    '{end} तक शनि {house} से गुज़र रहा है, इसलिए यह पक्ष अभी ज़्यादा धीरज माँगता है।',
  ),
  planet: text(
    '{Planet} is at {degree}° of {sign}, in {house}, in the nakshatra {nakshatra}.',
    '{planet} {sign} राशि में {degree}° पर, {house} में और {nakshatra} नक्षत्र में है।',
  ),
  planetMeaning: text(
    'It stands for {themes}, and in this house it directs them towards {theme}.',
    'यह {themes} का कारक है, और इस भाव में उन्हें {theme} की ओर ले जाता है।',
  ),
  ruledHouses: text('It rules {houses}.', 'यह {houses} का स्वामी है।'),
  house: text(
    '{House} falls in {sign}, and its lord {planet} is in {lordHouse}.',
    '{house} में {sign} राशि है, और उसका स्वामी {planet} {lordHouse} में है।',
  ),
  houseLink: text('That ties {theme} to {lordTheme}.', 'इससे {theme} का नाता {lordTheme} से जुड़ता है।'),
  occupiedHouse: text('It holds {planets}.', 'इस भाव में {planets} की मौजूदगी है।'),
  emptyHouse: text(
    'No planet occupies it, which is ordinary: an empty house is read through its lord.',
    'इसमें कोई ग्रह नहीं है, जो सामान्य बात है: ख़ाली भाव उसके स्वामी से पढ़ा जाता है।',
  ),
  unknownTime: text(
    'Your birth time is not known, so houses are counted from your Moon in {sign}, and dashas are left out.',
    'आपके जन्म का समय पता नहीं है, इसलिए भाव {sign} राशि के चंद्रमा से गिने गए हैं और दशाएँ शामिल नहीं हैं।',
  ),
  uncertainMoonSign: text(
    'The Moon moved from {first} to {second} on the day you were born. This follows its place at noon, so hold the points about houses lightly.',
    'आपके जन्म के दिन चंद्रमा {first} से {second} राशि में गया था। यहाँ दोपहर की स्थिति ली गई है, इसलिए भावों वाली बातों को पक्का न मानें।',
  ),
  uncertainNakshatra: text(
    'The Moon passed through {nakshatras} on the day you were born; at noon it was in {nakshatra}.',
    'आपके जन्म के दिन चंद्रमा {nakshatras} से गुज़रा; दोपहर में वह {nakshatra} में था।',
  ),
};

/** Names a factor inside a verdict. In Hindi a postposition follows. */
export const FACTOR_LABELS = {
  lord: text('{planet} as ruler of {house}', '{house} के स्वामी {planet} की स्थिति'),
  occupant: text('{planet} in {house}', '{house} में बैठे {planet}'),
  aspect: text('the aspect of {planet} on {house}', '{house} पर {planet} की दृष्टि'),
  placement: text('{planet} in {sign}', '{sign} राशि के {planet}'),
};

/** For a verdict whose factors do not conflict. Subjects take these in turn. */
export const REASON_FRAMES = [
  text('That comes chiefly from {factor}.', 'इसके पीछे सबसे बड़ा हाथ {factor} का है।'),
  text('The clearest sign of it is {factor}.', 'इसका सबसे साफ़ संकेत {factor} से मिलता है।'),
  text('{Factor} weighs most in this.', 'यहाँ सबसे ज़्यादा असर {factor} का है।'),
];

/** Opens the paragraph of a planet that pulls against the leading one. */
export const CONTRAST_FRAMES = [
  text('There is another side to this.', 'इसका एक दूसरा पहलू भी है।'),
  text('A different streak shows at other times.', 'कभी-कभी एक अलग रंग भी उभरता है।'),
  text('That is not the whole of it, though.', 'पर बात इतनी ही नहीं है।'),
  text('A second habit runs alongside.', 'साथ में एक और आदत भी चलती है।'),
  text('You want something else as well.', 'आपकी एक चाह और भी है।'),
  text('Another planet pulls a different way.', 'एक और ग्रह दूसरी ओर खींचता है।'),
];
