import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useTheme } from '@/lib/theme/theme';
import { FONT_FAMILIES, FONT_SIZES, LINE_HEIGHT_RATIOS, type ColorName } from '@/lib/theme/tokens';

const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;
/** Noto Sans Devanagari reserves more room below its letters than above; this centres them. */
const SANS_OFFSET_RATIO = 0.09;
export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof FONT_SIZES;
  /** 'serif' is the heading face; Devanagari text uses bold instead. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  style,
  ...props
}: TextProps) {
  const { language } = useI18n();
  const { colors } = useTheme();
  const isDevanagari =
    language === 'hi' ||
    (typeof props.children === 'string' && DEVANAGARI_PATTERN.test(props.children));
  const latinRatio = weight === 'serif' ? LINE_HEIGHT_RATIOS.serif : LINE_HEIGHT_RATIOS.latin;
  const lineHeightRatio = isDevanagari ? LINE_HEIGHT_RATIOS.devanagari : latinRatio;
  const isSerif = weight === 'serif' && !isDevanagari;
  const textStyle = {
    top: isSerif ? 0 : FONT_SIZES[size] * SANS_OFFSET_RATIO,
    color: colors[color],
    fontFamily: FONT_FAMILIES[isDevanagari && weight === 'serif' ? 'bold' : weight],
    fontSize: FONT_SIZES[size],
    lineHeight: Math.round(FONT_SIZES[size] * lineHeightRatio),
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" size="title" weight="serif" {...props} />;
}

export function Caption(props: TextProps) {
  return <Text size="caption" color="mutedForeground" {...props} />;
}
