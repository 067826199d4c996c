import { useLocalSearchParams } from "expo-router";

import { ForgotPasswordScreen } from "@/components/auth/forgot-password-screen";

export default function ForgotPasswordRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
