import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getNameSyllable } from '@/lib/jyotish/moon-attributes';
import { findNakshatraNames } from '@/lib/names/find-names';
import { BirthStarSheet, type BirthInput } from './BirthStarSheet';
import { NakshatraGrid } from './NakshatraGrid';
import { GenderFilterRow, NameList, type GenderFilterProps } from './NameList';
import { SyllableCard, type StarSelection } from './SyllableCard';

interface NakshatraNamesProps extends GenderFilterProps {
  star: StarSelection | null;
  onChangeStar: (star: StarSelection) => void;
  birth: BirthInput;
  onChangeBirth: (birth: BirthInput) => void;
}

function FewNamesBanner({ star, hasNames }: { star: StarSelection; hasNames: boolean }) {
  const { t, formatNakshatra } = useI18n();
  if (star.pada === null) return null;
  const { devanagari, latin } = getNameSyllable(star.nakshatraIndex, star.pada);
  return (
    <Banner
      message={t(`tools.names.${hasNames ? 'few' : 'none'}`, {
        syllable: `${devanagari} (${latin})`,
        nakshatra: formatNakshatra(star.nakshatraIndex),
      })}
    />
  );
}

export function NakshatraNames({
  star,
  onChangeStar,
  birth,
  onChangeBirth,
  ...genderFilter
}: NakshatraNamesProps) {
  const { t } = useI18n();
  const [openSheet, setOpenSheet] = useState<'nakshatra' | 'birth' | null>(null);
  const { names, alternatives } = star
    ? findNakshatraNames(star.nakshatraIndex, star.pada, genderFilter.gender)
    : { names: [], alternatives: [] };
  const listedNames = [...names, ...alternatives];

  function selectStar(selectedStar: StarSelection) {
    setOpenSheet(null);
    onChangeStar(selectedStar);
  }

  const openBirthSheet = () => setOpenSheet('birth');
  const nakshatraGrid = (
    <NakshatraGrid
      selectedIndex={star?.nakshatraIndex}
      onSelect={(nakshatraIndex) => selectStar({ nakshatraIndex, pada: null, birthPada: null })}
    />
  );

  return (
    <>
      {/* The key returns the list to its top when the nakshatra changes. */}
      <NameList
        key={star?.nakshatraIndex}
        names={listedNames}
        header={
          star && (
            <>
              <SyllableCard
                star={star}
                onSelectPada={(pada) => onChangeStar({ ...star, pada })}
                onPressNakshatra={() => setOpenSheet('nakshatra')}
              />
              <Button
                variant="plain"
                icon="calendar-outline"
                label={t('tools.names.fromBirth')}
                onPress={openBirthSheet}
                className="-my-2"
              />
              <GenderFilterRow {...genderFilter} nameCount={listedNames.length} />
              {alternatives.length > 0 && (
                <FewNamesBanner star={star} hasNames={names.length > 0} />
              )}
            </>
          )
        }
        footer={
          star ? <Caption className="px-1 pt-1">{t('tools.names.soundNote')}</Caption> : undefined
        }
        emptyState={
          <View className="gap-3">
            <HeroCard>
              <Heading>{t('tools.names.start.title')}</Heading>
              <Text color="mutedForeground">{t('tools.names.start.message')}</Text>
              <Button
                icon="calendar-outline"
                label={t('tools.names.fromBirth')}
                onPress={openBirthSheet}
                className="mt-1"
              />
            </HeroCard>
            <SectionHeading title={t('tools.names.chooseNakshatra')} term="nakshatra" />
            {nakshatraGrid}
          </View>
        }
      />
      {openSheet === 'nakshatra' && (
        <Sheet title={t('tools.names.chooseNakshatra')} onClose={() => setOpenSheet(null)}>
          {nakshatraGrid}
        </Sheet>
      )}
      {openSheet === 'birth' && (
        <BirthStarSheet
          birth={birth}
          onChange={onChangeBirth}
          onFind={({ nakshatraIndex, pada }) =>
            selectStar({ nakshatraIndex, pada, birthPada: pada })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
