import { View } from 'react-native';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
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

/** Two to four facts side by side in a card. A fact that does not fit starts a new row. */
export function FactColumns({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card className="overflow-hidden px-0 py-3">
      {/* The negative margin clips the divider of each row's first column. */}
      <View className="-ml-px flex-row flex-wrap gap-y-3">
        {facts.map(({ label, value, term }) => (
          <TermButton
            key={label}
            term={term}
            className="max-w-full grow items-center border-l border-border px-1.5"
          >
            <Caption className="text-center">{label}</Caption>
            <Text weight="semibold" className="text-center">
              {value}
            </Text>
          </TermButton>
        ))}
      </View>
    </Card>
  );
}

function FactLabel({ label, term, className }: Omit<Fact, 'value'> & { className?: string }) {
  return (
    <View className={mergeClasses('flex-row items-center gap-1', className)}>
      <Caption className="shrink">{label}</Caption>
      {term && <InfoIcon />}
    </View>
  );
}

/** A label above its value, as a row or a cell of a `ListCard`. */
export function StackedFact({ label, value, term, className }: Fact & { className?: string }) {
  return (
    <TermButton term={term} className={mergeClasses('py-2.5', className)}>
      <FactLabel label={label} term={term} />
      <Text weight="semibold">{value}</Text>
    </TermButton>
  );
}

/** A label beside its value, as a row of a `ListCard`. */
export function FactRow({ label, value, term }: Fact) {
  const isTextCramped = useIsTextCramped();
  if (isTextCramped) return <StackedFact label={label} value={value} term={term} />;
  return (
    <TermButton term={term} className="min-h-12 flex-row items-center gap-3 py-2.5">
      <FactLabel label={label} term={term} className="max-w-[55%]" />
      <Text weight="semibold" className="flex-1 text-right">
        {value}
      </Text>
    </TermButton>
  );
}
