import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Caption, Heading } from '@/components/ui/Text';
import { describeMatch } from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Match } from '@/lib/jyotish/match/match';
import { SIDES, type Couple } from '@/lib/jyotish/match/moon-profile';
import { ManglikDetails } from './ManglikDetails';

export function ManglikComparison({ match, names }: { match: Match; names: Couple<string> }) {
  const formatter = useI18n();
  const isBalanced = match.manglikComparison === 'both' || match.manglikComparison === 'neither';
  return (
    <>
      <Banner
        tone={isBalanced ? 'success' : 'info'}
        message={describeMatch(formatter, match, names).manglikSummary}
      />
      {SIDES.map((side) => (
        <Card key={side}>
          <Heading numberOfLines={1}>{names[side]}</Heading>
          <ManglikDetails check={match.manglik[side]} />
        </Card>
      ))}
      <Caption className="px-1">{formatter.t('match.manglik.meaning')}</Caption>
    </>
  );
}
