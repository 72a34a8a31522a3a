import type { OtherTabs } from "./key-value.types";

export const otherTabs: OtherTabs | null = null;
