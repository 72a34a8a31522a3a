import { z } from "zod";

import { schemas } from "@/format/current";

export const DRAFT_FIELDS = {
  /** A form as it stood when a picker opened, since Android may close the app behind the picker. */
  draft: z
    .object({
      pathname: z.enum(["/vehicle/edit", "/deadline/edit", "/vehicle", "/deadline"]),
      params: z.record(z.string(), z.string()),
      values: z.record(z.string(), z.unknown()),
      files: z.array(
        schemas.attachment.pick({ kind: true, fileName: true }).extend({ file: schemas.file }),
      ),
    })
    .nullable()
    .catch(null),
};
