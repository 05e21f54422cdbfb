import { prepareZXingModule } from 'zxing-wasm/full';

import { ASSET_URLS } from './offlineAssets';

// Only sets the location: the module loads on the first read or write.
prepareZXingModule({ overrides: { locateFile: () => ASSET_URLS.zxing } });

export { readBarcodes, writeBarcode } from 'zxing-wasm/full';
