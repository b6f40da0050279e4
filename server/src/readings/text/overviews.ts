import { text } from './localized-text.js';

export const NATAL_FRAMES = {
  headline: text('{Sign} rising, Moon in {moonSign}', '{sign} लग्न, {moonSign} राशि'),
  untimedHeadline: text('Moon in {moonSign}', '{moonSign} राशि का चंद्रमा'),
  sameElement: text(
    'You come across as {outer}, and you are much the same inside. With the ascendant and the Moon in one element, people tend to read you correctly.',
    'बाहर से आपकी छवि {outer} व्यक्ति की है, और भीतर भी लगभग वही है। लग्न और चंद्रमा एक ही तत्व में हैं, इसलिए लोग आपको अक्सर सही समझते हैं।',
  ),
  otherElement: text(
    'You come across as {outer}, while inside you are {inner}. Only people close to you meet both, and much of this reading is about how the two get along.',
    'बाहर से आपकी छवि {outer} व्यक्ति की है, जबकि भीतर से आपका मन {inner} है। दोनों रूप सिर्फ़ क़रीबी लोग देखते हैं, और आगे की बहुत-सी बातें इन्हीं दोनों के तालमेल की हैं।',
  ),
  strongest: text(
    'Your best-placed planet is {planet}, in {house}, in {sign}. When in doubt, rely on {themes}.',
    'आपकी कुंडली का सबसे बलवान ग्रह {planet} है, जो {house} में, {sign} में है। दुविधा हो तो {themes} का सहारा लें।',
  ),
  weakest: text(
    '{Planet}, in {house}, has the least support, so {themes} are where you grow by practice.',
    '{house} में बैठे {planet} का बल सबसे कम है, इसलिए {themes} का पक्ष अभ्यास से निखरता है।',
  ),
};

/** In Hindi, adjectives that do not change with gender. */
export const ELEMENT_MANNERS = {
  fire: text('bold and direct', 'साहसी और बेबाक'),
  earth: text('steady and practical', 'स्थिर और व्यावहारिक'),
  air: text('sociable and curious', 'मिलनसार और जिज्ञासु'),
  water: text('sensitive and watchful', 'संवेदनशील और सतर्क'),
};

export const YEAR_FRAMES = {
  opening: text('Here is how the year opens.', 'साल की शुरुआत कुछ यूँ है।'),
  headline: text('A year about {theme}', '{theme} का साल'),
  dashaChange: text(
    'The main event is a new mahadasha, that of {planet}, from {start}. Such changes come only a few times in a life, and the months either side can feel like moving house.',
    'साल की सबसे बड़ी बात {start} से {planet} की नई महादशा है। ऐसा बदलाव जीवन में गिनी-चुनी बार आता है, और उसके आगे-पीछे के महीनों में थोड़ी उथल-पुथल लग सकती है।',
  ),
  mainDasha: text(
    'The antardasha of {planet} covers the largest part of these twelve months, and from {house} it keeps bringing you back to {theme}.',
    'इन बारह महीनों का सबसे बड़ा हिस्सा {planet} की अंतर्दशा में बीतेगा, जो {house} से आपका ध्यान बार-बार {theme} पर लाएगी।',
  ),
  mainTransit: text(
    'Jupiter spends the largest part of these twelve months in the {house} from your Moon, which keeps bringing you back to {theme}.',
    'इन बारह महीनों में गुरु सबसे ज़्यादा आपके चंद्रमा से {house} में रहेगा, और ध्यान बार-बार {theme} पर लाएगा।',
  ),
  improves: text(
    'That changes from {start} to {end}, when Jupiter is in a helpful house, so plan the larger step for then.',
    '{start} से {end} तक यह बदलेगा, जब गुरु अनुकूल भाव में होगा; बड़ा क़दम उसी समय के लिए रखें।',
  ),
  eases: text(
    'Jupiter leaves its helpful house on {start}, so begin the larger things before then.',
    'गुरु {start} को अनुकूल भाव छोड़ेगा, इसलिए बड़े काम उससे पहले शुरू कर लें।',
  ),
};
