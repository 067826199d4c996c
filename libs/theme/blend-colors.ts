function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the opaque color of `foreground` drawn at `opacity` over `background`. Both are "#RRGGBB". */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}
