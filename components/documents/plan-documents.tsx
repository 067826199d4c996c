import { SectionHeader } from "@/components/ui/section-header";
import type { PlanRecord } from "@/libs/api/generated";

export function PlanDocuments(_props: { plan: PlanRecord }) {
  return <SectionHeader title="Documents" />;
}
