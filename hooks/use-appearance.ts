import { atom, useAtom } from "jotai";
import { useEffect } from "react";
import { z } from "zod";

import type { AppearancePreference } from "@/libs/theme";

import { useServices } from "./use-services";

const STORAGE_KEY = "appearance";
const preferenceSchema = z.enum(["system", "light", "dark"]).catch("system");
const preferenceAtom = atom<AppearancePreference | null>(null);

/** Loads the stored preference and applies it to system views. Returns null until it is loaded. */
export function useStoredAppearance(): AppearancePreference | null {
  const { secureStore, systemAppearance } = useServices();
  const [preference, setPreference] = useAtom(preferenceAtom);

  useEffect(() => {
    void secureStore
      .getItem(STORAGE_KEY)
      // The keychain is unreadable while the device is locked; that must not block the launch.
      .catch(() => null)
      .then((storedValue) => setPreference(preferenceSchema.parse(storedValue)));
  }, [secureStore, setPreference]);

  useEffect(() => {
    if (preference) systemAppearance.applyPreference(preference);
  }, [preference, systemAppearance]);

  return preference;
}

export function useAppearance() {
  const { secureStore } = useServices();
  const [preference, setPreference] = useAtom(preferenceAtom);

  async function setAppearance(nextPreference: AppearancePreference): Promise<void> {
    setPreference(nextPreference);
    await secureStore.setItem(STORAGE_KEY, nextPreference);
  }

  return { appearance: preference ?? "system", setAppearance };
}
