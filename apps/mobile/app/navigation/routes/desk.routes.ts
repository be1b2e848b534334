import type { ScreenRoute } from '../area'

export const deskRoutes: ScreenRoute[] = []
