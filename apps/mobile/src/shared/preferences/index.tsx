import type { Locale } from '@eixo/domain';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { useServices } from '../services';
import { useRequiredContext } from '../services/useRequiredContext';

const STORAGE_KEY = 'eixo.preferences';

/** Settings of this phone, shared by everyone who signs in on it. */
export interface Preferences {
  language: 'system' | Locale;
  theme: 'system' | 'light' | 'dark';
}

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };

const PreferencesContext = createContext<PreferencesValue | null>(null);

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void storage
      .getItem(STORAGE_KEY)
      .then((json) => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') }));
  }, [storage]);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        preferences,
        updatePreferences: (changes) => {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          return storage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
        },
      },
    [preferences, storage],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
