import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyView } from "@/components/ui/empty-view";
import { Screen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { goTo } from "@/navigation/routes";

/** Where a link or a reminder lands when what it names is not there. */
export function NotFoundScreen({
  missing,
}: {
  missing: "vehicle" | "deadline" | "attachment" | "page";
}): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyView
          icon={SearchX}
          tone="neutral"
          title={`This ${missing} is not here`}
          message="It may have been deleted, or the link may be out of date."
        >
          <Button label="Go to the dashboard" variant="primary" onPress={goTo.dashboard} />
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
