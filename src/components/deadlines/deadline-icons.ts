import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Disc3 from "lucide-react-native/icons/disc-3";
import Landmark from "lucide-react-native/icons/landmark";
import Shield from "lucide-react-native/icons/shield";
import Wrench from "lucide-react-native/icons/wrench";

import type { Hue } from "@/components/ui/tone";
import type { DeadlineType } from "@/registry/deadline-types";

export const DEADLINE_ICONS: Record<DeadlineType, LucideIcon> = {
  insurance: Shield,
  road_tax: Landmark,
  inspection: ClipboardCheck,
  maintenance: Wrench,
  tyres: Disc3,
  custom: CalendarClock,
};

export const DEADLINE_HUES: Record<DeadlineType, Hue> = {
  insurance: "blue",
  road_tax: "violet",
  inspection: "teal",
  maintenance: "pink",
  tyres: "olive",
  custom: "slate",
};
