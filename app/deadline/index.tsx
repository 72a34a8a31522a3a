import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DeadlinePage } from "@/components/deadlines/deadline-page";
import { DeadEnd } from "@/components/shell/dead-end";
import { useRecord } from "@/hooks/use-tracker";

export default function DeadlineRoute(): ReactElement {
  const deadline = useRecord("deadlines", useLocalSearchParams<{ id?: string }>().id);
  return deadline ? <DeadlinePage deadline={deadline} /> : <DeadEnd missing="deadline" />;
}
