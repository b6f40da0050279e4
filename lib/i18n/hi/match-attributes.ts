import type { matchAttributes as english } from '../en/match-attributes';

export const matchAttributes: typeof english = {
  varna: { brahmin: 'ब्राह्मण', kshatriya: 'क्षत्रिय', vaishya: 'वैश्य', shudra: 'शूद्र' },
  vashya: {
    chatushpada: 'चतुष्पद',
    manava: 'मानव',
    jalachara: 'जलचर',
    vanachara: 'वनचर',
    keeta: 'कीट',
  },
  yoni: {
    horse: 'अश्व',
    elephant: 'गज',
    sheep: 'मेष',
    snake: 'सर्प',
    dog: 'श्वान',
    cat: 'मार्जार',
    rat: 'मूषक',
    cow: 'गौ',
    buffalo: 'महिष',
    tiger: 'व्याघ्र',
    deer: 'मृग',
    monkey: 'वानर',
    mongoose: 'नकुल',
    lion: 'सिंह',
  },
  gana: { deva: 'देव', manushya: 'मनुष्य', rakshasa: 'राक्षस' },
  nadi: { adi: 'आदि', madhya: 'मध्य', antya: 'अंत्य' },
  rajju: { foot: 'पाद', waist: 'कटि', navel: 'नाभि', neck: 'कंठ', head: 'शिरो' },
};
