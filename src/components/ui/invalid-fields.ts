import { createContext, useContext, useEffect, useRef, type RefObject } from "react";
import type { TextInput, View } from "react-native";

export interface InvalidField {
  view: RefObject<View | null>;
  input: RefObject<TextInput | null> | undefined;
}

/** A form provides a set here, and every field below it is in the set while it shows an error. */
export const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);

/** Gives the ref for the field's outer view. */
export function useInvalidField(
  isInvalid: boolean,
  input: InvalidField["input"],
): InvalidField["view"] {
  const invalidFields = useContext(InvalidFieldsContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isInvalid) return;
    const field = { view, input };
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [invalidFields, isInvalid, input]);
  return view;
}
