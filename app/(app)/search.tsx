export { SearchScreen as default } from "@/components/trips/search-screen";
