import type { Media } from '@waypost/domain/media';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { useFormatter } from '../../hooks/use-formatter';
import { useMediaSharing } from '../../hooks/use-media-sharing';
import { useAppSelector } from '../../store/hooks';
import { selectUploadFraction } from '../../store/queue/queue-selectors';
import {
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  IconTile,
  ProgressBar,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../ui';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export type FileSummary = Pick<Media, 'id' | 'fileName' | 'mime' | 'sizeBytes'>;

function formatFileSize(formatter: Formatter, sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${formatter.formatNumber(sizeBytes / MEGABYTE)} MB`;
}

interface FileRowProps {
  file: FileSummary;
  onRemove?: () => void;
}

/** A file that opens through the share sheet. */
export function FileRow({ file, onRemove }: FileRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const sizeText = formatFileSize(useFormatter(), file.sizeBytes);
  const { shareMedia, isSharing } = useMediaSharing();
  const uploadFraction = useAppSelector((state) => selectUploadFraction(state, file.id));
  const isUploading = uploadFraction !== undefined;

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        label={`Open ${file.fileName}, ${sizeText}`}
        aria-busy={isSharing}
        onPress={() => shareMedia(file)}
        style={styles.content}
      >
        <IconTile name="document-attach" size={40} color="info" />
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {file.fileName}
          </Text>
          <Text variant="secondary">
            {isUploading ? `Uploading · ${Math.round(uploadFraction * 100)}% of ${sizeText}` : sizeText}
          </Text>
          {isUploading && <ProgressBar label="Upload progress" fraction={uploadFraction} />}
        </Column>
        {isSharing && <ActivityIndicator aria-hidden color={colors.accent} />}
        {!isSharing && !onRemove && <Icon name="share-outline" />}
      </Touchable>
      {onRemove && (
        <IconButton variant="plain" icon="close" label={`Remove ${file.fileName}`} onPress={onRemove} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
}));
