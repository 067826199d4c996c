import { Button } from "@/components/ui/button";
import { useProviderSignIn } from "@/hooks/use-provider-sign-in";

import { FormError } from "./form-fields";

const BUTTON_PROPS = {
  apple: { label: "Continue with Apple", icon: "apple", variant: "contrast" },
  google: { label: "Continue with Google", icon: "google", variant: "card" },
} as const;

/** One button for each provider that both this build and the server are configured for. */
export function ProviderButtons() {
  const { providers, pendingProvider, errorMessage, signIn } = useProviderSignIn();
  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider}
          {...BUTTON_PROPS[provider]}
          isLoading={pendingProvider === provider}
          isDisabled={pendingProvider !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
      <FormError message={errorMessage} />
    </>
  );
}
