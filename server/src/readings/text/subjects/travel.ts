import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const travel: SubjectText = {
  topic: text('distant places', 'विदेश और दूर की यात्रा'),
  verdicts: {
    supportive: text(
      'Distant places are kind to you: your chart supports travel and time spent living away.',
      'दूर की जगहें आपको रास आती हैं: कुंडली यात्रा और बाहर रहने, दोनों का साथ देती है।',
    ),
    mixed: text(
      'Going far suits you when there is a purpose and a way back; part of you stays tied to home.',
      'दूर जाना तब जँचता है जब मक़सद भी हो और लौटने का रास्ता भी; मन का एक हिस्सा घर से बँधा रहता है।',
    ),
    demanding: text(
      'Living far away asks a real adjustment of you, so a short stay first tells you more than any plan.',
      'दूर बसना आपसे सच्चा तालमेल माँगता है, इसलिए किसी भी योजना से ज़्यादा पहले का छोटा प्रवास बताएगा।',
    ),
  },
  conflict: text(
    '{Support} carries you outward, and {friction} makes the first months harder than the pictures. Judge a new place after a year.',
    '{support} से बाहर का रास्ता खुलता है, और {friction} से शुरुआती महीने सोच से कठिन लगते हैं। नई जगह पर राय साल भर बाद बनाएँ।',
  ),
  influences: {
    sun: text(
      'You travel best with a role to fill, such as a posting or a delegation.',
      'यात्रा तब सबसे अच्छी रहती है जब साथ कोई ज़िम्मेदारी हो, जैसे तैनाती या प्रतिनिधित्व।',
    ),
    moon: text(
      'You long for far places and then for home. Coasts suit you, and so does carrying your own kitchen.',
      'पहले दूर की जगहें बुलाती हैं, फिर घर। समुद्र का किनारा और साथ में अपनी रसोई, दोनों सुकून देते हैं।',
    ),
    mars: text(
      'You leave at short notice and like a trip with a challenge in it.',
      'अचानक निकल पड़ना आपको भाता है, और सफ़र में कोई चुनौती हो तो और अच्छा।',
    ),
    mercury: text(
      'Study, trade or technical work takes you away, and you pick up local ways quickly.',
      'पढ़ाई, व्यापार या तकनीकी काम आपको बाहर ले जाता है, और वहाँ के तौर-तरीक़े जल्दी आ जाते हैं।',
    ),
    jupiter: text(
      'Your best journeys are for learning or pilgrimage, and someone usually takes you under their wing.',
      'आपकी सबसे अच्छी यात्राएँ ज्ञान या तीर्थ की होती हैं, और वहाँ कोई न कोई हाथ थाम लेता है।',
    ),
    venus: text(
      'You travel for beauty and comfort, and make friends abroad easily.',
      'आपकी यात्रा सुंदरता और आराम के लिए होती है, और बाहर दोस्त आसानी से बनते हैं।',
    ),
    saturn: text(
      'Your stays away tend to be long and for work, slow to arrange and slow to end.',
      'आपका बाहर रहना अक्सर लंबा और काम के लिए होता है; इंतज़ाम में भी समय लगता है और लौटने में भी।',
    ),
    rahu: text(
      'The foreign pulls at you strongly, and you can feel more at ease among strangers than at home.',
      'विदेश का खिंचाव आपमें गहरा है, और अनजान लोगों में घर से ज़्यादा सहजता लग सकती है।',
    ),
    ketu: text(
      'You travel light and prefer mountains and retreats to famous cities.',
      'कम सामान और मशहूर शहरों की जगह पहाड़ और आश्रम, यही आपकी यात्रा है।',
    ),
  },
  lordHouses: {
    1: text(
      'Time away changes who you are, and you seek it out yourself.',
      'बाहर बिताया समय आपको बदलता है, और उसकी तलाश भी आपकी अपनी होती है।',
    ),
    2: text(
      'Earning for the family is the usual reason you go.',
      'जाने की वजह अक्सर परिवार के लिए कमाना होती है।',
    ),
    3: text(
      'Many short trips are more your pattern than one great move.',
      'एक बड़े प्रवास से ज़्यादा आपके हिस्से कई छोटी यात्राएँ हैं।',
    ),
    4: text(
      'You tend to bring the world home, or to return after a spell away.',
      'या तो बाहर की दुनिया आपके घर आती है, या कुछ समय बाद आपकी वापसी होती है।',
    ),
    5: text(
      'Study or a creative project is your likeliest ticket.',
      'बाहर का रास्ता सबसे ज़्यादा पढ़ाई या किसी रचनात्मक काम से खुलता है।',
    ),
    6: text(
      'An assignment at work is the likeliest route, with plenty of forms on the way.',
      'सबसे संभव रास्ता नौकरी का कोई काम है, ढेर सारी काग़ज़ी कार्रवाई के साथ।',
    ),
    7: text(
      'A partner or a client is often the reason for the journey.',
      'यात्रा की वजह अक्सर साथी या कोई ग्राहक बनता है।',
    ),
    8: text(
      'Chances to go arise suddenly, so keep your papers in order.',
      'जाने के मौक़े अचानक आते हैं, इसलिए काग़ज़ तैयार रखें।',
    ),
    9: text(
      'The two houses of long journeys are joined, a classical sign of life in far places.',
      'लंबी यात्रा के दोनों भाव जुड़ते हैं, जिसे परंपरा दूर देश में रहने का संकेत मानती है।',
    ),
    10: text(
      'Your career has a foreign thread, whether or not you move.',
      'बाहर जाना हो या न हो, आपके करियर में विदेश का एक धागा रहता है।',
    ),
    11: text('Friends who went before you open the way.', 'पहले जा चुके दोस्त आपके लिए रास्ता खोलते हैं।'),
    12: text(
      'You can make yourself at home a long way from it.',
      'घर से बहुत दूर भी घर बसा लेना आपको आता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'Help tends to turn up in unfamiliar places.',
      'अनजान जगहों पर मदद मिल ही जाती है।',
    ),
    saturn: text(
      'Permissions take their time, so apply early.',
      'मंज़ूरी में समय लगता है, इसलिए आवेदन जल्दी करें।',
    ),
    mars: text(
      'You plan tight schedules; leave a spare day.',
      'आपका कार्यक्रम कसा हुआ रहता है; एक दिन ख़ाली छोड़ें।',
    ),
  },
  karaka: {
    strong: text(
      'You adapt to another culture without losing your own.',
      'अपनी संस्कृति छोड़े बिना दूसरी में ढलना आपको आता है।',
    ),
    weak: text(
      'Elsewhere can look like the answer to everything, so be clear about what you are going for.',
      'बाहर जाना हर सवाल का जवाब लग सकता है, इसलिए साफ़ रखें कि जाना किसलिए है।',
    ),
  },
};
