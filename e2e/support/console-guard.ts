import type { BrowserContext } from "@playwright/test";

/** Chromium logs these itself: a request while offline, and leaving during a handshake. */
const NETWORK_MESSAGES = [
  /net::ERR_INTERNET_DISCONNECTED/,
  /WebSocket is closed before the connection is established/,
];

/** Collects the console errors, console warnings and uncaught exceptions of a test. */
export class ConsoleGuard {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...NETWORK_MESSAGES];

  watchContext(context: BrowserContext): void {
    context.on("console", (message) => {
      if (message.type() === "error" || message.type() === "warning") {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on("weberror", (event) => {
      this.messages.push(event.error().stack || event.error().message);
    });
  }

  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** Chromium logs an error for every response with a 4xx or 5xx status. */
  allowStatus(statusCode: number): void {
    this.allowMessage(new RegExp(`responded with a status of ${statusCode}`));
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
