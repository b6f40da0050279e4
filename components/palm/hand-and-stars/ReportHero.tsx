import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Heading } from '@/components/ui/Text';
import type { CombinedRow } from '@/lib/api/hand-and-stars';
import type { PalmAnalysis } from '@/lib/api/scans';
import { MountMap } from './MountMap';

interface ReportHeroProps {
  title: string;
  analysis: PalmAnalysis;
  rows?: CombinedRow[];
  children?: ReactNode;
}

export function ReportHero({ title, analysis, rows, children }: ReportHeroProps) {
  return (
    <HeroCard className="flex-row items-center gap-2 py-0 pl-2 pr-3">
      <MountMap analysis={analysis} rows={rows} />
      <View className="flex-1 gap-2 py-4">
        <Heading>{title}</Heading>
        {children}
      </View>
    </HeroCard>
  );
}
