import type { ReactNode } from 'react'

import type { Person } from '@crime-watch/contract/people'

import { Avatar, type AvatarProps } from './Avatar'

interface Props extends Pick<AvatarProps, 'size'> {
	person: Pick<Person, 'displayName' | 'photoId'>
}

export function PersonAvatar({ person, size }: Props): ReactNode {
	return (
		<Avatar
			name={person.displayName}
			photoId={person.photoId}
			size={size}
		/>
	)
}
