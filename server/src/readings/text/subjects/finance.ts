import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const finance: SubjectText = {
  topic: text('earning and keeping', 'कमाई और बचत'),
  verdicts: {
    supportive: text(
      'You have a sound instinct for money: what comes in tends to be put to use, and some of it stays.',
      'पैसे को लेकर आपकी सहज समझ अच्छी है: जो आता है वह काम में लगता है, और कुछ टिकता भी है।',
    ),
    mixed: text(
      'You are careful with money in some things and free with it in others, and habit decides more than luck does.',
      'कुछ मामलों में आपका हाथ सधा है और कुछ में खुला; नतीजा क़िस्मत से ज़्यादा आदत तय करती है।',
    ),
    demanding: text(
      'Keeping money takes more attention from you than earning it. It leaves for reasons that each seem good at the time.',
      'आपके लिए पैसा कमाने से कठिन उसे रोककर रखना है। पैसा ऐसी वजहों से निकलता है जो उस समय ठीक ही लगती हैं।',
    ),
  },
  conflict: text(
    '{Support} helps you gather, while {friction} keeps putting claims on what you gather. They take turns, so one month tells you little; look at a whole year.',
    '{support} से जोड़ने में मदद मिलती है, पर {friction} से उस पर दबाव भी आता रहता है। दोनों बारी-बारी चलते हैं, इसलिए एक महीने से नहीं, पूरे साल से अंदाज़ा लगाएँ।',
  ),
  influences: {
    sun: text(
      'Money means dignity to you. You reach for the bill first, buy the better make, and find it very hard to ask for what you are owed.',
      'आपके लिए पैसा स्वाभिमान की बात है। बिल चुकाने को सबसे पहले आपका हाथ बढ़ता है, चीज़ बढ़िया ही चाहिए, और अपना बकाया माँगना सबसे कठिन लगता है।',
    ),
    moon: text(
      'Your spending follows your mood and your family’s needs. A cushion put by matters to you for the sleep it gives, more than for the sum.',
      'आपका ख़र्च मन और परिवार की ज़रूरतों के साथ घटता-बढ़ता है। बचत आपके लिए रक़म से ज़्यादा चैन की नींद है।',
    ),
    mars: text(
      'You earn in bursts and decide on purchases in minutes. The ones you regret were nearly all made in a hurry.',
      'कमाई जोश के दौर में होती है और ख़रीद का फ़ैसला मिनटों में। जिन ख़रीदों पर पछतावा हुआ, वे लगभग सब जल्दबाज़ी की थीं।',
    ),
    mercury: text(
      'You compare, calculate and enjoy a good bargain. You like having more than one source of income, and small purchases are where you lose count.',
      'तुलना करना, हिसाब लगाना और अच्छा सौदा पाना आपको भाता है। आमदनी के एक से ज़्यादा रास्ते पसंद हैं; हिसाब छोटी-छोटी ख़रीदों में बिगड़ता है।',
    ),
    jupiter: text(
      'You trust that there will be enough, and spend gladly on learning, guests and good causes. Saying no to a relative is your difficulty.',
      'आपको भरोसा रहता है कि कमी नहीं पड़ेगी, और पढ़ाई, मेहमानों और नेक कामों पर ख़र्च ख़ुशी से होता है। मुश्किल है तो किसी रिश्तेदार को मना करना।',
    ),
    venus: text(
      'You see money as a means to live well, and you would sooner own one lovely thing than three ordinary ones. Comforts turn into necessities quickly.',
      'पैसा आपके लिए अच्छे से जीने का साधन है; तीन मामूली चीज़ों से बेहतर एक सुंदर चीज़ लगती है। आराम की चीज़ें जल्दी ज़रूरत बन जाती हैं।',
    ),
    saturn: text(
      'You build in small, regular amounts and make things last. The feeling of not having enough can stay long after it has stopped being true.',
      'थोड़ा-थोड़ा नियम से जोड़ना और चीज़ों को लंबा चलाना आपका ढंग है। कमी का एहसास तब भी बना रह सकता है जब कमी रही ही न हो।',
    ),
    rahu: text(
      'Your idea of enough keeps moving. That drives you to earn in unusual ways, and makes other people’s lifestyles more persuasive than they should be.',
      '“काफ़ी” की आपकी हद आगे खिसकती रहती है। इससे कमाई के नए रास्ते सूझते हैं, पर दूसरों का रहन-सहन ज़रूरत से ज़्यादा लुभाता भी है।',
    ),
    ketu: text(
      'Money does not hold your attention. You can live simply without strain, and you can also forget a bill or a sum you lent.',
      'पैसे में आपका ध्यान देर तक नहीं टिकता। सादगी से रहना आसान है, पर कोई बिल या दिया हुआ उधार भूल जाना भी उतना ही आसान।',
    ),
  },
  lordHouses: {
    1: text(
      'What you have comes from your own effort, and you feel its ups and downs personally.',
      'आपके पास जो है वह अपनी मेहनत का है, और उसका उतार-चढ़ाव सीधे मन पर लगता है।',
    ),
    2: text(
      'You like to see savings in one place, and the habits of the house you grew up in still guide you.',
      'बचत आँखों के सामने रहे तो आपको अच्छा लगता है, और बचपन के घर की आदतें आज भी साथ चलती हैं।',
    ),
    3: text(
      'A skill of hand or word is your earner, and gadgets, courses and short trips are where it goes.',
      'कमाई हाथ या शब्दों के हुनर से होती है, और ख़र्च उपकरणों, कोर्स और छोटी यात्राओं पर।',
    ),
    4: text(
      'Your money flows towards the home, and you feel richest in things you can live in or touch.',
      'आपका पैसा ज़्यादातर घर पर लगता है, और संपन्नता का एहसास उन्हीं चीज़ों से होता है जिन्हें बरता जा सके।',
    ),
    5: text(
      'Your wits earn for you, and you spend most readily on learning, hobbies and the young.',
      'कमाई सूझबूझ से होती है, और हाथ सबसे ज़्यादा पढ़ाई, शौक़ और बच्चों पर खुलता है।',
    ),
    6: text(
      'You earn through steady service, and money owed in either direction weighs on you more than on most.',
      'कमाई लगातार सेवा से होती है, और उधार चाहे देना हो या लेना, आपके मन पर औरों से भारी पड़ता है।',
    ),
    7: text(
      'Your finances are bound up with a partner’s or with clients, so frank talk about money is a skill worth having.',
      'आपका पैसा साथी या ग्राहकों से जुड़ा रहता है, इसलिए उस पर खुलकर बात करना सीखने लायक़ हुनर है।',
    ),
    8: text(
      'Money tends to come and go in lumps, and you keep the details to yourself, sometimes even from yourself.',
      'पैसा अक्सर एकमुश्त आता-जाता है, और उसका ब्योरा आप तक ही रहता है; कभी तो ख़ुद देखना भी टल जाता है।',
    ),
    9: text(
      'Knowledge and the goodwill of elders support your earnings, and giving a share away feels natural.',
      'ज्ञान और बड़ों का आशीर्वाद कमाई में साथ देते हैं, और उसका एक हिस्सा बाँटना आपको स्वाभाविक लगता है।',
    ),
    10: text(
      'Income follows your standing at work, so reputation is your real asset.',
      'आमदनी काम में आपकी साख के पीछे चलती है, इसलिए असली पूँजी आपका नाम है।',
    ),
    11: text(
      'Earning and saving are linked, a classical mark of steady accumulation, and friends often point the way.',
      'आय और बचत के भाव आपस में जुड़े हैं, जिसे परंपरा धीरे-धीरे संचय का संकेत मानती है; रास्ता अक्सर दोस्त दिखाते हैं।',
    ),
    12: text(
      'Money leaves quietly, on travel, comfort and other people, and some of it may be earned far from home.',
      'पैसा चुपचाप निकलता है, यात्रा, आराम और दूसरों पर; कमाई का कुछ हिस्सा घर से दूर का हो सकता है।',
    ),
  },
  aspects: {
    jupiter: text(
      'It gives you a sense of proportion, and in a tight month help is rarely far.',
      'इससे ख़र्च में संतुलन की समझ आती है, और तंग महीने में मदद दूर नहीं रहती।',
    ),
    saturn: text(
      'It makes you count twice, and family duties claim their share before your own wishes do.',
      'इससे हर हिसाब दो बार होता है, और अपनी इच्छाओं से पहले परिवार की ज़िम्मेदारियाँ हिस्सा ले जाती हैं।',
    ),
    mars: text(
      'It brings sudden purchases, and sharp words when money is discussed at home.',
      'इससे ख़रीदारी अचानक होती है, और घर में पैसे की बात पर लहजा तीखा हो जाता है।',
    ),
  },
  karaka: {
    strong: text(
      'You take the long view, and are seldom rattled into a hasty choice.',
      'आपकी नज़र दूर तक जाती है, और घबराकर फ़ैसला कम ही होता है।',
    ),
    weak: text(
      'Your estimates run hopeful, and things usually cost a little more than you pictured.',
      'आपके अंदाज़े उम्मीद की ओर झुके रहते हैं, और ख़र्च अक्सर सोचे से थोड़ा ज़्यादा निकलता है।',
    ),
  },
};
