import { View } from 'react-native';
import { StackedFact, type Fact } from '@/components/ui/Facts';
import { ListCard } from '@/components/ui/List';
import { createRange } from '@/lib/collections';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';

/** A long list of short facts, in two columns where they fit. */
export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  const columnCount = useIsTextCramped() ? 1 : 2;
  const rows = createRange(Math.ceil(facts.length / columnCount)).map((rowIndex) =>
    facts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <ListCard>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {row.map((fact) => (
            <StackedFact key={fact.label} {...fact} className="flex-1" />
          ))}
        </View>
      ))}
    </ListCard>
  );
}
