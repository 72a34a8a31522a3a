export { BackupListScreen as default } from "@/screens/backup-list-screen";
