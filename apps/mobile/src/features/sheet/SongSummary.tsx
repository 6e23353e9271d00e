import { openURL } from 'expo-linking';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TempoChip } from '../../components/click/TempoChip.tsx';
import { describeCapo } from '../../components/keys/capo-choices.ts';
import { PagesChoice } from '../../components/pages/PagesChoice.tsx';
import { useKeyNotice } from '../../components/pages/use-key-notice.ts';
import { describePart, describePartKey } from '../../components/part/part-labels.ts';
import { LastPlayedChip } from '../../components/setlists/LastPlayedChip.tsx';
import { getHostName } from '../../components/songs/song-details.ts';
import { useGetSongOwner } from '../../components/songs/SongOwnerMark.tsx';
import { SuggestionBanner } from '../../components/suggestions/SuggestionBanner.tsx';
import { ConflictBanner } from '../../components/sync/RecoveryBanners.tsx';
import { hasTextAndPages, isShownAsPages } from '../../data/pages/song-content.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import type { SongRow } from '../../database/view-tables.ts';
import { formatSongDuration } from '../../i18n/duration.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { Icon } from '../../ui/Icon.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { CorrectedCopyBanner } from './CorrectedCopyBanner.tsx';
import type { SheetOrigin } from './use-song-sheet.ts';

const MAX_NOTE_LINE_COUNT = 5;

function ReferenceLinkChip({ url }: { url: string }): ReactElement {
  const translate = useTranslate();
  const host = getHostName(url);
  return (
    <Chip
      icon={ExternalLink}
      label={host}
      accessibilityLabel={translate('sheet.link.open', { host })}
      onPress={() => openURL(url).catch(() => showErrorToast(translate('sheet.link.failed')))}
    />
  );
}

/** How the player has changed the text. */
function ViewChips({
  sheet,
  onCapoPress,
  onPartPress,
}: Pick<SongSummaryProps, 'sheet' | 'onCapoPress' | 'onPartPress'>): ReactElement {
  const translate = useTranslate();
  const { showsDiagrams, simplifiesChords, updateSettings } = useReadingSettings();
  const hasChords = sheet.lines.some(({ tokens }) => tokens.some(({ chord }) => chord));
  const { playerCapoFret, writtenCapoFret, instrumentSemitones } = sheet.options;
  const hasCapo = playerCapoFret !== 0 || writtenCapoFret !== 0;
  const shapeKey = sheet.notation === 'chords' ? sheet.shapeKey : undefined;
  return (
    <>
      {simplifiesChords && hasChords && (
        <Chip
          icon={X}
          label={translate('sheet.simplified')}
          isSelected
          onPress={() => updateSettings({ simplifiesChords: false })}
        />
      )}
      {sheet.notation === 'lyrics' && (
        <Chip
          icon={X}
          label={translate('sheet.lyricsOnly')}
          isSelected
          onPress={() => sheet.updatePart({ notation: 'chords' })}
        />
      )}
      {hasCapo && sheet.notation !== 'lyrics' && instrumentSemitones === 0 && (
        <Chip label={describeCapo({ fret: playerCapoFret, shapeKey }, translate)} onPress={onCapoPress} />
      )}
      {sheet.notation === 'chords' && instrumentSemitones !== 0 && (
        <Chip
          isSelected
          label={
            describePartKey(sheet, translate) ??
            describePart({ notation: 'chords', instrumentSemitones }, translate)
          }
          onPress={onPartPress}
        />
      )}
      {!showsDiagrams && hasChords && sheet.notation === 'chords' && (
        <Chip
          icon={Grid3x3}
          hasMenu
          label={translate('diagrams.strip.show')}
          onPress={() => updateSettings({ showsDiagrams: true })}
        />
      )}
    </>
  );
}

/** The key and capo that pages are written for, which the player cannot change. */
function PageKeyChips({ song: { originalKey, writtenCapoFret } }: { song: SongRow }): ReactElement {
  const translate = useTranslate();
  return (
    <>
      {originalKey !== null && <Chip label={translate('sheet.key')} value={originalKey} />}
      {writtenCapoFret !== 0 && <Chip label={describeCapo({ fret: writtenCapoFret }, translate)} />}
    </>
  );
}

interface SongSummaryProps {
  song: SongRow;
  sheet: PlayerSheet;
  origin: SheetOrigin | undefined;
  /** The screen's header has the title. */
  isWide: boolean;
  noteText: string;
  onCapoPress: () => void;
  onPartPress: () => void;
  onNotePress: () => void;
}

/** What is above the first line of the sheet: the title, the player's view, the song's details and the note. */
export function SongSummary({
  song,
  sheet,
  origin,
  isWide,
  noteText,
  onCapoPress,
  onPartPress,
  onNotePress,
}: SongSummaryProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const showsPages = isShownAsPages(song, sheet.view);
  const owner = useGetSongOwner()(song.ownerId);
  const subtitle = joinLabels(song.artistName, owner?.label);
  const pagesKeyNotice = useKeyNotice(song.originalKey, origin?.keyOverride ?? 0);
  return (
    <View style={styles.summary}>
      {!isWide && <ScreenTitle overline={origin?.setlistName} title={song.title} subtitle={subtitle} />}
      {isWide && subtitle ? (
        <Text color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
      <ChipRow isWrapped={isWide}>
        {showsPages ? (
          <PageKeyChips song={song} />
        ) : (
          <ViewChips sheet={sheet} onCapoPress={onCapoPress} onPartPress={onPartPress} />
        )}
        <TempoChip song={song} />
        <LastPlayedChip song={song} />
        {song.referenceUrl !== null && <ReferenceLinkChip url={song.referenceUrl} />}
        {song.durationSeconds !== null && (
          <Chip icon={Clock} label={formatSongDuration(song.durationSeconds)} />
        )}
        {[...new Set(song.tags)].map((tag) => (
          <Chip key={tag} icon={Tag} label={tag} />
        ))}
      </ChipRow>
      {hasTextAndPages(song) && (
        <PagesChoice
          showsPages={showsPages}
          onChange={(prefersPages) => sheet.updateView({ prefersPages })}
        />
      )}
      {showsPages && pagesKeyNotice !== null && <Banner message={pagesKeyNotice} style={styles.banner} />}
      <ConflictBanner songId={song.id} style={styles.banner} />
      <SuggestionBanner songId={song.id} style={styles.banner} />
      <CorrectedCopyBanner songId={song.id} style={styles.banner} />
      {noteText !== '' && (
        <Touchable
          aria-label={`${translate('sheet.note')}: ${noteText}`}
          onPress={onNotePress}
          style={styles.note}
        >
          <Icon icon={Lock} size={18} color="textMuted" />
          <Text preset="secondary" numberOfLines={MAX_NOTE_LINE_COUNT} style={styles.noteText}>
            {noteText}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingBottom: SPACING.lg },
  subtitle: { marginBottom: SPACING.xs },
  banner: { marginTop: SPACING.sm },
  note: {
    flexDirection: 'row',
    gap: 10,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  noteText: { flex: 1 },
}));
