import { z } from 'zod';

export const PlanSchema = z.enum(['free', 'premium', 'premiumPlus', 'family']).meta({ id: 'Plan' });
export type Plan = z.infer<typeof PlanSchema>;

export const FeatureSchema = z
  .enum([
    'people',
    'questions',
    'palmScans',
    'ownReadings',
    'addedPersonReadings',
    'compatibilityReports',
  ])
  .meta({ id: 'Feature', description: 'With planLimitReached: what the plan does not allow.' });
export type Feature = z.infer<typeof FeatureSchema>;

export const PlanLimitsSchema = z
  .object({
    people: z.int(),
    questions: z.int().describe('In total on the free plan, otherwise per period.'),
    palmScans: z.int().nullable().describe('In total; null when unlimited.'),
    ownReadings: z
      .boolean()
      .describe('Natal, weekly, year-ahead and combined readings for the account holder.'),
    readings: z
      .int()
      .describe('Per period: those readings for added people, and further compatibility reports.'),
    compatibilityReports: z.int().describe('Per period.'),
  })
  .meta({ id: 'PlanLimits' });

const PREMIUM_LIMITS = {
  people: 5,
  questions: 30,
  palmScans: null,
  ownReadings: true,
  readings: 0,
  compatibilityReports: 1,
};

export const PLAN_LIMITS: Record<Plan, z.infer<typeof PlanLimitsSchema>> = {
  free: {
    people: 2,
    questions: 5,
    palmScans: 1,
    ownReadings: false,
    readings: 0,
    compatibilityReports: 0,
  },
  premium: PREMIUM_LIMITS,
  premiumPlus: { ...PREMIUM_LIMITS, people: 10, questions: 75 },
  family: { ...PREMIUM_LIMITS, people: 10, questions: 75, readings: 20 },
};
