import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n } from '@/i18n/createI18n';
import { createFormatter, FormatterContext } from '@/i18n/formatter';
import { matchLanguage } from '@/i18n/languages';
import { ServicesContext, type Services } from '@/services/context';
import { createStores, StoresContext, useSetting } from '@/storage/stores';
import { FONT_SOURCES } from '@/ui/theme/fonts';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const language = useSetting('language');
  const [i18n] = useState(() => createI18n(language));
  const formatter = useMemo(
    () => createFormatter(language, i18n.getFixedT(language)),
    [i18n, language],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <ThemeProvider preference={useSetting('theme')} accentHex={useSetting('accent')}>
          {children}
        </ThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}

/** Renders nothing until settings and fonts load, so the first frame has the right theme and language. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement | null {
  const [stores] = useState(() =>
    createStores(matchLanguage(getLocales().map(({ languageTag }) => languageTag))),
  );
  const areSettingsLoaded = useStore(stores.settings, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void stores.settings.getState().load();
    void services.fileExport.deleteTemporaryFiles();
  }, [stores, services]);

  if (!areSettingsLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PreferenceProviders>{children}</PreferenceProviders>
      </StoresContext>
    </ServicesContext>
  );
}
