import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";

import { EmptyView } from "@/components/ui/empty-view";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";

interface ErrorScreenProps {
  title: string;
  message: string;
  retry(): Promise<void>;
  /** Other ways out. */
  children?: ReactNode;
}

export function ErrorScreen({ title, message, retry, children }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyView icon={TriangleAlert} tone="danger" title={title} message={message}>
          <Button label="Try again" variant="primary" onPress={() => void retry()} />
          {children}
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
