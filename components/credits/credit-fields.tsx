import { DateField } from "@/components/ui/date-time-field";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { copyToClipboard } from "@/libs/clipboard";

interface BoundFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function CreditCodeField(props: BoundFieldProps) {
  const copyButton = (
    <IconButton
      icon="copy"
      label="Copy code"
      color="action"
      size={18}
      onPress={() => void copyToClipboard(props.value)}
    />
  );
  return (
    <TextField
      trailing={props.value !== "" && copyButton}
      label="Credit code"
      placeholder="Optional"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CreditExpiryField(props: BoundFieldProps) {
  return (
    <DateField label="Expires" hint="We remind you 30 and 7 days before." isClearable {...props} />
  );
}
