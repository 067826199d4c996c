export { nativeServices as platformServices } from "@/libs/native";
