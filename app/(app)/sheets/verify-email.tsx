export { VerifyEmailSheet as default } from "@/components/auth/verify-email-sheet";
