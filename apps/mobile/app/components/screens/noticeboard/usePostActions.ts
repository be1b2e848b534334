import BellOff from 'lucide-react-native/icons/bell-off'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import Trash from 'lucide-react-native/icons/trash'

import { whyNotEdit, whyNotRemove } from '@crime-watch/contract/post-policy'
import { muteSource } from '@crime-watch/contract/post-sharing'
import { type Post, pinPost, removePost } from '@crime-watch/contract/posts'

import type { Actions } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { callApi } from '@/services/api/call-api.service'

const RECALLED =
	'It will go from every scheme that received it, with its attachments and comments.'

const REMOVALS = {
	own: {
		action: 'Delete',
		message:
			'It will go from wherever you posted it, with its attachments and comments.',
		done: 'Post deleted.'
	},
	ownShared: { action: 'Recall', message: RECALLED, done: 'Post recalled.' },
	other: {
		action: 'Take down',
		message: 'It will go from this scheme, with its comments.',
		done: 'Post taken down.'
	},
	otherShared: {
		action: 'Take down',
		message: RECALLED,
		done: 'Post taken down.'
	}
}

/** What the person may do to a post in the screen's scheme. `onGone` follows its removal. */
export function usePostActions(onGone?: () => void): (post: Post) => Actions {
	const { schemeId, holder, may } = useScheme()
	const stack = useStack()
	const confirm = useConfirm()
	const offline = useNeedsConnection()

	function whenReceived(post: Post, source: string): Actions {
		const params = { schemeId, postId: post.id }
		async function mute(): Promise<void> {
			const agreed = await confirm({
				title: `Mute ${source}?`,
				message:
					'Its posts will go from this noticeboard for everyone, and no more will arrive until you unmute it.',
				action: 'Mute',
				destructive: true
			})
			if (!agreed) return
			await callApi(muteSource, { params })
			onGone?.()
			toast.success(`${source} is muted.`)
		}
		return [
			{
				label: `Mute ${source}`,
				icon: BellOff,
				whyNot: offline,
				onPress: mute
			},
			{
				label: 'Report to the operator',
				icon: Flag,
				whyNot: offline,
				onPress: () => stack.navigate('ReportPost', params)
			}
		]
	}

	function whenOurs(post: Post): Actions {
		const params = { schemeId, postId: post.id }
		const mine = post.authorId === holder.userId
		const shared = post.audience !== 'scheme'
		const { action, message, done } =
			REMOVALS[`${mine ? 'own' : 'other'}${shared ? 'Shared' : ''}`]
		async function remove(): Promise<void> {
			const title = `${action} this post?`
			if (!(await confirm({ title, message, action, destructive: true })))
				return
			await callApi(removePost, { params })
			onGone?.()
			toast.success(done)
		}
		return [
			may('pinPosts') && {
				label: post.pinned ? 'Unpin' : 'Pin to the top',
				icon: post.pinned ? PinOff : Pin,
				whyNot: offline,
				onPress: () =>
					callApi(pinPost, { params, body: { pinned: !post.pinned } })
			},
			mine && {
				label: shared ? 'Correct' : 'Edit',
				icon: Pencil,
				whyNot: whyNotEdit(holder, post) ?? offline,
				onPress: () => stack.navigate('EditPost', params)
			},
			!whyNotRemove(holder, post) && {
				label: action,
				icon: Trash,
				destructive: true,
				whyNot: offline,
				onPress: remove
			}
		]
	}

	return post => {
		if (!post.origin) return whenOurs(post)
		return may('runScheme') ? whenReceived(post, post.origin.name) : []
	}
}
