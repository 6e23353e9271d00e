import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { describeCapo } from './capo-choices.ts';

interface KeySuggestionBannerProps {
  suggestedKey: string;
  writtenCapoFret: number;
  onAccept: (key: string) => void;
}

export function KeySuggestionBanner({
  suggestedKey: key,
  writtenCapoFret,
  onAccept,
}: KeySuggestionBannerProps): ReactElement {
  const translate = useTranslate();
  const message =
    writtenCapoFret === 0
      ? translate('sheet.originalKey.suggestion', { key })
      : translate('sheet.originalKey.suggestionWithCapo', {
          key,
          capo: describeCapo({ fret: writtenCapoFret }, translate),
        });
  return (
    <Banner
      icon={Sparkles}
      message={message}
      action={{ label: translate('sheet.originalKey.accept', { key }), onPress: () => onAccept(key) }}
    />
  );
}
