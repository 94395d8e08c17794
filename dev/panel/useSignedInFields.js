import { onAuthStateChanged } from 'firebase/auth';
import { collection, onSnapshot, query, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';

function parseField(document) {
  return {
    id: document.id,
    name: document.get('name'),
    boundary: JSON.parse(document.get('boundary')),
  };
}

/** The signed-in user's fields. The panel is outside the app's session, so it queries them itself. */
export function useSignedInFields({ auth, firestore }) {
  const [user, setUser] = useState(null);
  const [fields, setFields] = useState([]);

  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);
  useEffect(() => {
    if (!user) return undefined;
    return onSnapshot(
      query(
        collection(firestore, 'fields'),
        where('memberIds', 'array-contains', user.uid),
        where('deleted', '==', false),
      ),
      ({ docs }) => setFields(docs.map(parseField)),
      () => setFields([]),
    );
  }, [firestore, user]);

  return user ? fields : [];
}
