import { useState } from 'react';
import { View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Side } from '@/lib/jyotish/match/moon-profile';
import { formatBirthSummary } from '@/lib/people/person';
import { findCouple, openMatchResult } from './couple';
import { RecentMatches } from './RecentMatches';
import { useAdults } from './use-adults';
import { useSideSelection } from './use-side-selection';

interface SideButtonProps {
  side: Side;
  person: Person | undefined;
  onPress: () => void;
}

function SideButton({ side, person, onPress }: SideButtonProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const sideName = t(`match.sides.${side}`);
  const prompt = t(`match.setup.chooseSide.${side}`);
  return (
    <Touchable
      aria-label={
        person ? t('match.setup.chosenSide', { side: sideName, name: person.name }) : prompt
      }
      onPress={onPress}
      className="min-h-24 flex-row items-center gap-3 rounded-card bg-foreground/10 p-3"
    >
      {person ? (
        <Avatar name={person.name} />
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-full border border-dashed border-primary">
          <Icon name="add" color="primary" />
        </View>
      )}
      <View className="flex-1">
        <Caption weight="semibold">{sideName}</Caption>
        <Text
          size="title"
          weight="serif"
          numberOfLines={person ? 1 : 2}
          maxFontSizeMultiplier={1.1}
        >
          {person?.name ?? prompt}
        </Text>
        {person && <Caption>{formatBirthSummary(person, formatter)}</Caption>}
      </View>
      <Icon name="chevron-down" size={18} color="mutedForeground" />
    </Touchable>
  );
}

function MatchSetup({ adults }: { adults: Person[] }) {
  const { t } = useI18n();
  const { ids, addedChild, beginPicking, selectPerson, swapSides } = useSideSelection(adults);
  const [pickerSide, setPickerSide] = useState<Side | null>(null);
  const couple = findCouple(adults, ids);

  function openPicker(side: Side) {
    beginPicking(side);
    setPickerSide(side);
  }

  function renderSide(side: Side) {
    const person = adults.find(({ id }) => id === ids[side]);
    return <SideButton side={side} person={person} onPress={() => openPicker(side)} />;
  }

  /** With a side still empty, the main button opens its picker. */
  function showMatch() {
    if (couple) openMatchResult(couple);
    else openPicker(adults.some(({ id }) => id === ids.bride) ? 'groom' : 'bride');
  }

  return (
    <>
      {addedChild && <Banner message={t('match.setup.childAdded', { name: addedChild.name })} />}
      <HeroCard className="gap-0">
        <Text color="mutedForeground" className="pb-3">
          {t('match.setup.intro')}
        </Text>
        {renderSide('bride')}
        <IconButton
          icon="swap-vertical"
          color="primary"
          label={t('match.setup.swap')}
          onPress={swapSides}
          className="z-10 -my-2.5 self-center"
        />
        {renderSide('groom')}
        <Button label={t('match.setup.submit')} onPress={showMatch} className="mt-4" />
      </HeroCard>
      <Caption className="px-1">{t('match.setup.sidesNote')}</Caption>
      <RecentMatches adults={adults} />
      {pickerSide && (
        <PersonPickerSheet
          title={t(`match.setup.chooseSide.${pickerSide}`)}
          subtitle={t('match.setup.adultsOnly')}
          people={adults}
          selectedId={ids[pickerSide]}
          returnsToCaller
          onSelect={({ id }) => selectPerson(pickerSide, id)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </>
  );
}

export function MatchScreen() {
  const { t } = useI18n();
  const adults = useAdults();
  return (
    <Screen header={<StackHeader title={t('match.title')} />}>
      {adults?.length ? <MatchSetup adults={adults} /> : <MissingPersonState />}
    </Screen>
  );
}
