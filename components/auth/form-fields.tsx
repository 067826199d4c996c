import { useState, type ComponentProps, type RefObject } from "react";
import type { TextInput } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { CODE_LENGTH } from "@/libs/auth/schemas";

type TextFieldProps = ComponentProps<typeof TextField>;

interface FormFieldProps extends Omit<TextFieldProps, "label"> {
  label?: string;
  /** The API's refusal of this field, shown when there is no validation `error`. */
  apiError?: string;
}

function FormField({ error, apiError, ...props }: FormFieldProps & { label: string }) {
  return (
    <TextField autoCapitalize="none" autoCorrect={false} error={error ?? apiError} {...props} />
  );
}

/** Makes the keyboard's return key move to the input in `nextRef`. */
export function getNextKeyProps(nextRef: RefObject<TextInput | null>) {
  return {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => nextRef.current?.focus(),
  } as const;
}

export function NameField(props: FormFieldProps) {
  return (
    <FormField
      label="Name"
      hint="People you travel with see this."
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField(props: FormFieldProps) {
  return (
    <FormField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: FormFieldProps & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label="Password"
      hint={isNew ? "At least 8 characters." : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eyeOff" : "eye"}
          label={isVisible ? "Hide characters" : "Show characters"}
          color="secondary"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props: FormFieldProps) {
  return (
    <FormField
      label="Code"
      placeholder={`${CODE_LENGTH} digits`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function FormError({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" icon="error" title={message} /> : null;
}
