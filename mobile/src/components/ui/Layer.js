import { createContext, use, useEffect, useId, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { TRANSITION_MS } from '../../hooks/useAnimatedNumber';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const LayerStoreContext = createContext(null);
const LayerStateContext = createContext(null);

const createLayerStore = () =>
  createStore((set) => ({
    layers: [],
    addLayer: (layer) => set(({ layers }) => ({ layers: [...layers.filter(({ id }) => id !== layer.id), layer] })),
    updateLayer: (id, changes) =>
      set(({ layers }) => ({ layers: layers.map((layer) => (layer.id === id ? { ...layer, ...changes } : layer)) })),
    removeLayer: (id) => set(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
  }));

/** Content under the top layer takes no touch, keyboard focus or screen reader focus. */
function Plane({ isActive, style, children }) {
  return (
    <View collapsable={false} aria-hidden={!isActive} inert={!isActive} style={[style, !isActive && styles.inactive]}>
      {children}
    </View>
  );
}

function MountedLayer({ layer: { id, isOpen, content }, isActive, onExited }) {
  const exitMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const state = useMemo(() => ({ isOpen, isActive }), [isOpen, isActive]);

  useEffect(() => {
    if (isOpen) return undefined;
    if (exitMs === 0) return void onExited(id);
    const timeout = setTimeout(() => onExited(id), exitMs);
    return () => clearTimeout(timeout);
  }, [id, isOpen, exitMs, onExited]);

  return (
    <Plane isActive={isActive} style={StyleSheet.absoluteFill}>
      <LayerStateContext value={state}>{content}</LayerStateContext>
    </Plane>
  );
}

/**
 * Stacks sheets and dialogs over the app. React Native's Modal cannot do this: iOS refuses to present one while a
 * sibling is showing, so a consent request would be lost behind an open sheet, and toasts would be covered.
 */
export function LayerHost({ children }) {
  const [store] = useState(createLayerStore);
  const { layers, removeLayer } = useStore(store);
  const stack = [...layers.filter((layer) => !layer.isUrgent), ...layers.filter((layer) => layer.isUrgent)];
  const topLayer = stack.findLast((layer) => layer.isOpen);

  return (
    <LayerStoreContext value={store}>
      <View style={styles.host}>
        <Plane isActive={!topLayer} style={styles.host}>
          {children}
        </Plane>
        {stack.map((layer) => (
          <MountedLayer key={layer.id} layer={layer} isActive={layer === topLayer} onExited={removeLayer} />
        ))}
      </View>
    </LayerStoreContext>
  );
}

/** Renders `children` in the LayerHost while mounted. An urgent layer stays above all others. */
export function Layer({ isUrgent = false, children }) {
  const { addLayer, updateLayer } = use(LayerStoreContext).getState();
  const id = useId();

  useLayoutEffect(() => {
    addLayer({ id, isUrgent, isOpen: true });
    return () => updateLayer(id, { isOpen: false });
  }, [id, isUrgent, addLayer, updateLayer]);

  useLayoutEffect(() => {
    updateLayer(id, { content: children });
  }, [id, isUrgent, children, updateLayer]);

  return null;
}

/** Returns `{ isOpen, isActive }`: `isOpen` is false during the exit animation, and only the top layer is active. */
export const useLayerState = () => use(LayerStateContext);

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
