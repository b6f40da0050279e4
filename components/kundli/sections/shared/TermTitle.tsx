import { InfoIcon, TermButton, type GlossaryTerm } from '@/components/ui/Term';
import { Text } from '@/components/ui/Text';

/** A card's title, which opens the meaning of `term`. */
export function TermTitle({ term, title }: { term: GlossaryTerm; title: string }) {
  return (
    <TermButton term={term} className="flex-row items-center gap-1 self-start">
      <Text weight="semibold">{title}</Text>
      <InfoIcon />
    </TermButton>
  );
}
