import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Icon } from '../components/Icon';
import { colors, fonts, tones } from '.';

const everyKey = (object, value) =>
  Object.fromEntries(Object.keys(object).map(key => [key, value]));

const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { ...fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accentStrong,
    onPrimary: colors.onStrong,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.accentStrong,
    secondary: colors.accentStrong,
    secondaryContainer: colors.accentTint,
    onSecondaryContainer: colors.accentStrong,
    tertiary: colors.teal,
    tertiaryContainer: tones.teal.tint,
    background: colors.ground,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.well,
    onSurfaceVariant: colors.quiet,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.quiet,
    outline: colors.line,
    outlineVariant: colors.line,
    error: colors.rose,
    inversePrimary: colors.accent,
    backdrop: colors.scrim,
    elevation: { ...everyKey(MD3LightTheme.colors.elevation, colors.card), level0: colors.clear },
  },
};

const settings = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function ThemeProvider({ children }) {
  return (
    <PaperProvider theme={paperTheme} settings={settings}>
      {children}
    </PaperProvider>
  );
}
