import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useRecordEditor } from "@/hooks/use-record-editor";
import type { PlanRecord } from "@/libs/api/generated";
import { listReviewLabels } from "@/libs/imports/review-fields";
import { SPACING } from "@/libs/theme";
import { showErrorToast, showToast } from "@/libs/toast";

/** Names the fields that the import was unsure of, until the traveler confirms them. */
export function ReviewCard({ plan }: { plan: PlanRecord }) {
  const { updateRecord } = useRecordEditor();
  if (plan.reviewFields.length === 0) return null;

  function confirmDetails() {
    updateRecord("plans", plan.id, { reviewFields: [] }).then(
      () => showToast("Details confirmed"),
      () => showErrorToast("Couldn’t save. Try again."),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconCircle icon="warning" tone="warning" />
        <View style={styles.text}>
          <Text role="heading" variant="rowTitle">
            Check details
          </Text>
          <Text variant="detail" color="secondary">
            Compare these with your confirmation.
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        {listReviewLabels(plan).map((label) => (
          <Tag key={label} label={label} tone="warning" />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          label="Edit"
          accessibilityLabel="Edit these details"
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => router.push({ pathname: "/sheets/plan", params: { planId: plan.id } })}
        />
        <Button label="Looks right" isCompact style={styles.action} onPress={confirmDetails} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, flexBasis: 120 },
});
