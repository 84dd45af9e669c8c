import { type ReactNode, useState } from 'react';
import Card from '../components/Card';
import Row from '../components/Row';
import Sheet from '../components/Sheet';
import LinkRow from './LinkRow';

const SOURCES = [
  {
    title: 'GeoNames',
    detail: 'Towns, regions and heights. CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    title: '© OpenStreetMap contributors',
    detail: 'Time zone boundaries, through timezone-boundary-builder. ODbL.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'date-holidays',
    detail:
      'Public holidays, by commenthol and contributors, largely from Wikipedia. CC BY-SA 4.0.',
    url: 'https://github.com/commenthol/date-holidays',
  },
  {
    title: 'Government of Canada',
    detail:
      'Travel advisories. Contains information licensed under the Open Government Licence – Canada.',
    url: 'https://travel.gc.ca/travelling/advisories',
  },
];

export default function DataCredits(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card>
        <Row icon="information-outline" title="Data credits" onPress={() => setOpen(true)} />
      </Card>
      {open && (
        <Sheet title="Data credits" onClose={() => setOpen(false)}>
          {SOURCES.map(source => (
            <LinkRow key={source.url} {...source} />
          ))}
          <Row
            title="Other public data"
            detail="The IANA time zone database, Annexare’s countries list, and SCOWL’s word lists, © Kevin Atkinson and others."
          />
          <Row
            title="The travel guide is model-written"
            detail="A language model wrote the climate figures, country facts, sights and ideas. They have not been checked against official sources."
          />
        </Sheet>
      )}
    </>
  );
}
