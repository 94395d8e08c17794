export const EVENT_SOURCES = ['user', 'sensor', 'machine', 'weather'];
export const ENTRY_CATEGORIES = ['observation', 'treatment', 'harvest', 'other'];

/** By collection, the keys of a record that its editor may change. */
export const RECORD_CONTENT_KEYS = {
  markers: ['kind', 'geometry', 'name', 'note'],
  events: [
    'category',
    'occurredAt',
    'text',
    'photoUrl',
    'cellId',
    'position',
    'markerId',
    'treatment',
  ],
};

/** The Firestore path of an event's photo, which is the only valid value of its `photoUrl`. */
export const getPhotoPath = (eventId) => `photos/${eventId}`;

/** The keys that `updateRecordAsFieldOwner` accepts. */
export const getEditableRecordKeys = (collectionName) => [
  ...RECORD_CONTENT_KEYS[collectionName],
  'deleted',
  'updatedAt',
];
