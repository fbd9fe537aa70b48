let intervalHandle;

self.onmessage = ({ data: intervalMs }) => {
  clearInterval(intervalHandle);
  if (intervalMs !== null) intervalHandle = setInterval(() => self.postMessage('tick'), intervalMs);
};
