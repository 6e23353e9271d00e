import type { Language } from '@setlist/protocol';
import { createContext } from 'react';

interface SignInLanguage {
  /** Undefined until the user picks one. */
  language?: Language;
  setLanguage: (language: Language) => void;
}

/** Provided only while no user is signed in. */
export const SignInLanguageContext = createContext<SignInLanguage | undefined>(undefined);
