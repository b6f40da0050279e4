import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { HeroCard } from '@/components/ui/HeroCard';
import type { PalmAnalysis, PalmLineType } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computePalmLayout } from '@/lib/palm/palm-layout';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { HandSilhouette, PalmLines } from '../PalmDrawing';

/** Leaves the start of the reading on the first screen of a small phone. */
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.43;

interface PalmPictureProps {
  analysis: PalmAnalysis;
  photo: ImageSource | null;
  selectedType: PalmLineType;
}

/** The lines on the photo, or on an outline of the hand while no photo is shown. */
export function PalmPicture({ analysis, photo, selectedType }: PalmPictureProps) {
  const { t, formatList } = useI18n();
  const window = useWindowDimensions();
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const isPhotoShown = photo !== null && isPhotoLoaded;
  const width = window.width - 2 * SCREEN_PADDING;
  const frame = { width, height: Math.min(width, window.height * MAX_SHARE_OF_WINDOW_HEIGHT) };
  const layout = computePalmLayout(analysis, frame, { isPhotoShown });
  const lineNames = analysis.lines
    .filter(({ found }) => found)
    .map(({ type }) => t(`palm.lines.${type}.name`));

  return (
    <HeroCard
      accessible
      role="img"
      aria-label={t('palm.result.pictureLabel', { lines: formatList(lineNames) })}
      className="p-0"
    >
      {photo && (
        <Image
          testID="palm-photo"
          source={photo}
          accessibilityLabel={t('palm.result.photoLabel')}
          cachePolicy="none"
          contentFit="fill"
          onLoad={() => setIsPhotoLoaded(true)}
          style={{
            position: 'absolute',
            ...layout.photoBox,
            transform: [{ rotate: `${layout.rotationDegrees}deg` }],
          }}
        />
      )}
      <View>
        <Svg {...frame}>
          {!isPhotoShown && <HandSilhouette landmarks={analysis.landmarks} layout={layout} />}
          <PalmLines lines={analysis.lines} layout={layout} selectedType={selectedType} />
        </Svg>
      </View>
    </HeroCard>
  );
}
