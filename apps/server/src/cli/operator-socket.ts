import { once } from 'node:events'
import { chmod, mkdtemp, rm, symlink } from 'node:fs/promises'
import { type Socket, connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'

import { hasCode, makeFolder } from '#platform/disk'

export interface Outcome {
	ok: boolean
	message: string
}

const SOCKET = 'socket'
const folderIn = (dataDir: string) => join(dataDir, 'operator')

/** A socket's path is limited to about 100 bytes, and DATA_DIR is not. */
async function byShortPath<T>(
	dataDir: string,
	use: (path: string) => Promise<T>
): Promise<T> {
	const temporary = await mkdtemp(join(tmpdir(), 'cw-'))
	try {
		await symlink(folderIn(dataDir), join(temporary, 'to'))
		return await use(join(temporary, 'to', SOCKET))
	} finally {
		await rm(temporary, { recursive: true })
	}
}

/** Call only while holding the data folder's lock. */
export async function listenForOperator(
	dataDir: string,
	run: (args: string[]) => Promise<string>
): Promise<{ close(): Promise<void> }> {
	const folder = folderIn(dataDir)
	await rm(folder, { recursive: true, force: true })
	await makeFolder(folder)

	async function answer(socket: Socket): Promise<Outcome> {
		try {
			const request = await text(
				socket.iterator({ destroyOnReturn: false })
			)
			return {
				ok: true,
				message: await run(JSON.parse(request) as string[])
			}
		} catch (error) {
			return { ok: false, message: (error as Error).message }
		}
	}

	const server = createServer({ allowHalfOpen: true }, socket => {
		// The operator may give up waiting, which must not stop the server.
		socket.on('error', () => {})
		void answer(socket).then(outcome => socket.end(JSON.stringify(outcome)))
	})
	await byShortPath(dataDir, path => once(server.listen(path), 'listening'))
	await chmod(join(folder, SOCKET), 0o600)

	return {
		async close() {
			await once(server.close(), 'close')
			await rm(folder, { recursive: true, force: true })
		}
	}
}

/** Resolves to null where no server is listening. */
export function askServer(
	dataDir: string,
	args: string[]
): Promise<Outcome | null> {
	return byShortPath(dataDir, async path => {
		const socket = connect(path)
		try {
			await once(socket, 'connect')
		} catch (error) {
			if (hasCode(error, 'ENOENT', 'ECONNREFUSED')) return null
			throw error
		}
		const reply = await text(socket.end(JSON.stringify(args)))
		if (!reply)
			throw new Error('The server stopped before it could answer.')
		return JSON.parse(reply) as Outcome
	})
}
