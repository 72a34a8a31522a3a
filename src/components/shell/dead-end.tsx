import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { BlankSlate } from "@/components/ui/blank-slate";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/page";
import { ScrollBody } from "@/components/ui/page-body";

import { goTo } from "./navigation";

/** Where a link or a reminder lands when what it names is not there. */
export function DeadEnd({
  missing,
}: {
  missing: "vehicle" | "deadline" | "attachment" | "page";
}): ReactElement {
  return (
    <Page>
      <ScrollBody>
        <BlankSlate
          icon={SearchX}
          tone="calm"
          title={`This ${missing} is not here`}
          message="It may have been deleted, or the link may be out of date."
        >
          <Button label="Go to the dashboard" look="main" onPress={goTo.dashboard} />
        </BlankSlate>
      </ScrollBody>
    </Page>
  );
}
