module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's migration bundle imports the .sql files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
  // Metro compiles this file's import() itself; Jest does not.
  overrides: [
    {
      test: (file) => Boolean(file?.endsWith("pdf-viewer.tsx")),
      env: { test: { plugins: ["dynamic-import-node"] } },
    },
  ],
};
