import { type Advisory, countryName } from '@countdown/core';
import type { ReactNode } from 'react';
import Card from '../components/Card';
import Row from '../components/Row';
import { openSite } from '../device/browser';
import { formats } from '../lib/formats';
import { colors } from '../lib/theme';

const LEVEL_COLORS = [colors.quiet, colors.warm, colors.error, colors.error];

export default function AdvisoryBadge({ advisory }: { advisory: Advisory }): ReactNode {
  const { countryCode, level, text, source, url, publishedAt } = advisory;
  const updated = formats.date(publishedAt.slice(0, 10));
  return (
    <Card>
      <Row
        icon="shield-alert-outline"
        iconColor={LEVEL_COLORS[level]}
        title={text}
        detail={`Travel advice for ${countryName(countryCode)} from the ${source}, updated ${updated}`}
        onPress={url ? () => openSite(url, source) : undefined}
      />
    </Card>
  );
}
