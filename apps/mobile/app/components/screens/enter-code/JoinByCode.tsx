import { type ReactNode, useState } from 'react'

import {
	ADDRESS_NEEDED,
	declineCode,
	readCode
} from '@crime-watch/contract/invite-replies'
import { CODE_LENGTH, sayCode, tidyCode } from '@crime-watch/contract/invites'
import { readJoinToken } from '@crime-watch/contract/joining'

import type { Drafting } from '@/components/screens/welcome/draft.types'
import { Notice } from '@/components/ui/Notice'
import { Spinner } from '@/components/ui/Spinner'
import { FieldFrame } from '@/components/ui/field/FieldFrame'
import { Input } from '@/components/ui/field/Input'
import { TEXT_KINDS } from '@/components/ui/field/text-kinds.data'

import { useSession } from '@/hooks/useSession'
import { openLater, openScreen } from '@/navigation/open-screen'
import { callApi } from '@/services/api/call-api.service'

import { AddressStep } from './AddressStep'
import { AsMember } from './AsMember'
import { AsVisitor } from './AsVisitor'
import { DeclineButton } from './DeclineButton'
import { OfferCard } from './OfferCard'
import { ScanButton } from './ScanButton'
import { useCodePreview } from './useCodePreview'
import { useOfferTicks } from './useOfferTicks'

const LENGTH_HINT = `The ${CODE_LENGTH} letters and numbers in your invitation. You can paste the whole message.`

interface Props extends Drafting {
	/** From an emailed link, with the draft's code. */
	proof?: string
}

/** Takes a code, shows the invitation as soon as the code is whole, then accepts or declines it. */
export function JoinByCode({ proof, ...drafting }: Props): ReactNode {
	const { draft, onDraft } = drafting
	const signedIn = useSession().status === 'open'
	const [linked, setLinked] = useState({ code: tidyCode(draft.code), proof })
	const [email, setEmail] = useState<string>()
	const code = readCode(draft.code)?.code
	const held = code && {
		code,
		email,
		proof: code === linked.code ? linked.proof : undefined
	}
	const { preview, error, retry } = useCodePreview(held || {})
	const { ticked: also, list: others } = useOfferTicks(preview?.others ?? [])
	const tooLong = !code && tidyCode(draft.code).length >= CODE_LENGTH
	const codeError = tooLong
		? `An invite code has ${CODE_LENGTH} letters and numbers.`
		: error?.fields.code

	function enter(text: string): void {
		const token = readJoinToken(text)
		if (token) return openScreen({ name: 'AskToJoin', params: { token } })
		const found = readCode(text)
		if (found?.proof) setLinked({ code: found.code, proof: found.proof })
		onDraft({
			code:
				found && tidyCode(text) !== found.code
					? sayCode(found.code)
					: text
		})
	}

	function giveAddress(given: string): void {
		onDraft({ email: given })
		setEmail(given)
		retry()
	}

	return (
		<>
			{/* An emailed link leaves nothing to correct, and the form needs the room. */}
			{!preview?.invitee && (
				<FieldFrame
					label='Invite code'
					hint={code ? undefined : LENGTH_HINT}
					error={codeError}
				>
					<Input
						aria-label='Invite code'
						accessibilityHint={codeError ?? LENGTH_HINT}
						invalid={!!codeError}
						value={draft.code}
						onChangeText={enter}
						{...TEXT_KINDS.code}
					/>
				</FieldFrame>
			)}
			{held && !preview && !error && <Spinner />}
			{error?.code === ADDRESS_NEEDED ? (
				<>
					<Notice tone='warning'>{error.message}</Notice>
					{!signedIn && (
						<AddressStep email={draft.email} onGive={giveAddress} />
					)}
				</>
			) : (
				error &&
				!codeError && (
					<Notice
						tone='danger'
						action={{ label: 'Try again', onPress: retry }}
					>
						{error.message}
					</Notice>
				)
			)}
			{held && preview ? (
				<>
					<OfferCard offer={preview} />
					{others}
					{signedIn ? (
						<AsMember held={held} preview={preview} also={also} />
					) : (
						<AsVisitor
							held={held}
							preview={preview}
							also={also}
							{...drafting}
						/>
					)}
					{(!signedIn || preview.addressMatches) && (
						<DeclineButton
							offer={preview}
							count={also.length + 1}
							onDecline={async () => {
								await callApi(declineCode, {
									body: {
										...held,
										alsoIds: also.map(({ id }) => id)
									}
								})
								openLater(null)
								onDraft({ code: '' })
							}}
						/>
					)}
				</>
			) : (
				<ScanButton onScan={enter} />
			)}
		</>
	)
}
