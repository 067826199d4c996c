import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/libs/services";

import { WaylarkApp } from "./waylark-app";

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <WaylarkApp services={services} />);
}
