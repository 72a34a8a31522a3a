import { useEffect, useState } from "react";

import { useAppStore } from "./use-store";

/** The address of a stored file: undefined while it is looked up, and null if it is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { files } = useAppStore();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isWanted = true;
    const lookup = files.getFileUri(path);
    void lookup.then((address) => isWanted && setFound({ path, uri: address?.uri ?? null }));
    return () => {
      isWanted = false;
      void lookup.then((address) => address?.release());
    };
  }, [files, path]);

  return found?.path === path ? found.uri : undefined;
}
