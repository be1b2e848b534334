import { strFromU8, unzipSync } from 'fflate'
import { readFile } from 'node:fs/promises'

import { requestDeletion } from '@crime-watch/contract/erasure'

import { button, fillIn, reopen, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a member takes their data, asks for deletion and is erased', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const ben = await cast.member(scheme, 'Ben Cole')
	const [ann, his] = await Promise.all([
		phoneOf(scheme.coordinator),
		phoneOf(ben)
	])
	await reopen(his, ben, '/app/profile/data')
	await expect(button(his, 'Delete my account')).toBeVisible()
	await checkScreen(his, 'my-data')

	await button(his, 'Download my data').click()
	const saved = his.waitForEvent('download')
	await button(his, 'Allow').click()
	const archive = unzipSync(await readFile(await (await saved).path()))
	const data = JSON.parse(strFromU8(archive['my-data.json']))
	expect(data.account.email).toBe(ben.email)

	await button(his, 'Delete my account').click()
	await fillIn(his, { Password: ben.password })
	await checkScreen(his, 'my-data-ask')
	await button(his, 'Request deletion').click()
	await expect(his.getByText('Waiting for a Coordinator')).toBeVisible()
	await checkScreen(his, 'my-data-waiting')
	await button(his, 'Keep my account').click()
	await expect(button(his, 'Delete my account')).toBeVisible()

	await ben.call(requestDeletion, { body: { password: ben.password } })
	await tile(ann, 'Members').click()
	await ann.getByRole('tab', { name: /^Manage/ }).click()
	await ann.getByRole('button', { name: /^Deletion requests/ }).click()
	await expect(button(ann, 'Confirm deletion')).toBeVisible()
	await checkScreen(ann, 'deletions')
	await button(ann, 'Back').click()
	await ann.getByRole('tab', { name: 'People' }).click()
	await ann.getByRole('button', { name: /^Ben Cole/ }).click()
	await button(ann, 'See the request').click()
	await button(ann, 'Confirm deletion').click()
	await button(ann, 'Confirm').click()
	await expect(ann.getByText('No requests waiting')).toBeVisible()
	await expect(button(his, 'Sign in')).toBeVisible()
})
