import { LIMITS } from '@setlist/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { showErrorToast } from '../../../ui/feedback/toast.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { SOURCE_ROW_HEIGHT } from './AddingProgress.tsx';

type SourceName = 'camera' | 'photos' | 'pdf';

const SOURCE_ICONS: Record<SourceName, LucideIcon> = { camera: Camera, photos: Images, pdf: FileText };

interface PageSourcesProps {
  /** How many more pages the song can have. */
  maxCount: number;
  onImagesPick: (files: PickedFile[]) => void;
  onPdfPick: (file: PickedFile) => void;
}

/** The buttons that open the camera, the photo library and the file picker. */
export function PageSources({ maxCount, onImagesPick, onPdfPick }: PageSourcesProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { filePicker, photoPicker } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickFromSource(sourceName: SourceName): Promise<void> {
    if (sourceName === 'pdf') {
      const file = await filePicker.pickPdf();
      if (file) onPdfPick(file);
      return;
    }
    const files = await (sourceName === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(maxCount));
    setIsCameraDenied(files === 'denied');
    if (files !== 'denied') onImagesPick(files.slice(0, maxCount));
  }

  const [openSource, isPicking] = useExclusiveAction((sourceName: SourceName) =>
    pickFromSource(sourceName).catch(() => showErrorToast(translate(`pages.source.${sourceName}.failed`))),
  );

  if (maxCount <= 0) return <Banner message={translate('pages.full', { limit: LIMITS.pagesPerSong })} />;
  const sourceNames: SourceName[] = photoPicker.canUseCamera
    ? ['camera', 'photos', 'pdf']
    : ['photos', 'pdf'];
  return (
    <View style={styles.sources}>
      <View style={styles.row}>
        {sourceNames.map((sourceName) => (
          <Touchable
            key={sourceName}
            disabled={isPicking}
            onPress={() => openSource(sourceName)}
            style={styles.button}
          >
            <Icon icon={SOURCE_ICONS[sourceName]} color="accent" />
            <Text preset="secondaryStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {translate(`pages.source.${sourceName}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {isCameraDenied && (
        <Banner
          isCompact
          tone="danger"
          icon={CameraOff}
          message={translate('pages.cameraDenied')}
          action={{ label: translate('pages.cameraDenied.action'), onPress: photoPicker.openSettings }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sources: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SOURCE_ROW_HEIGHT,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
