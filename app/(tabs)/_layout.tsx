import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/shell/tab-bar";
import { useLaunchNavigation } from "@/shell/use-launch-navigation";

export default function MainTabs(): ReactElement {
  useLaunchNavigation();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
