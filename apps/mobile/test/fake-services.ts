import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import type { About } from '../src/services/about/about.ts';
import type { DatePicker } from '../src/services/date-picker.tsx';
import { createEmitter } from '../src/services/emitter.ts';
import type { OutgoingFile, OutgoingStream } from '../src/services/files/share-sheet.ts';
import type { HapticEffect } from '../src/services/haptics.ts';
import type { KeyListenerProps, KeyPress } from '../src/services/hardware-keys.ts';
import { createFakeAudio } from './fake-audio.ts';
import { createFakeImportServices } from './fake-import-services.ts';
import { createFakePageStore } from './fake-page-store.ts';
import { createInMemoryBackend } from './in-memory-backend.ts';
import { nodeHashing } from './node-hashing.ts';
import { createNodeSqlite } from './node-sqlite.ts';

function createFakeAbout(): About {
  return {
    privacyPolicyUrl: 'https://example.com/privacy',
    supportEmail: 'support@example.com',
    loadLicenses: async () => [
      { name: 'pdfjs-dist', version: '6.0.0', license: 'Apache-2.0', text: 'Apache License' },
      { name: 'react', version: '19.0.0', license: 'MIT', text: 'MIT License\n\nPermission is granted' },
    ],
  };
}

function createFakeAppState() {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
}

function createFakeClipboard() {
  let storedText = '';
  return {
    readText: async () => storedText,
    async writeText(text: string) {
      storedText = text;
    },
  };
}

function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect: HapticEffect) => void playedEffects.push(effect) };
}

function createFakeHardwareKeys() {
  const { subscribe, emit } = createEmitter<KeyPress>();
  function KeyListener({ onKeyPress }: KeyListenerProps) {
    useEffect(() => subscribe(onKeyPress), [onKeyPress]);
    return null;
  }
  return { KeyListener, pressKey: (key: string, { isRepeat = false } = {}) => emit({ key, isRepeat }) };
}

function createFakeKeepAwake() {
  const tags = new Set<string | undefined>();
  return {
    get isActive() {
      return tags.size > 0;
    },
    activate: async (tag?: string) => void tags.add(tag),
    deactivate: async (tag?: string) => void tags.delete(tag),
  };
}

function createFakeMonitoring() {
  const reportedErrors: unknown[] = [];
  const reportedChords: string[] = [];
  return {
    reportedErrors,
    reportedChords,
    reportError: (error: unknown) => void reportedErrors.push(error),
    reportUnrecognizedChord: (token: string) => void reportedChords.push(token),
  };
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key "${key}"`);
      items.set(key, value);
    },
    deleteItem: async (key: string) => void items.delete(key),
  };
}

function createFakeShareSheet() {
  const sharedTexts: string[] = [];
  const sharedFiles: OutgoingFile[] = [];
  const sharedPdfs: { fileName: string; html: string }[] = [];
  return {
    sharedTexts,
    sharedFiles,
    sharedPdfs,
    shareText: async (text: string) => void sharedTexts.push(text),
    shareFile: async (file: OutgoingFile) => void sharedFiles.push(file),
    async shareStream({ writeContent, ...file }: OutgoingStream) {
      const chunks: Uint8Array[] = [];
      await writeContent(async (bytes) => void chunks.push(bytes));
      sharedFiles.push({ ...file, content: Uint8Array.from(chunks.flatMap((chunk) => [...chunk])) });
    },
    sharePdf: async (fileName: string, html: string) => void sharedPdfs.push({ fileName, html }),
    deleteSharedFiles() {
      sharedFiles.length = 0;
      sharedPdfs.length = 0;
    },
  };
}

function createFakeSystemBars() {
  const systemBars = {
    isHidden: false,
    themePreference: 'system',
    followTheme(preference: string) {
      systemBars.themePreference = preference;
      return () => {};
    },
    hideNavigationBar() {
      systemBars.isHidden = true;
      return () => {
        systemBars.isHidden = false;
      };
    },
  };
  return systemBars;
}

/** Returns the device services of one phone. Each fake adds the members that a test needs to drive or read it. */
export function createFakeServices({ languageTags = ['en-US'] } = {}) {
  const appState = createFakeAppState();
  return {
    ...createFakeImportServices(),
    about: createFakeAbout(),
    appState,
    audio: createFakeAudio(appState),
    backend: createInMemoryBackend(),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    datePicker: { Dialog: () => null } as DatePicker,
    deviceLocale: { getLanguageTags: () => languageTags, getTimeZone: () => 'America/Sao_Paulo' },
    haptics: createFakeHaptics(),
    hardwareKeys: createFakeHardwareKeys(),
    hashing: nodeHashing,
    ids: { createId: (): string => randomUUID() },
    keepAwake: createFakeKeepAwake(),
    monitoring: createFakeMonitoring(),
    pageStore: createFakePageStore(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
    sqlite: createNodeSqlite(),
    systemBars: createFakeSystemBars(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
