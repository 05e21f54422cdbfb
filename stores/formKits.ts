import { formKitSchema } from '@/domain/kit';

import { createProfileCollection } from './createProfileCollection';

export const formKits = createProfileCollection('kit', formKitSchema);
