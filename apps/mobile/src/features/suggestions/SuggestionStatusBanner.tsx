import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import type { SuggestionDetail } from '../../data/suggestions/suggestion-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import type { SuggestionReview } from './use-suggestion-review.ts';

interface SuggestionStatusBannerProps {
  detail: SuggestionDetail;
  review: SuggestionReview;
}

/** Says what became of the suggestion, or what stands in its way. The song's owner gets none for a clean one. */
export function SuggestionStatusBanner({ detail, review }: SuggestionStatusBannerProps): ReactElement | null {
  const translate = useTranslate();
  const { suggestion, song, band } = detail;
  const isOwnSong = song.ownerId === useAccount().userId;
  const name = band.songOwnerName;

  if (suggestion.status === 'accepted')
    return <Banner tone="positive" message={translate('suggestions.status.accepted')} />;
  if (suggestion.status === 'declined') return <Banner message={translate('suggestions.status.declined')} />;
  if (review.hasConflict)
    return (
      <Banner tone="danger" message={translate(`suggestions.conflict.${isOwnSong ? 'own' : 'other'}`)} />
    );
  if (review.changeCount === 0) return <Banner message={translate('suggestions.status.noChanges')} />;
  if (isOwnSong) return null;
  if (name === null) return <Banner message={translate('suggestions.status.ownerLeft')} />;
  return <Banner icon={Clock} message={translate('suggestions.status.pending', { name })} />;
}
