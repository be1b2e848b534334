import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { rm, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'

import { createPost, listPosts } from '@crime-watch/contract/posts'
import { listActivity } from '@crime-watch/contract/reports'

import { onPostgres } from '#test/database'
import { freshFolder } from '#test/platform'

import { startLiveServer } from '../../../e2e/support/live-server.ts'
import { uploadAs } from '../src/cli/driver/uploads.ts'

const PRIVATELY = ['--map-root-user', '--mount']
const MOUNT = 'mount -t tmpfs -o size=200m tmpfs "$0"'
const mayMount =
	spawnSync('unshare', [...PRIVATELY, 'sh', '-c', MOUNT, '/tmp']).status === 0

/** A small file system that exists only for as long as the process that holds it. */
async function smallDisk() {
	const folder = await freshFolder()
	const script = `${MOUNT} && echo mounted && exec cat`
	const holder = spawn('unshare', [...PRIVATELY, 'sh', '-c', script, folder])
	onTestFinished(() => void holder.stdin.end())
	await once(holder.stdout, 'data')
	return `/proc/${holder.pid}/root${folder}`
}

test.runIf(mayMount && !onPostgres)(
	'a disk that really fills refuses writes clearly, and loses nothing',
	{ timeout: 120_000 },
	async () => {
		const disk = await smallDisk()
		const server = await startLiveServer({ DATA_DIR: join(disk, 'data') })
		onTestFinished(() => server.process.stop('SIGKILL'))
		const ann = await server.cast.person('Ann Reed')
		const { params } = await server.cast.scheme(ann, 'Mill Shops')
		const saved = []
		async function post() {
			const body = {
				title: 'Doors',
				body: 'Watch the yard. '.repeat(100)
			}
			saved.push((await ann.call(createPost, { params, body })).id)
		}
		await post()

		const ballast = join(disk, 'ballast')
		const { bavail, bsize } = await statfs(disk)
		await writeFile(ballast, Buffer.alloc(bavail * bsize))
		const refused = { status: 507, code: 'disk_full' }
		await expect(
			uploadAs(ann, params.schemeId, {
				name: 'Rota.txt',
				bytes: Buffer.alloc(100_000, 'a')
			})
		).rejects.toMatchObject(refused)
		// Pages that the database already holds take a few more.
		await expect(async () => {
			while (saved.length < 150) await post()
		}).rejects.toMatchObject(refused)

		await rm(ballast)
		await post()
		await server.process.stop('SIGKILL')
		await server.start()
		const query = { limit: 200 }
		const posts = await ann.call(listPosts, { params, query })
		expect(posts.items.map(({ id }) => id).sort()).toEqual(saved.sort())
		const log = await ann.call(listActivity, { params, query })
		expect(
			log.items.filter(row => row.action === 'post.created')
		).toHaveLength(saved.length)
	}
)
