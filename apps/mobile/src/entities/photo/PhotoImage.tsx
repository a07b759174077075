import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useErrorMessage } from '@/shared/i18n';
import { useIsOnline } from '@/shared/services';
import { useWorkspace } from '@/shared/session';
import { Column, Icon, Text } from '@/shared/ui';

/** Fills its parent with the photo, which is downloaded when the phone does not have it. */
export function PhotoImage({
  photoPath,
  isThumbnail,
}: {
  photoPath: string;
  isThumbnail?: boolean;
}): ReactNode {
  const { photos } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const { data: uri, error } = useQuery({
    queryKey: ['photoUri', photoPath, useIsOnline()],
    queryFn: () => photos.getUri(photoPath),
    placeholderData: (previousUri) => previousUri,
    // The file moves when its record syncs, so each new reader looks it up again.
    staleTime: 0,
  });

  if (uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={isThumbnail ? 'cover' : 'contain'}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Column fill align="center" justify="center">
      {error ? (
        <Icon name="cloud-offline-outline" size={24} color="muted" />
      ) : (
        <ActivityIndicator aria-hidden />
      )}
      {error && !isThumbnail && (
        <Text color="muted" align="center">
          {getErrorMessage(error)}
        </Text>
      )}
    </Column>
  );
}
