import { getBeatEndSec, type PlannedBeat } from './plan/planner';
import { isCountInBar } from './plan/practiceRules';
import { hasBarLineChange } from './plan/program';
import type { PlaybackState, TrainerRun } from './playbackStore';

/** A time on the audio clock, and the beat that plays at that time. */
export interface Playhead {
  beat: PlannedBeat;
  timeSec: number;
}

/** The store's state, with the field that only this feature reads. */
export interface EngineState extends PlaybackState {
  /** See `Program.sectionId`. */
  sectionId: number;
}

type Progress = Pick<
  PlaybackState,
  'barNumber' | 'elapsedSec' | 'outgoingClick' | 'trainer' | 'click'
>;

function getTrainerAt(beat: PlannedBeat, timeSec: number): TrainerRun | null {
  const { trainer, click } = beat.program;
  if (!trainer || isCountInBar(beat.barNumber)) return trainer;
  const timeInBarSec = beat.beatIndex * beat.anchor.beatDurationSec + timeSec - beat.startSec;
  const isBarComplete = beat.beatIndex === click.beatsPerBar - 1 && timeSec >= getBeatEndSec(beat);
  return {
    config: trainer.config,
    elapsedSec: trainer.elapsedSec + timeInBarSec,
    completedBarCount: trainer.completedBarCount + (isBarComplete ? 1 : 0),
  };
}

/** Derives the state that follows the audio clock. */
export function getProgress(state: EngineState, playhead: Playhead): Progress {
  const { beat } = playhead;
  const { program } = beat;
  const timeSec = Math.min(Math.max(playhead.timeSec, beat.startSec), getBeatEndSec(beat));
  const elapsedMs = Math.round((timeSec - (beat.originSec ?? timeSec)) * 1000);
  const isTrainerRunning = state.trainer !== null && program.sectionId === state.sectionId;
  const bpm = isTrainerRunning ? program.click.bpm : state.click.bpm;
  return {
    barNumber: Math.max(0, beat.barNumber),
    elapsedSec: Math.floor(elapsedMs / 1000),
    outgoingClick: hasBarLineChange(program, state) ? program.click : null,
    trainer: isTrainerRunning ? getTrainerAt(beat, timeSec) : state.trainer,
    click: bpm === state.click.bpm ? state.click : { ...state.click, bpm },
  };
}

/** Ignores `trainer`, whose elapsed time would render its screens again on every heartbeat. */
export function hasVisibleChange(state: PlaybackState, progress: Progress): boolean {
  return (
    progress.barNumber !== state.barNumber ||
    progress.elapsedSec !== state.elapsedSec ||
    progress.outgoingClick !== state.outgoingClick ||
    progress.click !== state.click
  );
}
