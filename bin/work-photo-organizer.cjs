#!/usr/bin/env node
// Picture work shares Node's thread pool with file reads. Loading any ES module
// starts that pool, so its size has to be set from CommonJS.
process.env.UV_THREADPOOL_SIZE ??= '8';
import('../dist/backend/main.js');
