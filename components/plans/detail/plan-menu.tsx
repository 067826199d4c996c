import { router } from "expo-router";

import { MenuButton } from "@/components/ui/icon-button";
import { useDeletePlan } from "@/hooks/use-delete-plan";
import type { PlanRecord } from "@/libs/api/generated";
import { goBack } from "@/libs/navigation";
import { hasLegs } from "@/libs/plans/plan-types";
import type { MenuAction } from "@/libs/services/controls";

export function PlanMenu({ plan, canMove }: { plan: PlanRecord; canMove: boolean }) {
  const deletePlan = useDeletePlan();

  function handleDelete() {
    goBack();
    void deletePlan(plan);
  }

  const actions: (MenuAction | false)[] = [
    { title: "Edit", icon: "edit", onPress: () => router.push(`/sheets/plan?planId=${plan.id}`) },
    hasLegs(plan.type) && {
      title: "Add leg",
      icon: "add",
      onPress: () => router.push(`/sheets/plan?legOf=${plan.id}`),
    },
    {
      title: "Move to day",
      icon: "calendar",
      onPress: () => router.push(`/sheets/move-to-day?planId=${plan.id}`),
    },
    canMove && {
      title: "Move to another trip",
      icon: "luggage",
      onPress: () => router.push(`/sheets/move-plan?planId=${plan.id}`),
    },
    { title: "Delete", icon: "trash", isDestructive: true, onPress: handleDelete },
  ];

  return <MenuButton label="Plan options" actions={actions.filter((action) => action !== false)} />;
}
