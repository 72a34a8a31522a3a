import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { EmptyView } from "@/components/ui/empty-view";
import { Screen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { pluralize } from "@/lib/format";

interface ErrorScreenProps {
  title: string;
  message: string;
  retry(): Promise<void>;
  /** Other ways out. */
  children?: ReactNode;
}

export function ErrorScreen({ title, message, retry, children }: ErrorScreenProps): ReactElement {
  const [failedTries, setFailedTries] = useState(0);
  // A retry that works replaces this screen, so the count is seen only after one that does not.
  const tryAgain = (): Promise<void> => retry().then(() => setFailedTries((count) => count + 1));
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyView icon={TriangleAlert} tone="danger" title={title} message={message}>
          <Button label="Try again" variant="primary" onPress={tryAgain} />
          {failedTries > 0 && (
            <Callout
              isAlert
              tone="danger"
              title={`It still did not work after ${pluralize(failedTries, "attempt")}.`}
            />
          )}
          {children}
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
