export { VehicleListScreen as default } from "@/screens/vehicle-list-screen";
