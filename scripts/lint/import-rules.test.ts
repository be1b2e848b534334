import { ESLint } from 'eslint'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import typescript from 'typescript-eslint'
import { afterAll, expect, test } from 'vitest'

import config from '../../eslint.config.js'

const root = mkdtempSync(join(tmpdir(), 'import-rules-'))
afterAll(() => rmSync(root, { recursive: true }))

const SERVER = 'apps/server/src'
const APP = 'apps/mobile/app'

for (const [file, specifier] of [
	['features/posts/index.ts', '#features/files'],
	['features/files/links.ts', '#features/members']
]) {
	const path = join(root, SERVER, file)
	mkdirSync(dirname(path), { recursive: true })
	writeFileSync(path, `import '${specifier}'`)
}

const eslint = new ESLint({
	cwd: root,
	overrideConfigFile: true,
	baseConfig: [...config, typescript.configs.disableTypeChecked]
})

async function complaints(filePath, specifier) {
	const [result] = await eslint.lintText(`import '${specifier}'`, {
		filePath
	})
	return result.messages.map(({ message }) => message).join('\n')
}

test.each([
	[`${SERVER}/platform/mail/a.ts`, '#access/write', 'above it'],
	[`${SERVER}/platform/mail/a.ts`, '../../access/write.ts', 'above it'],
	[`${SERVER}/access/a.ts`, '#features/posts', 'above it'],
	[`${SERVER}/features/posts/a.ts`, '#views/counts', 'above it'],
	[`${SERVER}/views/counts/a.ts`, '../../app.ts', 'above it'],
	[`${SERVER}/cli/a.ts`, '#test/clock', 'above it'],
	[`${SERVER}/features/posts/a.ts`, '../files/links.ts', '#features/files'],
	[
		`${SERVER}/views/counts/a.ts`,
		'../../features/posts/a.ts',
		'#features/posts'
	],
	[
		`${SERVER}/features/members/a.ts`,
		'#features/posts',
		'features/members → features/posts → features/files → features/members'
	],
	['packages/contract/src/a.ts', 'node:fs', 'no I/O'],
	['packages/contract/src/a.ts', '../../../apps/server/src/app.ts', 'no I/O'],
	[`${APP}/components/ui/A.tsx`, 'lucide-react-native', 'barrel'],
	[`${APP}/hooks/a.ts`, '@crime-watch/server/app', 'contract'],
	[`${APP}/components/ui/A.web.tsx`, 'react', 'app/services']
])('%s may not import %s', async (file, specifier, reason) => {
	expect(await complaints(file, specifier)).toContain(reason)
})

test.each([
	[`${SERVER}/cli/a.ts`, '../app.ts'],
	[`${SERVER}/views/counts/a.ts`, '#features/posts'],
	[`${SERVER}/features/posts/a.ts`, '#features/members'],
	[`${SERVER}/features/posts/a.ts`, './b.ts'],
	[`${SERVER}/features/posts/a.test.ts`, '#test/clock'],
	[`${SERVER}/platform/a.ts`, '@crime-watch/contract/theme'],
	['packages/contract/src/a.ts', 'zod'],
	[`${APP}/components/ui/A.tsx`, 'lucide-react-native/icons/bell'],
	[`${APP}/services/a.web.ts`, 'idb-keyval']
])('%s may import %s', async (file, specifier) => {
	expect(await complaints(file, specifier)).toBe('')
})
