// The tests of 23- and 25-hour days need a zone whose clocks change.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

const onPhone = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ["**/*.native.test.js"],
  transformIgnorePatterns: [
    "/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|color|@miblanchard|@plussub))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testRegex: "(?<!\\.native)\\.test\\.js$",
      transform: { "\\.js$": ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }] },
      transformIgnorePatterns: ["/node_modules/(?!(.pnpm|@plussub|p-limit|yocto-queue))"],
      moduleNameMapper,
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
