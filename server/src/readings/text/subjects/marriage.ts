import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const marriage: SubjectText = {
  topic: text('marriage and partnership', 'विवाह और रिश्ते'),
  verdicts: {
    supportive: text(
      'Partnership is a source of strength in your chart: you are more yourself, and get more done, with the right person beside you.',
      'आपकी कुंडली में जीवनसाथी का साथ ताक़त देता है: सही व्यक्ति पास हो तो आपका स्वभाव भी खुलता है और काम भी बनते हैं।',
    ),
    mixed: text(
      'Partnership gives you a great deal and asks for real adjustment. It gets easier each time an expectation is said aloud.',
      'रिश्ता आपको बहुत कुछ देता है और सच्चा तालमेल भी माँगता है। जितनी उम्मीदें खुलकर कही जाएँ, उतना आसान होता जाता है।',
    ),
    demanding: text(
      'Partnership is where you do much of your growing. It rewards patience and plain speech, and tends to be better in its later years than its first.',
      'आपको सबसे ज़्यादा सीख रिश्ते से मिलती है। धीरज और साफ़ बात से वह सँवरता है, और शुरुआती सालों से बेहतर बाद के साल रहते हैं।',
    ),
  },
  conflict: text(
    '{Support} brings the warmth, while {friction} brings a recurring argument. Neither cancels the other: expect the same disagreement to return, and to matter less each time.',
    '{support} से रिश्ते में अपनापन आता है और {friction} से एक बहस बार-बार लौटती है। दोनों साथ चलते हैं: वही मतभेद फिर आएगा, पर हर बार हल्का होकर।',
  ),
  influences: {
    sun: text(
      'You need a partner you can admire, someone with a standing of their own. Two proud people do well once they stop keeping score of who gave way.',
      'आपको ऐसा साथी चाहिए जिस पर गर्व हो और जिसकी अपनी पहचान हो। दो स्वाभिमानी लोगों की तब अच्छी निभती है जब यह गिनना छूट जाए कि कौन झुका।',
    ),
    moon: text(
      'You want to be understood without explaining, and you notice every change in a partner’s tone. Daily small attentions mean more to you than occasions.',
      'आपकी चाह है कि बिना कहे समझ लिया जाए, और साथी के लहजे का हर बदलाव आपको दिखता है। बड़े मौक़ों से ज़्यादा रोज़ का छोटा ख़याल मायने रखता है।',
    ),
    mars: text(
      'You are drawn to spirit and directness, and a bond with no spark of argument would bore you. What counts is how quickly the two of you make up.',
      'आपको जोश और सीधी बात खींचती है; बिना नोकझोंक का रिश्ता फीका लगेगा। असली बात यह है कि सुलह कितनी जल्दी होती है।',
    ),
    mercury: text(
      'For you a partner is first a friend to talk to. You stay close as long as the conversation does, and silence worries you more than a quarrel.',
      'आपके लिए साथी सबसे पहले बात करने वाला दोस्त है। बातचीत चलती रहे तो नज़दीकी बनी रहती है, और झगड़े से ज़्यादा चुप्पी खटकती है।',
    ),
    jupiter: text(
      'You look for good character and shared values, and you give a partner room to grow. Watch that advice does not take the place of listening.',
      'आपको साथी में अच्छा चरित्र और मिलते संस्कार चाहिए, और उसे बढ़ने की जगह देना आपको आता है। बस ध्यान रहे कि सलाह देने में सुनना न छूट जाए।',
    ),
    venus: text(
      'Affection has to be shown for you to feel it: time, touch, a little ceremony. You keep the peace well, at times by leaving the real subject alone.',
      'प्यार आपको तब महसूस होता है जब जताया जाए: समय, स्पर्श, छोटे-छोटे उत्सव। शांति बनाए रखना आपको आता है, कभी असली मुद्दा टालकर भी।',
    ),
    saturn: text(
      'You commit slowly and then completely. Love, to you, is turning up and doing your share, though a partner may also need to hear it said.',
      'भरोसा करने में आपको समय लगता है, पर फिर पूरे मन से होता है। आपके लिए प्यार का मतलब ज़िम्मेदारी निभाना है, हालाँकि साथी को उसे सुनना भी होता है।',
    ),
    rahu: text(
      'Someone from a different background or way of life holds your interest. You expect a lot of a partner, and are happiest once the real person replaces the imagined one.',
      'अलग परिवेश या अलग सोच वाला व्यक्ति आपको खींचता है। साथी से उम्मीदें बड़ी रहती हैं, और सुख तब बढ़ता है जब कल्पना की जगह असली इंसान ले लेता है।',
    ),
    ketu: text(
      'You need space even in a close bond, and can seem absent when you are merely content. A partner does better when told which it is.',
      'गहरे रिश्ते में भी आपको अपनी जगह चाहिए, और आपका संतोष कभी बेरुख़ी जैसा दिखता है। साथी को बता देना अच्छा है कि यह चुप्पी सुकून की है।',
    ),
  },
  lordHouses: {
    1: text(
      'A partner becomes part of how you see yourself, and has a say in most of your decisions.',
      'साथी आपकी पहचान का हिस्सा बन जाता है, और ज़्यादातर फ़ैसलों में उसकी राय रहती है।',
    ),
    2: text(
      'The bond is woven into the wider family, and is fed by shared meals and shared plans.',
      'रिश्ता पूरे परिवार से गुँथा रहता है, और साथ के खाने और साझा योजनाओं से पनपता है।',
    ),
    3: text(
      'The bond lives on messages, errands and short trips together, and wilts when you only discuss chores.',
      'रिश्ता संदेशों, साथ की भागदौड़ और छोटी यात्राओं से हरा रहता है; बात सिर्फ़ कामकाज की रह जाए तो मुरझाने लगता है।',
    ),
    4: text(
      'Making a home together is the heart of it, and a partner’s bond with your mother colours the rest.',
      'साथ मिलकर घर बनाना इस रिश्ते का केंद्र है, और आपकी माँ से साथी का तालमेल बाक़ी सब पर असर डालता है।',
    ),
    5: text(
      'Romance and commitment belong together for you; you need to keep choosing each other.',
      'आपके लिए प्रेम और विवाह अलग बातें नहीं; एक-दूसरे को बार-बार चुनते रहना ज़रूरी है।',
    ),
    6: text(
      'The friction is mostly about chores and working hours, so a fair division of them is an act of love.',
      'खटपट ज़्यादातर घर के काम और व्यस्तता पर होती है, इसलिए उनका बराबर बँटवारा भी प्यार जताना है।',
    ),
    7: text(
      'That steadies the house: you take commitment seriously and look for a true equal.',
      'इससे यह भाव मज़बूत होता है: वचन आपके लिए गंभीर बात है और साथी बराबरी का चाहिए।',
    ),
    8: text(
      'You want depth and complete trust. The bond changes you, and things left unsaid weigh more than things said badly.',
      'आपको गहराई और पूरा भरोसा चाहिए। रिश्ता आपको भीतर से बदलता है, और ग़लत ढंग से कही बात से ज़्यादा भारी अनकही बात पड़ती है।',
    ),
    9: text(
      'A partner widens your world, through another place, tradition or way of thinking.',
      'साथी आपकी दुनिया बड़ी करता है, किसी नई जगह, परंपरा या सोच के ज़रिए।',
    ),
    10: text(
      'Work and partnership are linked: you back each other’s ambitions, and must guard some time that is not about them.',
      'काम और रिश्ता आपस में जुड़े हैं: एक-दूसरे के सपनों को सहारा मिलता है, पर कुछ समय काम की बातों से बचाकर रखना होगा।',
    ),
    11: text(
      'Friendship is the base of the bond, and common friends and goals keep it fresh.',
      'रिश्ते की नींव दोस्ती है, और साझा दोस्त और लक्ष्य उसे ताज़ा रखते हैं।',
    ),
    12: text(
      'Distance or travel is often part of the story, and you are closest when away from everyone else.',
      'दूरी या यात्रा अक्सर इस रिश्ते का हिस्सा होती है, और सबसे ज़्यादा नज़दीकी भीड़ से दूर मिलती है।',
    ),
  },
  aspects: {
    jupiter: text(
      'It brings the will to forgive, and an elder’s word often helps at the right moment.',
      'इससे माफ़ करने का मन बना रहता है, और सही समय पर किसी बड़े की बात काम आ जाती है।',
    ),
    saturn: text(
      'It slows each stage of commitment and then makes it durable.',
      'इससे रिश्ते का हर पड़ाव देर से आता है, पर फिर टिकाऊ होता है।',
    ),
    mars: text(
      'It adds heat: attraction is strong, and so is the urge to have the last word.',
      'इससे रिश्ते में गरमी आती है: आकर्षण भी तेज़, और आख़िरी बात अपनी रखने की ज़िद भी।',
    ),
  },
  karaka: {
    strong: text(
      'You know how to make another person feel chosen, and that repairs a great deal.',
      'किसी को ख़ास महसूस कराना आपको आता है, और इससे बहुत कुछ सँवर जाता है।',
    ),
    weak: text(
      'You feel more affection than you show, and may notice a flaw before you voice a compliment. Reverse the order.',
      'स्नेह जितना मन में है उतना दिखता नहीं, और तारीफ़ से पहले कमी पर नज़र चली जाती है। यह क्रम उलटकर देखें।',
    ),
  },
};
