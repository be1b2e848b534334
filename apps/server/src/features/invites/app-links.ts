import type { FastifyInstance } from 'fastify'

import type { Env } from '#platform/config'

const PATHS = ['/join/*', '/app/*']

/** Lets the operator's own build of the app open this server's links. Until it is named, no app may. */
export function serveAppLinks(
	http: FastifyInstance,
	{ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Env
): void {
	const apple = APP_ID &&
		APPLE_TEAM_ID && {
			appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
			components: PATHS.map(path => ({ '/': path }))
		}
	const android = APP_ID &&
		ANDROID_CERT_SHA256 && {
			relation: ['delegate_permission/common.handle_all_urls'],
			target: {
				namespace: 'android_app',
				package_name: APP_ID,
				sha256_cert_fingerprints:
					ANDROID_CERT_SHA256.toUpperCase().split(/[\s,]+/)
			}
		}
	http.get('/.well-known/apple-app-site-association', () => ({
		applinks: { details: apple ? [apple] : [] }
	}))
	http.get('/.well-known/assetlinks.json', () => (android ? [android] : []))
}
