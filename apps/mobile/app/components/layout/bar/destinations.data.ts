import Bell from 'lucide-react-native/icons/bell'
import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import House from 'lucide-react-native/icons/house'
import Layers from 'lucide-react-native/icons/layers'

export const DESTINATIONS = [
	{ name: 'Home', label: 'Home', icon: House },
	{ name: 'MySchemes', label: 'My schemes', icon: Layers },
	{ name: 'Alerts', label: 'Alerts', icon: Bell },
	{ name: 'Profile', label: 'Profile', icon: CircleUserRound }
] as const

export type Destination = (typeof DESTINATIONS)[number]

export function isDestination(name: string): boolean {
	return DESTINATIONS.some(destination => destination.name === name)
}
