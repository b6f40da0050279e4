import { z } from 'zod';

export const PLANETS = [
  'sun',
  'moon',
  'mars',
  'mercury',
  'jupiter',
  'venus',
  'saturn',
  'rahu',
  'ketu',
] as const;
export const PlanetSchema = z.enum(PLANETS).meta({ id: 'Planet' });
export type Planet = z.infer<typeof PlanetSchema>;

export const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export const HouseSchema = z
  .literal(HOUSES)
  .meta({ id: 'House', type: 'integer', enum: [...HOUSES] });
export type House = z.infer<typeof HouseSchema>;

/** What defines house 1. It is the Moon for transits, and when the birth time is unknown. */
export const HouseReferenceSchema = z.enum(['ascendant', 'moon']).meta({ id: 'HouseReference' });
export type HouseReference = z.infer<typeof HouseReferenceSchema>;

export const SignIndexSchema = z.int().min(0).max(11);
export const NakshatraIndexSchema = z.int().min(0).max(26);
export const PadaSchema = z.int().min(1).max(4);

/** A civil date in the user's city. */
export const DateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'Must be from 1900 on');

export const DignitySchema = z.enum([
  'exalted',
  'debilitated',
  'moolatrikona',
  'own',
  'friend',
  'neutral',
  'enemy',
]);
export type Dignity = z.infer<typeof DignitySchema>;

export const DashaLevelSchema = z.enum(['mahadasha', 'antardasha', 'pratyantardasha']);
export type DashaLevel = z.infer<typeof DashaLevelSchema>;

export const TimingTopicSchema = z.enum(['marriage', 'career', 'jobChange']);
export type TimingTopic = z.infer<typeof TimingTopicSchema>;

export const TaraSchema = z.enum([
  'janma',
  'sampat',
  'vipat',
  'kshema',
  'pratyari',
  'sadhaka',
  'vadha',
  'mitra',
  'atiMitra',
]);
export type Tara = z.infer<typeof TaraSchema>;

export const KootaSchema = z.enum([
  'varna',
  'vashya',
  'tara',
  'yoni',
  'grahaMaitri',
  'gana',
  'bhakoot',
  'nadi',
]);
export type Koota = z.infer<typeof KootaSchema>;

export const YogaKeySchema = z
  .enum([
    'ruchaka',
    'bhadra',
    'hamsa',
    'malavya',
    'shasha',
    'raja',
    'dharmaKarmadhipati',
    'dhana',
    'mahabhagya',
    'lakshmi',
    'saraswati',
    'vasumati',
    'parvata',
    'kahala',
    'shankha',
    'chamara',
    'harsha',
    'sarala',
    'vimala',
    'shubhaKartari',
    'papaKartari',
    'kemadruma',
    'shakata',
    'vesi',
    'vasi',
    'ubhayachari',
    'sunapha',
    'anapha',
    'durudhara',
    'budhaditya',
    'chandraMangala',
    'guruMangala',
    'gajakesari',
    'guruChandala',
    'adhi',
    'amala',
    'rajju',
    'musala',
    'nala',
    'parivartana',
    'neechaBhanga',
  ])
  .meta({ id: 'YogaKey' });
export type YogaKey = z.infer<typeof YogaKeySchema>;

/** How the factors that bear on a subject or a day add up. */
export const ToneSchema = z.enum(['supportive', 'mixed', 'demanding']).meta({ id: 'Tone' });
export type Tone = z.infer<typeof ToneSchema>;
