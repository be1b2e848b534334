import { listMyIncidents } from '@crime-watch/contract/desk'

import { example } from '#test/example'

export const examples = [example(listMyIncidents)]
