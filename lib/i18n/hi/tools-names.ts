import type { toolsNames as english } from '../en/tools-names';

export const toolsNames: typeof english = {
  title: 'बच्चों के नाम',
  summary: 'नक्षत्र और चरण के हिसाब से नाम, अर्थ के साथ',
  tabs: {
    browse: 'नक्षत्र से',
    search: 'खोजें',
    shortlist: 'पसंदीदा',
  },
  nakshatra: 'जन्म नक्षत्र',
  chooseNakshatra: 'नक्षत्र चुनें',
  changeNakshatra: '%{nakshatra}। नक्षत्र बदलें',
  fromBirth: 'जन्म विवरण से पता करें',
  start: {
    title: 'जन्म नक्षत्र से शुरू करें',
    message: 'हर नक्षत्र के चार चरण होते हैं, और हर चरण से नाम का पहला अक्षर मिलता है।',
  },
  birthPada: 'जन्म नक्षत्र, चरण %{pada}',
  padaLabel: 'चरण %{pada}, %{syllable}',
  allPadas: 'सभी',
  allPadasLabel: 'चारों अक्षर',
  genders: {
    all: 'सभी',
    girl: 'लड़की',
    boy: 'लड़का',
    either: 'लड़की या लड़का',
  },
  count: {
    one: '%{count} नाम',
    other: '%{count} नाम',
  },
  few: 'हमारी सूची में %{syllable} से कम नाम हैं। ऐसे में परिवार अक्सर %{nakshatra} के दूसरे अक्षर लेते हैं, इसलिए आगे वे नाम हैं।',
  none: 'हमारी सूची में %{syllable} से कोई नाम नहीं है। ऐसे में परिवार अक्सर %{nakshatra} के दूसरे अक्षर लेते हैं, इसलिए ये रहे वे नाम।',
  soundNote:
    'परंपरा से छोटी-बड़ी मात्रा, व और ब, तथा स और श एक माने जाते हैं। संयुक्त अक्षर में पहला अक्षर गिना जाता है।',
  searchLabel: 'नाम या अर्थ',
  searchPlaceholder: 'तारा, Tara या “प्रकाश”',
  noResults: {
    title: 'कोई नाम नहीं मिला',
    message: 'कम अक्षर लिखें, या अर्थ का कोई शब्द खोजें।',
  },
  emptyShortlist: {
    title: 'अभी कोई नाम पसंद नहीं किया',
    message: 'किसी नाम के पास बने दिल को दबाएँ, वह यहाँ सहेज लिया जाएगा।',
    action: 'नाम देखें',
  },
  addToShortlist: '%{name} को पसंदीदा में जोड़ें',
  removeFromShortlist: '%{name} को पसंदीदा से हटाएँ',
  birth: {
    title: 'बच्चे का जन्म',
    chooseCity: 'शहर चुनें',
    city: 'जन्म स्थान',
    submit: 'नाम दिखाएँ',
    dateMissing: 'जन्म तिथि चुनें।',
    timeMissing: 'जन्म समय चुनें। चरण लगभग हर छह घंटे में बदलता है।',
    cityMissing: 'जन्म स्थान चुनें।',
    clock: 'उस समय घड़ियाँ बदली थीं। कौन-सा समय लागू था?',
    clockMissing: 'दोनों में से एक समय चुनें।',
  },
};
