// The one source of the privacy text. `npx tsx scripts/write-privacy-page.ts` copies it to the docs.

interface PrivacySection {
  title: string;
  paragraphs: readonly string[];
}

export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    title: "Where your data is",
    paragraphs: [
      "The app has no account, ads, analytics or server, and makes no network call. Its records and files are in its own storage on the device, with no encryption beyond the system’s.",
      "In a browser, the app requests only its own files and asks for persistent storage, which the browser may refuse.",
    ],
  },
  {
    title: "What leaves the device",
    paragraphs: [
      "Only what you share or save elsewhere. Anyone who holds such a file can read it.",
      "An attachment or document leaves when you share it: a photo without its location, a PDF unchanged. A vehicle’s PDF sheet leaves when you export it, without its photo’s location.",
      "A spreadsheet or a calendar file leaves when you export it. The spreadsheet has amounts and notes, and the calendar has neither.",
      "A backup leaves when you create one. It holds the original files, with their locations.",
      "Automatic backups go only where you chose, until you turn them off: into a folder, or into an iPhone’s own backup. If another app syncs that folder to a cloud, they go there too.",
      "Reminders show a deadline’s title, vehicle and date on the lock screen.",
    ],
  },
  {
    title: "The system’s backup",
    paragraphs: [
      "The app keeps its data out of the system’s backup. Some Android phones still copy app data in a direct phone-to-phone transfer; do not rely on it.",
      "If you turn on “Include in this iPhone’s backup”, a copy of your records and files goes wherever that backup goes: iCloud, a computer or your next iPhone. Copies that you keep after turning it off still go there.",
    ],
  },
  {
    title: "Permissions",
    paragraphs: [
      "Notifications are for reminders, and are asked for after the first deadline is saved.",
      "Exact alarms, on Android, make reminders punctual.",
      "The camera is asked for when you take a photo. On Android 7 to 9 it needs the storage permission too.",
      "On iOS, adding to the photo library is asked for when you choose Save Image.",
      "Android release builds remove the internet, microphone and overlay permissions, and iOS builds have no push entitlement. The notification library links Firebase Messaging on Android, which is not configured or called, and libraries can merge further permissions into the final manifest.",
    ],
  },
  {
    title: "Deleting",
    paragraphs: [
      "Deleting a record deletes its files, but some copies last longer.",
      "The app keeps two spare copies of its records against damage. The previous one holds a deleted record until the next save.",
      "Data that a restore or a recovery replaced stays, with its files, until you discard it under Earlier data.",
      "An automatic backup that holds the last copy of something stays until you delete it under Kept backups. The app notes the names of what each one holds.",
      "Shared copies and the pickers’ copies are cleared at the next launch.",
      "Uninstalling deletes all of this, with an iPhone’s kept backups. It leaves those outside the app, and what the iPhone’s backup has already taken.",
    ],
  },
];
