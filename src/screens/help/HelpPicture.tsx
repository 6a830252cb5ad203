import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { DRAWING_NAMES, DRAWING_PREFIX } from '../../../contract/help/schema';
import { Drawing } from '../../components/drawings/Drawing';

/** Shows nothing for a picture that is out of reach or that this app lacks. */
export function HelpPicture({ url }: { url?: string | null }) {
  const [failed, setFailed] = useState(false);
  const name = DRAWING_NAMES.find(known => DRAWING_PREFIX + known === url);
  if (name) {
    return <Drawing name={name} />;
  }
  if (failed || !url?.startsWith('https://')) {
    return null;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: url }}
      resizeMode="contain"
      onError={() => setFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 3 / 2, borderRadius: 12 },
});
