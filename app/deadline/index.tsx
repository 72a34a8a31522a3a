import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";

import { useCompletion } from "@/components/deadlines/use-completion";
import { useRecord } from "@/hooks/use-store";
import { DeadlineScreen } from "@/screens/deadline-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function DeadlineRoute(): ReactElement {
  const { id, action } = useLocalSearchParams<{ id?: string; action?: string }>();
  const deadline = useRecord("deadlines", id);
  const navigation = useNavigation<{ setParams(params: { action: undefined }): void }>();
  const complete = useCompletion(deadline);

  const handleAction = useEffectEvent(() => {
    // Dropping the parameter keeps a reload from opening the dialog again.
    navigation.setParams({ action: undefined });
    void complete();
  });
  useEffect(() => {
    if (action === "complete") handleAction();
  }, [action]);

  return deadline ? (
    <DeadlineScreen deadline={deadline} onComplete={complete} />
  ) : (
    <NotFoundScreen missing="deadline" />
  );
}
