import { ActivityIndicator, View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { ErrorBanner } from '@/components/ui/States';
import { useExportData, useIsExporting } from '@/lib/api/account';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useTheme } from '@/lib/theme/theme';

export function ExportRow() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const exportData = useExportData();
  const isExporting = useIsExporting();
  return (
    <>
      <ListRow
        title={t('settings.export.title')}
        subtitle={t(isExporting ? 'settings.export.running' : 'settings.export.description')}
        leading={<IconTile name="download-outline" color="mercury" />}
        trailing={
          isExporting ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined
        }
        onPress={() => !isExporting && exportData.mutate()}
      />
      {exportData.isError && (
        <View className="pb-3">
          <ErrorBanner error={exportData.error} onRetry={() => exportData.mutate()} />
        </View>
      )}
    </>
  );
}
