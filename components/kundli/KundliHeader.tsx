import { useWindowDimensions, View } from 'react-native';
import { MenuButton } from '@/components/navigation/MenuButton';
import { SharePdfButton } from '@/components/pdf/SharePdfButton';
import { PersonSwitcher } from '@/components/people/PersonSwitcher';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Caption, Heading } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createKundliReport } from '@/lib/pdf/kundli/report';
import { formatBirthSummary } from '@/lib/people/person';
import { useChartStyle } from '@/lib/stores/chart-style';
import type { SectionProps } from './section-props';

const MIN_WIDTH_FOR_AVATAR = 380;

export function KundliHeader({ person, chart }: Pick<SectionProps, 'person' | 'chart'>) {
  const chartStyle = useChartStyle(person);
  const formatter = useI18n();
  const { width } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-2">
      <PersonSwitcher person={person} className="flex-1 flex-row items-center gap-2.5">
        {width >= MIN_WIDTH_FOR_AVATAR && <Avatar name={person.name} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Heading numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
              {person.name}
            </Heading>
            <Icon name="chevron-down" size={16} />
          </View>
          <Caption numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {formatBirthSummary(person, formatter)}
          </Caption>
        </View>
      </PersonSwitcher>
      <SharePdfButton
        createDocument={() =>
          createKundliReport(formatter, { person, chart, chartStyle, now: new Date() })
        }
      />
      <MenuButton />
    </View>
  );
}
