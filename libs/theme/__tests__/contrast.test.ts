import { SHEET_THEMES, THEMES } from "..";
import { GRADIENTS } from "../gradients";

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST;
}

describe.each([
  ["light", THEMES.light],
  ["dark", THEMES.dark],
  ["light sheet", SHEET_THEMES.light],
  ["dark sheet", SHEET_THEMES.dark],
])("the %s theme", (_name, { colors, tints, onTints }) => {
  const tones = Object.keys(tints);

  it.each(["page", "card"])("has sufficient contrast for every tone on the %s", (surface) => {
    expect(tones.filter((tone) => hasLowContrast(colors[tone], colors[surface]))).toEqual([]);
  });

  it("has sufficient contrast for tag text", () => {
    expect(tones.filter((tone) => hasLowContrast(onTints[tone], tints[tone]))).toEqual([]);
  });

  it("has sufficient contrast for the action of a banner", () => {
    expect(tones.filter((tone) => hasLowContrast(colors.action, tints[tone]))).toEqual([]);
  });

  it("has tints that differ from the card", () => {
    expect(tones.filter((tone) => tints[tone].toUpperCase() === colors.card)).toEqual([]);
  });

  it("has sufficient contrast for text on primary buttons and gradients", () => {
    const backgrounds = [colors.actionFill, ...Object.values(GRADIENTS).flat()];

    expect(backgrounds.filter((color) => hasLowContrast(colors.onAccent, color))).toEqual([]);
  });
});
