import { checkRows, previewList } from '@crime-watch/contract/contact-lists'
import { likelyMeant } from '@crime-watch/contract/email-slips'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { type Verdict, judgeRows, loadInviter } from '#features/invites'

import { loadHistory } from './history.ts'
import { clip } from './limits.ts'
import { readList } from './read.ts'

function slipIn({ email, outcome }: Verdict): string | null {
	const meant = outcome === 'new' && likelyMeant(email)
	return meant ? `Did you mean ${meant}?` : null
}

export const feature: Feature = {
	endpoints: [
		answers(previewList, async ({ db, now, standing, query, body }) => {
			const inviter = await loadInviter(db, standing)
			const { contacts, ...reading } = await readList(body, query)
			const rows = contacts.map(contact => ({
				...contact,
				email: clip(contact.email),
				name: clip(contact.name),
				premises: clip(contact.premises)
			}))
			const verdicts = await judgeRows(db, inviter, rows, now)
			const history = await loadHistory(db, inviter)
			const items = rows.map(({ line, remark }, index) => {
				const verdict = verdicts[index] as Verdict
				const past =
					verdict.outcome === 'new' && history.get(verdict.email)
				return {
					...verdict,
					line,
					remark:
						[slipIn(verdict), past, remark]
							.filter(Boolean)
							.join(' ') || null
				}
			})
			return { items, ...reading }
		}),

		answers(checkRows, async ({ db, now, standing, body }) => ({
			items: await judgeRows(
				db,
				await loadInviter(db, standing),
				body.items,
				now
			)
		}))
	]
}
