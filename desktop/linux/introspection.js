import koffi from 'koffi';

import { CALLBACK_TYPE, libpulse, PortInfo, ServerInfo, SinkInfo, SinkInputInfo } from './libpulse.js';

/** Runs a query and returns `decodeInfo(pointer)` for each struct in its reply. */
async function queryServer(connection, operationFunction, callbackType, decodeInfo) {
  const results = [];
  const callback = koffi.register((context, pointer) => {
    if (pointer) results.push(decodeInfo(pointer));
  }, callbackType);
  try {
    await connection.runOperation(operationFunction, [], callback);
    return results;
  } finally {
    koffi.unregister(callback);
  }
}

function decodeSink(pointer) {
  const { name, index, description, ownerModule, proplist, activePort } = koffi.decode(pointer, SinkInfo);
  return {
    name,
    index,
    description,
    ownerModule,
    bus: libpulse.pa_proplist_gets(proplist, 'device.bus'),
    port: activePort && koffi.decode(activePort, PortInfo),
  };
}

export const listSinks = (connection) =>
  queryServer(connection, libpulse.pa_context_get_sink_info_list, CALLBACK_TYPE.list, decodeSink);

export const listSinkInputs = (connection) =>
  queryServer(connection, libpulse.pa_context_get_sink_input_info_list, CALLBACK_TYPE.list, (pointer) =>
    koffi.decode(pointer, SinkInputInfo),
  );

export async function getServerInfo(connection) {
  const [info] = await queryServer(connection, libpulse.pa_context_get_server_info, CALLBACK_TYPE.info, (pointer) =>
    koffi.decode(pointer, ServerInfo),
  );
  if (!info) throw connection.createError();
  return { defaultSinkName: info.defaultSinkName, isPipeWire: info.serverName.includes('PipeWire') };
}
