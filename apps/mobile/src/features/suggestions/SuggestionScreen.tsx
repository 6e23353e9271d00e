import { useLocalSearchParams } from 'expo-router';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';

import { buildSuggestionQuery } from '../../data/suggestions/suggestion-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { SuggestionView } from './SuggestionView.tsx';

export function SuggestionScreen(): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack('/');
  const { suggestionId } = useLocalSearchParams<{ suggestionId: string }>();
  const query = useDatabaseQuery(buildSuggestionQuery(suggestionId));

  function renderUnavailableState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        tone="neutral"
        icon={PencilOff}
        title={translate('suggestions.missing.title')}
        message={translate('suggestions.missing.message')}
      >
        <Button label={translate('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }

  if (query.data) return <SuggestionView detail={query.data} />;
  return <Screen header={<StackHeader fallbackHref="/" />}>{renderUnavailableState()}</Screen>;
}
