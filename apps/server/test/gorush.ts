import fastify from 'fastify'

export interface RelayedPush {
	notif_id?: string
	tokens: string[]
	platform: number
	topic?: string
	title?: string
	message?: string
	collapse_id?: string
	data: Record<string, unknown>
}

const MAX_NOTIFICATION = 100
const PLATFORMS: Record<number, string> = { 1: 'ios', 2: 'android' }

const masked = (token: string) =>
	`${'*'.repeat(10)}${token.slice(10, -10)}${'*'.repeat(10)}`

/**
 * A stand-in for Gorush on loopback, with its default settings but `sync: true`.
 * Its refusals and replies follow router/server.go and logx/log.go there.
 */
export async function startGorush() {
	const relay = {
		url: '',
		/** With Gorush's default, false, a reply never reports a failure. */
		sync: true,
		down: false,
		/** What Apple or Google answers for a token. */
		errors: new Map<string, string>(),
		batchSizes: [] as number[],
		delivered: [] as RelayedPush[],
		to: (token: string) =>
			relay.delivered.filter(push => push.tokens.includes(token)),
		close: () => http.close()
	}

	function whyRefused(pushes: RelayedPush[] | undefined) {
		if (!pushes) return 'Missing notifications field.'
		if (pushes.length === 0) return 'Notifications field is empty.'
		if (pushes.length > MAX_NOTIFICATION)
			return `Number of notifications(${pushes.length}) over limit(${MAX_NOTIFICATION})`
	}

	function deliver(push: RelayedPush) {
		return push.tokens.flatMap(token => {
			const error = relay.errors.get(token)
			if (!error) relay.delivered.push({ ...push, tokens: [token] })
			if (!error || !relay.sync) return []
			return {
				notif_id: push.notif_id,
				type: 'failed-push',
				platform: PLATFORMS[push.platform],
				token: masked(token),
				message: push.message ?? '',
				error
			}
		})
	}

	const http = fastify({ forceCloseConnections: true })
	http.post<{ Body: { notifications?: RelayedPush[] } }>(
		'/api/push',
		async ({ body: { notifications } }, reply) => {
			if (relay.down) return reply.code(502).send('Bad Gateway')
			const message = whyRefused(notifications)
			if (message) return reply.code(400).send({ code: 400, message })
			const known = notifications!.filter(
				push => PLATFORMS[push.platform]
			)
			relay.batchSizes.push(notifications!.length)
			return {
				success: 'ok',
				counts: known.flatMap(push => push.tokens).length,
				logs: known.flatMap(deliver)
			}
		}
	)
	relay.url = await http.listen({ host: '127.0.0.1', port: 0 })
	return relay
}
