import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Locale, ThemePref } from '../services/api/schema';

interface Preferences {
  theme: ThemePref;
  language: Locale | 'system';
  hasSeenBackgroundLocationPrompt: boolean;
}

/** The phone's settings, which outlast a sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: 'system',
      hasSeenBackgroundLocationPrompt: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
