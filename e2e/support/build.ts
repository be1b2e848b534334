import { execFileSync } from 'node:child_process'
import { join } from 'node:path'

import { ROOT } from '../../scripts/paths.ts'

export default function buildWebApp(): void {
	execFileSync(process.execPath, [join(ROOT, 'scripts/build-web.ts')], {
		stdio: 'inherit'
	})
}
