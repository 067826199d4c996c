import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useImportText } from "@/hooks/use-import-text";
import { getErrorMessage } from "@/libs/api/errors";
import { copyToClipboard } from "@/libs/clipboard";

// One native text view becomes slow, and then blank, when it is many screens tall.
const MAX_VISIBLE_LENGTH = 8000;

export function ImportText({ emailId }: { emailId: string }) {
  const { data: text, error, isPending, refetch } = useImportText(emailId);
  if (isPending) return <SkeletonList rowCount={2} />;
  if (error) {
    return (
      <Banner
        tone="warning"
        icon="offline"
        title="Couldn’t load the text"
        message={getErrorMessage(error)}
        action={{ label: "Try again", onPress: refetch }}
      />
    );
  }
  if (!text) return null;

  return (
    <>
      <SectionHeader
        title="Original text"
        isCompact
        action={{
          label: "Copy",
          accessibilityLabel: "Copy the text",
          onPress: () => copyToClipboard(text),
        }}
      />
      <Card>
        <Text variant="callout" selectable>
          {text.slice(0, MAX_VISIBLE_LENGTH)}
        </Text>
      </Card>
      {text.length > MAX_VISIBLE_LENGTH && (
        <Text variant="detail" color="secondary" align="center">
          This is the beginning. Copy it to get the rest.
        </Text>
      )}
    </>
  );
}
