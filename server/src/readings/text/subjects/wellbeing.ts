import { text } from '../localized-text.js';
import type { SubjectText } from './subject-text.js';

export const wellbeing: SubjectText = {
  topic: text('your peace of mind', 'मन की शांति'),
  verdicts: {
    supportive: text(
      'Your mind has a good keel. Things upset you, but you come back to level without much help.',
      'आपका मन भीतर से सधा हुआ है। बातें असर करती हैं, पर संतुलन बिना ज़्यादा सहारे के लौट आता है।',
    ),
    mixed: text(
      'Your calm is real, but it needs upkeep: it holds while your routine does, and frays when you skip your quiet time.',
      'आपका मन शांत रह सकता है, पर यह शांति देखभाल माँगती है: दिनचर्या बनी रहे तो टिकती है, अपने लिए समय न मिले तो बिखरने लगती है।',
    ),
    demanding: text(
      'You feel things at full strength and keep turning them over, so calm is something you practise.',
      'आप पर हर बात का असर गहरा होता है और मन उसे देर तक मथता है, इसलिए शांति आपके लिए अभ्यास की चीज़ है।',
    ),
  },
  conflict: text(
    '{Friction} stirs the mind and {support} settles it. The stirring comes first and the settling follows, so give a strong feeling one night before you act on it.',
    '{friction} से मन में हलचल उठती है और {support} से वह थमती है। हलचल पहले आती है, ठहराव बाद में; इसलिए तेज़ भावना पर क़दम उठाने से पहले एक रात बीतने दें।',
  ),
  influences: {
    sun: text(
      'Your mood follows your self-respect. One sincere word of recognition restores you faster than a holiday.',
      'आपका मन आत्मसम्मान के साथ चलता है। सराहना का एक सच्चा शब्द छुट्टी से भी जल्दी ताज़गी दे देता है।',
    ),
    moon: text(
      'Your feelings come in tides and pass by themselves if you let them. Familiar food, water and your own people bring you back.',
      'भावनाएँ लहरों की तरह आती हैं और रोकें नहीं तो ख़ुद उतर जाती हैं। घर का खाना, पानी का किनारा और अपने लोग मन को सँभाल लेते हैं।',
    ),
    mars: text(
      'Worry turns into irritation in you, and it needs an outlet. A fast walk does more than a long talk.',
      'आपकी चिंता चिड़चिड़ाहट बनकर निकलती है और उसे रास्ता चाहिए। लंबी बातचीत से ज़्यादा राहत तेज़ सैर से मिलती है।',
    ),
    mercury: text(
      'You think your feelings through, sometimes in circles. Writing a worry down usually shrinks it to its true size.',
      'भावनाओं को भी दिमाग़ से सुलझाने की आदत है, और सोच कभी गोल-गोल घूमती है। चिंता काग़ज़ पर लिखते ही अपने असली आकार में आ जाती है।',
    ),
    jupiter: text(
      'You recover by finding the meaning in what happened. A wise friend or a good book steadies you sooner than distraction does.',
      'जो हुआ उसका अर्थ समझ आते ही मन सँभल जाता है। ध्यान भटकाने से ज़्यादा सहारा किसी समझदार दोस्त या अच्छी किताब से मिलता है।',
    ),
    venus: text(
      'Your surroundings get under your skin. Music, a tidy room and affectionate company are needs for you, and discord lingers.',
      'आसपास का माहौल सीधे आपके मन पर उतरता है। संगीत, सजा हुआ कमरा और स्नेह भरा साथ आपकी ज़रूरतें हैं, और कलह देर तक खटकती है।',
    ),
    saturn: text(
      'You carry worries quietly and say you are fine. A fixed routine soothes you, and telling one person early halves the load.',
      'चिंता चुपचाप ढोना और “सब ठीक है” कह देना आपकी आदत है। बँधी दिनचर्या से सुकून मिलता है, और किसी एक को समय पर बता देने से बोझ आधा हो जाता है।',
    ),
    rahu: text(
      'Your imagination runs ahead of the facts, especially late at night. It is a gift in creative work; for worries, ask what has actually happened so far.',
      'आपकी कल्पना तथ्यों से आगे दौड़ती है, ख़ासकर देर रात। रचनात्मक काम में यह वरदान है; चिंता हो तो ख़ुद से पूछें कि अब तक सच में हुआ क्या है।',
    ),
    ketu: text(
      'When hurt, you go quiet and far away. Solitude does restore you, as long as you tell the people close to you that you will be back.',
      'चोट लगने पर मन चुप होकर दूर चला जाता है। एकांत से आपको सचमुच ताक़त मिलती है, बस अपनों को बता दें कि यह दूरी थोड़ी देर की है।',
    ),
  },
  aspects: {
    jupiter: text(
      'Even in a low week, some part of you knows it will pass. Tradition counts this among the best protections a Moon can have.',
      'भारी दिनों में भी मन का एक कोना जानता है कि यह बीत जाएगा। परंपरा इसे चंद्रमा का सबसे अच्छा सहारा मानती है।',
    ),
    saturn: text(
      'You take things seriously and are slow to let yourself enjoy them. Put rest in the diary, or it will not happen.',
      'हर बात गंभीरता से लेने की आदत है, और खुलकर ख़ुश होने में वक़्त लगता है। आराम का समय पहले से तय करें, वरना वह टलता रहेगा।',
    ),
    mars: text(
      'Your reactions are fast, and the first one is rarely your considered one.',
      'आपकी प्रतिक्रिया तेज़ होती है, और पहली प्रतिक्रिया अक्सर आपकी सोची-समझी राय नहीं होती।',
    ),
  },
};
