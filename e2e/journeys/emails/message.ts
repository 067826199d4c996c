import moment from "moment-timezone";

import type { TestAccount } from "../../support/accounts";
import { getDay } from "../../support/dates";
import { sendEmail } from "../../support/mail";

export interface ProviderEmail {
  from: string;
  subject: string;
  /** The hours between the provider's message and now. */
  ageHours: number;
  text: string;
}

// Read once, so that the emails and the steps of a journey agree when midnight passes.
const START_DAY = getDay(0);

export function getJourneyDay(dayOffset: number): string {
  return formatDay(dayOffset, "YYYY-MM-DD");
}

export function formatDay(dayOffset: number, pattern = "ddd, MMM D, YYYY"): string {
  return moment(START_DAY).add(dayOffset, "days").format(pattern);
}

/** Sends `email` to the forwarding address in the layout of Gmail's Forward button. */
export function forwardInline(account: TestAccount, email: ProviderEmail): Promise<void> {
  const sentAt = moment().subtract(email.ageHours, "hours");
  return sendEmail({
    from: account.email,
    to: account.forwardingAddress,
    subject: `Fwd: ${email.subject}`,
    text: `---------- Forwarded message ---------
From: ${email.from}
Date: ${sentAt.format("ddd, MMM D, YYYY [at] h:mm A")}
Subject: ${email.subject}
To: <${account.email}>

${email.text}`,
  });
}
