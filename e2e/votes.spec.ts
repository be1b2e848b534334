import { londonDay, shift } from '@crime-watch/contract/london'
import { castBallot, createVote, listVotes } from '@crime-watch/contract/votes'

import {
	button,
	field,
	fillIn,
	heading,
	reopen,
	tile
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { expectRedTile } from './support/tiles.ts'

const DAY_MS = 86_400_000

const typedDay = (days: number) =>
	londonDay(shift(new Date(), { days })).split('-').reverse().join('/')

test('acceptance 8: a vote with hidden results shows no tally until it closes', async ({
	cast,
	phoneOf,
	server
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const { coordinator, params } = scheme
	const member = await cast.member(scheme, 'Ben Cole')
	const question = 'Which radios should we buy?'

	const ann = await phoneOf(coordinator)
	await tile(ann, 'Votes').click()
	await button(ann, 'Open a vote').click()
	for (let boxes = 2; boxes < 6; boxes++)
		await button(ann, 'Add an option').click()
	await expect(
		ann.getByText('A vote can have no more than 6 options.')
	).toBeVisible()
	for (const last of [6, 5, 4])
		await button(ann, `Remove option ${last}`).click()
	await fillIn(ann, {
		Question: question,
		'Option 1': 'Digital',
		'Option 2': 'Analogue',
		'Option 3': 'Keep the old ones',
		'Closes, date': typedDay(-1),
		'Closes, time': '18:00'
	})
	await ann.getByRole('switch', { name: /Hide results/ }).click()
	await button(ann, 'Open the vote').click()
	await expect(
		ann.getByText('Choose a closing time in the future.')
	).toBeVisible()
	await expect(field(ann, 'Option 3')).toHaveValue('Keep the old ones')
	await checkScreen(ann, 'vote-form')
	await fillIn(ann, { 'Closes, date': typedDay(1) })
	await button(ann, 'Open the vote').click()
	await expect(heading(ann, question)).toBeVisible()

	const [vote] = (await coordinator.call(listVotes, { params })).items
	await coordinator.call(castBallot, {
		params: { ...params, voteId: vote.id },
		body: { option: 0 }
	})
	await coordinator.call(createVote, {
		params,
		body: {
			question: 'Should we meet on Tuesdays?',
			options: ['Yes', 'No'],
			closesAt: shift(new Date(), { days: 9 })
		}
	})

	const ben = await phoneOf(member)
	await expectRedTile(ben, 'Votes', 2)
	await tile(ben, 'Votes').click()
	await expect(ben.getByText('Not voted yet')).toHaveCount(2)
	await checkScreen(ben, 'votes')
	await ben.getByRole('button', { name: question }).click()
	await ben.getByRole('radio', { name: 'Analogue' }).click()
	await button(ben, 'Cast my vote').click()
	await expect(
		ben.getByRole('radio', { name: 'Analogue Your vote' })
	).toBeChecked()
	await ben.getByRole('radio', { name: 'Digital' }).click()
	await ben.context().setOffline(true)
	await expect(ben.getByText('This needs a connection.')).toBeVisible()
	await ben.context().setOffline(false)
	await button(ben, 'Change my vote').click()
	await expect(
		ben.getByRole('radio', { name: 'Digital Your vote' })
	).toBeChecked()
	for (const page of [ann, ben]) {
		await expect(page.getByText(/results are hidden/)).toBeVisible()
		await expect(page.getByText(/\d votes?/)).toBeHidden()
	}
	await checkScreen(ben, 'vote-open')

	await server.advance(3 * DAY_MS)
	await server.drain()
	await reopen(ben, member, `/app/schemes/${scheme.id}/votes/${vote.id}`)
	await expect(ben.getByText('Most votes: Digital').last()).toBeVisible()
	await expect(ben.getByRole('listitem')).toHaveText([
		'Digital2 votes (100%)',
		'Analogue0 votes (0%)',
		'Keep the old ones0 votes (0%)'
	])
	await checkScreen(ben, 'vote-closed')
})
