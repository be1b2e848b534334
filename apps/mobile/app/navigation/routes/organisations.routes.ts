import type { ScreenRoute } from '../area'

export const organisationsRoutes: ScreenRoute[] = []
