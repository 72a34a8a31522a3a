export { ReminderHelpScreen as default } from "@/screens/reminder-help-screen";
