packages:
  - apps/*
  - packages/*
  # The root lists no dependencies, because npm would install them, unlocked, for an install from a git URL.
  - scripts
  - e2e
  - simulation
  - bench

# Metro and workbox miss the wasm and fonts behind pnpm's default symlinks.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
