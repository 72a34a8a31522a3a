import type { ReactElement } from "react";

import { NotFoundScreen } from "@/screens/not-found-screen";

export default function UnknownRoute(): ReactElement {
  return <NotFoundScreen missing="page" />;
}
