import { ToolFlow } from '@/components/tool/ToolFlow';
import { useTool } from '@/components/tool/useTool';
import { readBarcodes } from '@/operations/recognize';
import type { Barcode } from '@/services/recognition';

import { BarcodeResults } from '../components/BarcodeResults';
import { CameraStep } from '../components/CameraStep';

export function QrReaderScreen() {
  const tool = useTool<Barcode[]>({
    picksOnOpen: false,
    onSources([source]) {
      void tool.run((context) => readBarcodes(source, context));
    },
  });
  const pickPhoto = () => tool.pickSources({ picker: 'gallery' });
  return (
    <ToolFlow
      tool={tool}
      requiresSource={false}
      renderResult={(barcodes) => (
        <BarcodeResults barcodes={barcodes} onScanAgain={tool.job.reset} onPickPhoto={pickPhoto} />
      )}
    >
      <CameraStep
        onBarcode={(barcode) => tool.run(async () => [barcode])}
        onPickPhoto={pickPhoto}
      />
    </ToolFlow>
  );
}
