import { createTransport, type SendMailOptions } from "nodemailer";

import type { TestAccount } from "./accounts";
import { getAddresses } from "./addresses";

/** Sends a message to the SMTP listener. Rejects when the listener refuses it. */
export async function sendEmail(message: SendMailOptions): Promise<void> {
  await createTransport({ host: "127.0.0.1", port: getAddresses().smtpPort }).sendMail(message);
}

/** Forwards `rawEmail`, the content of an .eml file, as an attachment. */
export function forwardEmail(
  account: TestAccount,
  rawEmail: string | Buffer,
  { from = account.email } = {},
): Promise<void> {
  return sendEmail({
    from,
    to: account.forwardingAddress,
    subject: `Fwd: ${/^Subject: (.*)$/im.exec(rawEmail.toString())?.[1] ?? ""}`,
    text: "The confirmation is attached.",
    attachments: [{ contentType: "message/rfc822", content: rawEmail }],
  });
}
