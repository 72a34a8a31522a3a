import type { ReactElement } from "react";

import { DeadEnd } from "@/components/shell/dead-end";

export default function UnknownRoute(): ReactElement {
  return <DeadEnd missing="page" />;
}
