import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import type { RefundNotice } from "@/libs/api/generated";
import { describeRefundNotice } from "@/libs/flights/describe-consequences";

export function RefundNoticeCard({ notice }: { notice: RefundNotice }) {
  const { title, detail } = describeRefundNotice(notice);
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconCircle icon="money" tone="success" />}
        title={title}
        subtitle={detail}
      />
    </Card>
  );
}
