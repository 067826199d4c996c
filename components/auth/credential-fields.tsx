import { Field, type AnyFormApi } from "@tanstack/react-form";
import { useRef, type Ref } from "react";
import type { TextInput } from "react-native";

import { bindField } from "@/components/ui/form-binding";

import { EmailField, getNextKeyProps, PasswordField } from "./form-fields";

interface CredentialFieldsProps {
  /** A form with the fields `email` and `password`. */
  form: AnyFormApi;
  getApiError: (fieldName: string) => string | undefined;
  onSubmit: () => void;
  isNewAccount?: boolean;
  emailRef?: Ref<TextInput>;
}

export function CredentialFields({
  form,
  getApiError,
  onSubmit,
  isNewAccount,
  emailRef,
}: CredentialFieldsProps) {
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <Field form={form} name="email">
        {(field) => (
          <EmailField
            {...bindField<string>(field)}
            {...getNextKeyProps(passwordRef)}
            ref={emailRef}
            hint={isNewAccount ? "Use the one that your confirmations go to." : undefined}
            apiError={getApiError("email")}
          />
        )}
      </Field>
      <Field form={form} name="password">
        {(field) => (
          <PasswordField
            {...bindField<string>(field)}
            ref={passwordRef}
            isNew={isNewAccount}
            apiError={getApiError("password")}
            returnKeyType="go"
            onSubmitEditing={onSubmit}
          />
        )}
      </Field>
    </>
  );
}
