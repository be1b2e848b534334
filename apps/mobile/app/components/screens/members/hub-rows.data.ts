import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Eye from 'lucide-react-native/icons/eye'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Link2 from 'lucide-react-native/icons/link-2'
import MailPlus from 'lucide-react-native/icons/mail-plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import Settings from 'lucide-react-native/icons/settings'
import Store from 'lucide-react-native/icons/store'
import Tags from 'lucide-react-native/icons/tags'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ComponentType } from 'react'

import type { Ability } from '@crime-watch/contract/policy'

import type { Glyph } from '@/types/icon.types'

import { DeletionsWaiting } from '../deletions/DeletionsWaiting'
import { ReissueCount } from '../invitations/ReissueCount'
import { RequestCount } from '../join-requests/RequestCount'
import { LinksWaiting } from '../links/LinksWaiting'
import { WaitingCount } from '../scheme-organisations/WaitingCount'
import type { SchemeScreen } from '../scheme-settings/settings-rows.data'
import { ReviewDue } from './ReviewDue'

export interface HubRow {
	screen: SchemeScreen
	icon: Glyph
	title: string
	preview: string
	/** Left out, every member sees the row. Premises managers can `invite` too. */
	needs?: Ability | 'invite'
	/** Draws what this row adds to the Members tile's count. */
	Waiting?: ComponentType
}

export const HUB_GROUPS: Record<string, HubRow[]> = {
	Joining: [
		{
			screen: 'Invitations',
			icon: MailPlus,
			title: 'Invitations',
			preview: 'Who has been invited, and who has answered.',
			needs: 'invite',
			Waiting: ReissueCount
		},
		{
			screen: 'JoinRequests',
			icon: DoorOpen,
			title: 'Requests to join',
			preview: 'Approve or decline people who have asked.',
			needs: 'manageMembers',
			Waiting: RequestCount
		},
		{
			screen: 'SchemeOrganisations',
			icon: ArrowRightLeft,
			title: 'Handovers and claims',
			preview:
				'Successors to approve, and businesses’ claims to premises.',
			needs: 'runScheme',
			Waiting: WaitingCount
		},
		{
			screen: 'JoinLink',
			icon: QrCode,
			title: 'Join link and poster',
			preview: 'For a WhatsApp group or a noticeboard.',
			needs: 'manageMembers'
		}
	],
	Access: [
		{
			screen: 'GalleryAccess',
			icon: Eye,
			title: 'Who can see the gallery',
			preview: 'Everyone who can see offenders’ photos, and why.',
			needs: 'manageMembers'
		},
		{
			screen: 'AccessReview',
			icon: ClipboardCheck,
			title: 'Access review',
			preview: 'Check that everyone still needs to be here.',
			needs: 'runScheme',
			Waiting: ReviewDue
		},
		{
			screen: 'Deletions',
			icon: UserRoundX,
			title: 'Deletion requests',
			preview: 'Members who have asked for their accounts to be deleted.',
			needs: 'runScheme',
			Waiting: DeletionsWaiting
		},
		{
			screen: 'PermissionGrid',
			icon: LayoutGrid,
			title: 'Who can do what',
			preview: 'Each person’s permissions, side by side.'
		},
		{
			screen: 'Presets',
			icon: Tags,
			title: 'Presets',
			preview:
				'Named sets of permissions, and what each role starts with.',
			needs: 'manageMembers'
		}
	],
	'The scheme': [
		{
			screen: 'Premises',
			icon: Store,
			title: 'Premises',
			preview: 'The businesses in the scheme, and who works at each.'
		},
		{
			screen: 'Links',
			icon: Link2,
			title: 'Linked schemes',
			preview: 'The other schemes that this one shares posts with.',
			Waiting: LinksWaiting
		},
		{
			screen: 'SchemeSettings',
			icon: Settings,
			title: 'Scheme settings',
			preview: 'Its details, rules and safeguards.'
		}
	]
}
