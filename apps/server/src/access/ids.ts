import { v7 } from 'uuid'

/** Ids rise with time, which keeps indexes compact and breaks ties in order. */
export function newId(): string {
	return v7()
}
