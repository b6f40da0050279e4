import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/lib/i18n/use-i18n';
import { setLanguage } from '@/lib/stores/settings';

// Each language is named in its own script, whichever is active.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिंदी' },
] as const;

export function LanguageControl() {
  const { t, language } = useI18n();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
