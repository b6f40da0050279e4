import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { openPlansIfBlocked } from '@/components/billing/open-plans';
import { StackHeader } from '@/components/navigation/Headers';
import { SharePdfButton } from '@/components/pdf/SharePdfButton';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { useBirthChart } from '@/components/people/use-birth-chart';
import { useReadingDay } from '@/components/readings/use-reading-day';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ErrorBanner, ErrorState, Skeleton } from '@/components/ui/States';
import { hasErrorCode } from '@/lib/api/errors';
import { useHandAndStars } from '@/lib/api/hand-and-stars';
import { usePeople, type Person } from '@/lib/api/people';
import type { FinishedScan } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { buildChartSnapshot } from '@/lib/jyotish/snapshot';
import { createHandAndStarsReport } from '@/lib/pdf/hand-and-stars-report';
import { getFirstName } from '@/lib/people/person';
import { ScanLoader } from '../ScanLoader';
import { LockedReport } from './LockedReport';
import { ReportContent } from './ReportContent';

function PersonReport({ scan, person }: { scan: FinishedScan; person: Person }) {
  const formatter = useI18n();
  const { t } = formatter;
  const chart = useBirthChart(person);
  const day = useReadingDay();
  const { report: reportQuery, update } = useHandAndStars(scan.id, () => {
    const snapshot = buildChartSnapshot({ chart, gender: person.gender, ...day });
    return { snapshot, birthDetailsVersion: person.birthDetailsVersion };
  });
  const { data: report, error, isFetching, refetch } = reportQuery;

  // The user may come back from Plans with the report unlocked.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const header = (
    <StackHeader
      title={t('palm.handAndStars.title')}
      subtitle={`${getFirstName(person)} · ${t(`palm.palms.${scan.hand}`)}`}
      actions={
        report && (
          <SharePdfButton
            createDocument={() => createHandAndStarsReport(formatter, { person, scan, report })}
          />
        )
      }
    />
  );

  if (report) {
    const updateReport = () =>
      update.mutate(undefined, {
        onError: (updateError) => openPlansIfBlocked(updateError, [person.id]),
      });
    return (
      <Screen header={header}>
        {report.birthDetailsVersion < person.birthDetailsVersion && (
          <Banner
            tone="notice"
            message={t('palm.handAndStars.outdated')}
            action={{ label: t('palm.handAndStars.update'), onPress: updateReport }}
          />
        )}
        <ErrorBanner error={update.error} />
        <ReportContent report={report} analysis={scan.result.analysis} />
      </Screen>
    );
  }

  if (hasErrorCode(error, 'planLimitReached')) {
    const unlockButton = (
      <Button
        icon="lock-open-outline"
        label={t('palm.handAndStars.locked.unlock')}
        onPress={() => openPlansIfBlocked(error, [person.id])}
      />
    );
    return (
      <Screen header={header} footer={unlockButton}>
        <LockedReport result={scan.result} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton heights={[204, 220, 220]} />
      )}
    </Screen>
  );
}

export function HandAndStarsScreen({ scanId }: { scanId: string }) {
  const { t } = useI18n();
  const { data: people } = usePeople();
  const title = t('palm.handAndStars.title');
  return (
    <ScanLoader scanId={scanId} title={title}>
      {(scan) => {
        const person = people?.find(({ id }) => id === scan.personId);
        if (person) return <PersonReport scan={scan} person={person} />;
        return (
          <Screen header={<StackHeader title={title} />}>
            <MissingPersonState />
          </Screen>
        );
      }}
    </ScanLoader>
  );
}
