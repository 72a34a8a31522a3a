import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { Keyboard, View, type ScrollView } from "react-native";

import { GUTTER } from "@/theme/tokens";

import { InvalidFieldsContext, type InvalidField } from "./invalid-fields";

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

interface FormContentProps {
  /** The scroll view that this fills. */
  scrollView: RefObject<Pick<ScrollView, "scrollTo"> | null>;
  submitCount: number;
  className: string;
  children: ReactNode;
}

/** After each attempt to save, it brings the first field with an error into view, whatever its kind. */
export function FormContent({
  scrollView,
  submitCount,
  className,
  children,
}: FormContentProps): ReactElement {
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
  }, [submitCount, invalidFields, scrollView]);

  return (
    <View ref={content} collapsable={false} className={className}>
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </View>
  );
}
