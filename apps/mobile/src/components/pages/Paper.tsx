import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Size } from '../../services/images/image-size.ts';

const PAPER_COLOR = '#FFFFFF';
const ANDROID_10_API_LEVEL = 29;
/** iOS has no `invert` filter. Android has no blend modes before version 10, and its filter blurs a zoomed view. */
const HAS_BLEND_MODES = Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL;

export interface PaperOptions {
  /** Shows white ink on black. */
  isInverted?: boolean;
  /** Decodes every pixel. Otherwise the image is decoded at the size of the view. */
  isZoomable?: boolean;
}

interface PaperProps extends PaperOptions {
  uri: string;
  /** The size on screen, after `rotation`. */
  size: Size;
  rotation?: number;
  label: string;
  onError: () => void;
}

/** An image on white, which shows through a transparent PNG. It is not cached, so it uses memory only while mounted. */
export function Paper(props: PaperProps): ReactElement {
  const { uri, size, rotation = 0, label, isInverted = false, isZoomable = false, onError } = props;
  const imageSize = rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  return (
    <View
      style={[styles.paper, size, isInverted && (HAS_BLEND_MODES ? styles.isolated : styles.invertFilter)]}
    >
      <View style={[styles.backing, imageSize, { transform: [{ rotate: `${rotation}deg` }] }]}>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={!isZoomable}
          enforceEarlyResizing={!isZoomable}
          draggable={false}
          onError={onError}
          style={imageSize}
        />
      </View>
      {isInverted && HAS_BLEND_MODES && (
        <View testID="page-inversion" style={[StyleSheet.absoluteFill, styles.inversion]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  backing: { backgroundColor: PAPER_COLOR },
  isolated: { isolation: 'isolate' },
  invertFilter: { filter: 'invert(1)' },
  inversion: { backgroundColor: PAPER_COLOR, mixBlendMode: 'difference', pointerEvents: 'none' },
});
