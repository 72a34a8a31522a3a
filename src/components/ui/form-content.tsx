import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { InvalidFieldsContext, type InvalidField } from "@/components/ui/invalid-fields";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { GUTTER } from "@/theme/tokens";

/** Time for the errors to be laid out, and for a folded section that holds one to open. */
const LAYOUT_MS = 50;

async function findTopmost(
  fields: Iterable<InvalidField>,
  content: View,
): Promise<{ field: InvalidField; top: number } | undefined> {
  const measured = [...fields].map(
    (field) =>
      new Promise<{ field: InvalidField; top: number }>((resolve) =>
        field.view.current?.measureLayout(content, (_left, top) => resolve({ field, top })),
      ),
  );
  return (await Promise.all(measured)).sort((left, right) => left.top - right.top)[0];
}

interface FormScrollViewProps {
  submitCount: number;
  children: ReactNode;
}

/** After each attempt to save, it brings the first field with an error into view, whatever its kind. */
export function FormScrollView({ submitCount, children }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<InvalidField>());

  useEffect(() => {
    if (submitCount === 0) return;
    async function showFirst(): Promise<void> {
      const first = content.current && (await findTopmost(invalidFields, content.current));
      if (!first) return;
      if (first.field.input) first.field.input.current?.focus();
      else Keyboard.dismiss();
      scrollView.current?.scrollTo({ y: Math.max(0, first.top - GUTTER) });
    }
    const timer = setTimeout(() => void showFirst(), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [submitCount, invalidFields]);

  return (
    <ScreenScrollView ref={scrollView}>
      <View ref={content} collapsable={false} className="gap-2.5">
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScreenScrollView>
  );
}
