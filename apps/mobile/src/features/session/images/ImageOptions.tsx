import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { SegmentedControl } from '../../../ui/forms/SegmentedControl.tsx';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import type { SessionSettings } from '../session-settings.ts';

const PAGE_FITS = ['page', 'width'] as const;

interface ImageOptionsProps {
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
}

/** How page images are shown. These apply to every song. */
export function ImageOptions({ settings, onSettingsChange }: ImageOptionsProps): ReactElement {
  const translate = useTranslate();
  const { fitsTwoColumns } = usePageFrame();
  return (
    <>
      <SegmentedControl
        label={translate('pages.fit')}
        options={PAGE_FITS.map((value) => ({ value, label: translate(`pages.fit.${value}`) }))}
        value={settings.pageFit}
        onChange={(pageFit) => onSettingsChange({ pageFit })}
        style={styles.fit}
      />
      {fitsTwoColumns && (
        <SwitchRow
          title={translate('session.twoColumns')}
          subtitle={translate('session.twoColumns.hint')}
          value={settings.usesTwoColumns}
          onChange={(usesTwoColumns) => onSettingsChange({ usesTwoColumns })}
        />
      )}
      <SwitchRow
        title={translate('pages.invert')}
        subtitle={translate('pages.invert.hint')}
        value={settings.invertsPages}
        onChange={(invertsPages) => onSettingsChange({ invertsPages })}
      />
    </>
  );
}

const styles = StyleSheet.create({ fit: { marginVertical: SPACING.xs } });
