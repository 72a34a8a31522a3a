import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";

import { useCompletion } from "@/components/deadlines/use-completion";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { useAppStore, useRecord } from "@/hooks/use-store";
import { returnToTabs } from "@/navigation/routes";
import { DeadlineScreen } from "@/screens/deadline-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function DeadlineRoute(): ReactElement {
  const { id, action } = useLocalSearchParams<{ id?: string; action?: string }>();
  const deadline = useRecord("deadlines", id);
  const vehicle = useRecord("vehicles", deadline?.vehicleId);
  const store = useAppStore();
  const navigation = useNavigation<{ setParams(params: { action: undefined }): void }>();
  const complete = useCompletion(deadline, returnToTabs);

  const openDialog = useEffectEvent(async () => {
    if (action === "complete") await complete();
    if (action === "mileage" && vehicle) promptForMileage(store, vehicle);
  });
  useEffect(() => {
    if (!action) return;
    let isCurrent = true;
    // Dropping the parameter keeps a reload from asking again, and lets the next Done through.
    void openDialog().then(() => isCurrent && navigation.setParams({ action: undefined }));
    return () => void (isCurrent = false);
  }, [action, navigation]);

  return deadline ? (
    <DeadlineScreen deadline={deadline} onComplete={complete} />
  ) : (
    <NotFoundScreen missing="deadline" />
  );
}
