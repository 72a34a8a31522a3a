import { useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/lib/errors";
import { mergeClasses } from "@/theme/merge-classes";
import { GUTTER } from "@/theme/tokens";
import { useTextScale } from "@/theme/use-text-scale";

import { AppText } from "./app-text";
import { Button, type ButtonVariant } from "./button";
import { FormContent } from "./form-content";
import { getFocusedInput, showOverlay, type Close } from "./overlay-host";
import { SCROLL_TAB_INDEX } from "./screen-content";

interface DialogProps {
  title: string;
  /** A dialog with a text field stands at the top, so that the keyboard does not move it. */
  isAtTop?: boolean;
  /** Stay in view while a long body scrolls. */
  buttons: ReactNode;
  /** For buttons that would leave the body no room: they follow it instead. */
  scrollsButtons?: boolean;
  /** For a form: each new attempt scrolls to the first error. */
  submitCount?: number;
  children: ReactNode;
}

export function Dialog({
  title,
  isAtTop,
  buttons,
  scrollsButtons,
  submitCount = 0,
  children,
}: DialogProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const { top, bottom } = useSafeAreaInsets();
  const content = useRef<View>(null);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  /** The dialog shortens for the keyboard, which can leave the focused field under the buttons. */
  function centreFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (keyboardHeight === 0 || !content.current) return;
    getFocusedInput()?.measureLayout(content.current, (_left, fieldTop, _width, height) =>
      scrollView.current?.scrollTo({ y: Math.max(0, fieldTop - (layout.height - height) / 2) }),
    );
  }

  const footer = (
    <View
      className={mergeClasses(
        "gap-2.5 px-5 pb-5 pt-1",
        keyboardHeight > 0 && "flex-row-reverse flex-wrap pb-3",
      )}
    >
      {buttons}
    </View>
  );
  return (
    <View
      className={mergeClasses("flex-1 items-center px-4", !isAtTop && "justify-center")}
      style={{ paddingTop: top + GUTTER, paddingBottom: Math.max(bottom, keyboardHeight) + GUTTER }}
      pointerEvents="box-none"
    >
      <View className="w-full max-w-[420px] shrink overflow-hidden rounded-sheet border border-edge-firm/50 bg-panel">
        <ScrollView
          ref={scrollView}
          innerViewRef={content as RefObject<View>}
          keyboardShouldPersistTaps="handled"
          tabIndex={SCROLL_TAB_INDEX}
          onLayout={centreFocusedField}
        >
          <FormContent
            scrollView={scrollView}
            submitCount={submitCount}
            className="gap-3 px-5 pb-3 pt-5"
          >
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
            {children}
          </FormContent>
          {scrollsButtons && footer}
        </ScrollView>
        {!scrollsButtons && footer}
      </View>
    </View>
  );
}

export interface DialogButton<Result> {
  value: Result;
  label: string;
  detail?: string;
  variant?: ButtonVariant;
}

interface DialogOptions<Result> {
  title: string;
  body?: ReactNode;
  /** False if a tap outside or the back action must not stand for an answer. */
  isDismissible?: boolean;
  buttons?: readonly DialogButton<Result>[];
  /** The button that gives no answer. */
  cancelLabel?: string;
}

function Question<Result>({
  title,
  body,
  buttons = [],
  cancelLabel = "Cancel",
  close,
}: DialogOptions<Result> & { close: Close<Result> }): ReactElement {
  const isTextLarge = useTextScale() > 1;
  return (
    <Dialog
      title={title}
      scrollsButtons={isTextLarge && buttons.length > 1}
      buttons={
        <>
          {buttons.map(({ value, label, detail, variant = "primary" }) => (
            <Button
              key={label}
              label={label}
              detail={detail}
              variant={variant}
              onPress={() => close(value)}
            />
          ))}
          <Button label={cancelLabel} onPress={close} />
        </>
      }
    >
      {typeof body === "string" ? <AppText>{body}</AppText> : body}
    </Dialog>
  );
}

export function showDialog<Result>(options: DialogOptions<Result>): Promise<Result | undefined> {
  return showOverlay<Result>(
    options.title,
    (close) => <Question {...options} close={close} />,
    options.isDismissible,
  );
}

interface ConfirmOptions extends Omit<DialogOptions<true>, "buttons"> {
  confirmLabel: string;
  variant?: ButtonVariant;
}

export async function confirm({
  confirmLabel,
  variant = "danger",
  ...question
}: ConfirmOptions): Promise<boolean> {
  return (
    (await showDialog({ ...question, buttons: [{ value: true, label: confirmLabel, variant }] })) ??
    false
  );
}

export async function showAlert(title: string, body: ReactNode): Promise<void> {
  await showDialog({ title, body, cancelLabel: "OK" });
}

/** Runs a task, and shows its failure in an alert. It never rejects. */
export async function runOrAlert(
  failureTitle: string,
  task: () => Promise<unknown>,
): Promise<void> {
  await task().catch((error: unknown) => showAlert(failureTitle, getErrorMessage(error)));
}
