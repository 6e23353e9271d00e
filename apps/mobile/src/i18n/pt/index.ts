import { aboutMessages } from './about.ts';
import { arrangementMessages } from './arrangement.ts';
import { artistsMessages } from './artists.ts';
import { authMessages } from './auth.ts';
import { bandsMessages } from './bands.ts';
import { calendarMessages } from './calendar.ts';
import { chordSheetMessages } from './chord-sheet.ts';
import { clickMessages } from './click.ts';
import { commonMessages } from './common.ts';
import { diagramsMessages } from './diagrams.ts';
import { editorMessages } from './editor.ts';
import { exportMessages } from './export.ts';
import { importMessages } from './import.ts';
import { libraryMessages } from './library.ts';
import { pagesMessages } from './pages.ts';
import { panesMessages } from './panes.ts';
import { planningMessages } from './planning.ts';
import { recoveryMessages } from './recovery.ts';
import { repertoireMessages } from './repertoire.ts';
import { reportMessages } from './report.ts';
import { sessionMessages } from './session.ts';
import { setlistsMessages } from './setlists.ts';
import { settingsMessages } from './settings.ts';
import { shareLinksMessages } from './share-links.ts';
import { sheetMessages } from './sheet.ts';
import { suggestionsMessages } from './suggestions.ts';

export const portugueseMessages = {
  ...aboutMessages,
  ...arrangementMessages,
  ...artistsMessages,
  ...authMessages,
  ...bandsMessages,
  ...calendarMessages,
  ...chordSheetMessages,
  ...clickMessages,
  ...commonMessages,
  ...diagramsMessages,
  ...editorMessages,
  ...exportMessages,
  ...importMessages,
  ...libraryMessages,
  ...pagesMessages,
  ...panesMessages,
  ...planningMessages,
  ...recoveryMessages,
  ...repertoireMessages,
  ...reportMessages,
  ...sessionMessages,
  ...setlistsMessages,
  ...settingsMessages,
  ...shareLinksMessages,
  ...sheetMessages,
  ...suggestionsMessages,
};
