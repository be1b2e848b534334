import { useState } from 'react'

import { type PreviewRow, checkRows } from '@crime-watch/contract/contact-lists'
import { type InviteRow, inviteInBulk } from '@crime-watch/contract/invites'

import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import type { DraftRow } from './draft'

const BATCH = 250

export interface Draft {
	rows: DraftRow[]
	/** While a change is being judged or the list is being sent, it takes no other. */
	busy: boolean
	/** Whether a row has been fixed or dropped. */
	edited: boolean
	progress: { done: number; total: number } | null
	change: (id: string, changes: Partial<DraftRow>) => Promise<void>
	send: () => Promise<void>
}

function toSend({ email, name, role, premises }: DraftRow): InviteRow {
	return { email, name, role, premises }
}

/** The rows, with those that were sent to the server updated by its answers. */
function answered(
	rows: DraftRow[],
	asked: DraftRow[],
	answers: Partial<DraftRow>[]
): DraftRow[] {
	const byId = new Map(asked.map(({ id }, index) => [id, answers[index]]))
	return rows.map(row => ({ ...row, ...byId.get(row.id) }))
}

export function useDraft(items: PreviewRow[]): Draft {
	const params = { schemeId: useScheme().schemeId }
	const [check, checking] = useWrite(checkRows)
	const [invite] = useWrite(inviteInBulk)
	const [progress, setProgress] = useState<Draft['progress']>(null)
	const [edited, setEdited] = useState(false)
	const [rows, setRows] = useState<DraftRow[]>(() =>
		items.map((row, index) => ({ ...row, id: String(index) }))
	)

	// All are judged again, since one change can make or unmake a duplicate.
	async function change(
		id: string,
		changes: Partial<DraftRow>
	): Promise<void> {
		const changed = rows.map(row =>
			row.id === id ? { ...row, ...changes } : row
		)
		const open = changed.filter(
			({ outcome }) => outcome !== 'sent' && outcome !== 'dropped'
		)
		const reply = await check({ params, body: { items: open.map(toSend) } })
		setRows(answered(changed, open, reply.items))
		setEdited(true)
	}

	async function send(): Promise<void> {
		const fresh = rows.filter(row => row.outcome === 'new')
		try {
			for (let done = 0; done < fresh.length; done += BATCH) {
				setProgress({ done, total: fresh.length })
				const batch = fresh.slice(done, done + BATCH)
				const reply = await invite({
					params,
					body: { items: batch.map(toSend) }
				})
				const answers = reply.items.map(
					({ outcome, reason }): Partial<DraftRow> => ({
						outcome: outcome === 'new' ? 'sent' : outcome,
						reason,
						remark: null
					})
				)
				setRows(current => answered(current, batch, answers))
			}
		} finally {
			setProgress(null)
		}
	}

	return {
		rows,
		busy: checking.busy || !!progress,
		edited,
		progress,
		change,
		send
	}
}
