import { router } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { FormError } from "@/components/auth/form-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useBillingProducts, usePurchase } from "@/hooks/use-purchase";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { Account } from "@/libs/api/generated";
import type { BillingProduct } from "@/libs/services/billing";
import { describeRenewal, PERIOD_LABELS } from "@/libs/subscription/products";
import { openStoreSubscriptions } from "@/libs/subscription/store";
import { SPACING } from "@/libs/theme";
import { showToast } from "@/libs/toast";

import { PendingPurchaseBanner } from "./pending-purchase-banner";
import { ProFeatures } from "./pro-features";

function ProCard({ account, product }: { account: Account; product?: BillingProduct }) {
  return (
    <GradientCard style={styles.summary}>
      <Text variant="label" color="onAccent">
        Your plan
      </Text>
      <Text variant="title" color="onAccent">
        Waylark Pro
      </Text>
      <Text variant="callout" color="onAccent">
        {product && `${PERIOD_LABELS[product.period]} · `}
        {describeRenewal(account)}
      </Text>
    </GradientCard>
  );
}

function FreeCard({ hadSubscription }: { hadSubscription: boolean }) {
  return (
    <Card style={styles.summary}>
      <Text variant="label" color="secondary">
        Your plan
      </Text>
      <Text variant="title">Free</Text>
      <Text variant="callout" color="secondary">
        {hadSubscription
          ? "Pro has ended, so price watch and your calendar feed are paused. Your trips and past claims stay."
          : "Unlimited trips, sharing, offline documents and flight alerts on the day you travel."}
      </Text>
      <Button
        label="Upgrade to Pro"
        style={styles.upgrade}
        onPress={() => router.push("/paywall")}
      />
    </Card>
  );
}

export function SubscriptionScreen() {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const { data: products = [] } = useBillingProducts();
  const purchase = usePurchase();

  useEffect(() => {
    if (purchase.isRedeemed) showToast("Purchase restored");
  }, [purchase.isRedeemed]);

  if (!account) return null;
  const isPro = account.tier === "pro";
  const product = products.find(({ id }) => id === account.subscriptionProductId);
  const isCancelled = account.subscriptionWillRenew === false;
  const storeNote = isCancelled
    ? "You’ve cancelled, and keep Pro until it ends. Renew in the store."
    : "Change or cancel in the store. You keep Pro until the paid period ends.";

  return (
    <DetailScreen
      title="Subscription"
      banner={
        purchase.isAwaitingServer && !purchase.runningAction ? (
          <PendingPurchaseBanner purchase={purchase} />
        ) : (
          <FormError message={purchase.errorMessage} />
        )
      }
    >
      {isPro ? (
        <ProCard account={account} product={product} />
      ) : (
        <FreeCard hadSubscription={Boolean(account.proExpiresAt)} />
      )}
      <ListSection footer={isPro ? storeNote : undefined}>
        {isPro && (
          <ListRow
            icon="creditCard"
            title="Manage subscription"
            trailing={<Icon name="arrowUpRight" color="secondary" />}
            onPress={openStoreSubscriptions}
          />
        )}
        {products.length > 0 && (
          <ListRow
            icon="refresh"
            iconColor="gray"
            title={purchase.runningAction ? "Restoring…" : "Restore purchase"}
            hasChevron={false}
            isDisabled={!isOnline || purchase.runningAction !== undefined}
            onPress={purchase.restorePurchase}
          />
        )}
      </ListSection>
      <SectionHeader title={isPro ? "Included" : "With Pro"} />
      <Card>
        <ProFeatures />
      </Card>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  upgrade: { marginTop: SPACING.md },
});
