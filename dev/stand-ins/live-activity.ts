import type { LiveActivityContent, LiveActivityEnd } from "@/libs/api/generated";
import { formatActivityTime, selectCurrentStage } from "@/libs/flights/live-activity";
import type { LiveActivity } from "@/libs/services/live-activity";

import "./live-activity.css";

const TOKEN_KEY = "liveActivityToken";
const SHOW_EVENT_NAME = "showLockScreen";

let currentContent: LiveActivityContent | undefined;
let emitToken: (() => void) | undefined;

function createElement(className: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement("div");
  element.className = className;
  element.append(...children);
  return element;
}

function formatCountdown(remainingMs: number): string {
  const minutesAndSeconds = new Date(remainingMs).toISOString().slice(14, 19);
  return `${Math.floor(remainingMs / 3_600_000)}:${minutesAndSeconds}`;
}

function renderEnd(
  end: LiveActivityEnd,
  side: "leading" | "trailing",
  isStale: boolean,
): HTMLElement {
  const tone = isStale && end.tone === "success" ? "neutral" : end.tone;
  const time = createElement(tone, formatActivityTime(end));
  const heading = createElement("activity-heading", createElement("", end.airport), time);
  return createElement(side, heading, createElement("activity-note", end.note));
}

function renderActivity(content: LiveActivityContent, nowMs: number): HTMLElement[] {
  const stage = selectCurrentStage(content, nowMs);
  if (!stage) return [];
  const { untilMs, hasCountdown, gate, isAirborne, isArrival } = stage;
  const isStale = stage !== content.stages[0];
  const countdown = hasCountdown && untilMs ? formatCountdown(untilMs - nowMs) : "";
  const createGateChip = () =>
    gate ? createElement("activity-gate", `${isArrival ? "↘" : "↗"} ${gate}`) : "";
  const takeoffMs = Math.min(content.departure.timeMs ?? nowMs, nowMs);
  const progress = isAirborne && untilMs ? (nowMs - takeoffMs) / (untilMs - takeoffMs) : 0;
  const flown = createElement("activity-flown");
  flown.style.width = `${(isArrival && !isAirborne ? 1 : progress) * 100}%`;

  const island = createElement(
    "activity-island activity-row",
    createGateChip() || createElement("activity-plane", "✈"),
    createElement(stage.tone, countdown || stage.summary),
  );
  const banner = createElement(
    "activity-banner",
    createElement(
      "activity-row activity-note",
      createElement("", content.flight),
      isStale ? "No recent update" : content.caption,
    ),
    createElement(
      "activity-row",
      renderEnd(content.departure, "leading", isStale),
      renderEnd(content.arrival, "trailing", isStale),
    ),
    createElement("activity-track", flown),
    createElement(
      "activity-row",
      createElement(`activity-heading ${stage.tone}`, `${stage.label} ${countdown}`),
      createGateChip(),
    ),
  );
  return [island, banner];
}

const lockScreen = document.createElement("dialog");
lockScreen.className = "lock-screen";
lockScreen.ariaLabel = "Lock screen";
lockScreen.addEventListener("click", () => lockScreen.close());

function renderLockScreen(): void {
  lockScreen.replaceChildren(...(currentContent ? renderActivity(currentContent, Date.now()) : []));
}

window.addEventListener(SHOW_EVENT_NAME, () => {
  renderLockScreen();
  document.body.append(lockScreen);
  lockScreen.showModal();
});

/** To see the activity, run `dispatchEvent(new Event("showLockScreen"))`. A click closes it. */
export const liveActivity: LiveActivity = {
  async showActivity(content) {
    const isStarting = !currentContent;
    currentContent = content;
    renderLockScreen();
    if (isStarting) emitToken?.();
  },

  async endActivity() {
    currentContent = undefined;
    renderLockScreen();
  },

  addTokenListener(listener) {
    emitToken = () => {
      const token = `preview-activity-${crypto.randomUUID()}`;
      localStorage.setItem(TOKEN_KEY, token);
      listener({ kind: "activity", token });
    };
    return () => (emitToken = undefined);
  },
};
