import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { whyNotRemove } from '@crime-watch/contract/post-policy'
import { type Comment, removeComment } from '@crime-watch/contract/posts'

import { Text } from '@/components/ui/Text'
import { IconButton } from '@/components/ui/button/IconButton'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import { cn } from '@/utils/cn'

import { Byline } from '../noticeboard/Byline'

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
	const { schemeId, holder } = useScheme()
	const [remove] = useWrite(removeComment)
	const confirm = useConfirm()
	const { id: commentId, postId, author } = comment
	const removable = !whyNotRemove(holder, comment)

	async function askToRemove(): Promise<void> {
		const agreed = await confirm({
			title: 'Delete this comment?',
			message: 'It will go for everyone.',
			action: 'Delete',
			destructive: true
		})
		if (agreed) await remove({ params: { schemeId, postId, commentId } })
	}

	return (
		<View className='flex-row items-start pl-gutter pt-1'>
			<View
				className={cn(
					'flex-1 gap-1.5 pb-3 pt-1',
					!removable && 'pr-gutter'
				)}
			>
				<Byline item={comment} />
				<Text selectable>{comment.body}</Text>
			</View>
			{removable && (
				<IconButton
					icon={Trash}
					label={`Delete the comment by ${author.displayName}`}
					tone='quiet'
					onPress={askToRemove}
				/>
			)}
		</View>
	)
}
