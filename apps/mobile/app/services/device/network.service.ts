import NetInfo from '@react-native-community/netinfo'

// Left on, NetInfo would poll a Google address. Our own requests tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Reports now, and at each change, whether the device is on any network. */
export function watchNetwork(report: (connected: boolean) => void): () => void {
	return NetInfo.addEventListener(({ isConnected }) =>
		report(isConnected !== false)
	)
}
