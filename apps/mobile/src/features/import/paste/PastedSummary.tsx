import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { Text } from '../../../ui/Text.tsx';
import { describeImportError } from '../../../components/import/describe-import-error.ts';
import { DraftChips } from '../DraftChips.tsx';
import { DuplicateNotice } from './DuplicateNotice.tsx';
import type { PastedContent } from './read-pasted-text.ts';

/** Shows what was recognized in the pasted text. */
export function PastedSummary({ content }: { content: PastedContent }): ReactElement | null {
  const translate = useTranslate();
  if (content.kind === 'empty') return null;
  if (content.kind === 'link') return <Banner icon={Link} message={translate('import.paste.linkFound')} />;
  if (content.kind === 'failure') {
    return <Banner tone="danger" message={describeImportError(content.error, translate)} />;
  }

  const { title, artistName, originalKey } = content.draft;
  return (
    <View>
      <DuplicateNotice draft={content.draft} />
      <Text preset="overline" color={originalKey ? 'positive' : 'textMuted'}>
        {translate(originalKey ? 'import.paste.recognized' : 'import.paste.noChords')}
      </Text>
      <Text preset="title" color={title ? 'text' : 'textMuted'} numberOfLines={1}>
        {title ?? translate('import.paste.untitled')}
      </Text>
      {artistName !== undefined && (
        <Text preset="secondary" color="textMuted" numberOfLines={1}>
          {artistName}
        </Text>
      )}
      <DraftChips draft={content.draft} />
    </View>
  );
}
