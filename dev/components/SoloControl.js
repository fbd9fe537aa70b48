import { SegmentedControl } from '@roomchoir/mobile/src/components/ui';
import { useStore } from 'zustand';

export function SoloControl({ house: { acoustics, phones } }) {
  const soloRoomId = useStore(acoustics.store, (state) => state.soloRoomId);
  const roomOptions = Object.values(phones).map(({ id, hardware }) => ({ value: id, label: hardware.modelName }));

  return (
    <SegmentedControl
      label="Hear one room alone"
      options={[{ value: null, label: 'All' }, ...roomOptions]}
      value={soloRoomId}
      onChange={(roomId) => acoustics.store.setState({ soloRoomId: roomId })}
    />
  );
}
