import type { BirthChart } from '@/lib/jyotish/chart-types';
import type { SadeSatiPeriod, SadeSatiTimeline } from '@/lib/jyotish/sade-sati';
import type { Formatter } from '../formatter';
import { createChartDates } from './chart-dates';

/** Says where `now` falls in `timeline`, and gives the next date that matters. */
export function describeSadeSatiStatus(
  formatter: Formatter,
  chart: BirthChart,
  { currentCycle, currentPeriod, nextSadeSati }: SadeSatiTimeline,
  now: Date,
): { title: string; detail: string } {
  const { t } = formatter;
  const { formatInstant } = createChartDates(formatter, chart);
  if (!currentCycle) {
    return {
      title: t('kundliSections.sadeSati.free'),
      detail: nextSadeSati
        ? t('kundliSections.sadeSati.next', { date: formatInstant(nextSadeSati.start, 'long') })
        : t('kundliSections.sadeSati.noneAhead'),
    };
  }

  const cycle = t(`glossary.${currentCycle.kind}.name`);
  if (!currentPeriod) {
    const returnInstant =
      currentCycle.periods.find(({ start }) => start > now)?.start ?? currentCycle.end;
    return {
      title: t('kundliSections.sadeSati.paused', { cycle }),
      detail: t('kundliSections.sadeSati.resumes', { date: formatInstant(returnInstant, 'long') }),
    };
  }

  const phase = t(`interpretations.sadeSatiPhases.${currentPeriod.phase}.name`);
  return {
    title: t(
      `kundliSections.sadeSati.${currentCycle.kind === 'dhaiya' ? 'inDhaiya' : 'inSadeSati'}`,
      { phase },
    ),
    detail: t('kundliSections.sadeSati.ends', {
      cycle,
      date: formatInstant(currentCycle.end, 'long'),
    }),
  };
}

export function describeSadeSatiPeriod(
  formatter: Formatter,
  chart: BirthChart,
  period: SadeSatiPeriod,
) {
  const { t, formatSign } = formatter;
  return {
    phase: t(`interpretations.sadeSatiPhases.${period.phase}.name`),
    sign: t('kundliSections.sadeSati.saturnIn', { sign: formatSign(period.signIndex) }),
    dates: createChartDates(formatter, chart).formatRange(period),
    reentry: period.isRetrogradeEntry ? t('kundliSections.sadeSati.retrogradeEntry') : null,
  };
}
