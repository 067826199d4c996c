import { ListRow } from "@/components/ui/list-row";
import type { NoticeRecord } from "@/libs/api/generated";

export function NoticeRow({ notice }: { notice: NoticeRecord }) {
  return <ListRow title={notice.title} subtitle={notice.body} />;
}
