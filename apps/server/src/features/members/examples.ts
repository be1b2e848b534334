import { listMembers } from '@crime-watch/contract/members'

import { example } from '#test/example'

export const examples = [example(listMembers)]
