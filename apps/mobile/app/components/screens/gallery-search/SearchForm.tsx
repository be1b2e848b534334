import Search from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { search } from '@crime-watch/contract/fields'

import { Button } from '@/components/ui/button/Button'
import { Input } from '@/components/ui/field/Input'

import { useLargeText } from '@/hooks/useLargeText'

const LABEL = 'Name or alias'

interface Props {
	/** The search on show. The form is made afresh when the page becomes a table. */
	q: string
	onSearch: (q: string) => void
}

/** Each search is logged, so it waits to be asked rather than following the keys. */
export function SearchForm({ q, onSearch }: Props): ReactNode {
	const [text, setText] = useState(q)
	const stacked = useLargeText()
	const submit = (): void => onSearch(text.trim())
	return (
		<View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
			<View className={stacked ? 'w-full' : 'flex-1'}>
				<Input
					role='searchbox'
					aria-label={LABEL}
					placeholder={LABEL}
					icon={Search}
					value={text}
					onChangeText={setText}
					onSubmitEditing={submit}
					maxLength={search.maxLength ?? undefined}
					autoCapitalize='none'
					autoComplete='off'
					autoCorrect={false}
					enterKeyHint='search'
				/>
			</View>
			<Button label='Search' onPress={submit} />
		</View>
	)
}
