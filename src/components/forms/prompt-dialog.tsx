import { useState, type ReactElement, type ReactNode } from "react";
import type { z } from "zod";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/field";
import { showOverlay, usePreventDismiss, type Close } from "@/components/ui/overlay-host";
import { getErrorMessage } from "@/lib/errors";

interface InputProps<Typed> {
  value: Typed;
  onChange(value: Typed): void;
  error: string | undefined;
  submit(): void;
}

interface PromptOptions<Value, Typed> {
  title: string;
  confirmLabel: string;
  initial: Typed;
  schema: z.ZodType<Value, Typed>;
  /** Asks about a value that is allowed but unlikely. False leaves the dialog as typed. */
  confirmValue?(value: Value): Promise<boolean>;
  /** If it fails, the dialog stays as typed and shows why. */
  save(value: Value): Promise<void> | void;
  Input(props: InputProps<Typed>): ReactNode;
  usesKeyboard?: boolean;
}

function PromptDialog<Value, Typed>({
  request,
  close,
}: {
  request: PromptOptions<Value, Typed>;
  close: Close<true>;
}): ReactElement {
  const [value, onChange] = useState(request.initial);
  const [error, setError] = useState<string>();
  usePreventDismiss(value !== request.initial);

  async function save(): Promise<void> {
    const parsed = request.schema.safeParse(value);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    if (request.confirmValue && !(await request.confirmValue(parsed.data))) return;
    try {
      await request.save(parsed.data);
      close(true);
    } catch (failure) {
      setError(getErrorMessage(failure));
    }
  }

  const submit = (): void => void save();
  return (
    <Dialog
      title={request.title}
      isAtTop={request.usesKeyboard}
      buttons={
        <>
          <Button label={request.confirmLabel} variant="primary" onPress={save} />
          <Button label="Cancel" onPress={close} />
        </>
      }
    >
      <request.Input value={value} onChange={onChange} error={error} submit={submit} />
    </Dialog>
  );
}

/** Asks for one value and saves it. False if the owner cancels. */
export async function promptForValue<Value, Typed>(
  request: PromptOptions<Value, Typed>,
): Promise<boolean> {
  const saved = await showOverlay<true>(request.title, (close) => (
    <PromptDialog request={request} close={close} />
  ));
  return saved ?? false;
}

type NumberPromptOptions = Omit<PromptOptions<number, string>, "Input"> & {
  label: string;
  hint?: string;
};

export function promptForNumber({ label, hint, ...request }: NumberPromptOptions): void {
  void promptForValue({
    ...request,
    usesKeyboard: true,
    Input: ({ value, onChange, error, submit }) => (
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={label}
        hint={hint}
        error={error}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
    ),
  });
}
