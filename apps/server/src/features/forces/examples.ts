import { listForces } from '@crime-watch/contract/forces'

import { example } from '#test/example'

export const examples = [example(listForces)]
