import { useTranslation } from 'react-i18next';

import { ToolHeader } from '@/components/tool/ToolFlow';
import { useCopyText } from '@/components/tool/useCopyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { TOOLS } from '@/constants/tools';
import { parseWebLink } from '@/domain/webLink';
import { useServices } from '@/hooks/useServices';
import type { Barcode, BarcodeFormat } from '@/services/recognition';

/** The names of the symbologies, which are the same in every language. */
const FORMAT_NAMES: Record<BarcodeFormat, string | undefined> = {
  qr: 'QR',
  aztec: 'Aztec',
  datamatrix: 'Data Matrix',
  pdf417: 'PDF417',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code39: 'Code 39',
  code93: 'Code 93',
  code128: 'Code 128',
  codabar: 'Codabar',
  itf14: 'ITF',
  unknown: undefined,
};

function BarcodeCard({ barcode: { format, value } }: { barcode: Barcode }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const copyText = useCopyText();
  const link = parseWebLink(value);
  const formatName = FORMAT_NAMES[format];
  return (
    <Card>
      <Row>
        <IconTile
          name={format === 'qr' ? 'qrcode' : 'barcode'}
          accent={TOOLS.qrReader.accent}
          size={48}
        />
        <Column fill>
          <Text variant="title">{link?.host ?? t('qrReader.found')}</Text>
          <Text variant="caption" color="secondaryText">
            {formatName ? t('qrReader.format', { name: formatName }) : t('qrReader.unknownFormat')}
          </Text>
        </Column>
      </Row>
      <Text variant="input" selectable>
        {value}
      </Text>
      {link && (
        <Notice
          tone="primary"
          icon="shield-check-outline"
          message={t('qrReader.linkAdvice', { host: link.host })}
        />
      )}
      <Row gap="sm">
        <Button
          fill
          variant={link ? 'secondary' : 'primary'}
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(value)}
        />
        {link && (
          <Button
            fill
            icon="open-in-new"
            label={t('common.open')}
            onPress={() => system.openUrl(link.url).catch(showErrorSnackbar)}
          />
        )}
      </Row>
    </Card>
  );
}

interface BarcodeResultsProps {
  barcodes: Barcode[];
  onScanAgain(): void;
  onPickPhoto(): void;
}

export function BarcodeResults({ barcodes, onScanAgain, onPickPhoto }: BarcodeResultsProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ToolHeader />}
      footer={
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('qrReader.scanAgain')}
          onPress={onScanAgain}
        />
      }
    >
      {barcodes.length === 0 && (
        <EmptyState
          icon="qrcode-remove"
          tone="warning"
          title={t('qrReader.notFound.title')}
          message={t('qrReader.notFound.message')}
        >
          <Button icon="image-outline" label={t('qrReader.pickPhoto')} onPress={onPickPhoto} />
        </EmptyState>
      )}
      {barcodes.map((barcode, index) => (
        <BarcodeCard key={index} barcode={barcode} />
      ))}
    </Screen>
  );
}
