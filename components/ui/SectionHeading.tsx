import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InfoIcon, TermButton, type GlossaryTerm } from './Term';
import { Heading } from './Text';

interface SectionHeadingProps {
  title: string;
  term?: GlossaryTerm;
  trailing?: ReactNode;
}

export function SectionHeading({ title, term, trailing }: SectionHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-2">
      <TermButton term={term} className="shrink flex-row items-center gap-1.5">
        <Heading className="shrink">{title}</Heading>
        {term && <InfoIcon />}
      </TermButton>
      {trailing}
    </View>
  );
}
