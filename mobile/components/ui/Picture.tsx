import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';

interface PictureProps {
  /** A local URI. Until there is one, `placeholderIcon` shows. */
  uri: string | null;
  /** Empty for a decorative picture. */
  label: string;
  placeholderIcon: LucideIcon;
  contentFit?: 'cover' | 'contain';
  className: string;
}

export function Picture({
  uri,
  label,
  placeholderIcon,
  contentFit = 'cover',
  className,
}: PictureProps): ReactElement {
  return (
    <View className={mergeClasses('items-center justify-center overflow-hidden bg-inset', className)}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel={label}
          contentFit={contentFit}
          // The library's disk cache would keep copies of scans after sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={placeholderIcon} color="muted" size={28} />
      )}
    </View>
  );
}
