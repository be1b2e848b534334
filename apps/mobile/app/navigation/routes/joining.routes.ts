import type { ScreenRoute } from '../area'

export const joiningRoutes: ScreenRoute[] = []
