import { NumerologyResult } from '@/components/tools/NumerologyResult';
import type { SectionProps } from '../section-props';

export function NumerologySection({ person }: SectionProps) {
  return <NumerologyResult name={person.name} birthDate={person.birthDate} />;
}
