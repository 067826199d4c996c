import { Banner } from "@/components/ui/banner";
import type { Purchase } from "@/hooks/use-purchase";

export function PendingPurchaseBanner({ purchase }: { purchase: Purchase }) {
  return (
    <Banner
      icon="sync"
      title="Your purchase is saved"
      message="Pro starts once we confirm it. No need to pay again."
      action={{
        label: "Try now",
        onPress: purchase.restorePurchase,
        isLoading: purchase.runningAction !== undefined,
      }}
    />
  );
}
