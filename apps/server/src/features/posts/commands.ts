import { sql } from 'kysely'

import { sayDayAndTime } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import type { Command } from '#access/feature'
import { badField } from '#access/refusal'
import { OPERATOR, write } from '#access/write'

import { REPORTS_CLOSED, TAKEN_DOWN } from './activities.ts'
import { withdraw } from './withdraw.ts'

/** People's words, on one line and with nothing that a terminal would act on. */
function plain(text: string): string {
	return text.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ')
}

const listReports: Command = {
	name: 'list-reports',
	usage: 'list-reports',
	summary: 'List the posts that Coordinators have reported',
	async run({ db }) {
		const reports = await db
			.selectFrom('postReports as report')
			.innerJoin('posts', 'posts.id', 'report.postId')
			.innerJoin('schemes as origin', 'origin.id', 'posts.schemeId')
			.innerJoin('schemes as receiver', 'receiver.id', 'report.schemeId')
			.innerJoin('users as author', 'author.id', 'posts.authorId')
			.innerJoin('users as reporter', 'reporter.id', 'report.reportedBy')
			.selectAll('report')
			.select([
				'posts.audience',
				'posts.deletedAt',
				'origin.slug as origin',
				'receiver.slug as receiver',
				'author.displayName as author',
				'reporter.displayName as reporter'
			])
			.orderBy('report.postId')
			.orderBy('report.createdAt')
			.execute()
		const entries = reports.map(report =>
			[
				`Post ${report.postId}${report.deletedAt ? ' (no longer showing)' : ''}`,
				`From: ${report.author} of ${report.origin}, to ${report.audience} schemes`,
				`Title: ${report.title}`,
				`Message: ${report.body}`,
				`Reported: by ${report.reporter} of ${report.receiver}, ${sayDayAndTime(report.createdAt)}`,
				`Reason: ${report.reason}`
			]
				.map(plain)
				.join('\n  ')
		)
		return entries.join('\n\n') || 'No posts have been reported.'
	}
}

async function closeReports(change: Change, postId: string): Promise<void> {
	const reports = await change.trx
		.deleteFrom('postReports')
		.where('postId', '=', postId)
		.returning('schemeId')
		.execute()
	if (reports.length === 0)
		throw badField(
			'post',
			'No reported post has that id. list-reports shows them.'
		)
	for (const { schemeId } of reports)
		change.log(REPORTS_CLOSED, { schemeId, targetId: postId })
}

const dismissReports: Command = {
	name: 'dismiss-reports',
	usage: 'dismiss-reports POST_ID',
	summary: 'Close a post’s reports, and leave it as it is',
	async run(server, [postId = '']) {
		await write(server, OPERATOR, change => closeReports(change, postId))
		return 'Its reports are closed.'
	}
}

const takeDownPost: Command = {
	name: 'take-down-post',
	usage: 'take-down-post POST_ID',
	summary: 'Remove a reported post from every scheme, and close its reports',
	run: (server, [postId = '']) =>
		write(server, OPERATOR, async change => {
			await closeReports(change, postId)
			await withdraw(change, sql`posts.id = ${postId}`)
			const post = await change.trx
				.selectFrom('posts')
				.select(['schemeId', 'authorId as subjectId'])
				.where('id', '=', postId)
				.executeTakeFirstOrThrow()
			change.log(TAKEN_DOWN, { ...post, targetId: postId })
			return 'The post has been taken down everywhere.'
		})
}

export const commands: Command[] = [listReports, dismissReports, takeDownPost]
