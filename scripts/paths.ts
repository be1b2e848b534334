import { dirname, join } from 'node:path'

export const ROOT = dirname(import.meta.dirname)
export const MOBILE = join(ROOT, 'apps/mobile')
export const SERVER_MAIN = join(ROOT, 'apps/server/src/cli/main.ts')

/** The command that an installed package provides. */
export function bin(name: string): string {
	return join(ROOT, 'node_modules/.bin', name)
}
