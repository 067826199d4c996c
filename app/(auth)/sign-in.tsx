import { useLocalSearchParams } from "expo-router";

import { SignInScreen } from "@/components/auth/sign-in-screen";

export default function SignInRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <SignInScreen initialEmail={email} />;
}
