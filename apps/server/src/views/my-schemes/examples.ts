import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { example } from '#test/example'

export const examples = [example(listMySchemes)]
