import { Panel } from '../../../common/components/Panel.js';
import { Text } from '../../../common/components/Text.js';
import { useCoverage } from '../../../memberships/hooks/useCoverage.js';
import { BenefitsSection } from './BenefitsSection.js';
import { BookmarkButton } from './BookmarkButton.js';
import { CoverageSection } from './CoverageSection.js';
import { DetailLayout } from './DetailLayout.js';
import { FooterSection } from './FooterSection.js';
import { HoursSection } from './HoursSection.js';
import { MapHeader } from './MapHeader.js';
import { PrimaryActions } from './PrimaryActions.js';
import { TitleSection } from './TitleSection.js';
import { VisitsSection } from './VisitsSection.js';

export function MuseumDetail({ museum }) {
  const coverage = useCoverage(museum);
  return (
    <DetailLayout
      title={museum.name}
      accessory={<BookmarkButton museum={museum} />}
      renderMap={(topInset) => (
        <MapHeader museum={museum} coverageStatus={coverage.status} topInset={topInset} />
      )}
    >
      <TitleSection museum={museum} />
      <PrimaryActions museum={museum} />
      <CoverageSection museum={museum} coverage={coverage} />
      <HoursSection museum={museum} />
      {museum.programs.length > 0 && <BenefitsSection museum={museum} />}
      {museum.description ? (
        <Panel title="About">
          <Text>{museum.description}</Text>
        </Panel>
      ) : null}
      <VisitsSection museum={museum} />
      <FooterSection museum={museum} />
    </DetailLayout>
  );
}
