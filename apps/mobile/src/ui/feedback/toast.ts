import { useFocusEffect } from 'expo-router';
import { createElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { Toast, type ToastProps } from '../overlay/Toast.tsx';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

let suppressorCount = 0;
const plainToastIds = new Set<string>();
const deferredErrorsById = new Map<string, ToastProps>();

function getToastText({ message, subject }: ToastProps): string {
  return subject ? `${subject}: ${message}` : message;
}

/** Replaces a visible toast with the same `id`. Returns the toast's id, or undefined while toasts are suppressed. */
function presentToast(props: ToastProps, duration: number, id?: string): string | number | undefined {
  if (suppressorCount > 0) return undefined;
  AccessibilityInfo.announceForAccessibility(getToastText(props));
  return toast.custom(createElement(Toast, props), { id, duration });
}

export function showToast(message: string, id = message): void {
  plainToastIds.add(id);
  presentToast({ message }, SHORT_DURATION_MS, id);
}

/** Dismisses the toasts of `showToast`. An error or an Undo button stays. */
export function dismissPlainToasts(): void {
  for (const toastId of plainToastIds) toast.dismiss(toastId);
  plainToastIds.clear();
}

export function dismissToast(id: string): void {
  toast.dismiss(id);
}

export function showErrorToast(message: string, subject?: string): void {
  const props = { message, subject, isError: true };
  const id = getToastText(props);
  if (suppressorCount > 0) deferredErrorsById.set(id, props);
  presentToast(props, LONG_DURATION_MS, id);
}

/** Shows `message` with an Undo button, and replaces a toast with the same `id`. `onUndo` runs at most once. */
export function showUndoToast(
  message: string,
  onUndo: () => void,
  { id, undoLabel }: { id?: string; undoLabel?: string } = {},
): void {
  let isUndone = false;
  const toastId = presentToast({ message, onUndo: undoAction, undoLabel }, LONG_DURATION_MS, id);

  function undoAction(): void {
    if (isUndone) return;
    isUndone = true;
    toast.dismiss(toastId);
    onUndo();
  }
}

/** Returns the function that ends the suppression. */
function suppressToasts(): () => void {
  suppressorCount += 1;
  toast.dismiss();
  return () => {
    suppressorCount -= 1;
    const errors = [...deferredErrorsById.values()];
    deferredErrorsById.clear();
    for (const { message, subject } of errors) showErrorToast(message, subject);
  };
}

/** Hides toasts while the calling screen has the focus. Errors from that time are shown afterwards. */
export function useSuppressToasts(): void {
  useFocusEffect(suppressToasts);
}
