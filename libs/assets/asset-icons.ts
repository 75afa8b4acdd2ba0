import type { Asset } from "@/libs/api/types";
import type { IconName } from "@/libs/theme";

// The first match wins, so specific words come before general ones.
const ICON_KEYWORDS: [RegExp, IconName][] = [
  [/\b(camera|lens|film|video)/, "camera"],
  [/\b(ladder|scaffold)/, "ladder"],
  [/saws?\b|\b(grinder|shears)/, "circular-saw"],
  [/\b(pipe|plumb|pex|drain)/, "pipe-wrench"],
  [/\b(laser|measur|layout|level)/, "tape-measure"],
  [/meters?\b|\b(gauge|test|detector|analy[sz]er|scale)/, "gauge"],
  [/\b(generator|engine|pump|compressor|machine)/, "engine"],
  [/\b(refrigera|cooling|hvac)/, "snowflake"],
  [/\b(weld|brazing|heat)/, "fire"],
  [/\b(light|lamp)/, "lightbulb-on"],
  [/\b(safety|harness|helmet|ppe)/, "hard-hat"],
  [/\b(lift|hoist|dolly|cart)/, "dolly"],
  [/\b(vans?\b|truck|vehicle|trailer|fleet)/, "truck"],
  [/\b(boat|kayak|canoe|paddle|oars?\b|rowing)/, "kayaking"],
  [/\b(microphone|audio|sound|speaker)/, "microphone"],
  [/\b(laptop|computer|tablet|chromebook)/, "laptop"],
  [/\b(projector|av\b)/, "projector"],
  [/\b(radio|phone)/, "radio-handheld"],
  [/\b(vacuum|clean)/, "vacuum"],
  [/\b(cable|cords?\b|batter|electrical)/, "power-plug"],
  [/\b(drill|driver|hammer|wrench|tool)/, "hammer-screwdriver"],
];

function findIcon(text: string): IconName | undefined {
  const lowerCaseText = text.toLowerCase();
  return ICON_KEYWORDS.find(([pattern]) => pattern.test(lowerCaseText))?.[1];
}

export function getAssetIcon({ name, category }: Pick<Asset, "name" | "category">): IconName {
  return findIcon(name) ?? findIcon(category) ?? "toolbox";
}
