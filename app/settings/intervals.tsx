export { IntervalsScreen as default } from "@/screens/intervals-screen";
