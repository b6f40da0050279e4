import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { InfoIcon, TermButton } from '@/components/ui/Term';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  computeBhagyank,
  computeMulank,
  computeNameNumber,
  type DigitReduction,
  type NameNumber,
} from '@/lib/jyotish/numerology';

const NUMBER_KINDS = ['mulank', 'bhagyank', 'nameNumber'] as const;
type NumberKind = (typeof NUMBER_KINDS)[number];

/** Returns one line for each addition: "2 + 9 = 11", then "1 + 1 = 2". */
function formatSums({ terms, sums }: DigitReduction): string {
  if (terms.length === 1) return terms.join('');
  return sums
    .map((sum, index) => {
      const addends = index === 0 ? terms : [...String(sums[index - 1])];
      return `${addends.join(' + ')} = ${sum}`;
    })
    .join('\n');
}

function LetterValues({ words }: Pick<NameNumber, 'words'>) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {words.map((letters, wordIndex) => (
        <View key={wordIndex} className="max-w-full flex-row flex-wrap">
          {letters.map(({ letter, value }, letterIndex) => (
            <View key={letterIndex} accessible className="min-w-6 items-center">
              <Text weight="semibold">{letter}</Text>
              <Caption color="accent" weight="semibold">
                {value}
              </Caption>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface NumberCardProps {
  kind: NumberKind;
  reduction: DigitReduction;
  /** An earlier card has the same root and has given its reading. */
  isRepeat: boolean;
  children?: ReactNode;
}

function NumberCard({ kind, reduction, isRepeat, children }: NumberCardProps) {
  const { t } = useI18n();
  const { root, planet } = reduction;
  const term = kind === 'nameNumber' ? undefined : kind;
  return (
    <Card>
      <View>
        <TermButton term={term} className="flex-row items-center gap-1.5 self-start">
          <Heading>{`${t(`tools.numerology.kinds.${kind}.title`)} ${root}`}</Heading>
          {term && <InfoIcon />}
        </TermButton>
        <Caption>{t(`tools.numerology.kinds.${kind}.meaning`)}</Caption>
      </View>
      <View className="flex-row">
        <Badge
          color={planet}
          label={`${t(`zodiac.bodies.${planet}`)} · ${t(`tools.numerology.numbers.${root}.trait`)}`}
        />
      </View>
      <Text>
        {t(isRepeat ? 'tools.numerology.sameAsAbove' : `tools.numerology.numbers.${root}.reading`)}
      </Text>
      <View className="gap-1 rounded-xl bg-muted px-3 py-2">
        {children}
        <Text weight="medium" color="mutedForeground">
          {formatSums(reduction)}
        </Text>
      </View>
    </Card>
  );
}

interface NumerologyResultProps {
  name: string;
  /** `YYYY-MM-DD`, or null to show the name number alone. */
  birthDate: string | null;
}

/** The three numbers with their sums and readings, as siblings for a `Screen` to space. */
export function NumerologyResult({ name, birthDate }: NumerologyResultProps) {
  const { t } = useI18n();
  const nameNumber = computeNameNumber(name);
  const reductions: Record<NumberKind, DigitReduction | null> = {
    mulank: birthDate === null ? null : computeMulank(birthDate),
    bhagyank: birthDate === null ? null : computeBhagyank(birthDate),
    nameNumber,
  };
  const roots = NUMBER_KINDS.map((kind) => reductions[kind]?.root);
  return (
    <>
      {!nameNumber && name.trim() !== '' && <Banner message={t('tools.numerology.needsLatin')} />}
      <HeroCard className="flex-row px-2">
        {NUMBER_KINDS.map((kind) => (
          <View key={kind} accessible className="flex-1 items-center gap-1.5">
            <View className="h-16 w-16 items-center justify-center rounded-full border-2 border-primary bg-foreground/10">
              <Text size="display" weight="serif" allowFontScaling={false}>
                {reductions[kind]?.root ?? '–'}
              </Text>
            </View>
            <Caption className="text-center">{t(`tools.numerology.kinds.${kind}.title`)}</Caption>
          </View>
        ))}
      </HeroCard>
      {NUMBER_KINDS.map((kind, index) => {
        const reduction = reductions[kind];
        return (
          reduction && (
            <NumberCard
              key={kind}
              kind={kind}
              reduction={reduction}
              isRepeat={roots.indexOf(reduction.root) < index}
            >
              {kind === 'nameNumber' && nameNumber && <LetterValues words={nameNumber.words} />}
            </NumberCard>
          )
        );
      })}
    </>
  );
}
