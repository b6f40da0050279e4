import { createCityClock, type CityClock } from '@/lib/i18n/city-clock';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';

/** Formats instants in the home city's zone, for a screen that shows `displayedDate`. */
export function useCityClock(displayedDate: string): CityClock {
  return createCityClock(useI18n(), useHomeCity().tzName, displayedDate);
}
