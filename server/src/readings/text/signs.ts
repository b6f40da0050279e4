import { text } from './localized-text.js';

/** By sign index. */
export const ASCENDANT_TEXTS = [
  text(
    'You meet life head first. People see someone who will go ahead while they are still discussing it, and starting comes to you far more easily than finishing.',
    'जीवन से आपका सामना सीधा होता है। बाक़ी लोग जब तक सोचते हैं, आपका क़दम उठ चुका होता है; शुरू करना आपके लिए पूरा करने से कहीं आसान है।',
  ),
  text(
    'You are hard to hurry and harder to shift. People find you restful and reliable, and discover the stubbornness only when they try to push.',
    'आपसे जल्दी करवाना कठिन है, और इरादा बदलवाना उससे भी कठिन। लोगों को आपके पास ठहराव और भरोसा मिलता है; ज़िद का पता तभी चलता है जब कोई दबाव डाले।',
  ),
  text(
    'You come across as quick, curious and younger than your age. You can talk to anyone, and choosing one thing feels like losing all the others.',
    'आपमें फुर्ती और जिज्ञासा है, और उम्र असल से कम लगती है। बात किसी से भी हो जाती है, और एक चीज़ चुनना बाक़ी सब खोने जैसा लगता है।',
  ),
  text(
    'You approach sideways and check that it is safe. Once someone is yours you look after them for good, and you remember both kindness and slights in detail.',
    'किसी के पास जाने से पहले आपका मन टटोलता है कि सब ठीक है या नहीं। कोई अपना हो जाए तो उसका ख़याल हमेशा रहता है, और भलाई हो या चोट, सब बारीकी से याद रहता है।',
  ),
  text(
    'You have a presence that people notice before you speak. You are generous with those under your wing, and you would go without before you asked a favour.',
    'बोलने से पहले ही आपकी मौजूदगी महसूस होती है। अपनों के लिए आपका दिल बड़ा है, और एहसान माँगने से अच्छा आपको कमी में रह लेना लगता है।',
  ),
  text(
    'You see the one thing that is out of place. People rely on you to get it right, and seldom realise that you are much harder on yourself than on them.',
    'जो एक चीज़ अपनी जगह पर नहीं, वह आपको तुरंत दिखती है। सही काम के लिए लोग आप पर भरोसा करते हैं, और कम ही जानते हैं कि आपकी सबसे ज़्यादा सख़्ती ख़ुद पर है।',
  ),
  text(
    'You weigh things, and can state the other side’s case as well as they can. People find you fair and easy company; deciding for yourself alone is the slow part.',
    'हर बात तौलना आपका स्वभाव है, और सामने वाले का पक्ष आपको उतना ही समझ आता है। लोगों को आपका साथ सहज लगता है; देर बस अपने लिए फ़ैसला लेने में होती है।',
  ),
  text(
    'You show little and notice everything. Your trust is given in stages, and once you commit to a person or a task there are no half measures.',
    'आपसे छिपता कुछ नहीं, और आपका अपना हाल दिखता कम है। भरोसा धीरे-धीरे बनता है, पर इंसान हो या काम, जुड़ने के बाद कुछ अधूरा नहीं रहता।',
  ),
  text(
    'You are frank, hopeful and always aimed at something further off. People enjoy your conviction, and occasionally wish the truth had come with more wrapping.',
    'साफ़ बात, उम्मीद और दूर का कोई लक्ष्य आपकी पहचान हैं। लोगों को आपका यक़ीन भाता है, बस कभी लगता है कि सच थोड़ा नरमी से कहा जाता।',
  ),
  text(
    'You think in years. People see someone composed and practical, and find out about the dry humour later; you tend to get lighter as you get older.',
    'आपकी सोच सालों में चलती है। लोगों को पहले संयम और व्यावहारिकता दिखती है, चुटीला मज़ाक़ बाद में; उम्र के साथ आपका मन हल्का होता जाता है।',
  ),
  text(
    'You are friendly with everyone and owned by no one. You notice how a system could be fairer, and hold an unpopular view without raising your voice.',
    'मेलजोल सबसे है, पर बंधन किसी का नहीं। व्यवस्था कहाँ बेहतर हो सकती है यह आपको दिखता है, और अलग राय पर बिना आवाज़ ऊँची किए टिकना आता है।',
  ),
  text(
    'You take in other people’s feelings as if they were your own. You find your way by instinct, forgive easily, and have had to learn where to say no.',
    'दूसरों की भावनाएँ आपको अपनी जैसी महसूस होती हैं। रास्ता अंतर्मन से मिलता है, माफ़ करना आसान है, और “नहीं” कहना सीखना पड़ता है।',
  ),
];

/** By sign index. */
export const MOON_SIGN_TEXTS = [
  text(
    'Feelings reach you all at once and want action. You would sooner have it out now than sleep on it, and by morning you have honestly forgotten.',
    'भावनाएँ एक साथ उमड़ती हैं और तुरंत कुछ करना चाहती हैं। बात उसी समय साफ़ कर लेना आपको ठीक लगता है, और सुबह तक वह सच में भूल भी जाती है।',
  ),
  text(
    'You feel safe when things stay where they are: the same cup, the same people, a good meal. You are slow to be upset and slow to get over it.',
    'चीज़ें अपनी जगह रहें तो मन निश्चिंत रहता है: वही प्याला, वही लोग, अच्छा खाना। बुरा देर से लगता है और उतरता भी देर से है।',
  ),
  text(
    'You find out what you feel by talking about it. Your mind keeps several windows open, and a change of subject really can change your mood.',
    'मन में क्या है, यह आपको बोलते-बोलते पता चलता है। दिमाग़ में कई बातें साथ चलती हैं, और विषय बदलने से सच में मूड बदल जाता है।',
  ),
  text(
    'You feel deeply and keep it all: dates, smells, exactly what was said. Looking after someone steadies you, and being taken for granted hurts most.',
    'एहसास गहरे हैं और सब सहेजे रहते हैं: तारीख़ें, ख़ुशबुएँ, कहे गए शब्द। किसी का ख़याल रखने से मन सधता है, और क़द्र न होना सबसे ज़्यादा दुखता है।',
  ),
  text(
    'You need to matter to the people who matter to you. You are warm when appreciated, and when hurt you become very dignified and very quiet.',
    'जो आपके लिए ख़ास हैं, उनके लिए ख़ास होना आपकी ज़रूरत है। सराहना मिले तो मन खिलता है, और चोट लगे तो एक गरिमा भरी चुप्पी छा जाती है।',
  ),
  text(
    'You handle worry by making a list. Putting one drawer in order calms you, and your way of saying you care is to fix something.',
    'चिंता का आपका उपाय है सूची बनाना। एक दराज़ सँवारने से भी मन शांत होता है, और परवाह जताने का आपका तरीक़ा है कुछ ठीक कर देना।',
  ),
  text(
    'You cannot relax while someone is displeased with you. Company and courtesy restore you, and you sometimes agree first and mind later.',
    'कोई नाराज़ हो तो आपको चैन नहीं आता। साथ और सलीक़े से मन सँभलता है, और कभी “हाँ” पहले निकल जाती है, खटकती बाद में है।',
  ),
  text(
    'Your feelings are strong and kept under a still surface. You sense motives quickly, are steady in a real crisis, and let go of a hurt only when you have understood it.',
    'आपकी भावनाएँ तेज़ हैं पर शांत सतह के नीचे रहती हैं। नीयत जल्दी भाँप लेना और संकट में स्थिर रहना आपकी ताक़त है; चोट तभी छूटती है जब पूरी समझ आ जाए।',
  ),
  text(
    'You need something to look forward to. Open air and a plan lift you quickly, and feeling fenced in is what brings you down.',
    'आपको आगे की कोई उम्मीद चाहिए। खुली हवा और नई योजना से मन तुरंत उठता है, और बंदिश से बैठ जाता है।',
  ),
  text(
    'You deal with the situation first and the feeling later, sometimes much later. Being useful makes you feel secure, and resting can feel like falling behind.',
    'पहले हालात सँभालना, भावना बाद में, कभी बहुत बाद में: यही आपका ढंग है। काम आने से मन निश्चिंत रहता है, और आराम पिछड़ने जैसा लगता है।',
  ),
  text(
    'You step back from a feeling to look at it. Friends and a cause sustain you, and you need room even from the people you love.',
    'भावना को थोड़ा दूर से देखना आपकी आदत है। दोस्त और कोई उद्देश्य मन को थामते हैं, और अपनों से भी थोड़ी जगह चाहिए।',
  ),
  text(
    'You soak up the mood around you and cannot always tell which part is yours. Music, prayer or time near water rinses it out.',
    'आसपास का माहौल आपके मन में उतर जाता है, और पता नहीं चलता कि कौन-सी उदासी अपनी है। संगीत, प्रार्थना या पानी के पास बिताया समय मन हल्का कर देता है।',
  ),
];

/** By the natal Moon's house, house 1 first. */
export const MOON_HOUSE_TEXTS = [
  text(
    'In the 1st house, all this is on show: people can read your day from your face.',
    'पहले भाव में होने से यह सब छिपता नहीं: आपका दिन चेहरे पर पढ़ा जा सकता है।',
  ),
  text(
    'In the 2nd house, your ease depends on a full kitchen and peace in the family.',
    'दूसरे भाव में होने से आपका चैन भरी रसोई और परिवार की शांति पर टिका है।',
  ),
  text(
    'In the 3rd house, your mind needs an outlet: a notebook, a craft or a call to a sibling.',
    'तीसरे भाव में होने से मन की बात कहीं निकलनी चाहिए: डायरी, कोई हुनर या भाई-बहन को एक फ़ोन।',
  ),
  text(
    'In the 4th house, an evening in your own home repairs most things.',
    'चौथे भाव में होने से अपने घर की एक शाम ज़्यादातर बातें ठीक कर देती है।',
  ),
  text(
    'In the 5th house, you are happiest when absorbed in making or learning something.',
    'पाँचवें भाव में होने से सबसे ज़्यादा ख़ुशी कुछ रचने या सीखने में डूबकर मिलती है।',
  ),
  text(
    'In the 6th house, your mind goes to what is unfinished, so decide when the day’s work ends.',
    'छठे भाव में होने से ध्यान अधूरे कामों पर जाता है, इसलिए तय करें कि दिन का काम कब ख़त्म है।',
  ),
  text(
    'In the 7th house, your mood tends to follow that of the person closest to you.',
    'सातवें भाव में होने से आपका मूड सबसे क़रीबी इंसान के मूड के साथ चलता है।',
  ),
  text(
    'In the 8th house, much of this stays hidden, and one trusted listener is worth a great deal.',
    'आठवें भाव में होने से बहुत कुछ भीतर ही रहता है, और भरोसे का एक सुनने वाला बहुत क़ीमती है।',
  ),
  text(
    'In the 9th house, a journey or a larger view is what puts you right.',
    'नौवें भाव में होने से कोई यात्रा या बड़ा नज़रिया मन को ठिकाने लाता है।',
  ),
  text(
    'In the 10th house, a good day at work is a good day altogether, and the reverse holds too.',
    'दसवें भाव में होने से काम का दिन अच्छा तो पूरा दिन अच्छा, और इसका उलटा भी सच है।',
  ),
  text(
    'In the 11th house, time with friends is maintenance for you and no luxury.',
    'ग्यारहवें भाव में होने से दोस्तों का साथ आपके लिए शौक़ नहीं, ज़रूरत है।',
  ),
  text(
    'In the 12th house, you have a rich inner life and need some time each day when nobody needs you.',
    'बारहवें भाव में होने से भीतर की दुनिया भरी-पूरी है, और रोज़ कुछ समय ऐसा चाहिए जब कोई आपको न पुकारे।',
  ),
];
