import { useState } from 'react'

/** The value, or once it has gone the last one, for a screen on its way out. */
export function useLastKnown<Value>(value: Value | null): Value | null {
	const [last, setLast] = useState(value)
	if (value !== null && value !== last) setLast(value)
	return value ?? last
}
