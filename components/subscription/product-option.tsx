import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import { formatMoney } from "@/libs/format/money";
import { playHaptic } from "@/libs/haptics";
import type { BillingProduct } from "@/libs/services/billing";
import { PERIOD_LABELS } from "@/libs/subscription/products";
import { RADII, SPACING } from "@/libs/theme";

interface ProductOptionProps {
  product: BillingProduct;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps) {
  const styles = useStyles();

  function selectProduct() {
    playHaptic("selection");
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={selectProduct}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? "checkCircle" : "circle"}
        size={24}
        color={isSelected ? "action" : "secondary"}
      />
      <View style={styles.label}>
        <Text variant="rowTitle">{PERIOD_LABELS[product.period]}</Text>
        {savingPercent > 0 && <Tag label={`Save ${savingPercent}%`} tone="success" />}
      </View>
      <Text variant="rowTitle" isTabular>
        {formatMoney(product.price, product.currency)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.action },
  label: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
}));
