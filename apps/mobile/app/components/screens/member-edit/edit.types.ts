import type { Member, MemberEdit } from '@crime-watch/contract/members'

/** Each kind of change has one sheet, which serves for one person or for many. */
export interface EditSheetProps {
	/** A name, or "3 people". */
	who: string
	/** Given when the change is to one person. */
	member?: Member
	/** Closes the sheet if it succeeds. */
	onApply: (edit: MemberEdit) => Promise<unknown>
	onClose: () => void
}
