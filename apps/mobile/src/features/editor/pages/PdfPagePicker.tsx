import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeImportError } from '../../../components/import/describe-import-error.ts';
import { PdfPageThumbnail } from '../../../components/pages/PdfPageThumbnail.tsx';
import { encodePdfPage } from '../../../data/pages/encode-pages.ts';
import { usePdfDocument } from '../../../data/pages/use-pdf-document.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import type { PdfDocument } from '../../../services/pdf/pdf-reader.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { TextField } from '../../../ui/forms/TextField.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { AddingProgress } from './AddingProgress.tsx';
import { getDefaultLastPageText, parsePageIndex, parsePageRange } from './page-range.ts';
import type { PageAdder } from './use-add-pages.ts';

const PREVIEW_BOUNDS = { width: 130, height: 170 };

interface PageNumberFieldProps {
  document: PdfDocument;
  label: string;
  text: string;
  /** The page number that an empty field means. */
  placeholder?: string;
  onChange: (text: string) => void;
}

function PageNumberField({
  document,
  label,
  text,
  placeholder = '',
  onChange,
}: PageNumberFieldProps): ReactElement {
  const pageIndex = parsePageIndex(text || placeholder, document.pageCount);
  return (
    <View style={styles.column}>
      <PdfPageThumbnail
        document={pageIndex === undefined ? undefined : document}
        pageIndex={pageIndex ?? 0}
        bounds={PREVIEW_BOUNDS}
      />
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={onChange}
        containerStyle={styles.field}
      />
    </View>
  );
}

interface PdfPagePickerProps {
  file: PickedFile;
  /** How many more pages the song can have. */
  maxCount: number;
  adder: PageAdder;
  onClose: () => void;
}

function PageRangeForm(props: PdfPagePickerProps & { document: PdfDocument }): ReactElement {
  const { document, file, maxCount, adder, onClose } = props;
  const { pageCount } = document;
  const translate = useTranslate();
  const [firstText, setFirstText] = useState('1');
  const [lastText, setLastText] = useState(getDefaultLastPageText(pageCount));
  const range = parsePageRange(firstText, lastText, { pageCount, maxCount });
  const pageIndexes = range.problem ? [] : range.pageIndexes;
  const [addRange] = useExclusiveAction(async () => {
    await adder.addPages(
      pageIndexes.map((pageIndex) => () => encodePdfPage(document, pageIndex, file.fileName)),
    );
    onClose();
  });

  return (
    <View style={styles.form}>
      <View style={styles.columns}>
        <PageNumberField
          document={document}
          label={translate('pages.range.first')}
          text={firstText}
          onChange={setFirstText}
        />
        <PageNumberField
          document={document}
          label={translate('pages.range.last')}
          text={lastText}
          placeholder={firstText}
          onChange={setLastText}
        />
      </View>
      {adder.progress ? (
        <AddingProgress progress={adder.progress} onStop={onClose} />
      ) : (
        <>
          <Text aria-live="polite" preset="secondary" color={range.problem ? 'danger' : 'textMuted'}>
            {translate(`pages.range.${range.problem ?? 'hint'}`, { pageCount, maxCount })}
          </Text>
          <Button
            label={translate('pages.range.add', { count: pageIndexes.length })}
            isDisabled={range.problem !== null}
            onPress={addRange}
          />
        </>
      )}
    </View>
  );
}

/** Opens `file`, and adds the range of its pages that the user picks. */
export function PdfPagePicker(props: PdfPagePickerProps): ReactElement {
  const translate = useTranslate();
  const { document, error } = usePdfDocument(props.file);
  if (document) return <PageRangeForm {...props} document={document} />;
  if (error) return <Banner tone="danger" icon={FileX} message={describeImportError(error, translate)} />;
  return (
    <View style={styles.loading}>
      <LoadingState />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingTop: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, alignItems: 'center', gap: SPACING.md },
  field: { alignSelf: 'stretch' },
  loading: { height: 2 * PREVIEW_BOUNDS.height },
});
