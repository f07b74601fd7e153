// The tests of 23- and 25-hour days need a zone whose clocks change.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testRegex: "(?<!\\.native)\\.test\\.js$",
      transform: { "\\.js$": ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }] },
      transformIgnorePatterns: ["/node_modules/(?!(.pnpm|@plussub))"],
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testRegex: "\\.native\\.test\\.js$",
      transformIgnorePatterns: [
        "/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation|color|@miblanchard|@plussub))",
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
      ],
      moduleNameMapper,
    },
  ],
};
