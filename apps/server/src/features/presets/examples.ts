import {
	createPreset,
	deletePreset,
	listPresets,
	setRoleDefaults,
	updatePreset
} from '@crime-watch/contract/presets'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

const body = { name: 'Secretary', permissions: ['meeting_manage' as const] }

async function aPreset(t: TestServer, { params, coordinator }: Cast) {
	const { id } = await t.call(coordinator, createPreset, { params, body })
	return { params: { ...params, presetId: id } }
}

export const examples = [
	example(listPresets),
	example(createPreset, (_, { params }) => ({ params, body })),
	example(updatePreset, async (t, cast) => ({
		...(await aPreset(t, cast)),
		body
	})),
	example(deletePreset, aPreset),
	example(setRoleDefaults, (_, { params }) => ({
		params,
		body: { member: [] }
	}))
]
