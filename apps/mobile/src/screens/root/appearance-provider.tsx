import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import type { Preferences } from '../../features/settings/preferences-store.ts';
import { IsDarkContext } from '../../ui/theme.ts';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../../ui/tokens.ts';
import { createI18n } from './i18n.ts';

const LIGHT_NAVIGATION_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_NAVIGATION_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

/** Provides the language and the theme: the phone's, unless `preferences` override them. */
export function AppearanceProvider({
  preferences,
  children,
}: {
  preferences: Pick<Preferences, 'language' | 'appearance'>;
  children: ReactNode;
}): ReactNode {
  const { setSystemAppearance } = useAdapters();
  const systemLanguage = useLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
  const systemAppearance = useColorScheme();
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const isDark = (preferences.appearance === 'system' ? systemAppearance : preferences.appearance) === 'dark';
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => void i18n.changeLanguage(language), [i18n, language]);
  useEffect(() => setSystemAppearance(preferences.appearance), [setSystemAppearance, preferences.appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <IsDarkContext value={isDark}>
        <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </IsDarkContext>
    </I18nextProvider>
  );
}

function createNavigationTheme(base: Theme, { accent, background, surface, text, border }: Colors): Theme {
  return { ...base, colors: { ...base.colors, primary: accent, background, card: surface, text, border } };
}
