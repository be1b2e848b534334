import {
	answerHandoverRequest,
	listHandovers,
	trustOrganisation
} from '@crime-watch/contract/handovers'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { type Cast, type TestPerson, castOf, newPerson } from './cast.ts'
import { newForce, requestIn } from './organisations.ts'
import type { TestServer } from './server.ts'

export function handoverSteps(t: TestServer) {
	return {
		/** A scheme whose Authority is in a force, with a colleague who could take over. */
		async posting({ trusted = false } = {}) {
			const cast = await castOf(t)
			const successor = await newPerson(t)
			const force = await newForce(t, cast.authority, successor)
			if (trusted)
				await t.call(cast.coordinator, trustOrganisation, {
					params: { ...cast.params, ...force.params },
					body: { trusted }
				})
			return { cast, force, successor, officer: cast.authority }
		},
		answer: async (cast: Cast, approve = true) =>
			t.send(cast.coordinator, answerHandoverRequest, {
				params: {
					...cast.params,
					requestId: (await requestIn(t, cast))?.id ?? 'none'
				},
				body: { approve }
			}),
		/** The membership, while it gives access. */
		placeOf: async (who: TestPerson, { schemeId }: Cast) =>
			(await t.call(who, listMySchemes)).items.find(
				one => one.scheme.id === schemeId && !one.barrier
			)?.membership,
		/** Each scheme's state in the person's latest handover. */
		progress: async (who: TestPerson) =>
			(await t.call(who, listHandovers)).items[0]?.schemes.map(
				part => part.state
			)
	}
}
