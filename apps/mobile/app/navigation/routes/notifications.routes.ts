import type { ScreenRoute } from '../area'

export const notificationsRoutes: ScreenRoute[] = []
