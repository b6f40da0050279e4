import { getAcceptedName, LatinNameField } from '@/components/tools/LatinNameField';
import { NumerologyResult } from '@/components/tools/NumerologyResult';
import { computeNameNumber } from '@/lib/jyotish/numerology';
import { setLatinName, useLatinName } from '@/lib/stores/latin-names';
import type { SectionProps } from '../section-props';

export function NumerologySection({ person }: SectionProps) {
  const latinName = useLatinName(person.id);
  const needsLatinName = computeNameNumber(person.name) === null;
  return (
    <>
      {needsLatinName && (
        <LatinNameField value={latinName} onChange={(text) => setLatinName(person.id, text)} />
      )}
      <NumerologyResult
        name={needsLatinName ? getAcceptedName(latinName) : person.name}
        birthDate={person.birthDate}
      />
    </>
  );
}
