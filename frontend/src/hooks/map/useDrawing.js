import {
  addVertex,
  createDrawing,
  deleteHole,
  deleteVertex,
  findDrawingHandle,
  finishHole,
  getDrawingGeometry,
  insertVertex,
  listDrawingHandles,
  moveVertex,
  startHole,
} from '@barazda/core';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { createStore } from '../../utils/createStore';

const MAX_UNDO_COUNT = 200;

/** Returns the positions that share an edge with the handle once it is a vertex. */
function getNeighbors(rings, { ringIndex, vertexIndex, isMidpoint }) {
  const ring = rings[ringIndex];
  if (ring.length < 2) return [];
  const nextIndex = isMidpoint ? vertexIndex : vertexIndex + 1;
  return [ring.at(vertexIndex - 1), ring[nextIndex % ring.length]];
}

// The state is held outside React, so that taps in quick succession each see the previous one.
function createDrawingEditor(initialShape) {
  const store = createStore({ shape: initialShape, history: [], selectedVertex: null });

  function editShape(applyEdit, ...parameters) {
    const { shape, history } = store.getState();
    store.setState({
      shape: applyEdit(shape, ...parameters),
      history: [...history, shape].slice(-MAX_UNDO_COUNT),
      selectedVertex: null,
    });
  }

  function findHandle({ x, y, viewport }) {
    const { shape, selectedVertex } = store.getState();
    return findDrawingHandle(listDrawingHandles(shape.rings, viewport, selectedVertex), { x, y });
  }

  function onPress(position, point) {
    const state = store.getState();
    const { shape, selectedVertex } = state;
    const handle = shape.kind === 'polygon' ? findHandle(point) : null;
    if (handle?.isMidpoint) {
      editShape(insertVertex, handle, handle.position);
    } else if (handle) {
      const isSelected = handle.position === selectedVertex?.position;
      store.setState({ ...state, selectedVertex: isSelected ? null : handle });
    } else if (selectedVertex) {
      editShape(moveVertex, selectedVertex, position);
    } else {
      editShape(addVertex, position);
    }
  }

  function findDragTarget(point) {
    const handle = findHandle(point);
    return (
      handle && {
        position: handle.position,
        neighbors: getNeighbors(store.getState().shape.rings, handle),
        onDrop: (position) =>
          editShape(handle.isMidpoint ? insertVertex : moveVertex, handle, position),
      }
    );
  }

  const actions = {
    mapProps: { onPress, findDragTarget },
    setKind: (kind) => kind !== store.getState().shape.kind && editShape(() => createDrawing(kind)),
    setGeometry: (geometry) => editShape(({ kind }) => createDrawing(kind, geometry)),
    addPosition: (position) => editShape(addVertex, position),
    deleteSelectedVertex: () => editShape(deleteVertex, store.getState().selectedVertex),
    deleteSelectedHole: () => editShape(deleteHole, store.getState().selectedVertex.ringIndex),
    startHole: () => editShape(startHole),
    finishHole: () => editShape(finishHole),
    undoEdit() {
      const { history } = store.getState();
      if (history.length === 0) return;
      store.setState({
        shape: history.at(-1),
        history: history.slice(0, -1),
        selectedVertex: null,
      });
    },
  };
  return { store, initialShape, actions };
}

/**
 * The state of a point or polygon that is drawn on a MapView. `kind` and `initialGeometry` are read
 * on mount. Spread `mapProps` on the map, and pass the result to DrawingOverlay and DrawingToolbar.
 */
export function useDrawing({ kind = 'polygon', initialGeometry } = {}) {
  const [editor] = useState(() => createDrawingEditor(createDrawing(kind, initialGeometry)));
  const state = useSyncExternalStore(editor.store.subscribe, editor.store.getState);
  const geometry = useMemo(() => getDrawingGeometry(state.shape), [state.shape]);
  return useMemo(
    () => ({
      ...state.shape,
      ...editor.actions,
      geometry,
      selectedVertex: state.selectedVertex,
      isDirty: state.shape !== editor.initialShape,
      canUndo: state.history.length > 0,
    }),
    [editor, state, geometry],
  );
}
