import type { PickedFile } from '@/services/files/file.types'
import { sealedFiles } from '@/services/files/sealed-files.service'
import { exclusively } from '@/services/storage/exclusive.service'
import { vault } from '@/services/storage/vault.service'
import {
	type Queued,
	type QueuedFile,
	itemDropped,
	itemKept,
	itemsRead
} from '@/store/outbox/outbox.slice'
import { outboxStore } from '@/store/outbox/outbox.store'

// The vault is the queue, shared by every tab. The store only mirrors it.

const OUTBOX = 'outbox'
const PREFIX = `${OUTBOX}:`
const files = sealedFiles(OUTBOX)

/** Unsent words cannot be fetched again, so whoever raises this converts older items in `readItem`. */
const QUEUE_VERSION = 1

interface Stored {
	version: number
	item: Queued
}

/** A newer release's item is left as it is, for that release to send. */
async function readItem(clientId: string): Promise<Queued | null> {
	const text = await vault.getItem(PREFIX + clientId)
	if (text === null) return null
	const { version, item } = JSON.parse(text) as Stored
	return version <= QUEUE_VERSION ? item : null
}

async function readItems(): Promise<Queued[]> {
	const names = await vault.names(PREFIX)
	const items = await Promise.all(
		names.map(name => readItem(name.slice(PREFIX.length)))
	)
	return items.filter(item => item !== null).sort((a, b) => a.place - b.place)
}

async function writeItem(item: Queued): Promise<void> {
	const stored: Stored = { version: QUEUE_VERSION, item }
	await vault.setItem(PREFIX + item.clientId, JSON.stringify(stored))
	// A closed vault keeps nothing, and says nothing.
	if (!(await readItem(item.clientId)))
		throw new Error('Sign in again to carry on.')
	outboxStore.dispatch(itemKept(item))
}

/** Takes up what is stored, and deletes any file that no item names. */
export function loadQueue(): Promise<void> {
	return exclusively(OUTBOX, async () => {
		const items = await readItems()
		outboxStore.dispatch(itemsRead(items))
		// An item that was not read may name any of them.
		if (items.length < (await vault.names(PREFIX)).length) return
		const named = items.flatMap(item => item.files.map(file => file.id))
		await files.keepOnly(id => named.includes(id))
	})
}

export function addItem(
	item: Omit<Queued, 'place' | 'files'>,
	picked: PickedFile[]
): Promise<void> {
	return exclusively(OUTBOX, async () => {
		for (const { id, bytes } of picked) await files.put(id, bytes)
		const last = outboxStore.getState().items.at(-1)
		await writeItem({
			...item,
			place: Math.max(Date.now(), (last?.place ?? 0) + 1),
			files: picked.map(({ bytes, ...file }) => ({
				...file,
				sizeBytes: bytes.length
			}))
		})
	})
}

/** The item as it is stored now, or null if another tab has sent or discarded it. */
export async function currentItem(clientId: string): Promise<Queued | null> {
	const item = await readItem(clientId)
	outboxStore.dispatch(item ? itemKept(item) : itemDropped(clientId))
	return item
}

export function amendItem(
	clientId: string,
	edit: Partial<Queued>
): Promise<void> {
	return exclusively(OUTBOX, async () => {
		const item = await readItem(clientId)
		if (item) await writeItem({ ...item, ...edit })
	})
}

export function eraseItem(item: Queued<unknown>): Promise<void> {
	return exclusively(OUTBOX, async () => {
		await vault.removeItem(PREFIX + item.clientId)
		for (const { id } of item.files) await files.remove(id)
	})
}

export async function openQueuedFile(
	file: QueuedFile
): Promise<PickedFile | null> {
	const bytes = await files.get(file.id)
	return bytes && { ...file, bytes }
}
