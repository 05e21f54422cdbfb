import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { PDF_MIME } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { usePreview, type PreviewFile } from '@/hooks/usePreview';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { getThumbnailUri } from '@/operations/locations';

const ROW_THUMBNAIL_SIDE_PX = 200;
/** A square crop would cut the ends off a wider picture, such as a signature. */
const MAX_CROPPED_ASPECT_RATIO = 1.8;

interface ThumbnailProps {
  uri?: string;
  /** Shown while there is no picture. */
  icon?: IconName;
  contentFit?: 'cover' | 'contain';
  /** Overrides the 44 dp square. */
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({
  uri,
  icon = 'file-outline',
  contentFit = 'cover',
  style,
}: ThumbnailProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top center' : 'center'}
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} color="secondaryText" />
      )}
    </View>
  );
}

export function RecordThumbnail({ record }: { record: FileRecord }) {
  const { files } = useServices();
  if (record.isLocked) return <Thumbnail icon="lock-outline" />;
  const icon = record.mime === PDF_MIME ? 'file-pdf-box' : 'image-outline';
  const { width = 1, height = 1 } = record;
  const contentFit = width / height > MAX_CROPPED_ASPECT_RATIO ? 'contain' : 'cover';
  return <Thumbnail uri={getThumbnailUri(files, record)} icon={icon} contentFit={contentFit} />;
}

interface PageThumbnailProps extends Pick<ThumbnailProps, 'contentFit' | 'style'> {
  file: PreviewFile;
  pageIndex?: number;
  maxSidePx?: number;
}

/** Renders a page of a source or a result while it is mounted. */
export function PageThumbnail({
  file,
  pageIndex = 0,
  maxSidePx = ROW_THUMBNAIL_SIDE_PX,
  ...props
}: PageThumbnailProps) {
  const preview = usePreview(file, pageIndex, maxSidePx);
  return <Thumbnail {...props} uri={preview.status === 'ready' ? preview.uri : undefined} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
