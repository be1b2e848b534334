import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'

import { type Ability, RULES, may } from '@crime-watch/contract/policy'
import {
	PERMISSIONS,
	PERMISSION_WORDS,
	ROLES,
	type Role,
	STARTING_DEFAULTS,
	defaultPermissions
} from '@crime-watch/contract/roles'

const page = readFileSync(
	new URL('../../../docs/permissions.md', import.meta.url),
	'utf8'
)

/** The cells of the table under a heading, without its first two lines. */
function tableUnder(heading: string) {
	const section =
		page.split(/^## /m).find(part => part.startsWith(`${heading}\n`)) ?? ''
	const lines = section.split('\n').filter(line => line.startsWith('|'))
	return lines.slice(2).map(line =>
		line
			.split('|')
			.slice(1, -1)
			.map(cell => cell.trim())
	)
}

/** Found by asking the policy, not by reading its rules. */
function cellFor(role: Role, ability: Ability) {
	const holder = { role, permissions: [], advisersOnly: false }
	if (may(holder, ability))
		return may({ ...holder, advisersOnly: true }, ability)
			? 'Yes'
			: 'Unless advisers only'
	const key = PERMISSIONS.find(name =>
		may({ ...holder, permissions: [name] }, ability)
	)
	return key ? `With \`${key}\`` : 'No'
}

test('the table of who may do what agrees with the policy', () => {
	expect(tableUnder('Who may do what')).toEqual(
		(Object.keys(RULES) as Ability[]).map(ability => [
			RULES[ability].to,
			...ROLES.map(role => cellFor(role, ability))
		])
	)
})

test('the table of permissions agrees with what roles start with', () => {
	expect(tableUnder('What each role starts with')).toEqual(
		PERMISSIONS.map(name => [
			`\`${name}\``,
			PERMISSION_WORDS[name].label,
			...ROLES.map(role =>
				defaultPermissions(role, STARTING_DEFAULTS).includes(name)
					? 'Yes'
					: 'No'
			)
		])
	)
})
