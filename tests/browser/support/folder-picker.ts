// The picker is the browser's own window. The handle that it gives here is a real one.
export const FOLDER_PICKER = `
  window.getBackupFolder = async (create) =>
    (await navigator.storage.getDirectory()).getDirectoryHandle("Backups", { create });
  window.showDirectoryPicker = () => getBackupFolder(true);`;
