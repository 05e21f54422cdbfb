import { scanDraftSchema } from '@/domain/scanDraft';

import { createProfileCollection } from './createProfileCollection';

export const scanDrafts = createProfileCollection('scanDraft', scanDraftSchema);
