import { Banner } from "@/components/ui/banner";
import type { Purchase } from "@/hooks/use-purchase";

export function PendingPurchaseBanner({ purchase }: { purchase: Purchase }) {
  return (
    <Banner
      icon="sync"
      title="Your purchase is saved"
      message="Pro turns on as soon as we can confirm it. You won’t be charged again."
      action={{
        label: "Try now",
        onPress: purchase.restorePurchase,
        isLoading: purchase.runningAction !== undefined,
      }}
    />
  );
}
