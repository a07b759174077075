import { createFormatter, DEFAULT_TIME_ZONE, type Formatter, type Locale } from '@eixo/domain';
import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreferences } from '../preferences';
import { useRequiredContext } from '../services/useRequiredContext';
import { createI18n } from './createI18n';

const LocaleContext = createContext<Locale | null>(null);
const FormatterContext = createContext<Formatter | null>(null);

export function I18nProvider({ children }: PropsWithChildren): ReactNode {
  const { language } = usePreferences().preferences;
  const systemLocale = useLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en';
  const locale = language === 'system' ? systemLocale : language;
  const i18n = useMemo(() => createI18n(locale), [locale]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>
        <FormatterProvider timeZone={DEFAULT_TIME_ZONE}>{children}</FormatterProvider>
      </I18nextProvider>
    </LocaleContext>
  );
}

export function FormatterProvider({
  timeZone,
  children,
}: PropsWithChildren<{ timeZone: string }>): ReactNode {
  const locale = useLocale();
  const formatter = useMemo(() => createFormatter(locale, timeZone), [locale, timeZone]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'I18nProvider');
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'I18nProvider');
}
