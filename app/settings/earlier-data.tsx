export { EarlierDataScreen as default } from "@/screens/earlier-data-screen";
