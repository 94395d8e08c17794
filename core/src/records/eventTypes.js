export const EVENT_SOURCES = ['user', 'sensor', 'machine', 'weather'];
export const ENTRY_CATEGORIES = ['observation', 'treatment', 'harvest', 'other'];

/** The Firestore path of an event's photo, which is the only valid value of its `photoUrl`. */
export const getPhotoPath = (eventId) => `photos/${eventId}`;
