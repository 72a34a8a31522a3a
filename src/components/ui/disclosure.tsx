import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface DisclosureProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  isWarning?: boolean;
  /** Unfolds it, as an error inside must. It then stays open until it is pressed. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** A summary line that unfolds to its details. */
export function Disclosure({
  icon,
  title,
  detail,
  isWarning,
  isForcedOpen,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (isForcedOpen && !isOpen) setOpen(true);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        className="flex-row items-center gap-3"
        onPress={() => setOpen(!isOpen)}
      >
        <Icon icon={icon} color={isWarning ? "warning" : "ink-soft"} />
        <View className="flex-1">
          <AppText variant="control" color={isWarning ? "warning" : "ink"}>
            {title}
          </AppText>
          {detail && <AppText variant="caption">{detail}</AppText>}
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isOpen && children}
    </>
  );
}
