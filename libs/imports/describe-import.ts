import type { InboundEmailRecord, PlanRecord } from "@/libs/api/generated";
import type { Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

export interface ImportDescription {
  label: string;
  explanation: string;
  tone: Tone;
  icon: IconName;
}

type Failure = NonNullable<InboundEmailRecord["failure"]>;
type Outcome = NonNullable<InboundEmailRecord["outcome"]>;

const FAILURE_EXPLANATIONS: Record<Failure, string> = {
  not_a_booking: "We didn’t find a booking in it. If there is one, you can add it by hand.",
  too_large: "It’s too long to read. Paste just the booking details, or add them by hand.",
  too_many_parts: "It has more than 200 attachments and images. Forward it without them.",
  nested_too_deep: "It was forwarded as an attachment more than 5 times. Forward the original.",
  unreadable: "We couldn’t read it. Paste its text, or add the booking by hand.",
  timed_out: "It took more than 30 seconds to read. Paste its text, or add the booking by hand.",
  trip_limit: "It would take the trip past 2 years or 2,000 plans. Add it to another by hand.",
};

const OUTCOME_DESCRIPTIONS: Record<Outcome, ImportDescription> = {
  added: {
    label: "Added",
    explanation: "It’s on your timeline.",
    tone: "success",
    icon: "checkCircle",
  },
  updated: {
    label: "Booking updated",
    explanation: "Your timeline has the new details.",
    tone: "action",
    icon: "sync",
  },
  cancelled: {
    label: "Booking cancelled",
    explanation: "It’s marked as cancelled on your timeline.",
    tone: "secondary",
    icon: "closeCircle",
  },
  unchanged: {
    label: "Already added",
    explanation: "Your timeline already had these details, or newer ones.",
    tone: "secondary",
    icon: "checkCircle",
  },
  unmatched_cancellation: {
    label: "Nothing to cancel",
    explanation:
      "This booking isn’t in your trips. If you forward it later, it shows as cancelled.",
    tone: "secondary",
    icon: "closeCircle",
  },
};

export function getImportTitle(email: InboundEmailRecord): string {
  return email.subject.replace(/^((fwd?|re|wg|tr|rv|enc)\s*:\s*)+/i, "") || "No subject";
}

export function getImportSource(email: InboundEmailRecord): string {
  return email.fromAddress ?? "Pasted text";
}

/** Returns the plans of `email` that still exist, in order of start. */
export function listImportedPlans(email: InboundEmailRecord, plans: PlanRecord[]): PlanRecord[] {
  return email.planIds.flatMap((planId) => plans.find(({ id }) => id === planId) ?? []);
}

/** `plans` are the email's own. They decide "Check details", so confirming them clears it. */
export function describeImport(email: InboundEmailRecord, plans: PlanRecord[]): ImportDescription {
  if (email.parseStatus === "queued") {
    return {
      label: "Reading",
      explanation: "This usually takes a few seconds.",
      tone: "action",
      icon: "clock",
    };
  }
  if (!email.outcome) {
    const explanation = FAILURE_EXPLANATIONS[email.failure ?? "unreadable"];
    return { label: "Not added", explanation, tone: "danger", icon: "error" };
  }
  if (plans.length === 0 && email.planIds.length > 0) {
    return {
      label: "Plans deleted",
      explanation: "Forward or paste it again to bring them back.",
      tone: "secondary",
      icon: "trash",
    };
  }
  if (plans.some(({ reviewFields }) => reviewFields.length > 0)) {
    return {
      label: "Check details",
      explanation: "It’s on your timeline, but we weren’t sure about everything.",
      tone: "warning",
      icon: "warning",
    };
  }
  return OUTCOME_DESCRIPTIONS[email.outcome];
}
