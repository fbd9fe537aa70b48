// Run by the watchdog of captureSink.js after the app has died: node restoreSound.js SINK_NAME
import { removeCaptureSink } from './captureSink.js';
import { connectToSoundServer } from './connection.js';

const connection = await connectToSoundServer();
await removeCaptureSink(connection, process.argv[2]);
connection.close();
