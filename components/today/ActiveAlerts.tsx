import { Banner } from '@/components/ui/Banner';
import { isAlertActive, type SkyEvent } from '@/lib/alerts/sky-events';
import { describeSkyAlert } from '@/lib/i18n/descriptions/sky-events';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';

const BANNER_STYLES = {
  retrograde: { tone: 'notice', icon: 'sync-outline' },
  fullMoon: { tone: 'info', icon: 'ellipse' },
} as const;

export function ActiveAlerts({ events, today }: { events: SkyEvent[]; today: string }) {
  const formatter = useI18n();
  const { tzName } = useHomeCity();
  return events
    .filter((event) => isAlertActive(event, today))
    .map((event) => {
      const { title, body } = describeSkyAlert(formatter, event, today, tzName);
      return (
        <Banner key={event.kind} title={title} message={body} {...BANNER_STYLES[event.kind]} />
      );
    });
}
