import { sql } from 'kysely'
import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'

import { updateProfile } from '@crime-watch/contract/account'
import { signUp, verifyEmail } from '@crime-watch/contract/auth'
import { askListedScheme, setListing } from '@crime-watch/contract/directory'
import { confirmDeletion, requestDeletion } from '@crime-watch/contract/erasure'
import { startHandover } from '@crime-watch/contract/handovers'
import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import {
	answerMeeting,
	createMeeting,
	getMeeting
} from '@crime-watch/contract/meetings'
import { updateMember } from '@crime-watch/contract/members'
import { FORMER_MEMBER } from '@crime-watch/contract/people'
import { createPost, listPosts } from '@crime-watch/contract/posts'
import { saveDeviceToken } from '@crime-watch/contract/push'
import { listActivity } from '@crime-watch/contract/reports'
import { castBallot, createVote, getVote } from '@crime-watch/contract/votes'

import { PASSWORD, castOf, emailedCode } from '#test/cast'
import { say, startChat } from '#test/chat'
import { addEntry, addIncident } from '#test/gallery'
import { inviteTo, newBusiness, plan } from '#test/organisations'
import { startTestServer } from '#test/server'
import { aPhoto, isStored, upload } from '#test/uploads'

import { meetingAt } from '../meetings/examples.ts'
import { radioVote } from '../votes/examples.ts'

const t = await startTestServer()

const NAME = 'Zephyrine Quillfeather'
const EMAIL = 'zq.private@example.com'
const PERSONAL = /zephyrine|quillfeather|zq\.private/i

/** Every table that has a matching row, the job queue's among them. */
async function tablesWith(pattern) {
	const { rows: tables } = await sql`
		select schemaname, tablename from pg_tables
		where schemaname not in ('pg_catalog', 'information_schema')`.execute(t.db)
	expect(tables).toContainEqual({ schemaname: 'pgboss', tablename: 'job' })
	const holding = []
	for (const { schemaname, tablename } of tables) {
		const { rows } = await sql`
			select 1 from ${sql.id(schemaname, tablename)} as whole
			where whole::text ~* ${pattern} limit 1`.execute(t.db)
		if (rows.length > 0) holding.push(tablename)
	}
	return holding
}

/** The embedded database's own pages are searched as tables instead. */
function filesWith(pattern) {
	return readdirSync(t.server.config.dataDir, {
		recursive: true,
		withFileTypes: true
	})
		.filter(entry => entry.isFile())
		.map(entry => join(entry.parentPath, entry.name))
		.filter(
			path => !path.startsWith(join(t.server.config.dataDir, 'database'))
		)
		.filter(path => pattern.test(path + readFileSync(path, 'latin1')))
}

test('nothing of an erased person is left in any table, file or queued job', async () => {
	const { coordinator, params } = await castOf(t)
	const other = await castOf(t, 'Harbour Pubs')
	const invitation = {
		email: EMAIL,
		name: NAME,
		role: 'member',
		note: `Welcome, ${NAME}`
	}
	await t.call(other.coordinator, createInvite, {
		params: other.params,
		body: invitation
	})
	const { code } = await t.call(coordinator, createInvite, {
		params,
		body: invitation
	})
	const zeph = await t.call(null, signUp, {
		body: {
			email: EMAIL,
			displayName: NAME,
			password: PASSWORD,
			deviceName: 'Zephyrine’s phone'
		}
	})
	await t.call(zeph, verifyEmail, {
		body: { code: await emailedCode(t, EMAIL) }
	})
	const { membership } = await t.call(zeph, redeemInvite, { body: { code } })
	const hers = { ...params, membershipId: membership.id }
	const photo = await upload(t, zeph, null, await aPhoto('Zephyrine.jpg'))
	await t.call(zeph, saveDeviceToken, {
		body: { token: 'zephyrine-phone-token', platform: 'ios' }
	})
	await t.call(zeph, updateProfile, {
		body: { photoId: photo.id, premises: 'Quillfeather Books' }
	})
	await t.call(zeph, createPost, {
		params,
		body: { title: 'Radio check', body: 'At ten.' }
	})
	await t.call(other.coordinator, setListing, {
		params: other.params,
		body: { listed: true }
	})
	await t.call(zeph, askListedScheme, {
		params: other.params,
		body: { premises: 'Quillfeather Books' }
	})
	const entry = await addEntry(t, zeph, params.schemeId)
	await addIncident(t, zeph, params.schemeId, { galleryEntryId: entry.id })
	const meeting = await t.call(coordinator, createMeeting, {
		params,
		body: meetingAt('2999-01-01T10:00:00Z')
	})
	const vote = await t.call(coordinator, createVote, {
		params,
		body: radioVote(t)
	})
	const diary = {
		params: { ...params, meetingId: meeting.id, voteId: vote.id }
	}
	await t.call(zeph, answerMeeting, { ...diary, body: { rsvp: 'yes' } })
	await t.call(zeph, castBallot, { ...diary, body: { option: 1 } })
	await inviteTo(t, await newBusiness(t, coordinator), {
		...zeph,
		email: EMAIL
	})
	await t.call(
		other.member,
		startHandover,
		plan(t, { email: EMAIL }, [other])
	)
	const chat = await startChat(t, params.schemeId, 'direct', coordinator, {
		...zeph,
		id: zeph.user.id
	})
	await say(t, zeph, chat, `This is ${NAME}.`)
	await t.call(coordinator, updateMember, {
		params: hers,
		body: { status: 'suspended', reason: `${NAME} is away.` }
	})
	await t.call(zeph, requestDeletion, { body: { password: PASSWORD } })

	expect(await tablesWith(PERSONAL.source)).toEqual(
		expect.arrayContaining([
			'users',
			'sessions',
			'invites',
			'joinRequests',
			'memberships',
			'notices',
			'handovers',
			'organisationInvitations',
			'messages',
			'attachments'
		])
	)
	expect(filesWith(PERSONAL)).not.toEqual([])
	expect(filesWith(new RegExp(photo.id))).not.toEqual([])

	await t.call(coordinator, confirmDeletion, { params: hers })

	expect(await tablesWith(PERSONAL.source), 'with jobs still queued').toEqual(
		[]
	)
	expect(await isStored(t, photo.id)).toBe(false)
	expect(await tablesWith(PERSONAL.source), 'once they have run').toEqual([])
	expect(filesWith(PERSONAL)).toEqual([])
	expect(filesWith(new RegExp(photo.id))).toEqual([])
	expect(
		(await t.call(coordinator, listPosts, { params })).items
	).toMatchObject([
		{
			title: 'Radio check',
			author: { displayName: FORMER_MEMBER, photoId: null }
		}
	])
	expect((await t.call(coordinator, getMeeting, diary)).rsvps).toEqual({})
	expect((await t.call(coordinator, getVote, diary)).tally).toEqual([0, 1, 0])
	expect(await tablesWith(zeph.user.id)).not.toContain('ballots')
	const query = { type: 'meeting', userId: zeph.user.id }
	expect(
		(await t.call(coordinator, listActivity, { params, query })).items
	).toMatchObject([{ actorName: FORMER_MEMBER }])
	const again = await t.call(null, signUp, {
		body: { email: EMAIL, displayName: NAME, password: PASSWORD }
	})
	expect(again.user.id).not.toBe(zeph.user.id)
})
