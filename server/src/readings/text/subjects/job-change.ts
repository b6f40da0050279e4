import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const jobChange: SubjectText = {
  topic: text('your day-to-day job', 'आपकी नौकरी'),
  verdicts: {
    supportive: text(
      'Your chart takes well to a change of job: you compete well and settle quickly in a new team.',
      'नौकरी का बदलाव आपकी कुंडली को रास आता है: मुक़ाबले में आपका प्रदर्शन अच्छा रहता है और नई टीम में जगह जल्दी बनती है।',
    ),
    mixed: text(
      'A change of job works for you when it is a move towards something, and less well when it is only an escape.',
      'नौकरी बदलना तब फलता है जब सामने कोई साफ़ लक्ष्य हो; सिर्फ़ पीछा छुड़ाने के लिए किया बदलाव कम काम आता है।',
    ),
    demanding: text(
      'Your chart favours a prepared move over a sudden one, since the same frustrations tend to follow you if their cause is unnamed.',
      'आपकी कुंडली अचानक छोड़ने से ज़्यादा तैयारी के साथ बदलने के पक्ष में है; वजह पहचाने बिना वही परेशानी नई जगह भी साथ आ जाती है।',
    ),
  },
  conflict: text(
    '{Support} helps you land the role, while {friction} shows up in the first months there. Ask as many questions about the daily routine as about the title.',
    '{support} से नई भूमिका पाने में मदद मिलती है, पर {friction} का असर शुरुआती महीनों में दिखता है। पद जितने ही सवाल रोज़ के कामकाज के बारे में भी पूछें।',
  ),
  influences: {
    sun: text(
      'You start looking when your work goes uncredited. A move satisfies you only if it brings more authority.',
      'काम का श्रेय न मिले तो आपका मन उचटने लगता है। बदलाव से संतोष तभी होगा जब अधिकार भी बढ़े।',
    ),
    moon: text(
      'You stay or leave because of people. Meet the team before you decide, and do not decide in a bad week.',
      'आपका रुकना या जाना लोगों पर निर्भर करता है। फ़ैसले से पहले टीम से मिलें, और ख़राब हफ़्ते में फ़ैसला न करें।',
    ),
    mars: text(
      'You are good in tests and interviews, and tempted to resign in the heat of an argument. Keep the two apart.',
      'परीक्षा और इंटरव्यू में आपका जोश काम आता है, पर बहस की गरमी में इस्तीफ़े का मन भी होता है। दोनों को अलग रखें।',
    ),
    mercury: text(
      'You get restless once there is nothing left to learn. A new skill or a different team sometimes cures that without a move.',
      'सीखने को कुछ न बचे तो बेचैनी होने लगती है। कई बार नया हुनर या नई टीम नौकरी बदले बिना ही यह कमी पूरी कर देती है।',
    ),
    jupiter: text(
      'You outgrow jobs more than you fall out with them. Choose the place with the better teacher.',
      'आपकी नौकरी अनबन से कम, छोटी पड़ जाने से ज़्यादा छूटती है। वह जगह चुनें जहाँ सिखाने वाला बेहतर हो।',
    ),
    venus: text(
      'A pleasant workplace can hold you past its usefulness. Your moves come through goodwill, so leave on warm terms.',
      'अच्छा माहौल आपको ज़रूरत से ज़्यादा रोके रख सकता है। नए मौक़े सद्भाव से आते हैं, इसलिए विदा भी अच्छे मन से लें।',
    ),
    saturn: text(
      'You endure a long time before you move, and your searches are slow but end in lasting posts.',
      'बदलने से पहले आपका सब्र लंबा चलता है; तलाश में समय लगता है, पर जो जगह मिलती है वह टिकती है।',
    ),
    rahu: text(
      'You can leap into a new industry and beat people with better credentials. Check that the offer is as large as it sounds.',
      'नए क्षेत्र में छलाँग लगाकर बड़ी डिग्री वालों को पीछे छोड़ना आपके बस में है। बस देख लें कि प्रस्ताव जितना बड़ा सुनाई देता है उतना है भी।',
    ),
    ketu: text(
      'Your interest can switch off long before you leave. Notice that early, while you still have the energy to search.',
      'नौकरी छोड़ने से बहुत पहले आपका मन उससे हट जाता है। इसे समय पर पहचानें, जब तलाश की ऊर्जा बाक़ी हो।',
    ),
  },
  lordHouses: {
    1: text(
      'You take the job home in your head, so the daily fit matters more than the brand.',
      'नौकरी घर तक आपके दिमाग़ में साथ आती है, इसलिए बड़े नाम से ज़्यादा रोज़ का तालमेल मायने रखता है।',
    ),
    2: text(
      'Pay and family duties usually decide the matter for you.',
      'आपका फ़ैसला अक्सर वेतन और परिवार की ज़िम्मेदारियों से तय होता है।',
    ),
    3: text(
      'Direct applications and samples of your work do more for you than waiting for a call.',
      'बुलावे के इंतज़ार से ज़्यादा काम सीधे आवेदन और आपके काम के नमूने आते हैं।',
    ),
    4: text(
      'Location and commute weigh heavily, and a new job often changes home life too.',
      'जगह और आने-जाने का समय बहुत मायने रखता है, और नई नौकरी अक्सर घर का ढर्रा भी बदलती है।',
    ),
    5: text(
      'A course or a side project is your likeliest bridge to the next role.',
      'अगली भूमिका तक का पुल अक्सर कोई कोर्स या शौक़ का काम बनता है।',
    ),
    6: text(
      'You do well in open competition and tend to move within your own line of work.',
      'खुली प्रतियोगिता आपके पक्ष में रहती है, और बदलाव अक्सर अपने ही क्षेत्र के भीतर होता है।',
    ),
    7: text(
      'Offers tend to come from across the table: a client, a supplier or a former partner.',
      'प्रस्ताव अक्सर मेज़ के उस पार से आते हैं: कोई ग्राहक, सप्लायर या पुराना साझेदार।',
    ),
    8: text(
      'Changes tend to arrive unplanned, and a reshuffle often works out in your favour.',
      'बदलाव अक्सर बिना योजना के आते हैं, और फेरबदल कई बार आपके हक़ में जाता है।',
    ),
    9: text(
      'A former teacher or boss is your best lead, and the role may be in another city.',
      'सबसे अच्छा सुराग़ किसी पुराने शिक्षक या अधिकारी से मिलता है, और काम दूसरे शहर में हो सकता है।',
    ),
    10: text(
      'Look inside your present organisation first; your record there counts for a lot.',
      'पहले अपनी मौजूदा संस्था के भीतर देखें; वहाँ आपके पिछले काम का वज़न है।',
    ),
    11: text(
      'Referrals work for you, so tell old colleagues that you are looking.',
      'सिफ़ारिश आपके काम आती है, इसलिए पुराने साथियों को बताएँ कि तलाश चल रही है।',
    ),
    12: text(
      'Remote and overseas roles are worth including, and a short gap between jobs does you good.',
      'घर से या विदेश से जुड़े काम भी तलाश में रखें; दो नौकरियों के बीच छोटा विराम आपके लिए अच्छा रहता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'Friction with colleagues tends to be settled fairly, and references speak well of you.',
      'सहकर्मियों से खटपट अक्सर ठीक ढंग से सुलझ जाती है, और लोग आपके बारे में अच्छा बोलते हैं।',
    ),
    saturn: text(
      'Notice periods and approvals run long for you, so allow extra time.',
      'नोटिस और मंज़ूरी में समय ज़्यादा लगता है, इसलिए गुंजाइश रखकर चलें।',
    ),
    mars: text(
      'A rival sharpens you, but keep the contest about the work.',
      'प्रतिद्वंद्वी से आपकी धार तेज़ होती है, बस मुक़ाबला काम तक ही रखें।',
    ),
  },
  karaka: {
    strong: text(
      'Unfamiliar settings favour you, and you learn a new system faster than you expect.',
      'अनजान माहौल आपके पक्ष में रहता है, और नई व्यवस्था उम्मीद से जल्दी समझ आ जाती है।',
    ),
    weak: text(
      'Other jobs can look better from a distance than they are. Speak to someone who works there.',
      'दूर से दूसरी नौकरी असल से बेहतर दिख सकती है। वहाँ काम करने वाले किसी व्यक्ति से बात कर लें।',
    ),
  },
};
