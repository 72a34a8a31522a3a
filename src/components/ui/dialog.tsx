import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { messageOf } from "@/lib/refusal";
import { mergeClasses } from "@/theme/merge-classes";
import { GUTTER } from "@/theme/tokens";

import { Button, type ButtonLook } from "./button";
import { Copy } from "./copy";
import { showOverlay } from "./overlay-host";
import { SCROLL_TAB_INDEX } from "./page-body";

interface DialogProps {
  title: string;
  /** A dialog with a text field stands at the top, clear of the keyboard. */
  isAtTop?: boolean;
  /** Stay in view while a long body scrolls. */
  buttons: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, isAtTop, buttons, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses("flex-1 items-center px-4", !isAtTop && "justify-center")}
      style={{ paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER }}
      pointerEvents="box-none"
    >
      <View className="w-full max-w-[420px] shrink overflow-hidden rounded-sheet border border-edge-firm/50 bg-panel">
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={SCROLL_TAB_INDEX}>
          <View className="gap-3 px-5 pb-3 pt-5">
            <Copy kind="title" role="heading" aria-level={2}>
              {title}
            </Copy>
            {children}
          </View>
        </ScrollView>
        <View className="gap-2.5 px-5 pb-5 pt-1">{buttons}</View>
      </View>
    </View>
  );
}

interface Question<Answer> {
  title: string;
  body?: ReactNode;
  answers?: readonly { value: Answer; label: string; look?: ButtonLook }[];
  /** The button that gives no answer. */
  leave?: string;
}

export function ask<Answer>({
  title,
  body,
  answers = [],
  leave = "Cancel",
}: Question<Answer>): Promise<Answer | undefined> {
  return showOverlay<Answer>(title, (close) => (
    <Dialog
      title={title}
      buttons={
        <>
          {answers.map(({ value, label, look = "main" }) => (
            <Button key={label} label={label} look={look} onPress={() => close(value)} />
          ))}
          <Button label={leave} onPress={close} />
        </>
      }
    >
      {typeof body === "string" ? <Copy>{body}</Copy> : body}
    </Dialog>
  ));
}

interface Confirmation extends Omit<Question<true>, "answers"> {
  action: string;
  look?: ButtonLook;
}

export async function confirm({
  action,
  look = "danger",
  ...question
}: Confirmation): Promise<boolean> {
  return (await ask({ ...question, answers: [{ value: true, label: action, look }] })) ?? false;
}

export async function tell(title: string, body: ReactNode): Promise<void> {
  await ask({ title, body, leave: "OK" });
}

/** Starts a task from a press, and shows the owner its failure under a title. */
export function attempt(failureTitle: string, task: () => Promise<unknown>): void {
  task().catch((error: unknown) => tell(failureTitle, messageOf(error)));
}
