import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityLayout } from "expo-widgets";

import type { LiveActivityContent, LiveActivityEnd } from "@/libs/api/generated";

/**
 * The lock screen and the Dynamic Island. The "widget" directive serializes this function for a
 * separate runtime, so it can use only its own body and `@expo/ui`, not even the theme.
 */
export function FlightActivity(content: LiveActivityContent): LiveActivityLayout {
  "widget";
  const colors = {
    neutral: "#FFFFFF",
    success: "#30D158",
    danger: "#FF6961",
    secondary: "#A6A6AD",
    flight: "#409CFF",
    gate: "#FFB021",
    black: "#000000",
  };
  const nowMs = Date.now();
  const stage = content.stages.find((item) => !item.untilMs || item.untilMs > nowMs);
  if (!stage) return { banner: null };
  // A later stage is reached by the clock alone, as in airplane mode.
  const isStale = stage !== content.stages[0];
  const caption = isStale ? "No recent update" : content.caption;
  const link = widgetURL(`waylark:///plans/${content.planId}`);

  const getTextModifiers = (size: number, color: string) => [
    font({ size, weight: size > 13 ? "bold" : "medium" }),
    foregroundStyle(color),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];
  const renderText = (text: string, size: number, color: string) => (
    <Text modifiers={getTextModifiers(size, color)}>{text}</Text>
  );

  const renderEnd = (end: LiveActivityEnd, alignment: "leading" | "trailing", size: number) => {
    const time = end.timeMs
      ? new Date(end.timeMs + end.utcOffsetMinutes * 60000).toLocaleTimeString(undefined, {
          hour: "numeric",
          minute: "2-digit",
          timeZone: "UTC",
        })
      : "--";
    const airportText = renderText(end.airport, size, colors.neutral);
    const tone = isStale && end.tone === "success" ? "neutral" : end.tone;
    const timeText = renderText(time, size, colors[tone]);
    return (
      <VStack alignment={alignment} spacing={0}>
        <HStack spacing={5}>
          {alignment === "leading" ? airportText : timeText}
          {alignment === "leading" ? timeText : airportText}
        </HStack>
        {renderText(end.note, 12, colors.secondary)}
      </VStack>
    );
  };

  // A timer takes all the width that it is offered, so it needs a frame.
  const renderCountdown = (size: number, alignment: "leading" | "trailing") =>
    stage.hasCountdown && stage.untilMs ? (
      <Text
        timerInterval={{ lower: new Date(nowMs), upper: new Date(stage.untilMs) }}
        countsDown
        modifiers={getTextModifiers(size, colors.neutral).concat([
          multilineTextAlignment(alignment),
          frame({ maxWidth: size * 4.6, alignment }),
        ])}
      />
    ) : null;

  const plane = <Image systemName="airplane" size={15} color={colors.flight} />;
  const gateChip = stage.gate ? (
    <HStack
      spacing={3}
      modifiers={[
        padding({ horizontal: 7, vertical: 3 }),
        background(colors.gate),
        cornerRadius(7),
      ]}
    >
      <Image
        systemName={stage.isArrival ? "arrow.down.right" : "arrow.up.right"}
        size={11}
        color={colors.black}
      />
      {renderText(stage.gate, 15, colors.black)}
    </HStack>
  ) : null;

  const takeoffMs = Math.min(content.departure.timeMs || nowMs, nowMs);
  const progress =
    stage.isAirborne && stage.untilMs ? (
      <ProgressView
        timerInterval={{ lower: new Date(takeoffMs), upper: new Date(stage.untilMs) }}
        countsDown={false}
        modifiers={[tint(colors.flight), labelsHidden()]}
      />
    ) : (
      <ProgressView value={stage.isArrival ? 1 : 0} modifiers={[tint(colors.flight)]} />
    );

  const footer = (
    <HStack spacing={5}>
      {renderText(stage.label, 18, colors[stage.tone])}
      {renderCountdown(18, "leading")}
      <Spacer />
      {gateChip}
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={7}
        modifiers={[padding({ all: 14 }), activityBackgroundTint("#0B0D1A"), link]}
      >
        <HStack>
          {renderText(content.flight, 12, colors.secondary)}
          <Spacer />
          {renderText(caption, 12, colors.secondary)}
        </HStack>
        <HStack alignment="top">
          {renderEnd(content.departure, "leading", 19)}
          <Spacer />
          {renderEnd(content.arrival, "trailing", 19)}
        </HStack>
        {progress}
        {footer}
      </VStack>
    ),
    compactLeading: <HStack modifiers={[link]}>{gateChip || plane}</HStack>,
    compactTrailing:
      renderCountdown(13, "trailing") || renderText(stage.summary, 13, colors[stage.tone]),
    minimal: plane,
    expandedLeading: renderEnd(content.departure, "leading", 15),
    expandedTrailing: renderEnd(content.arrival, "trailing", 15),
    expandedBottom: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 6 })]}>
        {progress}
        {footer}
      </VStack>
    ),
  };
}
