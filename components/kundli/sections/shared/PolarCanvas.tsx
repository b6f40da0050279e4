import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text, type TextProps } from '@/components/ui/Text';
import { LINE_HEIGHT_RATIOS } from '@/lib/theme/tokens';
import { toCenteredViewBox } from './polar';

/** Text centred on a point. The position and `fontSize` are in drawing units. */
export interface CanvasLabel extends Pick<TextProps, 'color' | 'weight'> {
  x: number;
  y: number;
  text: string;
  fontSize: number;
}

interface PolarCanvasProps {
  /** The side of the square, in drawing units; the origin is at its centre. */
  size: number;
  description: string;
  labels: readonly CanvasLabel[];
  /** SVG shapes. */
  children: ReactNode;
}

const LABEL_BOX_SIZE = 40;

/** A square drawing that fills its parent's width. Its labels are native text, for Devanagari. */
export function PolarCanvas({ size, description, labels, children }: PolarCanvasProps) {
  const [width, setWidth] = useState(size);
  const scale = width / size;
  const toOffset = (coordinate: number) => (size / 2 + coordinate) * scale - LABEL_BOX_SIZE / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="aspect-square w-full"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Svg width="100%" height="100%" viewBox={toCenteredViewBox(size)}>
        {children}
      </Svg>
      {labels.map(({ x, y, text, fontSize, color, weight = 'medium' }, index) => (
        <View
          key={index}
          className="absolute items-center justify-center"
          style={{
            left: toOffset(x),
            top: toOffset(y) + 1,
            width: LABEL_BOX_SIZE,
            height: LABEL_BOX_SIZE,
          }}
        >
          <Text
            color={color}
            weight={weight}
            allowFontScaling={false}
            style={{
              fontSize: fontSize * scale,
              lineHeight: fontSize * scale * LINE_HEIGHT_RATIOS.devanagari,
            }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
