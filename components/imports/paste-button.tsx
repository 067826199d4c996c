import { router } from "expo-router";

import { Button } from "@/components/ui/button";

export function PasteButton() {
  return (
    <Button
      label="Paste a confirmation"
      variant="secondary"
      onPress={() => router.push("/sheets/paste-confirmation")}
    />
  );
}
