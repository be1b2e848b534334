#!/usr/bin/env node
// The installed package's command. With no arguments it serves.
import { join } from 'node:path'

import { ROOT, findNode, nodeIsNewEnough, run } from './launcher.js'

const MAIN = join(ROOT, 'apps/server/dist/cli/main.js')

if (process.argv.length === 2) process.argv.push('serve')
if (nodeIsNewEnough) await import(MAIN)
else await run(await findNode(), [MAIN, ...process.argv.slice(2)])
