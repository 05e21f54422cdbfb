import { useState } from 'react';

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
  // A tool opened with a photo asks for the camera only when the user chooses it.
  const [usesCamera, setUsesCamera] = useState(!tool.route.files);

  function returnToCamera() {
    setUsesCamera(true);
    tool.job.reset();
  }

  const renderResults = (barcodes: Barcode[]) => (
    <BarcodeResults barcodes={barcodes} onScanAgain={returnToCamera} onPickPhoto={pickPhoto} />
  );
  return (
    <ToolFlow tool={tool} requiresSource={false} renderResult={renderResults}>
      {usesCamera ? (
        <CameraStep
          onBarcode={(barcode) => tool.run(async () => [barcode])}
          onPickPhoto={pickPhoto}
        />
      ) : (
        renderResults([])
      )}
    </ToolFlow>
  );
}
