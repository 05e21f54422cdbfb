import { useEffect, useRef, useState } from 'react';

import { PDF_MIME, type SourceKind } from '@/domain/files';

import { createSampleFile, SAMPLES, type Sample } from '../samples';
import { renderPicture, type Picture } from '../samples/drawing';
import { showDialog } from './showDialog';

const THUMBNAIL_WIDTH_PX = 300;
const ACCEPTED_TYPES: Record<SourceKind, string> = { image: 'image/*,.heic', pdf: PDF_MIME };

interface PickerOptions {
  title: string;
  kinds: readonly SourceKind[];
  multiple: boolean;
}

/** Resolves to no files when the user cancels. */
export async function chooseFiles(options: PickerOptions): Promise<File[]> {
  const files = await showDialog<File[]>({
    title: options.title,
    closeLabel: 'Cancel',
    renderBody: (submit) => <Picker {...options} onChoose={submit} />,
  });
  return files ?? [];
}

function Picker({ kinds, multiple, onChoose }: PickerOptions & { onChoose(files: File[]): void }) {
  const [selection, setSelection] = useState<Sample[]>([]);
  const [isCreating, setIsCreating] = useState(false);

  async function chooseSamples(samples: Sample[]) {
    setIsCreating(true);
    onChoose(await Promise.all(samples.map(({ name }) => createSampleFile(name))));
  }

  function pressSample(sample: Sample) {
    const otherSamples = selection.filter((selected) => selected !== sample);
    setSelection(selection.includes(sample) ? otherSamples : [...selection, sample]);
    if (!multiple) void chooseSamples([sample]);
  }

  return (
    <fieldset disabled={isCreating}>
      <label className="upload">
        Choose {multiple ? 'files' : 'a file'} from this computer
        <input
          type="file"
          accept={kinds.map((kind) => ACCEPTED_TYPES[kind]).join()}
          multiple={multiple}
          onChange={(event) => onChoose([...(event.target.files ?? [])])}
        />
      </label>
      <h3>{isCreating ? 'Drawing the sample…' : 'Or use a sample'}</h3>
      <div className="samples">
        {SAMPLES.filter((sample) => kinds.includes(sample.kind)).map((sample) => (
          <button
            key={sample.name}
            data-testid={`sample-${sample.name}`}
            aria-pressed={selection.includes(sample)}
            onClick={() => pressSample(sample)}
          >
            <Thumbnail picture={sample.thumbnail} />
            <strong>{sample.title}</strong>
            <small>{sample.detail}</small>
          </button>
        ))}
      </div>
      {multiple && selection.length > 0 && (
        <button
          className="primary"
          data-testid="use-samples"
          onClick={() => chooseSamples(selection)}
        >
          Use {selection.length} selected
        </button>
      )}
    </fieldset>
  );
}

function Thumbnail({ picture }: { picture: Picture }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    renderPicture(picture, THUMBNAIL_WIDTH_PX, canvasRef.current!);
  }, [picture]);
  return <canvas ref={canvasRef} />;
}
