packages:
  - app
  - api
  - core

# Their install scripts download a migration binary that we never run.
ignoredBuiltDependencies:
  - "@prisma/engines"
  - prisma

onlyBuiltDependencies:
  - better-sqlite3

overrides:
  # package.json says file:, which npm understands when it installs from git. pnpm would make a copy that goes stale.
  emotion-learning-study>@els/core: link:core
  # Newer releases of these two need Node 22.
  eslint-plugin-expo: 1.1.0
  xml2js>sax: ^1.4.1
# On the web it returns each blob as a view of memory that the next row overwrites.
patchedDependencies:
  expo-sqlite: patches/expo-sqlite.patch

# Lets `pnpm start` and `pnpm test` work in a fresh clone.
verifyDepsBeforeRun: install
