import isEqual from 'react-fast-compare';

/**
 * Returns a function that maps documents through `parse` with structural sharing: an unchanged
 * document yields its previous value, and an unchanged list yields the previous array.
 */
export function createDocumentParser(parse) {
  let entriesById = new Map();
  let values = null;

  return function parseDocuments(documents) {
    const entries = documents.map((document) => {
      const previous = entriesById.get(document.id);
      const isUnchanged = previous && isEqual(previous.document, document);
      return { document, value: isUnchanged ? previous.value : parse(document) };
    });
    entriesById = new Map(entries.map((entry) => [entry.document.id, entry]));

    const isSameList =
      values?.length === entries.length &&
      entries.every((entry, index) => entry.value === values[index]);
    if (!isSameList) values = entries.map((entry) => entry.value);
    return values;
  };
}
