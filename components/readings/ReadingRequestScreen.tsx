import { findCouple } from '@/components/match/couple';
import { useAdults } from '@/components/match/use-adults';
import { StackHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/States';
import { usePeople } from '@/lib/api/people';
import { useCurrentReadings, useSaveReading } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  buildReadingInput,
  PERSONAL_REPORT_KINDS,
  type ReadingRequest,
} from '@/lib/readings/reading-input';
import { findCurrentReading } from '@/lib/readings/reading-status';
import { MissingReadingState } from './MissingReadingState';
import { ReadingOffer } from './ReadingOffer';
import { ReadingScreen } from './ReadingScreen';
import { useReadingDay } from './use-reading-day';

/** Shows the current reading for `request` if one is saved, and otherwise offers to write it. */
function RequestedReading({ request }: { request: ReadingRequest }) {
  const { t } = useI18n();
  const day = useReadingDay();
  const current = useCurrentReadings(request.person.id, day.date);
  const save = useSaveReading(() => buildReadingInput(request, day));
  const reading = save.data ?? findCurrentReading(current.data ?? [], request, day.date);

  if (reading) return <ReadingScreen readingId={reading.id} />;
  if (!current.isPending) return <ReadingOffer request={request} save={save} />;
  return (
    <Screen header={<StackHeader title={t(`readings.kinds.${request.kind}.title`)} />}>
      <Skeleton heights={[160, 360]} />
    </Screen>
  );
}

function MissingRequest() {
  const { t } = useI18n();
  const { data: people } = usePeople();
  return (
    <Screen header={<StackHeader title={t('navigation.menu.readings.title')} />}>
      {people ? <MissingReadingState /> : <MissingPersonState />}
    </Screen>
  );
}

export function PersonalReadingScreen(params: { kind?: string; personId?: string }) {
  const person = usePeople().data?.find(({ id }) => id === params.personId);
  const kind = PERSONAL_REPORT_KINDS.find((candidate) => candidate === params.kind);
  return person && kind ? <RequestedReading request={{ kind, person }} /> : <MissingRequest />;
}

export function CompatibilityReportScreen(params: { brideId?: string; groomId?: string }) {
  const couple = findCouple(useAdults() ?? [], { bride: params.brideId, groom: params.groomId });
  if (!couple) return <MissingRequest />;
  return (
    <RequestedReading
      request={{ kind: 'compatibility', person: couple.bride, partner: couple.groom }}
    />
  );
}
