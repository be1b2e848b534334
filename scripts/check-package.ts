// Installs the package outside the checkout, from a tarball and from git, and
// uses each as an operator and two people would.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, globSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { listMembers } from '@crime-watch/contract/members'

import { startLiveServer } from '../e2e/support/live-server.ts'
import { exitOnSignal } from './exit-on-signal.ts'
import { ROOT } from './paths.ts'

exitOnSignal()
const scratch = mkdtempSync(join(tmpdir(), 'crime-watch-package-'))
process.once('exit', () => rmSync(scratch, { recursive: true }))

function say(cwd: string, program: string, ...args: string[]): string {
	return execFileSync(program, args, {
		cwd,
		encoding: 'utf8',
		stdio: ['ignore', 'pipe', 'inherit']
	}).trim()
}

function tarball(): string {
	const name = say(ROOT, 'npm', 'pack', '-s', '--pack-destination', scratch)
	return join(scratch, name)
}

/** A repository of the files as they are now, committed or not. */
function gitUrl(): string {
	const repository = join(scratch, 'repository')
	const git = (...args: string[]) =>
		say(ROOT, 'git', `--git-dir=${repository}`, '--work-tree=.', ...args)
	say(ROOT, 'git', 'init', '-q', '--bare', repository)
	git('add', '--all')
	git(
		'-c',
		'user.name=Check',
		'-c',
		'user.email=check@example.com',
		'commit',
		'-qm',
		'Check'
	)
	return `git+file://${repository}`
}

async function useInstalled(name: string, source: string): Promise<void> {
	const folder = join(scratch, name)
	mkdirSync(folder)
	say(
		folder,
		'npm',
		'install',
		'--prefix=.',
		'--prefer-offline',
		'--loglevel=error',
		'--no-audit',
		source
	)
	assert.ok(!existsSync(join(folder, 'node_modules/expo')), 'Expo came too.')
	assert.deepEqual(
		globSync('apps/server/dist/**/{demo,driver,examples.js,*.test.js}', {
			cwd: join(folder, 'node_modules/crime-watch')
		}),
		[]
	)

	const program = join(folder, 'node_modules/.bin/crime-watch')
	assert.match(say(folder, program, '--help'), /verify-scheme/)

	process.chdir(folder)
	const server = await startLiveServer(
		{ DATA_DIR: 'data' },
		{ plainHttp: true, program }
	)
	const { cast, url } = server
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const ben = await cast.member(scheme, 'Ben Cole')
	const members = await ben.call(listMembers, { params: scheme.params })
	assert.equal(members.items.length, 2)
	assert.match(await server.admin('verify-scheme', scheme.slug), /verified/)

	const app = await (await fetch(`${url}/app`)).text()
	const [, script] = /<script src="([^"]+)"/.exec(app) ?? []
	assert.equal((await fetch(url + script)).status, 200)
	assert.match(await (await fetch(`${url}/s/nowhere`)).text(), /<h1/)
	await server.process.stop()
	console.log(`ok: installed from ${name}`)
}

await useInstalled('tarball', tarball())
await useInstalled('git', gitUrl())
