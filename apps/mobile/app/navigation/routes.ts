import type { ScreenRoute } from './area'
import { accountRoutes } from './routes/account.routes'
import { areaReportRoutes } from './routes/area-report.routes'
import { chatRoutes } from './routes/chat.routes'
import { contactListsRoutes } from './routes/contact-lists.routes'
import { deskRoutes } from './routes/desk.routes'
import { entryRoutes } from './routes/entry.routes'
import { erasureRoutes } from './routes/erasure.routes'
import { filesRoutes } from './routes/files.routes'
import { galleryRoutes } from './routes/gallery.routes'
import { homeRoutes } from './routes/home.routes'
import { homepageRoutes } from './routes/homepage.routes'
import { incidentsRoutes } from './routes/incidents.routes'
import { invitesRoutes } from './routes/invites.routes'
import { joiningRoutes } from './routes/joining.routes'
import { meetingsRoutes } from './routes/meetings.routes'
import { membersRoutes } from './routes/members.routes'
import { networkRoutes } from './routes/network.routes'
import { notificationsRoutes } from './routes/notifications.routes'
import { organisationsRoutes } from './routes/organisations.routes'
import { postsRoutes } from './routes/posts.routes'
import { reportsRoutes } from './routes/reports.routes'
import { schemeRoutes } from './routes/scheme.routes'
import { twoStepRoutes } from './routes/two-step.routes'
import { votesRoutes } from './routes/votes.routes'

/** Each stage opens on the first screen here that it allows, so Home leads. */
export const ROUTES: readonly ScreenRoute[] = [
	...homeRoutes,
	...entryRoutes,
	...accountRoutes,
	...twoStepRoutes,
	...erasureRoutes,
	...membersRoutes,
	...schemeRoutes,
	...invitesRoutes,
	...contactListsRoutes,
	...joiningRoutes,
	...postsRoutes,
	...networkRoutes,
	...organisationsRoutes,
	...chatRoutes,
	...filesRoutes,
	...notificationsRoutes,
	...galleryRoutes,
	...incidentsRoutes,
	...meetingsRoutes,
	...votesRoutes,
	...reportsRoutes,
	...areaReportRoutes,
	...homepageRoutes,
	...deskRoutes
]

export function routeNamed(name: string): ScreenRoute | undefined {
	return ROUTES.find(route => route.name === name)
}
