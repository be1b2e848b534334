import { getHealth } from '@crime-watch/contract/server'

import { example } from '#test/example'

export const examples = [example(getHealth)]
