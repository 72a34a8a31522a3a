import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DeadlineScreen } from "@/screens/deadline-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { useRecord } from "@/hooks/use-store";

export default function DeadlineRoute(): ReactElement {
  const deadline = useRecord("deadlines", useLocalSearchParams<{ id?: string }>().id);
  return deadline ? <DeadlineScreen deadline={deadline} /> : <NotFoundScreen missing="deadline" />;
}
