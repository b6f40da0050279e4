import { text } from './localized-text.js';

/** By the nakshatra index of the natal Moon. */
export const BIRTH_NAKSHATRA_TEXTS = [
  text(
    'Your instinct in any trouble is to get there first and do something. You learn fast, and lose interest once a thing only needs maintaining.',
    'मुसीबत में सबसे पहले पहुँचकर कुछ करना आपकी फ़ितरत है। सीखना जल्दी होता है, और जब काम में सिर्फ़ रखरखाव बचे तो मन हट जाता है।',
  ),
  text(
    'You can bear a great deal without comment, and you do nothing by halves. People hand you the tasks that others flinch from.',
    'बिना शिकायत बहुत कुछ सह लेने की ताक़त आपमें है, और आधा-अधूरा कुछ नहीं भाता। जिन कामों से दूसरे कतराते हैं, वे आपको सौंपे जाते हैं।',
  ),
  text(
    'You have a low tolerance for pretence and say so. Those who get past the first sharp remark find that you feed and defend them.',
    'बनावट आपसे सही नहीं जाती और यह बात कह भी दी जाती है। जो पहली तीखी बात झेल लेते हैं, उन्हें आपसे पूरा दुलार और बचाव मिलता है।',
  ),
  text(
    'Things flourish under your attention, whether plants, people or projects. You know what you like, and you do not share it easily.',
    'पौधे हों, लोग या काम, आपके ध्यान से सब फलते हैं। अपनी पसंद आपको साफ़ पता है, और उसे बाँटना आसान नहीं लगता।',
  ),
  text(
    'You are a searcher, gentle and a little wary. You will look at twenty options, and still wonder about the twenty-first.',
    'आपका मन खोजी है, कोमल और थोड़ा चौकन्ना। बीस विकल्प देखने के बाद भी इक्कीसवें का ख़याल रहता है।',
  ),
  text(
    'You need to get to the root of things, even when it unsettles you. Your clearest thinking comes just after a storm.',
    'बात की जड़ तक जाना आपके लिए ज़रूरी है, चाहे उससे बेचैनी ही हो। सबसे साफ़ सोच तूफ़ान के ठीक बाद आती है।',
  ),
  text(
    'You have a talent for beginning again without bitterness. Many things work for you on the second attempt.',
    'बिना कड़वाहट के फिर से शुरू करना आपका हुनर है। बहुत-से काम दूसरी कोशिश में बनते हैं।',
  ),
  text(
    'You look after people as a matter of course and respect the proper way of doing things. Being looked after in turn makes you awkward.',
    'लोगों का ख़याल रखना और क़ायदे से चलना आपके स्वभाव में है। कोई आपका ख़याल रखे तो संकोच होता है।',
  ),
  text(
    'You read what people leave out. You hold your own people very close, and reveal your plans only when they are ready.',
    'लोग जो नहीं कहते, वह आपको सुनाई देता है। अपनों पर पकड़ गहरी है, और योजना तभी खुलती है जब पूरी तैयार हो।',
  ),
  text(
    'You feel the line of people behind you and want to do them credit. Respect moves you more than reward.',
    'पुरखों का मान आपके साथ चलता है और उसे बढ़ाने की चाह रहती है। इनाम से ज़्यादा असर सम्मान का होता है।',
  ),
  text(
    'You know how to enjoy life and how to put others at ease. You work hard in spells, provided there is a celebration at the end.',
    'जीवन का रस लेना और दूसरों को सहज करना आपको आता है। मेहनत जमकर होती है, बशर्ते आख़िर में कोई जश्न हो।',
  ),
  text(
    'You are the friend who actually turns up. A promise is a contract to you, and you are puzzled when others treat it lightly.',
    'ज़रूरत पर सच में पहुँचने वाले दोस्तों में आपका नाम है। वादा आपके लिए पत्थर की लकीर है, और दूसरों की लापरवाही पर हैरानी होती है।',
  ),
  text(
    'You are handy, resourceful and quick with a joke. You trust what you can do yourself, which makes handing things over hard.',
    'हाथ का हुनर, जुगाड़ और हाज़िरजवाबी आपके पास हैं। भरोसा अपने किए पर ही होता है, इसलिए काम सौंपना कठिन लगता है।',
  ),
  text(
    'You see how a thing could look and cannot rest until it does. You want your work to be both sound and striking.',
    'कोई चीज़ कैसी बन सकती है, यह आपको दिख जाता है और फिर चैन नहीं आता। काम मज़बूत भी चाहिए और सुंदर भी।',
  ),
  text(
    'You bend without breaking and go your own way politely. Independence matters more to you than winning.',
    'झुककर भी न टूटना और शालीनता से अपनी राह चलना आपको आता है। जीत से ज़्यादा आज़ादी प्यारी है।',
  ),
  text(
    'Once you fix on a goal you can pursue it for years. The lesson is to enjoy arriving before you pick the next one.',
    'लक्ष्य तय हो जाए तो बरसों उसके पीछे लगे रहना आपके बस में है। सीखना बस यह है कि अगला चुनने से पहले इस जीत का सुख लें।',
  ),
  text(
    'You are loyal, and good at getting unlike people to work together. You often do best away from where you grew up.',
    'वफ़ादारी और अलग-अलग लोगों को साथ जोड़ना आपकी ख़ूबी है। आपका हुनर अक्सर बचपन की जगह से दूर खिलता है।',
  ),
  text(
    'You take the eldest’s role whatever your place in the family. You protect people well, and rarely let them see the cost.',
    'परिवार में क्रम कोई भी हो, बड़े की भूमिका आपके हिस्से आती है। दूसरों की ढाल बनना आपको आता है, उसकी थकान दिखाना नहीं।',
  ),
  text(
    'You pull things up to see the roots. You would sooner start from nothing than build on something false.',
    'हर बात को जड़ से देखना आपकी आदत है। झूठी नींव पर बनाने से अच्छा आपको शून्य से शुरू करना लगता है।',
  ),
  text(
    'You do not really believe in defeat, and your enthusiasm carries others along. Changing a stated opinion is the hard part.',
    'हार मानना आपके स्वभाव में नहीं, और आपका उत्साह दूसरों को भी बहा ले जाता है। कठिन है तो कही हुई राय बदलना।',
  ),
  text(
    'You start slowly and finish what you start. People give you authority because you do not bend the rules for yourself.',
    'शुरुआत धीमी होती है, पर काम पूरा होकर रहता है। लोग आपको अधिकार इसलिए देते हैं कि आपके नियम अपने लिए भी वही हैं।',
  ),
  text(
    'You learn by listening, and people feel heard by you. What others say about you stays with you longer than it should.',
    'सुनकर सीखना आपकी ताक़त है, और लोगों को लगता है कि आपने उन्हें सच में सुना। अपने बारे में सुनी बात ज़रूरत से ज़्यादा देर मन में रहती है।',
  ),
  text(
    'You have a sense of rhythm and of timing, and come alive in a group. You like to do well and to share it visibly.',
    'लय और सही समय की समझ आपमें है, और मंडली में आपका रंग खिलता है। कामयाब होना और उसे खुलकर बाँटना, दोनों भाते हैं।',
  ),
  text(
    'You are private, and drawn to puzzles that others have given up on. You think best alone and distrust easy answers.',
    'मन की बात आप तक ही रहती है, और आपको वे पहेलियाँ खींचती हैं जिन्हें दूसरे छोड़ चुके। सोच अकेले में खुलती है और आसान जवाबों पर भरोसा नहीं होता।',
  ),
  text(
    'There is more fire in you than your manner suggests. For an ideal, you can give up comforts that others cling to.',
    'आपके भीतर ऊपर से दिखने से ज़्यादा आग है। किसी आदर्श के लिए वे सुख छोड़ देना आपके बस में है जिनसे दूसरे चिपके रहते हैं।',
  ),
  text(
    'You are deep and unhurried, and others calm down around you. You speak late in a discussion and are usually the one remembered.',
    'आपमें गहराई और ठहराव है, और आपके पास लोग शांत हो जाते हैं। चर्चा में आपकी बात देर से आती है, पर याद वही रहती है।',
  ),
  text(
    'You see people safely on their way, and are tender with animals and strays of every kind. You give more than you keep count of.',
    'लोगों को उनकी मंज़िल तक पहुँचाना और हर बेसहारा पर दया करना आपका स्वभाव है। देने का हिसाब आपसे रखा नहीं जाता।',
  ),
];

/** What a day suits, by the nakshatra index of the transiting Moon. Hindi: “के लिए” follows. */
export const DAY_NAKSHATRA_ACTIVITIES = [
  text('quick errands and first steps', 'झटपट के काम और पहला क़दम उठाने'),
  text('finishing a job you have been avoiding', 'टलता आ रहा काम निपटाने'),
  text('cutting something unnecessary from your list', 'सूची से फ़ालतू काम हटाने'),
  text('cooking, planting or making a room nicer', 'कुछ पकाने, रोपने या कमरा सँवारने'),
  text('looking around and comparing options', 'खोजबीन और विकल्पों की तुलना'),
  text('getting to the bottom of a stubborn problem', 'किसी अटकी समस्या की जड़ तक जाने'),
  text('giving something a second try', 'किसी काम को दूसरा मौक़ा देने'),
  text('learning, and looking after someone', 'कुछ सीखने और किसी का ख़याल रखने'),
  text('planning quietly before you announce', 'बताने से पहले चुपचाप योजना बनाने'),
  text('calling an elder or honouring a custom', 'किसी बड़े से बात करने या कोई रीत निभाने'),
  text('rest, music and good company', 'आराम, संगीत और अच्छी संगत'),
  text('making a promise or keeping one', 'वादा करने या निभाने'),
  text('work done with your hands', 'हाथ से किए जाने वाले काम'),
  text('designing, mending or dressing something up', 'कुछ रचने, सुधारने या सजाने'),
  text('negotiating and working on your own', 'मोलभाव और अपने दम पर काम करने'),
  text('pushing one goal and ignoring the rest', 'बाक़ी सब छोड़कर एक लक्ष्य पर जुटने'),
  text('teamwork and catching up with a friend', 'मिलकर काम करने और दोस्त का हाल पूछने'),
  text('taking charge of something left drifting', 'बिखरे पड़े काम की कमान सँभालने'),
  text('research and clearing out old things', 'छानबीन और पुराना सामान छाँटने'),
  text('making your case with conviction', 'अपनी बात भरोसे से रखने'),
  text('laying the base of something long-term', 'किसी लंबे काम की नींव रखने'),
  text('listening and asking for advice', 'सुनने और सलाह लेने'),
  text('group work, exercise and music', 'सामूहिक काम, कसरत और संगीत'),
  text('solitary, technical work', 'अकेले में बारीक तकनीकी काम'),
  text('serious thought about what you want', 'अपनी चाहतों पर गंभीरता से सोचने'),
  text('slow, patient work', 'धीरज से किए जाने वाले काम'),
  text('tying up loose ends and short journeys', 'अधूरे काम समेटने और छोटी यात्रा'),
];
