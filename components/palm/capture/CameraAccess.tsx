import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { AppState, Linking } from 'react-native';
import { EmptyState, Skeleton } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';
import { CaptureFrame } from './CaptureFrame';

/** Asks for the camera, and renders `children` once it is allowed. */
export function CameraAccess({ children }: { children: ReactNode }) {
  const { t } = useI18n();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may come back from the phone's settings with the camera allowed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.granted) return children;
  return (
    <CaptureFrame>
      {permission ? (
        <EmptyState
          icon="camera-outline"
          title={t('palm.capture.permission.title')}
          message={t('palm.capture.permission.message')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        <Skeleton heights={[420]} />
      )}
    </CaptureFrame>
  );
}
