import { ExpoRoot } from "expo-router";

import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/libs/services";

// An explicit context lets the project in dev/ load the same routes.
const routes = require.context("../app");

export function WaylarkApp({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
