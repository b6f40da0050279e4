import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const education: SubjectText = {
  topic: text('learning', 'पढ़ाई'),
  verdicts: {
    supportive: text(
      'Learning is well supported in your chart: you grasp things soundly and they stay with you.',
      'आपकी कुंडली में पढ़ाई को अच्छा सहारा है: बात ठीक से समझ आती है और याद भी रहती है।',
    ),
    mixed: text(
      'You learn very well when a subject interests you and unevenly when it does not, so method matters more than hours.',
      'रुचि का विषय हो तो पकड़ बहुत अच्छी रहती है, न हो तो ऊपर-नीचे; इसलिए घंटों से ज़्यादा तरीक़ा मायने रखता है।',
    ),
    demanding: text(
      'You learn by returning to a thing, and early marks understate what you can do. A second attempt is often your best.',
      'आपकी समझ दोहराने से पकती है, और शुरुआती अंक आपकी पूरी क्षमता नहीं दिखाते। दूसरी कोशिश अक्सर सबसे अच्छी रहती है।',
    ),
  },
  conflict: text(
    '{Support} gives the understanding, and {friction} interrupts the routine. Short daily sessions get round that better than long ones before an exam.',
    '{support} से समझ मिलती है, पर {friction} से नियम टूटता है। परीक्षा से पहले की लंबी बैठकों से बेहतर है रोज़ थोड़ा पढ़ना।',
  ),
  influences: {
    sun: text(
      'You learn best when you have to present or teach the material. Civics, administration and the pure sciences suit you.',
      'जो दूसरों को समझाना हो, वह आपको सबसे अच्छा याद होता है। राजनीति शास्त्र, प्रशासन और मूल विज्ञान जँचते हैं।',
    ),
    moon: text(
      'You remember stories and pictures, and learn from teachers you like. Languages, psychology and the humanities suit you.',
      'कहानी और चित्र आपको याद रहते हैं, और पसंद के शिक्षक से पढ़ा हुआ टिकता है। भाषाएँ, मनोविज्ञान और कला विषय जँचते हैं।',
    ),
    mars: text(
      'You learn by solving and by racing the clock. Practice papers, laboratories and technical subjects suit you more than reading does.',
      'सवाल हल करके और घड़ी से होड़ लगाकर आपकी पढ़ाई होती है। सिर्फ़ पढ़ने से ज़्यादा अभ्यास, प्रयोग और तकनीकी विषय जँचते हैं।',
    ),
    mercury: text(
      'You pick things up quickly, especially numbers, language and code. Because the first pass is easy, revision is what you skip.',
      'गणित, भाषा और कोड आपको जल्दी समझ आते हैं। पहली बार में समझ आ जाने से दोहराना छूट जाता है।',
    ),
    jupiter: text(
      'You want the principle behind the fact, and get better as the level rises. Philosophy, economics and teaching suit you.',
      'आपको तथ्य के पीछे का सिद्धांत चाहिए, और स्तर बढ़ने के साथ प्रदर्शन निखरता है। दर्शन, अर्थशास्त्र और शिक्षण जँचते हैं।',
    ),
    venus: text(
      'You learn through pattern, colour and good company. Design, literature and music come easily, and a pleasant desk really does help.',
      'रंग, लय और अच्छी संगत में आपकी पढ़ाई बेहतर होती है। डिज़ाइन, साहित्य और संगीत सहज हैं, और सजी हुई मेज़ से सच में फ़र्क़ पड़ता है।',
    ),
    saturn: text(
      'You are slow to feel you know a thing and then never lose it. A fixed timetable and structured subjects suit you.',
      'भरोसा देर से आता है कि विषय आ गया, पर फिर वह भूलता नहीं। तय समय-सारणी और क्रम से चलने वाले विषय जँचते हैं।',
    ),
    rahu: text(
      'You learn in intense bursts and from outside the syllabus. New fields attract you; the phone is your chief rival.',
      'आपकी पढ़ाई जुनून के दौर में और पाठ्यक्रम के बाहर से होती है। नए विषय खींचते हैं; सबसे बड़ी रुकावट फ़ोन है।',
    ),
    ketu: text(
      'You often see the answer before the steps. Mathematics and research suit you, but examiners want the working shown.',
      'उत्तर आपको अक्सर तरीक़े से पहले दिख जाता है। गणित और शोध जँचते हैं, पर परीक्षक को पूरा हल लिखा हुआ चाहिए।',
    ),
  },
  lordHouses: {
    1: text(
      'You are at your best when teaching yourself, at your own speed.',
      'अपनी रफ़्तार से, ख़ुद पढ़कर आपका नतीजा सबसे अच्छा आता है।',
    ),
    2: text(
      'Saying things aloud fixes them in your memory, and family encouragement counts for a lot.',
      'बोलकर पढ़ा हुआ याद रहता है, और परिवार का हौसला बहुत काम आता है।',
    ),
    3: text(
      'Writing your own notes and practising beat any amount of listening.',
      'कितना भी सुन लें, असर अपने नोट्स बनाने और अभ्यास से ही होता है।',
    ),
    4: text(
      'You need a quiet corner of your own, and study suffers when the house is unsettled.',
      'आपको अपना एक शांत कोना चाहिए; घर में हलचल हो तो पढ़ाई पर असर पड़ता है।',
    ),
    5: text(
      'You enjoy learning for its own sake, and can go deep in one subject.',
      'सीखना आपको अपने आप में अच्छा लगता है, और एक विषय में गहरे उतरना आपके बस में है।',
    ),
    6: text(
      'Competition focuses you, and a list of your own mistakes is your best textbook.',
      'प्रतियोगिता से ध्यान टिकता है, और अपनी ग़लतियों की सूची आपकी सबसे अच्छी किताब है।',
    ),
    7: text(
      'A study partner doubles what you get done.',
      'साथ पढ़ने वाला कोई हो तो आपकी पढ़ाई दोगुनी होती है।',
    ),
    8: text(
      'A break or a change of subject is often what leads you to the right one, and research suits you.',
      'कोई विराम या विषय का बदलाव ही अक्सर सही विषय तक पहुँचाता है, और शोध आपको जँचता है।',
    ),
    9: text(
      'Higher study is favoured, and one good teacher can set your direction.',
      'उच्च शिक्षा को सहारा है, और एक अच्छा शिक्षक आपकी दिशा तय कर सकता है।',
    ),
    10: text(
      'You study hardest when you can see the job at the end of it.',
      'पढ़ाई के आगे का काम दिखता हो तो मेहनत सबसे ज़्यादा होती है।',
    ),
    11: text(
      'Ambitious classmates lift you, and what you learn tends to pay its way.',
      'आगे बढ़ने वाले सहपाठी आपको भी बढ़ाते हैं, और सीखा हुआ काम आता है।',
    ),
    12: text(
      'You concentrate best alone or away from home, in a hostel, a library or another country.',
      'ध्यान अकेले में या घर से दूर सबसे अच्छा लगता है: हॉस्टल, पुस्तकालय या दूसरा देश।',
    ),
  },
  aspects: {
    jupiter: text(
      'It brings helpful teachers and a memory for what matters.',
      'इससे मददगार शिक्षक मिलते हैं और काम की बात याद रहती है।',
    ),
    saturn: text(
      'It makes you underrate your preparation; mock tests give you the evidence.',
      'इससे अपनी तैयारी कम लगती है; मॉक टेस्ट से सही तस्वीर मिलेगी।',
    ),
    mars: text(
      'It makes you fast, and most marks you lose go to haste.',
      'इससे रफ़्तार मिलती है, और ज़्यादातर अंक जल्दबाज़ी में ही कटते हैं।',
    ),
  },
  karaka: {
    strong: text(
      'You can put what you know into clear words, which is half of any exam.',
      'जो आता है उसे साफ़ शब्दों में रखना आपको आता है, और आधी परीक्षा यही है।',
    ),
    weak: text(
      'You understand more than you manage to write down in time, so practise the writing itself.',
      'समझ जितनी है उतनी समय पर लिखी नहीं जाती, इसलिए लिखने का अलग से अभ्यास करें।',
    ),
  },
};
