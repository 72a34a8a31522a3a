import { useState, type ReactElement, type ReactNode } from "react";
import type { z } from "zod";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/field";
import { showOverlay, type Close } from "@/components/ui/overlay-host";
import { getErrorMessage } from "@/lib/errors";

interface InputProps {
  value: string;
  onChange(value: string): void;
  error: string | undefined;
  submit(): void;
}

interface PromptOptions<Value> {
  title: string;
  confirmLabel: string;
  initial: string;
  schema: z.ZodType<Value, string>;
  /** If it fails, the dialog stays as typed and shows why. */
  save(value: Value): Promise<void> | void;
  Input(props: InputProps): ReactNode;
  usesKeyboard?: boolean;
}

function PromptDialog<Value>({
  request,
  close,
}: {
  request: PromptOptions<Value>;
  close: Close<true>;
}): ReactElement {
  const [value, onChange] = useState(request.initial);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const parsed = request.schema.safeParse(value);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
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
export async function promptForValue<Value>(request: PromptOptions<Value>): Promise<boolean> {
  const saved = await showOverlay<true>(request.title, (close) => (
    <PromptDialog request={request} close={close} />
  ));
  return saved ?? false;
}

type NumberPromptOptions = Omit<PromptOptions<number>, "Input"> & { label: string; hint?: string };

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
