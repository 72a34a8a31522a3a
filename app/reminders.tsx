export { RemindersScreen as default } from "@/screens/reminders-screen";
