import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Platform } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { confirm } from "@/components/ui/dialog";
import { FormContent } from "@/components/ui/form-content";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useBrowserBack } from "@/components/ui/use-browser-back";
import { getErrorMessage } from "@/lib/errors";
import { goBack } from "@/navigation/routes";

/** Where to go once the form's work is done. It is not asked about unsaved changes. */
export type NavigateAway = () => void;

interface FormScreenProps<Values extends FieldValues, Parsed> {
  title: string;
  caption?: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  /** Whether there is something to lose besides edits to the fields. */
  hasUnsavedWork: boolean;
  /** Like `remove`, it gives null if the owner decides against it. */
  save(values: Parsed): Promise<NavigateAway | null>;
  remove?: () => Promise<NavigateAway | null>;
  children: ReactNode;
}

export function useLeaveGuard(hasUnsaved: boolean, isDone: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, ({ data: { action } }) => {
    if (isDone()) return navigation.dispatch(action);
    void confirm({
      title: "Leave without saving?",
      body: "What is in this form will be lost.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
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
export function FormScreen<Values extends FieldValues, Parsed>({
  title,
  caption,
  form,
  hasUnsavedWork,
  save,
  remove,
  children,
}: FormScreenProps<Values, Parsed>): ReactElement {
  const { isDirty, errors, submitCount } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const isDone = useRef(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useLeaveGuard(isDirty || hasUnsavedWork, () => isDone.current);

  async function finish(work: () => Promise<NavigateAway | null>): Promise<void> {
    setFailure(undefined);
    try {
      const navigateAway = await work();
      isDone.current = navigateAway !== null;
      navigateAway?.();
    } catch (error) {
      setFailure(getErrorMessage(error));
    }
  }

  const submit = (): Promise<void> => form.handleSubmit((values) => finish(() => save(values)))();
  const problem = Object.keys(errors).length > 0 ? "Not saved. Check the marked fields." : failure;
  return (
    <Screen
      header={
        <>
          <ScreenTitle title={title} caption={caption} onBack={goBack} />
          <Button label="Save" variant="primary" shape="pill" onPress={submit} />
        </>
      }
      pinned={problem && <Callout isAlert tone="danger" title={problem} />}
    >
      <ScreenScrollView ref={scrollView}>
        <FormContent scrollView={scrollView} submitCount={submitCount} className="gap-2.5">
          {children}
          {remove && <Button label="Delete" variant="danger" onPress={() => finish(remove)} />}
        </FormContent>
      </ScreenScrollView>
    </Screen>
  );
}
