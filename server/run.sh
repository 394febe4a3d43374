#!/bin/sh
# Compiles the server, then runs the command named in $1: serve or start.
set -e
node server/bundle.mjs

# With a fixed threshold, glibc returns the large arrays of each poll to the system instead of keeping them.
export MALLOC_MMAP_THRESHOLD_=131072
# V8 would size each thread's heap by the machine's memory.
options='--max-old-space-size=512 --max-semi-space-size=8'
# On two cores, a parallel scavenge makes requests wait for helper threads that have no core.
options="$options --no-parallel-scavenge"
# Pretenuring can misjudge a poll's short-lived objects, and then allocates them in the old generation for good.
options="$options --no-allocation-site-pretenuring"

exec node $options "server/dist/commands/$1.js"
