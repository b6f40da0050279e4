/** Each entry names the measurement first and then what palmistry reads in it. */
import type { LineTraits, PalmRegion } from '../../palm/analysis-schemas.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';

type LevelTexts<Trait extends 'length' | 'depth' | 'curvature'> = Record<
  LineTraits[Trait]['level'],
  LocalizedText
>;

export interface LineTexts {
  length: LevelTexts<'length'>;
  depth: LevelTexts<'depth'>;
  /** Absent where palmistry reads nothing in the trait, or in that region. */
  curvature?: LevelTexts<'curvature'>;
  startRegion?: Partial<Record<PalmRegion, LocalizedText>>;
  endRegion?: Partial<Record<PalmRegion, LocalizedText>>;
  headLifeJunction?: Record<'joined' | 'apart', LocalizedText>;
  notVisible: LocalizedText;
}

const heart: LineTexts = {
  endRegion: {
    jupiter: text(
      'It reaches towards the first finger: you give affection openly and hold those you love to high ideals.',
      'यह तर्जनी की ओर जाती है: आपका स्नेह खुलकर सामने आता है और अपनों से आपकी उम्मीदें भी ऊँची रहती हैं।',
    ),
    betweenJupiterAndSaturn: text(
      'It ends between the first and middle fingers: you are warm with people and still see them as they are.',
      'यह तर्जनी और मध्यमा के बीच रुकती है: आपमें अपनापन भी है और लोगों की सही परख भी।',
    ),
    saturn: text(
      'It ends below the middle finger: you trust slowly, and show care by what you do more than by what you say.',
      'यह मध्यमा के नीचे रुकती है: आपका भरोसा धीरे-धीरे बनता है और आपकी परवाह बातों से ज़्यादा कामों में दिखती है।',
    ),
    palmCenter: text(
      'It ends low, near the middle of the palm: you think a feeling through before you act on it.',
      'यह नीचे, हथेली के बीच के पास रुकती है: भावना में बहने से पहले उसे तौल लेना आपकी आदत है।',
    ),
    betweenThumbAndIndex: text(
      'It runs right across the palm: when you commit to someone, you commit fully.',
      'यह हथेली के आर-पार जाती है: आपका लगाव जिससे होता है, पूरे मन से होता है।',
    ),
  },
  length: {
    short: text(
      'It is shorter than most, the sign of someone who keeps a small, close circle.',
      'यह ज़्यादातर हथेलियों से छोटी है, यानी आपको कम लेकिन गहरे रिश्ते भाते हैं।',
    ),
    medium: text(
      'Its medium length suggests that you make room for others without losing your own space.',
      'इसकी मध्यम लंबाई बताती है कि आपके यहाँ दूसरों के लिए भी जगह है और अपने लिए भी।',
    ),
    long: text(
      'It is longer than most, so relationships take a large place in your decisions.',
      'यह ज़्यादातर हथेलियों से लंबी है, यानी आपके फ़ैसलों में रिश्तों की बड़ी जगह रहती है।',
    ),
  },
  depth: {
    faint: text(
      'Its fine trace points to a sensitive nature that notices small changes of mood.',
      'इसकी हल्की छाप संवेदनशील मन की निशानी है, जो छोटी-छोटी बातें भाँप लेता है।',
    ),
    medium: text(
      'Its clear trace points to feelings that stay steady from day to day.',
      'इसकी साफ़ छाप बताती है कि आपकी भावनाएँ रोज़-रोज़ नहीं बदलतीं।',
    ),
    deep: text(
      'It is deeply marked: your attachments are strong and you remember a kindness.',
      'यह गहरी है: आपका लगाव पक्का होता है और किसी की भलाई आपको याद रहती है।',
    ),
  },
  curvature: {
    straight: text(
      'Running straight, it says you stay composed when feelings run high.',
      'इसका सीधा चलना बताता है कि भावुक पलों में भी आपका संयम बना रहता है।',
    ),
    gentle: text(
      'Its gentle curve says you open up once you feel at ease.',
      'इसका हल्का घुमाव बताता है कि सहज होने पर ही आपके मन की बात बाहर आती है।',
    ),
    curved: text(
      'Its strong curve says people can usually tell how you feel.',
      'इसका गहरा घुमाव बताता है कि आपके मन का हाल चेहरे पर दिख जाता है।',
    ),
  },
  notVisible: text(
    'The heart line could not be told apart in this photo. On some hands it merges with the head line. Light from one side often brings it out.',
    'इस फ़ोटो में हृदय रेखा अलग से नहीं दिखी। कुछ हाथों में यह मस्तिष्क रेखा से मिली होती है। एक तरफ़ से आती रोशनी में यह अक्सर उभर आती है।',
  ),
};

const head: LineTexts = {
  endRegion: {
    moon: text(
      'It slopes down to the Moon mount: you think in pictures and stories, and ideas come when you are left alone.',
      'यह चंद्र पर्वत की ओर ढलती है: आपकी सोच में कल्पना का बड़ा हिस्सा है और अच्छे विचार आपको अकेले में सूझते हैं।',
    ),
    mars: text(
      'It crosses towards the Mars mount: you want facts first, and you can hold your ground in a debate.',
      'यह मंगल पर्वत की ओर जाती है: आपको पहले तथ्य चाहिए, और बहस में अपनी बात पर टिकना आपको आता है।',
    ),
    palmCenter: text(
      'It ends in the middle of the palm: you go to the heart of a problem and leave the side issues.',
      'यह हथेली के बीच में रुकती है: आपका ध्यान इधर-उधर की बातों के बजाय असली मुद्दे पर रहता है।',
    ),
    mercury: text(
      'It lifts towards the Mercury mount: you are quick to see the practical use of an idea.',
      'यह बुध पर्वत की ओर उठती है: किसी विचार का काम का पहलू आपको जल्दी दिख जाता है।',
    ),
  },
  length: {
    short: text(
      'It is shorter than most, the sign of quick decisions and learning by doing.',
      'यह ज़्यादातर हथेलियों से छोटी है, जो झटपट फ़ैसले और करके सीखने की निशानी है।',
    ),
    medium: text(
      'Its medium length suggests that you weigh a choice and then move on.',
      'इसकी मध्यम लंबाई बताती है कि सोच-विचार के बाद आपको फ़ैसला लेने में देर नहीं लगती।',
    ),
    long: text(
      'It is longer than most, so you like to see every side before you decide.',
      'यह ज़्यादातर हथेलियों से लंबी है, यानी फ़ैसले से पहले हर पहलू देखना आपको पसंद है।',
    ),
  },
  depth: {
    faint: text(
      'Its fine trace points to wide interests; one task at a time serves you best.',
      'इसकी हल्की छाप कई तरह की रुचियाँ दिखाती है; एक समय में एक काम आपके लिए सबसे अच्छा है।',
    ),
    medium: text(
      'Its clear trace points to steady attention.',
      'इसकी साफ़ छाप टिके हुए ध्यान की निशानी है।',
    ),
    deep: text(
      'It is deeply marked: you can stay with one subject for hours.',
      'यह गहरी है: एक ही विषय में घंटों डूबे रहना आपके लिए आसान है।',
    ),
  },
  curvature: {
    straight: text(
      'Running straight, it favours a step-by-step method.',
      'इसका सीधा चलना क़दम-दर-क़दम सोचने का ढंग दिखाता है।',
    ),
    gentle: text(
      'Its gentle curve mixes logic with instinct.',
      'इसके हल्के घुमाव में तर्क और सूझ-बूझ, दोनों का मेल है।',
    ),
    curved: text(
      'Its strong curve favours trying a new way over following the manual.',
      'इसका गहरा घुमाव बताता है कि बँधे तरीक़े से ज़्यादा आपको नए प्रयोग भाते हैं।',
    ),
  },
  headLifeJunction: {
    joined: text(
      'It starts joined to the life line, so you like to consult before a big step.',
      'यह जीवन रेखा से जुड़कर शुरू होती है, यानी बड़े क़दम से पहले सलाह लेना आपको ठीक लगता है।',
    ),
    apart: text(
      'It starts apart from the life line, so you like to make up your own mind.',
      'यह जीवन रेखा से अलग शुरू होती है, यानी अपने फ़ैसले ख़ुद लेना आपको पसंद है।',
    ),
  },
  notVisible: text(
    'The head line could not be told apart in this photo. On some hands it merges with the heart line. Light from one side often brings it out.',
    'इस फ़ोटो में मस्तिष्क रेखा अलग से नहीं दिखी। कुछ हाथों में यह हृदय रेखा से मिली होती है। एक तरफ़ से आती रोशनी में यह अक्सर उभर आती है।',
  ),
};

const life: LineTexts = {
  endRegion: {
    venus: text(
      'It curls back under the thumb: home and familiar people are where you recharge.',
      'यह अंगूठे के नीचे लौट आती है: घर और अपने लोगों के बीच ही आपको नई ताक़त मिलती है।',
    ),
    wrist: text(
      'It sweeps down towards the wrist: you like a firm base from which to go out and explore.',
      'यह कलाई की ओर उतरती है: आपको बाहर की दुनिया भी भाती है और लौटने के लिए पक्का ठिकाना भी।',
    ),
    moon: text(
      'It swings out towards the Moon mount: new places and changes of scene lift you.',
      'यह चंद्र पर्वत की ओर मुड़ती है: नई जगहें और बदलाव आपमें जोश भरते हैं।',
    ),
    palmCenter: text(
      'It leads into the middle of the palm: your drive follows whatever goal is in front of you.',
      'यह हथेली के बीच की ओर जाती है: सामने कोई लक्ष्य हो तो आपका जोश अपने आप जागता है।',
    ),
  },
  length: {
    short: text(
      'It is shorter than most, which palmistry reads as a habit of working in bursts and making fresh starts.',
      'यह ज़्यादातर हथेलियों से छोटी है, जिसे एक झोंक में काम करने और नई शुरुआतों का स्वभाव माना जाता है।',
    ),
    medium: text(
      'Its medium length suggests that you like a routine with some room for change.',
      'इसकी मध्यम लंबाई बताती है कि आपको ऐसी दिनचर्या पसंद है जिसमें बदलाव की भी गुंजाइश हो।',
    ),
    long: text(
      'It is longer than most, the sign of someone who sees things through.',
      'यह ज़्यादातर हथेलियों से लंबी है, जो शुरू किया काम पूरा करने की आदत दिखाती है।',
    ),
  },
  depth: {
    faint: text(
      'Its fine trace points to a liking for a quiet pace.',
      'इसकी हल्की छाप बताती है कि आपको शांत रफ़्तार रास आती है।',
    ),
    medium: text(
      'Its clear trace points to an even, dependable pace.',
      'इसकी साफ़ छाप एक-सी, भरोसेमंद रफ़्तार दिखाती है।',
    ),
    deep: text(
      'It is deeply marked: you throw yourself into whatever you take up.',
      'यह गहरी है: जो काम आपके हाथ में आता है, उसमें आपका पूरा ज़ोर लगता है।',
    ),
  },
  curvature: {
    straight: text(
      'It keeps close to the thumb, so you choose with care where your effort goes.',
      'यह अंगूठे के पास रहती है, यानी आपकी मेहनत सोच-समझकर चुनी जगहों पर लगती है।',
    ),
    gentle: text(
      'Its easy arc balances company with time to yourself.',
      'इसके सहज घेरे में मेल-जोल और एकांत का संतुलन है।',
    ),
    curved: text(
      'Its wide arc shows an appetite for people and experiences.',
      'इसका चौड़ा घेरा लोगों और नए अनुभवों का शौक़ दिखाता है।',
    ),
  },
  notVisible: text(
    'The life line could not be made out in this photo, which says nothing about you. Spreading the thumb a little less often brings it out.',
    'इस फ़ोटो में जीवन रेखा साफ़ नहीं दिखी; इसका आपके बारे में कोई मतलब नहीं है। अंगूठा थोड़ा कम फैलाने पर यह अक्सर उभर आती है।',
  ),
};

export const MAJOR_LINE_TEXTS = { heart, head, life };
