import { useMemo } from 'react';
import { View } from 'react-native';
import { ManglikDetails } from '@/components/match/ManglikDetails';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { HeroCard } from '@/components/ui/HeroCard';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TermRow } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { describeKaalSarp } from '@/lib/i18n/descriptions/kaal-sarp';
import { describeManglik } from '@/lib/i18n/descriptions/manglik';
import { describeYoga } from '@/lib/i18n/descriptions/yogas';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { checkKaalSarp } from '@/lib/jyotish/kaal-sarp';
import { checkManglik } from '@/lib/jyotish/manglik';
import { countTestableYogas, findYogas, type Yoga } from '@/lib/jyotish/yogas';
import type { SectionProps } from '../section-props';
import { KaalSarpCard } from './KaalSarpCard';
import { HeroHeading } from './shared/HeroHeading';
import { MoonSignChoice } from './shared/MoonSignChoice';
import { TermTitle } from './shared/TermTitle';

function YogaCard({ chart, yoga }: { chart: BirthChart; yoga: Yoga }) {
  const formatter = useI18n();
  const { t } = formatter;
  const { name, formation, meaning } = describeYoga(formatter, chart, yoga);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" weight="semibold">
            {name}
          </Text>
          {yoga.isFull && <Badge label={t('kundliSections.yogas.full')} color="success" />}
          {yoga.isChallenging && (
            <Badge label={t('kundliSections.yogas.challenging')} color="accent" />
          )}
        </View>
        <View className="flex-row gap-1">
          {yoga.planets.map((planet) => (
            <PlanetTile key={planet} body={planet} size={30} />
          ))}
        </View>
      </View>
      <Text>{meaning}</Text>
      <Caption>{formation}</Caption>
    </Card>
  );
}

function YogasAndDoshas({ person, chart }: SectionProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const yogas = useMemo(() => findYogas(chart, person.gender), [chart, person.gender]);
  const manglik = checkManglik(chart);
  const kaalSarp = checkKaalSarp(chart);
  return (
    <>
      <HeroCard className="gap-3">
        <HeroHeading
          eyebrow={t('kundliSections.yogas.checked', { count: countTestableYogas(chart) })}
          title={t(`kundliSections.yogas.${yogas.length > 0 ? 'found' : 'noneFound'}`, {
            count: yogas.length,
          })}
        />
        <View className="flex-row flex-wrap gap-1.5">
          {yogas.map(({ key }) => (
            <Badge key={key} label={t(`interpretations.yogas.${key}.name`)} color="foreground" />
          ))}
        </View>
      </HeroCard>
      <FactColumns
        facts={[
          {
            label: t('glossary.manglik.name'),
            value: describeManglik(formatter, manglik).status,
            term: 'manglik',
          },
          {
            label: t('glossary.kaalSarp.name'),
            value: describeKaalSarp(formatter, kaalSarp).status,
            term: 'kaalSarp',
          },
        ]}
      />
      {!chart.ascendant && (
        <Caption className="px-1">{t('kundliSections.yogas.unknownTime')}</Caption>
      )}
      {yogas.length > 0 && (
        <SectionHeading title={t('kundliSections.yogas.yogasTitle')} term="yoga" />
      )}
      {yogas.map((yoga) => (
        <YogaCard key={yoga.key} chart={chart} yoga={yoga} />
      ))}
      {yogas.length > 0 && <TermRow terms={['kendra', 'trikona', 'dusthana']} />}
      <SectionHeading title={t('kundliSections.yogas.doshasTitle')} term="dosha" />
      <Card>
        <TermTitle term="manglik" title={t('glossary.manglik.name')} />
        <ManglikDetails check={manglik} />
      </Card>
      <KaalSarpCard chart={chart} check={kaalSarp} />
    </>
  );
}

export function YogasSection(props: SectionProps) {
  return <MoonSignChoice Content={YogasAndDoshas} {...props} />;
}
