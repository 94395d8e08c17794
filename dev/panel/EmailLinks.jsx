import AppText from '@barazda/frontend/src/components/AppText';
import ListRow from '@barazda/frontend/src/components/ListRow';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorAddress';
import { fetchEmailLinks } from '../fetchEmailLinks';

const POLL_INTERVAL_MS = 2000;
const MAX_LINK_COUNT = 5;
const LINK_TITLES = { verifyEmail: 'Verify e-mail', resetPassword: 'Set a new password' };

export default function EmailLinks({ openUrl }) {
  const [links, setLinks] = useState([]);

  useEffect(() => {
    const refreshLinks = () =>
      fetchEmailLinks(EMULATOR_HOST, EMULATOR_PORTS).then(setLinks, () => setLinks(null));
    refreshLinks();
    const timer = setInterval(refreshLinks, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View>
      <AppText variant="label">E-mail links</AppText>
      {links ? null : <AppText variant="secondary">The Auth emulator is not responding.</AppText>}
      {links?.length === 0 ? (
        <AppText variant="secondary">Verification and password reset links appear here.</AppText>
      ) : null}
      {links?.slice(0, MAX_LINK_COUNT).map(({ email, mode, url }) => (
        <ListRow
          key={url}
          icon="mail-outline"
          title={LINK_TITLES[mode]}
          subtitle={email}
          onPress={() => openUrl(url)}
        />
      ))}
    </View>
  );
}
