module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's migration bundle imports the .sql files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
