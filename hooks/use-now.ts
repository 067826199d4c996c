import { useEffect, useState } from "react";

import { addForegroundListener } from "@/libs/app-state";

/** Ticks on each multiple of `intervalMs`, so that all countdowns change together, and on foreground. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timer);
  }, [intervalMs, now]);

  useEffect(() => addForegroundListener(() => setNow(new Date())), []);

  return now;
}
