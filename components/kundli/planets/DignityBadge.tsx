import { Badge } from '@/components/ui/Badge';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Dignity } from '@/lib/jyotish/chart-types';
import type { ColorName } from '@/lib/theme/tokens';

const DIGNITY_COLORS: Record<Dignity, ColorName> = {
  exalted: 'success',
  moolatrikona: 'success',
  own: 'success',
  friend: 'primary',
  neutral: 'mutedForeground',
  enemy: 'accent',
  debilitated: 'danger',
};

export function DignityBadge({ dignity }: { dignity: Dignity }) {
  const { t } = useI18n();
  return <Badge label={t(`zodiac.dignities.${dignity}`)} color={DIGNITY_COLORS[dignity]} />;
}
