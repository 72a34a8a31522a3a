import { useEffect, useState } from "react";

import { logFailure } from "@/lib/refusal";

import { useTracker } from "./use-tracker";

/** The address of a stored file: undefined while it is looked up, and null if it is missing. */
export function useFileAddress(path: string): string | null | undefined {
  const { documents } = useTracker().device.disk;
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isWanted = true;
    const lookup = documents.addressOf(path).catch((error: unknown) => {
      logFailure(`Finding ${path}`, error);
      return null;
    });
    void lookup.then((address) => isWanted && setFound({ path, uri: address?.uri ?? null }));
    return () => {
      isWanted = false;
      void lookup.then((address) => address?.release());
    };
  }, [documents, path]);

  return found?.path === path ? found.uri : undefined;
}
