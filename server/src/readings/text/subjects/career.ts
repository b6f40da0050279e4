import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const career: SubjectText = {
  topic: text('your career', 'आपके करियर'),
  verdicts: {
    supportive: text(
      'Work is one of the well-supported parts of your chart: effort tends to be noticed, and one responsibility leads to the next.',
      'कामकाज आपकी कुंडली का मज़बूत पक्ष है: मेहनत नज़र में आती है, और एक ज़िम्मेदारी से अगली का रास्ता खुलता है।',
    ),
    mixed: text(
      'Your career moves in steps, with flat stretches between them. The right field matters more for you than the right employer.',
      'आपका करियर सीढ़ियों की तरह बढ़ता है, बीच-बीच में ठहराव के साथ। आपके लिए सही संस्था से ज़्यादा ज़रूरी सही क्षेत्र है।',
    ),
    demanding: text(
      'Yours is a career that builds late and on skill. Recognition trails your effort, so keep a record of what you have done.',
      'आपका करियर हुनर के बल पर और समय लेकर बनता है। मेहनत पहले होती है, पहचान बाद में मिलती है, इसलिए अपने काम का लेखा रखते चलें।',
    ),
  },
  conflict: text(
    '{Support} opens doors, while {friction} makes you work to stay in the room. Read together, they describe progress that is real but rarely on your first timetable.',
    '{support} से दरवाज़े खुलते हैं, और {friction} के कारण वहाँ टिकने के लिए मेहनत करनी पड़ती है। दोनों को साथ पढ़ें तो तरक़्क़ी दिखती है, बस सोचे हुए समय से कुछ बाद।',
  ),
  influences: {
    sun: text(
      'You do best where the decision is yours and your name is on it: administration, public bodies, management. Close supervision wears you down.',
      'आपका काम वहाँ निखरता है जहाँ फ़ैसला और नाम दोनों आपके हों: प्रशासन, सरकारी संस्थाएँ, प्रबंधन। हर क़दम पर निगरानी आपको थका देती है।',
    ),
    moon: text(
      'You work well with the public and with people’s needs: hospitality, care, food, human resources. The mood of the team affects your output more than the pay does.',
      'लोगों और उनकी ज़रूरतों से जुड़े काम आपको जँचते हैं: आतिथ्य, देखभाल, खान-पान, मानव संसाधन। आपके काम पर तनख़्वाह से ज़्यादा असर टीम के माहौल का पड़ता है।',
    ),
    mars: text(
      'You want a target, a deadline and a free hand. Engineering, operations, construction, sport and uniformed service suit you; long meetings do not.',
      'आपको लक्ष्य, समय-सीमा और खुला हाथ चाहिए। इंजीनियरिंग, संचालन, निर्माण, खेल और वर्दी वाली सेवाएँ जँचती हैं; लंबी बैठकें नहीं।',
    ),
    mercury: text(
      'You earn your place by making complicated things clear. Analysis, software, accounts, writing and trade fit, and you may well run two lines of work at once.',
      'उलझी बात को साफ़ कर देना आपकी ख़ूबी है। विश्लेषण, सॉफ़्टवेयर, लेखा, लेखन और व्यापार जँचते हैं, और दो काम साथ चलना भी आपके लिए सहज है।',
    ),
    jupiter: text(
      'Whatever your title, you end up as the person others consult. Teaching, advising, policy and training suit you, and you cannot work long for someone you do not respect.',
      'पद कोई भी हो, सलाह लेने लोग आपके पास ही आते हैं। शिक्षण, परामर्श, नीति और प्रशिक्षण जँचते हैं, और जिसका आदर न हो उसके नीचे देर तक काम करना कठिन लगता है।',
    ),
    venus: text(
      'Taste and tact are your working tools. Design, media, clothing, hospitality and client work suit you, and good relations carry you further than rank.',
      'सुरुचि और व्यवहार आपकी ताक़त हैं। डिज़ाइन, मीडिया, परिधान, आतिथ्य और ग्राहकों से जुड़ा काम जँचता है, और पद से ज़्यादा आगे अच्छे संबंध ले जाते हैं।',
    ),
    saturn: text(
      'You rise by being the one who is still there and still reliable. Large organisations, infrastructure, manufacturing and process work reward you, more so after your early thirties.',
      'आपकी तरक़्क़ी टिके रहने और भरोसेमंद होने से होती है। बड़ी संस्थाएँ, बुनियादी ढाँचा, उत्पादन और व्यवस्था के काम फल देते हैं, ख़ासकर तीस की उम्र के बाद।',
    ),
    rahu: text(
      'You are drawn to work that did not exist in your parents’ day: new technology, foreign firms, mass media. Your rises come in jumps, and each needs consolidating.',
      'आपको वे काम खींचते हैं जो पिछली पीढ़ी में थे ही नहीं: नई तकनीक, विदेशी कंपनियाँ, जनसंचार। तरक़्क़ी छलाँगों में होती है, और हर छलाँग के बाद पैर जमाना ज़रूरी है।',
    ),
    ketu: text(
      'Titles interest you less than getting the thing exactly right. Research, code and specialist roles suit you; you need someone, or a habit, to make your work visible.',
      'पदनाम से ज़्यादा आपको काम की बारीकी से मतलब है। शोध, कोडिंग और विशेषज्ञता वाले काम जँचते हैं; बस अपना काम दिखाने की आदत डालनी होगी।',
    ),
  },
  lordHouses: {
    1: text(
      'Your own name is your best credential, and you move towards independence even inside a job.',
      'आपका अपना नाम ही सबसे बड़ा परिचय है, और नौकरी में रहते हुए भी झुकाव स्वतंत्र काम की ओर रहता है।',
    ),
    2: text(
      'That ties work to family and to speech: a family trade, or a role where you are paid for what you say and know.',
      'इससे काम परिवार और वाणी से जुड़ता है: ख़ानदानी पेशा, या ऐसी भूमिका जहाँ आपकी बात और जानकारी की क़ीमत हो।',
    ),
    3: text(
      'Openings come when you write, call or turn up first; very little arrives while you wait.',
      'मौक़े तब बनते हैं जब पहला संदेश, पहला फ़ोन या पहला क़दम आपका हो; इंतज़ार से कम ही मिलता है।',
    ),
    4: text(
      'You work best from a settled base, and land, education, vehicles or working from home often enter the picture.',
      'एक जगह जमकर आपका काम सबसे अच्छा होता है, और ज़मीन, शिक्षा, वाहन या घर से काम अक्सर उसका हिस्सा बनते हैं।',
    ),
    5: text(
      'Your ideas advance you more than your hours do, and something you learned for pleasure can become the job.',
      'घंटों से ज़्यादा आपके विचार आपको आगे बढ़ाते हैं, और शौक़ में सीखी चीज़ पेशा बन सकती है।',
    ),
    6: text(
      'You make your name by fixing what others avoid, and competitive selection suits you better than networking.',
      'जिन उलझनों से दूसरे बचते हैं, उन्हें सुलझाकर आपका नाम बनता है; जान-पहचान से ज़्यादा प्रतियोगिता आपके काम आती है।',
    ),
    7: text(
      'Clients and partners make your career, so roles that face outward serve you better than back-office ones.',
      'आपका करियर ग्राहकों और साझेदारों से बनता है, इसलिए लोगों से सीधे जुड़ी भूमिकाएँ ज़्यादा फलती हैं।',
    ),
    8: text(
      'The path has a sharp turn or two in it, and you do well in work that digs: research, audit, insurance, crisis handling.',
      'राह में एक-दो तीखे मोड़ रहते हैं, और गहराई में उतरने वाले काम फलते हैं: शोध, ऑडिट, बीमा, संकट प्रबंधन।',
    ),
    9: text(
      'Mentors, further study and distant places move you forward, and the work has to agree with your principles.',
      'मार्गदर्शक, आगे की पढ़ाई और दूर की जगहें आपको बढ़ाती हैं, और काम का आपके उसूलों से मेल खाना ज़रूरी है।',
    ),
    10: text(
      'A ruler in its own house favours staying with one field until you are known for it.',
      'स्वामी अपने ही भाव में है, इसलिए एक क्षेत्र में तब तक टिकें जब तक वह आपकी पहचान न बन जाए।',
    ),
    11: text(
      'Your next role usually comes through someone you already know, and large networks multiply what you do.',
      'अगला मौक़ा अक्सर किसी परिचित के ज़रिए आता है, और बड़ा दायरा आपके काम का असर कई गुना कर देता है।',
    ),
    12: text(
      'Your work points away from home or from the limelight: overseas clients, large institutions, or a role behind the scenes.',
      'आपका काम घर या सुर्ख़ियों से दूर ले जाता है: विदेशी ग्राहक, बड़े संस्थान या परदे के पीछे की भूमिका।',
    ),
  },
  aspects: {
    jupiter: text(
      'A senior person tends to speak for you when it counts, and your reputation survives a bad quarter.',
      'ज़रूरत के समय कोई वरिष्ठ आपके पक्ष में बोलता है, और एक ख़राब दौर से आपकी साख नहीं जाती।',
    ),
    saturn: text(
      'You are often doing the bigger job well before you are given its title.',
      'इससे बड़ी ज़िम्मेदारी पहले मिलती है, पद बाद में।',
    ),
    mars: text(
      'You push hard and dislike slow bosses; choose which disagreements are worth having.',
      'आपकी रफ़्तार तेज़ है और सुस्त अधिकारी खटकते हैं; सोचकर चुनें कि किस बात पर अड़ना है।',
    ),
  },
  karaka: {
    strong: text(
      'You have the stamina for long projects, and people who start faster are often behind you by the end.',
      'लंबे कामों का दम आपमें है, और तेज़ शुरुआत करने वाले अक्सर आख़िर में आपसे पीछे रह जाते हैं।',
    ),
    weak: text(
      'The dull middle of a project is where you lose ground. Short milestones help more than willpower.',
      'काम का उबाऊ बीच वाला हिस्सा आपकी कमज़ोर कड़ी है। इच्छाशक्ति से ज़्यादा मदद छोटे-छोटे पड़ाव तय करने से मिलेगी।',
    ),
  },
};
