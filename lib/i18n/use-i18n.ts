import { useSettings } from '@/lib/stores/settings';
import { FORMATTERS, type Formatter } from './formatter';

export function useI18n(): Formatter {
  return FORMATTERS[useSettings((settings) => settings.language)];
}
