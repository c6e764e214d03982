import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { useRequiredContext } from '../../../hooks/use-required-context';
import { useServices } from '../../../services/services-context';
import { ThemeContext, themes } from './theme';

const APPEARANCE_STORAGE_KEY = 'appearance';
const appearanceSchema = z.enum(['dark', 'light', 'system']).catch('dark');
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, crashReporter, setColorScheme } = useServices();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    void storage
      .getItem(APPEARANCE_STORAGE_KEY)
      .catch(crashReporter.recordError)
      .then((storedValue) => setAppearance(appearanceSchema.parse(storedValue)));
  }, [storage, crashReporter]);

  useEffect(() => {
    if (appearance) setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance, setColorScheme]);

  const setting = useMemo(() => {
    const saveAppearance = (nextAppearance: Appearance): void => {
      setAppearance(nextAppearance);
      storage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance).catch(crashReporter.recordError);
    };
    return appearance && { appearance, setAppearance: saveAppearance };
  }, [appearance, storage, crashReporter]);

  if (!appearance) return null;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={themes[appearance === 'system' ? systemScheme : appearance]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
