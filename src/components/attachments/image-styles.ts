/** A box twice as large as its parent, around the same centre. Scale it by half to show it whole. */
export const DOUBLE_SIZE = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
} as const;

/** Scans and signatures are often dark ink on nothing, so they lie on white in both themes. */
export const PAPER = { backgroundColor: "white" };
