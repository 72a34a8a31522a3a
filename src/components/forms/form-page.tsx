import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Platform } from "react-native";

import { goBack } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { confirm } from "@/components/ui/dialog";
import { Page, PageTitle } from "@/components/ui/page";
import { ScrollBody } from "@/components/ui/page-body";
import { useBrowserBack } from "@/components/ui/use-browser-back";
import { messageOf } from "@/lib/refusal";

/** Where to go once the form's work is done. It is not asked about unsaved changes. */
export type Leave = () => void;

interface FormPageProps<Typed extends FieldValues, Saved> {
  title: string;
  caption?: string;
  form: UseFormReturn<Typed, unknown, Saved>;
  /** Whether there is something to lose besides edits to the fields. */
  hasUnsavedWork: boolean;
  save(values: Saved): Promise<Leave>;
  /** Gives null if the owner thinks better of it. */
  remove?: () => Promise<Leave | null>;
  children: ReactNode;
}

function useLeaveGuard(hasUnsaved: boolean, isDone: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, ({ data: { action } }) => {
    if (isDone()) return navigation.dispatch(action);
    void confirm({
      title: "Leave without saving?",
      body: "What is in this form will be lost.",
      action: "Discard",
      leave: "Keep editing",
    }).then((discards) => discards && navigation.dispatch(action));
  });

  useBrowserBack(useIsFocused() && hasUnsaved, goBack);
  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsaved) return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, [hasUnsaved]);
}

/** Save stands in the header, where no keyboard can cover it. */
export function FormPage<Typed extends FieldValues, Saved>({
  title,
  caption,
  form,
  hasUnsavedWork,
  save,
  remove,
  children,
}: FormPageProps<Typed, Saved>): ReactElement {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const phase = useRef<"editing" | "working" | "done">("editing");
  useLeaveGuard(isDirty || hasUnsavedWork, () => phase.current === "done");

  async function finish(work: () => Promise<Leave | null>): Promise<void> {
    // A second tap can come before the screen has drawn the first.
    if (phase.current !== "editing") return;
    phase.current = "working";
    setFailure(undefined);
    try {
      const leave = await work();
      phase.current = leave ? "done" : "editing";
      leave?.();
    } catch (error) {
      phase.current = "editing";
      setFailure(messageOf(error));
    }
  }

  const submit = (): void => void form.handleSubmit((values) => finish(() => save(values)))();
  const problem = Object.keys(errors).length > 0 ? "Not saved. Check the marked fields." : failure;
  return (
    <Page
      header={
        <>
          <PageTitle title={title} caption={caption} onBack={goBack} />
          <Button label="Save" look="main" shape="pill" onPress={submit} />
        </>
      }
      pinned={problem && <Callout isAlert tone="late" title={problem} />}
    >
      <ScrollBody>
        {children}
        {remove && <Button label="Delete" look="danger" onPress={() => void finish(remove)} />}
      </ScrollBody>
    </Page>
  );
}
