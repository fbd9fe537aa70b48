import { useDeviceStore } from '../../hooks/useDeviceStore';

/** The source's speakers in joining order, then its own room when it plays along. Empty in any other role. */
export function useSoundingRooms() {
  const selfId = useDeviceStore('identity', (identity) => identity.id);
  return useDeviceStore('session', ({ source }) => {
    if (!source) return [];
    const roomIds = source.sourcePlaysAlong ? [...source.speakerIds, selfId] : source.speakerIds;
    return roomIds.map((roomId) => source.rooms[roomId]).filter(Boolean);
  });
}
