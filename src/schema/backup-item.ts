/** A vehicle, deadline or file that a backup holds. Its key is the same in every backup. */
export interface BackupItem {
  kind: "vehicle" | "deadline" | "file";
  key: string;
  label: string;
}

export interface BackupOutline {
  at: string;
  size: number;
  items: BackupItem[];
}
