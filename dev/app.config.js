const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require("../app.json").expo;

// This project only serves JavaScript. The development build for a phone is made from the root
// project, so no native setting or plugin is repeated here.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/icon.png" },
  plugins: ["expo-router"],
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};
