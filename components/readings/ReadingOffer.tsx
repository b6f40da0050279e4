import { View } from 'react-native';
import { openPlans, openPlansIfBlocked } from '@/components/billing/open-plans';
import { StackHeader } from '@/components/navigation/Headers';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ErrorBanner } from '@/components/ui/States';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useEntitlement } from '@/lib/api/entitlement';
import type { ReadingSection, useSaveReading } from '@/lib/api/readings';
import { useNow } from '@/lib/hooks/use-now';
import type { readings } from '@/lib/i18n/en/readings';
import type { Translate } from '@/lib/i18n/translator';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName, isAdult } from '@/lib/people/person';
import { listRequestPeople, type ReadingRequest } from '@/lib/readings/reading-input';
import { getReadingAccess, type ReadingAccess } from '@/lib/readings/reading-status';
import { KIND_ICONS, SECTION_ICONS } from './reading-styles';

type PreviewKey = keyof typeof readings.previews & ReadingSection['key'];

const PREVIEWS: Record<ReadingRequest['kind'], readonly PreviewKey[]> = {
  natal: ['self', 'mind', 'learning', 'work', 'money', 'relationships', 'family', 'currentPeriod'],
  weekly: ['days', 'work', 'money', 'relationships', 'background'],
  yearAhead: ['dashas', 'seasons', 'jupiter', 'saturn', 'windows', 'remedies'],
  compatibility: [
    'emotions',
    'communication',
    'affection',
    'conflict',
    'expectations',
    'money',
    'kootas',
    'yearsAhead',
  ],
};
const ADULT_KEYS: readonly PreviewKey[] = ['work', 'money', 'relationships', 'windows'];
const CHILD_KEYS: readonly PreviewKey[] = ['learning'];
const DASHA_KEYS: readonly PreviewKey[] = ['dashas', 'seasons'];

/** Leaves out the sections that this person's reading will not have. */
function listPreviewKeys({ kind, person }: ReadingRequest, now: Date): PreviewKey[] {
  const absentKeys = [
    ...(isAdult(person, now) ? CHILD_KEYS : ADULT_KEYS),
    ...(person.timeKnown ? [] : DASHA_KEYS),
  ];
  return PREVIEWS[kind].filter((key) => !absentKeys.includes(key));
}

function describeAccess(t: Translate, access: ReadingAccess): string {
  if (access.type === 'included') return t('readings.access.included');
  if (access.type === 'counted')
    return t(`readings.access.${access.counter}`, { count: access.remainingCount });
  return t(`readings.locked.${access.feature}`);
}

interface ReadingOfferProps {
  request: ReadingRequest;
  save: ReturnType<typeof useSaveReading>;
}

/** Says what a reading holds and costs, then writes it or leads to Plans. */
export function ReadingOffer({ request, save }: ReadingOfferProps) {
  const { t, formatList } = useI18n();
  const now = useNow();
  const { data: entitlement } = useEntitlement();
  const access = entitlement && getReadingAccess(entitlement, request);
  const people = listRequestPeople(request);
  const coupleIds = request.partner && people.map(({ id }) => id);

  function writeReading() {
    save.mutate(undefined, { onError: (error) => openPlansIfBlocked(error, coupleIds) });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(`readings.kinds.${request.kind}.title`)}
          subtitle={formatList(people.map(getFirstName))}
        />
      }
      footer={
        <>
          <ErrorBanner error={save.error} />
          {access && !save.error && (
            <Caption className="text-center">{describeAccess(t, access)}</Caption>
          )}
          {access?.type === 'locked' ? (
            <Button
              icon="lock-closed-outline"
              label={t('readings.locked.action')}
              onPress={() => openPlans(access.feature, coupleIds)}
            />
          ) : (
            <Button label={t('readings.write')} isBusy={save.isPending} onPress={writeReading} />
          )}
        </>
      }
    >
      <HeroCard className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile name={KIND_ICONS[request.kind].name} size={48} />
          <Heading className="flex-1">{t(`readings.offers.${request.kind}.title`)}</Heading>
        </View>
        <Text color="mutedForeground">{t(`readings.offers.${request.kind}.message`)}</Text>
      </HeroCard>
      <SectionHeading title={t('readings.inside')} />
      <ListCard>
        {listPreviewKeys(request, now).map((key) => (
          <ListRow
            key={key}
            leading={<IconTile {...SECTION_ICONS[key]} size={36} />}
            title={t(`readings.sections.${key}`)}
            subtitle={t(`readings.previews.${key}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
