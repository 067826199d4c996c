import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FormError } from "@/components/auth/form-fields";
import { LegalLinks } from "@/components/auth/legal-links";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCapabilities } from "@/hooks/use-capabilities";
import { type Purchase, useBillingProducts, usePurchase } from "@/hooks/use-purchase";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatMoney } from "@/libs/format/money";
import type { BillingProduct } from "@/libs/services/billing";
import { getSavingPercent } from "@/libs/subscription/products";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";

import { PendingPurchaseBanner } from "./pending-purchase-banner";
import { ProductOption } from "./product-option";

interface ProductChoiceProps {
  products: BillingProduct[];
  defaultProduct: BillingProduct;
  purchase: Purchase;
}

function ProductChoice({ products, defaultProduct, purchase }: ProductChoiceProps) {
  const [selectedId, setSelectedId] = useState<string>();
  const { id, price, currency, period } =
    products.find((product) => product.id === selectedId) ?? defaultProduct;
  const { runningAction } = purchase;

  return (
    <View>
      <FormError message={purchase.errorMessage} />
      <View role="radiogroup" aria-label="Billing period" style={styles.products}>
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            savingPercent={getSavingPercent(product, products)}
            isSelected={product.id === id}
            isDisabled={runningAction !== undefined}
            onSelect={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <Button
        label={`Subscribe for ${formatMoney(price, currency)} a ${period}`}
        isLoading={runningAction === "subscribe"}
        isDisabled={runningAction === "restore"}
        onPress={() => purchase.subscribe(id)}
      />
      <View style={styles.terms}>
        <Text variant="detail" color="secondary">
          Renews until you cancel
        </Text>
        <Touchable
          disabled={runningAction !== undefined}
          style={styles.restore}
          onPress={purchase.restorePurchase}
        >
          <Text variant="detail" weight="semibold" color="action">
            {runningAction === "restore" ? "Restoring…" : "Restore purchase"}
          </Text>
        </Touchable>
      </View>
      <LegalLinks />
    </View>
  );
}

/** The products and the Subscribe button, or the reason why nothing can be bought now. */
export function PurchaseOptions() {
  const { isOnline } = useSyncStatus();
  const isServerBillingOff = useCapabilities()?.billing === false;
  const { data: products, isError, refetch } = useBillingProducts();
  const purchase = usePurchase();
  const defaultProduct = products?.find(({ period }) => period === "year") ?? products?.[0];

  if (purchase.isAwaitingServer) return <PendingPurchaseBanner purchase={purchase} />;
  if (isServerBillingOff || products?.length === 0) {
    return (
      <Banner
        title="Pro isn’t available right now"
        message="Trips, sharing and documents stay free."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="offline"
        title="You’re offline"
        message="Connect to subscribe or restore a purchase."
      />
    );
  }
  if (products && defaultProduct) {
    return (
      <ProductChoice products={products} defaultProduct={defaultProduct} purchase={purchase} />
    );
  }
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="warning"
        title="Couldn’t load prices from the store"
        action={{ label: "Try again", onPress: () => void refetch() }}
      />
    );
  }
  return <SkeletonList rowCount={2} />;
}

const styles = StyleSheet.create({
  products: { gap: SPACING.sm, marginBottom: SPACING.md },
  terms: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  restore: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
