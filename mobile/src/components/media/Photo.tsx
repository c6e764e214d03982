import type { MediaVariant } from '@waypost/domain/media';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/use-observable';
import { usePhotoSource } from '../../hooks/use-photo-source';
import { Column, Icon, Text } from '../ui';

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  mediaId: string;
  variant: MediaVariant;
  /** Shown when the photo cannot be loaded. */
  failureMessage?: string;
}

/** Fills its parent with the photo, over a placeholder. */
export function Photo({ mediaId, variant, failureMessage, ...imageProps }: PhotoProps): ReactNode {
  const source = usePhotoSource(mediaId, variant);
  // A failure holds only until the photo or the connection changes.
  const attemptKey = `${mediaId}/${String(useIsOnline())}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const hasFailed = failedAttemptKey === attemptKey;
  if (failedAttemptKey !== null && !hasFailed) setFailedAttemptKey(null);

  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image'} size={24} />
      {hasFailed ? (
        failureMessage && (
          <Text color="secondaryText" align="center">
            {failureMessage}
          </Text>
        )
      ) : (
        <Image
          accessibilityLabel="Photo"
          source={source}
          recyclingKey={mediaId}
          draggable={false}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </Column>
  );
}
