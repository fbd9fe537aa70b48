import koffi from 'koffi';

import { UserError } from '../userError.js';

// Constants and layouts of libpulse's public headers. A struct is declared up to the last member that is read.
export const CONTEXT_STATE = { ready: 4, failed: 5, terminated: 6 };
export const CONTEXT_NO_AUTOSPAWN = 0x1;
export const STREAM_STATE = { creating: 1, ready: 2 };
export const STREAM_FLAG = { dontMove: 0x200, adjustLatency: 0x2000 };
export const SAMPLE_FORMAT = { s16le: 3, float32le: 5 };
export const OPERATION_STATE = { running: 0, done: 1 };
export const SEEK_ABSOLUTE = 1;
export const SERVER_DEFAULT = 0xffffffff;
export const INVALID_INDEX = 0xffffffff;
export const FACILITY = { sink: 0, sinkInput: 2, server: 7 };
export const FACILITY_MASK = 0xf;

const SampleSpec = koffi.struct('pa_sample_spec', { format: 'int', rate: 'uint32', channels: 'uint8' });
const ChannelMap = koffi.struct({ channels: 'uint8', map: koffi.array('int', 32) });
const ChannelVolumes = koffi.struct({ channels: 'uint8', values: koffi.array('uint32', 32) });
koffi.struct('pa_buffer_attr', {
  maxlength: 'uint32',
  tlength: 'uint32',
  prebuf: 'uint32',
  minreq: 'uint32',
  fragsize: 'uint32',
});

export const ServerInfo = koffi.struct({
  userName: 'str',
  hostName: 'str',
  serverVersion: 'str',
  serverName: 'str',
  sampleSpec: SampleSpec,
  defaultSinkName: 'str',
});

export const SinkInfo = koffi.struct({
  name: 'str',
  index: 'uint32',
  description: 'str',
  sampleSpec: SampleSpec,
  channelMap: ChannelMap,
  ownerModule: 'uint32',
  volume: ChannelVolumes,
  mute: 'int',
  monitorSource: 'uint32',
  monitorSourceName: 'str',
  latency: 'uint64',
  driver: 'str',
  flags: 'int',
  proplist: 'void *',
  configuredLatency: 'uint64',
  baseVolume: 'uint32',
  state: 'int',
  volumeStepCount: 'uint32',
  card: 'uint32',
  portCount: 'uint32',
  ports: 'void *',
  activePort: 'void *',
});

export const PortInfo = koffi.struct({ name: 'str', description: 'str' });

export const SinkInputInfo = koffi.struct({
  index: 'uint32',
  name: 'str',
  ownerModule: 'uint32',
  client: 'uint32',
  sink: 'uint32',
});

/** The first two members are a struct timeval of a 64-bit system. */
export const TimingInfo = koffi.struct({
  seconds: 'int64',
  microseconds: 'int64',
  synchronizedClocks: 'int',
  sinkUs: 'uint64',
  sourceUs: 'uint64',
  transportUs: 'uint64',
  playing: 'int',
  writeIndexCorrupt: 'int',
  writeIndex: 'int64',
  readIndexCorrupt: 'int',
  readIndex: 'int64',
  configuredSinkUs: 'uint64',
});

export const CALLBACK_TYPE = {
  info: koffi.pointer(koffi.proto('void InfoCallback(void *context, void *info, void *userdata)')),
  list: koffi.pointer(koffi.proto('void ListCallback(void *context, void *info, int isLast, void *userdata)')),
  event: koffi.pointer(koffi.proto('void EventCallback(void *context, int type, uint32 index, void *userdata)')),
};

const PROTOTYPES = [
  'void *pa_mainloop_new()',
  'void *pa_mainloop_get_api(void *mainloop)',
  'int pa_mainloop_iterate(void *mainloop, int shouldBlock, void *exitCode)',
  'void pa_mainloop_free(void *mainloop)',
  'void *pa_context_new(void *api, str name)',
  'int pa_context_connect(void *context, str server, int flags, void *spawnApi)',
  'int pa_context_get_state(void *context)',
  'int pa_context_errno(void *context)',
  'void pa_context_disconnect(void *context)',
  'void pa_context_unref(void *context)',
  'void pa_context_set_subscribe_callback(void *context, EventCallback *callback, void *userdata)',
  'void *pa_context_subscribe(void *context, int mask, void *callback, void *userdata)',
  'void *pa_context_get_server_info(void *context, InfoCallback *callback, void *userdata)',
  'void *pa_context_get_sink_info_list(void *context, ListCallback *callback, void *userdata)',
  'void *pa_context_get_sink_input_info_list(void *context, ListCallback *callback, void *userdata)',
  'void *pa_context_move_sink_input_by_index(void *context, uint32 input, uint32 sink, void *callback, void *userdata)',
  'void *pa_context_load_module(void *context, str name, str options, void *callback, void *userdata)',
  'void *pa_context_unload_module(void *context, uint32 index, void *callback, void *userdata)',
  'int pa_operation_get_state(void *operation)',
  'void pa_operation_unref(void *operation)',
  'void *pa_stream_new(void *context, str name, pa_sample_spec *sampleSpec, void *channelMap)',
  'int pa_stream_connect_playback(void *stream, str sink, pa_buffer_attr *buffer, int flags, void *volume, void *sync)',
  'int pa_stream_connect_record(void *stream, str source, pa_buffer_attr *buffer, int flags)',
  'int pa_stream_get_state(void *stream)',
  'int pa_stream_write(void *stream, void *data, size_t byteCount, void *free, int64 offset, int seekMode)',
  'int pa_stream_peek(void *stream, void *dataPointer, void *byteCountPointer)',
  'int pa_stream_drop(void *stream)',
  'void *pa_stream_update_timing_info(void *stream, void *callback, void *userdata)',
  'void *pa_stream_get_timing_info(void *stream)',
  'int pa_stream_disconnect(void *stream)',
  'void pa_stream_unref(void *stream)',
  'str pa_proplist_gets(void *proplist, str key)',
  'str pa_strerror(int code)',
  'void pa_gettimeofday(void *timeval)',
];

function loadLibrary() {
  if (koffi.sizeof('long') !== 8) throw new UserError('This is a 32-bit system. Roomchoir needs a 64-bit Linux.');
  try {
    return koffi.load('libpulse.so.0');
  } catch (cause) {
    throw new UserError('The sound library libpulse is missing. Install PulseAudio, or pipewire-pulse and libpulse0.', {
      cause,
    });
  }
}

const library = loadLibrary();

/** libpulse's functions, by their C names. */
export const libpulse = Object.fromEntries(
  PROTOTYPES.map((prototype) => [/(\w+)\(/.exec(prototype)[1], library.func(prototype)]),
);
