export { expect } from "@playwright/test";

export * from "./accounts";
export * from "./addresses";
export * from "./api";
export * from "./bookings";
export * from "./capture-screen";
export * from "./controls";
export * from "./dates";
export * from "./fixtures";
export * from "./mail";
export * from "./network";
export * from "./open-app";
export * from "./prices";
export * from "./records";
export * from "./sharing";
