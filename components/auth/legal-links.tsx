import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { openLink } from "@/libs/open-link";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";

function LegalLink({ label, url }: { label: string; url?: string }) {
  if (!url) return null;
  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(url)}>
      <Text variant="detail" color="secondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A link shows only when the build has its address. */
export function LegalLinks() {
  const { terms, privacy } = useServices().legalUrls;
  if (!terms && !privacy) return null;
  return (
    <View style={styles.row}>
      <LegalLink label="Terms of Use" url={terms} />
      <LegalLink label="Privacy Policy" url={privacy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.xl },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
