export const SOUNDS = ["default", "chime", "bell", "none"] as const;
export type Sound = (typeof SOUNDS)[number];

export const SOUND_LABELS: Record<Sound, string> = {
  default: "Default",
  chime: "Chime",
  bell: "Bell",
  none: "None",
};
