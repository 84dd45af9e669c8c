import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import Icon from '../components/Icon';
import Notice from '../components/Notice';
import Row from '../components/Row';

interface LinkRowProps {
  title: string;
  detail: string;
  url: string;
}

export default function LinkRow({ title, detail, url }: LinkRowProps): ReactNode {
  const [failed, setFailed] = useState(false);
  const open = (): Promise<void> =>
    Linking.openURL(url).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <>
      <Row
        title={title}
        detail={detail}
        end={<Icon name="open-in-new" size={20} />}
        onPress={open}
      />
      {failed && (
        <Notice tone="error" message={`That would not open. Visit ${url} in a browser.`} />
      )}
    </>
  );
}
