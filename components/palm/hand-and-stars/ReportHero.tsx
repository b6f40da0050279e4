import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Heading } from '@/components/ui/Text';
import type { CombinedRow } from '@/lib/api/hand-and-stars';
import type { PalmAnalysis } from '@/lib/api/scans';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { mergeClasses } from '@/lib/theme/class-names';
import { MountMap } from './MountMap';

interface ReportHeroProps {
  title: string;
  analysis: PalmAnalysis;
  rows?: CombinedRow[];
  children?: ReactNode;
}

export function ReportHero({ title, analysis, rows, children }: ReportHeroProps) {
  const isCramped = useIsTextCramped();
  return (
    <HeroCard
      className={mergeClasses(
        'items-center py-0',
        isCramped ? 'flex-col-reverse gap-0' : 'flex-row pl-2 pr-3',
      )}
    >
      <View className={isCramped ? undefined : 'self-end'}>
        <MountMap analysis={analysis} rows={rows} />
      </View>
      <View className={mergeClasses('gap-2', isCramped ? 'w-full pt-4' : 'flex-1 py-4')}>
        <Heading>{title}</Heading>
        {children}
      </View>
    </HeroCard>
  );
}
