export const DISCLAIMER =
  "Dates are entered by you and no public register is checked. Always check your official documents.";
