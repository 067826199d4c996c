import { RadioRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { useAppearance } from "@/hooks/use-appearance";

export const APPEARANCE_OPTIONS = {
  system: { title: "System", icon: "appearance", iconColor: "gray" },
  light: { title: "Light", icon: "sun", iconColor: "orange" },
  dark: { title: "Dark", icon: "moon", iconColor: "indigo" },
} as const;

export function AppearanceScreen() {
  const { appearance, setAppearance } = useAppearance();
  return (
    <DetailScreen title="Appearance">
      <ListSection footer="System follows your phone’s light or dark setting.">
        {(["system", "light", "dark"] as const).map((preference) => (
          <RadioRow
            key={preference}
            {...APPEARANCE_OPTIONS[preference]}
            isSelected={appearance === preference}
            onPress={() => setAppearance(preference)}
          />
        ))}
      </ListSection>
    </DetailScreen>
  );
}
