import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/lib/i18n/use-i18n';

export function RemedyNote({ text }: { text: string }) {
  const { t } = useI18n();
  return (
    <Banner
      tone="success"
      icon="leaf-outline"
      title={t('kundliSections.shared.remedy')}
      message={text}
    />
  );
}
