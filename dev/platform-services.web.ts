// A separate file, because Metro refuses to bundle the native views for a browser.
export { browserServices as platformServices } from "./stand-ins";
