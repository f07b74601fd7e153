packages:
  - app
  - api
  - core

# Lets `pnpm start` and `pnpm test` work in a fresh clone.
verifyDepsBeforeRun: install

onlyBuiltDependencies:
  - better-sqlite3

# Their install scripts download a migration binary that we never run.
ignoredBuiltDependencies:
  - "@prisma/engines"
  - prisma

# Newer releases of these two need Node 22.
overrides:
  eslint-plugin-expo: 1.1.0
  xml2js>sax: ^1.4.1
