import { describeFile } from './pickFiles';

export function pickFolder() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    webkitdirectory: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(
        Array.from(input.files, (blob) => describeFile(blob, { blob }, blob.webkitRelativePath)),
      );
      input.remove();
    };
    input.click();
  });
}

async function listEntryFiles(entry) {
  if (entry.isFile) {
    const blob = await new Promise((resolve, reject) => entry.file(resolve, reject));
    return [describeFile(blob, { blob }, entry.fullPath.slice(1))];
  }
  const reader = entry.createReader();
  // Each read returns at most 100 entries. A stick's system directories cannot be read at all.
  async function listRemainingFiles() {
    const entries = await new Promise((resolve) => reader.readEntries(resolve, () => resolve([])));
    if (entries.length === 0) return [];
    return (await Promise.all([...entries.map(listEntryFiles), listRemainingFiles()])).flat();
  }
  return listRemainingFiles();
}

/** The browser empties `items` once the drop's handler has returned, so nothing is awaited before. */
async function listDroppedFiles({ items }) {
  const listItemFiles = (item) => {
    const [entry, blob] = [item.webkitGetAsEntry(), item.getAsFile()];
    return entry ? listEntryFiles(entry) : describeFile(blob, { blob });
  };
  const fileItems = Array.from(items).filter(({ kind }) => kind === 'file');
  return (await Promise.all(fileItems.map(listItemFiles))).flat();
}

/** Makes the window a drop target. `onDrop` gets a promise of the files. Returns `unsubscribe`. */
export function subscribeToDrops({ onDragChange, onDrop }) {
  const controller = new AbortController();
  let depth = 0;
  const addListener = (type, handleEvent) => {
    const listener = (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      handleEvent(event);
      onDragChange(depth > 0);
    };
    window.addEventListener(type, listener, { signal: controller.signal });
  };
  addListener('dragenter', () => depth++);
  addListener('dragover', () => (depth ||= 1));
  addListener('dragleave', () => depth--);
  addListener('drop', ({ dataTransfer }) => {
    depth = 0;
    onDrop(listDroppedFiles(dataTransfer));
  });
  return () => controller.abort();
}
