import { text } from '../../readings/text/localized-text.js';
import type { LineTexts } from './major-line-text.js';

const fate: LineTexts = {
  startRegion: {
    wrist: text(
      'It rises from near the wrist: you found a sense of direction early.',
      'यह कलाई के पास से उठती है: अपनी दिशा का अंदाज़ा आपको जल्दी हो गया था।',
    ),
    moon: text(
      'It rises from the Moon mount: other people open doors for you, and work with the public suits you.',
      'यह चंद्र पर्वत से उठती है: आपके रास्ते दूसरों के ज़रिए खुलते हैं और लोगों से जुड़ा काम आपको रास आता है।',
    ),
    venus: text(
      'It rises from the side of the thumb: family has had a hand in the path you chose.',
      'यह अंगूठे की तरफ़ से उठती है: आपकी चुनी राह में परिवार का हाथ रहा है।',
    ),
    palmCenter: text(
      'It begins in the middle of the palm: your direction comes from experience more than from an early plan.',
      'यह हथेली के बीच से शुरू होती है: आपकी दिशा किसी पुरानी योजना से नहीं, अनुभव से बनती है।',
    ),
  },
  endRegion: {
    saturn: text(
      'It reaches the Saturn mount, the mark of someone who is trusted with responsibility.',
      'यह शनि पर्वत तक पहुँचती है, जो ज़िम्मेदारी निभाने की निशानी है।',
    ),
    jupiter: text(
      'It leans to the Jupiter mount, so leading or teaching draws you.',
      'यह गुरु पर्वत की ओर झुकती है, यानी अगुवाई करना या सिखाना आपको खींचता है।',
    ),
    betweenJupiterAndSaturn: text(
      'It ends between the Jupiter and Saturn mounts, joining ambition to patience.',
      'यह गुरु और शनि पर्वत के बीच रुकती है, जहाँ महत्वाकांक्षा और धीरज मिलते हैं।',
    ),
    sun: text(
      'It leans to the Sun mount, so you want work that carries your name.',
      'यह सूर्य पर्वत की ओर झुकती है, यानी आपको ऐसा काम चाहिए जिसमें आपकी पहचान हो।',
    ),
    palmCenter: text(
      'It stops before the fingers, which leaves room for a change of course that you choose yourself.',
      'यह उँगलियों से पहले रुक जाती है, यानी अपनी मर्ज़ी से राह बदलने की गुंजाइश बनी रहती है।',
    ),
  },
  length: {
    short: text(
      'It is shorter than most, so you work best from one project to the next.',
      'यह ज़्यादातर हथेलियों से छोटी है, यानी एक-एक काम पकड़कर चलना आपके लिए बेहतर है।',
    ),
    medium: text(
      'Its medium length suggests that work matters to you without being everything.',
      'इसकी मध्यम लंबाई बताती है कि काम आपके लिए ज़रूरी है, पर सब कुछ नहीं।',
    ),
    long: text(
      'It is longer than most, so one purpose tends to run through all that you do.',
      'यह ज़्यादातर हथेलियों से लंबी है, यानी आपके हर काम के पीछे एक ही बड़ा मक़सद रहता है।',
    ),
  },
  depth: {
    faint: text(
      'Its fine trace says you keep your options open.',
      'इसकी हल्की छाप बताती है कि आपको विकल्प खुले रखना पसंद है।',
    ),
    medium: text(
      'Its clear trace says you follow a plan and adjust it as you go.',
      'इसकी साफ़ छाप बताती है कि आपके पास योजना भी रहती है और उसे बदलने की समझ भी।',
    ),
    deep: text(
      'It is deeply marked: duty weighs a lot with you.',
      'यह गहरी है: आपके लिए फ़र्ज़ बहुत मायने रखता है।',
    ),
  },
  notVisible: text(
    'No fate line is visible in this photo. Many hands have none, or only a faint one. Palmistry reads that as a path you shape as you go.',
    'इस फ़ोटो में भाग्य रेखा नहीं दिखी। बहुत-से हाथों में यह नहीं होती या बहुत हल्की होती है। हस्तरेखा में इसे अपनी राह ख़ुद बनाने की निशानी माना जाता है।',
  ),
};

const sun: LineTexts = {
  endRegion: {
    sun: text(
      'It runs up to the ring finger: you take pride in work that has your own touch.',
      'यह अनामिका तक जाती है: जिस काम में आपकी अपनी छाप हो, उसी में आपको संतोष मिलता है।',
    ),
    saturn: text(
      'It leans towards the middle finger: your reputation grows from patient practice.',
      'यह मध्यमा की ओर झुकती है: आपकी पहचान लगातार अभ्यास से बनती है।',
    ),
    mercury: text(
      'It leans towards the little finger: you know how to present what you make.',
      'यह कनिष्ठा की ओर झुकती है: अपने काम को सामने रखने का हुनर आपमें है।',
    ),
  },
  length: {
    short: text(
      'It is shorter than most, the sign of a talent that ripens with experience.',
      'यह ज़्यादातर हथेलियों से छोटी है, जो अनुभव के साथ निखरने वाले हुनर की निशानी है।',
    ),
    medium: text(
      'Its medium length suggests that appreciation from people you respect keeps you going.',
      'इसकी मध्यम लंबाई बताती है कि जिनका आप आदर करें, उनकी सराहना आपका हौसला बढ़ाती है।',
    ),
    long: text(
      'It is longer than most, so making and showing things has long been part of you.',
      'यह ज़्यादातर हथेलियों से लंबी है, यानी कुछ रचना और दिखाना शुरू से आपके स्वभाव में है।',
    ),
  },
  depth: {
    faint: text(
      'Its fine trace points to a gift that you keep mostly to yourself.',
      'इसकी हल्की छाप ऐसे हुनर की ओर इशारा है जो अभी ज़्यादातर आप तक ही है।',
    ),
    medium: text(
      'Its clear trace points to a good eye for quality.',
      'इसकी साफ़ छाप अच्छी चीज़ की परख दिखाती है।',
    ),
    deep: text(
      'It is deeply marked: you are at ease when attention turns to you.',
      'यह गहरी है: सबकी नज़र आप पर हो, तब भी आपको झिझक नहीं होती।',
    ),
  },
  notVisible: text(
    'No sun line is visible in this photo. Most hands show none. Palmistry reads that as caring more for the work than for the applause.',
    'इस फ़ोटो में सूर्य रेखा नहीं दिखी। ज़्यादातर हाथों में यह नहीं दिखती। हस्तरेखा में इसे तारीफ़ से ज़्यादा काम से मतलब रखने की निशानी माना जाता है।',
  ),
};

export const MINOR_LINE_TEXTS = { fate, sun };
