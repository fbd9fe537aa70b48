import { connect } from 'node:net';

// The process that the ports start in place of the Swift helper. It relays its input and output to scriptedHelper.js.
const socket = connect({ host: '127.0.0.1', port: Number(process.argv[2]), noDelay: true });
process.stdin.pipe(socket).pipe(process.stdout);
socket.on('error', () => process.exit(1));
socket.on('close', () => process.exit(1));
