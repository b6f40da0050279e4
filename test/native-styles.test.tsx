/** The preview and the other tests never run NativeWind's phone compiler or runtime; these do. */
import { execFileSync } from 'node:child_process';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, processColor, StyleSheet, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { COLORS, HERO_COLORS } from '@/lib/theme/tokens';

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

function getPanelColor() {
  return processColor(StyleSheet.flatten(screen.getByTestId('panel').props.style).backgroundColor);
}

function createPanel() {
  return <View testID="panel" className="bg-primary" />;
}

test('a colour class follows a change of theme', () => {
  const panel = createPanel();
  render(<ThemeScope name="light">{panel}</ThemeScope>);
  screen.rerender(<ThemeScope name="dark">{panel}</ThemeScope>);

  expect(getPanelColor()).toBe(processColor(COLORS.dark.primary));
});

test('a colour class inside a hero card takes the hero palette', () => {
  render(
    <ThemeScope name="light">
      <HeroCard>{createPanel()}</HeroCard>
    </ThemeScope>,
  );

  expect(getPanelColor()).toBe(processColor(HERO_COLORS.primary));
});

test('a colour class keeps its opacity', () => {
  render(
    <ThemeScope name="light">
      <View testID="panel" className="bg-primary/30" />
    </ThemeScope>,
  );

  expect(getPanelColor()).toBe(processColor(`${COLORS.light.primary}4d`));
});

test('a button fades while it is pressed', () => {
  render(<Button label="Save" onPress={jest.fn()} />);
  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(StyleSheet.flatten(screen.getByRole('button').props.style).opacity).toBeCloseTo(0.6);
});
