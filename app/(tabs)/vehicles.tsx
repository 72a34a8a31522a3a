export { VehiclesPage as default } from "@/components/vehicles/vehicles-page";
