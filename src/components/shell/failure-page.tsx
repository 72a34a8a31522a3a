import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";

import { BlankSlate } from "@/components/ui/blank-slate";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/page";
import { ScrollBody } from "@/components/ui/page-body";

interface FailurePageProps {
  title: string;
  message: string;
  retry(): Promise<void>;
  /** Other ways out. */
  children?: ReactNode;
}

export function FailurePage({ title, message, retry, children }: FailurePageProps): ReactElement {
  return (
    <Page>
      <ScrollBody>
        <BlankSlate icon={TriangleAlert} tone="late" title={title} message={message}>
          <Button label="Try again" look="main" onPress={() => void retry()} />
          {children}
        </BlankSlate>
      </ScrollBody>
    </Page>
  );
}
