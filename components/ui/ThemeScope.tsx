import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { parseHexColor } from '@/lib/theme/color';
import { ThemeContext, THEMES, type ThemeName } from '@/lib/theme/theme';

function createColorVariables(name: ThemeName) {
  const entries = Object.entries(THEMES[name].colors).map(([colorName, color]) => [
    `--${colorName}`,
    parseHexColor(color).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
  hero: createColorVariables('hero'),
};

/** A view whose descendants use the palette `name`, in classes and through `useTheme`. */
export function ThemeScope({ name, style, ...props }: ViewProps & { name: ThemeName }) {
  return (
    <ThemeContext value={THEMES[name]}>
      <View style={[COLOR_VARIABLES[name], style]} {...props} />
    </ThemeContext>
  );
}
