// Replaces expo-localization, a native module, for the app code that specs run in Node.
export const getCalendars = () => [{ uses24hourClock: false, timeZone: "UTC" }];
export const getLocales = () => [{ languageTag: "en-US", currencyCode: "USD" }];
