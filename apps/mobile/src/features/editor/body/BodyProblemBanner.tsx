import { listFlaggedTokens, type FlaggedToken, type ParsedLine } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';

const MAX_QUOTED_LENGTH = 24;

interface BodyProblemBannerProps {
  lines: readonly ParsedLine[];
  excessLength: number;
  onShowToken: (token: FlaggedToken) => void;
}

/** Says that the body is too long, or else steps through its flagged tokens. */
export function BodyProblemBanner({
  lines,
  excessLength,
  onShowToken,
}: BodyProblemBannerProps): ReactElement | null {
  const translate = useTranslate();
  const tokens = listFlaggedTokens(lines);
  // After an edit the banner starts again at the first token.
  const [shown, setShown] = useState({ lines, index: -1 });
  const shownIndex = shown.lines === lines ? shown.index : -1;
  const nextIndex = (shownIndex + 1) % tokens.length;
  const index = Math.max(0, shownIndex);
  const token = tokens[index];
  const nextToken = tokens[nextIndex];

  if (excessLength > 0) {
    return (
      <Banner
        tone="danger"
        message={translate('editor.body.tooLong', { excessLength, limit: LIMITS.songBodyLength })}
      />
    );
  }
  if (!token || !nextToken) return null;

  const message = translate(token.isUnread ? 'editor.flag.unread' : 'editor.flag', {
    line: token.lineIndex + 1,
    text: token.text.slice(0, MAX_QUOTED_LENGTH),
  });
  const hasSeveralTokens = tokens.length > 1;
  return (
    <Banner
      tone={token.isUnread ? 'neutral' : 'danger'}
      message={
        hasSeveralTokens
          ? translate('editor.flag.position', { message, position: index + 1, count: tokens.length })
          : message
      }
      action={{
        label: translate(hasSeveralTokens && shownIndex >= 0 ? 'editor.flag.next' : 'editor.flag.show'),
        onPress: () => {
          setShown({ lines, index: nextIndex });
          onShowToken(nextToken);
        },
      }}
    />
  );
}
