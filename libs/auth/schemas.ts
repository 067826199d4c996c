import { z } from "zod";

export const CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter an email address.")
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an email like name@example.com.");

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, "Enter your name.")
  .max(80, "Use 80 characters or fewer.");

export const passwordSchema = z.string().min(1, "Enter your password.");

export const newPasswordSchema = z
  .string()
  .min(8, "Use at least 8 characters.")
  .max(256, "Use 256 characters or fewer.");

/** Accepts the spaces and hyphens that come with a pasted code. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);
