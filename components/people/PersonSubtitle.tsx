import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { PersonSwitcher } from './PersonSwitcher';

/** A header's subtitle that names the selected person and opens the switcher. */
export function PersonSubtitle({ person, label }: { person: Person; label: string }) {
  return (
    <PersonSwitcher
      person={person}
      returnsToCaller
      className="max-w-full flex-row items-center gap-1 self-start"
    >
      <Caption weight="semibold" color="primary" numberOfLines={1} className="shrink">
        {label}
      </Caption>
      <Icon name="chevron-down" size={14} color="primary" />
    </PersonSwitcher>
  );
}
