import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Text } from '@/components/ui/Text';
import type { FinishedScan } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ReportHero } from './ReportHero';

/** Shows the hand's side, which the scan already includes, and says what the report adds. */
export function LockedReport({ result }: Pick<FinishedScan, 'result'>) {
  const { t } = useI18n();
  return (
    <>
      <ReportHero title={t('palm.handAndStars.locked.title')} analysis={result.analysis} />
      <Card>
        <Text>{t('palm.handAndStars.locked.message')}</Text>
      </Card>
      <ListCard>
        {result.reading.mounts.map(({ planet, level }) => (
          <ListRow
            key={planet}
            leading={<PlanetTile body={planet} />}
            title={t(`zodiac.bodies.${planet}`)}
            subtitle={`${t('palm.handAndStars.hand')}: ${t(`palm.result.mountLevels.${level}`)}`}
            trailing={
              <View className="rounded-xl bg-muted px-4 py-1.5">
                <Icon name="lock-closed" size={14} color="mutedForeground" />
              </View>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
