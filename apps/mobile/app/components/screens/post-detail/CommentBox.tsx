import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { ReactNode } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { View } from 'react-native'

import { addComment } from '@crime-watch/contract/posts'
import type { Params } from '@crime-watch/contract/route'

import { Text } from '@/components/ui/Text'
import { IconButton } from '@/components/ui/button/IconButton'
import { Input } from '@/components/ui/field/Input'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { enqueue } from '@/services/outbox/outbox.service'

interface Props {
	params: Params<typeof addComment>
}

export function CommentBox({ params }: Props): ReactNode {
	const form = useSchemaForm({
		schema: addComment.body,
		defaults: { body: '' },
		clear: true,
		onSubmit: body => enqueue(addComment, { params, body })
	})
	const { control } = form
	const { value, onChange } = useController({ control, name: 'body' }).field
	const { errors } = useFormState({ control })
	const problem = errors.body?.message ?? errors.root?.message
	return (
		<>
			<View className='flex-row items-end gap-2'>
				<View className='flex-1'>
					<Input
						multiline
						aria-label='Comment'
						placeholder='Add a comment'
						className='max-h-32 web:[field-sizing:content]'
						invalid={!!problem}
						value={value}
						onChangeText={onChange}
					/>
				</View>
				<IconButton
					filled
					icon={SendHorizontal}
					label='Send comment'
					disabled={!value.trim()}
					onPress={form.submit}
				/>
			</View>
			{!!problem && (
				<Text role='alert' variant='small' tone='danger'>
					{problem}
				</Text>
			)}
		</>
	)
}
