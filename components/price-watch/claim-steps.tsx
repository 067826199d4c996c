import { router } from "expo-router";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { ROW_PADDING } from "@/components/ui/divider";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { createStylesHook } from "@/hooks/use-theme";
import type { PlanRecord, PriceAlertRecord } from "@/libs/api/generated";
import { copyToClipboard } from "@/libs/clipboard";
import { formatDay, formatInstant } from "@/libs/format/dates";
import { formatAge } from "@/libs/format/durations";
import { formatCount, joinFacts } from "@/libs/format/text";
import { RADII, SPACING } from "@/libs/theme";

const NUMBER_SIZE = 26;

interface ClaimStepsProps {
  alert: PriceAlertRecord;
  plan: PlanRecord | null | undefined;
  now: Date;
}

export function ClaimSteps({ alert, plan, now }: ClaimStepsProps) {
  const styles = useStyles();
  const confirmationCode = plan?.confirmationCode;
  const footer = [
    `Price checked ${formatAge(alert.checkedAt, now)}.`,
    alert.rulesReviewedOn && `Rules reviewed ${formatDay(alert.rulesReviewedOn, "year")}.`,
    "Waylark never changes your booking.",
  ];

  return (
    <>
      <SectionHeader title="How to claim it" />
      <View>
        {alert.note ? (
          <Banner tone="warning" title="Before you start" message={alert.note} />
        ) : null}
        <ListSection footer={joinFacts(footer, " ")}>
          {alert.steps.map((step, index) => (
            <View key={step}>
              <View accessible style={styles.step}>
                <View style={styles.number}>
                  <Text variant="detail" weight="bold" color="action" maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </Text>
                </View>
                <Text style={styles.stepText}>{step}</Text>
              </View>
              {index === 0 && confirmationCode ? (
                <Button
                  variant="plain"
                  label={confirmationCode}
                  accessibilityLabel={`Copy Confirmation, ${confirmationCode}`}
                  trailingIcon="copy"
                  onPress={() => void copyToClipboard(confirmationCode)}
                  style={styles.code}
                />
              ) : null}
            </View>
          ))}
        </ListSection>
      </View>
      <ListSection>
        <DetailRow
          label={alert.isEstimate ? "At the latest" : "Claim by"}
          value={`${formatInstant(alert.expiresAt, alert.timezone)} local time`}
        />
        {alert.creditValidityMonths ? (
          <DetailRow
            label="Credit lasts"
            value={`Up to ${formatCount(alert.creditValidityMonths, "month")}`}
          />
        ) : null}
        {plan && (
          <DetailRow
            label="Booking"
            value={plan.title}
            onPress={() => router.push(`/plans/${plan.id}`)}
          />
        )}
      </ListSection>
    </>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  step: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: tints.action,
  },
  stepText: { flex: 1, paddingTop: 2 },
  code: {
    alignSelf: "flex-start",
    marginTop: -SPACING.lg,
    marginLeft: ROW_PADDING + NUMBER_SIZE + SPACING.sm,
  },
}));
