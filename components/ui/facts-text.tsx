import { useIsTextLarge } from "@/hooks/use-is-text-large";

import { Text, type TextProps } from "./text";

/** Shows a result of `joinFacts`. At large text sizes each fact has its own line. */
export function FactsText({ facts, ...textProps }: TextProps & { facts: string }) {
  const isTextLarge = useIsTextLarge();
  return <Text {...textProps}>{isTextLarge ? facts.replaceAll(" · ", "\n") : facts}</Text>;
}
