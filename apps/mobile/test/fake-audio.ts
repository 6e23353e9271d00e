import type { AppState } from '../src/services/app-state.ts';
import { createAudio } from '../src/services/audio/audio.ts';
import { createEmitter } from '../src/services/emitter.ts';

class FakeParameter {
  value = 1;
  setValueAtTime() {}
  exponentialRampToValueAtTime() {}
}

/** Serves as every type of node. */
class FakeNode {
  gain = new FakeParameter();
  pan = new FakeParameter();
  frequency = new FakeParameter();
  type = '';
  buffer = null;
  output: FakeNode | undefined;
  startTime: number | undefined;

  connect(output: FakeNode) {
    this.output = output;
  }
  start(time: number) {
    this.startTime = time;
  }
  stop() {}
  /** Returns the product of the gains from this node to the destination. */
  getTotalGain(): number {
    return this.gain.value * (this.output?.getTotalGain() ?? 1);
  }
}

/** Returns the real audio service over a driver that records its sources. The context's clock is `Date.now()`. */
export function createFakeAudio(appState: AppState) {
  const createdAt = Date.now();
  const interruptions = createEmitter<undefined>();
  const beats: FakeNode[] = [];
  const notes: FakeNode[] = [];
  const addNode = (nodes: FakeNode[]) => {
    const node = new FakeNode();
    nodes.push(node);
    return node;
  };
  const isAudible = (node: FakeNode) => node.getTotalGain() > 0;
  const context = {
    get currentTime() {
      return (Date.now() - createdAt) / 1000;
    },
    sampleRate: 8000,
    destination: new FakeNode(),
    createBuffer: () => ({ copyToChannel() {} }),
    createBufferSource: () => addNode(beats),
    createOscillator: () => addNode(notes),
    createGain: () => new FakeNode(),
    createStereoPanner: () => new FakeNode(),
  };
  const driver = {
    isActive: false,
    isRefusing: false,
    async activate() {
      if (driver.isRefusing) throw new Error('The audio session could not be activated');
      driver.isActive = true;
      return context;
    },
    async deactivate() {
      driver.isActive = false;
    },
    subscribeToInterruptions: interruptions.subscribe,
  };
  return {
    ...createAudio(driver, appState),
    driver,
    beats,
    interrupt: () => interruptions.emit(undefined),
    /** Returns the start times of the beats that are not muted. */
    getBeatTimesMs: () => beats.filter(isAudible).map(({ startTime = NaN }) => Math.round(startTime * 1000)),
    getNoteFrequencies: () => notes.filter(isAudible).map(({ frequency }) => Math.round(frequency.value)),
  };
}
