packages:
  - apps/*
  - packages/*

# Metro and workbox miss the wasm and fonts behind pnpm's default symlinks.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
