import { z } from "zod";

export const SETUP_FIELDS = {
  overdueOfferAnswered: z.boolean().catch(false),
};
