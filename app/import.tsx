export { ImportPreviewScreen as default } from "@/screens/import-screen";
