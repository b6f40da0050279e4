import { getItem } from '../collections';
import { getSignIndex } from './zodiac';

/** In descending order of the rank that the Varna koota compares. */
export const VARNAS = ['brahmin', 'kshatriya', 'vaishya', 'shudra'] as const;
export type Varna = (typeof VARNAS)[number];

export const VASHYAS = ['chatushpada', 'manava', 'jalachara', 'vanachara', 'keeta'] as const;
export type Vashya = (typeof VASHYAS)[number];

export const YONIS = [
  'horse',
  'elephant',
  'sheep',
  'snake',
  'dog',
  'cat',
  'rat',
  'cow',
  'buffalo',
  'tiger',
  'deer',
  'monkey',
  'mongoose',
  'lion',
] as const;
export type Yoni = (typeof YONIS)[number];

export type Gana = 'deva' | 'manushya' | 'rakshasa';
export type Nadi = 'adi' | 'madhya' | 'antya';

/** The vashya of each sign's first and second 15°. */
const SIGN_VASHYAS: readonly (readonly [Vashya, Vashya])[] = [
  ['chatushpada', 'chatushpada'],
  ['chatushpada', 'chatushpada'],
  ['manava', 'manava'],
  ['jalachara', 'jalachara'],
  ['vanachara', 'vanachara'],
  ['manava', 'manava'],
  ['manava', 'manava'],
  ['keeta', 'keeta'],
  ['manava', 'chatushpada'],
  ['chatushpada', 'jalachara'],
  ['manava', 'manava'],
  ['jalachara', 'jalachara'],
];

interface NakshatraAttributes {
  yoni: Yoni;
  gana: Gana;
  nadi: Nadi;
  /** The name syllables of padas 1 to 4, as `Devanagari:Latin`. */
  syllables: string;
}

const NAKSHATRA_ATTRIBUTES: readonly NakshatraAttributes[] = [
  { yoni: 'horse', gana: 'deva', nadi: 'adi', syllables: 'चू:Chu चे:Che चो:Cho ला:La' },
  { yoni: 'elephant', gana: 'manushya', nadi: 'madhya', syllables: 'ली:Li लू:Lu ले:Le लो:Lo' },
  { yoni: 'sheep', gana: 'rakshasa', nadi: 'antya', syllables: 'अ:A ई:I उ:U ए:E' },
  { yoni: 'snake', gana: 'manushya', nadi: 'antya', syllables: 'ओ:O वा:Va वी:Vi वू:Vu' },
  { yoni: 'snake', gana: 'deva', nadi: 'madhya', syllables: 'वे:Ve वो:Vo का:Ka की:Ki' },
  { yoni: 'dog', gana: 'manushya', nadi: 'adi', syllables: 'कू:Ku घ:Gha ङ:Nga छ:Chha' },
  { yoni: 'cat', gana: 'deva', nadi: 'adi', syllables: 'के:Ke को:Ko हा:Ha ही:Hi' },
  { yoni: 'sheep', gana: 'deva', nadi: 'madhya', syllables: 'हू:Hu हे:He हो:Ho डा:Da' },
  { yoni: 'cat', gana: 'rakshasa', nadi: 'antya', syllables: 'डी:Di डू:Du डे:De डो:Do' },
  { yoni: 'rat', gana: 'rakshasa', nadi: 'antya', syllables: 'मा:Ma मी:Mi मू:Mu मे:Me' },
  { yoni: 'rat', gana: 'manushya', nadi: 'madhya', syllables: 'मो:Mo टा:Ta टी:Ti टू:Tu' },
  { yoni: 'cow', gana: 'manushya', nadi: 'adi', syllables: 'टे:Te टो:To पा:Pa पी:Pi' },
  { yoni: 'buffalo', gana: 'deva', nadi: 'adi', syllables: 'पू:Pu ष:Sha ण:Na ठ:Tha' },
  { yoni: 'tiger', gana: 'rakshasa', nadi: 'madhya', syllables: 'पे:Pe पो:Po रा:Ra री:Ri' },
  { yoni: 'buffalo', gana: 'deva', nadi: 'antya', syllables: 'रू:Ru रे:Re रो:Ro ता:Ta' },
  { yoni: 'tiger', gana: 'rakshasa', nadi: 'antya', syllables: 'ती:Ti तू:Tu ते:Te तो:To' },
  { yoni: 'deer', gana: 'deva', nadi: 'madhya', syllables: 'ना:Na नी:Ni नू:Nu ने:Ne' },
  { yoni: 'deer', gana: 'rakshasa', nadi: 'adi', syllables: 'नो:No या:Ya यी:Yi यू:Yu' },
  { yoni: 'dog', gana: 'rakshasa', nadi: 'adi', syllables: 'ये:Ye यो:Yo भा:Bha भी:Bhi' },
  { yoni: 'monkey', gana: 'manushya', nadi: 'madhya', syllables: 'भू:Bhu धा:Dha फा:Pha ढा:Dha' },
  { yoni: 'mongoose', gana: 'manushya', nadi: 'antya', syllables: 'भे:Bhe भो:Bho जा:Ja जी:Ji' },
  { yoni: 'monkey', gana: 'deva', nadi: 'antya', syllables: 'खी:Khi खू:Khu खे:Khe खो:Kho' },
  { yoni: 'lion', gana: 'rakshasa', nadi: 'madhya', syllables: 'गा:Ga गी:Gi गू:Gu गे:Ge' },
  { yoni: 'horse', gana: 'rakshasa', nadi: 'adi', syllables: 'गो:Go सा:Sa सी:Si सू:Su' },
  { yoni: 'lion', gana: 'manushya', nadi: 'adi', syllables: 'से:Se सो:So दा:Da दी:Di' },
  { yoni: 'cow', gana: 'manushya', nadi: 'madhya', syllables: 'दू:Du थ:Tha झ:Jha ञ:Nya' },
  { yoni: 'elephant', gana: 'deva', nadi: 'antya', syllables: 'दे:De दो:Do चा:Cha ची:Chi' },
];

export interface NameSyllable {
  devanagari: string;
  latin: string;
}

/** Varna follows the sign's element, so it repeats every four signs from Kshatriya in Aries. */
export function getVarna(signIndex: number): Varna {
  return getItem(VARNAS, (signIndex + 1) % VARNAS.length);
}

/** Takes the longitude because Sagittarius and Capricorn change vashya at 15°. */
export function getVashya(moonLongitude: number): Vashya {
  const [firstHalf, secondHalf] = getItem(SIGN_VASHYAS, getSignIndex(moonLongitude));
  return moonLongitude % 30 < 15 ? firstHalf : secondHalf;
}

export function getYoni(nakshatraIndex: number): Yoni {
  return getItem(NAKSHATRA_ATTRIBUTES, nakshatraIndex).yoni;
}

export function getGana(nakshatraIndex: number): Gana {
  return getItem(NAKSHATRA_ATTRIBUTES, nakshatraIndex).gana;
}

export function getNadi(nakshatraIndex: number): Nadi {
  return getItem(NAKSHATRA_ATTRIBUTES, nakshatraIndex).nadi;
}

/** Returns the syllables of padas 1 to 4. */
export function listNameSyllables(nakshatraIndex: number): NameSyllable[] {
  return getItem(NAKSHATRA_ATTRIBUTES, nakshatraIndex)
    .syllables.split(' ')
    .map((syllable) => {
      const spellings = syllable.split(':');
      return { devanagari: getItem(spellings, 0), latin: getItem(spellings, 1) };
    });
}

/** `pada` is 1 to 4. */
export function getNameSyllable(nakshatraIndex: number, pada: number): NameSyllable {
  return getItem(listNameSyllables(nakshatraIndex), pada - 1);
}
