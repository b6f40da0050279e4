import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { CaptureQuality } from '@/lib/palm/capture-gate';

interface IndicatorProps {
  label: string;
  icon: IconName;
  /** Null until the first sample. */
  isPassing: boolean | null;
}

function Indicator({ label, icon, isPassing }: IndicatorProps) {
  const verdictColor = isPassing ? 'success' : 'danger';
  return (
    // An opaque backing keeps the text readable over any camera picture.
    <View className="rounded-xl bg-background">
      <Badge
        label={label}
        icon={isPassing ? 'checkmark-circle' : icon}
        color={isPassing === null ? 'mutedForeground' : verdictColor}
      />
    </View>
  );
}

export function QualityIndicators({ quality }: { quality: CaptureQuality | null }) {
  const { t } = useI18n();
  const focus = quality && (quality.isSharp ? 'sharp' : 'blurred');
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Indicator
        label={t(`palm.capture.light.${quality?.light ?? 'checking'}`)}
        icon="sunny-outline"
        isPassing={quality && quality.light === 'good'}
      />
      <Indicator
        label={t(`palm.capture.focus.${focus ?? 'checking'}`)}
        icon="scan-outline"
        isPassing={quality && quality.isSharp}
      />
    </View>
  );
}
