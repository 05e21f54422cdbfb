import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import {
  INK_COLORS,
  PEN_WIDTHS_DP,
  type Ink,
  type Pen,
  type Signature,
  type Stroke,
} from '@/domain/signature';

import { SignatureCanvas } from './SignatureCanvas';

const INKS = Object.keys(INK_COLORS) as Ink[];
const PENS = Object.keys(PEN_WIDTHS_DP) as Pen[];
const LABEL_STYLE = { minWidth: 44 };

interface SignaturePadProps {
  /** Start from EMPTY_SIGNATURE. Once it has strokes, `renderSignature` turns it into an image. */
  value: Signature;
  /** Takes an updater: on a slow phone, two strokes can end before the next render. */
  onChange(update: (current: Signature) => Signature): void;
}

/**
 * The paper, Undo and Clear, and the ink and pen choices. It takes the free height of its parent,
 * which must not scroll and supplies the side padding.
 */
export function SignaturePad({ value, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const { strokes } = value;
  const update = (changes: Partial<Signature>) =>
    onChange((current) => ({ ...current, ...changes }));
  const appendStroke = (stroke: Stroke) =>
    onChange((current) => ({ ...current, strokes: [...current.strokes, stroke] }));
  return (
    <Column fill gap="md">
      <SignatureCanvas signature={value} onStroke={appendStroke} />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon="undo"
          label={t('signaturePad.undo')}
          disabled={strokes.length === 0}
          onPress={() => update({ strokes: strokes.slice(0, -1) })}
        />
        <Button
          fill
          variant="secondary"
          icon="eraser"
          label={t('signaturePad.clear')}
          disabled={strokes.length === 0}
          onPress={() => update({ strokes: [] })}
        />
      </Row>
      <Card>
        <Row gap="sm">
          <Text variant="row" color="secondaryText" style={LABEL_STYLE}>
            {t('signaturePad.ink')}
          </Text>
          <Column fill>
            <ChipGroup
              label={t('signaturePad.ink')}
              choices={INKS.map((ink) => ({ value: ink, label: t(`signaturePad.inks.${ink}`) }))}
              value={value.ink}
              onChange={(ink) => update({ ink })}
            />
          </Column>
        </Row>
        <Row gap="sm">
          <Text variant="row" color="secondaryText" style={LABEL_STYLE}>
            {t('signaturePad.pen')}
          </Text>
          <Column fill>
            <ChipGroup
              label={t('signaturePad.pen')}
              choices={PENS.map((pen) => ({ value: pen, label: t(`signaturePad.pens.${pen}`) }))}
              value={value.pen}
              onChange={(pen) => update({ pen })}
            />
          </Column>
        </Row>
      </Card>
    </Column>
  );
}
