import { useState } from 'react';
import { usePeople, type Person } from '@/lib/api/people';
import type { Couple, Side } from '@/lib/jyotish/match/moon-profile';

type SideIds = Couple<string | undefined>;

/** The account holder takes the side of their gender, with the only other adult opposite. */
function getDefaultIds(adults: readonly Person[]): SideIds {
  const accountHolder = adults.find((person) => person.isSelf);
  const others = adults.filter((person) => !person.isSelf);
  const partner = others.length === 1 ? others[0] : undefined;
  const isGroom =
    accountHolder?.gender === 'male' ||
    (accountHolder?.gender === 'other' && partner?.gender === 'female');
  return isGroom
    ? { bride: partner?.id, groom: accountHolder.id }
    : { bride: accountHolder?.id, groom: partner?.id };
}

function swapIds({ bride, groom }: SideIds): SideIds {
  return { bride: groom, groom: bride };
}

/** Holds who takes each side. An adult who is added from a side's picker takes that side. */
export function useSideSelection(adults: readonly Person[]) {
  const people = usePeople().data ?? [];
  const [chosenIds, setChosenIds] = useState<SideIds | null>(null);
  const [lastPicker, setLastPicker] = useState<{ side: Side; knownIds: string[] } | null>(null);

  const addedPerson = lastPicker && people.find(({ id }) => !lastPicker.knownIds.includes(id));
  const isAdultAdded = addedPerson && adults.includes(addedPerson);
  const baseIds = chosenIds ?? getDefaultIds(adults);
  const ids = isAdultAdded ? { ...baseIds, [lastPicker.side]: addedPerson.id } : baseIds;

  function setIds(newIds: SideIds) {
    setChosenIds(newIds);
    setLastPicker(null);
  }

  return {
    ids,
    addedChild: isAdultAdded ? null : addedPerson,
    swapSides: () => setIds(swapIds(ids)),
    beginPicking(side: Side) {
      setChosenIds(ids);
      setLastPicker({ side, knownIds: people.map(({ id }) => id) });
    },
    selectPerson(side: Side, personId: string) {
      const isOnOtherSide = swapIds(ids)[side] === personId;
      setIds(isOnOtherSide ? swapIds(ids) : { ...ids, [side]: personId });
    },
  };
}
