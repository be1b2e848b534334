import { type LinkingOptions, getStateFromPath } from '@react-navigation/native'

import type { StackParams, Stage, Target } from './navigation.types'
import { openLater } from './open-screen'
import { ROUTES, routeNamed } from './routes'

const config = {
	path: 'app',
	screens: Object.fromEntries(ROUTES.map(route => [route.name, route.path]))
}

const SETUP: readonly Stage[] = ['verifyEmail', 'quickLogin']

/** Addresses for every screen. One that this stage does not allow waits until the app is open. */
export function linkingAt(stage: Stage): LinkingOptions<StackParams> {
	return {
		prefixes: ['crimewatch://', 'https://*'],
		config,
		getStateFromPath(path, options) {
			// An invitation's link names its landing page, which is outside /app.
			const inApp = path.replace(/^\/?join\//, '/app/join/')
			const asked = getStateFromPath(inApp, options)?.routes.at(-1)
			const route = asked && routeNamed(asked.name)
			if (!route) return undefined

			const target = { name: route.name, params: asked.params } as Target
			if (!route.stages.includes(stage)) {
				const waits =
					route.stages.includes('open') &&
					!route.stages.some(one => SETUP.includes(one))
				if (waits) openLater(target)
				return undefined
			}

			const first = ROUTES.find(other => other.stages.includes(stage))
			return {
				routes:
					first && first !== route
						? [{ name: first.name }, target]
						: [target]
			}
		}
	}
}
