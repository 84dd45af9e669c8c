import { type ReactNode, useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Notice from '../components/Notice';
import { copyText } from '../device/clipboard';
import { canShareText, shareText } from '../device/share';

interface LinkActionsProps {
  url: string;
  tripName: string;
}

export default function LinkActions({ url, tripName }: LinkActionsProps): ReactNode {
  const [outcome, setOutcome] = useState<'copied' | 'failed'>();
  const fail = (): void => setOutcome('failed');
  const copied = outcome === 'copied';
  return (
    <>
      <Card>
        <AppText selectable variant="small" testID="share-link">
          {url}
        </AppText>
      </Card>
      {outcome === 'failed' && (
        <Notice tone="error" message="That didn’t work here. Select the link above and copy it." />
      )}
      {canShareText && (
        <Button
          icon="share-variant"
          label="Share link"
          onPress={() => shareText(`Count down to ${tripName} with us: ${url}`).catch(fail)}
        />
      )}
      <Button
        kind={canShareText ? 'outline' : 'main'}
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? 'Link copied' : 'Copy link'}
        onPress={() => copyText(url).then(() => setOutcome('copied'), fail)}
      />
    </>
  );
}
