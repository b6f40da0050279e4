import { View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Card } from './Card';
import { InfoIcon, TermButton, type GlossaryTerm } from './Term';
import { Caption, Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  /** Makes the fact open this term's meaning. */
  term?: GlossaryTerm;
}

/** Two to four facts side by side in a card. */
export function FactColumns({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card className="flex-row gap-0 px-0 py-3">
      {facts.map(({ label, value, term }, index) => (
        <TermButton
          key={label}
          term={term}
          className={mergeClasses(
            'shrink grow items-center border-border px-2',
            index > 0 && 'border-l',
          )}
        >
          <Caption className="text-center">{label}</Caption>
          <Text weight="semibold" className="text-center">
            {value}
          </Text>
        </TermButton>
      ))}
    </Card>
  );
}

/** A label and its value, as a row of a `ListCard`. */
export function FactRow({ label, value, term }: Fact) {
  return (
    <TermButton term={term} className="min-h-12 flex-row items-center gap-3 py-2.5">
      <View className="max-w-[45%] flex-row items-center gap-1">
        <Caption className="shrink">{label}</Caption>
        {term && <InfoIcon />}
      </View>
      <Text weight="semibold" className="flex-1 text-right">
        {value}
      </Text>
    </TermButton>
  );
}
