import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { DeadlineForm } from "@/components/deadlines/deadline-form";
import type { DeadlineFormParams } from "@/components/deadlines/default-values";
import { selectActiveVehicles } from "@/domain/active";
import { getLinks } from "@/domain/series";
import { useHousehold } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function DeadlineFormRoute(): ReactElement {
  const {
    id = "",
    after = "",
    vehicle = "",
    type = "",
  } = useLocalSearchParams<Partial<DeadlineFormParams>>();
  // The form works on the records as they were when it opened.
  const [household] = useState(useHousehold());
  const deadlines = indexById(household.deadlines);
  const successor = after ? getLinks(household.deadlines).next.get(after) : undefined;

  if ((id || after) && !deadlines.has(id || after)) return <NotFoundScreen missing="deadline" />;
  if (!id && !after && selectActiveVehicles(household.vehicles).length === 0) {
    return <Redirect href="/vehicle/edit" />;
  }
  if (successor) return <Redirect href={{ pathname: "/deadline", params: { id: successor.id } }} />;
  return <DeadlineForm household={household} params={{ id, after, vehicle, type }} />;
}
