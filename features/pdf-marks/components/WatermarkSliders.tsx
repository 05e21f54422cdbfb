import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import type { WatermarkStyle } from '@/domain/stampPlacement';

import { SliderRow } from './SliderRow';

const PERCENT_RANGE = { minimum: 10, maximum: 100, step: 5 };
const ANGLE_RANGE = { minimum: -90, maximum: 90, step: 15 };

interface WatermarkSlidersProps {
  value: WatermarkStyle;
  onChange(value: WatermarkStyle): void;
}

export function WatermarkSliders({ value, onChange }: WatermarkSlidersProps) {
  const { t } = useTranslation();
  return (
    <Column>
      {(['scale', 'opacity'] as const).map((field) => (
        <SliderRow
          key={field}
          label={t(`pdfMarks.watermark.${field}`)}
          unit="%"
          range={PERCENT_RANGE}
          value={Math.round(value[field] * 100)}
          onChange={(percent) => onChange({ ...value, [field]: percent / 100 })}
        />
      ))}
      {/* The slider is anticlockwise, so that rising text has a positive angle. */}
      <SliderRow
        label={t('pdfMarks.watermark.angle')}
        unit="°"
        range={ANGLE_RANGE}
        value={-value.angleDegrees}
        onChange={(degrees) => onChange({ ...value, angleDegrees: -degrees })}
      />
    </Column>
  );
}
