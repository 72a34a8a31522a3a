import { z } from "zod";

export const SETUP_FIELDS = {
  /** Whether the set-up checklist was finished or dismissed. */
  isSetupClosed: z.boolean().catch(false),
  /** No library can read these two Android switches, so opening their page counts as done. */
  hasOpenedAlarmsPage: z.boolean().catch(false),
  hasOpenedUnusedAppPage: z.boolean().catch(false),
  /** Whether the owner declined "Keep reminding me" in version 1.0.0, which asked by itself. */
  overdueOfferAnswered: z.boolean().catch(false),
};
