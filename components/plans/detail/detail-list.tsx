import { DetailRow } from "@/components/ui/detail-row";
import { ListSection } from "@/components/ui/list-section";
import type { PlanDetail } from "@/libs/plans/describe-plan";
import { callNumber, getDialableNumber, openInMaps } from "@/libs/plans/links";

function renderDetail({ label, value, action }: PlanDetail) {
  const rowProps = { label, value };
  if (action === "openMap") {
    return <DetailRow key={label} {...rowProps} onPress={() => openInMaps(value)} />;
  }
  const dialableNumber = action === "call" && getDialableNumber(value);
  if (dialableNumber) {
    return <DetailRow key={label} {...rowProps} onPress={() => callNumber(dialableNumber)} />;
  }
  return <DetailRow key={label} {...rowProps} isCopyable={action !== undefined} />;
}

export function DetailList({ details }: { details: PlanDetail[] }) {
  return <ListSection>{details.map(renderDetail)}</ListSection>;
}
