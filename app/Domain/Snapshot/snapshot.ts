import type { Instant } from '@Domain/Time/instant';

// targets/_shared/Snapshot.swift declares the same types. `npm run test:native` compares the two.

/** What the widgets, the Live Activity, Siri and the watch show, ready to display. */
export interface Snapshot {
  palette: SnapshotPalette;
  /** Today and the following days. */
  days: SnapshotDay[];
  /** Shown at any time outside `days`. */
  staleNotice: Notice;
  /** Set only without Pro. It replaces the Routines widget, Siri's routine reply and the watch app. */
  proNotice?: Notice;
  captureLink: SnapshotLink;
  watchLabels: WatchLabels;
  routineOptions: RoutineOption[];
  countdown?: FocusCountdown;
  /** The most recent commands whose effects this snapshot includes. */
  appliedCommandIds: string[];
}

/** Both values are `#RRGGBB`. */
export interface AdaptiveColor {
  light: string;
  dark: string;
}

export interface SnapshotPalette {
  background: AdaptiveColor;
  surface: AdaptiveColor;
  text: AdaptiveColor;
  textSecondary: AdaptiveColor;
  accent: AdaptiveColor;
  accentText: AdaptiveColor;
  onAccent: AdaptiveColor;
  routine: AdaptiveColor;
}

export interface Notice {
  title: string;
  message: string;
}

export interface SnapshotLink {
  label: string;
  url: string;
}

export interface WatchLabels {
  title: string;
  dictationButton: string;
  dictationPrompt: string;
  pendingCommands: string;
  completionHint: string;
}

export interface SnapshotDay {
  start: Instant;
  end: Instant;
  agendaSection: SnapshotSection;
  agendaRows: AgendaRow[];
  routineSection: SnapshotSection;
  routineRows: RoutineRow[];
}

export interface SnapshotSection {
  title: string;
  subtitle: string;
  url: string;
  emptyNotice: Notice;
}

export interface AgendaRow {
  id: string;
  title: string;
  detail: string;
  color: AdaptiveColor;
  url: string;
  visibleFrom: Instant;
  /** Exclusive. */
  visibleUntil: Instant;
  taskId?: string;
}

export interface RoutineRow {
  id: string;
  title: string;
  /** An Ionicons name. */
  icon: string;
  /** The corresponding SF Symbols name. */
  symbolName: string;
  url: string;
  /** The appearance after 0, 1, 2 and more presses that the app has not applied yet. Never empty. */
  states: RoutineRowState[];
}

export interface RoutineRowState {
  detail: string;
  /** `detail` without the streak. */
  compactDetail: string;
  /** From 0 to 1. */
  progress: number;
  isDone: boolean;
  /** If false, a press opens the row's `url`. */
  canLog: boolean;
}

/** A routine that Siri can log. */
export interface RoutineOption {
  id: string;
  title: string;
  reply: string;
}

export interface FocusCountdown {
  title: string;
  summary: string;
  completionLabel: string;
  url: string;
  /** The current phase and, unless it is paused, the later ones. */
  phases: CountdownPhase[];
  actions: CountdownAction[];
}

export interface CountdownPhase {
  label: string;
  detail: string;
  symbolName: string;
  color: AdaptiveColor;
  start: Instant;
  end: Instant;
  /** The remaining time of a paused phase, which replaces the running timer. */
  pausedTime?: string;
}

export interface CountdownAction {
  label: string;
  symbolName: string;
  /** The payload of the `updateFocus` command that a press sends. */
  transition: string;
}
