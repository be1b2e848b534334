import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

interface Connection {
	/** The device is on a network. */
	network: boolean
	/** The last attempt to reach the server got a reply. */
	server: boolean
}

const initialState: Connection = { network: true, server: true }

export const connectionSlice = createSlice({
	name: 'connection',
	initialState,
	reducers: {
		connectionChanged(
			state,
			{ payload }: PayloadAction<Partial<Connection>>
		) {
			Object.assign(state, payload)
		}
	}
})

export const { connectionChanged } = connectionSlice.actions
