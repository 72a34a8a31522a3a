import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabStrip } from "@/components/shell/tab-strip";
import { useArrivals } from "@/components/shell/use-arrivals";

export default function MainTabs(): ReactElement {
  useArrivals();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />} />
  );
}
