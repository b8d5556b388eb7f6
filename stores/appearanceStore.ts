import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/device/KeyValueStorage';
import { checkStorageFormat } from '../services/storage/checkStorageFormat';
import { readJson, writeJson } from '../services/storage/jsonStorage';

const COLOR_SCHEME_KEY = 'colorScheme';

type ColorScheme = 'dark' | 'light';

export interface AppearanceState {
  colorScheme: ColorScheme;
  loadColorScheme(): Promise<void>;
  saveColorScheme(colorScheme: ColorScheme): Promise<void>;
}

/** The theme belongs to the device, so it also applies before sign-in. */
export function createAppearanceStore(
  storage: KeyValueStorage,
): StoreApi<AppearanceState> {
  return createStore<AppearanceState>(setState => ({
    colorScheme: 'dark',
    async loadColorScheme() {
      await checkStorageFormat(storage);
      const colorScheme = await readJson<ColorScheme>(
        storage,
        COLOR_SCHEME_KEY,
      );
      setState({ colorScheme: colorScheme ?? 'dark' });
    },
    async saveColorScheme(colorScheme) {
      setState({ colorScheme });
      await writeJson(storage, COLOR_SCHEME_KEY, colorScheme);
    },
  }));
}
