import type { FastifyInstance } from 'fastify'

import type { Config } from '#platform/config'

const PATHS = ['/join/*', '/app/*']

/** Lets the operator's own build of the app open this server's links. Until it is named, no app may. */
export function serveAppLinks(
	http: FastifyInstance,
	{ appId, appleTeamId, androidCerts }: Config['appLinks']
): void {
	const apple = appId &&
		appleTeamId && {
			appIDs: [`${appleTeamId}.${appId}`],
			components: PATHS.map(path => ({ '/': path }))
		}
	const android = appId &&
		androidCerts && {
			relation: ['delegate_permission/common.handle_all_urls'],
			target: {
				namespace: 'android_app',
				package_name: appId,
				sha256_cert_fingerprints: androidCerts
			}
		}
	http.get('/.well-known/apple-app-site-association', () => ({
		applinks: { details: apple ? [apple] : [] }
	}))
	http.get('/.well-known/assetlinks.json', () => (android ? [android] : []))
}
