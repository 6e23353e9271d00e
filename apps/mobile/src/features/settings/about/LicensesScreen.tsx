import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { getLicenseHref } from '../../../navigation/routes.ts';
import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { List } from '../../../ui/lists/List.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { useLicenses } from './use-licenses.ts';

export function LicensesScreen(): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  const { data: licenses, isError, refetch } = useLicenses();
  const title = (
    <ScreenTitle title={translate('about.licenses.title')} subtitle={translate('about.licenses.intro')} />
  );
  return (
    <Screen header={<StackHeader fallbackHref="/settings" />}>
      {licenses ? (
        <List
          data={licenses}
          ListHeaderComponent={title}
          keyExtractor={({ name, version }) => `${name}@${version}`}
          renderItem={({ item, index }) => (
            <ListRow
              title={item.name}
              subtitle={joinLabels(item.version, item.license)}
              hasChevron
              onPress={() => router.navigate(getLicenseHref(index))}
            />
          )}
        />
      ) : (
        <>
          {title}
          {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
        </>
      )}
    </Screen>
  );
}
