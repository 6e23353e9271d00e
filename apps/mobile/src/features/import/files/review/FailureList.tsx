import type { ImportError } from '@setlist/song-formats';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { describeImportError } from '../../../../components/import/describe-import-error.ts';
import { useTranslate } from '../../../../i18n/use-translate.ts';
import { IconBadge } from '../../../../ui/Badge.tsx';
import { joinLabels } from '../../../../ui/join-labels.ts';
import { List } from '../../../../ui/lists/List.tsx';
import { ListRow } from '../../../../ui/lists/ListRow.tsx';

export function FailureList({ failures }: { failures: readonly ImportError[] }): ReactElement {
  const translate = useTranslate();
  return (
    <List
      data={failures}
      renderItem={({ item: failure }) => (
        <ListRow
          title={joinLabels(failure.songTitle, failure.fileName)}
          subtitle={describeImportError(failure, translate)}
          maxLineCount={0}
          leading={<IconBadge icon={FileX} tone="danger" />}
        />
      )}
    />
  );
}
