import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useRecord } from "@/hooks/use-store";
import { DeadlineScreen } from "@/screens/deadline-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function DeadlineRoute(): ReactElement {
  const deadline = useRecord("deadlines", useLocalSearchParams<{ id?: string }>().id);
  return deadline ? <DeadlineScreen deadline={deadline} /> : <NotFoundScreen missing="deadline" />;
}
