import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";

import { useCompletion } from "@/components/deadlines/use-completion";
import { useRecord } from "@/hooks/use-store";
import { returnToTabs } from "@/navigation/routes";
import { DeadlineScreen } from "@/screens/deadline-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function DeadlineRoute(): ReactElement {
  const { id, action } = useLocalSearchParams<{ id?: string; action?: string }>();
  const deadline = useRecord("deadlines", id);
  const navigation = useNavigation<{ setParams(params: { action: undefined }): void }>();
  const complete = useCompletion(deadline, returnToTabs);

  const startCompleting = useEffectEvent(complete);
  useEffect(() => {
    if (action !== "complete") return;
    let isCurrent = true;
    // Dropping the parameter keeps a reload from asking again, and lets the next Done through.
    void startCompleting().then(() => isCurrent && navigation.setParams({ action: undefined }));
    return () => void (isCurrent = false);
  }, [action, navigation]);

  return deadline ? (
    <DeadlineScreen deadline={deadline} onComplete={complete} />
  ) : (
    <NotFoundScreen missing="deadline" />
  );
}
