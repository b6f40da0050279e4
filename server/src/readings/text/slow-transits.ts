import type { LocalizedText } from '../source-schemas.js';
import type { House } from '../vocabulary.js';
import { text } from './localized-text.js';

export type SlowPlanet = 'jupiter' | 'saturn' | 'rahu';

/** By the house from the natal Moon. */
export const SLOW_TRANSIT_TEXTS: Record<SlowPlanet, Record<House, LocalizedText>> = {
  jupiter: {
    1: text(
      'You are rethinking what you want, and may feel too big for your present arrangements. Explore before you uproot anything.',
      'अपनी चाहतों पर नए सिरे से सोच चलती है, और मौजूदा ढाँचा छोटा लग सकता है। बड़ा बदलाव करने से पहले अच्छी तरह परख लें।',
    ),
    2: text(
      'Family occasions multiply and your words are taken seriously. It is a good time to ask for what your work is worth.',
      'परिवार में शुभ अवसर बढ़ते हैं और आपकी बात सुनी जाती है। अपने काम का सही मोल माँगने का यह अच्छा समय है।',
    ),
    3: text(
      'There is plenty of running about for modest returns, but the skill you practise now pays later.',
      'भागदौड़ ज़्यादा और फल थोड़ा मिलता है, पर अभी साधा हुनर आगे काम आएगा।',
    ),
    4: text(
      'Home and relatives take up more room, and you think about where you really want to live.',
      'घर और रिश्तेदार ज़्यादा समय लेते हैं, और मन सोचता है कि सच में रहना कहाँ है।',
    ),
    5: text(
      'This is one of its best positions: ideas come easily, study goes well, and the young bring you joy.',
      'यह इसकी सबसे अच्छी स्थितियों में है: विचार सहज आते हैं, पढ़ाई जमती है और छोटों से ख़ुशी मिलती है।',
    ),
    6: text(
      'The workload grows, often because you said yes. Improve the routine before you add to it.',
      'काम का बोझ बढ़ता है, अक्सर आपकी ही “हाँ” से। नया जोड़ने से पहले दिनचर्या सुधारें।',
    ),
    7: text(
      'Other people bring the good news. Partnerships warm, and agreements are easier to reach.',
      'अच्छी ख़बर दूसरों के ज़रिए आती है। रिश्तों में गरमाहट बढ़ती है और सहमति आसानी से बनती है।',
    ),
    8: text(
      'Visible progress slows while understanding deepens. It suits research and sorting out old matters.',
      'दिखने वाली प्रगति धीमी होती है, पर समझ गहराती है। शोध और पुराने मामले सुलझाने के लिए यह ठीक समय है।',
    ),
    9: text(
      'Doors open through teachers and journeys, and you feel that you know why you are doing things again.',
      'गुरुओं और यात्राओं से रास्ते खुलते हैं, और अपने काम का मक़सद फिर साफ़ दिखने लगता है।',
    ),
    10: text(
      'Your role at work is likely to shift. Let the new duties settle before you judge them.',
      'काम में भूमिका बदल सकती है। राय बनाने से पहले नई ज़िम्मेदारियों को जमने दें।',
    ),
    11: text(
      'This is its harvest position: long efforts show results, and friends are ready to help.',
      'यह फ़सल काटने का समय है: लंबी मेहनत का नतीजा दिखता है और दोस्त मदद को तैयार रहते हैं।',
    ),
    12: text(
      'A twelve-year cycle is closing. You spend more, on good things, and want more time to yourself.',
      'बारह साल का एक चक्र पूरा हो रहा है। अच्छे कामों पर ख़र्च बढ़ता है और अपने लिए ज़्यादा समय चाहिए।',
    ),
  },
  saturn: {
    1: text(
      'This is the middle of Sade Sati. You feel the weight of your responsibilities and find out how capable you are; keep your days simple and your friends near.',
      'यह साढ़ेसाती का बीच का चरण है। ज़िम्मेदारियों का वज़न महसूस होता है और अपनी क्षमता का पता भी चलता है; दिनचर्या सरल और दोस्त पास रखें।',
    ),
    2: text(
      'This is the last phase of Sade Sati. The pressure moves from you to practical matters of family and budget, and gentle speech saves a lot of trouble.',
      'यह साढ़ेसाती का आख़िरी चरण है। दबाव मन से हटकर परिवार और बजट पर आता है, और नरम बोली बहुत-सी उलझनें बचा लेती है।',
    ),
    3: text(
      'Effort pays directly here. You have the stamina for something you once thought too hard.',
      'यहाँ मेहनत सीधे फल देती है। जो काम कभी बहुत कठिन लगता था, उसका दम अब आपमें है।',
    ),
    4: text(
      'This is a dhaiya, which turns duty towards the home: repairs, parents and the question of where you belong.',
      'यह ढैया है, जो ज़िम्मेदारी को घर की ओर मोड़ती है: मरम्मत, माता-पिता और अपने ठिकाने का सवाल।',
    ),
    5: text(
      'Fun needs planning and study needs discipline. A hobby taken seriously now can become a craft.',
      'मनोरंजन के लिए योजना और पढ़ाई के लिए अनुशासन चाहिए। अभी गंभीरता से लिया शौक़ हुनर बन सकता है।',
    ),
    6: text(
      'You get on top of long-standing problems one at a time, and outlast the competition.',
      'पुरानी समस्याएँ एक-एक करके क़ाबू में आती हैं, और मुक़ाबले में आपका धीरज भारी पड़ता है।',
    ),
    7: text(
      'Partnerships are asked to be fair in practice. The sound ones come out with clearer terms.',
      'रिश्तों और साझेदारियों में बराबरी की परख होती है। मज़बूत रिश्ते इससे और निखरते हैं।',
    ),
    8: text(
      'This is a dhaiya, in which delays are common and mostly not your doing. Keep spare time in every plan.',
      'यह ढैया है, जिसमें देरी आम है और ज़्यादातर आपकी वजह से नहीं होती। हर योजना में समय की गुंजाइश रखें।',
    ),
    9: text(
      'You test what you were taught and keep what holds. Long courses of study suit this stretch.',
      'सिखाई हुई बातों की परख होती है और जो खरी उतरें वही बचती हैं। लंबी पढ़ाई के लिए यह दौर ठीक है।',
    ),
    10: text(
      'Work is heavier and more closely watched. What you deliver now is remembered for years.',
      'काम भारी होता है और उस पर नज़र भी ज़्यादा रहती है। अभी किया काम बरसों याद रखा जाएगा।',
    ),
    11: text(
      'This is its most rewarding position, where patient work is paid and a few solid allies stand out.',
      'यह इसकी सबसे फलदायी स्थिति है, जहाँ धीरज का फल मिलता है और कुछ पक्के साथी सामने आते हैं।',
    ),
    12: text(
      'This is the first phase of Sade Sati. It asks you to drop what costs more than it gives, and to guard your rest.',
      'यह साढ़ेसाती का पहला चरण है। यह कहता है कि जो देता कम और लेता ज़्यादा है उसे छोड़ें, और अपने आराम का ध्यान रखें।',
    ),
  },
  rahu: {
    1: text(
      'You itch to reinvent yourself; bring the people close to you along.',
      'ख़ुद को नया रूप देने की बेचैनी रहती है; अपनों को भी साथ लेकर चलें।',
    ),
    2: text(
      'Wants grow faster than needs, and words come out larger than you meant.',
      'चाहतें ज़रूरतों से तेज़ बढ़ती हैं, और बात इरादे से बड़ी निकल जाती है।',
    ),
    3: text(
      'You are bolder than usual, and putting yourself forward works.',
      'हिम्मत पहले से ज़्यादा रहती है, और आगे बढ़कर बोलना काम आता है।',
    ),
    4: text(
      'You feel restless at home; rearrange it before you decide to leave it.',
      'घर में मन कम लगता है; जगह बदलने से पहले उसे नए ढंग से सजाकर देखें।',
    ),
    5: text(
      'New fascinations take hold quickly; see which survive three months.',
      'नए शौक़ जल्दी सिर चढ़ते हैं; देखें कि तीन महीने बाद कौन-सा बचता है।',
    ),
    6: text(
      'You find unorthodox ways round old obstacles, and rivals trouble you less.',
      'पुरानी रुकावटों के अनोखे हल सूझते हैं, और विरोधी कम परेशान करते हैं।',
    ),
    7: text(
      'Striking new people appear; let trust grow at its normal speed.',
      'दिलचस्प नए लोग मिलते हैं; भरोसे को उसकी अपनी रफ़्तार से बढ़ने दें।',
    ),
    8: text(
      'Hidden subjects fascinate you, and rumours are best checked.',
      'गूढ़ विषय खींचते हैं, और सुनी-सुनाई बात जाँच लेना ही ठीक है।',
    ),
    9: text(
      'Foreign ideas and places call, and you question your elders’ answers.',
      'परदेस और नए विचार बुलाते हैं, और बड़ों के जवाबों पर सवाल उठते हैं।',
    ),
    10: text(
      'Ambition runs high and you are more visible; home needs a share of you too.',
      'महत्वाकांक्षा ऊँची रहती है और आप पर नज़रें भी; घर को भी आपका समय चाहिए।',
    ),
    11: text(
      'Your network widens quickly, and help comes from unlikely people.',
      'दायरा तेज़ी से बढ़ता है, और मदद अनपेक्षित लोगों से आती है।',
    ),
    12: text(
      'Distant places and late nights both tempt you; the first is the better bargain.',
      'दूर की जगहें और देर रात तक जागना, दोनों लुभाते हैं; यात्रा को हाँ कहें, रतजगे को ना।',
    ),
  },
};
