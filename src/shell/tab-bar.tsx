import type { BottomTabBarProps } from "expo-router/js-tabs";
import Car from "lucide-react-native/icons/car";
import History from "lucide-react-native/icons/history";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { mergeClasses } from "@/theme/merge-classes";

const TABS = [
  { name: "index", label: "Dashboard", icon: LayoutDashboard },
  { name: "vehicles", label: "Vehicles", icon: Car },
  { name: "history", label: "History", icon: History },
  { name: "settings", label: "Settings", icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const shownName = state.routes[state.index]?.name;
  return (
    <View
      className="border-t border-edge bg-page pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View className="w-full max-w-column self-center px-4">
        <View role="tablist" className="flex-row rounded-hero border border-edge bg-panel p-1">
          {TABS.map(({ name, label, icon }) => {
            const isShown = name === shownName;
            // History keeps its filters in its params.
            const params = state.routes.find((route) => route.name === name)?.params;
            const color = isShown ? "accent" : "ink-soft";
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isShown}
                onPress={() => navigation.navigate(name, params)}
                className={mergeClasses(
                  "flex-1 items-center justify-center gap-0.5 rounded-card py-1.5",
                  isShown && "bg-accent/tint",
                )}
              >
                <Icon icon={icon} color={color} />
                {/* Like the systems' own tab labels, these keep their size. */}
                <AppText
                  variant="tag"
                  color={color}
                  allowFontScaling={false}
                  className="text-[12px] leading-[16px]"
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
