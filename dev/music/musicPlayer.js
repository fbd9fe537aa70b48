import { rampGain } from '../audio/rampGain.js';
import { renderTones, renderTrack } from './renderTrack.js';
import { STEREO_TEST, TRACKS } from './tracks.js';

/** Several times the duration of rampGain. */
const FADE_OUT_SECONDS = 0.1;

/** A phone's music app. It plays into `output`, and keeps `isMusicPlaying`, `trackName` and `playerError` in `store`. */
export function createMusicPlayer({ context, store }) {
  const output = new GainNode(context);
  let trackIndex = 0;
  let buffer = null;
  let positionSeconds = 0;
  let playback = null;
  let latestLoad = null;

  function startPlayback() {
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    const envelope = new GainNode(context, { gain: 0 });
    source.connect(envelope).connect(output);
    source.onended = () => envelope.disconnect();
    source.start(0, positionSeconds);
    rampGain(envelope, 1);
    playback = { source, envelope, startSeconds: context.currentTime };
  }

  function stopPlayback() {
    positionSeconds = (positionSeconds + context.currentTime - playback.startSeconds) % buffer.duration;
    rampGain(playback.envelope, 0);
    playback.source.stop(context.currentTime + FADE_OUT_SECONDS);
    playback = null;
  }

  const isActive = () => store.getState().isMusicPlaying && !store.getState().isInCall;

  function updatePlayback() {
    if (playback && !isActive()) stopPlayback();
    if (!playback && buffer && isActive()) startPlayback();
  }
  store.subscribe(updatePlayback);

  async function loadAndPlay(trackName, pendingBuffer) {
    latestLoad = pendingBuffer;
    store.setState({ isMusicPlaying: true, playerError: null });
    const loadedBuffer = await pendingBuffer;
    if (latestLoad !== pendingBuffer) return;
    if (playback) stopPlayback();
    buffer = loadedBuffer;
    positionSeconds = 0;
    store.setState({ trackName });
  }

  function skipTracks(trackCount) {
    trackIndex = (trackIndex + trackCount + TRACKS.length) % TRACKS.length;
    return loadAndPlay(TRACKS[trackIndex].name, renderTrack(TRACKS[trackIndex]));
  }

  async function playFile(file) {
    try {
      await loadAndPlay(file.name, await context.decodeAudioData(await file.arrayBuffer()));
    } catch (error) {
      store.setState({ playerError: `${file.name} could not be played: ${error.message}` });
    }
  }

  return {
    output,
    isActive,
    play: () => (buffer ? store.setState({ isMusicPlaying: true }) : skipTracks(0)),
    pause: () => store.setState({ isMusicPlaying: false }),
    next: () => skipTracks(1),
    previous: () => skipTracks(-1),
    playStereoTest: () => loadAndPlay(STEREO_TEST.name, renderTones(STEREO_TEST)),
    playFile,
  };
}
