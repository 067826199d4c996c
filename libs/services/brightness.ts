export interface Brightness {
  /** Sets the screen to full brightness and returns the function that restores it. */
  maximizeBrightness(): Promise<() => Promise<void>>;
}
