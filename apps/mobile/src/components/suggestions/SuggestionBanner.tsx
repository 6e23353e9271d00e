import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { OPEN_SUGGESTIONS_QUERY, type SuggestionSummary } from '../../data/suggestions/suggestion-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSuggestionHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';

interface SuggestionBannerProps {
  /** With neither id, the banner is limited to what waits for the user: a decision to make, or one to read. */
  songId?: string;
  bandId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers the open suggestions of a song, of a band, or of the user. Renders nothing without any. */
export function SuggestionBanner({ songId, bandId, style }: SuggestionBannerProps): ReactElement | null {
  const translate = useTranslate();
  const { userId } = useAccount();
  const [isListOpen, setIsListOpen] = useState(false);
  const { data: openSuggestions = [] } = useDatabaseQuery(OPEN_SUGGESTIONS_QUERY);

  function isInScope(suggestion: SuggestionSummary): boolean {
    if (songId) return suggestion.songId === songId;
    if (bandId) return suggestion.bandId === bandId;
    return suggestion.status !== 'pending' || suggestion.songOwnerId === userId;
  }

  function describeSuggestion({ status, authorId, author }: SuggestionSummary): string {
    if (authorId === userId) return translate(`suggestions.summary.own.${status}`);
    return translate('suggestions.summary', { name: author?.name ?? translate('suggestions.formerMember') });
  }

  function openSuggestion({ id }: SuggestionSummary): void {
    setIsListOpen(false);
    router.navigate(getSuggestionHref(id));
  }

  function buildMessage(suggestion: SuggestionSummary): string {
    const summary = describeSuggestion(suggestion);
    return songId
      ? summary
      : translate('suggestions.summary.withTitle', { summary, title: suggestion.title });
  }

  const suggestions = openSuggestions.filter(isInScope);
  const [first] = suggestions;
  if (!first) return null;
  const isSingle = suggestions.length === 1;
  const needsDecision = suggestions.some(({ songOwnerId }) => songOwnerId === userId);
  return (
    <>
      <Banner
        tone={isSingle && first.status === 'accepted' ? 'positive' : 'neutral'}
        icon={PencilLine}
        message={
          isSingle ? buildMessage(first) : translate('suggestions.count', { count: suggestions.length })
        }
        action={{
          label: translate(needsDecision ? 'suggestions.review' : 'suggestions.see'),
          onPress: () => (isSingle ? openSuggestion(first) : setIsListOpen(true)),
        }}
        style={style}
      />
      <BottomSheet
        isOpen={isListOpen}
        title={translate('suggestions.list')}
        onClose={() => setIsListOpen(false)}
      >
        {suggestions.map((suggestion, index) => (
          <ListRow
            key={suggestion.id}
            title={suggestion.title}
            subtitle={joinLabels(describeSuggestion(suggestion), suggestion.message)}
            leading={<Avatar name="?" {...suggestion.author} size={40} />}
            hasChevron
            hasDivider={index < suggestions.length - 1}
            onPress={() => openSuggestion(suggestion)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
