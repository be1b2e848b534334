import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'

import { search } from '@crime-watch/contract/fields'

import { IconButton } from './button/IconButton'
import { Input } from './field/Input'

const PAUSE_MS = 250

interface Props {
	/** Also the placeholder, such as "Search members". */
	label: string
	/** Called when typing pauses. */
	onSearch: (text: string) => void
}

export function SearchBox({ label, onSearch }: Props): ReactNode {
	const [text, setText] = useState<string | null>(null)
	const report = useEffectEvent(onSearch)

	useEffect(() => {
		if (text === null) return
		const timer = setTimeout(() => report(text.trim()), text ? PAUSE_MS : 0)
		return () => clearTimeout(timer)
	}, [text])

	return (
		<Input
			role='searchbox'
			aria-label={label}
			placeholder={label}
			icon={Search}
			value={text ?? ''}
			onChangeText={setText}
			maxLength={search.maxLength ?? undefined}
			autoCapitalize='none'
			autoCorrect={false}
			enterKeyHint='search'
			trailing={
				!!text && (
					<IconButton
						icon={X}
						label='Clear search'
						tone='quiet'
						onPress={() => setText('')}
					/>
				)
			}
		/>
	)
}
