import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const personality: SubjectText = {
  topic: text('your nature', 'आपके स्वभाव'),
  verdicts: {
    supportive: text(
      'You have a firm sense of who you are, and it holds when others doubt you.',
      'आपको अपनी पहचान का साफ़ अंदाज़ा है, और दूसरों के शक करने पर भी वह डगमगाती नहीं।',
    ),
    mixed: text(
      'How sure you feel depends on the setting: on your own ground you are decisive, and in a new room you watch first.',
      'आपका आत्मविश्वास माहौल पर निर्भर करता है: अपने मैदान में फ़ैसले तुरंत होते हैं, नई जगह पर पहले परखना ज़रूरी लगता है।',
    ),
    demanding: text(
      'Your confidence is the earned kind. It comes from things you have got through, and so it grows with the years.',
      'आपका आत्मविश्वास कमाया हुआ है। वह पार की हुई मुश्किलों से बनता है, इसलिए साल दर साल बढ़ता है।',
    ),
  },
  conflict: text(
    '{Support} gives you footing, while {friction} makes you question it. Others mostly see the first; the second is what you meet when you are tired, so judge yourself on a rested day.',
    '{support} से आपको मज़बूत ज़मीन मिलती है, पर {friction} के कारण उसी पर सवाल भी उठते हैं। लोग अक्सर पहला रूप देखते हैं; दूसरा थकान में सामने आता है, इसलिए थकान में अपने बारे में राय न बनाएँ।',
  ),
  influences: {
    sun: text(
      'You take charge without planning to, and you would sooner be respected than liked. Being corrected in front of others stays with you for days.',
      'ज़िम्मेदारी बिना माँगे आपके हाथ में आ जाती है, और पसंद किए जाने से ज़्यादा आपके लिए सम्मान मायने रखता है। सबके सामने टोका जाना कई दिन तक चुभता है।',
    ),
    moon: text(
      'You pick up a room’s mood before anyone speaks, and your face shows your own. People tell you things they had not meant to.',
      'किसी के बोलने से पहले ही आपको माहौल का अंदाज़ा हो जाता है, और आपका हाल भी चेहरे पर दिख जाता है। लोग आपसे वे बातें भी कह जाते हैं जो कहने का इरादा नहीं था।',
    ),
    mars: text(
      'You act first and refine later. Waiting tires you more than work does, and your anger is quick to come and quick to go.',
      'आपका तरीक़ा है पहले शुरू करना, फिर सुधारना। काम से ज़्यादा थकान इंतज़ार से होती है, और ग़ुस्सा जितनी जल्दी आता है उतनी जल्दी उतर भी जाता है।',
    ),
    mercury: text(
      'You meet the world with questions and a joke. You adjust your manner to whoever is in front of you, and boredom bothers you more than difficulty.',
      'सवाल और हल्का मज़ाक़ आपकी पहचान हैं। सामने वाले के हिसाब से आपका लहजा बदल जाता है, और मुश्किल से ज़्यादा परेशानी ऊब से होती है।',
    ),
    jupiter: text(
      'People ask your advice, including those older than you. You assume things will work out, which makes you generous and sometimes makes you promise too much.',
      'आपसे बड़े लोग भी आपकी सलाह लेते हैं। सब ठीक होने का भरोसा आपको उदार बनाता है, और कभी-कभी ज़रूरत से बड़ा वादा भी करवा देता है।',
    ),
    venus: text(
      'You get your way by making things pleasant. You notice how a place looks and how a thing was said, and you will put up with a lot to avoid a scene.',
      'अपनी बात मिठास से मनवा लेना आपको आता है। जगह कैसी दिखती है और बात किस ढंग से कही गई, यह आपसे छिपता नहीं; तमाशे से बचने के लिए बहुत कुछ सह लेना आपकी आदत है।',
    ),
    saturn: text(
      'You were probably called mature as a child. You say less than you think, keep your word, and relax only once the duty is done.',
      'बचपन में ही आपको शायद समझदार कहा जाने लगा था। सोचना ज़्यादा, बोलना कम और वादा निभाना आपका ढंग है; चैन तभी आता है जब काम पूरा हो जाए।',
    ),
    rahu: text(
      'You do not want the life that was laid out for you. You remake yourself every few years, and unfamiliar company brings out more in you than familiar company does.',
      'बनी-बनाई लकीर पर चलना आपको रास नहीं आता। हर कुछ साल में आपका नया रूप सामने आता है, और अनजान लोगों के बीच आपका हुनर ज़्यादा खुलता है।',
    ),
    ketu: text(
      'Part of you always stands back and watches. You are slow to claim credit, and people who have known you for years still find you hard to sum up.',
      'आपका एक हिस्सा हमेशा थोड़ा दूर खड़ा होकर देखता रहता है। श्रेय लेने की जल्दी आपको नहीं होती, और बरसों के परिचित भी आपको पूरा नहीं समझ पाते।',
    ),
  },
  lordHouses: {
    1: text(
      'So you steer by your own judgement, and the big turns in your life are ones you chose.',
      'इसलिए आपकी दिशा आपकी अपनी समझ तय करती है, और जीवन के बड़े मोड़ आपके चुने हुए होते हैं।',
    ),
    2: text(
      'You feel most yourself when you are providing for your people, and your voice is a large part of your presence.',
      'अपनों की ज़रूरतें पूरी करने में आपको अपनी पहचान मिलती है, और आपकी बोली आपके असर का बड़ा हिस्सा है।',
    ),
    3: text(
      'You are largely self-made, and you find out what you can do by trying it with your own hands.',
      'आपने अपनी राह काफ़ी हद तक ख़ुद बनाई है; अपनी क्षमता का पता आपको हाथ आज़माकर ही चलता है।',
    ),
    4: text(
      'Your strength comes from having a base: when home is settled, you can face almost anything outside it.',
      'आपकी ताक़त घर से आती है: घर में सब ठीक हो तो बाहर की कोई बात भारी नहीं लगती।',
    ),
    5: text(
      'You need something of your own to study or make, and you turn dull and irritable without it.',
      'सीखने या रचने के लिए अपना कुछ होना आपके लिए ज़रूरी है; वह न हो तो मन बुझा और चिड़चिड़ा रहता है।',
    ),
    6: text(
      'A problem wakes you up. The catch is that you can go looking for one when life is quiet.',
      'कोई समस्या सामने हो तो आपमें जान आ जाती है। बस इतना है कि शांत दिनों में भी मन कोई उलझन ढूँढ लेता है।',
    ),
    7: text(
      'You learn who you are through other people, so the company you keep changes you more than it changes most.',
      'आपको अपनी पहचान दूसरों के साथ में मिलती है, इसलिए संगत का असर आप पर औरों से ज़्यादा पड़ता है।',
    ),
    8: text(
      'You keep a good deal private, and your life divides into distinct chapters, each with a different you.',
      'आपकी बहुत-सी बातें आप तक ही रहती हैं, और जीवन अलग-अलग अध्यायों में बँटा लगता है, हर अध्याय में एक नया रूप।',
    ),
    9: text(
      'You need to believe in what you are doing, and a teacher or a journey tends to appear at each turning point.',
      'जो काम हाथ में हो उस पर भरोसा होना आपके लिए ज़रूरी है, और हर बड़े मोड़ पर कोई गुरु या कोई यात्रा राह दिखा देती है।',
    ),
    10: text(
      'What you do and who you are run close together, so a slow patch at work can feel personal.',
      'आपका काम और आपकी पहचान आपस में गुँथे हैं, इसलिए काम की सुस्ती सीधे दिल पर लगती है।',
    ),
    11: text(
      'You run on goals and on friends, and you are usually the link between groups that would not otherwise meet.',
      'आपको ऊर्जा लक्ष्यों और दोस्तों से मिलती है, और अलग-अलग मंडलियों को जोड़ने वाली कड़ी अक्सर आप ही हैं।',
    ),
    12: text(
      'You need more time alone than people guess, and you often come into your own far from where you began.',
      'आपको लोगों के अंदाज़े से ज़्यादा एकांत चाहिए, और आपका असली रंग अक्सर जन्मस्थान से दूर खिलता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'It earns you the benefit of the doubt: strangers trust you quickly, and you recover your good humour after a setback.',
      'इससे अनजान लोग भी आप पर जल्दी भरोसा करते हैं, और झटके के बाद आपकी सहजता लौट आती है।',
    ),
    saturn: text(
      'It adds an inner examiner, so you prepare more than others do and still feel less ready.',
      'इससे भीतर एक परीक्षक बैठा रहता है: तैयारी औरों से ज़्यादा होती है, फिर भी कम लगती है।',
    ),
    mars: text(
      'It puts an edge on your manner, and you can sound sharper than you feel.',
      'इससे आपके अंदाज़ में धार आती है, और बात कई बार इरादे से ज़्यादा तीखी सुनाई देती है।',
    ),
  },
  karaka: {
    strong: text(
      'You can stand alone in an opinion without needing to win the argument.',
      'अपनी राय पर अकेले टिके रहना आपको आता है, और उसके लिए बहस जीतना ज़रूरी नहीं लगता।',
    ),
    weak: text(
      'You tend to wait for someone else to confirm what you already know. Small decisions made alone build that muscle.',
      'जो बात आपको पहले से पता है, उस पर भी किसी की मुहर का इंतज़ार रहता है। छोटे फ़ैसले अकेले लेने से यह झिझक घटती है।',
    ),
  },
};
