import { CameraView } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/components/navigation/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { ScanInput } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { CameraLayout } from '@/lib/palm/camera-crops';
import { isCaptureAllowed, type CaptureQuality } from '@/lib/palm/capture-gate';
import { getCameraLayout, HandGuide } from './HandGuide';
import { QualityIndicators } from './QualityIndicators';
import { ShutterPanel } from './ShutterPanel';
import { useCameraSampler } from './use-camera-sampler';

const HAND_SIDES = ['left', 'right'] as const;
/** Enough for the analysis, and far quicker to sample than the sensor's full size. */
const PICTURE_SIZE = '1920x1080';

interface ViewfinderProps {
  input: ScanInput;
  onInputChange: (input: ScanInput) => void;
  onPhoto: (photoBase64: string) => void;
  onCameraError: () => void;
}

/** Light comes first, because a dark picture also looks blurred. */
function chooseAdvice(quality: CaptureQuality | null, hasShutterFailed: boolean) {
  if (!quality) return 'checking';
  if (quality.light !== 'good') return quality.light;
  if (!quality.isSharp) return 'blurred';
  return hasShutterFailed ? 'shutterFailed' : 'ready';
}

export function Viewfinder({ input, onInputChange, onPhoto, onCameraError }: ViewfinderProps) {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [layout, setLayout] = useState<CameraLayout | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasShutterFailed, setHasShutterFailed] = useState(false);
  const sampler = useCameraSampler(isCameraReady ? camera : null, layout);
  const isReady = isCaptureAllowed(sampler.quality);

  async function pressShutter() {
    const photoBase64 = await sampler.takePhoto();
    setHasShutterFailed(photoBase64 === null);
    if (photoBase64 === null) return;
    void Haptics.impactAsync();
    onPhoto(photoBase64);
  }

  return (
    <ThemeScope name="dark" className="flex-1 overflow-hidden bg-background">
      <StatusBar style="light" />
      {layout && (
        <CameraView
          ref={setCamera}
          style={{ position: 'absolute', ...layout.previewSize }}
          pictureSize={PICTURE_SIZE}
          animateShutter={false}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={onCameraError}
        />
      )}
      <View className="gap-3 px-4" style={{ paddingTop: insets.top + 8 }}>
        <View className="flex-row items-center justify-between gap-2">
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
          <SegmentedControl
            label={t('palm.capture.handChoice')}
            options={HAND_SIDES.map((value) => ({ value, label: t(`palm.hands.${value}`) }))}
            value={input.hand}
            onChange={(hand) => onInputChange({ ...input, hand })}
            className="max-w-52 flex-1"
          />
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'primary' : 'foreground'}
            label={t(isTorchOn ? 'palm.capture.torchOff' : 'palm.capture.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <QualityIndicators quality={sampler.quality} />
      </View>
      <View
        testID="guide-box"
        className="mx-4 my-2 flex-1"
        onLayout={({ nativeEvent }) => setLayout(getCameraLayout(nativeEvent.layout))}
      >
        <HandGuide hand={input.hand} isReady={isReady} />
      </View>
      <ShutterPanel
        advice={t(`palm.capture.advice.${chooseAdvice(sampler.quality, hasShutterFailed)}`)}
        isEnabled={isReady}
        isBusy={sampler.isTakingPhoto}
        photoKept={input.photoKept}
        onPhotoKeptChange={(photoKept) => onInputChange({ ...input, photoKept })}
        onShutterPress={() => void pressShutter()}
      />
    </ThemeScope>
  );
}
